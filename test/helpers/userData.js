import { insertRows } from '../../src/database/insertRows';
import { listVersionPassages } from '../../src/database/passageQueries';
import { createIndexTexts, insertVersion } from '../../src/database/versionWriter';
import { compareVersions } from '../../src/features/comparisons/compareVersions';
import { saveComparison } from '../../src/features/projects/savedComparisonRepository';
import { addBookmark } from '../../src/features/projects/bookmarkRepository';
import { saveNote } from '../../src/features/projects/noteRepository';
import { createProject } from '../../src/features/projects/projectRepository';
import { takeSnapshot } from '../../src/features/projects/snapshotRepository';
import { packBlocks } from '../../src/utils/passageBlocks';

export const IMPORTED_PDF = Buffer.from('%PDF-1.7 method statement');
const TIMESTAMP = '2027-01-11T02:00:00.000Z';

async function storeImport(database, fileStore) {
  const filePath = 'documents/method-statement.pdf';
  await fileStore.writeFile(filePath, IMPORTED_PDF);
  const draft = {
    kind: 'clause',
    page: 1,
    clauseRef: '1',
    ...packBlocks([{ type: 'paragraph', label: '1', text: 'Dewater the caisson 沉箱.' }]),
  };
  const document = {
    id: 'method',
    title: { en: 'Method statement' },
    institution: 'Site office',
    docType: 'other',
    origin: 'imported',
  };
  const version = {
    id: 'method-v1',
    documentId: 'method',
    versionLabel: 'v1',
    language: 'en',
    importedAt: TIMESTAMP,
    filePath,
    fileSize: IMPORTED_PDF.length,
    contentHash: 'method',
    pageCount: 1,
  };
  await database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'documents', [document]);
    await insertVersion(transaction, version, [{ ...draft, indexTexts: createIndexTexts(draft) }]);
  });
}

async function storeProject(database) {
  const { id: projectId } = await createProject(database, 'Kai Tak 啟德');
  for (const versionId of ['sample-contract-v1', 'method-v1']) {
    const passage = (await listVersionPassages(database, versionId)).find(({ kind }) => kind === 'clause');
    await addBookmark(database, { projectId, passage, label: `First clause of ${versionId}` });
  }
  await saveNote(database, {
    projectId,
    targetType: 'passage',
    targetId: 'method-v1:0',
    body: 'Ask about the pumps',
  });
  await takeSnapshot(database, projectId, 'building-services-tender-price-index');
  await saveComparison(
    database,
    projectId,
    await compareVersions(database, 'sample-contract-v1', 'sample-contract-v2'),
  );
}

async function storeContactsAndPlaces(transaction) {
  const { id: companyId } = await transaction.getFirst('SELECT id FROM companies ORDER BY id');
  const contact = {
    id: 'contact',
    companyId,
    name: 'Site agent',
    role: '',
    phone: '+85221234567',
    notes: '',
    updated: TIMESTAMP,
  };
  await insertRows(transaction, 'contacts', [contact]);
  await insertRows(transaction, 'collab_notes', [
    { id: 'collab', companyId, body: 'Quotes quickly', updated: TIMESTAMP },
  ]);
  await insertRows(transaction, 'places', [
    {
      id: 'place',
      documentId: 'method',
      label: { en: 'Site gate' },
      lat: 22.33,
      lng: 114.2,
      isUserAdded: true,
    },
  ]);
  await transaction.runStatement(`
    UPDATE places SET orig_lat = lat, orig_lng = lng, lat = 22.3, lng = 114.1
    WHERE id = (SELECT min(id) FROM places WHERE NOT is_user_added)`);
}

/** Stores one of each kind of user data in a database that has the test pack. */
export async function storeUserData({ database, fileStore }) {
  await storeImport(database, fileStore);
  await storeProject(database);
  await database.runTransaction(storeContactsAndPlaces);
}

const USER_DATA_QUERIES = {
  projects: 'SELECT * FROM projects',
  pins: 'SELECT * FROM project_versions ORDER BY version_id',
  bookmarks:
    'SELECT bookmarks.*, text FROM bookmarks JOIN passages ON passages.id = passage_id ORDER BY label',
  notes: 'SELECT * FROM notes',
  snapshots: 'SELECT * FROM snapshots',
  comparisons: 'SELECT * FROM comparisons',
  contacts: 'SELECT contacts.*, name_en FROM contacts JOIN companies ON companies.id = company_id',
  collabNotes: 'SELECT * FROM collab_notes',
  places:
    'SELECT id, document_id, label_json, lat, lng, orig_lat NOT NULL AS is_moved FROM places WHERE is_user_added OR orig_lat ORDER BY id',
  imports: "SELECT id, title_json, version_label, page_count FROM version_details WHERE origin = 'imported'",
  searchHits: "SELECT id FROM passages WHERE index_id IN (SELECT rowid FROM passage_index('caisson'))",
};

/** Reads back what storeUserData stores, for comparing two states. */
export async function readUserData(database) {
  const userData = {};
  for (const [name, sql] of Object.entries(USER_DATA_QUERIES)) userData[name] = await database.getAll(sql);
  return userData;
}
