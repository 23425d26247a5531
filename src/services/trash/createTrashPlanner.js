import { CodedError, throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { foldText } from '@/core/text';
import { isTrashPath } from '@/core/trashPaths';
import { sumTree } from '@/services/fileOperations/sumTree';
import { getChild, getParent } from '@/services/fileOperations/locations';
import { getNumberedNames, groupTrashedNames } from './groupTrashedNames';
import { toTrashLocation } from './trashLocations';

const DIRECTORY_REMOVAL = {
  action: 'removeDirectory',
  isDirectory: true,
  isOptional: true,
  isAuxiliary: true,
};

const getDepth = ({ path }) => path.split('/').length;

/** Plans one restore or purge from the disk. Each plan needs a planner of its own. */
export function createTrashPlanner({ disk, scheduler, signal }) {
  const items = [];
  const reservedKeys = new Set();
  // The trash directories that may end up empty, as { from, to } by their id.
  const directoriesById = new Map();

  /** `to` is the restored directory, which takes over a favorite slot of `directory`. */
  function trackDirectory(directory, to) {
    if (isTrashPath(directory.path) && !directoriesById.has(toFileId(directory))) {
      directoriesById.set(toFileId(directory), { from: directory, to });
      trackDirectory(getParent(directory));
    }
  }

  async function readDirectory(directory) {
    throwIfCancelled(signal);
    const { nodesByName } = await disk.getListing(directory);
    const names = [...nodesByName.keys()].sort();
    const isDirectory = (name) => nodesByName.get(name).entry.isDirectory;
    const fileNames = names.filter((name) => !isDirectory(name));
    return {
      groups: await scheduler.run(groupTrashedNames(fileNames), { signal }),
      directoryNames: names.filter(isDirectory),
      getVersion(name) {
        const { sizeBytes, mtime } = nodesByName.get(name).entry;
        return { sizeBytes, mtime };
      },
    };
  }

  /** Returns the contents of the file's directory, reduced to the group of that file. */
  async function readFileGroup(location) {
    const contents = await readDirectory(getParent(location));
    const hasFile = (group) => group.some(({ name }) => name === getBaseName(location.path));
    return { ...contents, groups: contents.groups.filter(hasFile), directoryNames: [] };
  }

  /** Takes `names` in `directory` for this plan and returns true, unless one of them is taken. */
  function reserveNames(directory, listing, names) {
    const keys = names.map((name) => foldText(toFileId(getChild(directory, name))));
    const isTaken = (name, index) =>
      reservedKeys.has(keys[index]) || listing.findEquivalentNames(name).length > 0;
    if (names.some(isTaken)) {
      return false;
    }
    keys.forEach((key) => reservedKeys.add(key));
    return true;
  }

  async function addGroupRestores(directory, target, { groups, getVersion }) {
    const listing = await disk.getListing(target);

    function tryNames(group, copyNumber) {
      const names = getNumberedNames(group, copyNumber);
      if (!reserveNames(target, listing, names)) {
        return false;
      }
      const groupIndex = items.length;
      group.forEach(({ name }, index) => {
        const [from, to] = [getChild(directory, name), getChild(target, names[index])];
        items.push({ action: 'move', from, to, groupIndex, expected: getVersion(name) });
      });
      return true;
    }

    // Original names are reserved first, so that "a (2).jpg" keeps its name when a.jpg is taken.
    const blockedGroups = [];
    await forEachInSlices(scheduler, groups, (group) => {
      if (!tryNames(group, 1)) {
        blockedGroups.push(group);
      }
    });
    await forEachInSlices(scheduler, blockedGroups, (group) => {
      let copyNumber = 2;
      while (!tryNames(group, copyNumber)) {
        copyNumber += 1;
      }
    });
  }

  /**
   * Returns where the directory `name` of `parent` is restored to: the existing directory of that
   * name in any letter case, or else a name that no file has.
   */
  async function findDirectoryTarget(parent, name) {
    const listing = await disk.getListing(parent);
    for (let copyNumber = 1; ; copyNumber += 1) {
      const candidate = copyNumber === 1 ? name : `${name} (${copyNumber})`;
      const existingName = [candidate, ...listing.findEquivalentNames(candidate)].find(
        (other) => listing.nodesByName.get(other)?.entry.isDirectory,
      );
      if (existingName !== undefined) {
        return { target: getChild(parent, existingName), isExisting: true };
      }
      if (reserveNames(parent, listing, [candidate])) {
        return { target: getChild(parent, candidate), isExisting: false };
      }
    }
  }

  /** A directory whose name is free returns in one move. Otherwise its entries are merged. */
  async function addTreeRestore(directory, target) {
    const contents = await readDirectory(directory);
    await addGroupRestores(directory, target, contents);
    for (const name of contents.directoryNames) {
      const from = getChild(directory, name);
      const { target: to, isExisting } = await findDirectoryTarget(target, name);
      if (isExisting) {
        trackDirectory(from, to);
        await addTreeRestore(from, to);
      } else {
        const treeContents = sumTree(await disk.listTree(from, signal));
        items.push({ action: 'move', from, to, isDirectory: true, contents: treeContents });
      }
    }
  }

  async function addRestore(trashKey) {
    const { sourceId, deletionName, path } = trashKey;
    let directory = toTrashLocation({ sourceId, deletionName });
    let target = { sourceId, path: '' };
    trackDirectory(directory);
    if (path === undefined) {
      await addTreeRestore(directory, target);
      return;
    }
    for (const name of path.split('/').slice(0, -1)) {
      directory = getChild(directory, name);
      target = (await findDirectoryTarget(target, name)).target;
      trackDirectory(directory, target);
    }
    await addGroupRestores(directory, target, await readFileGroup(toTrashLocation(trashKey)));
  }

  async function addContentsPurge(directory, { groups, directoryNames, getVersion }) {
    trackDirectory(directory);
    await forEachInSlices(scheduler, groups.flat(), ({ name }) => {
      const from = getChild(directory, name);
      items.push({ action: 'delete', from, expected: getVersion(name), isPermanent: true });
    });
    for (const name of directoryNames) {
      const subdirectory = getChild(directory, name);
      await addContentsPurge(subdirectory, await readDirectory(subdirectory));
    }
  }

  async function addPurge(trashKey) {
    const location = toTrashLocation(trashKey);
    await (trashKey.path === undefined
      ? addContentsPurge(location, await readDirectory(location))
      : addContentsPurge(getParent(location), await readFileGroup(location)));
  }

  /** Returns the plan, with the removal of each trash directory that its items leave empty. */
  function finishPlan(kind) {
    if (items.length === 0) {
      throw new CodedError('NOT_IN_TRASH', `The trash holds no file for a plan of kind ${kind}`);
    }
    const directories = [...directoriesById.values()].sort(
      (directory, other) => getDepth(other.from) - getDepth(directory.from),
    );
    const removals = directories.map((directory) => ({ ...directory, ...DIRECTORY_REMOVAL }));
    return { kind, destination: null, items: items.concat(removals) };
  }

  return { addRestore, addPurge, finishPlan };
}
