// A chunk has a checksum, so it is edited in memory and replaced whole.

import pako from 'pako';
import { createMemoryReader } from '../byteReader';
import {
  concatenateBytes,
  decodeLatin1,
  encodeLatin1,
  hasSignature,
  readAscii,
  readUint,
} from '../bytes';
import { inflateText, PNG_SIGNATURE, TEXT_CHUNK_TYPES } from '../containers/png';
import { buildPngChunk } from '../encodePng';
import { inspectAppendedData } from './appendedData';
import { inspectEmbeddedBlocks, inspectOpaqueData } from './embeddedBlocks';
import { inspectExif, inspectResources } from './exif';
import { inspectIptc } from './iptc';
import {
  applyPatches,
  collectPatches,
  createUnremovableError,
  getStrongestKind,
  KIND,
} from './regions';
import { classifyFieldName, hasCoordinates } from './text';
import { inspectXml } from './xml';

/** The length, the type and the checksum. */
const CHUNK_OVERHEAD = 12;
/** A private ancillary type, which decoders skip. */
const PADDING_TYPE = 'paDd';
const COMPRESSED_EXIF_TYPE = 'zxif';
/** The ancillary chunks of decoders. A type that starts with a capital letter is critical. */
const DISPLAY_TYPE_PATTERN =
  /^([A-Z]...|tRNS|gAMA|cHRM|sRGB|iCCP|sBIT|cICP|mDC[Vv]|cLL[Ii]|bKGD|pHYs|tIME|acTL|fcTL|fdAT|iDOT|orNT|gmAP|gdAT)$/;
const RAW_PROFILE_PATTERN = /^(\n?[^\n]*\n *\d+\n)([^]*)$/;

function buildPadding(length) {
  return buildPngChunk(PADDING_TYPE, new Uint8Array(length - CHUNK_OVERHEAD));
}

/** Resolves with `{ kind, bytes }` after the patches of `inspect`, or null without any. */
async function editBytes(bytes, options, inspect) {
  const patches = await collectPatches(createMemoryReader(bytes), options, inspect);
  const kind = getStrongestKind(patches);
  return kind && { kind, bytes: applyPatches(bytes, patches) };
}

async function inspectExifBlock(region) {
  await inspectExif(region);
  await inspectEmbeddedBlocks(region.slice(1));
}

async function inspectProfile(region) {
  const header = await region.readAtMost(0, 5);
  if (['Exif\0', 'II*', 'MM\0'].some((signature) => hasSignature(header, signature))) {
    await inspectExifBlock(region);
  } else if (hasSignature(header, '8BIM')) {
    await inspectResources(region);
  } else if (hasSignature(header, '\x1c')) {
    await inspectIptc(region);
  } else {
    await inspectEmbeddedBlocks(region);
  }
}

/** ImageMagick and Exiv2 store a block as text: its name, its length, then hexadecimal lines. */
async function editRawProfile(textBytes, options) {
  const [, header, lines] = RAW_PROFILE_PATTERN.exec(decodeLatin1(textBytes)) ?? [];
  if (header === undefined) {
    throw createUnremovableError('A raw profile of the PNG has no header');
  }
  const pairs = lines.replace(/\s/g, '').match(/../g) ?? [];
  const profile = Uint8Array.from(pairs, (pair) => parseInt(pair, 16));
  const edit = await editBytes(profile, options, inspectProfile);
  if (!edit) {
    return null;
  }
  const digits = Array.from(edit.bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  let digitIndex = 0;
  const editedLines = lines.replace(/\S/g, () => digits[digitIndex++] ?? '0');
  return { kind: edit.kind, bytes: encodeLatin1(header + editedLines) };
}

/** Returns `{ keyword, header, isCompressed, text }`. `header` is all that precedes the text. */
function parseTextChunk(type, payload) {
  const keywordEnd = payload.indexOf(0);
  let textStart = keywordEnd + (type === 'zTXt' ? 2 : 1);
  if (type === 'iTXt') {
    const languageEnd = payload.indexOf(0, keywordEnd + 3);
    textStart = payload.indexOf(0, languageEnd + 1) + 1;
  }
  const isCompressed = type === 'zTXt' || (type === 'iTXt' && payload[keywordEnd + 1] === 1);
  const storedText = payload.subarray(textStart);
  return {
    keyword: decodeLatin1(payload.subarray(0, keywordEnd)),
    header: payload.subarray(0, textStart),
    isCompressed,
    text: isCompressed ? inflateText(storedText) : storedText,
  };
}

/** Resolves with `{ kind, bytes }` of the new payload, without `bytes` to erase it, or null. */
async function editTextChunk(type, payload, options) {
  const { keyword, header, isCompressed, text } = parseTextChunk(type, payload);
  let edit;
  if (keyword.startsWith('Raw profile type')) {
    edit = await editRawProfile(text, options);
  } else if (keyword === 'XML:com.adobe.xmp') {
    edit = await editBytes(text, options, inspectXml);
  } else {
    // ImageMagick repeats each EXIF and XMP field as a chunk, such as "exif:GPSLatitude".
    const kind = hasCoordinates(decodeLatin1(text)) ? KIND.location : classifyFieldName(keyword);
    return kind && { kind };
  }
  const storedText = edit && (isCompressed ? pako.deflate(edit.bytes, { level: 9 }) : edit.bytes);
  return edit && { kind: edit.kind, bytes: concatenateBytes([header, storedText]) };
}

async function editChunk(type, payload) {
  const bytes = await payload.readAll();
  if (TEXT_CHUNK_TYPES.includes(type)) {
    return editTextChunk(type, bytes, payload.options);
  }
  if (type.toLowerCase() === 'exif') {
    return editBytes(bytes, payload.options, inspectExifBlock);
  }
  if (type.toLowerCase() === COMPRESSED_EXIF_TYPE) {
    return { kind: KIND.telemetry };
  }
  const patches = await collectPatches(payload, payload.options, inspectOpaqueData);
  return { kind: getStrongestKind(patches) ?? KIND.opaque };
}

function replaceChunk(chunk, type, { kind, bytes }) {
  const newChunk = bytes ? buildPngChunk(type, bytes) : new Uint8Array(0);
  const paddingLength = chunk.sizeBytes - newChunk.length;
  if (paddingLength === 0) {
    chunk.replace(kind, 0, newChunk);
  } else if (paddingLength >= CHUNK_OVERHEAD) {
    chunk.replace(kind, 0, concatenateBytes([newChunk, buildPadding(paddingLength)]));
  } else if (kind !== KIND.opaque) {
    // The compressed text no longer fits, so the whole chunk is erased.
    chunk.replace(kind, 0, buildPadding(chunk.sizeBytes));
  }
}

export async function inspectPng(file) {
  let position = PNG_SIGNATURE.length;
  let type;
  while (type !== 'IEND') {
    const header = await file.read(position, 8);
    const length = readUint(header, 0, 4);
    type = readAscii(header, 4, 4);
    if (!DISPLAY_TYPE_PATTERN.test(type)) {
      const edit = await editChunk(type, file.slice(position + 8, length));
      if (edit) {
        replaceChunk(file.slice(position, length + CHUNK_OVERHEAD), type, edit);
      }
    }
    position += length + CHUNK_OVERHEAD;
  }
  await inspectAppendedData(file.slice(position));
}
