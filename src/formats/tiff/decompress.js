import pako from 'pako';
import UTIF from 'utif2';
import { CodedError } from '@/core/errors';
import { concatenateBytes, encodeLatin1 } from '../bytes';
import { createCorruptionError } from '../corruption';
import { decodeLzw } from './lzw';
import { COMPRESSION, TAG } from './tags';

const INFLATE_STEP_BYTES = 8 * 1024;
const UTIF_COMPRESSIONS = [
  COMPRESSION.huffman,
  COMPRESSION.fax3,
  COMPRESSION.fax4,
  COMPRESSION.jpeg,
  COMPRESSION.packBits,
];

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

/** Gives utif2 the block as an image of one strip. The mark "II" stops it from swapping bytes. */
function decodeWithUtif(input, layout, rowCount) {
  const image = {
    [`t${TAG.imageWidth}`]: [layout.blockWidth],
    [`t${TAG.imageLength}`]: [rowCount],
    [`t${TAG.bitsPerSample}`]: [layout.bitsPerSample],
    [`t${TAG.samplesPerPixel}`]: [layout.blockSampleCount],
    [`t${TAG.compression}`]: [layout.compression],
    [`t${TAG.photometricInterpretation}`]: [layout.photometric],
    [`t${TAG.fillOrder}`]: [layout.fillOrder],
    [`t${TAG.t4Options}`]: [layout.t4Options],
    [`t${TAG.jpegTables}`]: layout.jpegTables,
    [`t${TAG.stripOffsets}`]: [2],
    [`t${TAG.stripByteCounts}`]: [input.length],
  };
  try {
    UTIF.decodeImage(concatenateBytes([encodeLatin1('II'), input]).buffer, image);
  } catch (cause) {
    throw createCorruptionError(`A block with compression ${layout.compression} is invalid`, cause);
  }
  return image.data;
}

/** Returns the `rowCount` rows of one strip or tile. */
export function* decompressBlock(input, layout, rowCount) {
  const { compression, rowLength } = layout;
  if (compression === COMPRESSION.none) {
    return input;
  }
  if (UTIF_COMPRESSIONS.includes(compression)) {
    return decodeWithUtif(input, layout, rowCount);
  }
  const output = new Uint8Array(rowLength * rowCount);
  if (compression === COMPRESSION.lzw) {
    yield* decodeLzw(input, output);
  } else if (compression === COMPRESSION.deflate || compression === COMPRESSION.oldDeflate) {
    yield* inflate(input, output);
  } else {
    throw new CodedError('DECODE_FAILED', `TIFF compression ${compression} is not supported`);
  }
  return output;
}
