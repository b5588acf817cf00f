const INDEXED_COLUMNS = 'sort_key, search_key, trades_json, classes_json, district';

/** To be run after any write to `companies`, since one new name changes the position of all later ones. */
export const REBUILD_COMPANY_INDEX_SQL = `
  INSERT INTO main.company_index (company_index) VALUES ('delete-all');
  INSERT INTO main.company_index (id, ${INDEXED_COLUMNS})
  SELECT id, ${INDEXED_COLUMNS} FROM main.companies ORDER BY sort_key, id`;
