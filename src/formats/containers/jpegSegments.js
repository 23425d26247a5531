import { hasSignature, readUint } from '../bytes';
import { assertElementCount, createCorruptionError } from '../corruption';

export const MARKER = { quantizationTables: 0xdb, app1: 0xe1, app2: 0xe2, app13: 0xed };
/** The first bytes of the segments that hold metadata. */
export const IDENTIFIER = {
  exif: 'Exif\0',
  xmp: 'http://ns.adobe.com/xap/1.0/\0',
  extendedXmp: 'http://ns.adobe.com/xmp/extension/\0',
  photoshop: 'Photoshop 3.0\0',
};
export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;
/** The markers from 0xC0 to 0xCF that start no frame: DHT, JPG and DAC. */
const TABLE_MARKERS = [0xc4, 0xc8, 0xcc];
const MAX_IDENTIFIER_LENGTH = 40;
const SCAN_LENGTH = 256;

export function isJpeg(header) {
  return hasSignature(header, '\xff\xd8\xff');
}

export function isFrameMarker(marker) {
  return marker >= 0xc0 && marker <= 0xcf && !TABLE_MARKERS.includes(marker);
}

function parseFrame(segments) {
  const frame = segments.find(({ marker }) => isFrameMarker(marker));
  if (!frame) {
    throw createCorruptionError('The JPEG has no frame header');
  }
  const { marker, identifier } = frame;
  return {
    width: readUint(identifier, 3, 2),
    height: readUint(identifier, 1, 2),
    bitDepth: identifier[0],
    frameMarker: marker,
  };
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
 * Reads a JPEG up to its first scan. Resolves with `width`, `height`, `bitDepth`, `frameMarker`,
 * `scanPosition` and `segments`. A segment is `{ marker, position, length, identifier }`: the range
 * of its payload, and the payload's first bytes. libultrahdr writes its MPF segment behind the
 * frame header.
 */
export async function readJpegSegments(reader) {
  if (!isJpeg(await reader.readAtMost(0, 3))) {
    throw createCorruptionError('The JPEG has no start-of-image marker');
  }
  const segments = [];
  let position = 2;
  for (let stepCount = 1; ; stepCount += 1) {
    assertElementCount(stepCount, 'JPEG segment');
    const bytes = await reader.readAtMost(position, SCAN_LENGTH);
    const markerOffset = findMarker(bytes);
    if (markerOffset !== 0) {
      position += markerOffset === -1 ? SCAN_LENGTH - 1 : markerOffset;
    } else if (bytes[1] === START_OF_SCAN || bytes[1] === END_OF_IMAGE) {
      return { ...parseFrame(segments), segments, scanPosition: position };
    } else {
      const length = Math.max(0, readUint(bytes, 2, 2) - 2);
      const identifier = bytes.subarray(4, 4 + Math.min(length, MAX_IDENTIFIER_LENGTH));
      segments.push({ marker: bytes[1], position: position + 4, length, identifier });
      position += 4 + length;
    }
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

/** Resolves with the bytes of the XMP packet among `segments`, or null. */
export async function readJpegXmp(reader, segments) {
  const [payload] = findPayloads(segments, MARKER.app1, IDENTIFIER.xmp);
  return payload ? reader.read(payload.position, payload.length) : null;
}
