import { listColumnNames } from '../insertRows';

/** Replaces all rows of a table that no user data refers to by foreign key. */
export function replaceTableRows(transaction, tableName) {
  return transaction.executeScript(
    `DELETE FROM main.${tableName}; INSERT INTO main.${tableName} SELECT * FROM pack.${tableName}`,
  );
}

/** Inserts or updates by id. REPLACE would delete the old row, and with it the user data that refers to it. */
export async function upsertTableRows(transaction, tableName, { keptColumnNames = [] } = {}) {
  const assignments = (await listColumnNames(transaction, tableName))
    .filter((name) => name !== 'id' && !keptColumnNames.includes(name))
    .map((name) => `${name} = excluded.${name}`);
  await transaction.executeScript(`
    INSERT INTO main.${tableName} SELECT * FROM pack.${tableName} WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`);
}
