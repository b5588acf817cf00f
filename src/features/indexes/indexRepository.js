export const CONTRACTS_INDEX = 'contracts';

/** The row of `sources` that each index is. The committees' keys are values of `papers.body`. */
export const INDEX_SOURCE_IDS = {
  public_works: 'public-works-papers',
  housing_panel: 'housing-panel-papers',
  [CONTRACTS_INDEX]: 'standard-contract-links',
};

const ENTRY_SQL = `
  SELECT documents.*, body, coalesce(items_json, '[]') AS items_json, coalesce(meetings_json, '[]') AS meetings_json,
    sources.name_json AS source_name_json, source_date, is_retrieval_date
  FROM documents LEFT JOIN papers USING (id) JOIN sources ON sources.id = documents.source_id`;

/** An index's `source` and its `entries`: papers latest first, and contracts in the order of their list. */
export async function getIndex(database, indexName) {
  const sourceId = INDEX_SOURCE_IDS[indexName];
  const source = await database.getFirst('SELECT * FROM sources WHERE id = ?', [sourceId]);
  const entries = await database.getAll(
    `${ENTRY_SQL} WHERE source_id = ? ORDER BY iif(body IS NULL, NULL, issued) DESC, documents.rowid`,
    [sourceId],
  );
  return source && { source, entries };
}

/** Each paper has its project `items` and its `meetings`, latest first. */
export function listPapersByIds(database, paperIds) {
  return database.getAll(`${ENTRY_SQL} WHERE papers.id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(paperIds),
  ]);
}

export async function getPaper(database, paperId) {
  const [paper] = await listPapersByIds(database, [paperId]);
  return paper ?? null;
}
