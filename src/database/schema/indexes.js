export const INDEXES_SCHEMA = `
-- A paper's title, number and latest link are those of its link-only document.
CREATE TABLE papers (
  id TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  body TEXT NOT NULL CHECK (body IN ('public_works', 'housing_panel')),
  items_json TEXT NOT NULL,
  meetings_json TEXT NOT NULL
);

CREATE VIRTUAL TABLE title_index USING fts5 (document_id UNINDEXED, title, tokenize = 'ascii');
`;
