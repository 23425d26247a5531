import { computeImageFeatures } from './imageFeatures';

function buildPixels(getColor) {
  const colors = Array.from({ length: 32 * 32 }, (_, index) => getColor(index % 32, index >> 5));
  return Uint8Array.from(colors.flatMap((color) => [...color, 255]));
}

test('the placeholder color is the mean color', () => {
  const pixels = buildPixels((x) => (x < 16 ? [0x20, 0x00, 0xf0] : [0x40, 0x80, 0x10]));

  expect(computeImageFeatures(pixels).placeholderColor).toBe(0x304080);
});

test('each luma value is the mean of 2×2 pixels', () => {
  const pixels = buildPixels((x, y) => Array(3).fill(2 * x + 4 * y));

  const expectedLuma = Uint8Array.from(
    { length: 16 * 16 },
    (_, index) => 4 * (index % 16) + 8 * (index >> 4) + 3,
  );
  expect(computeImageFeatures(pixels).luma).toEqual(expectedLuma);
});
