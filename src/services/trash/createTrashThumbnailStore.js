import pLimit from 'p-limit';
import { toTrashPath } from '@/core/trashPaths';

const CALL_CONCURRENCY = 8;

/** Thumbnails of trashed files, each named by a hash of its path, in one directory a source. */
export function createTrashThumbnailStore({ appStorage, hasher }) {
  const limitCalls = pLimit(CALL_CONCURRENCY);

  const getDirectoryUri = (sourceId) =>
    `${appStorage.indexDirectoryUri}/trash-thumbnails/${sourceId}`;

  async function getUri({ sourceId, deletionName, path }) {
    const name = await hasher.hashBytes(new TextEncoder().encode(toTrashPath(deletionName, path)));
    return `${getDirectoryUri(sourceId)}/${name}.jpg`;
  }

  /** Resolves with the URI of the stored thumbnail, or null. */
  async function findThumbnail(trashKey) {
    const uri = await getUri(trashKey);
    return (await appStorage.hasEntry(uri)) ? uri : null;
  }

  const ensureDirectory = (sourceId) => appStorage.makeDirectory(getDirectoryUri(sourceId));

  /** Moves the JPEG at `jpegUri` into the store, after ensureDirectory for its source. */
  function storeThumbnail(trashKey, jpegUri) {
    return limitCalls(async () => appStorage.moveFile(jpegUri, await getUri(trashKey)));
  }

  function deleteThumbnail(trashKey) {
    return limitCalls(async () => appStorage.deleteEntry(await getUri(trashKey)));
  }

  const deleteSourceThumbnails = (sourceId) => appStorage.deleteEntry(getDirectoryUri(sourceId));

  return {
    findThumbnail,
    ensureDirectory,
    storeThumbnail,
    deleteThumbnail,
    deleteSourceThumbnails,
  };
}
