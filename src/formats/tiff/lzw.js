import { createCorruptionError } from '../corruption';

const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_TABLE_CODE = 258;
const TABLE_SIZE = 4096;
const MIN_CODE_WIDTH = 9;
const MAX_CODE_WIDTH = 12;

/**
 * Decodes codes up to the next clear code, at most one table of them. A table entry is a run of
 * earlier output, so `runStarts` holds where each code's output began; entry n is run n and the
 * first byte of run n + 1.
 */
function decodeUntilClear(input, output, runStarts, state) {
  let { bitOffset, outputOffset } = state;
  let codeWidth = MIN_CODE_WIDTH;
  let isFinished = true;
  for (let runCount = 0; outputOffset < output.length; runCount += 1) {
    if (bitOffset + codeWidth > input.length * 8) {
      break;
    }
    const byteOffset = bitOffset >>> 3;
    const bits = (input[byteOffset] << 16) | (input[byteOffset + 1] << 8) | input[byteOffset + 2];
    const code = (bits >>> (24 - (bitOffset & 7) - codeWidth)) & ((1 << codeWidth) - 1);
    bitOffset += codeWidth;
    if (code === CLEAR_CODE || code === END_CODE) {
      isFinished = code === END_CODE;
      break;
    }
    if (code - FIRST_TABLE_CODE >= runCount || runCount === runStarts.length) {
      throw createCorruptionError(`LZW code ${code} at bitOffset ${bitOffset} is not in the table`);
    }
    runStarts[runCount] = outputOffset;
    if (code < CLEAR_CODE) {
      output[outputOffset++] = code;
    } else {
      const lastOffset = runStarts[code - FIRST_TABLE_CODE + 1];
      for (let offset = runStarts[code - FIRST_TABLE_CODE]; offset <= lastOffset; offset += 1) {
        output[outputOffset++] = output[offset];
      }
    }
    // TIFF widens its codes one code earlier than GIF does.
    if (FIRST_TABLE_CODE + runCount + 1 === 1 << codeWidth && codeWidth < MAX_CODE_WIDTH) {
      codeWidth += 1;
    }
  }
  return { bitOffset, outputOffset, isFinished };
}

/**
 * Decodes TIFF's LZW into `output`. The decoder of utif2 4.1.0 cannot yield within a strip, and
 * follows its table without checking codes.
 */
export function* decodeLzw(input, output) {
  const runStarts = new Uint32Array(TABLE_SIZE);
  let state = { bitOffset: 0, outputOffset: 0, isFinished: false };
  while (!state.isFinished) {
    state = decodeUntilClear(input, output, runStarts, state);
    yield;
  }
}
