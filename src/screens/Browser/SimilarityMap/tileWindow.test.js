import * as fc from 'fast-check';
import { buildMap } from '@dev/testing/buildMapLayout';
import { centerCamera, getFitCamera, getFitCellSize, MAX_CELL_SIZE } from './camera';
import { planReveal } from './planReveal';
import { findRepresentative, getTileWindow, listTiles, MAX_TILE_COUNT } from './tileWindow';

const VIEWPORTS = [
  { width: 320, height: 420 },
  { width: 390, height: 700 },
  { width: 750, height: 300 },
  { width: 1024, height: 1280 },
];
const MAPS = [1, 2, 50, 289, 401, 10_000, 100_000].flatMap((fileCount) =>
  VIEWPORTS.map((viewport) => ({ fileCount, ...buildMap(fileCount, viewport) })),
);

const fractions = fc.nat(100).map((percent) => percent / 100);
const views = fc.tuple(fc.nat(MAPS.length - 1), fractions, fractions, fractions);

/** Checks `assertView` for maps of all sizes at random zooms and positions. */
function checkViews(assertView) {
  const property = fc.property(views, fractions, ([mapIndex, zoom, left, top], fileFraction) => {
    const { layout, geometry, fileCount } = MAPS[mapIndex];
    const fitCellSize = getFitCellSize(geometry);
    const cellSize = fitCellSize * (MAX_CELL_SIZE / fitCellSize) ** zoom;
    const center = { column: left * geometry.columnCount, row: top * geometry.rowCount };
    const camera = centerCamera({ cellSize, ...center }, geometry);
    assertView({ layout, geometry, camera, rowId: Math.ceil(fileFraction * fileCount) || 1 });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

const listRowIds = ({ layout, geometry, camera }) =>
  listTiles(layout, getTileWindow(camera, geometry)).map((tile) => tile.rowId);

test('no view needs more tiles than the budget', () => {
  checkViews((view) => expect(listRowIds(view).length).toBeLessThanOrEqual(MAX_TILE_COUNT));
});

test('no view shows a file twice', () => {
  checkViews((view) => expect(new Set(listRowIds(view)).size).toBe(listRowIds(view).length));
});

test('a fitted map of 289 files shows them all', () => {
  const { layout, geometry } = buildMap(289);

  expect(listRowIds({ layout, geometry, camera: getFitCamera(geometry) })).toHaveLength(289);
});

test('a representative is shown again at the next level', () => {
  const { layout } = buildMap(401);
  for (const span of [2, 4, 8, 16]) {
    const tileWindow = { margin: 0, firstColumn: 0, endColumn: 21, firstRow: 0, endRow: 21 };
    const innerTiles = listTiles(layout, { ...tileWindow, span: span / 2 });

    const rowIds = listTiles(layout, { ...tileWindow, span }).map((tile) => tile.rowId);

    expect(innerTiles.map((tile) => tile.rowId)).toEqual(expect.arrayContaining(rowIds));
  }
});

test('an empty cell has no representative', () => {
  expect(findRepresentative(buildMap(5).layout, { span: 1, column: 2, row: 1 })).toBe(0);
});

test('a revealed file has a tile inside the viewport', () => {
  checkViews((view) => {
    const { camera, rectangle } = planReveal(view);

    expect(listRowIds({ ...view, camera })).toContain(view.rowId);
    const [centerX, centerY] = [
      rectangle.x + rectangle.width / 2,
      rectangle.y + rectangle.height / 2,
    ];
    expect(Math.min(centerX, centerY)).toBeGreaterThan(-1);
    expect(centerX).toBeLessThan(view.geometry.width + 1);
    expect(centerY).toBeLessThan(view.geometry.height + 1);
  });
});

test('revealing a visible file leaves the camera alone', () => {
  const { layout, geometry } = buildMap(100);
  const camera = getFitCamera(geometry);

  expect(planReveal({ layout, geometry, camera, rowId: 12 })).toEqual({
    camera,
    rectangle: { x: 39, y: camera.y + 39, width: 39, height: 39 },
  });
});

test('a file that is not on the map cannot be revealed', () => {
  const { layout, geometry } = buildMap(4);

  expect(planReveal({ layout, geometry, camera: getFitCamera(geometry), rowId: 5 })).toBeNull();
});
