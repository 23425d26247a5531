import { forEachBlock, getSampleStride } from './blockGrid';
import { createBackgroundCounter } from './blockStatistics';
import { hasLocalDifference, hasMeanDifference } from './localDifference';
import { countPrintedCells } from './printDetection';
import { getNoise } from './quantization';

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

/**
 * Checks that two pictures differ nowhere by more than their compression explains, and recognizes
 * documents. Both are decoded at `width` × `height`; `scale` is how many times larger the first is.
 */
export function createLikenessCheck(first, second, { width, height, scale }) {
  const isResized = scale > 1;
  const stride = getSampleStride({ width, height });
  const backgrounds = createBackgroundCounter();
  const isSecondSharper = !isResized && getNoise(second, 0) < getNoise(first, 0);
  let limitFactor = 1;
  let printedCellCount = 0;

  function getLimits(planeIndex) {
    const { levels, deviations, contrastShare } = planeIndex === 0 ? LUMA_LIMITS : CHROMA_LIMITS;
    const noise = Math.hypot(getNoise(first, planeIndex) / scale, getNoise(second, planeIndex));
    const noiseFactor = deviations * (isResized ? 1 : REQUANTIZATION_FACTOR);
    return {
      meanLimit: 1 + noise / 2,
      noiseLimit: limitFactor * (levels + noiseFactor * noise),
      contrastShare: limitFactor * contrastShare,
      // Chroma is resampled by every JPEG encoder that stores it at half size.
      isResampled: isResized || planeIndex > 0,
    };
  }

  function* arePlanesAlike(firstPlane, secondPlane, planeIndex) {
    const limits = getLimits(planeIndex);
    if (hasMeanDifference(firstPlane, secondPlane, limits)) {
      return false;
    }
    if (!(yield* hasLocalDifference(firstPlane, secondPlane, limits))) {
      return true;
    }
    if (!isResized || limitFactor === ENLARGEMENT_LIMIT_FACTOR) {
      return false;
    }
    limitFactor = ENLARGEMENT_LIMIT_FACTOR;
    return !(yield* hasLocalDifference(firstPlane, secondPlane, getLimits(planeIndex)));
  }

  /** A computation that returns whether two bands, each `{ band, planes }`, are alike. */
  function* addBands(firstSide, secondSide) {
    for (const [planeIndex, plane] of firstSide.planes.entries()) {
      if (!(yield* arePlanesAlike(plane, secondSide.planes[planeIndex], planeIndex))) {
        return false;
      }
    }
    yield* forEachBlock(firstSide.band, { stride }, (start) =>
      backgrounds.addBlock(firstSide.planes[0], start),
    );
    printedCellCount += yield* countPrintedCells(
      (isSecondSharper ? secondSide : firstSide).planes[0],
    );
    return true;
  }

  function isDocument() {
    const minCellCount = Math.max(MIN_PRINT.cellCount, (width * height) / MIN_PRINT.pixelCount);
    return backgrounds.isDocument() || printedCellCount >= minCellCount;
  }

  return {
    addBands,
    isDocument,
    /** Whether the pictures are too far apart for anything but a picture and its enlargement. */
    needsEnlargementLimits: () => limitFactor > 1,
  };
}
