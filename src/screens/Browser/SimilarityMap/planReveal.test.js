import { buildMap } from '@dev/testing/buildMapLayout';
import { planReveal } from './planReveal';

const { layout, geometry } = buildMap(100, { width: 400, height: 700 });

test.each([
  [10, 0],
  [94, 94],
])('a tile that the left edge cuts by %i moves the map by %i', (cutLength, expectedShift) => {
  const camera = { cellSize: 100, x: -200 - cutLength, y: 0 };

  const plan = planReveal({ layout, rowId: layout.rowIds[2], camera, geometry });

  expect(plan.camera).toEqual({ ...camera, x: camera.x + expectedShift });
});
