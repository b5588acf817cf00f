// Column names carry their type: "name_json" is parsed into `name`, and "is_count" into a boolean `isCount`.
const JSON_SUFFIX = '_json';

export const isJsonColumn = (columnName) => columnName.endsWith(JSON_SUFFIX);

export function toPropertyName(columnName) {
  const baseName = isJsonColumn(columnName) ? columnName.slice(0, -JSON_SUFFIX.length) : columnName;
  return baseName.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
}

function getValueParser(columnName) {
  if (isJsonColumn(columnName)) return JSON.parse;
  return /^(is|has)_/.test(columnName) ? Boolean : null;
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
