// A tile is one photo: a single file, or a RAW+JPEG pair or Live Photo, which has the row id of its
// still. Triggers keep table pair_members current. The SQL here needs table `files` under that name.

import { buildInCondition } from './sql';

/** The row id of the tile that shows the file. */
export const TILE_ROW_ID = `coalesce(
  (SELECT tile_row_id FROM pair_members WHERE pair_members.row_id = files.row_id), files.row_id)`;

/** False for the RAW file or the video of a pair. */
export const IS_TILE = `NOT EXISTS (SELECT 1 FROM pair_members
  WHERE pair_members.row_id = files.row_id AND tile_row_id <> pair_members.row_id)`;

/** A subquery of the row ids of all files of the file's tile, its own included. */
export const TILE_FILE_ROW_IDS = `(SELECT files.row_id UNION ALL
  SELECT partner_row_id FROM pair_partners WHERE pair_partners.row_id = files.row_id)`;

/**
 * The highest rating that the user gave a file of the tile, else the highest of the files' own. A
 * rating of 0 counts last, so that no pick is unrated.
 */
export const TILE_RATING = `coalesce((
  SELECT coalesce(max(nullif(member.user_rating, 0)), max(nullif(member.effective_rating, 0)))
  FROM pair_members AS own CROSS JOIN pair_members AS other USING (tile_row_id)
  CROSS JOIN files AS member ON member.row_id = other.row_id
  WHERE own.row_id = files.row_id), files.effective_rating)`;

/** Matches each tile of which any file meets `condition`, a condition on table `files`. */
export function buildTileCondition({ sql, parameters }) {
  return { sql: `files.row_id IN (SELECT ${TILE_ROW_ID} FROM files WHERE ${sql})`, parameters };
}

/** Matches the files that meet `condition`, and the other files of their pairs. */
export function buildPairCondition({ sql, parameters }) {
  return {
    sql: `files.row_id IN (SELECT coalesce(other.row_id, matched.row_id)
      FROM (SELECT row_id FROM files WHERE ${sql}) AS matched
      LEFT JOIN pair_members AS own ON own.row_id = matched.row_id
      LEFT JOIN pair_members AS other ON other.tile_row_id = own.tile_row_id)`,
    parameters,
  };
}

/** Matches all files of the tiles `tileRowIds`. */
export function buildTileFileCondition(tileRowIds) {
  return {
    sql: `files.row_id IN (SELECT coalesce(pair_members.row_id, value)
      FROM json_each(?) LEFT JOIN pair_members ON tile_row_id = value)`,
    parameters: [JSON.stringify(tileRowIds)],
  };
}

export function createPairRepository(database) {
  async function queryRowIds(select, rowIds) {
    const { parameters } = buildInCondition('row_id', rowIds);
    const [{ rowIdText }] = await database.query(
      `SELECT json_group_array(row_id ORDER BY position, row_id) AS rowIdText FROM (${select})`,
      parameters,
    );
    return JSON.parse(rowIdText);
  }

  /** Returns an array of `rowIds`, each followed by the other files of its pair, without repeats. */
  function expandPairs(rowIds) {
    return queryRowIds(
      `SELECT coalesce(other.row_id, requested.value) AS row_id,
         min(requested.key * 2 + coalesce(other.row_id <> requested.value, 0)) AS position
       FROM json_each(?) AS requested
       LEFT JOIN pair_members AS own ON own.row_id = requested.value
       LEFT JOIN pair_members AS other ON other.tile_row_id = own.tile_row_id
       GROUP BY 1`,
      rowIds,
    );
  }

  /** Returns an array of the row ids of the tiles that show `rowIds`, in order, without repeats. */
  function getTileRowIds(rowIds) {
    return queryRowIds(
      `SELECT coalesce(tile_row_id, requested.value) AS row_id, min(requested.key) AS position
       FROM json_each(?) AS requested LEFT JOIN pair_members ON pair_members.row_id = requested.value
       GROUP BY 1`,
      rowIds,
    );
  }

  return { expandPairs, getTileRowIds };
}
