// Runs on the Hermes VM and on Node, so it imports no Node module.

import { runToCompletion } from '@/core/scheduler';
import { encodePng } from '@/formats/encodePng';
import { HEADER_BYTES } from '@/formats/limits';
import { readMediaInfo } from '@/formats/readMediaInfo';
import { decodeTiff } from '@/formats/tiff/decodeTiff';

const TIFF_SIZE = 64;

/** Resolves with the media info of a file, and for a TIFF also with a small PNG of it. */
export async function readFile({ fileName, sizeBytes, readRange }) {
  const input = { fileName, sizeBytes, readRange, header: await readRange(0, HEADER_BYTES) };
  const info = await readMediaInfo(input);
  if (info.format !== 'tiff') {
    return { info };
  }
  const options = {
    maxSize: TIFF_SIZE,
    orientation: info.orientation,
    runComputation: runToCompletion,
  };
  return { info, png: runToCompletion(encodePng(await decodeTiff(input, options))) };
}

/**
 * Hermes cannot open files, so each recording holds the ranges that Node read, by
 * "position+length".
 */
export async function readRecordedFiles(recordings) {
  const results = [];
  for (const { fileName, sizeBytes, bytesByRange } of recordings) {
    const readRange = (position, length) => Promise.resolve(bytesByRange[`${position}+${length}`]);
    results.push(await readFile({ fileName, sizeBytes, readRange }).catch((error) => error.stack));
  }
  return results;
}
