// A company is never deleted, because favourites, which are outside the database, store its id.
// Its search keys and filter values are columns of its own row, which ../companyIndex.js indexes.
export const DIRECTORY_SCHEMA = `
CREATE TABLE companies (
  id TEXT PRIMARY KEY,
  is_listed INTEGER NOT NULL DEFAULT 1,
  sort_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  trades_json TEXT NOT NULL,
  classes_json TEXT NOT NULL,
  district TEXT,
  name_en TEXT,
  name_zh TEXT,
  registrations_json TEXT NOT NULL,
  source_id TEXT NOT NULL,
  source_date TEXT NOT NULL
);
CREATE INDEX companies_by_name ON companies (sort_key, id);

-- The rowid is a company's position in name order, so a search stops at the end of its page.
CREATE VIRTUAL TABLE company_index USING fts5 (
  id UNINDEXED, sort_key, search_key, trades_json, classes_json, district,
  content = '', contentless_unindexed = 1, tokenize = 'ascii', prefix = '1 2 3'
);

CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies (id),
  name TEXT NOT NULL,
  role TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  notes TEXT NOT NULL,
  updated TEXT NOT NULL
);
CREATE INDEX contacts_by_company ON contacts (company_id);

CREATE TABLE collab_notes (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies (id),
  body TEXT NOT NULL,
  updated TEXT NOT NULL
);
CREATE INDEX collab_notes_by_company ON collab_notes (company_id);
`;
