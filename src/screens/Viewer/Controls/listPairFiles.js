/** Returns `file` and the other files of its pair, in the same order for each, the still first. */
export function listPairFiles(file) {
  const isStill = ({ rowId }) => rowId === file.tileRowId;
  return [file, ...file.pairedFiles].sort(
    (left, right) => isStill(right) - isStill(left) || left.rowId - right.rowId,
  );
}
