/**
 * A series is in `series` once it has figures; `series_definitions` has every series that a source can
 * supply. `unit` is the comparison key, `short_name` the name within its group, `position` the list
 * order, and the `unit_kind` 'price' is HK$ per something. A period without a figure has a NULL `value`
 * or no row. In a count series, `value` and `record_count` are the number of its records in that period.
 *
 * In `source_records`, `title` is a LocalizedText, `source_ref` is the record's URL, and `fields` is a
 * list of {label: LocalizedText, value: LocalizedText | number}. A number's unit is in its label. A field
 * without a value is left out, so the records of one series can differ in their fields.
 *
 * `last_updated`, `last_error` (an AppError's code and values), and the two counts describe a source's last
 * refresh on this device. `observation_revisions` has the values that its last change replaced.
 */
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
  last_error_json TEXT,
  added_count INTEGER,
  changed_count INTEGER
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

CREATE TABLE series_definitions (
  id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources (id),
  definition_json TEXT NOT NULL
);

CREATE TABLE observation_revisions (
  series_id TEXT NOT NULL REFERENCES series (id) ON DELETE CASCADE,
  period TEXT NOT NULL,
  old_value REAL,
  new_value REAL,
  PRIMARY KEY (series_id, period)
) WITHOUT ROWID;
`;
