import { buildInCondition } from './sql';

export function createDecodeAttemptRepository(database) {
  /** Returns `{ rowId, sourceId, attemptCount }` of every stored attempt. */
  function getAttempts() {
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId, decode_attempts.attempt_count AS attemptCount
       FROM decode_attempts CROSS JOIN files USING (row_id)`,
    );
  }

  /** Skips the rows that no longer exist. */
  function saveAttempts(rowIds, attemptCount) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.executeBatch([
      [
        `REPLACE INTO decode_attempts (row_id, attempt_count)
         SELECT row_id, ? FROM files WHERE ${sql}`,
        [attemptCount, ...parameters],
      ],
    ]);
  }

  function deleteAttempts(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.executeBatch([[`DELETE FROM decode_attempts WHERE ${sql}`, parameters]]);
  }

  return { getAttempts, saveAttempts, deleteAttempts };
}
