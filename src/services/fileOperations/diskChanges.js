import { getParentPath } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { isTrashPath } from '@/core/trashPaths';
import { getMediaType } from '@/formats/mediaTypes';
import { mayStageOriginal } from './execution/stagingNames';
import { hasFailed } from './items';

/**
 * What an exclusive task may have changed in one source.
 *
 * @typedef {object} DiskChanges
 * @property {Set<string>} directoryPaths The directories whose own entries may differ.
 * @property {Set<string>} treePaths The directories in which any descendant may differ.
 * @property {boolean} isIndexStale The index differs from the disk in a way that needs a scan.
 */

const STALE_INDEX_CODES = [
  'FILE_CHANGED',
  'KEPT_FILE_CHANGED',
  'COUNTERPART_CHANGED',
  'ORIGINAL_CHANGED',
  'SIDECAR_CHANGED',
  'NOT_FOUND',
];

/** Returns where `item` showed a difference between the index and the disk that needs a scan. */
function findStaleLocations({ action, from, to, kept, rowId, contents, state, errorCode }) {
  const isPartlyDeleted = contents !== undefined && errorCode !== null;
  if (STALE_INDEX_CODES.includes(errorCode) || isPartlyDeleted) {
    return [from, kept?.location ?? from];
  }
  if (state !== 'done' || !to || isTrashPath(to.path)) {
    return [];
  }
  const isUnindexedPhoto = rowId === null && getMediaType(to.path) !== null;
  return isUnindexedPhoto || action === 'write' || isTrashPath(from.path) ? [to] : [];
}

/** Includes the kept file of a duplicate, which a check may have found changed. */
function listAffectedLocations({ action, from, to, kept }) {
  return action === 'makeDirectory' ? [to] : [from, to, kept?.location].filter(Boolean);
}

/**
 * Returns the DiskChanges of `items` by source id. A failed item counts: it may have written.
 * `startedItems` are those that an earlier run left started, as they were before this one.
 */
export async function collectDiskChanges(scheduler, items, startedItems = []) {
  const changesBySourceId = new Map();

  function getChanges({ sourceId }) {
    if (!changesBySourceId.has(sourceId)) {
      const changes = { directoryPaths: new Set(), treePaths: new Set(), isIndexStale: false };
      changesBySourceId.set(sourceId, changes);
    }
    return changesBySourceId.get(sourceId);
  }

  await forEachInSlices(scheduler, items, (item) => {
    for (const location of listAffectedLocations(item)) {
      const { directoryPaths, treePaths } = getChanges(location);
      directoryPaths.add(getParentPath(location.path));
      if (item.isDirectory) {
        treePaths.add(location.path);
      }
    }
    for (const location of findStaleLocations(item)) {
      getChanges(location).isIndexStale = true;
    }
  });
  // While an item waited to be settled, a scan may have indexed its original under the staged name.
  for (const item of startedItems.filter(hasFailed).filter(mayStageOriginal)) {
    getChanges(item.from).isIndexStale ||= items[item.position].state !== 'started';
  }
  return changesBySourceId;
}
