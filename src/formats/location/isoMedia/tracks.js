import { decodeLatin1, readAscii, readUint } from '../../bytes';
import { createCorruptionError } from '../../corruption';
import { KIND } from '../regions';
import { findPayload } from './boxRegions';

/** Video, sound, picture sequences, their alpha or depth, and time codes. */
const MEDIA_HANDLER_TYPES = ['vide', 'soun', 'pict', 'auxv', 'tmcd'];
/** Canon's exposure and color records, which a RAW converter needs. */
const CANON_SAMPLE_FORMAT = 'CTMD';
/** Apple's timed metadata names its keys. A Live Photo needs the track of its still image time. */
const APPLE_SAMPLE_FORMAT = 'mebx';
/** Android's timed metadata, such as the stabilization data of a motion photo. */
const ANDROID_SAMPLE_FORMAT = 'mett';

async function readTable(track, path) {
  const payload = await findPayload(track, ['mdia', ...path]);
  return payload ? payload.readAll() : new Uint8Array(0);
}

const readSampleTable = (track, type) => readTable(track, ['minf', 'stbl', type]);

/**
 * Resolves with the KIND of a track that is erased, or null for one that stays. Action cameras,
 * drones and dashboard cameras record their path in data and subtitle tracks of many layouts.
 */
export async function classifyTrack(track) {
  const handlerType = readAscii(await readTable(track, ['hdlr']), 8, 4);
  const descriptions = await readSampleTable(track, 'stsd');
  const format = readAscii(descriptions, 12, 4);
  if (MEDIA_HANDLER_TYPES.includes(handlerType) || format === CANON_SAMPLE_FORMAT) {
    return null;
  }
  const namesLocation = /location|gps/i.test(decodeLatin1(descriptions));
  if (format === APPLE_SAMPLE_FORMAT) {
    return namesLocation ? KIND.location : null;
  }
  const isAndroidTrack = format === ANDROID_SAMPLE_FORMAT && !namesLocation;
  return isAndroidTrack ? KIND.opaque : KIND.telemetry;
}

function parseIntegers(table, { countOffset, size = 4, countPerEntry = 1 }) {
  const count = table.length > 0 ? readUint(table, countOffset, 4) * countPerEntry : 0;
  if (countOffset + 4 + count * size > table.length && count > 0) {
    throw createCorruptionError(`count ${count} exceeds a sample table of length ${table.length}`);
  }
  return Float64Array.from({ length: count }, (_, index) =>
    readUint(table, countOffset + 4 + index * size, size),
  );
}

async function readChunkPositions(track) {
  const widePositions = await readSampleTable(track, 'co64');
  return widePositions.length > 0
    ? parseIntegers(widePositions, { countOffset: 4, size: 8 })
    : parseIntegers(await readSampleTable(track, 'stco'), { countOffset: 4 });
}

/**
 * Resolves with `{ position, length }` of each chunk of samples. `length` is null where the tables
 * do not state it: QuickTime counts uncompressed sound in frames of size 1.
 */
export async function listChunks(track) {
  const positions = await readChunkPositions(track);
  const sizeTable = await readSampleTable(track, 'stsz');
  const fixedSize = sizeTable.length > 0 ? readUint(sizeTable, 4, 4) : 1;
  const isSound = readAscii(await readTable(track, ['hdlr']), 8, 4) === 'soun';
  if (sizeTable.length === 0 || (isSound && fixedSize !== 0)) {
    return Array.from(positions, (position) => ({ position, length: null }));
  }
  const sizes = fixedSize === 0 ? parseIntegers(sizeTable, { countOffset: 8 }) : null;
  // Each run is its first chunk, counted from 1, its samples per chunk, and a description index.
  const runs = parseIntegers(await readSampleTable(track, 'stsc'), {
    countOffset: 4,
    countPerEntry: 3,
  });
  if (runs.length === 0 && positions.length > 0) {
    throw createCorruptionError('A track with chunks has no stsc entries');
  }
  let runOffset = 0;
  let sampleIndex = 0;
  return Array.from(positions, (position, chunkIndex) => {
    while (runs[runOffset + 3] <= chunkIndex + 1) {
      runOffset += 3;
    }
    const sampleCount = runs[runOffset + 1];
    const chunkSizes = sizes?.subarray(sampleIndex, sampleIndex + sampleCount);
    sampleIndex += sampleCount;
    const length = chunkSizes?.reduce((total, size) => total + size, 0) ?? sampleCount * fixedSize;
    return { position, length };
  });
}

/** Returns `chunks` in file order. One without a length extends to the next, or to `end`. */
export function completeLengths(chunks, end) {
  const sortedChunks = [...chunks].sort((left, right) => left.position - right.position);
  return sortedChunks.map((chunk, index) => ({
    ...chunk,
    length: chunk.length ?? (sortedChunks[index + 1]?.position ?? end) - chunk.position,
  }));
}
