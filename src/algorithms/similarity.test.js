import { computeColorDistance, computeFallbackDistance, computeHashDistance } from './similarity';

const RED = Float32Array.from({ length: 12 }, (_, bin) => (bin === 0 ? 0.5 : 0));
const BLUE = Float32Array.from({ length: 12 }, (_, bin) => (bin === 8 ? 0.25 : 0));
const ZERO_HASH = new Uint8Array(8);
const SIXTEEN_BIT_HASH = Uint8Array.of(0xff, 0, 0x0f, 0, 0x81, 0, 0, 0x11);

test('color distance is L1', () => {
  expect(computeColorDistance(RED, BLUE)).toBe(0.75);
});

test('hash distance counts differing bits', () => {
  expect(computeHashDistance(ZERO_HASH, SIXTEEN_BIT_HASH)).toBe(16);
});

test('fallback distance adds the fraction of differing bits to the color distance', () => {
  const left = { colorVector: RED, pHash: ZERO_HASH };
  const right = { colorVector: BLUE, pHash: SIXTEEN_BIT_HASH };

  expect(computeFallbackDistance(left, right)).toBe(0.75 + 16 / 64);
});
