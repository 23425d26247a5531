import { NO_COLOR } from '@/algorithms/layout/computeLayout';
import { runToCompletion } from '@/core/scheduler';
import { encodeMosaic, MOSAIC_SIZE } from './encodeMosaic';

const colors = Int32Array.of(0xff0000, 0x00ff00, 0x0000ff, NO_COLOR);

function encodeBytes() {
  const uri = runToCompletion(encodeMosaic({ colors, columnCount: 2 }, 0xf2f2f0));
  return Buffer.from(uri.replace('data:image/bmp;base64,', ''), 'base64');
}

test('the header states the size of the file', () => {
  const bytes = encodeBytes();

  expect([bytes.toString('latin1', 0, 2), bytes.readUInt32LE(2)]).toEqual(['BM', bytes.length]);
});

test('each corner has the color of its cell, and an empty cell has emptyColor', () => {
  const bytes = encodeBytes();
  const last = MOSAIC_SIZE - 1;
  const readPixel = (x, y) =>
    bytes.readUIntLE(bytes.readUInt32LE(10) + 3 * ((last - y) * MOSAIC_SIZE + x), 3);

  const corners = [readPixel(0, 0), readPixel(last, 0), readPixel(0, last), readPixel(last, last)];

  expect(corners).toEqual([0xff0000, 0x00ff00, 0x0000ff, 0xf2f2f0]);
});
