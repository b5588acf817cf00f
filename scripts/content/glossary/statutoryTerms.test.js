import { createStatutoryEntries, linkDefinitions, listStatutoryDefinitions } from './statutoryTerms';

const createVersion = (chapter, language, versionId, definedTermLists) => ({
  chapter,
  language,
  versionId,
  passages: definedTermLists.map((definedTerms) => ({ definedTerms, provisionId: 's2', text: 'Text.' })),
});

const definitions = listStatutoryDefinitions([
  createVersion('1', 'en', 'old', [['hoist', '吊重機']]),
  createVersion('1', 'en', 'new', [['Court', '法院'], ['hoist', '吊重機'], ['gantry', '龍門架', 'jib', '吊臂']]),
  createVersion('1', 'zh-Hant', 'chinese', [['吊重機', 'hoist']]),
  createVersion('2', 'en', 'second', [['hoist', '升旗']]),
  createVersion('3', 'en', 'third', [['hoist', '吊重機']]),
]);
const createEntry = (fields) => ({ id: 'hoist', en: 'hoist', zh: '吊重機', synonyms: [], zhSynonyms: [], ...fields });

test('joins the English and Chinese texts of the newest version', () => {
  expect(definitions.find(({ en }) => en === 'hoist').passageIds).toEqual(['new:1', 'chinese:0']);
});

test('reads each term of a clause that defines several', () => {
  expect(definitions).toContainEqual(expect.objectContaining({ en: 'jib', zh: '吊臂', passageIds: ['new:2'] }));
});

test('lists the cited chapter first, and another sense last', () => {
  const links = linkDefinitions([createEntry({ chapter: '3' })], definitions);

  expect(links.map(({ passageIds, isOtherSense }) => [passageIds[0], isOtherSense])).toEqual([
    ['third:0', false],
    ['new:1', false],
    ['second:0', true],
  ]);
});

test('links a synonym only where the Chinese agrees', () => {
  const links = linkDefinitions([createEntry({ en: 'material hoist', synonyms: ['hoist'] })], definitions);

  expect(links.map(({ passageIds }) => passageIds[0])).toEqual(['new:1', 'third:0']);
});

test('adds only the selected terms that the glossary lacks and the legislation has', () => {
  const selection = { 'plant-tools': { 1: ['gantry', 'hoist'], 99: ['winch'] } };

  expect(createStatutoryEntries(definitions, selection, [createEntry()])).toMatchObject([{ id: 'gantry', zh: '龍門架', chapter: '1' }]);
});
