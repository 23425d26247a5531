import { CodedError } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { parseStem, toDirectoryName } from '../fileNames';
import { assertNotRoot, getChild, getParent, isLocationWithin, isSameLocation } from '../locations';
import { findFreeLocation } from './findFreeLocation';

function assertCanTransfer(kind, from, destination) {
  if (isLocationWithin(destination, from)) {
    throw new CodedError('INTO_ITSELF', `Path ${destination.path} is within ${from.path}`);
  }
  if (kind === 'move') {
    assertNotRoot(from);
    if (isSameLocation(getParent(from), destination)) {
      throw new CodedError('SAME_DIRECTORY', `Path ${from.path} is already there`);
    }
  }
}

/** Plans the rename, move or copy of a directory. */
export function createDirectoryPlanner({ openDisk, planTreeItems, sources }) {
  /** Brings `directory.from` to exactly `directory.to`, with one call where that is possible. */
  async function planRelocation(kind, directory, options) {
    const { from, to, isMerge } = directory;
    const isSingleCall = kind !== 'copy' && !isMerge && from.sourceId === to.sourceId;
    const items = isSingleCall
      ? [{ action: 'move', from, to, isDirectory: true }]
      : await planTreeItems(openDisk(), kind, directory, options);
    return { kind, destination: kind === 'rename' ? null : getParent(to), directory, items };
  }

  async function planDirectoryRename(from, name) {
    assertNotRoot(from);
    const { location: to, isConflict } = await findFreeLocation(openDisk(), {
      directory: getParent(from),
      stem: parseStem(name),
      from,
    });
    parseStem(getBaseName(to.path));
    const plan = await planRelocation('rename', { from, to, isConflict });
    return isSameLocation(from, to) ? { ...plan, items: [] } : plan;
  }

  /** Returns the directory in `destination` that is called `name` and can take `from`, or null. */
  async function findMergeTarget(disk, from, destination, name) {
    for (const existingName of await disk.findEquivalentNames(getChild(destination, name))) {
      const location = getChild(destination, existingName);
      if ((await disk.findEntry(location)).isDirectory && !isLocationWithin(from, location)) {
        return location;
      }
    }
    return null;
  }

  /** `kind` is move or copy. With `isMerge` the files go into the directory that has its name. */
  async function planDirectoryTransfer(kind, from, destination, { isMerge, ...options } = {}) {
    assertCanTransfer(kind, from, destination);
    const disk = openDisk();
    await disk.requireEntry(destination);
    const name = getBaseName(from.path) || toDirectoryName(sources.getSource(from.sourceId).name);
    const stem = disk.toWritableName(destination, name);
    const mergeTarget = await findMergeTarget(disk, from, destination, stem);
    if (isMerge && mergeTarget) {
      return planRelocation(kind, { from, to: mergeTarget, isMerge }, options);
    }
    const { location, isConflict } = await findFreeLocation(disk, { directory: destination, stem });
    const directory = { from, to: location, isConflict, canMerge: mergeTarget !== null };
    return planRelocation(kind, directory, options);
  }

  return { planRelocation, planDirectoryRename, planDirectoryTransfer };
}
