export const createSidecarRecords = [
  // JSON of what was last written to the file's sidecars: see services/sidecars/savedStates.js.
  'ALTER TABLE user.file_records ADD COLUMN saved_sidecars TEXT',

  // The entries of imported files whose photo or directory is not indexed yet. entry is JSON in
  // the export format, and kind is 'photo' or 'directory'.
  `CREATE TABLE user.imported_entries (
    entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    entry TEXT NOT NULL UNIQUE
  )`,
];
