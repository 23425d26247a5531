import { isTrashPath } from '@/core/trashPaths';
import { getSibling, toStemKey } from '../locations';

const MAX_RUNNING_GROUP_COUNT = 6;

const isFileRemoval = ({ action, to, isDirectory }) =>
  !isDirectory && (action === 'delete' || (action === 'move' && isTrashPath(to.path)));

/**
 * Two paths can be one file, so only the hashes show that one item does not delete the kept file
 * of another.
 */
const getHashes = ({ expected, kept }) => (kept ? [expected?.hash, kept.expected?.hash] : []);

const canOverlap = (item) => isFileRemoval(item) && getHashes(item).every(Boolean);

function getItemKeys(item) {
  const { from, to, kept, ownerNames = [] } = item;
  const locations = [from, to, kept?.location, ...ownerNames.map((name) => getSibling(from, name))];
  return [...locations.filter(Boolean).map(toStemKey), ...getHashes(item)];
}

/** Returns the stems and the contents that `group` depends on, or null if it has to run alone. */
const getGroupKeys = (group) =>
  group.every(canOverlap) ? new Set(group.flatMap(getItemKeys)) : null;

function areIndependent(keys, otherKeys) {
  return keys !== null && otherKeys !== null && ![...keys].some((key) => otherKeys.has(key));
}

/**
 * Starts `runGroup(group)` for each of `groups` in order, until `signal` is aborted or a call
 * rejects. Removals of unrelated files overlap, which hides the latency of a share. It settles only
 * when no group is running.
 */
export async function runOverlappingGroups(groups, runGroup, signal) {
  const keysByRun = new Map();
  const errors = [];
  const canStart = (keys) =>
    keysByRun.size < MAX_RUNNING_GROUP_COUNT &&
    [...keysByRun.values()].every((runningKeys) => areIndependent(keys, runningKeys));

  for (const group of groups) {
    const keys = getGroupKeys(group);
    while (!canStart(keys)) {
      await Promise.race([...keysByRun.keys()]);
    }
    if (signal?.aborted || errors.length > 0) {
      break;
    }
    const run = runGroup(group)
      .catch((error) => errors.push(error))
      .then(() => keysByRun.delete(run));
    keysByRun.set(run, keys);
  }
  await Promise.all([...keysByRun.keys()]);
  if (errors.length > 0) {
    throw errors[0];
  }
}
