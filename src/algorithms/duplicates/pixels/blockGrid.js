import { BLOCK_LENGTH, BLOCK_SIZE } from './quantization';

/** A block of chroma covers this many pixels a side, so a JPEG's grid repeats after them. */
export const GRID_PERIOD = 2 * BLOCK_SIZE;

const SAMPLE_BLOCK_COUNT = 400;

/** Returns how many blocks of a picture lie between two of those that are sampled. */
export function getSampleStride({ width, height }) {
  return Math.max(1, (width * height) / BLOCK_LENGTH / SAMPLE_BLOCK_COUNT);
}

/** Returns the position of each whole block along a side of `length` pixels. */
export function listBlockPositions(gridStart, length) {
  const first = gridStart & (BLOCK_SIZE - 1);
  const blockCount = Math.floor((length - first) / BLOCK_SIZE);
  return Array.from({ length: blockCount }, (_, index) => first + index * BLOCK_SIZE);
}

/**
 * A computation that calls `visitBlock(start, { x, y })` for every `stride`-th block of a JPEG's grid
 * in `band`, with the index of the block in the band and its position in the picture.
 */
export function* forEachBlock(band, { gridLeft = 0, gridTop = 0, stride = 1 }, visitBlock) {
  const lefts = listBlockPositions(gridLeft, band.width);
  const tops = listBlockPositions(gridTop - band.top, band.height);
  for (let position = 0; position < lefts.length * tops.length; position += stride) {
    const x = lefts[Math.floor(position) % lefts.length];
    const top = tops[Math.floor(position / lefts.length)];
    visitBlock(top * band.width + x, { x, y: band.top + top });
    yield;
  }
}
