export const DICTIONARY_SCHEMA = `
CREATE TABLE terms (
  id TEXT PRIMARY KEY,
  discipline TEXT NOT NULL,
  en TEXT NOT NULL,
  zh_hant TEXT NOT NULL,
  zh_hans TEXT NOT NULL,
  jyutping TEXT NOT NULL,
  pinyin TEXT NOT NULL,
  aliases_json TEXT NOT NULL,
  definition_json TEXT, -- NULL where only the legislation defines the term.
  related_ids_json TEXT NOT NULL,
  chapter TEXT, -- The chapter whose Chinese term is the headword.
  source_id TEXT NOT NULL REFERENCES sources (id)
);
CREATE INDEX terms_by_discipline ON terms (discipline, id);

CREATE TABLE statutory_definitions (
  term_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  passage_ids_json TEXT NOT NULL, -- The English text, then the Chinese, where each exists.
  is_other_sense INTEGER NOT NULL,
  PRIMARY KEY (term_id, position)
) WITHOUT ROWID;

-- Each headword, alias and reading. The id is the rank: the most common name has the lowest.
CREATE TABLE term_names (
  id INTEGER PRIMARY KEY,
  term_id TEXT NOT NULL,
  discipline TEXT NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  words TEXT,
  word_endings TEXT
);

CREATE TABLE term_keys (
  key_type TEXT NOT NULL CHECK (key_type IN ('name', 'base', 'reading')),
  key TEXT NOT NULL,
  name_id INTEGER NOT NULL,
  PRIMARY KEY (key_type, key, name_id)
) WITHOUT ROWID;

CREATE VIRTUAL TABLE term_index USING fts5 (
  words, word_endings, content = 'term_names', content_rowid = 'id', columnsize = 0, tokenize = 'ascii'
);

-- The glossary's English words, separated by spaces, under each of their spelling keys.
CREATE TABLE spelling_candidates (key TEXT PRIMARY KEY, words TEXT NOT NULL) WITHOUT ROWID;
`;
