import { DOCUMENTS_DIRECTORY } from '../../constants/directories';

// SQLite on devices cannot report the size of a table, so the user's share is the length of its text.
const USAGE_SQL = `
  SELECT page_count * page_size AS database_bytes,
    (SELECT total(octet_length(text) + octet_length(layout_json)) FROM passages
     WHERE version_id IN (SELECT id FROM version_details WHERE origin = 'imported')) AS imported_text_bytes,
    (SELECT total(octet_length(data_json)) FROM snapshots) + (SELECT total(octet_length(diff_json)) FROM comparisons)
      + (SELECT total(octet_length(body)) FROM notes) + (SELECT total(octet_length(label)) FROM bookmarks)
      + (SELECT total(octet_length(body)) FROM collab_notes)
      + (SELECT total(octet_length(name) + octet_length(notes)) FROM contacts) AS work_bytes
  FROM pragma_page_count, pragma_page_size`;

/** Resolves to the bytes used by each kind of data. */
export async function measureStorage(database, fileStore) {
  const { databaseBytes, importedTextBytes, workBytes } = await database.getFirst(USAGE_SQL);
  const files = await fileStore.listFiles(DOCUMENTS_DIRECTORY);
  return {
    content: databaseBytes - importedTextBytes - workBytes,
    importedFiles: files.reduce((byteCount, file) => byteCount + file.size, 0),
    importedText: importedTextBytes,
    work: workBytes,
  };
}
