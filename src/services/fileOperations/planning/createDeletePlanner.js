import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices, indexInSlices, scaleOptions } from '@/core/slices';
import { createListing } from '../createListing';
import { sumTree } from '../sumTree';
import { assertNotRoot } from '../locations';
import { getRowId } from './createFileLoader';

/** A computation that returns the lists of `items` that have equal `getKey(item)`. */
function* partitionItems(items, getKey) {
  const listsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    listsByKey.set(key, listsByKey.get(key) ?? []);
    listsByKey.get(key).push(item);
    yield;
  }
  return [...listsByKey.values()];
}

/**
 * A computation that puts the duplicates of one kept file, with their companions, into one group,
 * so that one changed file protects them all. The parts of a pair are adjacent.
 */
function* groupDuplicateItems(items) {
  const pairs = yield* partitionItems(items, (item) => item.pairId);
  const getGroupIndex = (pair) => Math.min(...pair.map((item) => item.kept.rowId));
  const groupedItems = [];
  for (const pair of (yield* partitionItems(pairs, getGroupIndex)).flat()) {
    groupedItems.push(...pair.map((item) => ({ ...item, groupIndex: getGroupIndex(pair) })));
    yield;
  }
  return groupedItems;
}

/**
 * Plans deletions. An item is permanent where its source has no system trash. Plans that get one
 * `listingCache` list each directory once.
 */
export function createDeletePlanner({
  createListingCache,
  fileLoader,
  groupFiles,
  listingRepository,
  openDisk,
  scheduler,
  sources,
}) {
  const lacksTrash = ({ sourceId }) => sources.getSource(sourceId).trashSupport === 'unsupported';

  /** The files of an unreachable source become items that fail, unless no source is reachable. */
  async function groupReachableFiles(selectedFiles, { listingCache, ...options }) {
    const filesBySourceId = await indexInSlices(scheduler, selectedFiles, (file) => file.sourceId);
    const sourceIds = [...filesBySourceId.keys()];
    const disk = openDisk({ listingCache });
    const outcomes = await Promise.allSettled(sourceIds.map(disk.requireSource));
    const reachableIds = sourceIds.filter((_, index) => outcomes[index].status === 'fulfilled');
    if (reachableIds.length === 0) {
      throw outcomes[0].reason;
    }
    const getListing = (directory) =>
      reachableIds.includes(directory.sourceId)
        ? disk.getListing(directory)
        : scheduler.run(createListing([]));
    return groupFiles(selectedFiles, { ...options, getListing });
  }

  async function planFileDelete(selectedFiles, options) {
    const filesByRowId = await indexInSlices(scheduler, selectedFiles, getRowId);
    const duplicateItems = [];
    const otherItems = [];
    const sharedSidecarItemsById = new Map();

    function addItem(member) {
      const { from, rowId, role, ownerNames, isUnused } = member;
      const { expected, kept, pairId } = filesByRowId.get(rowId) ?? member;
      const isPermanent = lacksTrash(from);
      const item = { action: 'delete', from, rowId, role, expected, ownerNames, isPermanent };
      if (kept) {
        duplicateItems.push({ ...item, kept, pairId });
      } else if (role !== 'sharedSidecar') {
        otherItems.push(item);
      } else if (isUnused) {
        sharedSidecarItemsById.set(toFileId(from), { ...item, role: 'sidecar' });
      }
    }

    const groups = await groupReachableFiles(selectedFiles, scaleOptions(options, 0, 0.9));
    const addItems = ({ members }) => members.forEach(addItem);
    await forEachInSlices(scheduler, groups, addItems, scaleOptions(options, 0.9, 1));
    // Each sidecar comes after all its owners.
    const items = (await scheduler.run(groupDuplicateItems(duplicateItems))).concat(otherItems, [
      ...sharedSidecarItemsById.values(),
    ]);
    return { kind: 'delete', destination: null, items };
  }

  /** The run only finds these files in a listing and then checks each, so it reuses the cache. */
  async function planDelete(rowIds, options = {}) {
    const { listingCache = createListingCache() } = options;
    const selectedFiles = await fileLoader.requireFiles(rowIds, scaleOptions(options, 0, 0.3));
    const plan = await planFileDelete(selectedFiles, {
      ...scaleOptions(options, 0.3, 1),
      listingCache,
    });
    return { ...plan, listingCache };
  }

  /** The run lists the directories again, to find a sidecar that has arrived since this plan. */
  async function planDuplicateDelete(duplicates, { listingCache, signal, onProgress } = {}) {
    const markedFiles = await fileLoader.loadDuplicates(duplicates, {
      includesSidecars: true,
      signal,
    });
    return planFileDelete(markedFiles, { listingCache, signal, onProgress });
  }

  /** The plan also has the `rowIds` that the app shows and the `contents` of the whole tree. */
  async function planDirectoryDelete(from, { listingCache, signal } = {}) {
    assertNotRoot(from);
    const contents = sumTree(await openDisk({ listingCache }).listTree(from, signal));
    const isPermanent = lacksTrash(from);
    return {
      kind: 'delete',
      destination: null,
      directory: { from, to: null },
      rowIds: await listingRepository.getRowIdsBelow(from.sourceId, from.path),
      contents,
      items: [{ action: 'delete', from, isDirectory: true, contents, isPermanent }],
    };
  }

  return { planDelete, planDuplicateDelete, planDirectoryDelete };
}
