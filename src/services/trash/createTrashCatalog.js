import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import { forEachBatch } from '@/core/slices';
import { isTrashPath } from '@/core/trashPaths';
import { createTrashRepository } from '@/database/trashRepository';
import { rebaseLocation } from '@/services/fileOperations/locations';
import { createTrashThumbnailStore } from './createTrashThumbnailStore';
import { getFileMediaType } from './getFileMediaType';
import { toTrashKey } from './trashLocations';

const BATCH_SIZE = 200;

/** A provider that cannot move gets a copy, which can have a new mtime. */
const hasLostMtime = ({ action, version, targetVersion }) =>
  action === 'move' && version?.mtime !== targetVersion?.mtime;

/**
 * The stored list of trashed files and their thumbnails, which the Trash screen shows also while
 * a drive is away. It is a cache of the disk: no restore or purge is planned from it.
 */
export function createTrashCatalog({
  appStorage,
  database,
  events,
  files,
  hasher,
  scheduler,
  thumbnails,
  userData,
}) {
  const repository = createTrashRepository(database);
  const thumbnailStore = createTrashThumbnailStore({ appStorage, hasher });
  const batchOptions = { batchSize: BATCH_SIZE, scheduler };
  const revisions = new Map();

  /** Returns a number that changes whenever an operation changes the trash of `sourceId`. */
  const getRevision = (sourceId) => revisions.get(sourceId) ?? 0;

  /**
   * Thumbnails are moved, not copied, so that trashing also works on a full phone. One that is
   * missing or cannot be moved is rendered again when it is shown.
   */
  async function takeThumbnails(trashFiles) {
    const sourceIds = new Set(trashFiles.map((file) => file.sourceId));
    await Promise.allSettled([...sourceIds].map(thumbnailStore.ensureDirectory));
    await Promise.allSettled(
      trashFiles.map((file) =>
        thumbnailStore.storeThumbnail(file, thumbnails.getThumbnailUri(file.thumbnailName)),
      ),
    );
  }

  function addFiles(trashFiles) {
    return forEachBatch(trashFiles, batchOptions, async (batch) => {
      await takeThumbnails(batch.filter((file) => file.thumbnailName));
      await repository.insertFiles(batch);
    });
  }

  function removeFiles(trashFiles) {
    return forEachBatch(trashFiles, batchOptions, async (batch) => {
      await Promise.all(batch.map(thumbnailStore.deleteThumbnail));
      await repository.deleteFiles(batch);
    });
  }

  /** The unindexed files of a directory are added by the next refresh, which reads the disk. */
  async function getArrivedFiles({ action, from, to, isDirectory, version }, filesById) {
    if (action !== 'move') {
      return [];
    }
    if (isDirectory) {
      return (await repository.getIndexedFilesBelow(from)).map((file) => ({
        ...file,
        ...toTrashKey(rebaseLocation(file, from, to)),
      }));
    }
    const file = filesById.get(toFileId(from));
    return {
      ...toTrashKey(to),
      mediaType: getFileMediaType(to.path),
      sizeBytes: version?.sizeBytes ?? file?.sizeBytes,
      thumbnailName: file?.thumbnailName,
    };
  }

  async function getDepartedFiles({ action, from, isDirectory }) {
    if (action !== 'move' && action !== 'delete') {
      return [];
    }
    return isDirectory ? repository.getFilesBelow(toTrashKey(from)) : toTrashKey(from);
  }

  /** Follows the `doneItems` of an operation, before their index rows go. Safe to repeat. */
  async function recordItems(doneItems) {
    const departures = doneItems.filter(({ from }) => isTrashPath(from.path));
    const arrivals = doneItems.filter(({ to }) => to && isTrashPath(to.path));
    if (departures.length + arrivals.length === 0) {
      return;
    }
    for (const { from } of [...departures, ...arrivals]) {
      revisions.set(from.sourceId, getRevision(from.sourceId) + 1);
    }
    const redatedItems = arrivals.filter((item) => !item.isDirectory && hasLostMtime(item));
    await userData.storeMtimes(redatedItems.map((item) => item.from));
    await removeFiles((await Promise.all(departures.map(getDepartedFiles))).flat());
    const filesById = await files.findFiles(arrivals.map((item) => item.from));
    const arrivedFiles = await Promise.all(
      arrivals.map((item) => getArrivedFiles(item, filesById)),
    );
    await addFiles(arrivedFiles.flat());
    events.emit(EVENTS.trashChanged);
  }

  return { recordItems, addFiles, removeFiles, getRevision, thumbnailStore };
}
