export const createDuplicateGroups = [
  // finished_at is NULL while the groups are being written. At most one run is finished.
  `CREATE TABLE duplicate_runs (
    run_id TEXT PRIMARY KEY,
    level TEXT NOT NULL,
    compared_count INTEGER NOT NULL,
    uncompared_count INTEGER NOT NULL,
    finished_at INTEGER
  )`,

  // kept_row_id has no foreign key: a group outlives its kept file, to tell the user about it.
  `CREATE TABLE duplicate_groups (
    group_id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    run_id TEXT NOT NULL REFERENCES duplicate_runs ON DELETE CASCADE,
    kept_row_id INTEGER NOT NULL,
    is_skipped INTEGER NOT NULL DEFAULT 0
  )`,

  // keep_rank is lowest for the file that the auto-keep rule picks. reason says why the run did not
  // mark the file. The columns after it describe the file as it was when it was compared.
  `CREATE TABLE duplicate_members (
    group_id INTEGER NOT NULL REFERENCES duplicate_groups ON DELETE CASCADE,
    row_id INTEGER NOT NULL REFERENCES files ON DELETE CASCADE,
    keep_rank INTEGER NOT NULL,
    is_marked INTEGER NOT NULL,
    is_unmarked_by_user INTEGER NOT NULL DEFAULT 0,
    reason TEXT,
    hash BLOB NOT NULL,
    size_bytes INTEGER NOT NULL,
    mtime INTEGER,
    sidecar_versions TEXT NOT NULL,
    PRIMARY KEY (group_id, row_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX duplicate_members_by_file ON duplicate_members (row_id)',

  // Finds the companions of a file.
  'CREATE INDEX files_by_folded_name ON files (source_id, directory_path, folded_name)',

  `CREATE TRIGGER clear_duplicate_runs AFTER DELETE ON files
  WHEN NOT EXISTS (SELECT 1 FROM files) BEGIN
    DELETE FROM duplicate_runs;
  END`,
];
