import { getRenamedSidecarName, getSharedStem } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';
import { getExtensions } from '../fileNames';

export const NUMBERING_ORDERS = ['oldestFirst', 'asSelected'];

/** Returns the new name of each of `members` when `getStem(oldStem)` is their new stem. */
export function getNewNames(members, getStem) {
  const renameFile = (name) => getStem(getSharedStem(name)) + getExtensions(name);
  return members.map(({ name, ownerNames }) => {
    if (!ownerNames) {
      return renameFile(name);
    }
    const owners = members.filter((member) => ownerNames.includes(member.name));
    // The sidecar of a Live Photo is named after its still.
    const owner = owners.find((member) => getMediaType(member.name) === 'image') ?? owners[0];
    return getRenamedSidecarName(name, owner.name, renameFile(owner.name));
  });
}

/** Returns `groups` in the order in which they are numbered, one of NUMBERING_ORDERS. */
export function sortForNumbering(groups, order = NUMBERING_ORDERS[0]) {
  if (order === 'asSelected') {
    return groups;
  }
  const sortedGroups = new Array(groups.length);
  groups.forEach((group) => (sortedGroups[group.ageRank] = group));
  return sortedGroups;
}
