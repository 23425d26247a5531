import { foldText } from '@/core/text';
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
