// A picture is `{ orientedHashes, luma }`, as table file_features stores them.

import { HASH_BYTE_COUNT, ORIENTATION_COUNT, orientLuma } from '../perceptualHash';
import { computeHashDistance } from '../similarity';
import { correlateDetails, extractDetail } from './lumaComparison';

export const MAX_HASH_DISTANCES = { near: 6, loose: 12 };
export const MIN_COSINE = 0.95;
const MIN_CORRELATION = 0.8;

/**
 * Returns `matchPicture(picture, hasSimilarEmbedding)` for `level` near or loose, which returns the
 * orientation index in which `picture` is a copy of `keptPicture`, or null. A flat picture matches
 * nothing, so a flat `keptPicture` has no matcher: the result is null.
 */
export function createPictureMatcher(keptPicture, level) {
  const orientationCount = level === 'loose' ? ORIENTATION_COUNT : 1;
  const keptDetail = extractDetail(keptPicture.luma);
  if (keptDetail === null) {
    return null;
  }

  function isCopy({ orientedHashes, luma }, orientationIndex) {
    const hash = orientedHashes.subarray(orientationIndex * HASH_BYTE_COUNT);
    const maxDistance = MAX_HASH_DISTANCES[orientationIndex === 0 ? level : 'near'];
    if (computeHashDistance(keptPicture.orientedHashes, hash) > maxDistance) {
      return false;
    }
    const detail = extractDetail(
      orientationIndex === 0 ? luma : orientLuma(luma, orientationIndex),
    );
    return detail !== null && correlateDetails(keptDetail, detail) >= MIN_CORRELATION;
  }

  return function matchPicture(picture, hasSimilarEmbedding) {
    for (let orientationIndex = 0; orientationIndex < orientationCount; orientationIndex += 1) {
      if (isCopy(picture, orientationIndex)) {
        return orientationIndex;
      }
    }
    return hasSimilarEmbedding && extractDetail(picture.luma) !== null ? 0 : null;
  };
}
