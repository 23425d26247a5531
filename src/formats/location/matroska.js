// MKV and WebM (RFC 9559).

import { decodeLatin1, readUint } from '../bytes';
import { createCorruptionError } from '../corruption';
import { createUnremovableError, KIND } from './regions';
import { classifyFieldName, decodeSearchableText, hasCoordinates } from './text';

const ID = {
  segment: 0x18538067,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackType: 0x83,
  attachments: 0x1941a469,
  tags: 0x1254c367,
  tag: 0x7373,
  simpleTag: 0x67c8,
  tagName: 0x45a3,
  checksum: 0xbf,
  void: 0xec,
};
const MAX_HEADER_LENGTH = 12;
const MAX_SIZE_LENGTH = 8;
/** Video and audio. */
const MEDIA_TRACK_TYPES = [1, 2];

/** The leading zero bits of a variable-size integer count its further bytes. */
const getIntegerSize = (firstByte) => Math.clz32(firstByte) - 23;

/**
 * Resolves with `{ id, region, payload }` of each element in `parent`. The children of a segment,
 * and of a cluster that is being recorded and has no size, are listed in its place.
 */
async function listElements(parent) {
  const elements = [];
  let position = 0;
  while (position < parent.sizeBytes) {
    const header = new Uint8Array(await parent.readAtMost(position, MAX_HEADER_LENGTH));
    const idLength = getIntegerSize(header[0]);
    const sizeLength = getIntegerSize(header[idLength]);
    if (idLength > 4 || sizeLength > MAX_SIZE_LENGTH) {
      throw createCorruptionError(`The EBML element at position ${position} is invalid`);
    }
    const id = readUint(header, 0, idLength);
    header[idLength] &= 0xff >> sizeLength;
    const statedLength = readUint(header, idLength, sizeLength);
    const isOpen = id === ID.segment || statedLength >= 2 ** (7 * sizeLength) - 1;
    const length = idLength + sizeLength + (isOpen ? 0 : statedLength);
    const region = parent.slice(position, length);
    elements.push({ id, region, payload: region.slice(idLength + sizeLength) });
    position += length;
  }
  return elements;
}

const selectElements = (elements, id) => elements.filter((element) => element.id === id);

/** Turns an element into a Void element of the same length. */
function eraseElement({ region }, kind) {
  const bytes = new Uint8Array(region.sizeBytes);
  const sizeLength = Math.min(MAX_SIZE_LENGTH, bytes.length - 1);
  let size = bytes.length - 1 - sizeLength;
  for (let index = sizeLength; index > 0; index -= 1) {
    bytes[index] = size % 256;
    size = Math.floor(size / 256);
  }
  bytes[0] = ID.void;
  bytes[1] |= 0x100 >> sizeLength;
  region.replace(kind, 0, bytes);
}

async function isLocationTag({ payload }) {
  const [name] = selectElements(await listElements(payload), ID.tagName);
  const nameParts = name ? decodeLatin1(await name.payload.readAll()).split('.') : [];
  return (
    nameParts.some(classifyFieldName) ||
    hasCoordinates(decodeSearchableText(await payload.readAll()))
  );
}

async function inspectTags(parent) {
  for (const element of await listElements(parent)) {
    if (element.id === ID.tag) {
      await inspectTags(element.payload);
    } else if (element.id === ID.simpleTag && (await isLocationTag(element))) {
      eraseElement(element, KIND.location);
    } else if (element.id === ID.checksum) {
      // The checksum is optional, and wrong once a tag is erased.
      eraseElement(element, KIND.opaque);
    }
  }
}

async function assertOnlyMediaTracks(tracks) {
  for (const entry of selectElements(await listElements(tracks), ID.trackEntry)) {
    const [type] = selectElements(await listElements(entry.payload), ID.trackType);
    const typeNumber = type && readUint(await type.payload.readAll(), 0, type.payload.sizeBytes);
    if (!MEDIA_TRACK_TYPES.includes(typeNumber)) {
      throw createUnremovableError(`The Matroska file has a track of type ${typeNumber}`);
    }
  }
}

export async function inspectMatroska(file) {
  for (const { id, payload } of await listElements(file)) {
    if (id === ID.tags) {
      await inspectTags(payload);
    } else if (id === ID.tracks) {
      await assertOnlyMediaTracks(payload);
    } else if (id === ID.attachments) {
      throw createUnremovableError('The Matroska file has attachments');
    } else if (id === ID.void) {
      payload.erase(KIND.opaque);
    }
  }
}
