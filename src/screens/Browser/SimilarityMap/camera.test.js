import { buildMap } from '@dev/testing/buildMapLayout';
import {
  adaptCamera,
  getFillCamera,
  getFitCamera,
  MAX_CELL_SIZE,
  panCamera,
  zoomCamera,
} from './camera';

const { geometry } = buildMap(100, { width: 400, height: 700 });
const ZOOMED_CAMERA = { cellSize: 100, x: -300, y: -200 };

test('the fitted map fills the width and is centered above the buttons', () => {
  expect(getFitCamera(geometry)).toEqual({
    cellSize: 40,
    x: 0,
    y: (300 - geometry.bottomInset) / 2,
  });
});

test('a map opens on its middle and fills the viewport', () => {
  expect(getFillCamera(geometry)).toEqual({ cellSize: 70, x: -150, y: 0 });
});

test('a map opens without the empty cells of its short last row', () => {
  const { cellSize, y } = getFillCamera(buildMap(50, { width: 400, height: 720 }).geometry);

  expect(y + 6 * cellSize).toBe(720);
});

test('a single file is not enlarged beyond its thumbnail', () => {
  expect(getFitCamera(buildMap(1).geometry).cellSize).toBe(MAX_CELL_SIZE);
});

test('a zoom keeps the cell at the focal point still', () => {
  const { cellSize, x, y } = zoomCamera(ZOOMED_CAMERA, 1.5, { x: 100, y: 300 }, geometry);

  expect([(100 - x) / cellSize, (300 - y) / cellSize]).toEqual([4, 5]);
});

test('zooming out stops at the fitted map', () => {
  expect(zoomCamera(ZOOMED_CAMERA, 0.01, { x: 0, y: 0 }, geometry)).toEqual(getFitCamera(geometry));
});

test('a pan stops with the last row clear of the buttons', () => {
  const camera = panCamera(ZOOMED_CAMERA, -9999, -9999, geometry);

  expect([camera.x + 1000, camera.y + 1000]).toEqual([400, 700 - geometry.bottomInset]);
});

describe('after a rotation', () => {
  const landscapeGeometry = { ...geometry, width: 700, height: 400 };

  test('a fitted map is fitted again', () => {
    const camera = adaptCamera(getFitCamera(landscapeGeometry), landscapeGeometry, geometry);

    expect(camera).toEqual(getFitCamera(geometry));
  });

  test('a zoomed map keeps its center', () => {
    const camera = adaptCamera(ZOOMED_CAMERA, geometry, landscapeGeometry);

    expect(camera).toEqual({ cellSize: 100, x: -150, y: -350 });
  });
});
