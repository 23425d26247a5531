// MKV and WebM are EBML documents (RFC 9559). The elements that matter here precede the media data.

import { hasSignature, readUint } from '../bytes';
import { assertElementCount, assertWithinFile, readOptionalPart } from '../corruption';
import { HEADER_BYTES } from '../limits';
import { parsePositiveNumber } from '../metadata/values';

export const MATROSKA_SIGNATURE = '\x1a\x45\xdf\xa3';

const ID = {
  header: 0x1a45dfa3,
  documentType: 0x4282,
  segment: 0x18538067,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  tracks: 0x1654ae6b,
  video: 0xe0,
  pixelWidth: 0xb0,
  pixelHeight: 0xba,
};
const MAX_ELEMENT_HEADER_LENGTH = 12;
const DEFAULT_TIMESTAMP_SCALE_NS = 1e6;

/** The leading zero bits of a variable-size integer count its further bytes. */
const getIntegerSize = (firstByte) => Math.clz32(firstByte) - 23;

/** Returns `{ id, payload, end }` of each element in `bytes`. `end` is 0 for an open size. */
function listElements(bytes = new Uint8Array(0)) {
  const elements = [];
  let offset = 0;
  while (offset < bytes.length) {
    assertElementCount(elements.length, 'EBML element');
    const sizeOffset = offset + getIntegerSize(bytes[offset]);
    const sizeLength = getIntegerSize(bytes[sizeOffset]);
    const start = sizeOffset + sizeLength;
    if (start > bytes.length || start - offset > MAX_ELEMENT_HEADER_LENGTH) {
      break;
    }
    const sizeBytes = Uint8Array.from(bytes.subarray(sizeOffset, start));
    sizeBytes[0] &= 0xff >> sizeLength;
    const length = readUint(sizeBytes, 0, sizeLength);
    const isOpen = length >= 2 ** (7 * sizeLength) - 1;
    const id = readUint(bytes, offset, sizeOffset - offset);
    offset = start + length;
    elements.push({ id, payload: bytes.subarray(start, offset), end: isOpen ? 0 : offset });
  }
  return elements;
}

function findPayload(bytes, id) {
  return listElements(bytes).find((element) => element.id === id)?.payload;
}

function findInteger(bytes, id) {
  const payload = findPayload(bytes, id);
  return payload?.length <= 8 ? readUint(payload, 0, payload.length) : null;
}

function getDurationSec(info) {
  const payload = findPayload(info, ID.duration);
  if (![4, 8].includes(payload?.length)) {
    return null;
  }
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  const duration = payload.length === 4 ? view.getFloat32(0) : view.getFloat64(0);
  const scaleNs = findInteger(info, ID.timestampScale) ?? DEFAULT_TIMESTAMP_SCALE_NS;
  return parsePositiveNumber((duration * scaleNs) / 1e9);
}

function parseSegment(segment) {
  const video = listElements(findPayload(segment, ID.tracks))
    .map((track) => findPayload(track.payload, ID.video))
    .find(Boolean);
  return {
    width: findInteger(video, ID.pixelWidth),
    height: findInteger(video, ID.pixelHeight),
    durationSec: getDurationSec(findPayload(segment, ID.info)),
  };
}

export async function readMatroska(reader) {
  const header = await reader.readAtMost(0, HEADER_BYTES);
  const documentType = findPayload(findPayload(header, ID.header), ID.documentType) ?? [];
  const segment = listElements(header).find(({ id }) => id === ID.segment);
  assertWithinFile(reader, segment?.end ?? 0, 'Matroska segment');
  return {
    format: hasSignature(documentType, 'webm') ? 'webm' : 'mkv',
    mediaType: 'video',
    ...(await readOptionalPart(() => parseSegment(segment?.payload))),
  };
}
