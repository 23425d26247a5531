import { forEachBlock, getSampleStride } from './blockGrid';
import { createCoefficientCounter, isBlockClipped } from './blockStatistics';
import { createChromaCheck } from './chromaCheck';
import { createEncodingCheck } from './encodingCheck';
import { getNoise, getTable } from './quantization';
import { VERDICT } from './verdicts';

/** Two files whose quantization noise is closer than this factor are equally compressed. */
const MIN_NOISE_RATIO = 1.1;
/** From this factor on, an original is no near encoding of its more compressed copy. */
const DISTINCT_NOISE_RATIO = 1.5;

/** Finds which of two pictures of `size`, if either, is a JPEG that was encoded from the other. */
export function createRecompressionCheck(pictures, size) {
  const stride = getSampleStride(size);
  // From the least to the most compressed.
  const jpegSides = pictures
    .map((picture, index) => ({ picture, index, other: pictures[1 - index] }))
    .filter(({ picture }) => picture.jpeg)
    .map((side) => ({
      ...side,
      noise: getNoise(side.picture, 0),
      counter: createCoefficientCounter(getTable(side.picture, 0), side.other.jpeg?.tables[0]),
      chromaCheck: createChromaCheck(side.picture.jpeg, size),
      verdict: [VERDICT.firstIsCopy, VERDICT.secondIsCopy][side.index],
    }))
    .sort((left, right) => left.noise - right.noise);
  const [finer, coarser] = [jpegSides.at(-2), jpegSides.at(-1)];
  const encodingCheck =
    coarser && createEncodingCheck(getTable(coarser.picture, 0), getTable(coarser.other, 0));

  /** A computation that adds the same band of both pictures, each as `{ band, planes }`. */
  function* addBands(...sides) {
    for (const { picture, index, counter, chromaCheck } of jpegSides) {
      const [copy, source] = [sides[index], sides[1 - index]];
      yield* forEachBlock(copy.band, { ...picture.jpeg, stride }, (start) =>
        counter.addBlock(source.planes[0], start, copy.planes[0], start, {
          isClipped: isBlockClipped(copy.band, start),
        }),
      );
      yield* chromaCheck.addBands(source, copy);
      if (index === coarser.index) {
        yield* forEachBlock(copy.band, picture.jpeg, (start) =>
          encodingCheck.addBlock(source, copy, start),
        );
      }
    }
  }

  /** Returns whether the other picture can have been made from the `coarser` JPEG. */
  function mayBeOriginal({ counter, noise, other }) {
    if (finer) {
      return noise >= DISTINCT_NOISE_RATIO * finer.noise && finer.counter.isNearEncoding();
    }
    // A HEIC, WebP or AVIF that was converted from the JPEG at a high quality has its quantization.
    // At a lower quality, it is over half a step away from the JPEG.
    return !other.isLossless && (counter.isQuantizationInherited() || !counter.isExactEncoding());
  }

  /** Returns the side that the luma shows to be a copy of the other, or null. */
  function findCopySide() {
    if (!coarser || encodingCheck.hasOwnContent()) {
      return null;
    }
    // The frames of a time-lapse and the variants of one picture come from one encoder.
    if (finer && coarser.noise < MIN_NOISE_RATIO * finer.noise) {
      return null;
    }
    // A file that was saved again at a higher quality has gained nothing.
    if (finer?.counter.isExactEncoding()) {
      return finer;
    }
    return mayBeOriginal(coarser) || coarser.counter.hasOwnDetail() ? null : coarser;
  }

  function getVerdict() {
    const copySide = findCopySide();
    return copySide && !copySide.chromaCheck.hasOwnContent() ? copySide.verdict : VERDICT.alike;
  }

  return { addBands, getVerdict };
}
