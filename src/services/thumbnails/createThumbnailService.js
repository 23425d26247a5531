export function createThumbnailService({ appStorage }) {
  const directoryUri = `${appStorage.indexDirectoryUri}/thumbnails`;

  function getThumbnailUri(thumbnailName) {
    return `${directoryUri}/${thumbnailName}`;
  }

  return { getThumbnailUri };
}
