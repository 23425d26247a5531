import { readUint } from '../bytes';
import { MARKER } from '../containers/jpegSegments';

const COEFFICIENT_COUNT = 64;
/** The luminance table of ITU-T T.81 annex K, which libjpeg scales. Only its values matter here. */
const STANDARD_STEPS = [
  ...[16, 11, 10, 16, 24, 40, 51, 61, 12, 12, 14, 19, 26, 58, 60, 55],
  ...[14, 13, 16, 24, 40, 57, 69, 56, 14, 17, 22, 29, 51, 87, 80, 62],
  ...[18, 22, 37, 56, 68, 109, 103, 77, 24, 35, 55, 64, 81, 104, 113, 92],
  ...[49, 64, 78, 87, 103, 121, 120, 101, 72, 92, 95, 98, 112, 100, 103, 99],
];

function computeStepSum(quality) {
  const percent = quality < 50 ? Math.floor(5000 / quality) : 200 - 2 * quality;
  return STANDARD_STEPS.reduce(
    (sum, step) => sum + Math.min(255, Math.max(1, Math.floor((step * percent + 50) / 100))),
    0,
  );
}

/** The sum of libjpeg's luminance table, for the qualities from 1 to 100. It falls as they rise. */
const STEP_SUMS = Array.from({ length: 100 }, (_, index) => computeStepSum(index + 1));

/** Returns the sum of table 0 in the payload of a DQT segment, or null when it has other tables. */
function sumLuminanceSteps(payload) {
  let offset = 0;
  while (offset < payload.length) {
    const stepSize = payload[offset] >> 4 === 0 ? 1 : 2;
    const end = offset + 1 + COEFFICIENT_COUNT * stepSize;
    if ((payload[offset] & 15) === 0 && end <= payload.length) {
      let sum = 0;
      for (let stepOffset = offset + 1; stepOffset < end; stepOffset += stepSize) {
        sum += Math.min(255, readUint(payload, stepOffset, stepSize));
      }
      return sum;
    }
    offset = end;
  }
  return null;
}

/** Resolves with the libjpeg quality whose luminance table is as coarse as the file's, or null. */
export async function estimateJpegQuality(reader, segments) {
  for (const { marker, position, length } of segments) {
    const sum =
      marker === MARKER.quantizationTables &&
      sumLuminanceSteps(await reader.read(position, length));
    if (sum) {
      const distances = STEP_SUMS.map((standardSum) => Math.abs(standardSum - sum));
      return distances.indexOf(Math.min(...distances)) + 1;
    }
  }
  return null;
}
