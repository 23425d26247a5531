import { TILE_ROW_ID } from './pairs';

/** The still of a pair stands for it, unless only the other file has a location. */
const HAS_LOCATED_STILL = `EXISTS (SELECT 1 FROM pair_members AS member
  CROSS JOIN files AS still ON still.row_id = member.tile_row_id
  WHERE member.row_id = files.row_id AND still.row_id <> files.row_id AND still.lat IS NOT NULL)`;

export function createLocationRepository(database) {
  /** Returns `{ rowId, tileRowId, lat, lon }` of up to `limit` files in `box` after row `after`. */
  function findInBox({ box, condition, after, limit }) {
    const { south, north, west, east } = box;
    const { lat, lon, rowId } = after ?? { lat: south, lon: -360, rowId: 0 };
    return database.query(
      `SELECT row_id AS rowId, ${TILE_ROW_ID} AS tileRowId, lat, lon
       FROM files INDEXED BY files_by_location
       WHERE lat BETWEEN ? AND ? AND (lat, lon, row_id) > (?, ?, ?)
         AND (lon BETWEEN ? AND ? OR lon >= ? OR lon <= ?) AND (${condition.sql})
         AND NOT ${HAS_LOCATED_STILL}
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
      `SELECT row_id AS rowId FROM files
       WHERE +lat IS NOT NULL AND (${condition.sql}) AND NOT ${HAS_LOCATED_STILL}
       ORDER BY display_date DESC LIMIT ? OFFSET ?`,
      [...condition.parameters, limit, offset],
    );
    return rows.map((row) => row.rowId);
  }

  return { findInBox, getLocatedRowIds };
}
