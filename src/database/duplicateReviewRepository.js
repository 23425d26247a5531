// A directory pair is two `{ sourceId, path }`, which may be equal. Its copies are the members in one
// of them whose kept file is in the other.

import {
  ALL_GROUPS,
  buildPairedGroupsCondition,
  createGroupQuery,
  FINISHED_RUN_ID,
} from './duplicateGroupTables';
import { buildScopeCondition } from './scopeCondition';

const SAMPLE_COUNT = 5;

// A copy is marked, or redundant, or an original beside the lesser file that the user chose to keep.
// A queued member counts too, so that a choice about its pair holds for it once it is compared.
const COPIES = `copies AS (
  SELECT members.*, json_array(files.source_id, files.directory_path) AS directory,
    json_array(kept.source_id, kept.directory_path) AS kept_directory,
    files.width * files.height < kept.width * kept.height AS is_smaller,
    min(files.size_bytes, kept.size_bytes) AS lesser_size_bytes
  FROM members CROSS JOIN files ON files.row_id = members.row_id
  CROSS JOIN files AS kept ON kept.row_id = kept_row_id
  WHERE NOT is_kept
    AND (has_stored_mark OR reason IS NULL OR reason = 'queued'
      OR (reason = 'better' AND keeper_choice IS NOT NULL))
    AND group_id IN (SELECT group_id FROM group_states WHERE state IN ('open', 'offline'))
)`;

const PAIR_COPIES = `pair(first, second) AS (VALUES (json_array(?, ?), json_array(?, ?))),
pair_copies AS MATERIALIZED (
  SELECT copies.* FROM pair, copies
  WHERE (directory = first AND kept_directory = second)
    OR (directory = second AND kept_directory = first)
)`;

// The order of pairs depends on neither the kept side nor the marks, so no card moves after a tap.
const LISTS = `SELECT (
  SELECT json_group_array(json_array(json(first), json(second)) ORDER BY bytes DESC, first, second)
  FROM (
    SELECT min(directory, kept_directory) AS first, max(directory, kept_directory) AS second,
      sum(lesser_size_bytes) AS bytes
    FROM copies GROUP BY first, second
  )
) AS pairs, (
  SELECT json_group_array(group_id ORDER BY bytes DESC, group_id)
  FROM (SELECT group_id, sum(size_bytes) AS bytes FROM expected_marks GROUP BY group_id)
) AS markedGroupIds, (
  SELECT json_group_array(group_id ORDER BY is_decided, has_better_member DESC, group_id)
  FROM group_states
  WHERE state <> 'resolved' AND group_id NOT IN (SELECT group_id FROM expected_marks)
) AS undecidedGroupIds`;

// One row for each directory of the pair, first the one that the auto-keep rule prefers.
const SIDES = `pair_files AS (
  SELECT directory, row_id, keep_rank, size_bytes, is_protected, is_offline, 1 AS is_copy,
    row_id IN (SELECT row_id FROM marks) AS is_marked, reason, is_smaller,
    is_left_alone
  FROM pair_copies
  UNION ALL SELECT json_array(source_id, directory_path), row_id, keep_rank, 0, is_protected,
    is_offline, 0, 0, NULL, 0, 0
  FROM members CROSS JOIN files USING (row_id)
  WHERE members.row_id IN (SELECT kept_row_id FROM pair_copies)
)
SELECT directory ->> 0 AS sourceId, directory ->> 1 AS path, count(*) AS sharedCount,
  sum(is_copy) AS copyCount, sum(size_bytes) AS copyBytes, sum(is_marked) AS markedCount,
  count(*) FILTER (WHERE is_copy AND reason IS NULL) AS redundantCount,
  count(*) FILTER (WHERE reason = 'better' AND NOT is_marked) AS betterCount,
  count(*) FILTER (WHERE reason = 'queued') AS queuedCount,
  count(*) FILTER (WHERE is_smaller) AS smallerCount, sum(is_left_alone) AS leftAloneCount,
  max(is_protected) AS isProtected, max(is_offline) AS isOffline, (
    SELECT json_group_array(row_id) FROM (
      SELECT min(row_id, kept_row_id) AS row_id FROM pair_copies
      GROUP BY group_id ORDER BY group_id LIMIT ${SAMPLE_COUNT}
    )
  ) AS sampleRowIds
FROM pair_files GROUP BY directory ORDER BY min(keep_rank)`;

// The lowest row id among the parts of a kept pair identifies that pair.
const PAIRED_GROUP_IDS = `SELECT json_group_array(json(ids)) AS pairedGroupIds FROM (
  SELECT json_group_array(group_id) AS ids
  FROM duplicate_groups CROSS JOIN duplicate_members USING (group_id)
  WHERE run_id = ${FINISHED_RUN_ID} AND row_id = kept_row_id AND companion_row_ids <> '[]'
  GROUP BY min(row_id, (SELECT min(value) FROM json_each(companion_row_ids)))
  HAVING count(*) > 1
)`;

const GROUPS_IN_DIRECTORY = `SELECT group_id FROM files CROSS JOIN duplicate_members USING (row_id)
  WHERE source_id = ? AND directory_path = ?`;

/** The lists of the review, and its directory pairs, as the files and the marks are now. */
export function createDuplicateReviewRepository(database, getOfflineSourceIds) {
  const queryGroups = createGroupQuery(database, getOfflineSourceIds);

  /** Returns arrays of the groups whose kept files are one RAW and JPEG pair or Live Photo. */
  async function getPairedGroupIds() {
    const [{ pairedGroupIds }] = await database.query(PAIRED_GROUP_IDS);
    return JSON.parse(pairedGroupIds);
  }

  /** Returns `{ pairs, markedGroupIds, undecidedGroupIds }` in display order, and `pairedGroupIds`. */
  async function getLists() {
    const [lists] = await queryGroups(ALL_GROUPS, `, ${COPIES} ${LISTS}`);
    return {
      pairs: JSON.parse(lists.pairs).map((pair) =>
        pair.map(([sourceId, path]) => ({ sourceId, path })),
      ),
      markedGroupIds: JSON.parse(lists.markedGroupIds),
      undecidedGroupIds: JSON.parse(lists.undecidedGroupIds),
      pairedGroupIds: await getPairedGroupIds(),
    };
  }

  /** Runs `sql` on table `pair_copies`. It reads only the groups with a member in both directories. */
  async function queryPair(pair, sql) {
    const parameters = pair.flatMap(({ sourceId, path }) => [sourceId, path]);
    const [{ ids }] = await database.query(
      `SELECT json_group_array(group_id) AS ids
       FROM (${GROUPS_IN_DIRECTORY} INTERSECT ${GROUPS_IN_DIRECTORY})`,
      parameters,
    );
    const condition = buildPairedGroupsCondition(JSON.parse(ids));
    return queryGroups(condition, `, ${COPIES}, ${PAIR_COPIES} ${sql}`, parameters);
  }

  /** Subdirectories count, so that "all of a directory" is true. */
  async function countFiles({ sourceId, path }) {
    const scope = buildScopeCondition({ type: 'directory', sourceId, path, isRecursive: true });
    const [{ fileCount }] = await database.query(
      `SELECT count(*) AS fileCount FROM files WHERE ${scope.sql}`,
      scope.parameters,
    );
    return fileCount;
  }

  /**
   * Returns `{ sides, sampleRowIds }`, or null when `pair` has no copies any more. A side is a
   * directory with its `fileCount`, the `sharedCount` of its kept files and copies, and the totals
   * of those copies.
   */
  async function getPairSummary(pair) {
    const [rows, ...fileCounts] = await Promise.all([
      queryPair(pair, `, ${SIDES}`),
      ...pair.map(countFiles),
    ]);
    const sides = rows.map(({ sampleRowIds, ...side }) => {
      const index = pair.findIndex(
        ({ sourceId, path }) => sourceId === side.sourceId && path === side.path,
      );
      return {
        ...side,
        fileCount: fileCounts[index],
        isProtected: side.isProtected === 1,
        isOffline: side.isOffline === 1,
      };
    });
    return rows.length > 0 ? { sides, sampleRowIds: JSON.parse(rows[0].sampleRowIds) } : null;
  }

  /** Returns the `groupIds`, largest first, and the `rowIds` of the copies of `pair`. */
  async function getPairCopies(pair) {
    const [{ groupIds, rowIds }] = await queryPair(
      pair,
      `SELECT (
         SELECT json_group_array(group_id ORDER BY bytes DESC, group_id)
         FROM (SELECT group_id, sum(lesser_size_bytes) AS bytes FROM pair_copies GROUP BY group_id)
       ) AS groupIds, (SELECT json_group_array(row_id) FROM pair_copies) AS rowIds`,
    );
    return { groupIds: JSON.parse(groupIds), rowIds: JSON.parse(rowIds) };
  }

  return { getLists, getPairedGroupIds, getPairSummary, getPairCopies };
}
