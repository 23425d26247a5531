import { CodedError } from '@/core/errors';
import { getParentPath, isPathWithin } from '@/core/paths';
import { forEachBatch } from '@/core/slices';
import { LOCKING_REASONS } from './assessment/codes';
import { buildMark } from './groupAssembly';
import { findBetterMember, isKeepable } from './keptFiles';

const GROUP_BATCH_SIZE = 100;

/** Returns whether the user may mark `member`. The kept file cannot be, so one always stays. */
export function isMarkable({ isKept, isProtected, isOffline, reason }) {
  const isLocked = reason === 'queued' || LOCKING_REASONS.includes(reason);
  return !isKept && !isProtected && !isOffline && !isLocked;
}

/** Returns whether the app may make `member` the kept file without the user looking at it. */
function isEligible(member, members) {
  return isKeepable(member, members) && !LOCKING_REASONS.includes(member.reason);
}

const getUserChoice = (keptMember) => (keptMember.isProtected ? 'userProtected' : 'user');

/** The user's changes to the groups of the last search. A change to one file applies to its pair. */
export function createOverrides({
  choiceRepository,
  groupRepository,
  reviewRepository,
  runRepository,
  scheduler,
  startMemberAssessment,
}) {
  /** An entry is `{ group, member }`. */
  async function requireEntry(groupId, rowId) {
    const [group] = await groupRepository.getGroups([groupId]);
    const member = group?.members.find((candidate) => candidate.rowId === rowId);
    if (!member || group.state !== 'open') {
      throw new CodedError('GROUP_CHANGED', `Group ${groupId} is not open or lacks rowId ${rowId}`);
    }
    return { group, member };
  }

  /** Returns `findCompanions(member)`: the entries of the companions of a member of `entries`. */
  async function loadCompanions(entries) {
    const rowIds = entries.flatMap(({ member }) => member.companionRowIds);
    const groupIds = await groupRepository.getGroupIdsInScope({ type: 'rows', rowIds });
    const entriesByRowId = new Map(
      (await groupRepository.getGroups(groupIds)).flatMap((group) =>
        group.members.map((member) => [member.rowId, { group, member }]),
      ),
    );
    return (member) => member.companionRowIds.flatMap((rowId) => entriesByRowId.get(rowId) ?? []);
  }

  /** Adds the companions of `entries` that can be kept, with at most one entry for each group. */
  async function addKeptCompanions(entries, { isByUser }) {
    const findCompanions = await loadCompanions(entries);
    const isAllowed = ({ group, member }) =>
      group.state === 'open' &&
      isKeepable(member, group.members) &&
      (isByUser || !member.isProtected);
    const entriesByGroupId = new Map();
    const isUndecided = ({ group }) => !entriesByGroupId.has(group.groupId);
    for (const entry of entries) {
      const companions = isUndecided(entry) ? findCompanions(entry.member).filter(isAllowed) : [];
      for (const pairEntry of [entry, ...companions]) {
        if (isUndecided(pairEntry)) {
          entriesByGroupId.set(pairEntry.group.groupId, pairEntry);
        }
      }
    }
    return [...entriesByGroupId.values()];
  }

  /** Keeps the member of each entry, and assesses the rest against it. Returns the group count. */
  async function keepMembers(entries, { isByUser, signal, onProgress }) {
    if (entries.length === 0) {
      return 0;
    }
    const { level } = await runRepository.findRun();
    const groups = (await addKeptCompanions(entries, { isByUser })).map(({ group, member }) => ({
      ...group,
      keptMember: member,
    }));
    const assessMembers = startMemberAssessment({ level, signal });
    const assessments = await assessMembers(groups, onProgress);
    await choiceRepository.replaceKeptFiles(
      groups.map(({ groupId, members, keptMember }) => ({
        groupId,
        keptRowId: keptMember.rowId,
        keeperChoice: isByUser ? getUserChoice(keptMember) : null,
        marks: members
          .filter((member) => member !== keptMember)
          .map((member) => buildMark(member, assessments.get(member.rowId))),
      })),
    );
    return groups.length;
  }

  /** Keeps `findMember(group)` in each open group that has one. Returns how many have changed. */
  async function keepInGroups(groupIds, findMember, { isByUser, signal, onProgress }) {
    let changedCount = 0;
    const batchOptions = { batchSize: GROUP_BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(groupIds, batchOptions, async (batch) => {
      const entries = (await groupRepository.getGroups(batch))
        .map((group) => ({ group, member: findMember(group) }))
        .filter(({ group, member }) => group.state === 'open' && member);
      changedCount += await keepMembers(entries, { isByUser, signal });
    });
    return changedCount;
  }

  async function keepFile(groupId, rowId, options) {
    const entry = await requireEntry(groupId, rowId);
    if (!isKeepable(entry.member, entry.group.members)) {
      throw new CodedError('NOT_KEEPABLE', `rowId ${rowId} is damaged or not reachable`);
    }
    await keepMembers([entry], { ...options, isByUser: true });
  }

  /** Leaves out the groups whose kept file the user has chosen. */
  async function keepBetterFiles(options) {
    const groupIds = await groupRepository.getGroupIdsWithBetterMember();
    return keepInGroups(groupIds, findBetterMember, { ...options, isByUser: true });
  }

  /** Keeps the best file within the directory at `location` in every open group that has one. */
  async function preferDirectory({ sourceId, path }, options) {
    function findPreferredMember({ members, hasProtectedKeeper }) {
      const member = members.find(
        (other) =>
          other.sourceId === sourceId &&
          isPathWithin(other.path, path) &&
          isEligible(other, members),
      );
      return member?.isKept && !hasProtectedKeeper ? undefined : member;
    }
    const scope = { type: 'directory', sourceId, path, isRecursive: true };
    const groupIds = await groupRepository.getGroupIdsInScope(scope);
    return keepInGroups(groupIds, findPreferredMember, { ...options, isByUser: true });
  }

  /** Keeps the copies that the directory `pair` has in `location`, which is one of its two sides. */
  async function keepPairSide(pair, location, options) {
    const { groupIds, rowIds } = await reviewRepository.getPairCopies(pair);
    const copyRowIds = new Set(rowIds);
    const findCopy = ({ members }) =>
      members.find(
        (member) =>
          copyRowIds.has(member.rowId) &&
          member.sourceId === location.sourceId &&
          getParentPath(member.path) === location.path &&
          isEligible(member, members),
      );
    return keepInGroups(groupIds, findCopy, { ...options, isByUser: true });
  }

  /** Suspends or restores the marks of the directory `pair`. Those in other directories stay. */
  async function setPairLeftAlone(pair, isLeftAlone) {
    await choiceRepository.setLeftAlone(await reviewRepository.getPairCopies(pair), isLeftAlone);
  }

  /** Keeps an unprotected copy in each group whose kept file has become protected. */
  async function replaceProtectedKeptFiles(options) {
    const findUnprotectedMember = ({ members, hasProtectedKeeper }) =>
      hasProtectedKeeper &&
      members.find((member) => !member.isProtected && isEligible(member, members));
    const groupIds = await groupRepository.getGroupIdsWithProtectedKeeper();
    await keepInGroups(groupIds, findUnprotectedMember, { ...options, isByUser: false });
  }

  /** Returns whether the marks of `entry` and its `companions` would count together. */
  function isPairMarkable(entry, companions) {
    const getKeptMember = ({ group }) => group.members[0];
    const { rowId, companionRowIds } = getKeptMember(entry);
    return (
      companions.length === entry.member.companionRowIds.length &&
      companions.every(
        (companion) =>
          companion.group.state === 'open' &&
          isMarkable(companion.member) &&
          [rowId, ...companionRowIds].includes(getKeptMember(companion).rowId),
      )
    );
  }

  async function setMarked(groupId, rowId, isMarked) {
    const entry = await requireEntry(groupId, rowId);
    const companions = (await loadCompanions([entry]))(entry.member);
    if (isMarked && !isMarkable(entry.member)) {
      throw new CodedError(
        'NOT_MARKABLE',
        `rowId ${rowId} is kept, protected, queued or no duplicate`,
      );
    }
    if (isMarked && !isPairMarkable(entry, companions)) {
      throw new CodedError('PAIR_NOT_MARKABLE', `A companion of rowId ${rowId} cannot be marked`);
    }
    await choiceRepository.setMarked(
      [entry, ...companions].map(({ group, member }) => ({
        groupId: group.groupId,
        rowId: member.rowId,
      })),
      isMarked,
    );
  }

  return {
    keepFile,
    keepBetterFiles,
    preferDirectory,
    keepPairSide,
    setPairLeftAlone,
    replaceProtectedKeptFiles,
    setMarked,
  };
}
