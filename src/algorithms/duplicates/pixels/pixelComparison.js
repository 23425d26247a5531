import {
  createBackgroundCounter,
  createCoefficientCounter,
  isBlockClipped,
} from './blockStatistics';
import { createEncodingCheck } from './encodingCheck';
import { hasLocalDifference, hasMeanDifference } from './localDifference';
import { createOutlierCheck } from './outlierCheck';
import { toColorPlanes } from './planes';
import { BLOCK_LENGTH, BLOCK_SIZE, estimateNoise, transformBlock } from './quantization';
import { alignBlock, fitResamplingWeights } from './resamplingModel';
import { countPrintedCells } from './textDetection';

/** What the pixels of two files show. The first has at least as many pixels as the second. */
export const VERDICT = {
  equal: 'equal',
  different: 'different',
  /** Alike, but a document or a stamped photo, in which a difference below the noise can matter. */
  document: 'document',
  /** Alike, but neither is shown to be made from the other. */
  alike: 'alike',
  firstIsCopy: 'firstIsCopy',
  secondIsCopy: 'secondIsCopy',
  /** The second has fine detail that the first lacks in spite of its size. */
  firstIsEnlarged: 'firstIsEnlarged',
};

/** Consecutive bands share this many rows, because the border of a band is not compared. */
export const BAND_OVERLAP = BLOCK_SIZE;

const SAMPLE_BLOCK_COUNT = 400;

/** A document has this many cells of printed lines, and one in every `pixelCount` pixels. */
const MIN_PRINT = { cellCount: 12, pixelCount: 100_000 };

// A 3×3 mean may differ by `levels`, by `deviations` times the quantization noise, and by
// `contrastShare` of the local contrast.
const LUMA_LIMITS = { levels: 1.2, deviations: 4.5, contrastShare: 0.06 };
const CHROMA_LIMITS = { levels: 4, deviations: 5, contrastShare: 0.3 };

/** An enlargement is recognized within wider limits, which never lead to a mark. */
const ENLARGEMENT_LIMIT_FACTOR = 3;

/** A step that is a multiple of the source's step rounds more often by a whole half step. */
const REQUANTIZATION_FACTOR = 1.25;
/** Two files whose quantization noise is closer than this factor are equally compressed. */
const MIN_NOISE_RATIO = 1.1;

/** Stands for the unknown compression of HEIC, WebP and AVIF. */
const DEFAULT_TABLE = new Array(BLOCK_LENGTH).fill(6);

function getTable({ jpeg, isLossless }, planeIndex) {
  return isLossless ? null : (jpeg?.tables[Math.min(planeIndex, 1)] ?? DEFAULT_TABLE);
}

function getNoise(picture, planeIndex) {
  return picture.isLossless ? 0 : estimateNoise(getTable(picture, planeIndex));
}

/** Returns the more compressed JPEG of two pictures, or undefined when neither is one. */
function findCoarserJpeg(pictures) {
  return pictures
    .filter(({ jpeg }) => jpeg)
    .sort((left, right) => getNoise(right, 0) - getNoise(left, 0))[0];
}

/** A computation that calls `visitBlock(start)` for every `stride`-th block of a JPEG's grid. */
function* forEachSampleBlock({ width, height }, { gridLeft = 0, gridTop = 0, stride }, visitBlock) {
  const columnCount = Math.floor((width - gridLeft) / BLOCK_SIZE);
  const blockCount = columnCount * Math.floor((height - gridTop) / BLOCK_SIZE);
  for (let position = 0; position < blockCount; position += stride) {
    const left = gridLeft + (Math.floor(position) % columnCount) * BLOCK_SIZE;
    const top = gridTop + Math.floor(position / columnCount) * BLOCK_SIZE;
    visitBlock(top * width + left);
    yield;
  }
}

/**
 * Compares two pictures that are decoded at the size of the second, `width` × `height`. `scale` is
 * how many times larger the first is. A picture is `{ isLossless, jpeg }`, where `jpeg` is null or
 * `{ tables, gridLeft, gridTop }`: its luma and chroma tables, and where its first block starts.
 */
export function createPixelComparison(first, second, { width, height, scale }) {
  const isResized = scale > 1;
  const stride = Math.max(1, (width * height) / BLOCK_LENGTH / SAMPLE_BLOCK_COUNT);
  const backgrounds = createBackgroundCounter();
  const [firstTable, secondTable] = [first, second].map(({ jpeg }) => jpeg?.tables[0]);
  const firstCounter =
    firstTable && !isResized && createCoefficientCounter(firstTable, secondTable);
  const secondCounter =
    secondTable && createCoefficientCounter(secondTable, isResized ? null : firstTable);
  const coarserJpeg = isResized ? undefined : findCoarserJpeg([first, second]);
  const encodingCheck =
    coarserJpeg &&
    createEncodingCheck(
      getTable(coarserJpeg, 0),
      getTable(coarserJpeg === first ? second : first, 0),
    );
  const outlierCheck = coarserJpeg && createOutlierCheck(getTable(coarserJpeg, 0));
  let isEnlarged = false;
  let printedCellCount = 0;

  function getLimits(planeIndex) {
    const { levels, deviations, contrastShare } = planeIndex === 0 ? LUMA_LIMITS : CHROMA_LIMITS;
    const noise = Math.hypot(getNoise(first, planeIndex) / scale, getNoise(second, planeIndex));
    const factor = isEnlarged ? ENLARGEMENT_LIMIT_FACTOR : 1;
    return {
      meanLimit: 1 + noise / 2,
      noiseLimit: factor * (levels + deviations * noise * (isResized ? 1 : REQUANTIZATION_FACTOR)),
      contrastShare: factor * contrastShare,
    };
  }

  function countCoefficients(counter, { source, copy, weights }) {
    const [sourceLuma, copyLuma] = [source.planes[0], copy.planes[0]];
    const sourceCoefficients = new Float64Array(BLOCK_LENGTH);
    const copyCoefficients = new Float64Array(BLOCK_LENGTH);
    return forEachSampleBlock(copy.band, { ...copy.jpeg, stride }, (start) => {
      const block = weights && alignBlock(sourceLuma, start, weights);
      if (!weights || block) {
        counter.addBlock(
          transformBlock(block ?? sourceLuma, block ? 0 : start, sourceCoefficients),
          transformBlock(copyLuma, start, copyCoefficients),
          { isClipped: isResized || isBlockClipped(copy.band, start) },
        );
      }
    });
  }

  /** A computation that returns whether the two bands, which start at a multiple of 8, are alike. */
  function* compareBands(firstBand, secondBand) {
    const source = { ...first, band: firstBand, planes: yield* toColorPlanes(firstBand) };
    const copy = { ...second, band: secondBand, planes: yield* toColorPlanes(secondBand) };
    const fitPlane = (index) => fitResamplingWeights(source.planes[index], copy.planes[index]);
    const lumaWeights = isResized ? yield* fitPlane(0) : null;

    yield* forEachSampleBlock(firstBand, { stride }, (start) =>
      backgrounds.addBlock(source.planes[0], start),
    );
    if (firstCounter) {
      yield* countCoefficients(firstCounter, { source: copy, copy: source, weights: null });
    }
    if (secondCounter) {
      yield* countCoefficients(secondCounter, { source, copy, weights: lumaWeights });
      isEnlarged ||=
        isResized && (secondCounter.hasOwnDetail() || secondCounter.isQuantizationInherited());
    }
    for (const [index, plane] of source.planes.entries()) {
      // Chroma is resampled by every JPEG encoder that stores it at half size.
      const weights = index === 0 ? lumaWeights : yield* fitPlane(index);
      const limits = { ...getLimits(index), weights };
      if (
        hasMeanDifference(plane, copy.planes[index], limits) ||
        (yield* hasLocalDifference(plane, copy.planes[index], limits))
      ) {
        return false;
      }
    }
    const [finer, coarser] = coarserJpeg === first ? [copy, source] : [source, copy];
    printedCellCount += yield* countPrintedCells(finer.planes[0]);
    if (encodingCheck) {
      yield* forEachSampleBlock(coarser.band, { ...coarser.jpeg, stride: 1 }, (start) => {
        encodingCheck.addBlock(finer, coarser, start);
        outlierCheck.addBlock(finer, coarser, start);
      });
    }
    return true;
  }

  function getSameSizeVerdict() {
    const sides = [
      { counter: firstCounter, noise: getNoise(first, 0), verdict: VERDICT.firstIsCopy },
      { counter: secondCounter, noise: getNoise(second, 0), verdict: VERDICT.secondIsCopy },
    ];
    if (!firstCounter || !secondCounter) {
      const jpegSide = sides.find(({ counter }) => counter);
      return jpegSide && !jpegSide.counter.hasOwnDetail() ? jpegSide.verdict : VERDICT.alike;
    }
    const [finer, coarser] = sides.sort((left, right) => left.noise - right.noise);
    // The frames of a time-lapse and the variants of one picture come from one encoder.
    if (coarser.noise < MIN_NOISE_RATIO * finer.noise) {
      return VERDICT.alike;
    }
    // A file that was saved again at a higher quality has gained nothing.
    if (finer.counter.isExactEncoding()) {
      return finer.verdict;
    }
    return coarser.counter.hasOwnDetail() ? VERDICT.alike : coarser.verdict;
  }

  /** Returns the verdict once all bands were alike. */
  function getVerdict() {
    const minCellCount = Math.max(MIN_PRINT.cellCount, (width * height) / MIN_PRINT.pixelCount);
    if (backgrounds.isDocument() || printedCellCount >= minCellCount) {
      return VERDICT.document;
    }
    if (isEnlarged) {
      return VERDICT.firstIsEnlarged;
    }
    if (!isResized) {
      const hasOwnContent = encodingCheck?.hasOwnContent() || outlierCheck?.hasOutlier();
      return hasOwnContent ? VERDICT.alike : getSameSizeVerdict();
    }
    return secondCounter && !secondCounter.isTooSoft() ? VERDICT.secondIsCopy : VERDICT.alike;
  }

  return { compareBands, getVerdict };
}
