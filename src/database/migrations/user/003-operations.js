export const createOperations = [
  // state is queued, running, done or failed. details is JSON with the other fields.
  `CREATE TABLE user.operations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL,
    details TEXT NOT NULL
  )`,

  // The journal. Items are inserted in pages before their operation, so there is no foreign key.
  // state is queued, started, done, skipped, failed or cancelled.
  `CREATE TABLE user.operation_items (
    operation_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    state TEXT NOT NULL,
    error_code TEXT,
    details TEXT NOT NULL,
    PRIMARY KEY (operation_id, position)
  ) WITHOUT ROWID`,
];
