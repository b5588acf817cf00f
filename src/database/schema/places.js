// orig_lat and orig_lng are set only while an included place is away from its published position.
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

CREATE TABLE place_districts (place_id TEXT PRIMARY KEY, district TEXT NOT NULL);

CREATE TABLE map_shapes (
  kind TEXT NOT NULL CHECK (kind IN ('territory', 'region')),
  ring_json TEXT NOT NULL
);

CREATE TABLE map_labels (
  kind TEXT NOT NULL CHECK (kind IN ('region', 'water', 'district', 'locality')),
  name_json TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  min_zoom REAL NOT NULL,
  max_zoom REAL
);
`;
