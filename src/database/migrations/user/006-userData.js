export const createUserData = [
  // One row for each file that has user data; docs/user-data.md describes the states.
  // source_id and path are where the file was last seen. The columns from size_bytes on are its
  // fingerprint, which is copied from the index, and are NULL while they are unknown.
  `CREATE TABLE user.file_records (
    record_id INTEGER PRIMARY KEY AUTOINCREMENT,
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    path TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'attached',
    original_mtime INTEGER,
    name_date TEXT,
    size_bytes INTEGER,
    is_size_shared INTEGER,
    mtime INTEGER,
    header_hash BLOB,
    hash BLOB,
    is_location_redacted INTEGER,
    captured_at TEXT,
    captured_at_subseconds TEXT,
    width INTEGER,
    height INTEGER,
    duration_sec REAL,
    mean_color INTEGER,
    luma BLOB
  )`,
  'CREATE INDEX user.file_records_by_location ON file_records (source_id, path, state)',
  `CREATE UNIQUE INDEX user.attached_file_records ON file_records (source_id, path)
   WHERE state = 'attached'`,
  `CREATE INDEX user.unattached_file_records ON file_records (hash) WHERE state <> 'attached'`,

  `CREATE TABLE user.record_tags (
    record_id INTEGER NOT NULL REFERENCES file_records ON DELETE CASCADE,
    folded_tag TEXT NOT NULL,
    tag TEXT NOT NULL,
    PRIMARY KEY (record_id, folded_tag)
  ) WITHOUT ROWID`,
  'CREATE INDEX user.record_tags_by_tag ON record_tags (folded_tag)',

  // The files that already had the content of a record when that record lost its file.
  `CREATE TABLE user.known_copies (
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    path TEXT NOT NULL,
    hash BLOB NOT NULL,
    PRIMARY KEY (source_id, path, hash)
  ) WITHOUT ROWID`,

  // files: JSON of { relativePath, hash }. copy_ids: JSON of the directories that hold them too.
  `CREATE TABLE user.directory_samples (
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    path TEXT NOT NULL,
    files TEXT NOT NULL,
    copy_ids TEXT NOT NULL,
    PRIMARY KEY (source_id, path)
  ) WITHOUT ROWID`,

  // A path below .detached/ has no index row, so the next scan detaches its record.
  `INSERT INTO file_records (source_id, path, hash)
   SELECT source_id, path, max(hash) FROM file_tags GROUP BY source_id, path`,
  `INSERT INTO record_tags (record_id, folded_tag, tag)
   SELECT record_id, folded_tag, tag FROM file_tags JOIN file_records USING (source_id, path)`,
  'DROP TABLE user.file_tags',
  `CREATE VIEW user.file_tags AS
   SELECT source_id, path, folded_tag, tag FROM file_records JOIN record_tags USING (record_id)
   WHERE state = 'attached'`,
];
