// Tables and columns here are the backup format: see docs/backup.md before changing one.

/** The versions in a backup: every import, and each included version that a project refers to. */
export const VERSION_CONDITION = `
  document_id IN (SELECT id FROM documents WHERE origin = 'imported')
  OR id IN (SELECT version_id FROM referenced_versions)`;

const PLACE_CONDITION = 'is_user_added OR orig_lat IS NOT NULL';

const DOCUMENT_CONDITION = `
  origin = 'imported'
  OR id IN (SELECT document_id FROM document_versions WHERE ${VERSION_CONDITION})
  OR id IN (SELECT document_id FROM places WHERE ${PLACE_CONDITION})`;

const COMPANY_CONDITION = `
  id IN (SELECT company_id FROM contacts UNION SELECT company_id FROM collab_notes UNION SELECT value FROM json_each(?))`;

/**
 * Content that user data refers to. A restore adds only the rows that the device lacks, so that a backup
 * opens on a release with other content: such a company is not in its register, and such a document
 * belongs to none of its sources.
 */
export const CONTENT_TABLES = [
  {
    name: 'documents',
    condition: DOCUMENT_CONDITION,
    conflictClause: 'ON CONFLICT DO NOTHING',
    restoredValues: { sourceId: null },
  },
  {
    name: 'companies',
    condition: COMPANY_CONDITION,
    favouriteType: 'company',
    conflictClause: 'ON CONFLICT DO NOTHING',
    restoredValues: { isListed: false },
  },
];

/** User data, in foreign key order. A row of frozen JSON can be large, so few go into one record. */
export const USER_TABLES = [
  { name: 'projects' },
  { name: 'project_versions' },
  { name: 'bookmarks' },
  { name: 'notes' },
  { name: 'snapshots', recordRowCount: 10 },
  { name: 'comparisons', recordRowCount: 1 },
  { name: 'contacts' },
  { name: 'collab_notes' },
  {
    name: 'places',
    condition: PLACE_CONDITION,
    conflictClause:
      'ON CONFLICT (id) DO UPDATE SET lat = excluded.lat, lng = excluded.lng, orig_lat = places.lat, orig_lng = places.lng',
  },
];

/** Returns the database to its state after a first launch. */
export const CLEAR_USER_DATA_SQL = `
  DELETE FROM projects;
  DELETE FROM contacts;
  DELETE FROM collab_notes;
  DELETE FROM places WHERE is_user_added;
  UPDATE places SET lat = orig_lat, lng = orig_lng, orig_lat = NULL, orig_lng = NULL WHERE orig_lat IS NOT NULL;
  DELETE FROM documents WHERE origin = 'imported'`;

/** What a backup made now would hold, for the user to read. */
export function countUserData(database) {
  return database.getFirst(`
    SELECT (SELECT count(*) FROM projects) AS projects,
      (SELECT count(*) FROM bookmarks) AS bookmarks,
      (SELECT count(*) FROM notes) + (SELECT count(*) FROM collab_notes) AS notes,
      (SELECT count(*) FROM version_details WHERE origin = 'imported') AS imports,
      (SELECT count(*) FROM contacts) AS contacts,
      (SELECT count(*) FROM places WHERE ${PLACE_CONDITION}) AS locations`);
}
