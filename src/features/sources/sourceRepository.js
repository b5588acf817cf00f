/** Every source, datasets first and in the order of their series, with its number of revised values. */
export function listSources(database) {
  return database.getAll(`
    SELECT sources.*,
      (SELECT count(*) FROM series JOIN observation_revisions ON series_id = series.id
        WHERE source_id = sources.id) AS revision_count
    FROM sources
    ORDER BY (SELECT min(definition_json ->> 'position') FROM series_definitions WHERE source_id = sources.id)
      NULLS LAST, rowid`);
}

/** The source with the `revisions` of its last change, newest period first within a series, or null. */
export async function getSourceRevisions(database, sourceId) {
  const source = await database.getFirst('SELECT * FROM sources WHERE id = ?', [sourceId]);
  const revisions = await database.getAll(
    `SELECT observation_revisions.*, name_json, unit_name_json, fraction_digit_count
    FROM observation_revisions JOIN series ON series.id = series_id
    WHERE source_id = ? ORDER BY position, period DESC`,
    [sourceId],
  );
  return source && { ...source, revisions };
}

/** `lastError` is what serializeError returns. */
export function setSourceStatus(database, sourceIds, status, lastError = null) {
  return database.runStatement(
    'UPDATE sources SET status = ?, last_error_json = ? WHERE id IN (SELECT value FROM json_each(?))',
    [status, lastError && JSON.stringify(lastError), JSON.stringify(sourceIds)],
  );
}
