import { insertRows } from './insertRows';
import { toIndexText } from '../search/tokenization';

/**
 * @typedef {object} PassageDraft What the legislation parser and the PDF clause splitter produce.
 * @property {'heading' | 'clause'} kind
 * @property {number} page
 * @property {{offset: number, page: number}[]} [pageBreaks] Where the text continues on a later page.
 * @property {string} text With `layout`, the result of packBlocks.
 * @property {object[]} layout
 * @property {string} [provisionId] Shared by a provision's passages; in legislation, the XML temporalId.
 * @property {'section' | 'regulation' | 'schedule'} [provisionType] Set only in legislation.
 * @property {string} [provisionNumber] Such as "38F".
 * @property {string} [scheduleNumber] Set inside a schedule; empty where the schedule has no number.
 * @property {string} [clauseRef] Such as "38F(1)" or "12.3".
 * @property {string} [heading] The heading of the provision.
 */

/**
 * Returns the passage's search text. A provision's heading has none of its own, because each of its
 * clauses is indexed with it. This is the costly step: run it before the transaction starts.
 */
export function createIndexTexts({ kind, provisionId, heading, text }) {
  if (kind === 'heading' && provisionId) return null;
  return { heading: toIndexText(heading ?? ''), body: toIndexText(text) };
}

// Search groups a provision's passages by `index_id - clause_index`, an integer being the fastest key.
function listClauseIndexes(passages) {
  const firstPositions = new Map();
  return passages.map(({ kind, provisionId }, position) => {
    if (kind !== 'clause' || !provisionId) return 0;
    if (!firstPositions.has(provisionId)) firstPositions.set(provisionId, position);
    return position - firstPositions.get(provisionId);
  });
}

/**
 * Inserts a row of `document_versions` and its passages, each a PassageDraft with its `indexTexts`.
 * The content build passes its own `indexTableName`, from which installation fills the index.
 */
export async function insertVersion(transaction, version, passages, indexTableName = 'passage_index') {
  await insertRows(transaction, 'document_versions', [{ ...version, isTextIndexed: passages.length > 0 }]);
  const { firstIndexId } = await transaction.getFirst(
    'SELECT coalesce(max(index_id), 0) + 1 AS first_index_id FROM passages',
  );
  const clauseIndexes = listClauseIndexes(passages);
  const rows = passages.map((passage, position) => ({
    ...passage,
    id: `${version.id}:${position}`,
    indexId: firstIndexId + position,
    versionId: version.id,
    position,
    clauseIndex: clauseIndexes[position],
  }));
  await insertRows(transaction, 'passages', rows);
  const indexRows = rows
    .filter((row) => row.indexTexts)
    .map(({ indexId, indexTexts }) => [indexId, indexTexts.heading, indexTexts.body]);
  await transaction.runStatement(
    `INSERT INTO ${indexTableName} (rowid, heading, body)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(indexRows)],
  );
}
