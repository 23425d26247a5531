// HEIC, AVIF, CR3, JPEG XL, MP4 and QuickTime.

import { hasSignature } from '../../bytes';
import { createCorruptionError } from '../../corruption';
import { inspectEmbeddedBlocks } from '../embeddedBlocks';
import { createUnremovableError, KIND, listGaps, sliceRange } from '../regions';
import { inspectXml } from '../xml';
import { eraseBox, listChildren, splitBoxes } from './boxRegions';
import { inspectExifItem, inspectHeifItems } from './heifItems';
import { inspectTagBox, listMetaChildren } from './tags';
import { classifyTrack, completeLengths, listChunks } from './tracks';

/** The top-level boxes of players and decoders. */
const STRUCTURE_TYPES = [
  ...'ftyp mdat wide pnot moof mfra sidx ssix styp pdin'.split(' '),
  ...['JXL ', 'jxlc', 'jxlp', 'jxll', 'jxli', 'jhgm'],
];
/** The video of a motion photo, and Samsung's trailer. */
const APPENDED_TYPES = ['mpvd', 'sefd'];
const MOVIE_STRUCTURE_TYPES = ['mvhd', 'iods', 'mvex', 'clip', 'ctab'];
const TRACK_TAG_TYPES = ['udta', 'meta', 'uuid', 'free', 'skip'];
/** A shorter gap between samples is alignment, and too short for a position. */
const MIN_GAP_LENGTH = 16;

/** Resolves with the chunks of a track, each with the `kind` of the track. */
async function inspectTrack(track, { isFragmented }) {
  const kind = await classifyTrack(track.payload);
  if (kind && isFragmented) {
    throw createUnremovableError('A fragmented video has a data track');
  }
  const chunks = await listChunks(track.payload);
  if (kind) {
    eraseBox(track, kind);
  }
  if (kind === null || kind === KIND.opaque) {
    for (const box of await listChildren(track.payload)) {
      if (TRACK_TAG_TYPES.includes(box.type)) {
        await inspectTagBox(box);
      }
    }
  }
  return chunks.map((chunk) => ({ ...chunk, kind }));
}

async function inspectMovie(movie, options) {
  const chunkLists = [];
  for (const box of await listChildren(movie.payload)) {
    if (box.type === 'trak') {
      chunkLists.push(await inspectTrack(box, options));
    } else if (box.type === 'cmov') {
      throw createUnremovableError('The movie box is compressed');
    } else if (!MOVIE_STRUCTURE_TYPES.includes(box.type)) {
      await inspectTagBox(box);
    }
  }
  return chunkLists.flat();
}

/** Resolves with the ranges of the media data that a top-level `box` refers to. */
async function inspectTopLevelBox(file, box, options) {
  if (box.type === 'moov') {
    return inspectMovie(box, options);
  }
  const metaBoxes = box.type === 'meta' ? await listMetaChildren(box.payload) : [];
  if (metaBoxes.some(({ type }) => type === 'pitm')) {
    return inspectHeifItems(file, metaBoxes);
  }
  if (box.type === 'brob') {
    throw createUnremovableError('The JPEG XL has metadata that is compressed with Brotli');
  }
  if (box.type === 'Exif') {
    await inspectExifItem(box.payload);
  } else if (box.type === 'xml ') {
    await inspectXml(box.payload);
  } else if (![...STRUCTURE_TYPES, ...APPENDED_TYPES].includes(box.type)) {
    await inspectTagBox(box);
  }
  return [];
}

/** Data that nothing refers to is a former header or metadata item, or a dashboard camera's log. */
function eraseUnusedData(file, dataBoxes, chunks) {
  for (const { position, length, payload } of dataBoxes) {
    const range = { position: position + length - payload.sizeBytes, length: payload.sizeBytes };
    for (const gap of listGaps(range, chunks).filter((other) => other.length >= MIN_GAP_LENGTH)) {
      sliceRange(file, gap).erase(KIND.opaque);
    }
  }
}

/**
 * Inspects the boxes at the start of `file`. Resolves with their `end`, and with the
 * `appendedRegions` that hold further files.
 */
export async function inspectIsoMedia(file) {
  const { boxes, rest } = await splitBoxes(file);
  const selectBoxes = (...types) => boxes.filter(({ type }) => types.includes(type));
  if (selectBoxes('moov', 'meta', 'JXL ').length === 0) {
    throw createCorruptionError('The file has no moov or meta box');
  }
  const isFragmented = selectBoxes('moof').length > 0;
  const end = file.sizeBytes - rest.sizeBytes;
  const chunkLists = [];
  for (const box of boxes) {
    chunkLists.push(await inspectTopLevelBox(file, box, { isFragmented }));
  }
  const chunks = completeLengths(chunkLists.flat(), end);
  for (const chunk of chunks.filter(({ kind }) => kind)) {
    sliceRange(file, chunk).erase(chunk.kind);
  }
  if (hasSignature(await file.readAtMost(8, 4), 'crx ')) {
    // The first track of a CR3 is a JPEG.
    await inspectEmbeddedBlocks(file);
  } else if (!isFragmented) {
    eraseUnusedData(file, selectBoxes('mdat'), chunks);
  }
  return { end, appendedRegions: selectBoxes(...APPENDED_TYPES).map(({ payload }) => payload) };
}
