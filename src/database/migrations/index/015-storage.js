export const addStorageCounts = [
  // The directory's own files that have no row, as JSON by extension: [fileCount, sizeBytes,
  // sidecarCount], where the last counts the sidecars of indexed files. It is NULL when there are
  // none, except in the root, where NULL means that no listing has counted them.
  'ALTER TABLE directories ADD COLUMN unindexed_files TEXT',

  // The SHA-256 of each sidecar of a file, as JSON, and the sidecar columns at the time of the read.
  `CREATE TABLE sidecar_hashes (
    row_id INTEGER PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    versions TEXT NOT NULL,
    hashes TEXT NOT NULL
  )`,
];
