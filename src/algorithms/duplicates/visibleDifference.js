import { orientLuma } from '../perceptualHash';
import { computeLocalDifference } from './lumaComparison';

// Each limit lies just above what resizing and JPEG quality 40 do to the photos of the corpus.
const MAX_LOCAL_DIFFERENCE = 20;
const COLOR_NOISE = 0.02;
const MAX_CHANGED_COLOR_SHARE = 0.5;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Only the totals are compared, because resizing moves colors between neighboring hue bins. */
function hasSaturationDifference(leftVector, rightVector) {
  const [left, right] = [sumValues(leftVector), sumValues(rightVector)];
  return Math.abs(left - right) > COLOR_NOISE + MAX_CHANGED_COLOR_SHARE * Math.max(left, right);
}

/** Compares the stored `{ luma, colorVector }` of two matching pictures, to save a decode. */
export function hasFeatureDifference(keptPicture, picture, orientationIndex) {
  const luma = orientationIndex === 0 ? picture.luma : orientLuma(picture.luma, orientationIndex);
  return (
    hasSaturationDifference(keptPicture.colorVector, picture.colorVector) ||
    computeLocalDifference(keptPicture.luma, luma) > MAX_LOCAL_DIFFERENCE
  );
}
