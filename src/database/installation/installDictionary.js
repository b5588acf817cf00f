import { replaceTableRows } from './copyPackRows';

const TABLE_NAMES = ['terms', 'statutory_definitions', 'term_names', 'term_keys', 'spelling_candidates'];

/** Fills the full-text index from the tokens that `term_names` already holds. */
export function installTermIndex(transaction) {
  return transaction.executeScript("INSERT INTO main.term_index (term_index) VALUES ('rebuild')");
}

export async function installDictionary(transaction) {
  for (const tableName of TABLE_NAMES) await replaceTableRows(transaction, tableName);
  await installTermIndex(transaction);
}
