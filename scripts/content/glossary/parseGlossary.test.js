import { parseGlossary } from './parseGlossary';

const createRecord = (en, related, fields) => ({
  discipline: 'structural',
  en,
  zh: '樑',
  definition: 'A member.',
  definitionZh: '構件。',
  related,
  ...fields,
});
const parseWithBeam = (record) => parseGlossary([createRecord('beam', ['pile-cap']), createRecord('pile cap', ['beam']), record]);

test('derives the id from the headword, and fills omitted lists', () => {
  expect(parseWithBeam(createRecord("Engineer's tie-beam", ['beam'], { chapter: 123 })).at(-1)).toMatchObject({ id: 'engineers-tie-beam', chapter: '123', synonyms: [] });
});

test.each([
  ['a headword that differs only in case and hyphens', createRecord('Pile-Cap', ['beam']), 'Duplicate headword'],
  ['a dangling related id', createRecord('slab', ['girder']), 'Related id "girder" of "slab"'],
  ['a term related to itself', createRecord('slab', ['slab']), 'Related id "slab" of "slab"'],
  ['a Simplified headword', createRecord('slab', ['beam'], { zh: '楼板' }), 'Simplified character "楼"'],
  ['a Simplified definition', createRecord('slab', ['beam'], { definitionZh: '构件。' }), 'Simplified character "构"'],
  ['a misspelt field', createRecord('slab', ['beam'], { synonym: ['deck'] }), 'synonym'],
  ['an unknown discipline', createRecord('slab', ['beam'], { discipline: 'marine' }), 'discipline'],
])('rejects %s', (description, record, expectedMessage) => {
  expect(() => parseWithBeam(record)).toThrow(expectedMessage);
});

test('accepts characters of both scripts, and Simplified Mainland terms', () => {
  expect(parseWithBeam(createRecord('mould', ['beam'], { zh: '霉菌', mainland: ['发霉'] }))).toHaveLength(3);
});
