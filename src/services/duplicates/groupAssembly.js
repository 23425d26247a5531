// A group here is `{ members, keptMember, keeperChoice }`. A content is an array of identical members.

import uuid from 'react-native-uuid';
import { CONTENT_REASONS, LOCKING_REASONS } from './assessment/codes';
import { findBetterMember } from './keptFiles';

const KEPT_FILE_ASSESSMENT = { reason: null, advantages: [], isBetter: false };

export const createGroup = (members) => ({ members, keptMember: members[0], keeperChoice: null });

/**
 * Identical copies of a file that stays, such as a burst frame, are still duplicates of each other.
 * Returns those of `contents` that leave their group for one of their own, where they are marked as
 * at Exact. The copies of the better file stay, because "Keep the better file" marks them together
 * with the lesser ones, and so do copies that are still queued.
 */
export function findSeparateContents(contents, assessments) {
  const getReason = (member) => assessments.get(member.rowId)?.reason ?? null;
  const isOtherPhoto = (member) =>
    LOCKING_REASONS.includes(getReason(member)) || CONTENT_REASONS.includes(getReason(member));
  const isStaying = (member) => ![null, 'queued'].includes(getReason(member));
  const hasMarkableCopy = (content) => content.filter((member) => !member.isProtected).length > 1;
  const betterMember = findBetterMember({
    state: 'open',
    members: contents.flat().map((member) => ({ ...member, ...assessments.get(member.rowId) })),
  });
  const hasBetterMember = (content) => content.some(({ rowId }) => rowId === betterMember?.rowId);
  return contents.filter(
    (content) =>
      (content.length > 1 && content.some(isOtherPhoto)) ||
      (hasMarkableCopy(content) && content.every(isStaying) && !hasBetterMember(content)),
  );
}

/** Returns the groups with two members or more that the contents of one candidate group form. */
export function splitGroup([keptContent, ...otherContents], assessments) {
  const separateContents = findSeparateContents(otherContents, assessments);
  const remainingMembers = [
    keptContent,
    ...otherContents.filter((content) => !separateContents.includes(content)),
  ]
    .flat()
    .filter(({ rowId }) => !LOCKING_REASONS.includes(assessments.get(rowId)?.reason));
  return [remainingMembers, ...separateContents]
    .filter((members) => members.length > 1)
    .map(createGroup);
}

/** Returns the assessment of a member that is not kept, with the mark that follows from it. */
export function buildMark({ rowId, isUnmarkedByUser }, assessment) {
  return { rowId, ...assessment, isMarked: assessment.reason === null && !isUnmarkedByUser };
}

/** Returns `group` as insertGroups takes it. A member's `choice` is the user's, or null. */
export function buildStoredGroup({ members, keptMember, keeperChoice }, getAssessment) {
  return {
    uuid: uuid.v4(),
    keptRowId: keptMember.rowId,
    keeperChoice,
    isSkipped: members.every(({ choice }) => choice?.isSkipped),
    members: members.map((member) => {
      const { rowId, keepRank, companionRowIds, version, choice } = member;
      const isUnmarkedByUser = choice?.isUnmarked ?? false;
      return {
        rowId,
        keepRank,
        companionRowIds,
        version,
        isUnmarkedByUser,
        isLeftAlone: choice?.isLeftAlone ?? false,
        ...(member === keptMember
          ? { ...KEPT_FILE_ASSESSMENT, isMarked: false }
          : buildMark({ rowId, isUnmarkedByUser }, getAssessment(rowId))),
      };
    }),
  };
}
