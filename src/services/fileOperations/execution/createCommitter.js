import { EVENTS } from '@/core/events';
import { isTrashPath } from '@/core/trashPaths';
import { buildHashCorrection, createRelocationRepository } from '@/database/relocationRepository';
import { getParent, isSameLocation } from '../locations';
import { createDirectoryIndexer } from './createDirectoryIndexer';
import { createIndexBatch } from './createIndexBatch';

/** The index has no rows for the trash. */
const hasIndexedTarget = ({ to }) => Boolean(to) && !isTrashPath(to.path);

/** A removeDirectory with a target ends a directory move that was made file by file. */
const isRelocation = ({ action, to }) => action === 'move' || (action === 'removeDirectory' && to);

const isRemoval = ({ action, to }) => action === 'delete' || (action === 'removeDirectory' && !to);

const isDirectory = (item) => Boolean(item.isDirectory);

const isFile = (item) => !item.isDirectory;

const toPair = (item) => ({ from: item.from, to: item.to, isDirectory: item.isDirectory });

/** Makes the index and the user data follow items that are done on the disk. Safe to repeat. */
export function createCommitter({
  database,
  events,
  files,
  sources,
  thumbnails,
  trashCatalog,
  userData,
}) {
  const relocationRepository = createRelocationRepository(database);
  const directoryIndexer = createDirectoryIndexer({ database, events, sources, thumbnails });

  const createBatch = (disk, filesById) =>
    createIndexBatch({
      database,
      disk,
      events,
      filesById,
      relocationRepository,
      sources,
      thumbnails,
    });

  async function addToBatch(batch, item) {
    if (!item.isDirectory) {
      await (hasIndexedTarget(item) ? batch.transferFile(item) : batch.removeFile(item.from));
    } else if (item.action === 'move' && hasIndexedTarget(item)) {
      await batch.addDirectory(getParent(item.to));
    } else if (item.action === 'makeDirectory' && item.isIndexed && hasIndexedTarget(item)) {
      await batch.addDirectory(item.to);
    }
  }

  async function updateIndex(disk, items) {
    const locations = items.filter(isFile).flatMap(({ from, to }) => (to ? [from, to] : [from]));
    const batch = createBatch(disk, await files.findFiles(locations));
    for (const item of items) {
      await addToBatch(batch, item);
    }
    await batch.commit();
    for (const item of items) {
      if (item.isDirectory && item.action === 'move' && hasIndexedTarget(item)) {
        await directoryIndexer.moveTree(disk, item);
      } else if (item.isDirectory && item.action !== 'makeDirectory') {
        await directoryIndexer.removeTree(item.from);
      }
    }
  }

  async function updateUserData(items) {
    const keptPairs = items
      .filter((item) => item.kept)
      .map(({ from, kept }) => ({ from, to: kept.location }));
    const moves = items.filter((item) => isRelocation(item) && !isSameLocation(item.from, item.to));
    const removals = items.filter(isRemoval);
    await userData.copyEntries(items.filter((item) => item.action === 'copy').map(toPair));
    await userData.mergeIntoKeptFiles(keptPairs);
    // A directory covers everything below it, so what leaves it is handled first.
    await userData.moveEntries(moves.filter(isFile).map(toPair));
    await userData.removeEntries(removals.filter(isFile).map((item) => item.from));
    for (const item of moves.filter(isDirectory)) {
      await userData.moveEntries([toPair(item)]);
    }
    await userData.removeEntries(removals.filter(isDirectory).map((item) => item.from));
  }

  /**
   * The trash takes its thumbnails from the rows, so it is updated before the index. A written
   * sidecar is read by the scan after the operation.
   */
  async function commitItems(disk, doneItems) {
    const items = doneItems.filter((item) => item.action !== 'write');
    if (items.length > 0) {
      await trashCatalog.recordItems(items);
      await updateIndex(disk, items);
      await updateUserData(items);
    }
  }

  async function indexDirectory(disk, directory) {
    const batch = createBatch(disk, new Map());
    await batch.addDirectory(directory);
    await batch.commit();
  }

  /**
   * A scan misses an edit that keeps the size and mtime, so the row would otherwise keep matching
   * its former duplicates. Without location access, Android returns other bytes than the file has.
   */
  async function storeVerifiedHash({ sourceId, path }, hash) {
    const file = await files.findFile(sourceId, path);
    if (file && file.hash !== hash && sources.hasLocationAccess()) {
      await database.executeBatch(buildHashCorrection(file.rowId, hash));
      await thumbnails.deleteThumbnails([file.thumbnailName]);
      events.emit(EVENTS.filesChanged, { sourceId, rowIds: [file.rowId], isStructural: false });
    }
  }

  return { commitItems, indexDirectory, storeVerifiedHash };
}
