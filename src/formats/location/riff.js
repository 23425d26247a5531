// WebP and AVI.

import { encodeLatin1, findSignature, readAscii, readUint } from '../bytes';
import { inspectAppendedData } from './appendedData';
import { inspectEmbeddedBlocks } from './embeddedBlocks';
import { inspectExif } from './exif';
import { createUnremovableError, KIND } from './regions';
import { inspectText } from './text';
import { inspectXml } from './xml';

const HEADER_LENGTH = 8;
/** Some writers end a short type with NUL in place of a space. */
const CHUNK_TYPE_PATTERN = /^[ -~]{3}[ -~\0]$/;
const LIST_TYPES = ['RIFF', 'LIST'];
const WEBP_PICTURE_TYPES = ['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];
const AVI_STRUCTURE_TYPE_PATTERN = /^(avih|strf|strn|indx|idx1|ix\d\d|dmlh|vprp|IDIT)$/;
const AVI_LIST_TYPES = ['AVI ', 'AVIX', 'hdrl', 'strl', 'odml', 'INFO'];
const AVI_MEDIA_STREAM_TYPES = ['vids', 'auds', 'iavs'];
/** Archival location, location and country, among the text chunks of an INFO list. */
const AVI_PLACE_TYPES = ['IARL', 'LOCA', 'ICNT'];
/** Motion JPEG cameras can repeat their EXIF data in every frame. */
const FIRST_FRAME_LENGTH = 64 * 1024;

/** Resolves with the `chunks` in `parent` and the `rest` behind them. */
async function splitChunks(parent) {
  const chunks = [];
  let position = 0;
  while (position + HEADER_LENGTH <= parent.sizeBytes) {
    const header = await parent.read(position, HEADER_LENGTH);
    const type = readAscii(header, 0, 4);
    if (!CHUNK_TYPE_PATTERN.test(type)) {
      break;
    }
    // The lists of an AVI that was written as a stream can have length 0.
    const length =
      readUint(header, 4, 4, true) || (LIST_TYPES.includes(type) ? parent.sizeBytes : 0);
    const region = parent.slice(position, HEADER_LENGTH + length);
    chunks.push({ type, region, payload: region.slice(HEADER_LENGTH) });
    position += HEADER_LENGTH + length + (length % 2);
  }
  return { chunks, rest: parent.slice(position) };
}

function eraseChunk({ region, payload }, kind) {
  payload.erase(kind);
  region.replace(kind, 0, encodeLatin1('JUNK'));
}

export async function inspectWebp(file) {
  const { chunks, rest } = await splitChunks(file.slice(12));
  for (const chunk of chunks) {
    if (chunk.type === 'EXIF') {
      await inspectExif(chunk.payload);
      await inspectEmbeddedBlocks(chunk.payload.slice(1));
    } else if (chunk.type.startsWith('XMP')) {
      await inspectXml(chunk.payload);
    } else if (!WEBP_PICTURE_TYPES.includes(chunk.type)) {
      eraseChunk(chunk, KIND.opaque);
    }
  }
  await inspectAppendedData(rest);
}

async function inspectAviChunk(chunk, parentType) {
  const { type, payload } = chunk;
  const start = readAscii(await payload.readAtMost(0, 4), 0, 4);
  const isList = LIST_TYPES.includes(type);
  if (isList && AVI_LIST_TYPES.includes(start)) {
    const { chunks, rest } = await splitChunks(payload.slice(4));
    for (const child of chunks) {
      await inspectAviChunk(child, start);
    }
    rest.erase(KIND.opaque);
  } else if (isList && start === 'movi') {
    if (findSignature(await payload.readAtMost(0, FIRST_FRAME_LENGTH), 'Exif\0\0') !== -1) {
      throw createUnremovableError('The frames of the AVI have EXIF data');
    }
  } else if (type === 'strh') {
    if (!AVI_MEDIA_STREAM_TYPES.includes(start)) {
      throw createUnremovableError(`The AVI has a stream of type ${start}`);
    }
  } else if (type === '_PMX') {
    await inspectXml(payload);
  } else if (AVI_PLACE_TYPES.includes(type)) {
    eraseChunk(chunk, KIND.location);
  } else if (parentType === 'INFO') {
    await inspectText(payload);
  } else if (type === 'JUNK') {
    // Pentax keeps its records, with the position, in a chunk of padding.
    payload.erase(start === 'PENT' ? KIND.telemetry : KIND.opaque);
  } else if (!AVI_STRUCTURE_TYPE_PATTERN.test(type)) {
    eraseChunk(chunk, KIND.telemetry);
  }
}

export async function inspectAvi(file) {
  const { chunks, rest } = await splitChunks(file);
  for (const chunk of chunks) {
    await inspectAviChunk(chunk, null);
  }
  rest.erase(KIND.opaque);
}
