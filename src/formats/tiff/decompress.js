import pako from 'pako';
import UTIF from 'utif2';
import { CodedError } from '@/core/errors';
import { createCorruptionError } from '../corruption';
import { decodeFax } from './fax';
import { decodeLzw } from './lzw';
import { COMPRESSION, PHOTOMETRIC, TAG } from './tags';

const INFLATE_STEP_BYTES = 8 * 1024;
const PACK_BITS_STEP_BYTES = 32 * 1024;
const PACK_BITS_NO_OPERATION = 128;

function* inflate(input, output) {
  const inflater = new pako.Inflate();
  let outputOffset = 0;
  inflater.onData = (part) => {
    const usedPart = part.subarray(0, output.length - outputOffset);
    output.set(usedPart, outputOffset);
    outputOffset += usedPart.length;
  };
  for (
    let offset = 0;
    offset < input.length && outputOffset < output.length;
    offset += INFLATE_STEP_BYTES
  ) {
    inflater.push(input.subarray(offset, offset + INFLATE_STEP_BYTES), false);
    if (inflater.err) {
      throw createCorruptionError(`A Deflate block is invalid: ${inflater.msg}`);
    }
    yield;
  }
}

/** A header below 128 copies header + 1 bytes; one above it repeats a byte 257 - header times. */
function* unpackBits(input, output) {
  let inputOffset = 0;
  let outputOffset = 0;
  let yieldOffset = PACK_BITS_STEP_BYTES;
  while (inputOffset < input.length && outputOffset < output.length) {
    const header = input[inputOffset++];
    if (header < PACK_BITS_NO_OPERATION) {
      const length = Math.min(header + 1, output.length - outputOffset);
      output.set(input.subarray(inputOffset, inputOffset + length), outputOffset);
      inputOffset += length;
      outputOffset += length;
    } else if (header > PACK_BITS_NO_OPERATION) {
      output.fill(input[inputOffset++], outputOffset, outputOffset + 257 - header);
      outputOffset += 257 - header;
    }
    if (outputOffset >= yieldOffset) {
      yieldOffset += PACK_BITS_STEP_BYTES;
      yield;
    }
  }
}

/** Gives utif2 the block as a TIFF image of one strip, and gets 8-bit RGB rows. */
function decodeJpeg(input, { blockWidth, jpegTables }, rowCount) {
  const image = {
    [`t${TAG.imageWidth}`]: [blockWidth],
    [`t${TAG.imageLength}`]: [rowCount],
    [`t${TAG.bitsPerSample}`]: [8],
    [`t${TAG.samplesPerPixel}`]: [3],
    [`t${TAG.compression}`]: [COMPRESSION.jpeg],
    [`t${TAG.photometricInterpretation}`]: [PHOTOMETRIC.rgb],
    [`t${TAG.jpegTables}`]: jpegTables,
    [`t${TAG.stripOffsets}`]: [0],
    [`t${TAG.stripByteCounts}`]: [input.length],
  };
  try {
    UTIF.decodeImage(new Uint8Array(input).buffer, image);
  } catch (cause) {
    throw createCorruptionError(`A JPEG block of length ${input.length} is invalid`, cause);
  }
  return image.data;
}

const DECODERS = new Map([
  [COMPRESSION.huffman, decodeFax],
  [COMPRESSION.fax3, decodeFax],
  [COMPRESSION.fax4, decodeFax],
  [COMPRESSION.lzw, decodeLzw],
  [COMPRESSION.deflate, inflate],
  [COMPRESSION.oldDeflate, inflate],
  [COMPRESSION.packBits, unpackBits],
]);

/** Returns the `rowCount` rows of one strip or tile. */
export function* decompressBlock(input, layout, rowCount) {
  const { compression, rowLength } = layout;
  if (compression === COMPRESSION.none) {
    return input;
  }
  if (compression === COMPRESSION.jpeg) {
    return decodeJpeg(input, layout, rowCount);
  }
  if (!DECODERS.has(compression)) {
    throw new CodedError('DECODE_FAILED', `TIFF compression ${compression} is not supported`);
  }
  const output = new Uint8Array(rowLength * rowCount);
  yield* DECODERS.get(compression)(input, output, layout);
  return output;
}
