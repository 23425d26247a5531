import { CodedError } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { forEachInSlices, mapInSlices } from '@/core/slices';
import { createListingRepository } from '@/database/listingRepository';
import { createDiskView } from '../createDiskView';
import { describeTree } from '../describeTree';
import { parseStem } from '../fileNames';
import {
  getChild,
  getParent,
  isLocationWithin,
  isSameLocation,
  rebaseLocation,
} from '../locations';
import { assignTargets, findFreeLocation } from './assignTargets';
import { groupBranch } from './groupFiles';
import { toCopyRemoval } from './plans';

function assertNotRoot({ sourceId, path }) {
  if (path === '') {
    throw new CodedError('SOURCE_ROOT', `The root of source ${sourceId} cannot be changed`);
  }
}

/** Plans for a directory. They have the extra field `directory`, a `{ from, to, isConflict }`. */
export function createDirectoryPlanner(services) {
  const { database, files, sources } = services;
  const listingRepository = createListingRepository(database);

  /** Returns the items that make each directory of the tree and copy each of its files. */
  async function planTreeCopy({ from, to }, options = {}) {
    const disk = createDiskView(services);
    const directoryItems = [];
    const groups = [];
    for (const branch of await disk.listTree(from, options.signal)) {
      const { directory } = branch;
      const targetDirectory = rebaseLocation(directory, from, to);
      const isIndexed = (await files.findDirectory(directory.sourceId, directory.path)) !== null;
      const item = { action: 'makeDirectory', from: directory, to: targetDirectory };
      directoryItems.push({ ...item, isDirectory: true, isIndexed });
      await forEachInSlices(services.scheduler, await groupBranch(services, branch), (group) =>
        groups.push({ ...group, targetDirectory }),
      );
    }
    const copyOptions = { ...options, action: 'copy' };
    const copyItems = await assignTargets(services, disk, groups, copyOptions);
    return { directoryItems, copyItems };
  }

  /** Moves a directory file by file: no original goes until every copy has been verified. */
  async function planTreeMove(directory, options) {
    const { directoryItems, copyItems } = await planTreeCopy(directory, options);
    const deleteItems = await mapInSlices(services.scheduler, copyItems, (item) => ({
      ...toCopyRemoval(item),
      isCleanup: true,
    }));
    const removeItems = directoryItems
      .map((item) => ({ ...item, action: 'removeDirectory', isCleanup: true }))
      .reverse();
    return directoryItems.concat(copyItems, deleteItems, removeItems);
  }

  /** Moves `directory.from` to exactly `directory.to`. */
  async function planRelocation(kind, directory, options) {
    const { from, to } = directory;
    const items =
      from.sourceId === to.sourceId
        ? [{ action: 'move', from, to, isDirectory: true }]
        : await planTreeMove(directory, options);
    return { kind, destination: kind === 'rename' ? null : getParent(to), directory, items };
  }

  async function planDirectoryRename(from, name) {
    assertNotRoot(from);
    const { location: to, isConflict } = await findFreeLocation(createDiskView(services), {
      directory: getParent(from),
      stem: parseStem(name),
      from,
    });
    parseStem(getBaseName(to.path));
    const plan = await planRelocation('rename', { from, to, isConflict });
    return isSameLocation(from, to) ? { ...plan, items: [] } : plan;
  }

  /** `kind` is move or copy. With `isMerge` a copy adds to the directory that has its name. */
  async function planDirectoryTransfer(kind, from, destination, { isMerge, ...options } = {}) {
    if (isLocationWithin(destination, from)) {
      throw new CodedError('INTO_ITSELF', `Path ${destination.path} is within ${from.path}`);
    }
    if (kind === 'move') {
      assertNotRoot(from);
      if (isSameLocation(getParent(from), destination)) {
        throw new CodedError('SAME_DIRECTORY', `Path ${from.path} is already there`);
      }
    }
    const disk = createDiskView(services);
    await disk.requireEntry(destination);
    const stem = getBaseName(from.path) || parseStem(sources.getSource(from.sourceId).name);
    const { location, isConflict } = await findFreeLocation(disk, { directory: destination, stem });
    if (kind === 'move') {
      return planRelocation(kind, { from, to: location, isConflict }, options);
    }
    const namesake = getChild(destination, stem);
    const canMerge =
      Boolean((await disk.findEntry(namesake))?.isDirectory) && !isSameLocation(namesake, from);
    const directory =
      isMerge && canMerge ? { from, to: namesake } : { from, to: location, isConflict, canMerge };
    const { directoryItems, copyItems } = await planTreeCopy(directory, options);
    return { kind, destination, directory, items: directoryItems.concat(copyItems) };
  }

  /** The plan also has the `rowIds` that the app shows and the `contents` of the whole tree. */
  async function planDirectoryDelete(from, { signal } = {}) {
    assertNotRoot(from);
    const contents = describeTree(await createDiskView(services).listTree(from, signal));
    const isPermanent = sources.getSource(from.sourceId).trashSupport === 'unsupported';
    return {
      kind: 'delete',
      destination: null,
      directory: { from, to: null },
      rowIds: await listingRepository.getRowIdsBelow(from.sourceId, from.path),
      contents,
      items: [{ action: 'delete', from, isDirectory: true, contents, isPermanent }],
    };
  }

  return {
    planTreeMove,
    planRelocation,
    planDirectoryRename,
    planDirectoryTransfer,
    planDirectoryDelete,
  };
}
