import { foldText } from '@/core/text';
import { buildTileCondition, IS_TILE, TILE_RATING } from './pairs';
import { buildDescendantCondition, buildInCondition, joinConditions } from './sql';

function buildSourceCondition(sourceId) {
  return { sql: 'files.source_id = ?', parameters: [sourceId] };
}

function buildDirectoryCondition({ sourceId, path, isRecursive }) {
  return joinConditions('AND', [
    buildSourceCondition(sourceId),
    isRecursive
      ? buildDescendantCondition('files.path', path)
      : { sql: 'files.directory_path = ?', parameters: [path] },
  ]);
}

/**
 * Returns the condition on table `files` for a scope, which is one of:
 * { type: 'all' }, { type: 'source', sourceId }, { type: 'tag', tag }, { type: 'rows', rowIds },
 * { type: 'directory', sourceId, path, isRecursive }.
 */
export function buildScopeCondition(scope) {
  switch (scope.type) {
    case 'all':
      return { sql: 'TRUE', parameters: [] };
    case 'source':
      return buildSourceCondition(scope.sourceId);
    case 'directory':
      return buildDirectoryCondition(scope);
    case 'tag':
      return {
        sql: `(files.source_id, files.path) IN
          (SELECT source_id, path FROM file_tags WHERE folded_tag = ?)`,
        parameters: [foldText(scope.tag)],
      };
    case 'rows':
      return buildInCondition('files.row_id', scope.rowIds);
    default:
      throw new RangeError(`scope.type is unknown, received ${scope.type}`);
  }
}

/** Returns whether the `rating` of `scope`, `{ minimum, maximum }`, leaves out unrated tiles. */
export function hasOnlyRatedTiles({ rating }) {
  return Boolean(rating) && (rating.minimum > 0 || rating.maximum < 0);
}

/** Matches the files whose own rating is within `rating` and not 0, through files_by_rating. */
export function buildRatedFileCondition({ minimum, maximum }) {
  return {
    sql: 'files.effective_rating <> 0 AND files.effective_rating BETWEEN ? AND ?',
    parameters: [minimum, maximum],
  };
}

function listRatingConditions(scope, { isScan }) {
  if (!scope.rating) {
    return [];
  }
  const { minimum, maximum } = scope.rating;
  const tileCondition = { sql: `${TILE_RATING} BETWEEN ? AND ?`, parameters: [minimum, maximum] };
  // The second condition follows from the first, and lets SQLite start from the rated files.
  return hasOnlyRatedTiles(scope) && !isScan && !scope.showsEachFile
    ? [tileCondition, buildTileCondition(buildRatedFileCondition(scope.rating))]
    : [tileCondition];
}

/** Returns a select of the row ids of the files of `scope`. */
export function buildRowIdSelect(scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  const selectsByType = {
    rows: 'SELECT value AS row_id FROM json_each(?)',
    tag: 'SELECT row_id FROM file_tags CROSS JOIN files USING (source_id, path) WHERE folded_tag = ?',
  };
  return { sql: selectsByType[scope.type] ?? `SELECT row_id FROM files WHERE ${sql}`, parameters };
}

function listMemberConditions(scope, { isScan }) {
  const tileConditions = scope.showsEachFile ? [] : [{ sql: IS_TILE, parameters: [] }];
  const isLocation = scope.type !== 'tag' && scope.type !== 'rows';
  if (isLocation && !(isScan && scope.type === 'directory')) {
    return [buildScopeCondition(scope), ...tileConditions];
  }
  // A scan tests row ids, which every index has, so it reads no row of the table. "+" keeps SQLite
  // from starting with them instead.
  const column = isScan ? '+files.row_id' : 'files.row_id';
  const { sql, parameters } = buildRowIdSelect(scope);
  // The files of a pair are in one directory, so only a tag or a list can hold a part of one.
  if (isLocation || scope.showsEachFile) {
    return [{ sql: `${column} IN (${sql})`, parameters }, ...tileConditions];
  }
  const tileSelect = `SELECT coalesce(tile_row_id, row_id)
    FROM (${sql}) LEFT JOIN pair_members USING (row_id)`;
  return [{ sql: `${column} IN (${tileSelect})`, parameters }];
}

/**
 * Returns the condition for the tiles of a scope, which can also have `rating`, a range, and
 * `showsEachFile`, for a tile for each file of a pair. With `isScan`, the caller reads along
 * another index and stops early.
 */
export function buildTileScopeCondition(scope, { isScan = false } = {}) {
  return joinConditions('AND', [
    ...listMemberConditions(scope, { isScan }),
    ...listRatingConditions(scope, { isScan }),
  ]);
}
