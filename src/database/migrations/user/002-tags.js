export const createTags = [
  // hash is the file's last known SHA-256; it reattaches the tags of a file that moved.
  `CREATE TABLE user.file_tags (
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    path TEXT NOT NULL,
    folded_tag TEXT NOT NULL,
    tag TEXT NOT NULL,
    hash BLOB,
    PRIMARY KEY (source_id, path, folded_tag)
  ) WITHOUT ROWID`,
  'CREATE INDEX user.file_tags_by_tag ON file_tags (folded_tag)',
];
