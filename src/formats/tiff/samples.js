import { CodedError } from '@/core/errors';
import { PHOTOMETRIC } from './tags';

const UNSIGNED_INTEGER = 1;
const HORIZONTAL_DIFFERENCING = 2;
const ASSOCIATED_ALPHA = 1;
const UNASSOCIATED_ALPHA = 2;
const COLOR_SAMPLE_COUNTS = new Map([
  [PHOTOMETRIC.whiteIsZero, 1],
  [PHOTOMETRIC.blackIsZero, 1],
  [PHOTOMETRIC.palette, 1],
  [PHOTOMETRIC.rgb, 3],
  [PHOTOMETRIC.cmyk, 4],
]);

export function assertSupportedSamples({
  photometric,
  bitsPerSample,
  samplesPerPixel,
  sampleFormat,
}) {
  const isSupported =
    samplesPerPixel >= COLOR_SAMPLE_COUNTS.get(photometric) &&
    sampleFormat === UNSIGNED_INTEGER &&
    [1, 2, 4, 8, 16].includes(bitsPerSample);
  if (!isSupported) {
    const details = `photometric ${photometric}, bitsPerSample ${bitsPerSample}, sampleFormat ${sampleFormat}`;
    throw new CodedError('DECODE_FAILED', `A TIFF with ${details} is not supported`);
  }
}

/** Returns how many samples of a pixel are color, and how many are used: color and then alpha. */
export function countSamples({ photometric, samplesPerPixel, extraSampleType }) {
  const colorSampleCount = COLOR_SAMPLE_COUNTS.get(photometric);
  const hasAlpha =
    samplesPerPixel > colorSampleCount &&
    [ASSOCIATED_ALPHA, UNASSOCIATED_ALPHA].includes(extraSampleType);
  return { colorSampleCount, usedSampleCount: colorSampleCount + (hasAlpha ? 1 : 0) };
}

/** Replaces the differences in `row` with the samples that they encode. */
export function undoPrediction(
  row,
  { predictor, bitsPerSample, blockSampleCount, isLittleEndian },
) {
  if (predictor !== HORIZONTAL_DIFFERENCING) {
    return;
  }
  if (bitsPerSample === 8) {
    for (let offset = blockSampleCount; offset < row.length; offset += 1) {
      row[offset] += row[offset - blockSampleCount];
    }
    return;
  }
  const pixelLength = 2 * blockSampleCount;
  const toHighByte = isLittleEndian ? 1 : -1;
  for (let low = pixelLength + (isLittleEndian ? 0 : 1); low < row.length; low += 2) {
    const lowSum = row[low] + row[low - pixelLength];
    row[low] = lowSum;
    row[low + toHighByte] += row[low + toHighByte - pixelLength] + (lowSum >> 8);
  }
}

/** Returns a function that reads sample `index` of a row as a value from 0 to 255. */
export function createSampleReader({ bitsPerSample, isLittleEndian }) {
  if (bitsPerSample === 8) {
    return (row, index) => row[index];
  }
  if (bitsPerSample === 16) {
    const highByteOffset = isLittleEndian ? 1 : 0;
    return (row, index) => row[2 * index + highByteOffset];
  }
  const maxValue = 2 ** bitsPerSample - 1;
  return (row, index) => {
    const bitOffset = index * bitsPerSample;
    const value = (row[bitOffset >> 3] >> (8 - bitsPerSample - (bitOffset & 7))) & maxValue;
    return (value * 255) / maxValue;
  };
}

function createOpaqueChannelReader({ photometric, bitsPerSample, colorMap }) {
  const colorCount = 2 ** bitsPerSample;
  switch (photometric) {
    case PHOTOMETRIC.whiteIsZero:
      return (samples, offset) => 255 - samples[offset];
    case PHOTOMETRIC.blackIsZero:
      return (samples, offset) => samples[offset];
    case PHOTOMETRIC.palette:
      return (samples, offset, channel) =>
        colorMap[channel * colorCount + (samples[offset] * (colorCount - 1)) / 255] >> 8;
    case PHOTOMETRIC.cmyk:
      return (samples, offset, channel) =>
        ((255 - samples[offset + channel]) * (255 - samples[offset + 3])) / 255;
    default:
      return (samples, offset, channel) => samples[offset + channel];
  }
}

/** Returns a function that gives red, green or blue of the pixel at `offset`, on a white ground. */
export function createChannelReader(layout) {
  const readChannel = createOpaqueChannelReader(layout);
  const { colorSampleCount, usedSampleCount } = countSamples(layout);
  if (usedSampleCount === colorSampleCount) {
    return readChannel;
  }
  const isPremultiplied = layout.extraSampleType === ASSOCIATED_ALPHA;
  return (samples, offset, channel) => {
    const alpha = samples[offset + colorSampleCount];
    const value = readChannel(samples, offset, channel) * (isPremultiplied ? 1 : alpha / 255);
    return Math.min(255, value + 255 - alpha);
  };
}
