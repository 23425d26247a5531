import uuid from 'react-native-uuid';
import { forEachBatch, forEachIndex } from '@/core/slices';
import { createCandidateFinder } from './createCandidateFinder';
import { CONTENT_REASONS, LOCKING_REASONS } from './reasons';

const WRITE_BATCH_SIZE = 200;

const getKeptFile = (group) => group[0][0];

function* listOtherFiles(groups) {
  const files = [];
  const pairs = [];
  const unhashedRowIds = [];
  yield* forEachIndex(groups.length, (index) => {
    const keptFile = getKeptFile(groups[index]);
    for (const file of groups[index].flat()) {
      if (!file.hasHash) {
        unhashedRowIds.push(file.rowId);
      }
      if (file !== keptFile) {
        files.push(file);
        pairs.push([keptFile.rowId, file.rowId]);
      }
    }
  });
  return { files, pairs, unhashedRowIds };
}

/**
 * Identical copies of a file that stays, such as a burst frame, are still duplicates of each other.
 * They leave their group for one of their own, so that Near and Loose mark all that Exact does.
 */
function* splitGroups(groups, assessments) {
  const isOtherPhoto = (file) => {
    const { reason } = assessments.get(file);
    return CONTENT_REASONS.includes(reason) || LOCKING_REASONS.includes(reason);
  };
  const remainingGroups = [];
  const newGroups = [];
  yield* forEachIndex(groups.length, (index) => {
    const [keptContent, ...otherContents] = groups[index];
    const remainingGroup = [keptContent];
    for (const content of otherContents) {
      if (content.length > 1 && content.some(isOtherPhoto)) {
        newGroups.push([content]);
      } else {
        remainingGroup.push(content);
      }
    }
    remainingGroups.push(remainingGroup);
  });
  return { remainingGroups, newGroups };
}

/** Returns the rows of insertGroups for one group, or null when no file matches the kept one. */
function buildRows(group, assessments) {
  const [keptFile, ...otherFiles] = group.flat();
  const files = otherFiles.filter(
    (file) => !LOCKING_REASONS.includes(assessments.get(file).reason),
  );
  if (files.length === 0) {
    return null;
  }
  const groupUuid = uuid.v4();
  const { keptVersion } = assessments.get(files[0]);
  const members = files.map((file) => {
    const { reason, version } = assessments.get(file);
    return [groupUuid, file.rowId, file.keepRank, reason === null, reason, ...version];
  });
  members.push([groupUuid, keptFile.rowId, keptFile.keepRank, false, null, ...keptVersion]);
  return { group: [groupUuid, keptFile.rowId], members };
}

/** Returns `runSearch`, which replaces the stored groups only when it has finished. */
export function createSearch(services, { searchRepository, groupRepository, assessPairs }) {
  const { indexing, scheduler } = services;
  const findCandidateGroups = createCandidateFinder(services, { searchRepository });

  /** Adds an entry to `assessments` for each file of `groups` but the kept ones. */
  async function assessGroups(groups, assessments, { level, signal, onProgress }) {
    const { files, pairs, unhashedRowIds } = await scheduler.run(listOtherFiles(groups), {
      signal,
    });
    // A member's SHA-256 is what a later deletion verifies.
    await indexing.hashFiles(unhashedRowIds, { signal });
    const results = await assessPairs(pairs, { level, signal, onProgress });
    const storing = forEachIndex(files.length, (index) =>
      assessments.set(files[index], results[index]),
    );
    await scheduler.run(storing, { signal });
  }

  async function storeRun(run, { groups, assessments }, { signal, onProgress }) {
    await groupRepository.startRun(run);
    const batchOptions = { batchSize: WRITE_BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(groups, batchOptions, (batch) => {
      const rows = batch.map((group) => buildRows(group, assessments)).filter(Boolean);
      return groupRepository.insertGroups(run.runId, {
        groups: rows.map((row) => row.group),
        members: rows.flatMap((row) => row.members),
      });
    });
    await groupRepository.finishRun(run.runId, Date.now());
  }

  /** `onProgress` receives `{ phase, progress, fileCount, groupCount }`. */
  return async function runSearch({ sourceIds, level, signal, onProgress }) {
    const { fileCount, comparableCount } = await searchRepository.countFiles(sourceIds, level);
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
    const hashing = startPhase('hashing', 0, hashingShare);
    const { failedRowIds } = await indexing.hashFiles(collisions, hashing);

    const candidateGroups = await findCandidateGroups(startPhase('comparing', hashingShare, 0.6));
    groupCount = candidateGroups.length;

    const assessments = new Map();
    await assessGroups(candidateGroups, assessments, startPhase('checking', 0.6, 0.85));
    const splitting = splitGroups(candidateGroups, assessments);
    const { remainingGroups, newGroups } = await scheduler.run(splitting, { signal });
    await assessGroups(newGroups, assessments, startPhase('checking', 0.85, 0.9));

    const comparedCount = comparableCount - failedRowIds.length;
    const run = {
      runId: uuid.v4(),
      level,
      comparedCount,
      uncomparedCount: fileCount - comparedCount,
    };
    const groups = remainingGroups.concat(newGroups);
    await storeRun(run, { groups, assessments }, startPhase('checking', 0.9, 1));
  };
}
