/** A keyword's rowid is its subject's id times this, plus its index among that subject's keywords. */
export const MAX_SUBJECT_KEYWORD_COUNT = 128;

// A phrase is its search tokens joined by spaces. A subject without a provision describes its whole document.
export const RETRIEVAL_SCHEMA = `
CREATE TABLE concepts (id INTEGER PRIMARY KEY, phrases_json TEXT NOT NULL);

CREATE TABLE concept_phrases (
  phrase TEXT PRIMARY KEY,
  concept_ids_json TEXT NOT NULL,
  is_question_word INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE subjects (
  id INTEGER PRIMARY KEY,
  document_id TEXT NOT NULL,
  provision_id TEXT,
  is_container INTEGER NOT NULL, -- A schedule whose text is all in its sections.
  keyword_count INTEGER NOT NULL
);
CREATE INDEX subjects_by_provision ON subjects (document_id, provision_id);

CREATE VIRTUAL TABLE subject_index USING fts5 (keyword, content = '', columnsize = 0, tokenize = 'ascii');
`;
