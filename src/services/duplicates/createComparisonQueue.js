import uuid from 'react-native-uuid';
import { EVENTS } from '@/core/events';
import { forEachBatch } from '@/core/slices';
import { buildMark, createGroup, findSeparateContents } from './groupAssembly';
import { followKeptCompanions, restoreKeeperChoice } from './keptFiles';

/** The results of this many groups are stored together. */
const GROUP_BATCH_SIZE = 10;
/** Each event makes the review read all groups, so the interval between two grows with their count. */
const EVENT_INTERVAL_MS_PER_GROUP = 0.5;

const isQueued = ({ reason }) => reason === 'queued';

/** Returns the open `groups` that have a queued member, without their unreachable members. */
function selectQueuedGroups(groups) {
  return groups
    .filter(({ state }) => state === 'open')
    .map(({ groupId, members }) => ({
      groupId,
      keptMember: members[0],
      members: members.filter((member) => !member.isOffline),
    }))
    .filter(({ members }) => members.some(isQueued));
}

/** Returns the members that differ from the kept file, as arrays of identical ones. */
function listOtherContents({ keptMember, members }) {
  const contentsByHash = new Map();
  for (const member of members.filter(({ hash }) => hash !== keptMember.hash)) {
    contentsByHash.set(member.hash, [...(contentsByHash.get(member.hash) ?? []), member]);
  }
  return [...contentsByHash.values()];
}

/**
 * Returns `compareQueuedMembers({ signal, onProgress })`, which decodes and assesses the queued
 * members of the last search, largest first. The stored groups are its only state, so it continues
 * after a cancellation or a kill. `onProgress` receives `{ comparedCount, totalCount }`.
 */
export function createComparisonQueue({
  assessmentRepository,
  changeMutex,
  events,
  groupRepository,
  runRepository,
  scheduler,
  searchRepository,
  startMemberAssessment,
}) {
  /** Returns a group of `members`, with the kept file that a search would choose for it. */
  async function createSeparateGroup(members) {
    const files = await searchRepository.getMemberFiles(members.map(({ rowId }) => rowId));
    const choices = new Map(files.map(({ rowId, choice }) => [rowId, choice]));
    const group = createGroup(
      members.map((member) => ({ ...member, choice: choices.get(member.rowId) ?? null })),
    );
    const keptRowIds = await runRepository.selectKeptRowIds(
      members.flatMap(({ companionRowIds }) => companionRowIds),
    );
    return followKeptCompanions(restoreKeeperChoice(group), keptRowIds);
  }

  async function separateContent(groupId, content, assessMembers) {
    const group = await createSeparateGroup(content);
    const { members, keptMember, keeperChoice } = group;
    const assessments = await assessMembers([group]);
    await runRepository.moveToNewGroup(groupId, {
      uuid: uuid.v4(),
      keptRowId: keptMember.rowId,
      keeperChoice,
      isSkipped: members.every(({ choice }) => choice?.isSkipped),
      marks: members
        .filter((member) => member !== keptMember)
        .map((member) => buildMark(member, assessments.get(member.rowId))),
    });
  }

  /** The user may have changed `comparedGroups` since they were read, so they are read again. */
  async function storeResults(comparedGroups, { assessments, assessMembers }) {
    const keptRowIds = comparedGroups.map(({ keptMember }) => keptMember.rowId);
    const isAssessed = ({ keptMember, members }) =>
      keptRowIds.includes(keptMember.rowId) &&
      members.every((member) => member === keptMember || assessments.has(member.rowId));
    const groups = selectQueuedGroups(
      await groupRepository.getGroups(comparedGroups.map(({ groupId }) => groupId)),
    ).filter(isAssessed);
    await runRepository.saveMarks(
      groups.map(({ groupId, members }) => ({
        groupId,
        marks: members
          .filter(isQueued)
          .map((member) => buildMark(member, assessments.get(member.rowId))),
      })),
    );
    for (const group of groups) {
      const contents = findSeparateContents(listOtherContents(group), assessments);
      for (const content of contents.filter((members) => members.some(isQueued))) {
        await separateContent(group.groupId, content, assessMembers);
      }
    }
  }

  function emitResults() {
    events.emit(EVENTS.duplicatesChanged);
    events.emit(EVENTS.duplicatesCompared);
  }

  return async function compareQueuedMembers({ signal, onProgress } = {}) {
    const { entries, storedGroupCount } = await groupRepository.getQueue();
    if (entries.length === 0) {
      return;
    }
    const { level } = await runRepository.findRun();
    const assessMembers = startMemberAssessment({ level, signal });
    const countMembers = (batch) => batch.reduce((sum, { queuedCount }) => sum + queuedCount, 0);
    const totalCount = countMembers(entries);
    let comparedCount = 0;
    let nextEventTime = 0;

    async function compareBatch(batch) {
      const reportProgress = (share) =>
        onProgress?.({
          comparedCount: comparedCount + Math.floor(share * countMembers(batch)),
          totalCount,
        });
      reportProgress(0);
      const groups = selectQueuedGroups(
        await groupRepository.getGroups(batch.map(({ groupId }) => groupId)),
      );
      const assessments = await assessMembers(groups, reportProgress);
      await changeMutex.runExclusive(() => storeResults(groups, { assessments, assessMembers }));
      comparedCount += countMembers(batch);
      if (comparedCount < totalCount && Date.now() >= nextEventTime) {
        nextEventTime = Date.now() + EVENT_INTERVAL_MS_PER_GROUP * storedGroupCount;
        emitResults();
      }
    }

    try {
      await forEachBatch(entries, { batchSize: GROUP_BATCH_SIZE, scheduler, signal }, compareBatch);
      await assessmentRepository.deleteUnusedVerdicts();
    } finally {
      emitResults();
    }
  };
}
