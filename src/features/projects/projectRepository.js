import { v4 as createUuid } from 'uuid';
import { insertRows } from '../../database/insertRows';
import { parseInput } from '../../utils/validation';
import { projectSchema } from './projectSchemas';

const PROJECT_SUMMARY_SQL = `
  SELECT projects.*,
    (SELECT count(*) FROM project_versions WHERE project_id = projects.id) AS document_count,
    (SELECT count(*) FROM bookmarks WHERE project_id = projects.id) AS bookmark_count,
    (SELECT count(*) FROM notes WHERE project_id = projects.id) AS note_count,
    (SELECT count(*) FROM snapshots WHERE project_id = projects.id) AS snapshot_count,
    (SELECT count(*) FROM comparisons WHERE project_id = projects.id) AS comparison_count
  FROM projects`;

/** Most recently changed first. */
export function listProjects(database) {
  return database.getAll(`${PROJECT_SUMMARY_SQL} ORDER BY updated DESC, rowid DESC`);
}

export function getProject(database, projectId) {
  return database.getFirst(`${PROJECT_SUMMARY_SQL} WHERE id = ?`, [projectId]);
}

/** Runs `change(transaction, timestamp)` and records the time as the project's last change. */
export function changeProject(database, projectId, change) {
  return database.runTransaction(async (transaction) => {
    const timestamp = new Date().toISOString();
    await transaction.runStatement('UPDATE projects SET updated = ? WHERE id = ?', [timestamp, projectId]);
    return change(transaction, timestamp);
  });
}

/** Deletes a bookmark, note, snapshot or comparison, by the name of its table. */
export function deleteProjectItem(database, tableName, { id, projectId }) {
  return changeProject(database, projectId, (transaction) =>
    transaction.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
  );
}

export async function createProject(database, name) {
  const created = new Date().toISOString();
  const project = { id: createUuid(), ...parseInput(projectSchema, { name }), created, updated: created };
  await database.runTransaction((transaction) => insertRows(transaction, 'projects', [project]));
  return project;
}

export async function renameProject(database, projectId, newName) {
  const { name } = parseInput(projectSchema, { name: newName });
  await changeProject(database, projectId, (transaction) =>
    transaction.runStatement('UPDATE projects SET name = ? WHERE id = ?', [name, projectId]),
  );
}

/** Cascades to the project's pins, bookmarks, notes, snapshots and comparisons. */
export function deleteProject(database, projectId) {
  return database.runStatement('DELETE FROM projects WHERE id = ?', [projectId]);
}
