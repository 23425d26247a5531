/** Returns the bytes of a resized image and deletes its file. `options` are those of resizeImage. */
export async function readResizedImage({ appStorage, imageProcessor }, options) {
  const { uri } = await imageProcessor.resizeImage(options);
  try {
    return await appStorage.readFile(uri);
  } finally {
    await appStorage.deleteEntry(uri);
  }
}
