/** Table outdated_sort_keys has a row while an upgraded index has sort keys to replace. */
export function createSortKeyRepository(database) {
  /** Returns `{ rowId, name }` of up to `limit` files with an outdated key, last row first. */
  function getOutdatedFiles(limit) {
    return database.query(
      `SELECT row_id AS rowId, name FROM files
       WHERE row_id <= (SELECT last_row_id FROM outdated_sort_keys) ORDER BY row_id DESC LIMIT ?`,
      [limit],
    );
  }

  /** Stores `sortKey` of a result of getOutdatedFiles. A file that was renamed since keeps its key. */
  function saveSortKeys(files) {
    return database.executeBatch([
      [
        `UPDATE files SET name_sort_key = value ->> 'sortKey' FROM json_each(?)
         WHERE row_id = value ->> 'rowId' AND name = value ->> 'name'`,
        [JSON.stringify(files)],
      ],
      ['UPDATE outdated_sort_keys SET last_row_id = ?', [files.at(-1).rowId - 1]],
    ]);
  }

  return { getOutdatedFiles, saveSortKeys };
}
