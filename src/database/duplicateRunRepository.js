import { FINISHED_RUN_ID } from './duplicateGroupTables';
import { buildInCondition, buildInsert } from './sql';

const MAX_LISTED_FILE_COUNT = 50;

/** A mark is `{ rowId, isMarked, reason, advantages, isBetter }`. It replaces one that the user set. */
export function buildMarkUpdate({ groupId, marks }) {
  return [
    `UPDATE duplicate_members SET is_marked = value ->> 'isMarked', is_marked_by_user = 0,
       reason = value ->> 'reason', advantages = value -> 'advantages',
       is_better = value ->> 'isBetter'
     FROM json_each(?) WHERE group_id = ? AND row_id = value ->> 'rowId'`,
    [JSON.stringify(marks), groupId],
  ];
}

/** Stores the result of a duplicate search, which is a run. */
export function createDuplicateRunRepository(database) {
  /** `uncomparedFiles` are `{ rowId, isPending }`. Also deletes what an interrupted run has left. */
  function startRun({ runId, level, sourceIds, comparedCount, uncomparedFiles }) {
    return database.executeBatch([
      ['DELETE FROM duplicate_runs WHERE finished_at IS NULL', []],
      buildInsert('duplicate_runs', {
        run_id: runId,
        level,
        source_ids: JSON.stringify(sourceIds),
        compared_count: comparedCount,
      }),
      [
        `INSERT OR IGNORE INTO duplicate_uncompared_files (row_id, run_id, is_pending)
         SELECT row_id, ?, value ->> 'isPending'
         FROM json_each(?) CROSS JOIN files ON row_id = value ->> 'rowId'`,
        [runId, JSON.stringify(uncomparedFiles)],
      ],
    ]);
  }

  /** The members whose file is gone are left out. */
  function insertGroups(runId, groups) {
    const groupRows = groups.map(({ members, ...groupRow }) => groupRow);
    const memberRows = groups.flatMap(({ uuid, members }) =>
      members.map((member) => ({ ...member, uuid })),
    );
    return database.executeBatch([
      [
        `INSERT INTO duplicate_groups (uuid, run_id, kept_row_id, keeper_choice, is_skipped)
         SELECT value ->> 'uuid', ?, value ->> 'keptRowId', value ->> 'keeperChoice',
           value ->> 'isSkipped'
         FROM json_each(?)`,
        [runId, JSON.stringify(groupRows)],
      ],
      [
        `INSERT INTO duplicate_members (group_id, row_id, keep_rank, is_marked, is_unmarked_by_user,
           reason, advantages, is_better, companion_row_ids, hash, size_bytes, mtime,
           sidecar_versions, is_left_alone)
         SELECT group_id, row_id, value ->> 'keepRank', value ->> 'isMarked',
           value ->> 'isUnmarkedByUser', value ->> 'reason', value -> 'advantages',
           value ->> 'isBetter', value -> 'companionRowIds', unhex(value ->> '$.version.hash'),
           value ->> '$.version.sizeBytes', value ->> '$.version.mtime',
           value ->> '$.version.sidecarVersions', value ->> 'isLeftAlone'
         FROM json_each(?) CROSS JOIN duplicate_groups ON uuid = value ->> 'uuid'
         CROSS JOIN files ON row_id = value ->> 'rowId'`,
        [JSON.stringify(memberRows)],
      ],
    ]);
  }

  /** `groups` are `{ groupId, marks }`. */
  function saveMarks(groups) {
    return database.executeBatch(groups.map(buildMarkUpdate));
  }

  /** Moves the kept file and the members of `marks` from the group `groupId` to a new one. */
  function moveToNewGroup(groupId, { uuid, keptRowId, keeperChoice, isSkipped, marks }) {
    const keptMark = {
      rowId: keptRowId,
      isMarked: false,
      reason: null,
      advantages: [],
      isBetter: false,
    };
    const selection = buildInCondition('row_id', [keptRowId, ...marks.map(({ rowId }) => rowId)]);
    return database.executeBatch([
      buildMarkUpdate({ groupId, marks: [keptMark, ...marks] }),
      [
        `INSERT INTO duplicate_groups (uuid, run_id, kept_row_id, keeper_choice, is_skipped)
         SELECT ?, run_id, ?, ?, ? FROM duplicate_groups WHERE group_id = ?`,
        [uuid, keptRowId, keeperChoice, Number(isSkipped), groupId],
      ],
      [
        `UPDATE duplicate_members SET group_id = (SELECT group_id FROM duplicate_groups WHERE uuid = ?)
         WHERE group_id = ? AND ${selection.sql}`,
        [uuid, groupId, ...selection.parameters],
      ],
    ]);
  }

  /** Returns those of `rowIds` that are the kept file of a group. */
  async function selectKeptRowIds(rowIds) {
    const selection = buildInCondition('row_id', rowIds);
    const rows = await database.query(
      `SELECT row_id FROM duplicate_members CROSS JOIN duplicate_groups USING (group_id)
       WHERE ${selection.sql} AND row_id = kept_row_id AND run_id = ${FINISHED_RUN_ID}`,
      selection.parameters,
    );
    return rows.map((row) => row.row_id);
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
      `SELECT run_id AS runId, level, source_ids AS sourceIds, compared_count AS comparedCount,
         is_outdated AS isOutdated, finished_at AS finishedAt
       FROM duplicate_runs WHERE finished_at IS NOT NULL`,
    );
    return run
      ? { ...run, sourceIds: JSON.parse(run.sourceIds), isOutdated: run.isOutdated === 1 }
      : null;
  }

  /**
   * Counts the files that the run did not compare, and lists the first unreadable ones. A file that
   * was pending and has failed since counts as unreadable, because no search will compare it.
   */
  async function getUncomparedFiles() {
    const uncompared = `WITH uncompared AS (
      SELECT row_id, source_id, path, is_pending AND index_state <> 'failed' AS is_pending
      FROM duplicate_uncompared_files CROSS JOIN files USING (row_id)
      WHERE run_id = ${FINISHED_RUN_ID}
    )`;
    const [counts] = await database.query(
      `${uncompared} SELECT count(*) FILTER (WHERE is_pending) AS pendingCount,
         count(*) FILTER (WHERE NOT is_pending) AS unreadableCount, count(*) AS uncomparedCount
       FROM uncompared`,
    );
    const unreadableFiles = await database.query(
      `${uncompared} SELECT row_id AS rowId, source_id AS sourceId, path
       FROM uncompared WHERE NOT is_pending ORDER BY path LIMIT ?`,
      [MAX_LISTED_FILE_COUNT],
    );
    return { ...counts, unreadableFiles };
  }

  return {
    startRun,
    insertGroups,
    finishRun,
    saveMarks,
    moveToNewGroup,
    selectKeptRowIds,
    findRun,
    getUncomparedFiles,
  };
}
