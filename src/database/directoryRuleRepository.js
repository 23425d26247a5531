import { buildScopeCondition } from './scopeCondition';
import { buildDescendantCondition, buildInCondition } from './sql';

/** Returns SQL that says whether a rule of `kind` covers the row of table `files`. */
function buildRuleTest(kind) {
  return `EXISTS (SELECT 1 FROM directory_rules AS rules
    WHERE rules.source_id = files.source_id AND rules.kind = '${kind}' AND (rules.path = ''
      OR (files.path > rules.path || '/' AND files.path < rules.path || '0')))`;
}

export const IS_PROTECTED = buildRuleTest('protected');
export const IS_EXCLUDED = buildRuleTest('excluded');

function buildRuleInsert({ sourceId, kind, path }) {
  return [
    'INSERT OR IGNORE INTO directory_rules (source_id, kind, path) VALUES (?, ?, ?)',
    [sourceId, kind, path],
  ];
}

function buildRuleDelete({ sourceId, kind, path }) {
  return [
    'DELETE FROM directory_rules WHERE source_id = ? AND kind = ? AND path = ?',
    [sourceId, kind, path],
  ];
}

/** Makes the rules within a renamed or moved directory follow it. It is safe to repeat. */
export function buildRuleMoveStatements({ from, to }) {
  const descendants = buildDescendantCondition('path', from.path);
  return [
    [
      `UPDATE OR REPLACE directory_rules
       SET source_id = ?, path = trim(? || '/' || ltrim(substr(path, length(?) + 1), '/'), '/')
       WHERE source_id = ? AND (path = ? OR (${descendants.sql}))`,
      [to.sourceId, to.path, from.path, from.sourceId, from.path, ...descendants.parameters],
    ],
  ];
}

/** A rule is `{ sourceId, path, kind }` and covers a directory with all its descendants. */
export function createDirectoryRuleRepository(database) {
  function getRules() {
    return database.query(
      'SELECT source_id AS sourceId, kind, path FROM directory_rules ORDER BY source_id, path',
    );
  }

  /** Returns how many more files a rule that excludes `location` would leave out. */
  async function countIncludedFiles(location) {
    const scope = buildScopeCondition({ type: 'directory', ...location, isRecursive: true });
    const [{ fileCount }] = await database.query(
      `SELECT count(*) AS fileCount FROM files WHERE ${scope.sql} AND NOT ${IS_EXCLUDED}`,
      scope.parameters,
    );
    return fileCount;
  }

  /** Returns a protecting rule within `sourceIds` whose directory is not indexed, or null. */
  async function findOrphanedProtection(sourceIds) {
    const selection = buildInCondition('source_id', sourceIds);
    const [rule] = await database.query(
      `SELECT source_id AS sourceId, kind, path FROM directory_rules
       WHERE kind = 'protected' AND path <> '' AND ${selection.sql}
         AND (source_id, path) NOT IN (SELECT source_id, path FROM directories)`,
      selection.parameters,
    );
    return rule ?? null;
  }

  /** Excludes `location` for as long as the Move marked with `operationId`, or a later one, stands. */
  function addMoveExclusion({ sourceId, path }, operationId) {
    return database.executeBatch([
      [
        `INSERT INTO directory_rules (source_id, kind, path, operation_ids)
         SELECT id, 'excluded', ?, json_array(?) FROM sources WHERE id = ?
         ON CONFLICT DO UPDATE SET operation_ids = json_insert(operation_ids, '$[#]', ?)`,
        [path, operationId, sourceId, operationId],
      ],
    ]);
  }

  function removeMoveExclusion(operationId) {
    return database.executeBatch([
      [
        `UPDATE directory_rules SET operation_ids =
           (SELECT json_group_array(value) FROM json_each(operation_ids) WHERE value <> ?)
         WHERE operation_ids IS NOT NULL`,
        [operationId],
      ],
      [`DELETE FROM directory_rules WHERE operation_ids = '[]'`, []],
    ]);
  }

  return {
    getRules,
    addRule: (rule) => database.executeBatch([buildRuleInsert(rule)]),
    removeRule: (rule) => database.executeBatch([buildRuleDelete(rule)]),
    countIncludedFiles,
    findOrphanedProtection,
    addMoveExclusion,
    removeMoveExclusion,
  };
}
