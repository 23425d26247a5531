import { CodedError } from '@/core/errors';
import { isPathWithin } from '@/core/paths';
import { forEachBatch } from '@/core/slices';
import { LOCKING_REASONS } from './reasons';

const GROUP_BATCH_SIZE = 100;

const countPixels = ({ width, height }) => width * height;

/** Returns whether the user may mark `member`. The kept file cannot be, so one always stays. */
export function isMarkable({ isKept, isProtected, reason }) {
  return !isKept && !isProtected && !LOCKING_REASONS.includes(reason);
}

/** The user's changes to the groups of the last search. */
export function createOverrides({ scheduler }, { groupRepository, assessPairs }) {
  async function requireMember(groupId, rowId) {
    const [group] = await groupRepository.getGroups([groupId]);
    const member = group?.members.find((candidate) => candidate.rowId === rowId);
    if (!member || group.state !== 'open') {
      throw new CodedError('GROUP_CHANGED', `Group ${groupId} is not open or lacks rowId ${rowId}`);
    }
    return { group, member };
  }

  /** Marks the members of each `{ group, keptMember }` afresh, against that member. */
  async function replaceKeptFiles(changes, { signal, onProgress, findExtraReason } = {}) {
    const { level } = await groupRepository.findRun();
    const getOthers = ({ group, keptMember }) =>
      group.members.filter((other) => other !== keptMember);
    const pairs = changes.flatMap((change) =>
      getOthers(change).map((member) => [change.keptMember.rowId, member.rowId]),
    );
    const assessments = (await assessPairs(pairs, { level, signal, onProgress })).values();
    await groupRepository.replaceMarks(
      changes.map((change) => {
        const { group, keptMember } = change;
        const marks = getOthers(change).map((member) => {
          const reason =
            assessments.next().value.reason ?? findExtraReason?.(member, keptMember) ?? null;
          return [member.rowId, reason === null && !member.isUnmarkedByUser, reason];
        });
        marks.push([keptMember.rowId, false, null]);
        return { groupId: group.groupId, keptRowId: keptMember.rowId, marks };
      }),
    );
  }

  async function keepFile(groupId, rowId, options) {
    const { group, member } = await requireMember(groupId, rowId);
    await replaceKeptFiles([{ group, keptMember: member }], options);
  }

  async function setMarked(groupId, rowId, isMarked) {
    const { member } = await requireMember(groupId, rowId);
    if (isMarked && !isMarkable(member)) {
      throw new CodedError('NOT_MARKABLE', `rowId ${rowId} is kept, protected or no duplicate`);
    }
    await groupRepository.setMarked(groupId, rowId, isMarked);
  }

  /**
   * Keeps the best file within the directory at `location` in every open group that has one, and
   * resolves with the number of changed groups. Nobody looks at each, so larger files stay unmarked.
   */
  async function preferDirectory(location, { signal, onProgress } = {}) {
    const isPreferred = ({ sourceId, path, reason }) =>
      sourceId === location.sourceId &&
      isPathWithin(path, location.path) &&
      !LOCKING_REASONS.includes(reason);
    const findExtraReason = (member, keptMember) =>
      countPixels(member) > countPixels(keptMember) ? 'larger' : null;

    let changedCount = 0;
    const groupIds = await groupRepository.getGroupIdsWithin(location);
    const batchOptions = { batchSize: GROUP_BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(groupIds, batchOptions, async (batch) => {
      const changes = (await groupRepository.getGroups(batch))
        .map((group) => ({ group, keptMember: group.members.find(isPreferred) }))
        .filter(({ group, keptMember }) => group.state === 'open' && keptMember?.isKept === false);
      await replaceKeptFiles(changes, { signal, findExtraReason });
      changedCount += changes.length;
    });
    return changedCount;
  }

  return { keepFile, setMarked, preferDirectory };
}
