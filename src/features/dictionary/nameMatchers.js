/**
 * @typedef {object} Matcher One way to find rows of `term_names`.
 * @property {string} source SQL from "FROM" to the end of a WHERE condition.
 * @property {string} idColumn
 * @property {any[]} parameters
 * @property {boolean} [isHeadwordFirst] Whether a headword precedes the alias of a more common term.
 */

const LAST_CHARACTER = '\u{10ffff}';
const TIER_SIZE = 1e9;

// A term usually matches by several of its names.
const NAMES_PER_TERM = 3;

export function matchKey(keyTypes, key) {
  return {
    source: `FROM term_keys WHERE key_type IN (${keyTypes.map(() => '?').join(', ')}) AND key = ?`,
    idColumn: 'name_id',
    parameters: [...keyTypes, key],
    isHeadwordFirst: true,
  };
}

export function matchKeyPrefix(keyType, prefix) {
  return {
    source: 'FROM term_keys WHERE key_type = ? AND key > ? AND key < ?',
    idColumn: 'name_id',
    parameters: [keyType, prefix, prefix + LAST_CHARACTER],
  };
}

/** `expression` is an FTS5 query on `column`. `textLength` keeps only names of that many characters. */
export function matchIndex(column, expression, textLength) {
  const lengthCondition = 'AND (SELECT length(text) FROM term_names WHERE id = term_index.rowid) = ?';
  return {
    source: `FROM term_index WHERE term_index.${column} MATCH ? ${textLength ? lengthCondition : ''}`,
    idColumn: 'term_index.rowid',
    parameters: textLength ? [expression, textLength] : [expression],
  };
}

function createSelect({ source, idColumn, parameters, isHeadwordFirst }, tier, { discipline, limit }) {
  const selectNameColumn = (column) => `(SELECT ${column} FROM term_names WHERE id = ${idColumn})`;
  const aliasOffset = isHeadwordFirst ? `+ (${selectNameColumn('kind')} != 'headword')` : '';
  const disciplineCondition = discipline ? `AND ${selectNameColumn('discipline')} = ?` : '';
  return {
    sql: `SELECT * FROM (
      SELECT ${idColumn} AS name_id, ${tier * 2} ${aliasOffset} AS tier ${source} ${disciplineCondition}
      ORDER BY ${idColumn} LIMIT ?)`,
    parameters: [...parameters, ...(discipline ? [discipline] : []), limit * NAMES_PER_TERM],
  };
}

/**
 * Runs all matchers in one statement. Terms are ordered by the first matcher that finds them, then by
 * the rank of the name. Results are one JSON value, because reading it costs less than reading rows.
 *
 * @returns {Promise<{terms: object[], hasFirstMatch: boolean}>} `hasFirstMatch`: whether matchers[0] found one.
 */
export async function runMatchers(database, matchers, options) {
  const selects = matchers.map((matcher, tier) => createSelect(matcher, tier, options));
  return database.getFirst(
    `WITH best AS (
      SELECT term_id, kind, text, tier, min(tier * ${TIER_SIZE} + name_id) AS position
      FROM (${selects.map((select) => select.sql).join(' UNION ALL ')}) CROSS JOIN term_names ON id = name_id
      GROUP BY term_id ORDER BY position LIMIT ?)
    SELECT coalesce(min(tier) < 2, 0) AS has_first_match,
      json_group_array(json_object('id', id, 'discipline', discipline, 'en', en, 'zhHant', zh_hant,
        'zhHans', zh_hans, 'matchedKind', kind, 'matchedText', text) ORDER BY position) AS terms_json
    FROM best CROSS JOIN terms ON id = term_id`,
    [...selects.flatMap((select) => select.parameters), options.limit],
  );
}
