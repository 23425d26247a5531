export function createColorVectorRepository(database) {
  /** Returns `{ rowId, thumbnailName }` of the next files whose color vector is outdated. */
  function getOutdatedFiles(afterRowId, limit) {
    return database.query(
      `SELECT row_id AS rowId, thumbnail_name AS thumbnailName
       FROM file_features INDEXED BY outdated_color_vectors CROSS JOIN files USING (row_id)
       WHERE is_color_outdated = 1 AND row_id > ? AND thumbnail_name IS NOT NULL
       ORDER BY row_id LIMIT ?`,
      [afterRowId, limit],
    );
  }

  /** Skips a file that indexing has rendered again meanwhile. Cached layouts use the old vectors. */
  function replaceColorVectors(files) {
    return database.executeBatch([
      ...files.map(({ rowId, colorVector }) => [
        `UPDATE file_features SET color_vector = ?, is_color_outdated = 0
         WHERE row_id = ? AND is_color_outdated = 1`,
        [colorVector, rowId],
      ]),
      ['DELETE FROM layouts', []],
    ]);
  }

  return { getOutdatedFiles, replaceColorVectors };
}
