import {
  ALL_GROUPS,
  buildPairedGroupsCondition,
  createGroupQuery,
  FINISHED_RUN_ID,
} from './duplicateGroupTables';
import { buildScopeCondition } from './scopeCondition';
import { buildInCondition } from './sql';

const QUEUED_GROUPS = {
  sql: `duplicate_groups.group_id IN (SELECT group_id FROM duplicate_members WHERE reason = 'queued')`,
  parameters: [],
};

/** Returns why a member is not marked: the rule that overrides its stored mark, or its assessment. */
function getUnmarkedReason(row) {
  if (row.has_file_mark && !row.is_marked) {
    return 'pair';
  }
  const isMarkSuspended = row.has_stored_mark && !row.is_marked;
  if (isMarkSuspended && row.has_protected_keeper) {
    return 'keptProtected';
  }
  return isMarkSuspended && row.has_user_value_conflict ? 'userValues' : row.reason;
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
    reason: getUnmarkedReason(row),
    advantages: JSON.parse(row.advantages),
    companionRowIds: JSON.parse(row.companion_row_ids),
    isKept: row.is_kept === 1,
    isMarked: row.is_marked === 1,
    isUnmarkedByUser: row.is_unmarked_by_user === 1,
    isLeftAlone: row.is_left_alone === 1,
    isBetter: row.is_better === 1,
    isProtected: row.is_protected === 1,
    isDamaged: row.is_damaged === 1,
    isOffline: row.is_offline === 1,
    isChanged: row.is_changed === 1,
    isLocationRedacted: row.is_location_redacted === 1,
  };
}

function toGroup(row) {
  return {
    groupId: row.group_id,
    uuid: row.uuid,
    state: row.state,
    hasProtectedKeeper: row.has_protected_keeper === 1,
    members: [],
  };
}

/**
 * Reads the groups of the last duplicate search as they are now. No mark counts for, or against, a
 * file of the sources that `getOfflineSourceIds()` returns.
 */
export function createDuplicateGroupRepository(database, getOfflineSourceIds = () => []) {
  const queryGroups = createGroupQuery(database, getOfflineSourceIds);
  const parseIds = ([{ ids }]) => JSON.parse(ids);

  async function getTotals() {
    const [totals] = await queryGroups(
      ALL_GROUPS,
      `SELECT count(*) FILTER (WHERE state <> 'resolved') AS groupCount,
         count(*) FILTER (WHERE state = 'resolved') AS resolvedCount,
         count(*) FILTER (WHERE state = 'stale') AS staleCount,
         count(*) FILTER (WHERE state IN ('open', 'offline') AND has_offline_member) AS offlineCount,
         count(*) FILTER (WHERE state = 'open' AND has_better_member AND keeper_choice IS NULL)
           AS betterCount,
         count(*) FILTER (WHERE state <> 'resolved')
           - (SELECT count(DISTINCT group_id) FROM expected_marks) AS undecidedGroupCount,
         (SELECT count(*) FROM queued_members) AS queuedCount,
         (SELECT count(DISTINCT group_id) FROM marks) AS markedGroupCount,
         (SELECT count(*) FROM marks) AS markedCount,
         (SELECT coalesce(sum(size_bytes), 0) FROM marks) AS markedBytes
       FROM group_states`,
    );
    return totals;
  }

  /** Returns the ids of the groups that are not resolved, by the size of their marked files. */
  function getGroupIds() {
    return queryGroups(
      ALL_GROUPS,
      `SELECT json_group_array(group_id ORDER BY marked_bytes DESC, group_id) AS ids FROM (
         SELECT group_id, sum(size_bytes) AS marked_bytes FROM (
           SELECT group_id, size_bytes FROM marks
           UNION ALL SELECT group_id, 0 FROM group_states WHERE state <> 'resolved'
         ) GROUP BY group_id
       )`,
    ).then(parseIds);
  }

  /** Returns the `entries` `{ groupId, queuedCount }` to compare, largest first. */
  async function getQueue() {
    const [{ entries, storedGroupCount }] = await queryGroups(
      QUEUED_GROUPS,
      `SELECT (SELECT count(*) FROM duplicate_groups) AS storedGroupCount, json_group_array(
         json_object('groupId', group_id, 'queuedCount', queued_count) ORDER BY bytes DESC, group_id
       ) AS entries FROM (
         SELECT group_id, count(*) AS queued_count, sum(iif(is_staying, 0, size_bytes)) AS bytes
         FROM queued_members GROUP BY group_id
       )`,
    );
    return { entries: JSON.parse(entries), storedGroupCount };
  }

  function getOpenGroupIds(conditionSql) {
    return queryGroups(
      ALL_GROUPS,
      `SELECT json_group_array(group_id) AS ids FROM group_states
       WHERE state = 'open' AND ${conditionSql}`,
    ).then(parseIds);
  }

  /** Returns `{ groupId, uuid, state, members }` in the order of `groupIds`, kept file first. */
  async function getGroups(groupIds) {
    const selection = buildInCondition('members.group_id', groupIds);
    const rows = await queryGroups(
      buildPairedGroupsCondition(groupIds),
      `SELECT members.*, uuid, group_states.state, has_protected_keeper, advantages,
         source_id, path, files.mtime, width, height, lower(hex(files.hash)) AS hash,
         is_location_redacted, members.row_id IN (SELECT row_id FROM file_marks) AS has_file_mark,
         members.row_id IN (SELECT row_id FROM user_value_conflicts) AS has_user_value_conflict,
         members.row_id IN (SELECT row_id FROM marks) AS is_marked
       FROM members JOIN group_states USING (group_id)
       CROSS JOIN duplicate_groups ON duplicate_groups.group_id = members.group_id
       CROSS JOIN duplicate_members AS stored
         ON stored.group_id = members.group_id AND stored.row_id = members.row_id
       CROSS JOIN files ON files.row_id = members.row_id
       WHERE ${selection.sql} ORDER BY is_kept DESC, members.keep_rank`,
      selection.parameters,
    );
    const groupsById = new Map();
    for (const row of rows) {
      if (!groupsById.has(row.group_id)) {
        groupsById.set(row.group_id, toGroup(row));
      }
      groupsById.get(row.group_id).members.push(toMember(row));
    }
    return groupIds.map((groupId) => groupsById.get(groupId)).filter(Boolean);
  }

  /** Returns the ids of the groups that have a member within `scope` (scopeCondition.js). */
  function getGroupIdsInScope(scope) {
    const condition = buildScopeCondition(scope);
    return database
      .query(
        `SELECT json_group_array(DISTINCT group_id) AS ids
         FROM files CROSS JOIN duplicate_members USING (row_id)
         CROSS JOIN duplicate_groups USING (group_id)
         WHERE ${condition.sql} AND run_id = ${FINISHED_RUN_ID}`,
        condition.parameters,
      )
      .then(parseIds);
  }

  /** Returns the row ids of the `{ rowId, keptRowId }` pairs whose mark does not count now. */
  async function findRevokedRowIds(pairs) {
    const rowIds = pairs.map(({ rowId }) => rowId);
    return queryGroups(
      buildPairedGroupsCondition(await getGroupIdsInScope({ type: 'rows', rowIds })),
      `SELECT json_group_array(row_id) AS ids FROM (
         SELECT value ->> 'rowId' AS row_id, value ->> 'keptRowId' FROM json_each(?)
         EXCEPT SELECT row_id, kept_row_id FROM marks
       )`,
      [JSON.stringify(pairs)],
    ).then(parseIds);
  }

  return {
    getTotals,
    getGroupIds,
    getQueue,
    getGroupIdsWithBetterMember: () =>
      getOpenGroupIds('has_better_member AND keeper_choice IS NULL'),
    getGroupIdsWithProtectedKeeper: () => getOpenGroupIds('has_protected_keeper'),
    getGroupIdsInScope,
    getGroups,
    findRevokedRowIds,
  };
}
