import { IS_EXCLUDED, IS_PROTECTED } from './directoryRuleRepository';
import { IS_DAMAGED, MTIME, SIDECAR_VERSIONS } from './duplicateSearchRepository';

export const FINISHED_RUN_ID = '(SELECT run_id FROM duplicate_runs WHERE finished_at IS NOT NULL)';

export const ALL_GROUPS = { sql: 'TRUE', parameters: [] };

/** Matches `groupIds` and the groups that hold a companion of one of their members. */
export function buildPairedGroupsCondition(groupIds) {
  const groupIdsJson = JSON.stringify(groupIds);
  return {
    sql: `duplicate_groups.group_id IN (
      SELECT value FROM json_each(?)
      UNION SELECT companions.group_id FROM json_each(?) AS requested
      CROSS JOIN duplicate_members AS paired ON paired.group_id = requested.value
      CROSS JOIN json_each(paired.companion_row_ids) AS link
      CROSS JOIN duplicate_members AS companions ON companions.row_id = link.value
    )`,
    parameters: [groupIdsJson, groupIdsJson],
  };
}

const buildMembers = (condition) => `members AS MATERIALIZED (
  SELECT duplicate_groups.group_id, kept_row_id, keeper_choice, is_skipped, stored.row_id,
    stored.is_marked AS has_stored_mark, is_marked_by_user, is_better, companion_row_ids,
    keep_rank, reason, is_unmarked_by_user, is_left_alone, user_rating, corrected_date,
    files.size_bytes, stored.row_id = kept_row_id AS is_kept, ${IS_PROTECTED} AS is_protected,
    ${IS_DAMAGED} AS is_damaged, files.source_id IN (SELECT value FROM json_each(?)) AS is_offline,
    files.hash IS NOT stored.hash OR files.size_bytes <> stored.size_bytes
      OR ${MTIME} IS NOT stored.mtime OR ${SIDECAR_VERSIONS} <> stored.sidecar_versions
      AS is_changed
  FROM duplicate_groups
  CROSS JOIN duplicate_members AS stored ON stored.group_id = duplicate_groups.group_id
  CROSS JOIN files ON files.row_id = stored.row_id
  WHERE run_id = ${FINISHED_RUN_ID}
    AND ${condition.sql} AND (stored.row_id = kept_row_id OR NOT ${IS_EXCLUDED})
)`;

// has_protected_keeper: the kept file is protected, and the user did not choose it as such.
// is_decided: the user skipped the group, or said for each other member that it stays.
const GROUP_STATES = `group_states AS MATERIALIZED (
  SELECT group_id, keeper_choice, max(is_offline) AS has_offline_member,
    max(is_kept AND is_protected) AND keeper_choice IS NOT 'userProtected' AS has_protected_keeper,
    max(is_better AND NOT (is_protected OR is_damaged OR is_offline)) AS has_better_member,
    max(is_skipped) OR min(is_kept OR is_protected OR is_unmarked_by_user OR is_left_alone)
      AS is_decided,
    CASE WHEN min(is_kept) THEN 'resolved'
      WHEN NOT max(is_kept) OR max(is_changed) THEN 'stale'
      WHEN max(is_kept AND is_damaged) AND NOT min(is_damaged) THEN 'stale'
      WHEN max(is_skipped) THEN 'skipped'
      WHEN (SELECT is_outdated FROM duplicate_runs WHERE finished_at IS NOT NULL) THEN 'outdated'
      WHEN max(is_kept AND is_offline) THEN 'offline'
      ELSE 'open' END AS state
  FROM members GROUP BY group_id
)`;

// The kept file takes over one rating and one date, so a second value would be lost. A rating of 0 is
// none, and the user does not miss the rejection of a file that is deleted.
const USER_VALUE_CONFLICTS = `user_value_conflicts AS MATERIALIZED (
  SELECT row_id FROM (
    SELECT row_id,
      (rating IS NOT NULL AND min(rating) OVER same_group <> max(rating) OVER same_group)
        OR (date IS NOT NULL AND min(date) OVER same_group <> max(date) OVER same_group)
        AS has_conflict
    FROM (
      SELECT group_id, row_id, corrected_date AS date,
        iif(user_rating > 0 OR (is_kept AND user_rating < 0), user_rating, NULL) AS rating
      FROM members WHERE (is_kept OR has_stored_mark)
        AND (user_rating IS NOT NULL OR corrected_date IS NOT NULL)
    ) WINDOW same_group AS (PARTITION BY group_id)
  ) WHERE has_conflict
)`;

// The marks that would count if no file belonged to a pair.
const FILE_MARKS = `file_marks AS MATERIALIZED (
  SELECT group_id, row_id, kept_row_id, companion_row_ids, size_bytes FROM members
  WHERE has_stored_mark AND NOT (is_kept OR is_protected OR is_offline OR is_left_alone)
    AND group_id IN (SELECT group_id FROM group_states WHERE state = 'open')
    AND (is_marked_by_user
      OR (group_id NOT IN (SELECT group_id FROM group_states WHERE has_protected_keeper)
        AND row_id NOT IN (SELECT row_id FROM user_value_conflicts)))
)`;

// Whether the companion in `files` has the kept file of `file_marks`, or a companion of that file.
const ARE_KEPT_FILES_PAIRED = `EXISTS (
  SELECT 1 FROM duplicate_members AS companion
  CROSS JOIN duplicate_groups AS companion_group ON companion_group.group_id = companion.group_id
  CROSS JOIN duplicate_members AS kept
    ON kept.group_id = file_marks.group_id AND kept.row_id = file_marks.kept_row_id
  WHERE companion.row_id = files.row_id AND companion_group.run_id = ${FINISHED_RUN_ID}
    AND (companion_group.kept_row_id = kept.row_id
      OR companion_group.kept_row_id IN (SELECT value FROM json_each(kept.companion_row_ids)))
)`;

// A pair is marked whole or not at all. A companion that is already deleted or moved is ignored.
const MARKS = `marks AS MATERIALIZED (
  SELECT * FROM file_marks WHERE companion_row_ids = '[]' OR NOT EXISTS (
    SELECT 1 FROM json_each(file_marks.companion_row_ids) AS link
    CROSS JOIN files ON files.row_id = link.value
    WHERE NOT ${IS_EXCLUDED}
      AND NOT (+files.row_id IN (SELECT row_id FROM file_marks) AND ${ARE_KEPT_FILES_PAIRED})
  )
)`;

// The members whose pixels can be compared now. Table `expected_marks` adds them to the marks,
// because most will be marked, and so their groups need not move to another list.
const QUEUE = `queued_members AS MATERIALIZED (
  SELECT group_id, size_bytes, is_protected OR is_left_alone AS is_staying FROM members
  WHERE reason = 'queued' AND NOT is_offline
    AND group_id IN (SELECT group_id FROM group_states WHERE state = 'open')
), expected_marks AS (
  SELECT group_id, size_bytes FROM marks
  UNION ALL SELECT group_id, size_bytes FROM queued_members WHERE NOT is_staying
)`;

/**
 * Returns `queryGroups(condition, sql, parameters)`. It runs `sql` after a WITH clause that compares
 * the finished run's groups within `condition` with the files and rules as they are now, so that no
 * rescan, move, deletion or new rule has to update a group. Table `marks` holds the marks that count.
 */
export function createGroupQuery(database, getOfflineSourceIds) {
  return (condition, sql, parameters = []) =>
    database.query(
      `WITH ${buildMembers(condition)}, ${GROUP_STATES}, ${USER_VALUE_CONFLICTS},
        ${FILE_MARKS}, ${MARKS}, ${QUEUE} ${sql}`,
      [JSON.stringify(getOfflineSourceIds()), ...condition.parameters, ...parameters],
    );
}
