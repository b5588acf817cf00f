export const DOCUMENTS_SCHEMA = `
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  title_json TEXT NOT NULL,
  chapter TEXT,
  reference TEXT,
  institution TEXT NOT NULL,
  doc_type TEXT NOT NULL CHECK (doc_type IN ('contract', 'paper', 'guidance', 'ordinance_text', 'other')),
  origin TEXT NOT NULL CHECK (origin IN ('included', 'imported')),
  is_restricted INTEGER NOT NULL DEFAULT 0,
  official_url TEXT,
  issued TEXT,
  source_id TEXT REFERENCES sources (id)
);

CREATE TABLE document_versions (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  version_label TEXT,
  language TEXT NOT NULL,
  issued TEXT,
  imported_at TEXT,
  file_path TEXT,
  file_size INTEGER,
  content_hash TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  is_text_indexed INTEGER NOT NULL
);
CREATE INDEX document_versions_by_document ON document_versions (document_id);

CREATE VIEW version_details AS
SELECT versions.*, title_json, chapter, reference, institution, doc_type, origin, official_url,
  NOT EXISTS (
    SELECT 1 FROM document_versions AS newer
    WHERE newer.document_id = versions.document_id AND newer.language = versions.language
      AND (coalesce(newer.issued, newer.imported_at), newer.rowid)
        > (coalesce(versions.issued, versions.imported_at), versions.rowid)
  ) AS is_newest
FROM document_versions AS versions JOIN documents ON documents.id = versions.document_id;

CREATE TABLE passages (
  index_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  version_id TEXT NOT NULL REFERENCES document_versions (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  clause_index INTEGER NOT NULL DEFAULT 0, -- How far the passage is from its provision's first clause.
  page INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('heading', 'clause')),
  provision_id TEXT,
  provision_type TEXT,
  provision_number TEXT,
  schedule_number TEXT,
  clause_ref TEXT,
  heading TEXT,
  text TEXT NOT NULL,
  layout_json TEXT NOT NULL,
  page_breaks_json TEXT
);
CREATE UNIQUE INDEX passages_by_position ON passages (version_id, position);
CREATE INDEX passages_by_provision ON passages (version_id, provision_id);
CREATE INDEX passages_by_clause ON passages (upper(clause_ref)) WHERE clause_ref IS NOT NULL;
CREATE INDEX passages_by_schedule ON passages (upper(schedule_number)) WHERE provision_type = 'schedule';

CREATE VIRTUAL TABLE passage_index USING fts5 (
  heading, body, content = '', contentless_delete = 1, tokenize = 'ascii'
);
CREATE TRIGGER passages_after_delete AFTER DELETE ON passages BEGIN
  DELETE FROM passage_index WHERE rowid = old.index_id;
END;
`;
