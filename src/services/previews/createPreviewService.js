import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { encodePng } from '@/formats/encodePng';
import { assertJpegIsComplete } from '@/formats/jpeg/completeness';
import { HEADER_BYTES } from '@/formats/limits';
import { extractPreview } from '@/formats/raw/extractPreview';
import { decodeTiff } from '@/formats/tiff/decodeTiff';
import { createViewerCopyCache } from './viewerCopyCache';

const JPEG_QUALITY = 85;
const VIEWER_SIZE = 2560;
/** TIFF is subsampled to this multiple of the requested size; the resizer then smooths it. */
const TIFF_OVERSAMPLING = 3;

/** Turns any supported file into something that the platform's decoders can show. */
export function createPreviewService({
  appStorage,
  fileSystem,
  hasher,
  imageProcessor,
  keyValueStorage,
  scheduler,
  sources,
}) {
  const viewerCopies = createViewerCopyCache({ appStorage, fileSystem, hasher, keyValueStorage });
  // Decoding shares one thread, so a second file at once would only double the memory.
  const limitDecoding = pLimit(1);

  function needsTiffDecoding(file) {
    return file.format === 'tiff' && !imageProcessor.canDecodeTiff;
  }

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

  async function resizeAndDelete(temporaryUri, maxSize) {
    try {
      return await resizeImage(temporaryUri, maxSize);
    } finally {
      await appStorage.deleteEntry(temporaryUri);
    }
  }

  async function writeTemporaryFile(bytes, extension) {
    const uri = `${appStorage.cacheDirectoryUri}/${uuid.v4()}.${extension}`;
    await appStorage.writeFile(uri, bytes);
    return uri;
  }

  function createRangeReader(uri) {
    return (position, length) => fileSystem.readRange(uri, position, length);
  }

  async function openInput({ uri, sizeBytes, name }) {
    const readRange = createRangeReader(uri);
    return { readRange, sizeBytes, fileName: name, header: await readRange(0, HEADER_BYTES) };
  }

  /** Resolves with the URI of a temporary JPEG, or null when the RAW file embeds none. */
  async function writeRawPreview(file, minSize) {
    const jpeg = await extractPreview(await openInput(file), {
      minSize,
      orientation: file.orientation,
    });
    return jpeg && writeTemporaryFile(jpeg, 'jpg');
  }

  async function writeDecodedTiff(file, maxSize) {
    const image = await decodeTiff(await openInput(file), {
      maxSize: Math.min(maxSize * TIFF_OVERSAMPLING, VIEWER_SIZE),
      orientation: file.orientation,
      runComputation: scheduler.run,
    });
    return writeTemporaryFile(await scheduler.run(encodePng(image)), 'png');
  }

  /**
   * Resolves with the URI of a temporary image to resize, or null when the resizer reads `file`.
   */
  async function writeIntermediateImage(file, maxSize) {
    if (file.mediaType === 'video') {
      return (await imageProcessor.extractVideoFrame(file.uri)).uri;
    }
    if (file.isRaw) {
      return writeRawPreview(file, maxSize);
    }
    return needsTiffDecoding(file) ? limitDecoding(() => writeDecodedTiff(file, maxSize)) : null;
  }

  /**
   * Resolves with `{ uri, width, height }` of a temporary upright JPEG of at most `maxSize` pixels
   * a side, which the caller moves or deletes. `file` has `uri`, `name`, `sizeBytes` and the fields
   * of readMediaInfo. Rejects with TIFF_TOO_LARGE, DECODE_FAILED, or as readMediaInfo does.
   */
  async function renderImage(file, maxSize) {
    await fileSystem.prepareRead(file.uri);
    if (file.lacksEndMarker) {
      await limitDecoding(() =>
        assertJpegIsComplete({
          readRange: createRangeReader(file.uri),
          sizeBytes: file.sizeBytes,
          runComputation: scheduler.run,
        }),
      );
    }
    const temporaryUri = await writeIntermediateImage(file, maxSize);
    return temporaryUri ? resizeAndDelete(temporaryUri, maxSize) : resizeImage(file.uri, maxSize);
  }

  /** A RAW preview is kept at its full size, for zooming. */
  async function writeViewerCopy(indexedFile) {
    const file = { ...indexedFile, uri: sources.getEntryUri(indexedFile) };
    const previewUri = file.isRaw ? await writeRawPreview(file, Infinity) : null;
    return previewUri ?? (await renderImage(file, VIEWER_SIZE)).uri;
  }

  /** Resolves with the URI that an image or video view can show for an indexed `file`. */
  async function getViewableUri(file) {
    if (file.isRaw || needsTiffDecoding(file)) {
      const key = JSON.stringify([file.id, file.sizeBytes, file.mtime ?? file.hash]);
      return viewerCopies.getCopy(key, () => writeViewerCopy(file));
    }
    const uri = sources.getEntryUri(file);
    await fileSystem.prepareRead(uri);
    return uri;
  }

  return { renderImage, getViewableUri, deleteViewerCopies: viewerCopies.deleteCopies };
}
