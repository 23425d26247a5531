import { NO_COLOR } from '@/algorithms/layout/computeLayout';
import { runToCompletion } from '@/core/scheduler';
import { encodeMosaic, MOSAIC_SIZE } from './encodeMosaic';

const LAYOUT = {
  rowIds: Int32Array.of(1, 2, 0, 4),
  colors: Int32Array.of(0xff0000, 0x0080ff, 0x00ff00, NO_COLOR),
  columnCount: 2,
};

function encodeBytes() {
  const uri = runToCompletion(encodeMosaic(LAYOUT, 0xf2f2f0));
  return Buffer.from(uri.replace('data:image/bmp;base64,', ''), 'base64');
}

test('the header states the size of the file', () => {
  const bytes = encodeBytes();

  expect([bytes.toString('latin1', 0, 2), bytes.readUInt32LE(2)]).toEqual(['BM', bytes.length]);
});

test('each corner has the color of its cell, or emptyColor without a file or a color', () => {
  const bytes = encodeBytes();
  const last = MOSAIC_SIZE - 1;
  const readPixel = (x, y) =>
    bytes.readUIntLE(bytes.readUInt32LE(10) + 3 * ((last - y) * MOSAIC_SIZE + x), 3);

  const corners = [readPixel(0, 0), readPixel(last, 0), readPixel(0, last), readPixel(last, last)];

  expect(corners).toEqual([0xff0000, 0x0080ff, 0xf2f2f0, 0xf2f2f0]);
});
