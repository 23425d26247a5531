import { getBoundingBox } from '@/algorithms/geography/distance';
import { clusterMatches, rankByDistance } from '@/algorithms/geography/nearbyFiles';
import { throwIfCancelled } from '@/core/errors';
import { buildSearchCondition } from '@/database/filterCondition';
import { createLocationRepository } from '@/database/locationRepository';
import { createMapLoader } from './createMapLoader';

const MIN_RADIUS_KM = 0.1;
const MAX_RADIUS_KM = 50;
const QUERY_PAGE_SIZE = 5000;

/** The distance between markers on the map, as a share of the radius. */
export const CLUSTER_SPACING_RATIO = 0.45;

export function createLocationService({ database, scheduler, appStorage }) {
  const repository = createLocationRepository(database);

  /** Returns `{ rowId, distanceKm, lat, lon }` of the tiles that match `condition`, nearest first. */
  async function findNearby({ center, radiusKm, condition, signal }) {
    if (!(radiusKm >= MIN_RADIUS_KM && radiusKm <= MAX_RADIUS_KM)) {
      throw new RangeError(
        `radiusKm must be between ${MIN_RADIUS_KM} and ${MAX_RADIUS_KM}, received ${radiusKm}`,
      );
    }
    const box = getBoundingBox(center, radiusKm);
    const candidatesByTile = new Map();
    let page = [];
    do {
      throwIfCancelled(signal);
      const after = page.at(-1);
      page = await repository.findInBox({ box, condition, after, limit: QUERY_PAGE_SIZE });
      for (const { tileRowId, lat, lon } of page) {
        candidatesByTile.set(tileRowId, { rowId: tileRowId, lat, lon });
      }
    } while (page.length === QUERY_PAGE_SIZE);
    const candidates = [...candidatesByTile.values()];
    return scheduler.run(rankByDistance(candidates, center, radiusKm), { signal });
  }

  /** Returns what the map and the grid show together: `{ center, radiusKm, matches, clusters }`. */
  async function findNearbyClusters({ center, radiusKm, scope, filterGroups, signal }) {
    const condition = buildSearchCondition(scope, filterGroups);
    const matches = await findNearby({ center, radiusKm, condition, signal });
    const spacingKm = radiusKm * CLUSTER_SPACING_RATIO;
    const clusters = await scheduler.run(clusterMatches(matches, center, spacingKm), { signal });
    return { center, radiusKm, matches, clusters };
  }

  /** Returns a page of the files in `scope` that have a location, newest first. */
  function getLocatedRowIds(scope, { offset, limit }) {
    return repository.getLocatedRowIds({ condition: buildSearchCondition(scope), offset, limit });
  }

  return {
    findNearby,
    findNearbyClusters,
    getLocatedRowIds,
    ...createMapLoader({ appStorage, scheduler }),
  };
}
