import { replaceTableRows } from './copyPackRows';

export async function installRetrieval(transaction) {
  for (const tableName of ['concepts', 'concept_phrases', 'subjects']) {
    await replaceTableRows(transaction, tableName);
  }
  await transaction.executeScript(`
    INSERT INTO main.subject_index (subject_index) VALUES ('delete-all');
    INSERT INTO main.subject_index (rowid, keyword)
    SELECT index_id, keyword FROM pack.subject_index_texts ORDER BY index_id`);
}
