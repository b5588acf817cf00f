import { listVersionPassages } from '../../src/database/passageQueries';
import { deleteImport, getDeletionImpact } from '../../src/features/imports/deleteImport';
import { addBookmark } from '../../src/features/projects/bookmarkRepository';
import { saveNote } from '../../src/features/projects/noteRepository';
import { createProject } from '../../src/features/projects/projectRepository';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakePdfTextExtractor } from '../fakes/fakePdfTextExtractor';
import { countStoredItems, createPdf, importBytes, NOTHING_STORED } from '../helpers/importFixtures';
import { openEmptyDatabase } from '../helpers/testDatabase';

let services;
let database;
let pdfBytes;
let documentId;
let versionId;

beforeEach(async () => {
  const fileStore = createFakeFileStore();
  database = await openEmptyDatabase();
  services = { database, fileStore, pdfTextExtractor: createFakePdfTextExtractor(fileStore) };
  pdfBytes = await createPdf();
  ({ documentId, versionId } = await importBytes(services, pdfBytes));
  const { id: projectId } = await createProject(database, 'Kai Tak');
  const [passage] = await listVersionPassages(database, versionId);
  await addBookmark(database, { projectId, passage, label: 'Survey' });
  await saveNote(database, {
    projectId,
    targetType: 'passage',
    targetId: passage.id,
    body: 'Book the surveyor.',
  });
  await database.runStatement(
    "INSERT INTO places (id, document_id, label_json, lat, lng) VALUES ('site', ?, '{}', 22.3, 114.2)",
    [documentId],
  );
});

test('counts what a deletion affects', async () => {
  expect(await getDeletionImpact(database, documentId)).toMatchObject({
    isWholeDocument: true,
    bookmarkCount: 1,
    projectCount: 1,
    noteCount: 1,
    placeCount: 1,
  });
});

test('removes the rows, index entries, file and bookmarks', async () => {
  await deleteImport(services, documentId);
  expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  expect(await database.getAll('SELECT id FROM bookmarks')).toEqual([]);
});

test('keeps notes as project notes, and places as user locations', async () => {
  await deleteImport(services, documentId);
  expect(await database.getAll('SELECT target_type FROM notes')).toEqual([{ targetType: 'project' }]);
  expect(await database.getAll('SELECT document_id, is_user_added FROM places')).toEqual([
    { documentId: null, isUserAdded: true },
  ]);
});

test('keeps the other versions when one is deleted', async () => {
  await importBytes(services, pdfBytes, { tags: { documentId, versionLabel: 'v2' } });
  expect(await deleteImport(services, documentId, versionId)).toEqual({ isDocumentDeleted: false });
  expect(await countStoredItems(services)).toMatchObject({ documents: 1, versions: 1, files: 1 });
});

test('deletes no included document', async () => {
  await database.runStatement("UPDATE documents SET origin = 'included'");
  await deleteImport(services, documentId);
  expect(await countStoredItems(services)).toMatchObject({ documents: 1, versions: 1 });
});
