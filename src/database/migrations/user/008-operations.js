const hasItem = (condition) =>
  `json(iif(EXISTS (SELECT 1 FROM user.operation_items AS items
     WHERE items.operation_id = operations.id AND (${condition})), 'true', 'false'))`;

export const updateOperations = [
  // The directories that were renamed, moved or deleted, in that order. Undo and Retry apply the
  // rows after an operation's directoryMoveSequence to its paths. A deleted directory has no
  // to_path, and a move by another app has no operation_id.
  `CREATE TABLE user.directory_moves (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    operation_id TEXT UNIQUE,
    from_source_id TEXT NOT NULL,
    from_path TEXT NOT NULL,
    to_source_id TEXT,
    to_path TEXT
  )`,

  `INSERT INTO user.directory_moves
   SELECT sequence, id, details ->> '$.directory.from.sourceId', details ->> '$.directory.from.path',
     details ->> '$.directory.to.sourceId', details ->> '$.directory.to.path'
   FROM user.operations
   WHERE state = 'done' AND details ->> 'kind' <> 'copy' AND details ->> 'directory' IS NOT NULL`,

  `UPDATE user.operations SET details = json_set(details,
    '$.directoryMoveSequence', (SELECT coalesce(max(moves.sequence), 0)
      FROM user.directory_moves AS moves WHERE moves.sequence <= operations.sequence),
    '$.hasChanges', ${hasItem(`items.state IN ('done', 'started') OR items.details ->> 'hasCopy'`)},
    '$.hasDuplicates', ${hasItem(`items.details ->> '$.kept.rowId' IS NOT NULL`)})`,

  // Retry now plans again from the disk, so no error is final for these operations.
  `UPDATE user.operations SET details = json_set(details, '$.canRetry', json('true'))
   WHERE state = 'failed' AND details ->> 'kind' <> 'delete' AND NOT details ->> 'hasDuplicates'
     AND (details ->> 'undoneId' IS NULL OR details ->> 'directory' IS NOT NULL)`,
];
