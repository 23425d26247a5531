/** A rating of 0 is none, and the user does not miss the rejection of a file that is deleted. */
const VALUE_GETTERS = [
  ({ userRating }, { isKept }) =>
    userRating > 0 || (isKept && userRating < 0) ? userRating : null,
  ({ correctedDate }) => correctedDate,
];

/**
 * A computation that returns the row ids of the `files` whose delete would lose a rating or a
 * corrected date of the user. A `backupFile` takes over only one of each, as a kept duplicate does.
 */
export function* findValueConflicts(files) {
  const rowIds = new Set();
  for (const getValue of VALUE_GETTERS) {
    const valuesByBackupRowId = new Map();
    const filesWithValue = files.filter((file) => getValue(file, { isKept: false }) !== null);
    for (const file of filesWithValue) {
      const { backupFile } = file;
      const values =
        valuesByBackupRowId.get(backupFile.rowId) ??
        new Set([getValue(backupFile, { isKept: true })]);
      values.delete(null);
      valuesByBackupRowId.set(backupFile.rowId, values.add(getValue(file, { isKept: false })));
      yield;
    }
    for (const file of filesWithValue) {
      if (valuesByBackupRowId.get(file.backupFile.rowId).size > 1) {
        rowIds.add(file.rowId);
      }
      yield;
    }
  }
  return rowIds;
}
