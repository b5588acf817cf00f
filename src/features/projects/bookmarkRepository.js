import { v4 as createUuid } from 'uuid';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { insertRows } from '../../database/insertRows';
import { parseInput } from '../../utils/validation';
import { attachPassages } from './attachPassages';
import { insertPin } from './pinnedVersionRepository';
import { changeProject } from './projectRepository';
import { bookmarkSchema } from './projectSchemas';

const RECENT_BOOKMARK_COUNT = 5;

/** Oldest first, each with its `passage` and that passage's version and document. */
export async function listBookmarks(database, projectId) {
  const sql = 'SELECT * FROM bookmarks WHERE project_id = ? ORDER BY created, rowid';
  return attachPassages(database, await database.getAll(sql, [projectId]));
}

/** The newest bookmarks of all projects, each with its `projectName` and `passage`. */
export async function listRecentBookmarks(database) {
  const bookmarks = await database.getAll(
    `SELECT bookmarks.*, projects.name AS project_name FROM bookmarks JOIN projects ON projects.id = project_id
     ORDER BY bookmarks.created DESC LIMIT ${RECENT_BOOKMARK_COUNT}`,
  );
  return attachPassages(database, bookmarks);
}

/** The ids of the passages that any project has bookmarked. */
export async function listBookmarkedPassageIds(database) {
  const rows = await database.getAll('SELECT DISTINCT passage_id FROM bookmarks');
  return rows.map((row) => row.passageId);
}

/** Also pins the passage's version. A passage that the project has bookmarked keeps its label. */
export function addBookmark(database, { projectId, passage, label }) {
  return changeProject(database, projectId, async (transaction, created) => {
    const shortLabel = [...label].slice(0, MAX_LABEL_LENGTH).join('');
    const bookmark = {
      id: createUuid(),
      projectId,
      passageId: passage.id,
      versionId: passage.versionId,
      label: shortLabel,
      created,
    };
    await insertRows(transaction, 'bookmarks', [bookmark], 'ON CONFLICT DO NOTHING');
    await insertPin(transaction, projectId, passage.versionId);
  });
}

export async function renameBookmark(database, { id, projectId }, newLabel) {
  const { label } = parseInput(bookmarkSchema, { label: newLabel });
  await changeProject(database, projectId, (transaction) =>
    transaction.runStatement('UPDATE bookmarks SET label = ? WHERE id = ?', [label, id]),
  );
}
