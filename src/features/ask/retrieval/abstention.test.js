import { hasClearAnswer } from './abstention';

const LIBRARY_VERSIONS = [{ firstIndexId: 1, lastIndexId: 15000 }];
const ONE_PDF_VERSIONS = [{ firstIndexId: 1, lastIndexId: 300 }];

function createConcept({ phrases = ['scaffold'], passageIds = [1] } = {}) {
  return {
    role: 'concept',
    weight: 5,
    phrases,
    passageIds: new Set(passageIds),
    keywordIdsBySubject: new Map(),
  };
}

test('accepts a partial match in one PDF, but not in the whole library', () => {
  const terms = [createConcept(), createConcept()];
  const provisions = [{ score: 7, matchedWeight: 5 }];

  expect(hasClearAnswer(terms, provisions, ONE_PDF_VERSIONS)).toBe(true);
  expect(hasClearAnswer(terms, provisions, LIBRARY_VERSIONS)).toBe(false);
});

test('counts an unused glossary term against an answer, but not an unknown word', () => {
  const unknownWord = createConcept({ phrases: ['yesteryear'], passageIds: [] });
  const unusedTerm = createConcept({ phrases: ['dredger', 'grab barge'], passageIds: [] });
  const provisions = [{ score: 15, matchedWeight: 5 }];

  expect(hasClearAnswer([createConcept(), unknownWord], provisions, LIBRARY_VERSIONS)).toBe(true);
  expect(hasClearAnswer([createConcept(), unusedTerm], provisions, LIBRARY_VERSIONS)).toBe(false);
});
