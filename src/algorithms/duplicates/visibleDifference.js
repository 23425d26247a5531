import { orientLuma } from '../perceptualHash';
import { computeColorDistance } from '../similarity';
import { computeLocalDifference } from './lumaComparison';

// Each limit lies just above what resizing and JPEG quality 40 do to the photos of the corpus.
const MAX_LOCAL_DIFFERENCE = 48;
const COLOR_NOISE = 0.02;
const MAX_CHANGED_COLOR_SHARE = 0.5;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function hasColorDifference(leftVector, rightVector) {
  const saturation = Math.max(sumValues(leftVector), sumValues(rightVector));
  const maxDistance = COLOR_NOISE + MAX_CHANGED_COLOR_SHARE * saturation;
  return computeColorDistance(leftVector, rightVector) > maxDistance;
}

/** Compares the stored `{ luma, colorVector }` of two matching pictures, to save a decode. */
export function hasFeatureDifference(keptPicture, picture, orientationIndex) {
  const luma = orientationIndex === 0 ? picture.luma : orientLuma(picture.luma, orientationIndex);
  return (
    hasColorDifference(keptPicture.colorVector, picture.colorVector) ||
    computeLocalDifference(keptPicture.luma, luma) > MAX_LOCAL_DIFFERENCE
  );
}
