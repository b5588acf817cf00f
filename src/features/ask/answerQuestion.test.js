import { storeImportedText } from '../../../test/helpers/importedText';
import { openEmptyDatabase, openTestDatabase } from '../../../test/helpers/testDatabase';
import { pinVersion } from '../projects/pinnedVersionRepository';
import { createProject } from '../projects/projectRepository';
import { answerQuestion } from './answerQuestion';

const SITE_RULES = [
  [
    '1',
    'Scaffolds',
    'Keep the gate locked at night. A competent person inspects each scaffold at intervals of 10 days. Sign the book.',
  ],
  [
    '2',
    'Helmets',
    'Everyone on the site wears a safety helmet with a chin strap, and visitors borrow one at the gate.',
  ],
  [
    '3',
    'Cranes',
    'No crane works while the weather is likely to affect its stability, or until it has been tested again.',
  ],
  [
    '4',
    'Drains',
    'A drain of 225 mm diameter is laid to a fall that the engineer has approved in writing beforehand.',
  ],
  [
    '5',
    'Wages',
    'The principal contractor pays the wages of a sub-contractor that fails to pay them on the due date.',
  ],
];

let database;

async function createPinnedProject(...versionIds) {
  const { id } = await createProject(database, 'Harbour Road');
  for (const versionId of versionIds) await pinVersion(database, id, versionId);
  return id;
}

const listClauseRefs = ({ passages }) => passages.map((passage) => passage.clauseRef);

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

describe('a question about an imported document', () => {
  let askSiteRules;

  beforeEach(async () => {
    await storeImportedText(database, { documentId: 'site-rules', clauses: SITE_RULES });
    const projectId = await createPinnedProject('site-rules');
    askSiteRules = (question) => answerQuestion(database, question, projectId);
  });

  test.each([
    ['everyday English', 'do visitors need a hard hat?', '2'],
    ['site English', 'does the main con cover for a subbie', '5'],
    ['Cantonese', '打風可唔可以開天秤', '3'],
    ['written Traditional Chinese', '訪客是否必須佩戴安全帽', '2'],
    ['Simplified Chinese', '脚手架多久检查', '1'],
    ['both languages', 'scaffold 幾耐 check', '1'],
    ['full-width letters', 'ｈｅｌｍｅｔ', '2'],
    ['a misspelt word', 'scafold', '1'],
    ['a number joined to its unit', '225mm', '4'],
  ])('finds English text from %s', async (description, question, clauseRef) => {
    const answer = await askSiteRules(question);

    expect(answer.hasEvidence).toBe(true);
    expect(answer.passages[0].clauseRef).toBe(clauseRef);
  });

  test('ranks two matched concepts above one concept matched by many aliases', async () => {
    await storeImportedText(database, {
      documentId: 'aliases',
      clauses: [
        [
          '1',
          null,
          'A railing, guardrail, balustrade, parapet or barrier is painted yellow along its whole length.',
        ],
        [
          '2',
          null,
          'The railing beside a ladder is painted yellow along its whole length, and kept free of grease.',
        ],
      ],
    });

    const answer = await answerQuestion(database, 'ladder railing', await createPinnedProject('aliases'));

    expect(listClauseRefs(answer)).toEqual(['2', '1']);
  });

  test('shows the sentence that answers, with the matched words highlighted', async () => {
    const [{ excerpt }] = (await askSiteRules('who checks the scaffolding')).passages;

    expect(excerpt.text).toBe('A competent person inspects each scaffold at intervals of 10 days.');
    expect(excerpt.highlights.map(({ start, end }) => excerpt.text.slice(start, end))).toEqual([
      'inspects',
      'scaffold',
    ]);
  });

  test('lists the words that were also searched, but not those found as typed', async () => {
    const { expansions } = await askSiteRules('visitors hard hat');

    expect(expansions).toEqual([{ from: 'hard hat', to: 'helmet' }]);
  });

  test('offers the nearest passages without evidence when most of the question is unmatched', async () => {
    const answer = await askSiteRules('violin lessons for toddlers and grandparents at night');

    expect(answer.hasEvidence).toBe(false);
    expect(listClauseRefs(answer)).toEqual(['1']);
  });

  test('offers the two rarest words for a keyword search', async () => {
    expect((await askSiteRules('is a violin or a trombone allowed on the site')).searchText).toBe(
      'violin trombone',
    );
  });

  test.each(['', '   ', '"', '*', 'NOT', '🏗️', 'what is it?', '係咪？'])(
    'has no answer to %j',
    async (question) => {
      expect(await askSiteRules(question)).toMatchObject({ hasEvidence: false, passages: [] });
    },
  );

  test.each(['12.3(a) helmet', 'helmet" OR "x', 'heading: helmet*', "visitor's helmet C40/20"])(
    'treats the punctuation of %j as text',
    async (question) => {
      expect(listClauseRefs(await askSiteRules(question))).toContain('2');
    },
  );

  test('refuses a question of more than 500 characters', async () => {
    await expect(askSiteRules('a'.repeat(501))).rejects.toMatchObject({ code: 'common.queryTooLong' });
  });
});

describe('an excerpt', () => {
  async function getExcerptText(heading, text) {
    await storeImportedText(database, { documentId: 'pier', clauses: [['1', heading, text]] });
    const { passages } = await answerQuestion(database, 'lifebuoy', await createPinnedProject('pier'));
    return passages[0].excerpt.text;
  }

  test('continues past the number of a list item', async () => {
    expect(await getExcerptText('Lifebuoys', '1.\tOne hangs at each gate.\n2.\tEach has a line.')).toBe(
      '1. One hangs at each gate. 2. Each has a line.',
    );
  });

  test('joins the digit groups of a number with a non-breaking space', async () => {
    expect(await getExcerptText(null, 'A lifebuoy hangs 1 150 mm high.')).toBe(
      'A lifebuoy hangs 1\u00a0150 mm high.',
    );
  });
});

describe('versions and languages', () => {
  const storeRules = (versionId, fields, text) =>
    storeImportedText(database, { documentId: 'rules', versionId, ...fields, clauses: [['7', null, text]] });
  const listVersionIds = async (question, projectId = null) => {
    const { passages } = await answerQuestion(database, question, projectId);
    return passages.filter((passage) => passage.documentId === 'rules').map((passage) => passage.versionId);
  };

  beforeEach(async () => {
    await storeRules('old', { issued: '2024-01-01' }, 'A lifebuoy hangs every 50 metres.');
    await storeRules('new', { issued: '2026-01-01' }, 'A lifebuoy hangs every 30 metres.');
    await storeRules('chinese', { language: 'zh-Hant' }, '每隔30米須掛一個救生圈。');
  });

  test('shows a provision once, in its newest version in the language of the question', async () => {
    expect(await listVersionIds('lifebuoy spacing')).toEqual(['new']);
    expect(await listVersionIds('救生圈間距')).toEqual(['chinese']);
  });

  test('answers from the older version that a project has pinned', async () => {
    expect(await listVersionIds('救生圈間距', await createPinnedProject('old'))).toEqual(['old']);
  });

  test('prefers the newer of two pinned versions that match equally', async () => {
    expect(await listVersionIds('lifebuoy', await createPinnedProject('old', 'new'))).toEqual(['new']);
  });

  test('leaves out documents that the project has not pinned', async () => {
    expect(await listVersionIds('lifebuoy', await createPinnedProject('sample-contract-v1'))).toEqual([]);
  });
});

test('returns at most eight passages, counting unnumbered ones separately', async () => {
  const clauses = Array.from({ length: 20 }, (_, index) => [
    null,
    null,
    `Lifebuoy ${index} hangs on the pier.`,
  ]);
  await storeImportedText(database, { documentId: 'pier', clauses });

  expect((await answerQuestion(database, 'lifebuoy', null)).passages).toHaveLength(8);
});

test('reports a project without pinned versions as having no documents', async () => {
  expect((await answerQuestion(database, 'scaffold', await createPinnedProject())).hasDocuments).toBe(false);
});

test('reports an empty library as having no documents', async () => {
  expect((await answerQuestion(await openEmptyDatabase(), 'scaffold', null)).hasDocuments).toBe(false);
});
