import * as fc from 'fast-check';
import { computeColorVector, getPerceivedHue } from './colorVector';

const toPixels = (colors) => Uint8Array.from(colors.flatMap((color) => [...color, 255]));

function computeNaiveVector(colors) {
  return Array.from({ length: 12 }, (_, bin) => {
    const weights = colors.map(([r, g, b]) => {
      const { hue, weight } = getPerceivedHue({ r, g, b });
      const hueDifference = Math.abs(hue - bin * 30);
      return weight * Math.max(0, 1 - Math.min(hueDifference, 360 - hueDifference) / 30);
    });
    return weights.reduce((sum, value) => sum + value) / colors.length;
  });
}

test('equals the histogram from converting each pixel, for colors of 5 bits a channel', () => {
  const channels = fc.nat(31).map((level) => Math.round((level * 255) / 31));
  fc.assert(
    fc.property(fc.array(fc.tuple(channels, channels, channels), { minLength: 1 }), (colors) => {
      expect(Array.from(computeColorVector(toPixels(colors)))).toEqual(
        computeNaiveVector(colors).map((value) => expect.closeTo(value, 5)),
      );
    }),
    { seed: 1 },
  );
});

test('is zero for gray pixels', () => {
  const pixels = toPixels([0, 77, 255].map((value) => [value, value, value]));

  expect(computeColorVector(pixels)).toEqual(new Float32Array(12));
});

test('splits a hue just below red between the last bin and the first', () => {
  const vector = computeColorVector(toPixels([[255, 0, 66]]));

  expect([vector[11], vector[0]]).toEqual([expect.closeTo(0.5, 1), expect.closeTo(0.5, 1)]);
});

test('is zero for pixels that are nearly black, though their saturation is full', () => {
  expect(computeColorVector(toPixels([[20, 20, 0]]))).toEqual(new Float32Array(12));
});

test('counts the dark yellow of a lawn as lime', () => {
  const vector = computeColorVector(toPixels([[100, 115, 25]]));

  expect(vector.indexOf(Math.max(...vector))).toBe(3);
});

test('counts a bright yellow fully as yellow', () => {
  expect(computeColorVector(toPixels([[255, 255, 0]]))[2]).toBe(1);
});
