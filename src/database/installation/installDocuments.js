import { listColumnNames } from '../insertRows';
import { upsertTableRows } from './copyPackRows';

// A version that user data refers to stays as it is, even when the pack drops or changes it.
const DELETE_OUTDATED_VERSIONS = `
  DELETE FROM main.document_versions
  WHERE document_id IN (SELECT id FROM main.documents WHERE origin = 'included')
    AND (id, content_hash) NOT IN (SELECT id, content_hash FROM pack.document_versions)
    AND id NOT IN (SELECT version_id FROM main.referenced_versions)`;

const DELETE_WITHDRAWN_DOCUMENTS = `
  DELETE FROM main.documents
  WHERE origin = 'included'
    AND id NOT IN (SELECT id FROM pack.documents)
    AND id NOT IN (SELECT document_id FROM main.document_versions)
    AND id NOT IN (SELECT document_id FROM main.places WHERE document_id IS NOT NULL AND (is_user_added OR orig_lat IS NOT NULL))`;

export async function installDocuments(transaction) {
  await transaction.executeScript(`${DELETE_OUTDATED_VERSIONS}; ${DELETE_WITHDRAWN_DOCUMENTS}`);
  await upsertTableRows(transaction, 'documents');

  // The pack's index ids are shifted past those in use, which imported passages share.
  const { lastIndexId } = await transaction.getFirst(
    'SELECT coalesce(max(index_id), 0) AS last_index_id FROM main.passages',
  );
  const columnList = (await listColumnNames(transaction, 'passages'))
    .filter((name) => name !== 'index_id')
    .join(', ');
  await transaction.executeScript(`
    CREATE TEMP TABLE added_versions AS
    SELECT id FROM pack.document_versions WHERE id NOT IN (SELECT id FROM main.document_versions);

    INSERT INTO main.document_versions SELECT * FROM pack.document_versions WHERE id IN added_versions;

    INSERT INTO main.passages (index_id, ${columnList})
    SELECT index_id + ${lastIndexId}, ${columnList} FROM pack.passages WHERE version_id IN added_versions;

    INSERT INTO main.passage_index (rowid, heading, body)
    SELECT index_id + ${lastIndexId}, heading, body FROM pack.passage_index_texts
    WHERE index_id + ${lastIndexId} IN (SELECT index_id FROM main.passages WHERE index_id > ${lastIndexId})
    ORDER BY index_id;

    DROP TABLE added_versions`);
}
