import { toNfc } from '@/core/text';
import { getRenamedSidecarName, getSharedStem } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';
import { getExtensions } from '../fileNames';

export const NUMBERING_ORDERS = ['oldestFirst', 'asSelected'];

/**
 * Returns the new name of each of `members` when `getStem(oldStem)` is their new stem. It is in NFC,
 * as the target's listing will have it, even when the old name had to stay in another form.
 */
export function getNewNames(members, getStem) {
  const renameFile = ({ name, presentName }) =>
    presentName ?? toNfc(getStem(getSharedStem(name)) + getExtensions(name));
  return members.map((member) => {
    const { name, ownerNames } = member;
    if (!ownerNames) {
      return renameFile(member);
    }
    const owners = members.filter((other) => ownerNames.includes(other.name));
    // The sidecar of a Live Photo is named after its still.
    const owner = owners.find((other) => getMediaType(other.name) === 'image') ?? owners[0];
    // An identical file can spell its extension differently: a.jpg.xmp joins it as b.jpeg.xmp.
    if (owner.presentName && name.startsWith(`${owner.name}.`)) {
      return owner.presentName + name.slice(owner.name.length);
    }
    return getRenamedSidecarName(name, owner.name, renameFile(owner));
  });
}

/** Returns `groups` in the order in which they are numbered, one of NUMBERING_ORDERS. */
export function sortForNumbering(groups, order = NUMBERING_ORDERS[0]) {
  if (order === 'asSelected') {
    return groups;
  }
  const sortedGroups = new Array(groups.length);
  groups.forEach((group) => (sortedGroups[group.ageRank] = group));
  // Part of a selection has gaps between its ranks.
  return sortedGroups.filter(Boolean);
}
