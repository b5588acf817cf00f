const INDEXED_COLUMNS = 'sort_key, search_key, trades_json, classes_json, district';

/** Migration 2. The rowid is a company's position in name order, so a search stops at the end of its page. */
export const CREATE_COMPANY_INDEX_SQL = `
  CREATE VIRTUAL TABLE company_index USING fts5 (
    id UNINDEXED, ${INDEXED_COLUMNS},
    content = '', contentless_unindexed = 1, tokenize = 'ascii', prefix = '1 2 3'
  );
  DROP INDEX companies_by_name;
  CREATE INDEX companies_by_name ON companies (sort_key, id)`;

/** To be run after any write to `companies`, since one new name changes the position of all later ones. */
export const REBUILD_COMPANY_INDEX_SQL = `
  INSERT INTO main.company_index (company_index) VALUES ('delete-all');
  INSERT INTO main.company_index (id, ${INDEXED_COLUMNS})
  SELECT id, ${INDEXED_COLUMNS} FROM main.companies ORDER BY sort_key, id`;
