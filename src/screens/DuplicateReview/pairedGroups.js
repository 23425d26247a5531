// The parts of RAW and JPEG pairs or Live Photos are in separate groups, and share a card if they can.

const STATUS_FIELD_NAMES = ['isKept', 'isMarked', 'isChanged', 'isDamaged', 'isUnmarkedByUser'];

/** Returns `groupIds` as arrays. Those in one array of `pairedGroupIds` are joined at the first. */
export function joinPairedGroupIds(groupIds, pairedGroupIds) {
  const firstIdsByGroupId = new Map(pairedGroupIds.flatMap((ids) => ids.map((id) => [id, ids[0]])));
  const itemsByFirstId = new Map();
  for (const groupId of groupIds) {
    const firstId = firstIdsByGroupId.get(groupId) ?? groupId;
    itemsByFirstId.set(firstId, [...(itemsByFirstId.get(firstId) ?? []), groupId]);
  }
  return [...itemsByFirstId.values()];
}

export const hasIdenticalMembers = ({ members }) =>
  members.every(({ hash }) => hash === members[0].hash);

/** Returns whether the rows of `group` also say everything about the members of `other`. */
function isDescribedBy(other, group) {
  const isSameStatus = (member, companion) =>
    STATUS_FIELD_NAMES.every((name) => member[name] === companion[name]) &&
    ['pair', member.reason].includes(companion.reason) &&
    companion.advantages.every((advantage) => member.advantages.includes(advantage));
  const hasCompanion = (member) =>
    other.members.some(
      (companion) =>
        member.companionRowIds.includes(companion.rowId) && isSameStatus(member, companion),
    );
  return (
    other.state === group.state &&
    other.members.length === group.members.length &&
    hasIdenticalMembers(other) &&
    group.members.every(hasCompanion)
  );
}

const isRawOrVideo = ({ files: [file] }) => Boolean(file.isRaw) || file.mediaType === 'video';

/** Returns the cards of paired `groups`, each `{ group, companionGroups }`: one, or one for each. */
export function arrangeCards(groups) {
  const sortedGroups = [...groups].sort((left, right) => isRawOrVideo(left) - isRawOrVideo(right));
  const [group, ...companionGroups] = sortedGroups;
  return group && companionGroups.every((other) => isDescribedBy(other, group))
    ? [{ group, companionGroups }]
    : sortedGroups.map((other) => ({ group: other, companionGroups: [] }));
}
