import pLimit from 'p-limit';
import {
  BAND_OVERLAP,
  createPixelComparison,
  VERDICT,
} from '@/algorithms/duplicates/pixels/pixelComparison';
import {
  BYTES_PER_PIXEL,
  flattenBand,
  mirrorBand,
  toLumaPlane,
} from '@/algorithms/duplicates/pixels/planes';
import { BLOCK_SIZE } from '@/algorithms/duplicates/pixels/quantization';
import { hasStamp, STAMP_ROW_COUNT } from '@/algorithms/duplicates/pixels/textDetection';
import { getTransferTimeout } from '@/core/timeouts';
import { createFileReader } from '@/formats/byteReader';
import { HEADER_BYTES } from '@/formats/limits';
import { computeScale, toUprightLayout, transformLayout } from './pictureGeometry';
import { readQuantizationTables } from './quantizationTables';

const BAND_PIXEL_COUNT = 1_000_000;
/** The native decoder holds the whole picture in memory. */
const MAX_PIXEL_COUNT = 50_000_000;
/** A stamp is looked for in this share of the rows at the top and at the bottom. */
const STAMP_MARGIN_SHARE = 0.12;
/** A stamp that the copy is too small to show is looked for at up to this many times its size. */
const MAX_STAMP_SCALE = 2;

/**
 * Returns `comparePixels(pair, signal)`, which decodes both files of a result of orderPair at the
 * size of the second. It resolves with a VERDICT, or with null when a file has changed since it was
 * indexed, because the verdict is stored under the indexed hashes.
 */
export function createPixelComparer({
  appStorage,
  fileSystem,
  imageProcessor,
  scheduler,
  sources,
}) {
  // A native decode can hold 8 bytes a pixel, so only one runs at a time.
  const limitDecodes = pLimit(1);

  function withTimeout(file, promise) {
    return scheduler.withTimeout(promise, getTransferTimeout(file.sizeBytes));
  }

  /** Resolves with the result of `handleUri(uri)`, where `uri` is a temporary file of RGBA bytes. */
  async function withDecodedPixels(file, { width, height, rotation }, handleUri) {
    const uri = sources.getEntryUri(file);
    await withTimeout(file, fileSystem.prepareRead(uri));
    const options = { uri, width, height, rotation, mode: 'stretch', format: 'rgba' };
    const image = await limitDecodes(() => withTimeout(file, imageProcessor.resizeImage(options)));
    try {
      return await handleUri(image.uri);
    } finally {
      await appStorage.deleteEntry(image.uri);
    }
  }

  async function readPicture(file, transform = { rotation: 0, isMirrored: false }) {
    if (file.format !== 'jpeg') {
      return { isLossless: file.isLossless, jpeg: null };
    }
    const readRange = (position, length) =>
      withTimeout(file, fileSystem.readRange(sources.getEntryUri(file), position, length));
    const header = await readRange(0, HEADER_BYTES);
    const reader = createFileReader({ readRange, sizeBytes: file.sizeBytes, header });
    const tables = await readQuantizationTables(reader);
    const jpeg = tables && transformLayout(toUprightLayout(file, tables), file, transform);
    return { isLossless: false, jpeg };
  }

  async function readBand(uri, { width, top, height, hasAlpha, isMirrored, signal }) {
    const rowLength = width * BYTES_PER_PIXEL;
    const pixels = await fileSystem.readRange(uri, top * rowLength, height * rowLength);
    const band = { pixels, width, height };
    if (hasAlpha) {
      await scheduler.run(flattenBand(band), { signal });
    }
    if (isMirrored) {
      await scheduler.run(mirrorBand(band), { signal });
    }
    return band;
  }

  async function compareBands({ first, second, transform }, { uris, scale, signal }) {
    const { width, height } = second;
    const pictures = await Promise.all([readPicture(first, transform), readPicture(second)]);
    const comparison = createPixelComparison(...pictures, { width, height, scale });
    const bandHeight = BLOCK_SIZE * Math.ceil(BAND_PIXEL_COUNT / width / BLOCK_SIZE);
    for (let top = 0; top === 0 || top + BAND_OVERLAP < height; top += bandHeight) {
      const area = {
        width,
        top,
        height: Math.min(bandHeight + BAND_OVERLAP, height - top),
        signal,
      };
      const bands = await Promise.all([
        readBand(uris[0], { ...area, hasAlpha: first.hasAlpha, isMirrored: transform.isMirrored }),
        readBand(uris[1], { ...area, hasAlpha: second.hasAlpha, isMirrored: false }),
      ]);
      if (!(await scheduler.run(comparison.compareBands(...bands), { signal }))) {
        return VERDICT.different;
      }
    }
    return comparison.getVerdict();
  }

  async function compareDecodedPixels(pair, { uris, scale, signal }) {
    if (scale === 1 && !pair.transform.isMirrored) {
      const [firstHash, secondHash] = await Promise.all(
        uris.map((uri) => fileSystem.hashFile(uri)),
      );
      if (firstHash === secondHash) {
        return VERDICT.equal;
      }
      if (pair.first.isLossless && pair.second.isLossless) {
        return VERDICT.different;
      }
    }
    return compareBands(pair, { uris, scale, signal });
  }

  async function hasStampInMargins(uri, { width, height, hasAlpha, signal }) {
    const marginHeight = Math.min(
      height,
      Math.ceil(STAMP_MARGIN_SHARE * height) + STAMP_ROW_COUNT / 2,
    );
    const bandHeight = Math.ceil(BAND_PIXEL_COUNT / width);
    for (const marginTop of [0, height - marginHeight]) {
      for (let offset = 0; offset < marginHeight; offset += bandHeight) {
        const band = await readBand(uri, {
          width,
          top: marginTop + offset,
          height: Math.min(bandHeight + STAMP_ROW_COUNT, marginHeight - offset),
          hasAlpha,
          signal,
        });
        const luma = await scheduler.run(toLumaPlane(band), { signal });
        if (await scheduler.run(hasStamp(luma), { signal })) {
          return true;
        }
      }
    }
    return false;
  }

  /** Resolves with whether `verdict` names a copy whose source has a timestamp or a caption. */
  async function isSourceStamped({ first, second }, { verdict, scale, signal }) {
    const file = { [VERDICT.firstIsCopy]: second, [VERDICT.secondIsCopy]: first }[verdict];
    if (!file) {
      return false;
    }
    const factor = Math.min(
      1,
      MAX_STAMP_SCALE / scale,
      Math.sqrt(MAX_PIXEL_COUNT / (file.width * file.height)),
    );
    const size = {
      width: Math.round(factor * file.width),
      height: Math.round(factor * file.height),
    };
    return withDecodedPixels(file, size, (uri) =>
      hasStampInMargins(uri, { ...size, hasAlpha: file.hasAlpha, signal }),
    );
  }

  /** The index holds a measured size where the provider reports none. */
  async function isAsIndexed(file) {
    const entry = await withTimeout(file, fileSystem.statFile(sources.getEntryUri(file)));
    return (
      (entry.sizeBytes || file.sizeBytes) === file.sizeBytes && entry.mtime === file.providerMtime
    );
  }

  return async function comparePixels(pair, signal) {
    const { first, second, transform } = pair;
    const { width, height } = second;
    const scale = computeScale(pair);
    if (scale === null) {
      return VERDICT.different;
    }
    if (width * height > MAX_PIXEL_COUNT) {
      return VERDICT.alike;
    }
    const verdict = await withDecodedPixels(first, { width, height, ...transform }, (firstUri) =>
      withDecodedPixels(second, { width, height }, (secondUri) =>
        compareDecodedPixels(pair, { uris: [firstUri, secondUri], scale, signal }),
      ),
    );
    const isStamped = await isSourceStamped(pair, { verdict, scale, signal });
    if (!(await isAsIndexed(first)) || !(await isAsIndexed(second))) {
      return null;
    }
    return isStamped ? VERDICT.document : verdict;
  };
}
