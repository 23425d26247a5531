// Repeats how another program made a picture smaller, for one 8×8 block of the copy at a time.
//
// A model is `{ filter, x, y }`. Each axis is `{ length, scale, shift, stretch }`: the pixels of the
// copy, the source pixels in one of them, and how far the copy is moved, in its own pixels. Programs
// round sizes differently, which moves the middle by `shift` and the edges by `stretch` / 2 more.

import { BYTES_PER_PIXEL, LUMA_WEIGHTS } from './planes';
import { BLOCK_SIZE } from './quantization';

const MAX_SHIFT = 1;
/** A block depends on the source up to this many pixels of the copy beyond its edges. */
const PATCH_MARGIN = 3 + MAX_SHIFT;

const computeSinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Mitchell and Netravali, "Reconstruction Filters in Computer Graphics" (1988), equation 8. */
const createCubicFilter = (b, c) => ({
  radius: 2,
  getWeight: (x) =>
    x < 1
      ? ((12 - 9 * b - 6 * c) * x + 12 * b + 6 * c - 18) * x * x + 6 - 2 * b
      : (((-b - 6 * c) * x + 6 * b + 30 * c) * x - 12 * b - 48 * c) * x + 8 * b + 24 * c,
});

/** `getWeight(distance, scale)` takes a distance below `radius`, in pixels of the copy. */
const FILTERS = {
  lanczos: { radius: 3, getWeight: (x) => computeSinc(x) * computeSinc(x / 3) },
  catmullRom: createCubicFilter(0, 1 / 2),
  mitchell: createCubicFilter(1 / 3, 1 / 3),
  triangle: { radius: 1, getWeight: (x) => 1 - x },
  area: { radius: 1, getWeight: (x, scale) => clamp((0.5 - x) * scale + 0.5, 0, 1) },
  bilinear: { radius: 1, getWeight: (x, scale) => Math.max(0, 1 - x * scale) },
};

/**
 * Returns the filters that can have made a copy of `model`. To save time, many programs decode a JPEG
 * at half its size, in which a pixel is the mean of a bin of `binSize` × `binSize` pixels.
 */
export function listFilters(model) {
  const binSizes = Math.max(model.x.scale, model.y.scale) >= 2 ? [1, 2] : [1];
  return binSizes.flatMap((binSize) =>
    Object.values(FILTERS).map((filter) => ({ ...filter, binSize })),
  );
}

/** Returns the model that maps the edges of the source to those of the copy. */
export function buildInitialModel(sourceSize, copySize) {
  const buildAxis = (side) => ({
    length: copySize[side],
    scale: sourceSize[side] / copySize[side],
    shift: 0,
    stretch: 0,
  });
  return {
    filter: { ...FILTERS.catmullRom, binSize: 1 },
    x: buildAxis('width'),
    y: buildAxis('height'),
  };
}

/** Returns the source pixels `{ start, length }` that the block at `position` of `axis` needs. */
export function getPatchRange({ scale }, position) {
  const start = Math.floor((position - PATCH_MARGIN) * scale);
  return { start, length: Math.ceil((position + BLOCK_SIZE + PATCH_MARGIN) * scale) - start };
}

/**
 * Returns the lumas of the source around the block at (x, y) of the copy. `band` holds the rows of
 * the source from `band.top`. Beyond the picture, its edge is repeated.
 */
export function extractPatch({ pixels, width, height, top }, model, { x, y }) {
  const columns = getPatchRange(model.x, x);
  const rows = getPatchRange(model.y, y);
  const offsets = Array.from(
    { length: columns.length },
    (_, column) => BYTES_PER_PIXEL * clamp(columns.start + column, 0, width - 1),
  );
  const [red, green, blue] = LUMA_WEIGHTS;
  const values = new Float32Array(columns.length * rows.length);
  for (let row = 0, index = 0; row < rows.length; row += 1) {
    const rowOffset = BYTES_PER_PIXEL * width * clamp(rows.start + row - top, 0, height - 1);
    for (let column = 0; column < offsets.length; column += 1, index += 1) {
      const offset = rowOffset + offsets[column];
      values[index] = red * pixels[offset] + green * pixels[offset + 1] + blue * pixels[offset + 2];
    }
  }
  return { x, y, values, width: columns.length, height: rows.length };
}

/** Returns `{ start, weights }`, in its patch, for each pixel of the block at `position` of `axis`. */
function buildTaps({ radius, getWeight, binSize }, axis, position) {
  const { length, scale, shift, stretch } = axis;
  const binScale = scale / binSize;
  const patchStart = getPatchRange(axis, position).start;
  return Array.from({ length: BLOCK_SIZE }, (_, pixel) => {
    const middle = position + pixel + 0.5;
    const move = clamp(shift + stretch * (middle / length - 0.5), -MAX_SHIFT, MAX_SHIFT);
    const center = (middle + move) * binScale - 0.5;
    const firstBin = Math.ceil(center - radius * binScale);
    const weights = [];
    for (let bin = firstBin; bin < center + radius * binScale; bin += 1) {
      const weight = getWeight(Math.abs(bin - center) / binScale, binScale);
      for (let count = 0; count < binSize; count += 1) {
        weights.push(weight);
      }
    }
    const start = firstBin * binSize - patchStart;
    const sum = weights.reduce((total, weight) => total + weight);
    return { start, weights: weights.map((weight) => weight / sum) };
  });
}

/**
 * Filters the rows of a plane from `firstRow` to `endRow` down to 8 levels each. Returns the result
 * transposed. Like a resizer's, it has no level below 0 or above 255.
 */
function filterRows({ values, width, height }, taps, firstRow, endRow) {
  const result = new Float32Array(BLOCK_SIZE * height);
  for (let x = 0; x < BLOCK_SIZE; x += 1) {
    const { start, weights } = taps[x];
    const tapCount = weights.length;
    for (let row = firstRow; row < endRow; row += 1) {
      const first = row * width + start;
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap += 1) {
        sum += weights[tap] * values[first + tap];
      }
      result[x * height + row] = sum < 0 ? 0 : Math.min(sum, 255);
    }
  }
  return { values: result, width: height, height: BLOCK_SIZE };
}

/** Returns `downscalePatch(patch)`, which gives the block that `model` makes of it, as a plane. */
export function createDownscaler(model) {
  const tapsByPosition = { x: [], y: [] };

  function getTaps(patch, axisName) {
    const position = patch[axisName];
    tapsByPosition[axisName][position] ??= buildTaps(model.filter, model[axisName], position);
    return tapsByPosition[axisName][position];
  }

  return function downscalePatch(patch) {
    const rowTaps = getTaps(patch, 'y');
    const endRow = rowTaps.at(-1).start + rowTaps.at(-1).weights.length;
    const columns = filterRows(patch, getTaps(patch, 'x'), rowTaps[0].start, endRow);
    return filterRows(columns, rowTaps, 0, BLOCK_SIZE);
  };
}
