import { getBoundingBox } from '@/algorithms/geography/distance';
import { decodeLine, decodePoint, getTilesInBox } from '@/algorithms/geography/mapTiles';
import { clipLines, clipRings, createLocalProjection } from '@/algorithms/geography/projection';

/** Half the side of the loaded square: a 50 km radius on the widest map. */
export const MAP_RANGE_KM = 180;

const STEP_SIZE = 1000;

function* mapInSteps(items, transform) {
  const results = [];
  for (let start = 0; start < items.length; start += STEP_SIZE) {
    results.push(...items.slice(start, start + STEP_SIZE).map(transform));
    yield;
  }
  return results;
}

function* projectTile(tile, content, project) {
  function* projectLayer(encodedLines, clip) {
    const lines = [];
    for (const steps of encodedLines) {
      const line = yield* mapInSteps(decodeLine(steps, tile), project);
      lines.push(...clip([line], MAP_RANGE_KM, MAP_RANGE_KM));
    }
    return lines;
  }

  const towns = yield* mapInSteps(content.towns, ([name, tileX, tileY, rank]) => {
    const [x, y] = project(decodePoint(tileX, tileY, tile));
    return { name, x, y, rank };
  });
  return {
    land: yield* projectLayer(content.land, clipRings),
    borders: yield* projectLayer(content.borders, clipLines),
    towns: towns.filter(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) <= MAP_RANGE_KM),
  };
}

function findNearestTown(towns) {
  const getDistance = ({ x, y }) => Math.hypot(x, y);
  const town = towns.reduce(
    (nearest, candidate) => (getDistance(candidate) < getDistance(nearest) ? candidate : nearest),
    towns[0],
  );
  if (!town) {
    return null;
  }
  const bearingDegrees = ((Math.atan2(town.x, -town.y) * 180) / Math.PI + 360) % 360;
  return { name: town.name, distanceKm: getDistance(town), bearingDegrees };
}

export function createMapLoader({ appStorage, scheduler }) {
  const readJson = async (name) => JSON.parse(await appStorage.readAsset(`map/${name}.json`));

  /**
   * Returns the offline map around `center`, in kilometers east and south of it: `landPolygons`
   * (rings by tile), `borders`, `towns` from large to small, and the `nearestTown` or null.
   */
  async function loadMap(center, { signal } = {}) {
    const project = createLocalProjection(center);
    const { tileNames } = await readJson('index');
    const tiles = getTilesInBox(getBoundingBox(center, MAP_RANGE_KM * Math.SQRT2));
    const layers = [];
    for (const tile of tiles.filter(({ name }) => tileNames.includes(name))) {
      const content = await readJson(tile.name);
      layers.push(await scheduler.run(projectTile(tile, content, project), { signal }));
    }
    const towns = layers
      .flatMap((layer) => layer.towns)
      .sort((first, second) => second.rank - first.rank);
    return {
      landPolygons: layers.map((layer) => layer.land),
      borders: layers.flatMap((layer) => layer.borders),
      towns,
      nearestTown: findNearestTown(towns),
    };
  }

  return { loadMap };
}
