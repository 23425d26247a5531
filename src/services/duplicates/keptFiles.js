// A group here is `{ members, keptMember, keeperChoice }`, with its members in keep order.

import { forEachIndex } from '@/core/slices';
import { isPair } from '@/formats/companions';

/** Returns the row ids of the other files of the pair of `file`; a RAW, JPEG and MOV are one pair. */
export function findCompanionRowIds(file) {
  const pairFiles = [file];
  for (let index = 0; index < pairFiles.length; index += 1) {
    const isNewCompanion = (other) => !pairFiles.includes(other) && isPair(pairFiles[index], other);
    pairFiles.push(...file.siblings.filter(isNewCompanion));
  }
  return pairFiles.slice(1).map(({ rowId }) => rowId);
}

/** A damaged file is never kept against an intact one. */
export function isKeepable(member, members) {
  return !member.isOffline && (!member.isDamaged || members.every((other) => other.isDamaged));
}

/** A protected file is kept again only while its group has no member that the user has not seen. */
function findChosenMember(members) {
  const isUnchanged = members.every((member) => member.choice !== null);
  return members.find(
    (member) =>
      member.choice?.keeperChoice &&
      isKeepable(member, members) &&
      (!member.isProtected || (member.choice.keeperChoice === 'userProtected' && isUnchanged)),
  );
}

/** Returns `group` with the kept file that the user chose after an earlier search, if any. */
export function restoreKeeperChoice(group) {
  const keptMember = findChosenMember(group.members);
  return keptMember
    ? { ...group, keptMember, keeperChoice: keptMember.choice.keeperChoice }
    : group;
}

const isPaired = (member) => member.companionRowIds.length > 0;

const canReplaceKeptFile = ({ members, keptMember, keeperChoice }, member) =>
  keeperChoice === null &&
  isKeepable(member, members) &&
  (!member.isProtected || keptMember.isProtected);

/**
 * Returns `groups` such that the companions of a kept file are kept in their own groups too. The
 * user's choices decide first, then the keep order.
 */
export function* alignKeptPairs(groups) {
  const pairedGroups = groups
    .filter(({ keptMember }) => isPaired(keptMember))
    .sort(
      (left, right) =>
        Number(left.keeperChoice === null) - Number(right.keeperChoice === null) ||
        left.keptMember.keepRank - right.keptMember.keepRank,
    );
  const entriesByRowId = new Map();
  yield* forEachIndex(pairedGroups.length, (index) => {
    const group = pairedGroups[index];
    group.members.forEach((member) => entriesByRowId.set(member.rowId, { group, member }));
  });

  const keptMembersByGroup = new Map();
  const isUndecided = ({ group }) => !keptMembersByGroup.has(group);
  yield* forEachIndex(pairedGroups.length, (index) => {
    const group = pairedGroups[index];
    const keptMember = keptMembersByGroup.get(group) ?? group.keptMember;
    keptMembersByGroup.set(group, keptMember);
    for (const entry of keptMember.companionRowIds.map((rowId) => entriesByRowId.get(rowId))) {
      if (entry && isUndecided(entry) && canReplaceKeptFile(entry.group, entry.member)) {
        keptMembersByGroup.set(entry.group, entry.member);
      }
    }
  });
  return groups.map((group) =>
    keptMembersByGroup.has(group) ? { ...group, keptMember: keptMembersByGroup.get(group) } : group,
  );
}

/** As alignKeptPairs, for one new `group` beside stored groups whose kept files are `keptRowIds`. */
export function followKeptCompanions(group, keptRowIds) {
  const keptMember = group.members.find(
    (member) =>
      member.companionRowIds.some((rowId) => keptRowIds.includes(rowId)) &&
      canReplaceKeptFile(group, member),
  );
  return keptMember ? { ...group, keptMember } : group;
}

/** Returns the member that "Keep the better file" keeps, or undefined. */
export function findBetterMember({ state, members }) {
  const [betterMember] = members
    .filter((member) => member.isBetter && !member.isProtected && isKeepable(member, members))
    .sort((left, right) => right.advantages.length - left.advantages.length);
  return state === 'open' ? betterMember : undefined;
}
