import uuid from 'react-native-uuid';
import { filterInSlices, forEachBatch, forEachInSlices, mapInSlices } from '@/core/slices';
import { buildStoredGroup, createGroup, splitGroup } from './groupAssembly';
import { alignKeptPairs, findCompanionRowIds, restoreKeeperChoice } from './keptFiles';

const READ_BATCH_SIZE = 500;
const WRITE_BATCH_SIZE = 500;

/**
 * Returns `runSearch`, which replaces the stored groups only when it has finished. It decodes
 * nothing: a member whose pixels have no stored verdict is `queued` for createComparisonQueue.js.
 */
export function createSearch({
  findCandidateGroups,
  indexing,
  runRepository,
  scheduler,
  searchRepository,
  startMemberAssessment,
}) {
  /**
   * Replaces each candidate with its member. The versions are read before the files are compared, so
   * a file that changes in between makes its group stale. A file without SHA-256 is left out.
   */
  async function loadMembers(candidateGroups, { signal, onProgress }) {
    const candidates = [];
    await forEachInSlices(scheduler, candidateGroups, (contents) =>
      contents.flat().forEach((candidate) => candidates.push(candidate)),
    );
    const unhashedRowIds = candidates.filter((file) => !file.hasHash).map((file) => file.rowId);
    const { failedRowIds } = await indexing.hashFiles(unhashedRowIds, { signal });

    const membersByRowId = new Map();
    const batchOptions = { batchSize: READ_BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(candidates, batchOptions, async (batch) => {
      const keepRanks = new Map(batch.map(({ rowId, keepRank }) => [rowId, keepRank]));
      for (const file of await searchRepository.getMemberFiles([...keepRanks.keys()])) {
        const { rowId, version, isProtected, isDamaged, choice } = file;
        membersByRowId.set(rowId, {
          rowId,
          version,
          isProtected,
          isDamaged,
          choice,
          keepRank: keepRanks.get(rowId),
          companionRowIds: findCompanionRowIds(file),
        });
      }
    });
    const toMembers = (content) => content.flatMap(({ rowId }) => membersByRowId.get(rowId) ?? []);
    const contentGroups = await mapInSlices(scheduler, candidateGroups, (contents) =>
      contents.map(toMembers).filter((content) => content.length > 0),
    );
    return { contentGroups: contentGroups.filter((contents) => contents.length > 0), failedRowIds };
  }

  /** Returns the final groups, and `getAssessment(rowId)` against the kept file of each. */
  async function assessGroups(contentGroups, { level, signal, onProgress }) {
    const assessMembers = startMemberAssessment({ level, signal, canDecode: false });
    const firstGroups = await mapInSlices(scheduler, contentGroups, (contents) =>
      createGroup(contents.flat()),
    );
    const firstAssessments = await assessMembers(firstGroups, onProgress);
    const splitGroups = await mapInSlices(scheduler, contentGroups, (contents) =>
      splitGroup(contents, firstAssessments).map(restoreKeeperChoice),
    );
    const groups = await scheduler.run(alignKeptPairs(splitGroups.flat()));

    // A kept file that was assessed in the first pass was not the kept file then.
    const changedGroups = await filterInSlices(scheduler, groups, ({ keptMember }) =>
      firstAssessments.has(keptMember.rowId),
    );
    const assessments = await assessMembers(changedGroups);
    const getAssessment = (rowId) => assessments.get(rowId) ?? firstAssessments.get(rowId);
    return { groups, getAssessment };
  }

  async function storeRun(run, { groups, getAssessment }, { signal, onProgress }) {
    await runRepository.startRun(run);
    const batchOptions = { batchSize: WRITE_BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(groups, batchOptions, (batch) =>
      runRepository.insertGroups(
        run.runId,
        batch.map((group) => buildStoredGroup(group, getAssessment)),
      ),
    );
    await runRepository.finishRun(run.runId, Date.now());
  }

  /** `onProgress` receives `{ phase, progress, fileCount, groupCount }`. */
  return async function runSearch({ sourceIds, level, signal, onProgress }) {
    const { comparableCount, uncomparedFiles } = await searchRepository.getCoverage(
      sourceIds,
      level,
    );
    let groupCount = null;

    function startPhase(phase, start, end) {
      const reportProgress = (share) => {
        const progress = start + (end - start) * share;
        onProgress?.({ phase, progress, fileCount: comparableCount, groupCount });
      };
      reportProgress(0);
      return { sourceIds, level, signal, onProgress: reportProgress };
    }

    const collisions = await searchRepository.getUnhashedCollisions(sourceIds);
    const hashingShare = collisions.length > 0 ? 0.3 : 0;
    const hashing = await indexing.hashFiles(collisions, startPhase('hashing', 0, hashingShare));

    const candidateGroups = await findCandidateGroups(startPhase('comparing', hashingShare, 0.5));
    groupCount = candidateGroups.length;
    const { contentGroups, failedRowIds } = await loadMembers(
      candidateGroups,
      startPhase('checking', 0.5, 0.55),
    );
    const result = await assessGroups(contentGroups, startPhase('checking', 0.55, 0.9));

    const unreadRowIds = [...new Set([...hashing.failedRowIds, ...failedRowIds])];
    const run = {
      runId: uuid.v4(),
      level,
      sourceIds,
      comparedCount: Math.max(0, comparableCount - unreadRowIds.length),
      uncomparedFiles: uncomparedFiles.concat(
        unreadRowIds.map((rowId) => ({ rowId, isPending: false })),
      ),
    };
    await storeRun(run, result, startPhase('checking', 0.9, 1));
  };
}
