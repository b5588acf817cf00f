import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { listVersionPassages } from '../../database/passageQueries';
import { addBookmark, listBookmarks } from './bookmarkRepository';
import { listNotes, saveNote } from './noteRepository';
import { listPinnedVersions, pinVersion } from './pinnedVersionRepository';
import { createProject, deleteProject, deleteProjectItem, getProject } from './projectRepository';

const VERSION_ID = 'sample-contract-v1';
let database;
let projectId;

beforeEach(async () => {
  database = await openTestDatabase();
  projectId = (await createProject(database, 'Kai Tak 2B')).id;
});

async function addBookmarkWithNote() {
  const passage = (await listVersionPassages(database, VERSION_ID)).find(({ kind }) => kind === 'clause');
  await addBookmark(database, { projectId, passage, label: 'Definitions' });
  const [bookmark] = await listBookmarks(database, projectId);
  await saveNote(database, { projectId, targetType: 'bookmark', targetId: bookmark.id, body: 'Check this' });
  return bookmark;
}

test.each([
  ['only spaces', ' \u3000 '],
  ['81 characters', 'a'.repeat(81)],
])('rejects a project name of %s', async (description, name) => {
  await expect(createProject(database, name)).rejects.toMatchObject({ code: 'common.invalidInput' });
});

test('counts a supplementary Chinese character as one character', async () => {
  expect((await createProject(database, '𠮷'.repeat(80))).name).toBe('𠮷'.repeat(80));
});

test('rejects a note over 10,000 characters', async () => {
  const note = { projectId, targetType: 'project', targetId: projectId, body: 'a'.repeat(10001) };

  await expect(saveNote(database, note)).rejects.toMatchObject({ code: 'common.invalidInput' });
});

test('pins the version of a bookmarked clause', async () => {
  await addBookmarkWithNote();

  expect(await listPinnedVersions(database, projectId)).toMatchObject([{ id: VERSION_ID }]);
});

test('bookmarks a clause once per project', async () => {
  const { passage } = await addBookmarkWithNote();

  await addBookmark(database, { projectId, passage, label: 'Again' });

  expect(await listBookmarks(database, projectId)).toMatchObject([{ label: 'Definitions' }]);
});

test('names the newest version beside an older pinned one', async () => {
  await pinVersion(database, projectId, VERSION_ID);

  expect(await listPinnedVersions(database, projectId)).toMatchObject([
    { isNewest: false, newestVersionId: 'sample-contract-v2' },
  ]);
});

test('moves the note of a deleted bookmark to its clause', async () => {
  const bookmark = await addBookmarkWithNote();

  await deleteProjectItem(database, 'bookmarks', bookmark);

  expect(await listNotes(database, projectId)).toMatchObject([
    { targetType: 'passage', passage: { id: bookmark.passageId } },
  ]);
});

test('moves the note of a deleted version to its project', async () => {
  await addBookmarkWithNote();

  await database.runStatement('DELETE FROM document_versions WHERE id = ?', [VERSION_ID]);

  expect(await listNotes(database, projectId)).toMatchObject([
    { targetType: 'project', targetId: projectId, body: 'Check this' },
  ]);
});

test('deletes a project with its bookmarks and notes', async () => {
  await addBookmarkWithNote();

  await deleteProject(database, projectId);

  expect([
    await getProject(database, projectId),
    await listBookmarks(database, projectId),
    await listNotes(database, projectId),
  ]).toEqual([null, [], []]);
});

test('keeps the documents of a deleted project', async () => {
  await addBookmarkWithNote();

  await deleteProject(database, projectId);

  expect(await listVersionPassages(database, VERSION_ID)).not.toEqual([]);
});
