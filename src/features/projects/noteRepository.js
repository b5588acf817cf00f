import { v4 as createUuid } from 'uuid';
import { insertRows } from '../../database/insertRows';
import { parseInput } from '../../utils/validation';
import { attachPassages } from './attachPassages';
import { changeProject } from './projectRepository';
import { noteSchema } from './projectSchemas';

const NOTES_SQL = `
  SELECT notes.*, bookmarks.label AS bookmark_label,
    CASE target_type WHEN 'passage' THEN target_id ELSE bookmarks.passage_id END AS passage_id,
    CASE WHEN series.id IS NOT NULL THEN json_object(
      'id', series.id, 'name', json(series.name_json), 'version', series.version, 'institution', sources.institution,
      'sourceDate', series.source_date, 'isRetrievalDate', series.is_retrieval_date
    ) END AS series_json
  FROM notes
  LEFT JOIN bookmarks ON target_type = 'bookmark' AND bookmarks.id = target_id
  LEFT JOIN series ON target_type = 'series' AND series.id = target_id
  LEFT JOIN sources ON sources.id = series.source_id
  WHERE notes.project_id = ? ORDER BY notes.updated DESC`;

/** Newest first. A note on a bookmark or a passage has its `passage`, and one on a series its `series`. */
export async function listNotes(database, projectId) {
  return attachPassages(database, await database.getAll(NOTES_SQL, [projectId]));
}

/** Creates a note, or with an `id` rewrites its body. */
export async function saveNote(database, { id = createUuid(), projectId, targetType, targetId, body }) {
  const note = { id, projectId, targetType, targetId, ...parseInput(noteSchema, { body }) };
  await changeProject(database, projectId, (transaction, updated) =>
    insertRows(
      transaction,
      'notes',
      [{ ...note, updated }],
      'ON CONFLICT (id) DO UPDATE SET body = excluded.body, updated = excluded.updated',
    ),
  );
}
