import { IS_EXCLUDED, IS_PROTECTED } from './directoryRuleRepository';
import { MTIME, SIDECAR_VERSIONS } from './duplicateSearchRepository';
import { buildScopeCondition } from './scopeCondition';
import { buildInCondition, buildInsert } from './sql';

const ALL_GROUPS = { sql: 'TRUE', parameters: [] };

/**
 * Returns the tables `members` and `group_states` of the finished run's groups within `condition`.
 * They judge the stored marks against the files as they are now, so that no rescan, move, deletion
 * or new rule has to update a group. A mark counts only while the group's state is open.
 */
function buildGroupTables(condition) {
  return `WITH members AS (
    SELECT duplicate_groups.group_id, uuid, kept_row_id, is_skipped, stored.row_id, keep_rank,
      reason, is_unmarked_by_user, files.source_id, files.path, files.size_bytes, files.mtime,
      files.hash, files.width, files.height, files.is_location_redacted,
      stored.row_id = kept_row_id AS is_kept, ${IS_PROTECTED} AS is_protected,
      stored.is_marked AND stored.row_id <> kept_row_id AND NOT ${IS_PROTECTED} AS is_marked,
      files.hash IS NOT stored.hash OR files.size_bytes <> stored.size_bytes
        OR ${MTIME} IS NOT stored.mtime OR ${SIDECAR_VERSIONS} <> stored.sidecar_versions
        AS is_changed
    FROM duplicate_groups
    CROSS JOIN duplicate_members AS stored ON stored.group_id = duplicate_groups.group_id
    CROSS JOIN files ON files.row_id = stored.row_id
    WHERE run_id = (SELECT run_id FROM duplicate_runs WHERE finished_at IS NOT NULL)
      AND ${condition.sql} AND (stored.row_id = kept_row_id OR NOT ${IS_EXCLUDED})
  ), group_states AS (
    SELECT group_id, sum(is_marked) AS marked_count, sum(is_marked * size_bytes) AS marked_bytes,
      CASE WHEN min(is_kept) THEN 'resolved'
        WHEN NOT max(is_kept) OR max(is_changed) THEN 'stale'
        WHEN max(is_skipped) THEN 'skipped'
        ELSE 'open' END AS state
    FROM members GROUP BY group_id
  )`;
}

function toMember(row) {
  return {
    rowId: row.row_id,
    sourceId: row.source_id,
    path: row.path,
    sizeBytes: row.size_bytes,
    providerMtime: row.mtime,
    hash: row.hash,
    width: row.width,
    height: row.height,
    reason: row.reason,
    isKept: row.is_kept === 1,
    isMarked: row.is_marked === 1 && row.state === 'open',
    isUnmarkedByUser: row.is_unmarked_by_user === 1,
    isProtected: row.is_protected === 1,
    isChanged: row.is_changed === 1,
    isLocationRedacted: row.is_location_redacted === 1,
  };
}

/** The stored result of the last duplicate search, with the user's overrides. */
export function createDuplicateGroupRepository(database) {
  /** Also deletes what an interrupted run has left. */
  function startRun({ runId, level, comparedCount, uncomparedCount }) {
    return database.executeBatch([
      ['DELETE FROM duplicate_runs WHERE finished_at IS NULL', []],
      buildInsert('duplicate_runs', {
        run_id: runId,
        level,
        compared_count: comparedCount,
        uncompared_count: uncomparedCount,
      }),
    ]);
  }

  /**
   * `groups` are `[uuid, keptRowId]`. `members` are `[uuid, rowId, keepRank, isMarked, reason, hash,
   * sizeBytes, mtime, sidecarVersions]`; those whose file is gone are left out.
   */
  function insertGroups(runId, { groups, members }) {
    return database.executeBatch([
      [
        `INSERT INTO duplicate_groups (uuid, run_id, kept_row_id)
         SELECT value ->> 0, ?, value ->> 1 FROM json_each(?)`,
        [runId, JSON.stringify(groups)],
      ],
      [
        `INSERT INTO duplicate_members
           (group_id, row_id, keep_rank, is_marked, reason, hash, size_bytes, mtime,
             sidecar_versions)
         SELECT group_id, row_id, value ->> 2, value ->> 3, value ->> 4, unhex(value ->> 5),
           value ->> 6, value ->> 7, value ->> 8
         FROM json_each(?) CROSS JOIN duplicate_groups ON uuid = value ->> 0
         CROSS JOIN files ON row_id = value ->> 1`,
        [JSON.stringify(members)],
      ],
    ]);
  }

  /** Replaces the previous run in one transaction. */
  function finishRun(runId, finishedAt) {
    return database.executeBatch([
      ['DELETE FROM duplicate_runs WHERE run_id <> ?', [runId]],
      ['UPDATE duplicate_runs SET finished_at = ?', [finishedAt]],
    ]);
  }

  async function findRun() {
    const [run] = await database.query(
      `SELECT run_id AS runId, level, compared_count AS comparedCount,
         uncompared_count AS uncomparedCount, finished_at AS finishedAt
       FROM duplicate_runs WHERE finished_at IS NOT NULL`,
    );
    return run ?? null;
  }

  async function getTotals() {
    const [totals] = await database.query(
      `${buildGroupTables(ALL_GROUPS)}
       SELECT count(*) FILTER (WHERE state <> 'resolved') AS groupCount,
         count(*) FILTER (WHERE state = 'resolved') AS resolvedCount,
         count(*) FILTER (WHERE state = 'stale') AS staleCount,
         coalesce(sum(marked_count) FILTER (WHERE state = 'open'), 0) AS markedCount,
         coalesce(sum(marked_bytes) FILTER (WHERE state = 'open'), 0) AS markedBytes
       FROM group_states`,
    );
    return totals;
  }

  /** Returns the ids of the groups that are not resolved, by the space that they free. */
  async function getGroupIds() {
    const [{ groupIds }] = await database.query(
      `${buildGroupTables(ALL_GROUPS)}
       SELECT json_group_array(group_id ORDER BY iif(state = 'open', marked_bytes, 0) DESC, group_id)
         AS groupIds
       FROM group_states WHERE state <> 'resolved'`,
    );
    return JSON.parse(groupIds);
  }

  /** Returns `{ groupId, uuid, state, members }` in the order of `groupIds`, kept file first. */
  async function getGroups(groupIds) {
    const selection = buildInCondition('duplicate_groups.group_id', groupIds);
    const rows = await database.query(
      `${buildGroupTables(selection)}
       SELECT group_id, uuid, state, row_id, source_id, path, size_bytes, mtime, width, height,
         lower(hex(hash)) AS hash, reason, is_unmarked_by_user, is_kept, is_marked, is_protected,
         is_changed, is_location_redacted
       FROM members JOIN group_states USING (group_id) ORDER BY is_kept DESC, keep_rank`,
      selection.parameters,
    );
    const groupsById = new Map();
    for (const row of rows) {
      const { group_id: groupId, uuid, state } = row;
      if (!groupsById.has(groupId)) {
        groupsById.set(groupId, { groupId, uuid, state, members: [] });
      }
      groupsById.get(groupId).members.push(toMember(row));
    }
    return groupIds.map((groupId) => groupsById.get(groupId)).filter(Boolean);
  }

  /** Returns the groups that have a member within the directory at `location`. */
  async function getGroupIdsWithin(location) {
    const scope = buildScopeCondition({ type: 'directory', ...location, isRecursive: true });
    const [{ groupIds }] = await database.query(
      `SELECT json_group_array(DISTINCT group_id) AS groupIds
       FROM files JOIN duplicate_members USING (row_id) WHERE ${scope.sql}`,
      scope.parameters,
    );
    return JSON.parse(groupIds);
  }

  /** Returns the row ids of the `{ rowId, keptRowId }` pairs whose mark does not count now. */
  async function findRevokedRowIds(pairs) {
    const pairsJson = JSON.stringify(pairs.map(({ rowId, keptRowId }) => [rowId, keptRowId]));
    const selection = {
      sql: 'kept_row_id IN (SELECT value ->> 1 FROM json_each(?))',
      parameters: [pairsJson],
    };
    const [{ rowIds }] = await database.query(
      `${buildGroupTables(selection)}
       SELECT json_group_array(row_id) AS rowIds FROM (
         SELECT value ->> 0 AS row_id, value ->> 1 FROM json_each(?)
         EXCEPT SELECT row_id, kept_row_id FROM members JOIN group_states USING (group_id)
           WHERE is_marked AND state = 'open'
       )`,
      [...selection.parameters, pairsJson],
    );
    return JSON.parse(rowIds);
  }

  /**
   * Stores each `{ groupId, keptRowId, marks }`; a mark is `[rowId, isMarked, reason]`. A member
   * without a mark has not been compared with the new kept file, and cannot be marked.
   */
  function replaceMarks(groups) {
    return database.executeBatch(
      groups.flatMap(({ groupId, keptRowId, marks }) => [
        ['UPDATE duplicate_groups SET kept_row_id = ? WHERE group_id = ?', [keptRowId, groupId]],
        [
          `UPDATE duplicate_members SET is_marked = 0, reason = 'unmatched' WHERE group_id = ?`,
          [groupId],
        ],
        [
          `UPDATE duplicate_members SET is_marked = value ->> 1, reason = value ->> 2
           FROM json_each(?) WHERE group_id = ? AND row_id = value ->> 0`,
          [JSON.stringify(marks), groupId],
        ],
      ]),
    );
  }

  function setMarked(groupId, rowId, isMarked) {
    return database.executeBatch([
      [
        `UPDATE duplicate_members SET is_marked = ?, is_unmarked_by_user = ?
         WHERE group_id = ? AND row_id = ?`,
        [Number(isMarked), Number(!isMarked), groupId, rowId],
      ],
    ]);
  }

  function setSkipped(groupId, isSkipped) {
    return database.executeBatch([
      [
        'UPDATE duplicate_groups SET is_skipped = ? WHERE group_id = ?',
        [Number(isSkipped), groupId],
      ],
    ]);
  }

  return {
    startRun,
    insertGroups,
    finishRun,
    findRun,
    getTotals,
    getGroupIds,
    getGroups,
    getGroupIdsWithin,
    findRevokedRowIds,
    replaceMarks,
    setMarked,
    setSkipped,
  };
}
