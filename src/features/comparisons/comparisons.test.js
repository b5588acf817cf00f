import { SAMPLE_VERSION_IDS, saveSampleComparison } from '../../../test/helpers/projectFixtures';
import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { listPinnedVersions } from '../projects/pinnedVersionRepository';
import { createProject } from '../projects/projectRepository';
import { compareVersions } from './compareVersions';
import { abridgeParagraphs } from './comparisonFormatting';
import { getComparison } from '../projects/savedComparisonRepository';
import { listComparableVersions } from './comparisonRepository';
import { chooseDefaultDocumentId, chooseDefaultVersions } from './defaultSelection';

const [FIRST_VERSION_ID, SECOND_VERSION_ID] = SAMPLE_VERSION_IDS;

describe('on the sample contract', () => {
  let database;
  beforeEach(async () => {
    database = await openTestDatabase();
  });
  afterEach(() => database.close());

  test.each([
    ['sample-safety-plan-v1', 'comparisons.differentDocuments'],
    [FIRST_VERSION_ID, 'comparisons.sameVersion'],
    ['deleted-version', 'comparisons.versionMissing'],
  ])('refuses to compare the first version with %s', async (versionId, code) => {
    await expect(compareVersions(database, FIRST_VERSION_ID, versionId)).rejects.toMatchObject({ code });
  });

  test.each([
    ["language = 'zh-Hant'", 'comparisons.differentLanguages'],
    ['is_text_indexed = 0', 'comparisons.noText'],
  ])('refuses a version with %s', async (assignment, code) => {
    await database.runStatement(`UPDATE document_versions SET ${assignment} WHERE id = ?`, [
      SECOND_VERSION_ID,
    ]);
    await expect(compareVersions(database, ...SAMPLE_VERSION_IDS)).rejects.toMatchObject({ code });
  });

  test('offers only documents that have a second version, newest first', async () => {
    const versions = await listComparableVersions(database);
    expect(versions.map((version) => version.id)).toEqual([SECOND_VERSION_ID, FIRST_VERSION_ID]);
  });

  test('pins both versions of a saved comparison', async () => {
    const project = await createProject(database, 'Site');
    await saveSampleComparison(database, project.id);
    expect(await listPinnedVersions(database, project.id)).toHaveLength(2);
  });

  test('keeps a saved comparison whole after its document is deleted', async () => {
    const project = await createProject(database, 'Site');
    const { summary, diff } = await compareVersions(database, ...SAMPLE_VERSION_IDS);
    const comparisonId = await saveSampleComparison(database, project.id);
    await database.runStatement("DELETE FROM documents WHERE id = 'sample-contract'");
    expect(await getComparison(database, comparisonId)).toMatchObject({ summary, diff });
  });
});

describe('the default selection', () => {
  const createVersion = (id, fields) => ({
    id,
    documentId: 'contract',
    language: 'en',
    isTextIndexed: true,
    ...fields,
  });

  test.each([
    [[], ['v3', 'v4']],
    [['v1'], ['v1', 'v4']],
    [['v4'], ['v3', 'v4']],
    [
      ['v1', 'v2'],
      ['v1', 'v2'],
    ],
  ])('with %j pinned is %j', (pinnedIds, expectedIds) => {
    const versions = ['v4', 'v3', 'v2', 'v1'].map((id) =>
      createVersion(id, { isPinned: pinnedIds.includes(id) }),
    );
    const { left, right } = chooseDefaultVersions(versions);
    expect([left.id, right.id]).toEqual(expectedIds);
  });

  test('skips a scan and a translation', () => {
    const versions = [
      createVersion('scan', { isTextIndexed: false }),
      createVersion('translation', { language: 'zh-Hant' }),
      createVersion('v2'),
      createVersion('v1'),
    ];
    expect(chooseDefaultVersions(versions)).toMatchObject({ left: { id: 'v1' }, right: { id: 'v2' } });
  });

  test("prefers the project's document", () => {
    expect(
      chooseDefaultDocumentId([
        createVersion('v1'),
        createVersion('v2', { documentId: 'plan', isPinned: true }),
      ]),
    ).toBe('plan');
  });
});

test('abridges a long clause to its opening and the paragraphs around an amendment', () => {
  const paragraphs = [...'abcdefghij'].map((text) => ({
    segments: [{ type: text === 'f' ? 'added' : 'unchanged', text }],
  }));
  expect(
    abridgeParagraphs(paragraphs)
      .map(({ segments }) => segments[0].text)
      .join(''),
  ).toBe('a…efg…');
});
