import { FINISHED_RUN_ID } from './duplicateGroupTables';
import { buildMarkUpdate } from './duplicateRunRepository';
import { buildInCondition } from './sql';

const HAS_CHOICE = {
  sql: `(is_skipped OR keeper_choice IS NOT NULL
    OR group_id IN
      (SELECT group_id FROM duplicate_members WHERE is_unmarked_by_user OR is_left_alone))`,
  parameters: [],
};

/** Copies the choices of the groups within `condition` to the user database, for later searches. */
function buildChoiceSave(condition) {
  return [
    `INSERT OR REPLACE INTO duplicate_choices
       (source_id, path, hash, is_skipped, is_unmarked, is_left_alone, keeper_choice)
     SELECT source_id, path, stored.hash, is_skipped, is_unmarked_by_user, is_left_alone,
       iif(row_id = kept_row_id, keeper_choice, NULL)
     FROM duplicate_groups CROSS JOIN duplicate_members AS stored USING (group_id)
     CROSS JOIN files USING (row_id)
     WHERE run_id = ${FINISHED_RUN_ID} AND ${condition.sql}`,
    condition.parameters,
  ];
}

function buildKeeperUpdates({ groupId, keptRowId, keeperChoice, marks }) {
  return [
    [
      'UPDATE duplicate_groups SET kept_row_id = ?, keeper_choice = ? WHERE group_id = ?',
      [keptRowId, keeperChoice, groupId],
    ],
    [
      `UPDATE duplicate_members SET is_marked = 0, is_marked_by_user = 0, is_better = 0,
         advantages = '[]', reason = iif(row_id = ?, NULL, 'unmatched')
       WHERE group_id = ?`,
      [keptRowId, groupId],
    ],
    buildMarkUpdate({ groupId, marks }),
  ];
}

/** Stores what the user changes in the groups of the last search. */
export function createDuplicateChoiceRepository(database) {
  function updateGroups(groupIds, statements) {
    return database.executeBatch([
      ...statements,
      buildChoiceSave(buildInCondition('group_id', groupIds)),
    ]);
  }

  /**
   * Stores each `{ groupId, keptRowId, keeperChoice, marks }`. A mark is `{ rowId, isMarked, reason,
   * advantages, isBetter }`. A member without one was not compared, and cannot be marked.
   */
  function replaceKeptFiles(groups) {
    return updateGroups(
      groups.map(({ groupId }) => groupId),
      groups.flatMap(buildKeeperUpdates),
    );
  }

  /** `members` are `{ groupId, rowId }`. */
  function setMarked(members, isMarked) {
    return updateGroups(
      members.map(({ groupId }) => groupId),
      members.map(({ groupId, rowId }) => [
        `UPDATE duplicate_members SET is_marked = ?, is_marked_by_user = ?, is_unmarked_by_user = ?,
           is_left_alone = 0
         WHERE group_id = ? AND row_id = ?`,
        [Number(isMarked), Number(isMarked), Number(!isMarked), groupId, rowId],
      ]),
    );
  }

  /** `rowIds` are members of the groups `groupIds`. */
  function setLeftAlone({ groupIds, rowIds }, isLeftAlone) {
    const selection = buildInCondition('row_id', rowIds);
    return updateGroups(groupIds, [
      [
        `UPDATE duplicate_members SET is_left_alone = ? WHERE ${selection.sql}`,
        [Number(isLeftAlone), ...selection.parameters],
      ],
    ]);
  }

  function setSkipped(groupId, isSkipped) {
    const sql = 'UPDATE duplicate_groups SET is_skipped = ? WHERE group_id = ?';
    return updateGroups([groupId], [[sql, [Number(isSkipped), groupId]]]);
  }

  /** Stores the choices under the paths that their files have now, and deletes those of lost paths. */
  function refreshChoices() {
    return database.executeBatch([
      [
        `DELETE FROM duplicate_choices WHERE source_id IN (SELECT source_id FROM finished_scans)
         AND NOT EXISTS (SELECT 1 FROM files
           WHERE files.source_id = duplicate_choices.source_id AND files.path = duplicate_choices.path)`,
        [],
      ],
      buildChoiceSave(HAS_CHOICE),
    ]);
  }

  return { replaceKeptFiles, setMarked, setLeftAlone, setSkipped, refreshChoices };
}
