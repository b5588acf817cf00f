import { buildConcepts } from './buildConcepts';
import { parseWordGroup } from './readLexicon';

function expandPhrase(phrase, { glossary = [], lines = [], questionWords = [] }) {
  const { concepts, conceptPhrases } = buildConcepts(glossary, { wordGroups: lines.map(parseWordGroup), questionWords });
  const entry = conceptPhrases.find((candidate) => candidate.phrase === phrase);
  return entry?.conceptIds.flatMap((id) => concepts[id].phrases) ?? [];
}

test('expands a phrase to its broader phrases, and not the reverse', () => {
  const lines = ['tipper; lorry > truck'];

  expect(expandPhrase('tipper', { lines })).toContain('truck');
  expect(expandPhrase('truck', { lines })).toEqual([]);
});

test("gives a glossary alias the lexicon's expansion of its headword", () => {
  const glossary = [{ en: 'tipper', zh: '自卸車', site: ['泥斗'], definition: 'A lorry.' }];

  expect(expandPhrase('泥 斗', { glossary, lines: ['tipper > truck'] })).toContain('truck');
});

test('ignores an abbreviation that is also an ordinary word', () => {
  const glossary = [{ en: 'all risks', zh: '全險', abbreviations: ['CAR'], definition: 'It covers no car.' }];

  expect(expandPhrase('car', { glossary })).toEqual([]);
});

test('recognises a lone Han character, but does not search for it as an alias', () => {
  expect(expandPhrase('棚', { lines: ['scaffold; 棚'] })).toEqual(['scaffold']);
});

test('never expands a question word', () => {
  expect(expandPhrase('who', { lines: ['WHO; health'], questionWords: ['who'] })).toEqual([]);
});
