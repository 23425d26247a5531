import { toWallClock } from '@/core/wallClock';

// A deletion's directory is named by its local time: "2027-01-10 17.06.31.204 duplicates".

const NAME_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d)\.(\d\d)\.(\d\d)\.\d{3}( duplicates)?/;

export function buildDeletionName(timestamp, { hasDuplicates }) {
  const time = toWallClock(timestamp).replace('T', ' ').replaceAll(':', '.');
  const milliseconds = String(timestamp % 1000).padStart(3, '0');
  return `${time}.${milliseconds}${hasDuplicates ? ' duplicates' : ''}`;
}

/** `deletedAt` is wall-clock text, or null for a directory that another program named. */
export function parseDeletionName(deletionName) {
  const [, date, hours, minutes, seconds, suffix] = NAME_PATTERN.exec(deletionName) ?? [];
  const wallClock = `${date}T${hours}:${minutes}:${seconds}`;
  const isValid = date !== undefined && !Number.isNaN(Date.parse(`${wallClock}Z`));
  return { deletedAt: isValid ? wallClock : null, hasDuplicates: suffix !== undefined };
}
