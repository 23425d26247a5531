import { hasSignature, readUint } from '../bytes';
import { assertElementCount, createCorruptionError } from '../corruption';

export const MARKER = { app1: 0xe1, app2: 0xe2, app13: 0xed };
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
/** The markers from 0xC0 to 0xCF that start no frame: DHT, JPG and DAC. */
const TABLE_MARKERS = [0xc4, 0xc8, 0xcc];
const MAX_IDENTIFIER_LENGTH = 32;
const SCAN_LENGTH = 256;

export function isJpeg(header) {
  return hasSignature(header, '\xff\xd8\xff');
}

function isFrameMarker(marker) {
  return marker >= 0xc0 && marker <= 0xcf && !TABLE_MARKERS.includes(marker);
}

/** Returns the offset of the next marker that has a length field. Decoders skip other bytes too. */
function findMarker(bytes) {
  for (let offset = 0; offset < bytes.length - 1; offset += 1) {
    const marker = bytes[offset + 1];
    const isRestartOrStart = marker >= 0xd0 && marker <= 0xd8;
    if (bytes[offset] === 0xff && marker >= 0xc0 && marker !== 0xff && !isRestartOrStart) {
      return offset;
    }
  }
  return -1;
}

/**
 * Reads a JPEG up to its frame header, which follows the metadata. Resolves with the frame's size
 * and marker, and the earlier `segments` as `{ marker, position, length, identifier }`; position and
 * length are those of the payload, and `identifier` holds its first bytes.
 */
export async function readJpegSegments(reader) {
  const segments = [];
  let position = 0;
  for (let stepCount = 1; ; stepCount += 1) {
    assertElementCount(stepCount, 'JPEG segment');
    const bytes = await reader.readAtMost(position, SCAN_LENGTH);
    if (position === 0 && !isJpeg(bytes)) {
      throw createCorruptionError('The JPEG has no start-of-image marker');
    }
    const markerOffset = findMarker(bytes);
    if (markerOffset !== 0) {
      position += markerOffset === -1 ? SCAN_LENGTH - 1 : markerOffset;
      continue;
    }
    const marker = bytes[1];
    if (isFrameMarker(marker)) {
      const size = { width: readUint(bytes, 7, 2), height: readUint(bytes, 5, 2) };
      return { ...size, frameMarker: marker, segments };
    }
    const length = readUint(bytes, 2, 2) - 2;
    if (marker === START_OF_SCAN || marker === END_OF_IMAGE || length < 0) {
      throw createCorruptionError(`The JPEG has no frame header before position ${position}`);
    }
    const identifier = bytes.subarray(4, 4 + Math.min(length, MAX_IDENTIFIER_LENGTH));
    segments.push({ marker, position: position + 4, length, identifier });
    position += 4 + length;
  }
}

/** Returns `{ position, length }` of what follows `identifier` in each matching segment. */
export function findPayloads(segments, marker, identifier) {
  return segments
    .filter((segment) => segment.marker === marker && hasSignature(segment.identifier, identifier))
    .map(({ position, length }) => ({
      position: position + identifier.length,
      length: length - identifier.length,
    }));
}
