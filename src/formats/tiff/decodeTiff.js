import { createFileReader, createMemoryReader } from '../byteReader';
import { hasSignature } from '../bytes';
import { readJpegSegments } from '../containers/jpegSegments';
import { createCorruptionError } from '../corruption';
import { applyOrientation, getPixelSteps } from '../orientation';
import { decompressBlock } from './decompress';
import { readFirstDirectory, readTagBytes } from './directories';
import { readLayout } from './layout';
import {
  assertSupportedSamples,
  countSamples,
  createChannelReader,
  createSampleReader,
  undoPrediction,
} from './samples';
import { COMPRESSION, TAG } from './tags';

const BATCH_BYTES = 1024 * 1024;
const MAX_JPEG_PADDING_ROWS = 16;
const ICC_COLOR_SPACE_OFFSET = 16;

/** Groups neighboring blocks, so that one range read fetches each group. */
function groupBlocks(blocks) {
  const batches = [];
  for (const block of blocks) {
    const batch = batches[batches.length - 1];
    const end = block.position + block.length;
    if (batch && block.position >= batch.end && end - batch.start <= BATCH_BYTES) {
      batch.end = end;
      batch.blocks.push(block);
    } else {
      batches.push({ start: block.position, end, blocks: [block] });
    }
  }
  return batches;
}

/** Keeps every `step`-th pixel of every `step`-th row, as 8-bit samples. */
function createSubsampler(layout, step) {
  const { blockWidth, blockSampleCount, rowLength } = layout;
  const width = Math.ceil(layout.width / step);
  const height = Math.ceil(layout.height / step);
  const { usedSampleCount } = countSamples(layout);
  const samples = new Uint8Array(width * height * usedSampleCount);
  const readSample = createSampleReader(layout);
  const roundUpToStep = (value) => Math.ceil(value / step) * step;

  function addRow(row, y, { left, plane }) {
    undoPrediction(row, layout);
    const right = Math.min(left + blockWidth, layout.width);
    const sampleCount = Math.min(blockSampleCount, usedSampleCount - plane);
    for (let x = roundUpToStep(left); x < right; x += step) {
      const offset = ((y / step) * width + x / step) * usedSampleCount + plane;
      for (let index = 0; index < sampleCount; index += 1) {
        samples[offset + index] = readSample(row, (x - left) * blockSampleCount + index);
      }
    }
  }

  function* addBatch(bytes, { start, blocks }) {
    for (const block of blocks) {
      const { position, length, top, rowCount } = block;
      const input = bytes.subarray(position - start, position - start + length);
      const rows = yield* decompressBlock(input, layout, rowCount);
      for (let y = roundUpToStep(top); y < top + rowCount; y += step) {
        addRow(rows.subarray((y - top) * rowLength, (y - top + 1) * rowLength), y, block);
        yield;
      }
    }
  }

  const isNeeded = ({ top, rowCount, plane }) =>
    roundUpToStep(top) < top + rowCount && plane < usedSampleCount;
  return { width, height, samples, usedSampleCount, isNeeded, addBatch };
}

function* convertToUprightRgb(subsampler, layout, orientation) {
  const { width, height, samples, usedSampleCount } = subsampler;
  const pixels = new Uint8Array(width * height * 3);
  const readChannel = createChannelReader(layout);
  const { origin, columnStep, rowStep } = getPixelSteps(subsampler, orientation);

  function convertRow(y) {
    for (let x = 0; x < width; x += 1) {
      const sampleOffset = (y * width + x) * usedSampleCount;
      const pixelOffset = (origin + y * rowStep + x * columnStep) * 3;
      pixels[pixelOffset] = readChannel(samples, sampleOffset, 0);
      pixels[pixelOffset + 1] = readChannel(samples, sampleOffset, 1);
      pixels[pixelOffset + 2] = readChannel(samples, sampleOffset, 2);
    }
  }

  for (let y = 0; y < height; y += 1) {
    convertRow(y);
    yield;
  }
  return { ...applyOrientation(subsampler, orientation), pixels };
}

/** utif2 allocates whatever size the frame header of a JPEG block claims. */
async function assertJpegBlockSizes(bytes, { start, blocks }, { blockWidth, blockHeight }) {
  for (const { position, length } of blocks) {
    const frame = await readJpegSegments(createMemoryReader(bytes).slice(position - start, length));
    if (frame.width !== blockWidth || frame.height > blockHeight + MAX_JPEG_PADDING_ROWS) {
      throw createCorruptionError(
        `A JPEG block of ${blockWidth} by ${blockHeight} claims ${frame.width} by ${frame.height}`,
      );
    }
  }
}

/** A gray or CMYK profile does not describe the converted pixels. */
async function readRgbProfile(directory) {
  const profile = await readTagBytes(directory, TAG.iccProfile);
  return profile && hasSignature(profile, 'RGB ', ICC_COLOR_SPACE_OFFSET) ? profile : null;
}

/**
 * Decodes the first image of a TIFF to upright RGB `{ width, height, pixels, iccProfile }`,
 * subsampled to at most `maxSize` pixels a side. It holds one batch of strips at a time.
 * `runComputation` runs a generator. Rejects with TIFF_TOO_LARGE, CORRUPT_FILE or DECODE_FAILED.
 */
export async function decodeTiff(input, { maxSize, orientation, runComputation }) {
  const directory = await readFirstDirectory(createFileReader(input));
  const layout = await readLayout(directory);
  assertSupportedSamples(layout);
  const subsampler = createSubsampler(
    layout,
    Math.ceil(Math.max(layout.width, layout.height) / maxSize),
  );
  for (const batch of groupBlocks(layout.blocks.filter(subsampler.isNeeded))) {
    const bytes = await input.readRange(batch.start, batch.end - batch.start);
    if (bytes.length < batch.end - batch.start) {
      throw createCorruptionError(`The TIFF ends before position ${batch.end}`);
    }
    if (layout.compression === COMPRESSION.jpeg) {
      await assertJpegBlockSizes(bytes, batch, layout);
    }
    await runComputation(subsampler.addBatch(bytes, batch));
  }
  const image = await runComputation(convertToUprightRgb(subsampler, layout, orientation));
  return { ...image, iccProfile: await readRgbProfile(directory) };
}
