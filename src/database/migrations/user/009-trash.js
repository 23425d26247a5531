export const createTrash = [
  // What each source's trash held when it was last seen, so that it can be listed without the
  // drive. path is the original path. media_type is null for a file that is no photo or video.
  `CREATE TABLE user.trash_files (
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    deletion_name TEXT NOT NULL,
    path TEXT NOT NULL,
    media_type TEXT,
    size_bytes INTEGER NOT NULL,
    PRIMARY KEY (source_id, deletion_name, path)
  ) WITHOUT ROWID`,
  `CREATE INDEX user.trash_files_in_display_order
   ON trash_files (source_id, deletion_name, media_type IS NULL, path)`,
];
