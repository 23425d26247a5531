import pLimit from 'p-limit';
import uuid from 'react-native-uuid';

const DELETE_CONCURRENCY = 8;

/** Cached grid thumbnails. A name is never reused, so an image cache cannot show a stale one. */
export function createThumbnailService({ appStorage }) {
  const directoryUri = `${appStorage.indexDirectoryUri}/thumbnails`;
  const limitDeletes = pLimit(DELETE_CONCURRENCY);
  const launchId = uuid.v4();
  let createdCount = 0;

  function getThumbnailUri(thumbnailName) {
    return `${directoryUri}/${thumbnailName}`;
  }

  function ensureDirectory() {
    return appStorage.makeDirectory(directoryUri);
  }

  async function createThumbnail(writeFile) {
    createdCount += 1;
    const thumbnailName = `${launchId}-${createdCount}.jpg`;
    await writeFile(getThumbnailUri(thumbnailName));
    return thumbnailName;
  }

  /** Moves the temporary JPEG at `uri` into the cache and returns its name. */
  function storeThumbnail(uri) {
    return createThumbnail((thumbnailUri) => appStorage.moveFile(uri, thumbnailUri));
  }

  function copyThumbnail(thumbnailName) {
    return createThumbnail((uri) => appStorage.importFile(getThumbnailUri(thumbnailName), uri));
  }

  /** Ignores the null entries of `thumbnailNames`: files that have no thumbnail. */
  async function deleteThumbnails(thumbnailNames) {
    await Promise.all(
      thumbnailNames
        .filter(Boolean)
        .map((name) => limitDeletes(() => appStorage.deleteEntry(getThumbnailUri(name)))),
    );
  }

  async function listThumbnailNames() {
    await ensureDirectory();
    return appStorage.listNames(directoryUri);
  }

  async function deleteAllThumbnails() {
    await appStorage.deleteEntry(directoryUri);
    await ensureDirectory();
  }

  return {
    ensureDirectory,
    getThumbnailUri,
    storeThumbnail,
    copyThumbnail,
    deleteThumbnails,
    deleteAllThumbnails,
    listThumbnailNames,
    isFromThisLaunch: (thumbnailName) => thumbnailName.startsWith(launchId),
    getTotalSize: () => appStorage.getDirectorySize(directoryUri),
  };
}
