export const createProtectedDirectories = [
  // kind is protected (its files are never marked) or excluded (a destination of Move marked).
  `CREATE TABLE user.directory_rules (
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    kind TEXT NOT NULL,
    path TEXT NOT NULL,
    PRIMARY KEY (source_id, kind, path)
  ) WITHOUT ROWID`,
];
