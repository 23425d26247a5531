import { getBaseName } from '@/core/paths';
import { awaitAll } from '@/core/promises';
import { isSameVersion } from '../createDiskView';
import { sumTree } from '../sumTree';
import { createItemError, isTransferItem } from '../items';
import { getSibling, isSameLocation } from '../locations';
import { isSidecarAsPlanned } from './sidecarWrites';

function getKeptErrorCode({ isCopy, isOriginal }) {
  if (!isCopy) {
    return 'KEPT_FILE_CHANGED';
  }
  return isOriginal ? 'ORIGINAL_CHANGED' : 'COPY_MISMATCH';
}

/** A provider with stable document ids still opens a renamed file, but reports the new name. */
const hasName = (entry, { path }) =>
  entry.name.normalize('NFC') === getBaseName(path).normalize('NFC');

/** Returns the locations whose name the steps of `item` pass to a provider. */
function listNamedLocations(item) {
  const { action, from, to, kept, isPresent } = item;
  const keepsName =
    action === 'move' &&
    from.sourceId === to.sourceId &&
    getBaseName(from.path) === getBaseName(to.path);
  const namesTarget = action === 'write' || (isTransferItem(item) && !isPresent && !keepsName);
  return [...(kept ? [from] : []), ...(namesTarget ? [to] : [])];
}

/** Resolves with false when `check` rejects with NOT_FOUND. */
async function failWhenMissing(check) {
  try {
    return await check;
  } catch (error) {
    if (error.code === 'NOT_FOUND') {
      return false;
    }
    throw error;
  }
}

/**
 * The conditions under which an item may run. None of them writes to the disk.
 * `onHashMismatch(location, hash)` is awaited with the hash of a file that has an unexpected one.
 */
export function createItemChecks({ disk, sidecarChecks, onHashMismatch }) {
  /**
   * Asks for both entries at once; that of a missing kept file is false. No call outlives this one,
   * because a late answer would replace the entry that a later item has checked.
   */
  function statFiles({ from, expected, kept }) {
    const statKeptFile = () => failWhenMissing(disk.statEntry(kept.location));
    return awaitAll([
      expected && disk.statEntry(from),
      kept?.location && !kept.isCopy && statKeptFile(),
    ]);
  }

  async function matchesExpected(location, entry, expected) {
    if (!hasName(entry, location) || !isSameVersion(entry, expected)) {
      return false;
    }
    if (!expected.hash) {
      return true;
    }
    const hash = await disk.hashEntry(location);
    if (hash !== expected.hash) {
      await onHashMismatch(location, hash);
    }
    return hash === expected.hash;
  }

  async function isUnchanged({ from, expected, contents }, entry) {
    if (contents) {
      const currentContents = sumTree(await disk.listTree(from));
      return Object.entries(contents).every(([name, value]) => currentContents[name] === value);
    }
    return !expected || matchesExpected(from, entry, expected);
  }

  async function isKeptFileIntact({ from, kept }, keptEntry) {
    if (kept.location === null) {
      return false;
    }
    if (kept.isCopy) {
      return disk.hasSameContent(from, kept.location);
    }
    return (
      keptEntry &&
      (await matchesExpected(kept.location, keptEntry, kept.expected)) &&
      sidecarChecks.hasExpectedSidecars(kept.location, kept.expected)
    );
  }

  async function isCounterpartIntact({ from, counterpart }) {
    const location = getSibling(from, counterpart.name);
    return matchesExpected(location, await disk.statEntry(location), counterpart);
  }

  /** Returns whether the target already holds the bytes that the item would copy there. */
  async function isCopyPresent({ action, from, to, hasCopy }) {
    const canReuseTarget = action === 'copy' || Boolean(hasCopy);
    return canReuseTarget && (await disk.findEntry(to)) !== null && disk.hasSameContent(from, to);
  }

  async function isTargetAvailable(item) {
    const { action, from, to } = item;
    const names = await disk.findEquivalentNames(to);
    const isOwnName = (name) => action === 'move' && isSameLocation(getSibling(to, name), from);
    return names.every(isOwnName) || isCopyPresent(item);
  }

  function hasWritableName(location) {
    const name = getBaseName(location.path);
    return disk.toWritableName(location, name) === name;
  }

  /** Throws unless the files are as the plan saw them and the target name is free. */
  async function checkItem(item) {
    const { isDirectory } = await disk.requireEntry(item.from);
    const [entry, keptEntry] = await statFiles(item);
    if (isDirectory !== Boolean(item.isDirectory) || !(await isUnchanged(item, entry))) {
      throw createItemError('FILE_CHANGED', item);
    }
    if (!listNamedLocations(item).every(hasWritableName)) {
      throw createItemError('NAME_UNSUPPORTED', item);
    }
    if (await sidecarChecks.hasUnreviewedFiles(item.from, item.expected)) {
      throw createItemError('SIDECAR_CHANGED', item);
    }
    if (item.kept && !(await failWhenMissing(isKeptFileIntact(item, keptEntry)))) {
      throw createItemError(getKeptErrorCode(item.kept), item);
    }
    if (item.counterpart && !(await failWhenMissing(isCounterpartIntact(item)))) {
      throw createItemError('COUNTERPART_CHANGED', item);
    }
    if (isTransferItem(item) && !(await isTargetAvailable(item))) {
      throw createItemError('ALREADY_EXISTS', item);
    }
    if (item.action === 'write' && !(await isSidecarAsPlanned(disk, item))) {
      throw createItemError('FILE_CHANGED', item);
    }
  }

  /** Returns whether a checked item has nothing to write. */
  async function isRedundant(item) {
    if (item.action === 'makeDirectory') {
      return Boolean((await disk.findEntry(item.to))?.isDirectory);
    }
    if (item.isOptional) {
      return (await disk.getListing(item.from)).nodesByName.size > 0;
    }
    return item.action === 'copy' && isCopyPresent(item);
  }

  /** Throws if the file of a started item has changed since checkItem, whose hashing takes time. */
  async function checkVersion(item) {
    if (!isSameVersion(await disk.statEntry(item.from), item.version)) {
      throw createItemError('FILE_CHANGED', item);
    }
  }

  /** Returns null if the kept file opens under its name and as checkItem saw it, or an error code. */
  async function probeKeptFile({ kept }) {
    const checkedEntry = await disk.findEntry(kept.location);
    const entry = await failWhenMissing(disk.openFile(kept.location));
    if (entry === false || !hasName(entry, kept.location)) {
      return 'SAME_FILE';
    }
    return isSameVersion(entry, checkedEntry) ? null : getKeptErrorCode(kept);
  }

  return { checkItem, checkVersion, isRedundant, isCopyPresent, probeKeptFile };
}
