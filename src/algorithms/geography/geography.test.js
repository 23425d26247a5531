import { geoDistance } from 'd3-geo';
import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { EARTH_RADIUS_KM, getBoundingBox, getDistanceKm } from './distance';
import { decodeLine, getTileBounds, encodeLine, getTilesInBox } from './mapTiles';
import { clusterMatches } from './nearbyFiles';

const arbitraryPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('measures the distance that d3 measures', () => {
  const property = fc.property(arbitraryPoint, arbitraryPoint, (first, second) => {
    const expectedKm =
      geoDistance([first.lon, first.lat], [second.lon, second.lat]) * EARTH_RADIUS_KM;
    expect(getDistanceKm(first, second)).toBeCloseTo(expectedKm, 2);
  });

  fc.assert(property, { seed: 1 });
});

test('takes tiles from both sides of the antimeridian', () => {
  const tiles = getTilesInBox(getBoundingBox({ lat: -17, lon: 179.9 }, 50));

  expect(tiles.map((tile) => tile.west)).toEqual([175, -180]);
});

test('takes each tile around a pole once', () => {
  const tiles = getTilesInBox(getBoundingBox({ lat: 90, lon: 0 }, 50));

  expect(new Set(tiles.map((tile) => tile.name)).size).toBe(tiles.length);
});

test('decodes the line that it encoded', () => {
  const tile = getTileBounds(38, 26);
  const line = [
    [14.5, 40.625],
    [14.25, 40.75],
  ];

  expect(decodeLine(encodeLine(line, tile), tile)).toEqual(line);
});

test('clusters files that are closer than the spacing', () => {
  const matches = [0, 0.001, 0.05, 0.051].map((lat, index) => ({ rowId: index + 1, lat, lon: 0 }));

  const clusters = runToCompletion(clusterMatches(matches, { lat: 0, lon: 0 }, 1));

  expect(clusters.map((cluster) => cluster.rowIds)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});
