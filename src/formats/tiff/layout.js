import { CodedError } from '@/core/errors';
import { createCorruptionError } from '../corruption';
import {
  MAX_TIFF_BLOCK_BYTES,
  MAX_TIFF_BLOCK_COUNT,
  MAX_TIFF_JPEG_BLOCK_PIXEL_COUNT,
  MAX_TIFF_PIXEL_COUNT,
} from '../limits';
import { readNumber, readNumbers, readSize, readTagBytes } from './directories';
import { COMPRESSION, PHOTOMETRIC, TAG } from './tags';

const PLANAR = 2;
const MAX_SAMPLES_PER_PIXEL = 16;
const MAX_COLOR_MAP_LENGTH = 3 * 256;
/** An uncompressed strip is often the whole image, so it is read in parts of about this length. */
const UNCOMPRESSED_PART_BYTES = 512 * 1024;

async function readEncoding(directory) {
  const readOrDefault = async (tag, defaultValue) =>
    (await readNumber(directory, tag)) ?? defaultValue;
  const encoding = {
    isLittleEndian: directory.tiff.isLittleEndian,
    compression: await readOrDefault(TAG.compression, COMPRESSION.none),
    photometric: await readOrDefault(TAG.photometricInterpretation, PHOTOMETRIC.whiteIsZero),
    bitsPerSample: await readOrDefault(TAG.bitsPerSample, 1),
    samplesPerPixel: await readOrDefault(TAG.samplesPerPixel, 1),
    isPlanar: (await readNumber(directory, TAG.planarConfiguration)) === PLANAR,
    sampleFormat: await readOrDefault(TAG.sampleFormat, 1),
    extraSampleType: await readOrDefault(TAG.extraSamples, 0),
    predictor: await readOrDefault(TAG.predictor, 1),
    fillOrder: await readOrDefault(TAG.fillOrder, 1),
    t4Options: await readOrDefault(TAG.t4Options, 0),
    colorMap: await readNumbers(directory, TAG.colorMap, MAX_COLOR_MAP_LENGTH),
    jpegTables: await readTagBytes(directory, TAG.jpegTables),
  };
  if (encoding.samplesPerPixel < 1 || encoding.samplesPerPixel > MAX_SAMPLES_PER_PIXEL) {
    throw createCorruptionError(`samplesPerPixel ${encoding.samplesPerPixel} is out of range`);
  }
  // utif2 decodes every JPEG to 8-bit RGB.
  return encoding.compression === COMPRESSION.jpeg
    ? { ...encoding, photometric: PHOTOMETRIC.rgb, bitsPerSample: 8, samplesPerPixel: 3 }
    : encoding;
}

function assertBlocksWithinLimits(layout, blockCount) {
  const { compression, width, height, blockWidth, blockHeight, rowLength } = layout;
  const bufferedRowCount = compression === COMPRESSION.none ? 1 : blockHeight;
  const paddingPixelCount = (blockWidth - width) * height;
  const isTooLarge =
    blockCount > MAX_TIFF_BLOCK_COUNT ||
    paddingPixelCount > MAX_TIFF_PIXEL_COUNT ||
    rowLength * bufferedRowCount > MAX_TIFF_BLOCK_BYTES ||
    (compression === COMPRESSION.jpeg &&
      blockWidth * blockHeight > MAX_TIFF_JPEG_BLOCK_PIXEL_COUNT);
  if (isTooLarge) {
    const message = `${blockCount} blocks of ${blockWidth} by ${blockHeight} exceed a limit`;
    throw new CodedError('DECODE_FAILED', message);
  }
}

function splitUncompressedBlock(block, rowLength) {
  const partRowCount = Math.ceil(UNCOMPRESSED_PART_BYTES / rowLength);
  return Array.from({ length: Math.ceil(block.rowCount / partRowCount) }, (_, index) => {
    const firstRow = index * partRowCount;
    const rowCount = Math.min(partRowCount, block.rowCount - firstRow);
    const position = block.position + firstRow * rowLength;
    return {
      ...block,
      top: block.top + firstRow,
      rowCount,
      position,
      length: rowCount * rowLength,
    };
  });
}

/**
 * Resolves with how the first image of a TIFF is stored. Its `blocks` are strips or tiles, as
 * `{ position, length, left, top, rowCount, plane }`. A decompressed row of a block has `rowLength`
 * bytes: `blockWidth` pixels of `blockSampleCount` samples.
 */
export async function readLayout(directory) {
  const size = await readSize(directory);
  if (!size) {
    throw createCorruptionError('The TIFF has no width or height');
  }
  const { width, height } = size;
  if (width * height > MAX_TIFF_PIXEL_COUNT) {
    const message = `width ${width} by height ${height} exceeds ${MAX_TIFF_PIXEL_COUNT} pixels`;
    const details = { maxMegapixels: MAX_TIFF_PIXEL_COUNT / 1_000_000 };
    throw new CodedError('TIFF_TOO_LARGE', message, { details });
  }
  const encoding = await readEncoding(directory);
  const tileSize = await readSize(directory, TAG.tileWidth, TAG.tileLength);
  const blockWidth = tileSize?.width ?? width;
  const blockHeight =
    tileSize?.height ?? Math.min((await readNumber(directory, TAG.rowsPerStrip)) || height, height);
  const blockSampleCount = encoding.isPlanar ? 1 : encoding.samplesPerPixel;
  const rowLength = Math.ceil((blockWidth * blockSampleCount * encoding.bitsPerSample) / 8);

  const columnCount = Math.ceil(width / blockWidth);
  const planeBlockCount = columnCount * Math.ceil(height / blockHeight);
  const blockCount = planeBlockCount * (encoding.samplesPerPixel / blockSampleCount);
  const isCompressed = encoding.compression !== COMPRESSION.none;
  assertBlocksWithinLimits(
    { ...encoding, ...size, blockWidth, blockHeight, rowLength },
    blockCount,
  );

  const positions = await readNumbers(
    directory,
    tileSize ? TAG.tileOffsets : TAG.stripOffsets,
    blockCount,
  );
  const lengths = await readNumbers(
    directory,
    tileSize ? TAG.tileByteCounts : TAG.stripByteCounts,
    blockCount,
  );
  if (positions.length < blockCount || rowLength === 0) {
    throw createCorruptionError(`The TIFF locates ${positions.length} of ${blockCount} blocks`);
  }
  const blocks = positions.flatMap((position, index) => {
    const top = Math.floor((index % planeBlockCount) / columnCount) * blockHeight;
    const block = {
      position,
      length: lengths[index],
      left: (index % columnCount) * blockWidth,
      top,
      rowCount: Math.min(blockHeight, height - top),
      plane: Math.floor(index / planeBlockCount),
    };
    return isCompressed ? block : splitUncompressedBlock(block, rowLength);
  });
  const { sizeBytes } = directory.tiff.reader;
  if (
    !blocks.every(
      ({ position, length }) => length <= MAX_TIFF_BLOCK_BYTES && position + length <= sizeBytes,
    )
  ) {
    throw createCorruptionError(`A TIFF block exceeds sizeBytes ${sizeBytes}`);
  }
  return {
    ...encoding,
    width,
    height,
    blockWidth,
    blockHeight,
    blockSampleCount,
    rowLength,
    blocks,
  };
}
