import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createDatabaseService, readContentPack } from '../../scripts/lib/packDatabase';
import { openDatabase } from '../../src/database/openDatabase';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { createStore, selectPreferences } from '../../src/store/createStore';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { openTestDatabase } from '../helpers/testDatabase';
import { readUserData } from '../helpers/userData';

// Each directory holds what one release stored. Never regenerate one: add a migration instead.
describe.each(['release-1'])('data stored by %s', (directoryName) => {
  const readFixture = (fileName) =>
    gunzipSync(fs.readFileSync(path.join(__dirname, '../fixtures', directoryName, `${fileName}.gz`)));
  const expectedUserData = JSON.parse(readFixture('user-data.json'));
  const storedValues = JSON.parse(readFixture('key-values.json'));

  test('opens whole, with the current content installed over it', async () => {
    const database = await openDatabase(
      await createDatabaseService(readContentPack('test'), readFixture('plumbline.db')),
    );

    expect(await readUserData(database)).toMatchObject(expectedUserData);
  });

  test('keeps its favourites, settings, history and drafts', async () => {
    const store = await createStore(createFakeKeyValueStore(storedValues));

    const expectedEntries = Object.entries(storedValues).map(([name, text]) => [name, JSON.parse(text)]);
    expect(selectPreferences(store.getState())).toMatchObject(Object.fromEntries(expectedEntries));
  });

  test('restores from its backup file', async () => {
    const services = {
      database: await openTestDatabase(),
      fileStore: createFakeFileStore(),
      keyValueStore: createFakeKeyValueStore(),
    };
    services.fileStore.files.set('file:///backup', readFixture('backup.plumbline'));

    await restoreBackup(services, await createStore(services.keyValueStore), 'file:///backup');

    expect(await readUserData(services.database)).toMatchObject(expectedUserData);
  });
});
