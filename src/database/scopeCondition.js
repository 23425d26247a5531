import { foldText } from '@/core/text';
import { buildTileCondition, IS_TILE } from './pairs';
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

/**
 * Returns the condition for the tiles of a scope. A scope with `showsEachFile` has a tile for each
 * file, also for those of a pair.
 */
export function buildTileScopeCondition(scope) {
  const condition = buildScopeCondition(scope);
  if (scope.showsEachFile) {
    return condition;
  }
  // The files of a pair are in one directory, so only these scopes can hold a part of one.
  return scope.type === 'tag' || scope.type === 'rows'
    ? buildTileCondition(condition)
    : joinConditions('AND', [condition, { sql: IS_TILE, parameters: [] }]);
}
