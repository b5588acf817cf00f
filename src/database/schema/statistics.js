export const STATISTICS_SCHEMA = `
CREATE TABLE sources (
  id TEXT PRIMARY KEY,
  name_json TEXT NOT NULL,
  institution TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('dataset', 'document', 'directory')),
  url TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  coverage_from TEXT,
  coverage_to TEXT,
  source_date TEXT NOT NULL,
  is_retrieval_date INTEGER NOT NULL DEFAULT 0,
  is_refreshable INTEGER NOT NULL DEFAULT 0,
  last_updated TEXT,
  status TEXT NOT NULL DEFAULT 'ok' CHECK (status IN ('ok', 'updating', 'failed', 'offline')),
  last_error TEXT
);

CREATE TABLE series (
  id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources (id),
  category TEXT NOT NULL,
  position INTEGER NOT NULL,
  group_name_json TEXT NOT NULL,
  name_json TEXT NOT NULL,
  short_name_json TEXT NOT NULL,
  unit TEXT NOT NULL,
  unit_name_json TEXT NOT NULL,
  unit_kind TEXT NOT NULL CHECK (unit_kind IN ('index', 'price', 'amount', 'percent')),
  fraction_digit_count INTEGER NOT NULL,
  frequency TEXT NOT NULL CHECK (frequency IN ('monthly', 'quarterly', 'annual')),
  is_count INTEGER NOT NULL,
  note_json TEXT,
  url TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  source_date TEXT NOT NULL,
  is_retrieval_date INTEGER NOT NULL
);

CREATE TABLE observations (
  series_id TEXT NOT NULL REFERENCES series (id) ON DELETE CASCADE,
  period TEXT NOT NULL,
  value REAL,
  status TEXT CHECK (status IN ('provisional', 'revised')),
  record_count INTEGER,
  PRIMARY KEY (series_id, period)
) WITHOUT ROWID;

CREATE TABLE source_records (
  series_id TEXT NOT NULL REFERENCES series (id) ON DELETE CASCADE,
  period TEXT NOT NULL,
  id TEXT NOT NULL,
  title_json TEXT NOT NULL,
  fields_json TEXT NOT NULL,
  source_ref TEXT NOT NULL,
  PRIMARY KEY (series_id, period, id)
);
`;
