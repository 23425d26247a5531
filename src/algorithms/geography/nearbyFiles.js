import { getDistanceKm } from './distance';
import { createLocalProjection } from './projection';

const STEP_SIZE = 500;
const BAND_COUNT = 1000;

/**
 * Generator. Returns the `candidates` within `radiusKm` of `center`, nearest first, each with its
 * `distanceKm`. Sorting narrow distance bands one by one lets it yield.
 */
export function* rankByDistance(candidates, center, radiusKm) {
  const bands = [];
  for (let index = 0; index < candidates.length; index += 1) {
    const distanceKm = getDistanceKm(center, candidates[index]);
    if (distanceKm <= radiusKm) {
      const bandIndex = Math.floor(Math.sqrt(distanceKm / radiusKm) * BAND_COUNT);
      bands[bandIndex] ??= [];
      bands[bandIndex].push({ ...candidates[index], distanceKm });
    }
    if (index % STEP_SIZE === 0) {
      yield;
    }
  }
  const matches = [];
  for (const band of bands.filter(Boolean)) {
    band.sort(
      (first, second) => first.distanceKm - second.distanceKm || first.rowId - second.rowId,
    );
    band.forEach((match) => matches.push(match));
    yield;
  }
  return matches;
}

/**
 * Generator. Groups `matches`, nearest first, into `{ x, y, rowIds }` in kilometers from `center`.
 * Square markers of `spacingKm` at these points do not overlap. The first is at the center.
 */
export function* clusterMatches(matches, center, spacingKm) {
  const project = createLocalProjection(center);
  const clusters = [{ x: 0, y: 0, rowIds: [] }];
  for (let index = 0; index < matches.length; index += 1) {
    const { rowId, lat, lon } = matches[index];
    const [x, y] = project([lon, lat]);
    const cluster = clusters.find(
      (candidate) => Math.abs(candidate.x - x) < spacingKm && Math.abs(candidate.y - y) < spacingKm,
    );
    if (cluster) {
      cluster.rowIds.push(rowId);
    } else {
      clusters.push({ x, y, rowIds: [rowId] });
    }
    if (index % STEP_SIZE === 0) {
      yield;
    }
  }
  return clusters;
}
