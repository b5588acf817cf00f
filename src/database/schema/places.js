export const PLACES_SCHEMA = `
CREATE TABLE places (
  id TEXT PRIMARY KEY,
  document_id TEXT REFERENCES documents (id) ON DELETE SET NULL,
  label_json TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  orig_lat REAL,
  orig_lng REAL,
  is_user_added INTEGER NOT NULL DEFAULT 0
);
`;
