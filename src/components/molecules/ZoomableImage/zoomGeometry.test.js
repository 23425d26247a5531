import { clampOffset, getDetailScale, getFittedSize, getMaxScale } from './zoomGeometry';

const FRAME_SIZE = { width: 400, height: 800 };

test('a file that is not indexed yet takes the whole frame', () => {
  expect(getFittedSize({ width: null, height: null }, FRAME_SIZE)).toEqual(FRAME_SIZE);
});

test('a 100-megapixel photo zooms to twice a decode of 4096 pixels', () => {
  const file = { width: 12_000, height: 9000 };

  const detailScale = getDetailScale(file, getFittedSize(file, FRAME_SIZE), 2);

  expect(getMaxScale(detailScale) * FRAME_SIZE.width * 2).toBeCloseTo(2 * 4096);
});

test('content that is smaller than the frame stays centered', () => {
  expect(clampOffset({ frameLength: 800, fittedLength: 300 }, 0.4, 2)).toBe(0);
});
