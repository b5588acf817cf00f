import path from 'node:path';
import { importPdfFile } from '../../scripts/lib/importPdfFile';
import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { findOfficialFilesDirectory } from '../../scripts/lib/paths';
import { retrievePassages } from '../../src/features/ask/retrieval/retrievePassages';
import { pinVersion } from '../../src/features/projects/pinnedVersionRepository';
import { createProject } from '../../src/features/projects/projectRepository';
import { createI18n } from '../../src/locales/createI18n';
import { LANGUAGES } from '../../src/utils/localization';

const EXAMPLE_PROVISIONS = {
  guardRails: '59I sch3_s6',
  payment: '652 s20',
  firstAid: '59I s63',
  occupation: '123 s21',
};

let database;

const listProvisions = ({ passages }) =>
  passages.map(({ chapter, provisionId }) => `${chapter} ${provisionId}`);

beforeAll(async () => {
  database = await openPackDatabase();
});

describe.each(LANGUAGES)('the example questions in %s', (language) => {
  test.each(Object.entries(EXAMPLE_PROVISIONS))(
    '%s finds %s among the first three',
    async (name, provision) => {
      const answer = await retrievePassages(database, createI18n(language).t(`ask.examples.${name}`));

      expect(answer.hasEvidence).toBe(true);
      expect(listProvisions(answer).slice(0, 3)).toContain(provision);
    },
  );
});

test('every subject names a provision of its chapter', async () => {
  const orphans = await database.getAll(`
    SELECT document_id, provision_id FROM subjects WHERE provision_id IS NOT NULL
    EXCEPT SELECT document_id, provision_id FROM passages JOIN document_versions AS versions ON versions.id = version_id`);

  expect(orphans).toEqual([]);
});

test('finds a provision by its citation', async () => {
  expect(listProvisions(await retrievePassages(database, 'Cap. 59I reg. 48'))[0]).toBe('59I s48');
});

test('shows a section of a schedule, never the cross-reference under its title', async () => {
  const { passages } = await retrievePassages(database, 'security of payment minimum contract value');

  expect(passages.filter((passage) => /^\[.*]$/.test(passage.text))).toEqual([]);
});

test('applies the subject index to an older pinned version', async () => {
  const project = await createProject(database, 'Older law');
  await pinVersion(database, project.id, 'cap-123-2023-09-01-en');

  const { passages } = await retrievePassages(database, '未有入伙紙可唔可以入住？', project.id);

  expect(passages[0]).toMatchObject({ versionId: 'cap-123-2023-09-01-en', provisionId: 's21' });
});

test('has no clear answer to a question on another subject', async () => {
  expect((await retrievePassages(database, 'violin lessons for children')).hasEvidence).toBe(false);
});

test('ranks an imported PDF and the legislation each first on its own subject', async () => {
  const filePath = path.join(findOfficialFilesDirectory(), 'pdf/ld_metal_scaffolding_code_2013-03_en.pdf');
  const versionId = await importPdfFile(database, filePath);

  const importedAnswer = await retrievePassages(database, '金屬棚架連牆器間距');
  const includedAnswer = await retrievePassages(database, '地盤要有幾多個急救員？');

  expect(importedAnswer.passages[0].versionId).toBe(versionId);
  expect(includedAnswer.passages[0].chapter).toBe('59I');
});
