import { CodedError } from '@/core/errors';
import { getSharedStem } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';
import { getExtensions, parseStem, removeTypedExtension } from '../fileNames';
import { createStemBuilder, toSampleStem } from '../namePattern';

// A filing is { scheme, undatedName, baseName }: one of DIRECTORY_SCHEMES, the name of the directory
// for photos without a date, and a name pattern, which is empty to keep the names.

export const DIRECTORY_SCHEMES = ['none', 'year', 'month'];

/** Returns the capture time of a group. A still's is preferred, because a video's can be in UTC. */
export function getCaptureTime({ members }) {
  const datedMembers = members.filter((member) => member.date);
  const still = datedMembers.find((member) => getMediaType(member.name) === 'image');
  return (still ?? datedMembers[0])?.date ?? null;
}

/** A photo that the index has yet to read would be taken for one without a date. */
export function assertDatesAreRead(groups) {
  const isUnread = (group) =>
    group.members.some((member) => member.isUnread) && getCaptureTime(group) === null;
  const count = groups.filter(isUnread).length;
  if (count > 0) {
    const message = `The dates of ${count} of ${groups.length} groups have not been read`;
    throw new CodedError('DATES_NOT_READ', message);
  }
}

/** Returns "2019/07", "2019" when only the year is known or asked for, or `undatedName`. */
export function getFilingPath({ scheme, undatedName }, takenAt) {
  if (scheme === 'none') {
    return '';
  }
  if (takenAt === null) {
    return undatedName;
  }
  return takenAt
    .split('-')
    .slice(0, scheme === 'month' ? 2 : 1)
    .join('/');
}

/**
 * Returns `getStem(group, index)` for `groups`, which are numbered by that index. `naming` is
 * `{ baseName, firstNumber }`, and `baseName` is a name pattern. Throws when its text is invalid.
 */
export function createGroupNamer(groups, { baseName, firstNumber }) {
  const names = groups[0].members.map((member) => member.name);
  const pattern = removeTypedExtension(baseName.normalize('NFC').trim(), names);
  parseStem(toSampleStem(pattern), getExtensions(names[0]));
  const buildStem = createStemBuilder({ pattern, firstNumber }, groups.length);
  return (group, index) =>
    buildStem({
      oldStem: getSharedStem(group.members[0].name),
      takenAt: getCaptureTime(group),
      index,
    });
}
