// An index migration, because it reads table files: the user migrations run before that exists.
export const copyFingerprintsToUserData = [
  // The previous SHA-256 of each row whose file a scan found changed or missing at displaced_at.
  // It has no foreign key, because it outlives the row.
  `CREATE TABLE displaced_contents (
    row_id INTEGER PRIMARY KEY,
    hash BLOB NOT NULL,
    displaced_at INTEGER NOT NULL
  )`,
  'CREATE INDEX displaced_contents_by_hash ON displaced_contents (hash)',
  `CREATE TRIGGER clear_displaced_contents AFTER DELETE ON files
  WHEN NOT EXISTS (SELECT 1 FROM files) BEGIN
    DELETE FROM displaced_contents;
  END`,

  `INSERT INTO file_records (source_id, path, original_mtime)
   SELECT source_id, path, original_mtime FROM files
   WHERE original_mtime IS NOT NULL AND +source_id IN (SELECT id FROM sources)
   ON CONFLICT (source_id, path) WHERE state = 'attached'
   DO UPDATE SET original_mtime = excluded.original_mtime`,

  `UPDATE file_records AS records SET
     (size_bytes, is_size_shared, mtime, header_hash, hash, is_location_redacted, captured_at,
       captured_at_subseconds, width, height, duration_sec, mean_color, luma) =
     (SELECT nullif(size_bytes, 0), TRUE, mtime, header_hash, hash, is_location_redacted, taken_at,
       taken_at_subseconds, width, height, duration_sec, placeholder_color, luma
      FROM files LEFT JOIN file_features USING (row_id)
      WHERE source_id = records.source_id AND path = records.path)
   WHERE state = 'attached' AND EXISTS (SELECT 1 FROM files
     WHERE source_id = records.source_id AND path = records.path
       AND (records.hash IS NULL OR hash = records.hash))`,
];
