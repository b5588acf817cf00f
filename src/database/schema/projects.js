export const PROJECTS_SCHEMA = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  created TEXT NOT NULL,
  updated TEXT NOT NULL
);

CREATE TABLE project_versions (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  version_id TEXT NOT NULL REFERENCES document_versions (id) ON DELETE CASCADE,
  PRIMARY KEY (project_id, version_id)
);

CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  passage_id TEXT NOT NULL REFERENCES passages (id) ON DELETE CASCADE,
  version_id TEXT NOT NULL REFERENCES document_versions (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  created TEXT NOT NULL,
  UNIQUE (passage_id, project_id)
);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  target_type TEXT NOT NULL CHECK (target_type IN ('bookmark', 'passage', 'series', 'project')),
  target_id TEXT NOT NULL,
  body TEXT NOT NULL,
  updated TEXT NOT NULL
);
CREATE INDEX notes_by_target ON notes (target_id);

-- A note outlives its target: it moves from a bookmark to its passage, and from a passage to its project.
CREATE TRIGGER bookmarks_keep_notes AFTER DELETE ON bookmarks BEGIN
  UPDATE notes SET target_type = 'passage', target_id = old.passage_id
  WHERE target_type = 'bookmark' AND target_id = old.id;
  UPDATE notes SET target_type = 'project', target_id = project_id
  WHERE target_id = old.passage_id AND NOT EXISTS (SELECT 1 FROM passages WHERE id = old.passage_id);
END;
CREATE TRIGGER passages_keep_notes AFTER DELETE ON passages BEGIN
  UPDATE notes SET target_type = 'project', target_id = project_id
  WHERE target_type = 'passage' AND target_id = old.id;
END;

-- Snapshots and comparisons are frozen JSON, and have no foreign key to what they were taken from.
CREATE TABLE snapshots (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  series_id TEXT NOT NULL,
  series_version INTEGER NOT NULL,
  taken TEXT NOT NULL,
  data_json TEXT NOT NULL
);

CREATE TABLE comparisons (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  left_version_id TEXT NOT NULL,
  right_version_id TEXT NOT NULL,
  summary_json TEXT NOT NULL,
  diff_json TEXT NOT NULL,
  created TEXT NOT NULL
);

CREATE VIEW referenced_versions AS
SELECT version_id FROM project_versions
UNION SELECT version_id FROM bookmarks
UNION SELECT version_id FROM notes JOIN passages ON passages.id = notes.target_id WHERE target_type = 'passage';
`;
