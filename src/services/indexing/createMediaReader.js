import { CALL_TIMEOUT_MS, getTransferTimeout } from '@/core/timeouts';
import { HEADER_BYTES, MAX_BLOCK_BYTES } from '@/formats/limits';
import { readMediaInfo } from '@/formats/readMediaInfo';
import { sampleThumbnail } from '../sampleThumbnail';
import { createCacheCopier } from './createCacheCopier';

export const THUMBNAIL_SIZE = 384;

// Android decodes TIFF in JavaScript, one file at a time: 10 seconds a megapixel with the wait.
const MIN_TIFF_PIXELS_PER_MS = 100;

const MAX_FIRST_READ_BYTES = 96 * 1024;

/**
 * The metadata of a phone's JPEG often ends a little past HEADER_BYTES. A longer first read saves
 * opening the file again, and is limited to a sixteenth of it.
 */
function getFirstReadLength(sizeBytes) {
  return Math.min(Math.max(Math.floor(sizeBytes / 16), HEADER_BYTES), MAX_FIRST_READ_BYTES);
}

/** Everything that indexing reads from one file, each read with a timeout. */
export function createMediaReader({
  appStorage,
  fileSystem,
  hasher,
  imageProcessor,
  previews,
  scheduler,
}) {
  const withCacheCopy = createCacheCopier({ appStorage, fileSystem, scheduler });

  function withFileTimeout(promise, sizeBytes, extraMs = 0) {
    return scheduler.withTimeout(promise, getTransferTimeout(sizeBytes) + extraMs);
  }

  function readRange(uri, position, length) {
    return scheduler.withTimeout(fileSystem.readRange(uri, position, length), CALL_TIMEOUT_MS);
  }

  /** Finds the size of a file whose provider reports none, by bisection with one-byte reads. */
  async function measureSize(uri, header) {
    const hasByteAt = async (position) => (await readRange(uri, position, 1)).length === 1;
    let minSize = header.length;
    let maxSize = header.length;
    while (await hasByteAt(maxSize)) {
      minSize = maxSize + 1;
      maxSize = 2 * minSize;
    }
    while (minSize < maxSize) {
      const middle = Math.floor((minSize + maxSize) / 2);
      if (await hasByteAt(middle)) {
        minSize = middle + 1;
      } else {
        maxSize = middle;
      }
    }
    return minSize;
  }

  /**
   * Reads one byte past the limit, by which resolveMetadata knows a sidecar that exceeds it. The
   * first read is short, because a read allocates its whole length and most sidecars are small.
   */
  async function readSidecar(uri) {
    const bytes = await readRange(uri, 0, HEADER_BYTES);
    return bytes.length < HEADER_BYTES ? bytes : readRange(uri, 0, MAX_BLOCK_BYTES + 1);
  }

  async function readHeaderHash(uri) {
    return hasher.hashBytes(await readRange(uri, 0, HEADER_BYTES));
  }

  /** Returns `{ info, headerHash }`, where `info` is the result of readMediaInfo and `sizeBytes`. */
  async function readInfo({ uri, name, sizeBytes: listedSize }) {
    // The first read makes a cloud provider download the file.
    const firstRead = fileSystem.readRange(uri, 0, getFirstReadLength(listedSize));
    const header = await withFileTimeout(firstRead, listedSize);
    const sizeBytes = listedSize || (await measureSize(uri, header));
    const info = await readMediaInfo({
      readRange: (position, length) => readRange(uri, position, length),
      sizeBytes,
      header,
      fileName: name,
    });
    const headerHash = await hasher.hashBytes(header.subarray(0, HEADER_BYTES));
    return { info: { ...info, sizeBytes }, headerHash };
  }

  /** Returns the URI of a temporary JPEG, which the caller moves or deletes. */
  async function renderThumbnail(file) {
    const decodingMs =
      file.format === 'tiff' ? (file.width * file.height) / MIN_TIFF_PIXELS_PER_MS : 0;
    const rendering = previews.renderImage(file, THUMBNAIL_SIZE);
    return (await withFileTimeout(rendering, file.sizeBytes, decodingMs)).uri;
  }

  /** Deletes the thumbnail when it cannot be sampled. */
  async function computeFeatures(thumbnailUri) {
    try {
      return await sampleThumbnail({ appStorage, imageProcessor }, thumbnailUri);
    } catch (error) {
      await appStorage.deleteEntry(thumbnailUri);
      throw error;
    }
  }

  function hashFile({ uri, sizeBytes }) {
    return withFileTimeout(fileSystem.hashFile(uri), sizeBytes);
  }

  /** Returns `{ thumbnailUri, hash }`. It computes both at once, and keeps a hash that `file` has. */
  async function renderAndHash(file) {
    const [hashing, rendering] = await Promise.allSettled([
      file.hash ?? hashFile(file),
      renderThumbnail(file),
    ]);
    if (rendering.status === 'rejected') {
      throw hashing.reason ?? rendering.reason;
    }
    if (hashing.status === 'rejected') {
      await appStorage.deleteEntry(rendering.value);
      throw hashing.reason;
    }
    return { thumbnailUri: rendering.value, hash: hashing.value };
  }

  /** The same from one read of the file. Returns null when it cannot be copied to the cache. */
  function renderAndHashCopy(file) {
    return withCacheCopy(file, (uri) => renderAndHash({ ...file, uri }));
  }

  /** For a file outside the index. The caller moves or deletes the file at `thumbnailUri`. */
  async function computeReferenceFeatures(uri) {
    const { name, sizeBytes } = await fileSystem.statFile(uri);
    const { info } = await readInfo({ uri, name, sizeBytes: sizeBytes ?? 0 });
    const thumbnailUri = await renderThumbnail({ ...info, uri, name });
    const features = await computeFeatures(thumbnailUri);
    return { ...features, thumbnailUri, metadata: info.metadata };
  }

  return {
    readSidecar,
    readHeaderHash,
    readInfo,
    renderThumbnail,
    renderAndHash,
    renderAndHashCopy,
    computeFeatures,
    hashFile,
    computeReferenceFeatures,
  };
}
