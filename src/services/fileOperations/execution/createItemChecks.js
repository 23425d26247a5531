import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { isSameVersion } from '../createDiskView';
import { describeTree } from '../describeTree';
import { getSibling, isSameLocation } from '../locations';

export function createItemError(code, { from }, cause) {
  return new CodedError(code, `Item ${toFileId(from)} failed with code ${code}`, { cause });
}

/** The conditions under which an item may run. None of them writes to the disk. */
export function createItemChecks(disk) {
  async function matchesExpected(location, expected) {
    return (
      isSameVersion(await disk.statEntry(location), expected) &&
      (!expected.hash || (await disk.hashFile(location)) === expected.hash)
    );
  }

  async function isUnchanged({ from, expected, contents }) {
    if (contents) {
      const currentContents = describeTree(await disk.listTree(from));
      return Object.entries(contents).every(([name, value]) => currentContents[name] === value);
    }
    return !expected || matchesExpected(from, expected);
  }

  async function isKeptFileIntact({ from, kept }) {
    try {
      return (
        kept.location !== null &&
        (await (kept.isCopy
          ? disk.hasSameContent(from, kept.location)
          : matchesExpected(kept.location, kept.expected)))
      );
    } catch (error) {
      if (error.code === 'NOT_FOUND') {
        return false;
      }
      throw error;
    }
  }

  /** Returns whether the target already holds the bytes that the item would copy there. */
  async function isCopyPresent({ action, from, to, hasCopy }) {
    return (
      (action === 'copy' || Boolean(hasCopy)) &&
      (await disk.findEntry(to)) !== null &&
      disk.hasSameContent(from, to)
    );
  }

  async function isTargetAvailable(item) {
    const { action, from, to } = item;
    const names = await disk.findEquivalentNames(to);
    const isOwnName = (name) => action === 'move' && isSameLocation(getSibling(to, name), from);
    return names.every(isOwnName) || isCopyPresent(item);
  }

  /** Throws unless the files are as the plan saw them and the target name is free. */
  async function checkItem(item) {
    const { isDirectory } = await disk.requireEntry(item.from);
    if (isDirectory !== Boolean(item.isDirectory) || !(await isUnchanged(item))) {
      throw createItemError('FILE_CHANGED', item);
    }
    if (item.kept && !(await isKeptFileIntact(item))) {
      throw createItemError(item.kept.isCopy ? 'COPY_MISMATCH' : 'KEPT_FILE_CHANGED', item);
    }
    if (['move', 'copy'].includes(item.action) && !(await isTargetAvailable(item))) {
      throw createItemError('ALREADY_EXISTS', item);
    }
  }

  /**
   * Returns whether the kept file opens under its name. A provider with stable document ids still
   * opens a renamed file, but reports the new name.
   */
  async function canOpenKeptFile({ kept }) {
    try {
      const { name } = await disk.openFile(kept.location);
      return name.normalize('NFC') === getBaseName(kept.location.path).normalize('NFC');
    } catch (error) {
      if (error.code === 'NOT_FOUND') {
        return false;
      }
      throw error;
    }
  }

  return { checkItem, isCopyPresent, canOpenKeptFile };
}
