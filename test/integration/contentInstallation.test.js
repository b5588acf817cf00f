import fs from 'node:fs';
import { createContentPack } from '../../scripts/lib/packDatabase';
import { PACK_PATHS } from '../../scripts/lib/paths';
import { createMemoryFile, openMemoryFile } from '../../scripts/lib/sqlite';
import { installContentPack } from '../../src/database/installation/installContentPack';
import { openDatabase } from '../../src/database/openDatabase';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFaultInjector } from '../helpers/faultInjection';
import { createTestDatabaseService } from '../helpers/testDatabase';
import { readUserData, storeUserData } from '../helpers/userData';

// A later release in which the text, the figures and the sites have changed.
const REVISE_CONTENT_SQL = `
  UPDATE document_versions SET content_hash = 'revised';
  UPDATE passages SET text = text || ' Revised.';
  UPDATE places SET lat = lat + 0.01;
  UPDATE observations SET value = value + 1;
  UPDATE series SET source_date = '2099-01-01';
  UPDATE sources SET source_date = '2099-01-01';
  UPDATE companies SET source_date = '2099-01-01';
  DELETE FROM companies WHERE id = (SELECT min(id) FROM companies)`;

const WITHDRAW_CONTENT_SQL = `
  PRAGMA foreign_keys = ON;
  DELETE FROM places; DELETE FROM documents; DELETE FROM series; DELETE FROM companies`;

let faults;
let database;

async function createLaterPack(changeSql) {
  const connection = await openMemoryFile(await createMemoryFile(fs.readFileSync(PACK_PATHS.test)));
  await connection.executeScript(changeSql);
  const bytes = connection.exportBytes();
  await connection.close();
  return createContentPack('later', () => bytes);
}

const getFirstText = async (versionId) =>
  (await database.getFirst('SELECT text FROM passages WHERE version_id = ?', [versionId])).text;

beforeEach(async () => {
  faults = createFaultInjector();
  database = await openDatabase(faults.wrapDatabaseService(await createTestDatabaseService()));
  await storeUserData({ database, fileStore: createFakeFileStore() });
});

test('does no work for the pack that is installed', async () => {
  const contentPack = { ...(await createTestDatabaseService()).contentPack, stageFile: jest.fn() };

  await installContentPack(database, contentPack);

  expect(contentPack.stageFile).not.toHaveBeenCalled();
});

test.each([
  ['revises', REVISE_CONTENT_SQL],
  ['withdraws', WITHDRAW_CONTENT_SQL],
])('keeps all user data when a later pack %s the content', async (description, changeSql) => {
  const userData = await readUserData(database);

  await installContentPack(database, await createLaterPack(changeSql));

  expect(await readUserData(database)).toEqual(userData);
});

test('revises a version that no user data refers to', async () => {
  await installContentPack(database, await createLaterPack(REVISE_CONTENT_SQL));

  expect(await getFirstText('sample-safety-plan-v1')).toMatch(/Revised\.$/);
});

test('raises the version of a series that the pack changes', async () => {
  await installContentPack(database, await createLaterPack(REVISE_CONTENT_SQL));

  expect(await database.getAll('SELECT DISTINCT version FROM series WHERE NOT is_count')).toEqual([
    { version: 2 },
  ]);
});

test('keeps the previous state whole whichever write fails', async () => {
  const laterPack = await createLaterPack(REVISE_CONTENT_SQL);
  const readState = async () => [
    await readUserData(database),
    await getFirstText('sample-safety-plan-v1'),
    await database.getFirst(
      'SELECT total(value) AS total, (SELECT count(*) FROM terms) AS term_count FROM observations',
    ),
  ];
  const previousState = await readState();

  let writeNumber = 0;
  do {
    writeNumber += 1;
    faults.failAtWrite(writeNumber);
    const error = await installContentPack(database, laterPack).catch((failure) => failure);
    if (faults.hasFailed())
      expect([error.message, await readState()]).toEqual(['database or disk is full', previousState]);
  } while (faults.hasFailed());

  expect(writeNumber).toBeGreaterThan(10);
});
