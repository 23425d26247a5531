import { createRelocationRepository } from '@/database/relocationRepository';
import { getParent } from '../locations';
import { createDirectoryIndexer } from './createDirectoryIndexer';
import { createIndexBatch } from './createIndexBatch';

const toKeptPair = ({ from, kept }) => ({ from, to: kept.location });

/** Makes the index, tags and favorites follow items that are done on the disk. Safe to repeat. */
export function createCommitter(services, { directoryMoveListeners }) {
  const { database, favorites, tags } = services;
  const relocationRepository = createRelocationRepository(database);
  const directoryIndexer = createDirectoryIndexer(services);

  async function updateIndex(disk, items) {
    const batch = createIndexBatch(services, { disk, relocationRepository });
    for (const item of items) {
      if (item.action === 'makeDirectory' && item.isIndexed) {
        await batch.addDirectory(item.to);
      } else if (item.action === 'move' && item.isDirectory) {
        await batch.addDirectory(getParent(item.to));
      } else if (!item.isDirectory) {
        await (item.to ? batch.transferFile(item) : batch.removeFile(item.from));
      }
    }
    await batch.commit();
  }

  /** A file in the trash keeps its tags, for the case that the user restores it. */
  async function updateUserData(fileItems) {
    const selectItems = (action) => fileItems.filter((item) => item.action === action);
    const [moves, deletes] = [selectItems('move'), selectItems('delete')];
    const keptPairs = fileItems.filter((item) => item.kept).map(toKeptPair);
    const removals = deletes.filter((item) => item.isPermanent || item.kept);
    const tagUpdates = [
      [tags.copyFileTags, [...selectItems('copy'), ...keptPairs]],
      [tags.moveFileTags, moves],
      [tags.removeFileTags, removals.map((item) => item.from)],
    ];
    for (const [updateTags, changes] of tagUpdates) {
      if (changes.length > 0) {
        await updateTags(changes);
      }
    }
    await favorites.moveTargets([...keptPairs, ...moves]);
  }

  async function commitDirectory(disk, { action, from, to }) {
    await (action === 'move'
      ? directoryIndexer.moveTree(disk, { from, to })
      : directoryIndexer.removeTree(from));
    if (to) {
      await tags.moveDirectoryTags(from, to);
      await favorites.moveTargets([{ from, to }]);
      for (const listener of directoryMoveListeners) {
        await listener({ from, to });
      }
    }
  }

  return async function commitItems(disk, items) {
    if (items.length === 0) {
      return;
    }
    await updateIndex(disk, items);
    await updateUserData(items.filter((item) => !item.isDirectory));
    for (const item of items) {
      if (item.isDirectory && item.action !== 'makeDirectory') {
        await commitDirectory(disk, item);
      }
    }
  };
}
