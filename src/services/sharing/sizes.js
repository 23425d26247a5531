/** The long side of a photo that is not shared at its original size. */
export const REDUCED_SIZE = 2048;

/** A photograph as a JPEG of the resizer's quality. */
const JPEG_BYTES_PER_PIXEL = 0.3;

/** Returns whether the result of readMediaInfo, or an indexed file, becomes a JPEG at `maxSize`. */
export function needsResizing({ mediaType, isAnimated, isRaw, width, height }, maxSize) {
  const isStill = mediaType === 'image' && !isAnimated;
  return maxSize !== null && isStill && (isRaw || Math.max(width, height) > maxSize);
}

/** Returns `files` without each RAW file whose JPEG is among them: both would become one picture. */
export function omitPairedRawFiles(files) {
  const imageRowIds = new Set(files.filter(({ isRaw }) => !isRaw).map(({ rowId }) => rowId));
  return files.filter(({ isRaw, tileRowId }) => !isRaw || !imageRowIds.has(tileRowId));
}

function estimateFileBytes(file, maxSize) {
  if (!needsResizing(file, maxSize) || !file.width) {
    return file.sizeBytes;
  }
  const scale = Math.min(1, maxSize / Math.max(file.width, file.height));
  return Math.min(file.sizeBytes, file.width * file.height * scale ** 2 * JPEG_BYTES_PER_PIXEL);
}

/** Returns about how many bytes are shared of indexed `files`. `maxSize` is null for originals. */
export function estimateSharedBytes(files, maxSize) {
  const sharedFiles = maxSize === null ? files : omitPairedRawFiles(files);
  return Math.round(
    sharedFiles.reduce((total, file) => total + estimateFileBytes(file, maxSize), 0),
  );
}
