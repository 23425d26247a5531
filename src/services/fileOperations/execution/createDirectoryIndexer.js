import { buildLocationColumns } from '@/database/fileRows';
import {
  buildDirectoryDelete,
  buildDirectoryUpsert,
  buildFileDelete,
  createListingRepository,
} from '@/database/listingRepository';
import { buildRowMove } from '@/database/relocationRepository';
import { splitIntoBatches } from '@/services/indexing/batches';
import { getChild, rebaseLocation } from '../locations';

const BATCH_SIZE = 200;

/** Makes the index follow a directory that was moved or deleted as a whole. Safe to repeat. */
export function createDirectoryIndexer({ database, events, files, sources, thumbnails }) {
  const repository = createListingRepository(database);

  async function removeTree({ sourceId, path }) {
    const rowIds = await repository.getRowIdsBelow(sourceId, path);
    for (const batch of splitIntoBatches(rowIds, BATCH_SIZE)) {
      const thumbnailNames = await repository.getThumbnailNames(batch);
      await database.executeBatch([buildFileDelete(batch)]);
      await thumbnails.deleteThumbnails(thumbnailNames);
    }
    await database.executeBatch([buildDirectoryDelete(sourceId, path)]);
    events.emit('filesChanged', { sourceId, rowIds, isStructural: true });
  }

  async function moveBranch(disk, oldDirectory, { directory, listing }) {
    const { sourceId } = directory;
    const toRelativeUri = (entry) => (entry ? sources.toRelativeUri(sourceId, entry.uri) : null);
    const findRelativeUri = (name) => toRelativeUri(listing.nodesByName.get(name)?.entry);
    const buildFileMove = ({ rowId, name, sidecarName }) =>
      buildRowMove(rowId, {
        ...buildLocationColumns({
          ...getChild(directory, name),
          relativeUri: findRelativeUri(name),
        }),
        sidecar_relative_uri: findRelativeUri(sidecarName),
      });

    const relativeUri = toRelativeUri(await disk.requireEntry(directory));
    await database.executeBatch([buildDirectoryUpsert({ ...directory, relativeUri })]);
    const knownFiles = await repository.getKnownFiles(sourceId, oldDirectory.path);
    const presentFiles = [...knownFiles.values()].filter(({ name }) => findRelativeUri(name));
    for (const batch of splitIntoBatches(presentFiles, BATCH_SIZE)) {
      await database.executeBatch(batch.flatMap(buildFileMove));
    }
  }

  /** The URIs of all descendants change with a directory, so the tree is listed again. */
  async function moveTree(disk, { from, to }) {
    for (const branch of await disk.listTree(to)) {
      const oldDirectory = rebaseLocation(branch.directory, to, from);
      if (await files.findDirectory(oldDirectory.sourceId, oldDirectory.path)) {
        await moveBranch(disk, oldDirectory, branch);
      }
    }
    await removeTree(from);
    events.emit('filesChanged', { sourceId: to.sourceId, rowIds: null, isStructural: true });
  }

  return { removeTree, moveTree };
}
