export function createLocationRepository(database) {
  /** Returns `{ rowId, lat, lon }` of up to `limit` files in `box` that follow the row `after`. */
  function findInBox({ box, condition, after, limit }) {
    const { south, north, west, east } = box;
    const { lat, lon, rowId } = after ?? { lat: south, lon: -360, rowId: 0 };
    return database.query(
      `SELECT row_id AS rowId, lat, lon FROM files INDEXED BY files_by_location
       WHERE lat BETWEEN ? AND ? AND (lat, lon, row_id) > (?, ?, ?)
         AND (lon BETWEEN ? AND ? OR lon >= ? OR lon <= ?) AND (${condition.sql})
       ORDER BY lat, lon, row_id LIMIT ?`,
      [
        lat,
        north,
        lat,
        lon,
        rowId,
        west,
        east,
        west + 360,
        east - 360,
        ...condition.parameters,
        limit,
      ],
    );
  }

  async function getLocatedRowIds({ condition, offset, limit }) {
    const rows = await database.query(
      `SELECT row_id AS rowId FROM files WHERE +lat IS NOT NULL AND (${condition.sql})
       ORDER BY display_date DESC LIMIT ? OFFSET ?`,
      [...condition.parameters, limit, offset],
    );
    return rows.map((row) => row.rowId);
  }

  return { findInBox, getLocatedRowIds };
}
