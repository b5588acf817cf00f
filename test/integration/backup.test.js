import { openDatabase } from '../../src/database/openDatabase';
import { writeRecord, writeSignature } from '../../src/features/backup/backupFile';
import { createBackup } from '../../src/features/backup/createBackup';
import { applyPendingPreferences } from '../../src/features/backup/pendingPreferences';
import { validateBackup } from '../../src/features/backup/readBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { searchCompanies } from '../../src/features/directory/companySearch';
import { createProject, listProjects } from '../../src/features/projects/projectRepository';
import { listSnapshots } from '../../src/features/projects/snapshotRepository';
import { createStore, selectPreferences } from '../../src/store/createStore';
import { addFavourite } from '../../src/store/favouritesSlice';
import { changeSettings } from '../../src/store/settingsSlice';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFaultInjector } from '../helpers/faultInjection';
import { createTestDatabaseService, openEmptyDatabase, openTestDatabase } from '../helpers/testDatabase';
import { IMPORTED_PDF, readUserData, storeUserData } from '../helpers/userData';

const PICKED_URI = 'file:///picked/backup.plumbline';
let oldDevice;
let backupBytes;

async function createDevice(database, fileStore = createFakeFileStore()) {
  const keyValueStore = createFakeKeyValueStore();
  return {
    database: database ?? (await openTestDatabase()),
    fileStore,
    keyValueStore,
    store: await createStore(keyValueStore),
  };
}

async function exportBackupBytes(device) {
  const { uri } = await createBackup(device, selectPreferences(device.store.getState()));
  return device.fileStore.readFile(uri);
}

function validateBytes(bytes) {
  const fileStore = createFakeFileStore();
  fileStore.files.set(PICKED_URI, bytes);
  return validateBackup(fileStore, PICKED_URI);
}

async function restoreOnto(device, bytes = backupBytes, options = {}) {
  device.fileStore.files.set(PICKED_URI, bytes);
  await restoreBackup(device, device.store, PICKED_URI, options);
  return device;
}

beforeAll(async () => {
  oldDevice = await createDevice();
  await storeUserData(oldDevice);
  oldDevice.store.dispatch(addFavourite({ itemType: 'term', itemId: 'scaffolding' }));
  oldDevice.store.dispatch(changeSettings({ language: 'zh-Hant' }));
  backupBytes = await exportBackupBytes(oldDevice);
});

test('a restored company that the register lacks is found by its name', async () => {
  const { database } = await restoreOnto(await createDevice(await openEmptyDatabase()));
  const { id, nameEn } = await database.getFirst('SELECT id, name_en FROM companies');

  expect((await searchCompanies(database, nameEn, {}, 1)).companies).toMatchObject([{ id }]);
});

describe('validation', () => {
  test('counts what the backup holds', async () => {
    expect((await validateBytes(backupBytes)).counts).toEqual({
      projects: 1,
      bookmarks: 2,
      notes: 2,
      imports: 1,
      contacts: 1,
      locations: 2,
      favourites: 1,
    });
  });

  test.each([20, 5000, -30, -1])('rejects a file truncated at byte %d', async (end) => {
    await expect(validateBytes(backupBytes.subarray(0, end))).rejects.toMatchObject({
      code: 'backup.truncated',
    });
  });

  test.each([
    ['a PDF', IMPORTED_PDF],
    ['an empty file', Buffer.alloc(0)],
  ])('rejects %s as foreign', async (description, bytes) => {
    await expect(validateBytes(bytes)).rejects.toMatchObject({ code: 'backup.notBackup' });
  });

  test('rejects a record that is not JSON', async () => {
    const damagedBytes = Buffer.from(backupBytes).fill(0, 1000, 1100);

    await expect(validateBytes(damagedBytes)).rejects.toMatchObject({ code: 'backup.damaged' });
  });

  test('rejects a newer format', async () => {
    const chunks = [];
    const writer = { writeBytes: (bytes) => chunks.push(bytes) };
    await writeSignature(writer);
    await writeRecord(writer, { type: 'manifest', formatVersion: 2 });

    await expect(validateBytes(Buffer.concat(chunks))).rejects.toMatchObject({ code: 'backup.tooNew' });
  });
});

describe('a restore onto a fresh install', () => {
  let newDevice;

  beforeAll(async () => {
    newDevice = await restoreOnto(await createDevice());
  });

  test('has all user data', async () => {
    expect(await readUserData(newDevice.database)).toEqual(await readUserData(oldDevice.database));
  });

  test('has the imported file', async () => {
    const { filePath } = await newDevice.database.getFirst(
      "SELECT file_path FROM document_versions WHERE id = 'method-v1'",
    );

    expect(newDevice.fileStore.readFile(await newDevice.fileStore.getUri(filePath))).toEqual(IMPORTED_PDF);
  });

  test('has the favourites and settings after a restart', async () => {
    const restartedStore = await createStore(newDevice.keyValueStore);

    expect(selectPreferences(restartedStore.getState())).toEqual(
      selectPreferences(oldDevice.store.getState()),
    );
  });
});

test('restores onto a release that has none of the content referred to', async () => {
  const newDevice = await restoreOnto(await createDevice(await openEmptyDatabase()));

  expect(await readUserData(newDevice.database)).toEqual(await readUserData(oldDevice.database));
});

test('replaces the user data and files of a used device', async () => {
  const usedDevice = await createDevice();
  await storeUserData(usedDevice);

  await restoreOnto(usedDevice);

  expect(await readUserData(usedDevice.database)).toEqual(await readUserData(oldDevice.database));
  expect(await usedDevice.fileStore.listFiles('documents')).toHaveLength(1);
});

test('marks a restored snapshot where the device has later figures', async () => {
  const newDevice = await createDevice();
  await newDevice.database.runStatement("UPDATE series SET source_date = '2099-01-01'");

  await restoreOnto(newDevice);

  const [project] = await listProjects(newDevice.database);
  expect(await listSnapshots(newDevice.database, project.id)).toMatchObject([{ hasNewerData: true }]);
});

test('writes the favourites at the next launch if the restore could not', async () => {
  const newDevice = await createDevice();
  const { setItem } = newDevice.keyValueStore;
  newDevice.keyValueStore.setItem = () => Promise.reject(new Error('Interrupted'));
  await restoreOnto(newDevice);
  newDevice.keyValueStore.setItem = setItem;

  await applyPendingPreferences(newDevice, await createStore(newDevice.keyValueStore));

  expect((await createStore(newDevice.keyValueStore)).getState().favourites).toMatchObject([
    { itemId: 'scaffolding' },
  ]);
});

test('changes nothing when cancelled', async () => {
  const device = await createDevice();
  const controller = new AbortController();

  const restoration = restoreOnto(device, backupBytes, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(restoration).rejects.toMatchObject({ name: 'AbortError' });
  expect(await listProjects(device.database)).toEqual([]);
});

test('keeps the previous state whole whichever write fails before the commit', async () => {
  const faults = createFaultInjector();
  const database = await openDatabase(faults.wrapDatabaseService(await createTestDatabaseService()));
  const device = await createDevice(database, faults.wrapFileStore(createFakeFileStore()));
  await storeUserData(device);
  await createProject(database, 'Made after the backup');
  const readState = async () => [await readUserData(database), await device.fileStore.listFiles('documents')];
  const previousState = await readState();

  let writeNumber = 0;
  let hasCommitted = false;
  while (!hasCommitted) {
    writeNumber += 1;
    faults.failAtWrite(writeNumber);
    const onProgress = (progress) => (hasCommitted = progress === 1);
    const error = await restoreOnto(device, backupBytes, { onProgress }).catch((failure) => failure);
    if (!hasCommitted)
      expect([error.message, await readState()]).toEqual(['database or disk is full', previousState]);
  }

  expect(writeNumber).toBeGreaterThan(10);
});
