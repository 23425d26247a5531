// The offline map is a grid of JSON tiles: { land, borders, towns }. A line is a flat array of
// x, y steps in thousandths of a degree, starting from the tile's south-west corner. A town is
// [name, x, y, rank]: from that corner, and the base-2 logarithm of its population in thousands.

export const TILE_DEGREES = 5;
export const TILE_COLUMN_COUNT = 360 / TILE_DEGREES;
export const TILE_ROW_COUNT = 180 / TILE_DEGREES;

const UNITS_PER_DEGREE = 1000;

export function getTileBounds(column, row) {
  return {
    name: `${column}-${row}`,
    west: column * TILE_DEGREES - 180,
    south: row * TILE_DEGREES - 90,
  };
}

/** Returns the tiles that overlap a box of getBoundingBox. */
export function getTilesInBox({ south, north, west, east }) {
  const toRow = (lat) => Math.min(TILE_ROW_COUNT - 1, Math.floor((lat + 90) / TILE_DEGREES));
  const toColumn = (lon) => Math.floor((lon + 180) / TILE_DEGREES);
  const columnCount = Math.min(TILE_COLUMN_COUNT, toColumn(east) - toColumn(west) + 1);
  const tiles = [];
  for (let row = toRow(south); row <= toRow(north); row += 1) {
    for (let offset = 0; offset < columnCount; offset += 1) {
      tiles.push(
        getTileBounds((toColumn(west) + offset + TILE_COLUMN_COUNT) % TILE_COLUMN_COUNT, row),
      );
    }
  }
  return tiles;
}

export function encodePoint([lon, lat], { west, south }) {
  return [
    Math.round((lon - west) * UNITS_PER_DEGREE),
    Math.round((lat - south) * UNITS_PER_DEGREE),
  ];
}

export function decodePoint(x, y, { west, south }) {
  return [west + x / UNITS_PER_DEGREE, south + y / UNITS_PER_DEGREE];
}

export function encodeLine(points, tile) {
  let [previousX, previousY] = [0, 0];
  return points.flatMap((point) => {
    const [x, y] = encodePoint(point, tile);
    const step = [x - previousX, y - previousY];
    [previousX, previousY] = [x, y];
    return step;
  });
}

export function decodeLine(steps, tile) {
  const points = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < steps.length; index += 2) {
    x += steps[index];
    y += steps[index + 1];
    points.push(decodePoint(x, y, tile));
  }
  return points;
}
