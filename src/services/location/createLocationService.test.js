import { geoIdentity, geoPath } from 'd3-geo';
import * as fc from 'fast-check';
import { getDistanceKm } from '@/algorithms/geography/distance';
import { MATCH_ALL } from '@/database/filterCondition';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { MAP_RANGE_KM } from './createMapLoader';

async function launchWithPoints(points) {
  const { services } = await launchServices();
  const files = points.map((point, index) => ({ path: `${index}.jpg`, ...point }));
  const rowIds = await insertFiles(services.database, 'source', files);

  async function findIndexes(center, radiusKm, condition = MATCH_ALL) {
    const matches = await services.location.findNearby({ center, radiusKm, condition });
    return matches.map((match) => match.rowId - rowIds[0]);
  }
  return { findIndexes };
}

async function loadMap(center) {
  const { services } = await launchServices();
  return services.location.loadMap(center);
}

async function measureLandShare(center) {
  const { landPolygons } = await loadMap(center);
  const landArea = geoPath(geoIdentity()).area({ type: 'MultiPolygon', coordinates: landPolygons });
  return landArea / (2 * MAP_RANGE_KM) ** 2;
}

describe('findNearby', () => {
  test('lists the files within the radius, nearest first', async () => {
    const { findIndexes } = await launchWithPoints(
      [0.03, 0.01, 0.06].map((lat) => ({ lat, lon: 10 })),
    );

    expect(await findIndexes({ lat: 0, lon: 10 }, 5)).toEqual([1, 0]);
  });

  test('includes a file at exactly the radius', async () => {
    const [center, point] = [
      { lat: 40, lon: 14 },
      { lat: 40.02, lon: 14 },
    ];
    const { findIndexes } = await launchWithPoints([point]);

    expect(await findIndexes(center, getDistanceKm(center, point))).toEqual([0]);
  });

  test('excludes files without a location', async () => {
    const { findIndexes } = await launchWithPoints([{}]);

    expect(await findIndexes({ lat: 0, lon: 0 }, 50)).toEqual([]);
  });

  test('applies the condition', async () => {
    const center = { lat: 1, lon: 1 };
    const { findIndexes } = await launchWithPoints([100, 800].map((iso) => ({ ...center, iso })));

    expect(await findIndexes(center, 1, { sql: 'iso = ?', parameters: [800] })).toEqual([1]);
  });

  test('returns each of more files at one point than a query page holds', async () => {
    const center = { lat: 1, lon: 1 };
    const { findIndexes } = await launchWithPoints(Array(5001).fill(center));

    expect(await findIndexes(center, 1)).toEqual([...Array(5001).keys()]);
  });

  test.each([0.05, 51, NaN])('refuses radiusKm %d', async (radiusKm) => {
    const { findIndexes } = await launchWithPoints([]);

    await expect(findIndexes({ lat: 0, lon: 0 }, radiusKm)).rejects.toThrow(RangeError);
  });

  test.each([
    ['the antimeridian', [-17.3, -17], fc.oneof(between(179.7, 180), between(-180, -179.7))],
    ['the north pole', [89.4, 90], between(-180, 180)],
    ['the south pole', [-90, -89.4], between(-180, 180)],
  ])('finds what a full scan finds at %s', async (_, latRange, arbitraryLon) => {
    const arbitraryPoint = fc.record({ lat: between(...latRange), lon: arbitraryLon });
    const points = fc.sample(arbitraryPoint, { seed: 1, numRuns: 300 });
    const { findIndexes } = await launchWithPoints(points);

    const property = fc.asyncProperty(
      arbitraryPoint,
      between(0.1, 50),
      async (center, radiusKm) => {
        const expectedIndexes = [...points.keys()].filter(
          (index) => getDistanceKm(center, points[index]) <= radiusKm,
        );
        expect(new Set(await findIndexes(center, radiusKm))).toEqual(new Set(expectedIndexes));
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

/** Evenly spread numbers; fc.double prefers those next to zero. */
function between(minimum, maximum) {
  return fc
    .noBias(fc.nat(1e6))
    .map((step) => Math.min(maximum, minimum + ((maximum - minimum) * step) / 1e6));
}

describe('loadMap', () => {
  test('gives the distance and bearing of the nearest town', async () => {
    const { nearestTown } = await loadMap({ lat: -29.194, lon: 134.755 });

    expect(nearestTown).toEqual({
      name: 'Coober Pedy',
      distanceKm: expect.closeTo(20, 0),
      bearingDegrees: expect.closeTo(0, 0),
    });
  });

  test('has no nearest town in the open ocean', async () => {
    expect((await loadMap({ lat: -45, lon: -130 })).nearestTown).toBeNull();
  });

  test.each([
    ['the Sahara', { lat: 25, lon: 10 }, 1],
    ['Chukotka, across the antimeridian', { lat: 67.2, lon: 179.9 }, 0.95],
    ['the south pole', { lat: -90, lon: 0 }, 1],
    ['the north pole', { lat: 90, lon: 0 }, 0],
  ])('covers %s with its share of land', async (_, center, expectedShare) => {
    expect(await measureLandShare(center)).toBeCloseTo(expectedShare, 0.7);
  });
});
