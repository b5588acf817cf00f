import { openEmptyDatabase } from '../../test/helpers/testDatabase';
import { insertRows } from './insertRows';
import { getMetadata, setMetadata } from './metadata';
import { migrateDatabase, MIGRATIONS } from './migrations';

let database;

beforeEach(async () => {
  database = await openEmptyDatabase();
});

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await setMetadata(transaction, 'refresh', 'partial');
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('Injected failure');
  });
}

test('rolls back a transaction that throws', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('Injected failure');

  expect(await getMetadata(database, 'refresh')).toBeNull();
});

test('never lets a read see uncommitted rows', async () => {
  const [, read] = await Promise.allSettled([runFailingTransaction(), getMetadata(database, 'refresh')]);

  expect(read.value).toBeNull();
});

test('keeps a write made while another transaction fails', async () => {
  await Promise.allSettled([runFailingTransaction(), setMetadata(database, 'note', 'saved')]);

  expect(await getMetadata(database, 'note')).toBe('saved');
});

test('notifies listeners of a commit', async () => {
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await setMetadata(database, 'note', 'saved');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stores user text as text', async () => {
  const name = `'); DROP TABLE projects; -- "𠮷" 007`;

  await database.runTransaction((transaction) =>
    insertRows(transaction, 'projects', [{ id: '007', name, created: '', updated: '' }]),
  );

  expect(await database.getFirst('SELECT id, name FROM projects')).toEqual({ id: '007', name });
});

test('enforces foreign keys', async () => {
  await expect(database.runStatement("INSERT INTO project_versions VALUES ('a', 'b')")).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('applies only the migrations that are pending', async () => {
  await migrateDatabase(database, [...MIGRATIONS, 'CREATE TABLE added (id TEXT)']);

  expect(await database.getFirst('PRAGMA user_version')).toEqual({ userVersion: MIGRATIONS.length + 1 });
});

test('keeps the version when a migration fails', async () => {
  await expect(
    migrateDatabase(database, [...MIGRATIONS, 'CREATE TABLE added (id TEXT); INVALID']),
  ).rejects.toThrow('syntax error');

  expect(await database.getFirst('PRAGMA user_version')).toEqual({ userVersion: MIGRATIONS.length });
});

test('refuses a database that is newer than the app', async () => {
  await database.runStatement(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'common.databaseTooNew' });
});
