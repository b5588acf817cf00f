// Column names carry their type: "name_json" is parsed into `name`, and "is_count" into a boolean `isCount`.
const JSON_SUFFIX = '_json';

export const isJsonColumn = (columnName) => columnName.endsWith(JSON_SUFFIX);

export function toPropertyName(columnName) {
  const baseName = isJsonColumn(columnName) ? columnName.slice(0, -JSON_SUFFIX.length) : columnName;
  return baseName.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
}

const isBooleanColumn = (columnName) => /^(is|has)_/.test(columnName);

function getValueParser(columnName) {
  if (isJsonColumn(columnName)) return JSON.parse;
  return isBooleanColumn(columnName) ? Boolean : null;
}

export function mapRows(rows) {
  if (rows.length === 0) return rows;
  const columns = Object.keys(rows[0]).map((columnName) => ({
    columnName,
    propertyName: toPropertyName(columnName),
    parseValue: getValueParser(columnName),
  }));
  return rows.map((row) => {
    const record = {};
    for (const { columnName, propertyName, parseValue } of columns) {
      const value = row[columnName];
      record[propertyName] = parseValue && value !== null ? parseValue(value) : value;
    }
    return record;
  });
}

function toJsonValueSql(columnName) {
  if (isJsonColumn(columnName)) return `json(${columnName})`;
  if (!isBooleanColumn(columnName)) return columnName;
  return `json(iif(${columnName}, 'true', iif(NOT ${columnName}, 'false', NULL)))`;
}

/**
 * Returns the `columnNames` of the rows of `sql`, as getAll would. They leave SQLite as one JSON value,
 * which is several times faster for many or wide rows than converting each cell.
 */
export async function getAllAsJson(executor, columnNames, sql, parameters) {
  const properties = columnNames.map((name) => `'${toPropertyName(name)}', ${toJsonValueSql(name)}`);
  const { records } = await executor.getFirst(
    `SELECT json_group_array(json_object(${properties.join(', ')})) AS records_json FROM (${sql})`,
    parameters,
  );
  return records;
}
