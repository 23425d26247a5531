const JPEG_QUALITY = 85;

export function createPreviewService({ appStorage, fileSystem, imageProcessor, sources }) {
  function resizeImage(uri, maxSize) {
    const size = { width: maxSize, height: maxSize };
    return imageProcessor.resizeImage({
      uri,
      ...size,
      mode: 'contain',
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
  }

  async function renderImage(file, maxSize) {
    await fileSystem.prepareRead(file.uri);
    if (file.mediaType !== 'video') {
      return resizeImage(file.uri, maxSize);
    }
    const frame = await imageProcessor.extractVideoFrame(file.uri);
    try {
      return await resizeImage(frame.uri, maxSize);
    } finally {
      await appStorage.deleteEntry(frame.uri);
    }
  }

  async function getViewableUri(file) {
    const uri = sources.getEntryUri(file);
    await fileSystem.prepareRead(uri);
    return uri;
  }

  return { renderImage, getViewableUri };
}
