import { EVENTS } from '@/core/events';
import { getBaseName } from '@/core/paths';
import { splitIntoBatches } from '@/core/slices';
import { buildLocationColumns } from '@/database/fileRows';
import {
  buildDirectoryDelete,
  buildDirectoryUpsert,
  buildFileDelete,
  createListingRepository,
} from '@/database/listingRepository';
import { buildRowMove } from '@/database/relocationRepository';
import { buildUnindexedFilesMove } from '@/database/storageRepository';
import { getChild } from '../locations';

const BATCH_SIZE = 200;

/** Makes the index follow a directory that was moved or deleted as a whole. Safe to repeat. */
export function createDirectoryIndexer({ database, events, sources, thumbnails }) {
  const repository = createListingRepository(database);

  async function removeTree({ sourceId, path }) {
    const rowIds = await repository.getRowIdsBelow(sourceId, path);
    for (const batch of splitIntoBatches(rowIds, BATCH_SIZE)) {
      const thumbnailNames = await repository.getThumbnailNames(batch);
      await database.executeBatch([buildFileDelete(batch)]);
      await thumbnails.deleteThumbnails(thumbnailNames);
    }
    await database.executeBatch([buildDirectoryDelete(sourceId, path)]);
    events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural: true });
  }

  async function findRelativeUri(disk, location) {
    const entry = await disk.findEntry(location);
    return entry && sources.toRelativeUri(location.sourceId, entry.uri);
  }

  async function moveFiles(disk, oldDirectory, directory) {
    const { sourceId } = directory;
    const knownFiles = await repository.getKnownFiles(sourceId, oldDirectory.path);
    const statements = [];
    const findSidecarUri = (name) => name && findRelativeUri(disk, getChild(directory, name));
    for (const { rowId, name, sidecarName, takeoutName } of knownFiles.values()) {
      const location = getChild(directory, name);
      const relativeUri = await findRelativeUri(disk, location);
      if (relativeUri !== null) {
        const columns = {
          ...buildLocationColumns({ ...location, relativeUri }),
          sidecar_relative_uri: await findSidecarUri(sidecarName),
          takeout_relative_uri: await findSidecarUri(takeoutName),
        };
        statements.push(...buildRowMove(rowId, columns));
      }
      if (statements.length >= BATCH_SIZE) {
        await database.executeBatch(statements.splice(0));
      }
    }
    await database.executeBatch(statements);
  }

  /** The URIs of all descendants change with a directory, so those with rows are listed again. */
  async function moveBranch(disk, oldDirectory, directory) {
    const relativeUri = await findRelativeUri(disk, directory);
    if (relativeUri === null) {
      return;
    }
    await database.executeBatch([
      buildDirectoryUpsert({ ...directory, relativeUri }),
      buildUnindexedFilesMove(oldDirectory, directory),
    ]);
    await moveFiles(disk, oldDirectory, directory);
    const { sourceId, path: oldPath } = oldDirectory;
    for (const path of (await repository.getKnownDirectories(sourceId, oldPath)).keys()) {
      await moveBranch(disk, { sourceId, path }, getChild(directory, getBaseName(path)));
    }
  }

  async function moveTree(disk, { from, to }) {
    await moveBranch(disk, from, to);
    await removeTree(from);
    events.emit(EVENTS.filesChanged, { sourceId: to.sourceId, rowIds: null, isStructural: true });
  }

  return { removeTree, moveTree };
}
