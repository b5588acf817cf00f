import { isJsonColumn, toPropertyName } from './rowMapping';

const BATCH_ROW_COUNT = 500;

export async function listColumnNames(executor, tableName) {
  const columns = await executor.getAll('SELECT name FROM pragma_table_info(?)', [tableName]);
  return columns.map((column) => column.name);
}

function toStoredValue(columnName, value) {
  if (value === undefined || value === null) return null;
  return isJsonColumn(columnName) ? JSON.stringify(value) : value;
}

/**
 * Inserts records shaped as queries return them. A batch is one statement with one JSON parameter,
 * because each call into native SQLite costs more than a row. A column that no record has takes its
 * default. `conflictClause` is SQL such as "ON CONFLICT DO NOTHING".
 */
export async function insertRows(executor, tableName, records, conflictClause = '') {
  if (records.length === 0) return;
  const columns = (await listColumnNames(executor, tableName))
    .map((name) => ({ name, propertyName: toPropertyName(name) }))
    .filter(({ propertyName }) => records.some((record) => record[propertyName] !== undefined));
  const sql = `
    INSERT INTO ${tableName} (${columns.map((column) => column.name).join(', ')})
    SELECT ${columns.map((column, index) => `value ->> ${index}`).join(', ')}
    FROM json_each(?) WHERE true ${conflictClause}`;
  for (let start = 0; start < records.length; start += BATCH_ROW_COUNT) {
    const batch = records
      .slice(start, start + BATCH_ROW_COUNT)
      .map((record) => columns.map(({ name, propertyName }) => toStoredValue(name, record[propertyName])));
    await executor.runStatement(sql, [JSON.stringify(batch)]);
  }
}
