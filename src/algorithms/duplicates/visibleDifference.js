import { orientLuma } from '../perceptualHash';
import { computeColorDistance } from '../similarity';
import { computeLocalDifference } from './lumaComparison';

/** The side, in pixels, of the sample that hasSampleDifference compares. */
export const DIFFERENCE_SAMPLE_SIZE = 64;

// Each limit lies just above what resizing and JPEG quality 40 do to the photos of the corpus.
const MAX_LOCAL_DIFFERENCE = 20;
const MAX_PLANE_DIFFERENCES = [8, 24, 24];
const COLOR_NOISE = 0.02;
const MAX_CHANGED_COLOR_SHARE = 0.5;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function hasColorDifference(leftVector, rightVector) {
  const saturation = Math.max(sumValues(leftVector), sumValues(rightVector));
  const maxDistance = COLOR_NOISE + MAX_CHANGED_COLOR_SHARE * saturation;
  return computeColorDistance(leftVector, rightVector) > maxDistance;
}

/** Compares the stored `{ luma, colorVector }` of two matching pictures. */
export function hasFeatureDifference(keptPicture, picture, orientationIndex) {
  const luma = orientationIndex === 0 ? picture.luma : orientLuma(picture.luma, orientationIndex);
  return (
    hasColorDifference(keptPicture.colorVector, picture.colorVector) ||
    computeLocalDifference(keptPicture.luma, luma) > MAX_LOCAL_DIFFERENCE
  );
}

/** Returns the Y, Cb and Cr planes of RGBA `pixels`, as JPEG defines them. */
export function toColorPlanes(pixels) {
  const pixelCount = pixels.length / 4;
  const [lumas, blues, reds] = [0, 1, 2].map(() => new Uint8ClampedArray(pixelCount));
  for (let index = 0; index < pixelCount; index += 1) {
    const red = pixels[4 * index];
    const blue = pixels[4 * index + 2];
    const luma = 0.299 * red + 0.587 * pixels[4 * index + 1] + 0.114 * blue;
    lumas[index] = luma;
    blues[index] = 128 + 0.564 * (blue - luma);
    reds[index] = 128 + 0.713 * (red - luma);
  }
  return [lumas, blues, reds];
}

function hasPlaneDifference(leftPlane, rightPlane, maxDifference) {
  for (let index = 0; index < leftPlane.length; index += 1) {
    const difference = leftPlane[index] - rightPlane[index];
    if (difference > maxDifference || -difference > maxDifference) {
      return true;
    }
  }
  return false;
}

/** Compares two results of toColorPlanes. It sees a blink or a digit that 16×16 cells hide. */
export function hasSampleDifference(keptPlanes, planes, orientationIndex) {
  return planes.some((plane, planeIndex) =>
    hasPlaneDifference(
      keptPlanes[planeIndex],
      orientationIndex === 0 ? plane : orientLuma(plane, orientationIndex),
      MAX_PLANE_DIFFERENCES[planeIndex],
    ),
  );
}
