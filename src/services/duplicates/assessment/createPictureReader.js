import pLimit from 'p-limit';
import { BYTES_PER_PIXEL, flattenBand, mirrorBand } from '@/algorithms/duplicates/pixels/planes';
import { getTransferTimeout } from '@/core/timeouts';
import { createFileReader } from '@/formats/byteReader';
import { HEADER_BYTES } from '@/formats/limits';
import { createCacheCopier } from '../../indexing/createCacheCopier';
import { toUprightLayout, transformLayout } from './pictureGeometry';
import { readQuantizationTables } from './quantizationTables';

const UPRIGHT = { rotation: 0, isMirrored: false };

/** Reads the pixels and the encoding of indexed files. A `transform` is one of pictureGeometry.js. */
export function createPictureReader({
  appStorage,
  fileSystem,
  imageProcessor,
  scheduler,
  sources,
}) {
  // A native decode can hold 8 bytes a pixel, so only one runs at a time.
  const limitDecodes = pLimit(1);
  const withCacheCopy = createCacheCopier({ appStorage, fileSystem, scheduler });
  const getUri = (file) => file.copyUri ?? sources.getEntryUri(file);

  /** Resolves with the result of `handleFile(file)`, for a `file` that is cheap to read again. */
  async function withLocalFile(file, handleFile) {
    const isRemote = sources.getSource(file.sourceId).kind !== 'local';
    const entry = { uri: getUri(file), sizeBytes: file.sizeBytes, ext: file.format };
    const result =
      isRemote && (await withCacheCopy(entry, (copyUri) => handleFile({ ...file, copyUri })));
    return result || handleFile(file);
  }

  function withTimeout(file, promise) {
    return scheduler.withTimeout(promise, getTransferTimeout(file.sizeBytes));
  }

  /**
   * Decodes `file` at `width` × `height` and resolves with the result of `handleImage(image)`.
   * `image.uri` is a temporary file of RGBA bytes before mirroring, and
   * `image.readBand({ top, height })` resolves with a band of it on white.
   */
  async function withImage(file, { width, height, transform = UPRIGHT, signal }, handleImage) {
    const sourceUri = getUri(file);
    await withTimeout(file, fileSystem.prepareRead(sourceUri));
    const { rotation, isMirrored } = transform;
    const options = { uri: sourceUri, width, height, rotation, mode: 'stretch', format: 'rgba' };
    const { uri } = await limitDecodes(() =>
      withTimeout(file, imageProcessor.resizeImage(options)),
    );

    async function readBand(rows) {
      const rowLength = width * BYTES_PER_PIXEL;
      const pixels = await fileSystem.readRange(uri, rows.top * rowLength, rows.height * rowLength);
      const band = { pixels, width, ...rows };
      if (file.hasAlpha) {
        await scheduler.run(flattenBand(band), { signal });
      }
      if (isMirrored) {
        await scheduler.run(mirrorBand(band), { signal });
      }
      return band;
    }

    try {
      return await handleImage({ uri, width, height, readBand });
    } finally {
      await appStorage.deleteEntry(uri);
    }
  }

  /**
   * Resolves with `{ isLossless, jpeg }`, where `jpeg` is null or `{ tables, gridLeft, gridTop }`: the
   * luma and chroma tables, and where the first block starts.
   */
  async function readEncoding(file, transform = UPRIGHT) {
    if (file.format !== 'jpeg') {
      return { isLossless: file.isLossless, jpeg: null };
    }
    const readRange = (position, length) =>
      withTimeout(file, fileSystem.readRange(getUri(file), position, length));
    const header = await readRange(0, HEADER_BYTES);
    const reader = createFileReader({ readRange, sizeBytes: file.sizeBytes, header });
    const tables = await readQuantizationTables(reader);
    const jpeg = tables && transformLayout(toUprightLayout(file, tables), file, transform);
    return { isLossless: false, jpeg };
  }

  /** The index holds a measured size where the provider reports none. */
  async function isAsIndexed(file) {
    const entry = await withTimeout(file, fileSystem.statFile(sources.getEntryUri(file)));
    return (
      (entry.sizeBytes || file.sizeBytes) === file.sizeBytes && entry.mtime === file.providerMtime
    );
  }

  return { withLocalFile, withImage, readEncoding, isAsIndexed };
}
