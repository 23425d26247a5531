import { decodeLatin1, hasSignature, readUint } from '../bytes';
import { END_OF_IMAGE, IDENTIFIER, START_OF_SCAN } from '../containers/jpegSegments';
import { assertElementCount, createCorruptionError } from '../corruption';
import { hasByteOrderMark } from '../tiff/directories';
import { inspectEmbeddedBlocks } from './embeddedBlocks';
import { inspectExif, inspectResources } from './exif';
import { joinRegions, KIND } from './regions';
import { inspectText } from './text';
import { inspectXml } from './xml';

const WINDOW_LENGTH = 64 * 1024;
const MIN_MARKER = 0xc0;
const START_OF_IMAGE = 0xd8;
const COMMENT = 0xfe;
const MAX_IDENTIFIER_LENGTH = 80;
const EXIF_PREFIX_LENGTH = 6;
/** Behind its identifier, a part of extended XMP has a digest, the total length and its offset. */
const DIGEST_LENGTH = 32;
const EXTENDED_XMP_HEADER_LENGTH = IDENTIFIER.extendedXmp.length + DIGEST_LENGTH + 8;
/** Decoders need these segments for color, further images and HDR. */
const DISPLAY_IDENTIFIERS = [
  'JFIF\0',
  'ICC_PROFILE\0',
  'MPF\0',
  'Adobe',
  'AROT\0',
  'urn:iso:std:iso:ts:21496',
];

const isRestartMarker = (marker) => marker >= 0xd0 && marker <= 0xd7;
const isApplicationMarker = (marker) => marker >= 0xe0 && marker <= 0xef;

/** Resolves with the position of the next marker that is no part of scan data, or -1. */
async function findMarker(region, startPosition) {
  // The first read is short, because one segment usually follows another.
  let length = 2;
  for (let position = startPosition; position + 1 < region.sizeBytes; length = WINDOW_LENGTH) {
    const bytes = await region.readAtMost(position, length);
    let offset = bytes.indexOf(0xff);
    while (offset !== -1 && offset + 1 < bytes.length) {
      const marker = bytes[offset + 1];
      if (marker !== 0 && marker !== 0xff && !isRestartMarker(marker)) {
        return position + offset;
      }
      offset = bytes.indexOf(0xff, offset + 1);
    }
    position += bytes.length - 1;
  }
  return -1;
}

/** Resolves with the metadata `segments`, and the `end` of the image. */
async function listSegments(region, { skipsScans }) {
  const segments = [];
  let position = await findMarker(region, 2);
  while (position !== -1) {
    assertElementCount(segments.length, 'JPEG segment');
    const header = await region.readAtMost(position, 4);
    const marker = header[1];
    if (marker === END_OF_IMAGE || marker === START_OF_IMAGE) {
      return { segments, end: marker === END_OF_IMAGE ? position + 2 : position };
    }
    if (marker < MIN_MARKER) {
      throw createCorruptionError(`The JPEG has the invalid marker ${marker} at ${position}`);
    }
    if (marker === START_OF_SCAN && skipsScans) {
      break;
    }
    const length = readUint(header, 2, 2);
    if (isApplicationMarker(marker) || marker === COMMENT) {
      const payload = region.slice(position + 4, length - 2);
      const identifier = await payload.readAtMost(0, MAX_IDENTIFIER_LENGTH);
      segments.push({ marker, payload, identifier });
    }
    position = await findMarker(region, position + 2 + length);
  }
  return { segments, end: region.sizeBytes };
}

function selectSegments(segments, signature) {
  return segments.filter(({ identifier }) => hasSignature(identifier, signature));
}

/** A segment without a TIFF header continues the block before it. */
function joinExifBlocks(segments) {
  const blocks = [];
  for (const { identifier, payload } of selectSegments(segments, IDENTIFIER.exif)) {
    if (blocks.length === 0 || hasByteOrderMark(identifier, EXIF_PREFIX_LENGTH)) {
      blocks.push([]);
    }
    blocks[blocks.length - 1].push(payload.slice(EXIF_PREFIX_LENGTH));
  }
  return blocks.map(joinRegions);
}

function joinExtendedXmp(segments) {
  const partsByDigest = new Map();
  for (const { identifier, payload } of selectSegments(segments, IDENTIFIER.extendedXmp)) {
    const start = IDENTIFIER.extendedXmp.length;
    const digest = decodeLatin1(identifier.subarray(start, start + DIGEST_LENGTH));
    const offset = readUint(identifier, EXTENDED_XMP_HEADER_LENGTH - 4, 4);
    const part = { offset, region: payload.slice(EXTENDED_XMP_HEADER_LENGTH) };
    partsByDigest.set(digest, [...(partsByDigest.get(digest) ?? []), part]);
  }
  return [...partsByDigest.values()].map((parts) =>
    joinRegions(
      parts.sort((left, right) => left.offset - right.offset).map(({ region }) => region),
    ),
  );
}

async function inspectSegments(segments) {
  for (const block of joinExifBlocks(segments)) {
    await inspectExif(block);
    // The thumbnail and a maker's preview can have metadata of their own.
    await inspectEmbeddedBlocks(block);
  }
  for (const packet of joinExtendedXmp(segments)) {
    await inspectXml(packet);
  }
  const resourceParts = selectSegments(segments, IDENTIFIER.photoshop).map(({ payload }) =>
    payload.slice(IDENTIFIER.photoshop.length),
  );
  if (resourceParts.length > 0) {
    await inspectResources(joinRegions(resourceParts));
    await inspectEmbeddedBlocks(joinRegions(resourceParts));
  }
  const knownIdentifiers = [...Object.values(IDENTIFIER), ...DISPLAY_IDENTIFIERS];
  for (const { marker, identifier, payload } of segments) {
    if (hasSignature(identifier, IDENTIFIER.xmp)) {
      await inspectXml(payload.slice(IDENTIFIER.xmp.length));
    } else if (marker === COMMENT) {
      await inspectText(payload);
    } else if (!knownIdentifiers.some((signature) => hasSignature(identifier, signature))) {
      payload.erase(KIND.opaque);
    }
  }
}

/**
 * Inspects the JPEG at the start of `region`, and resolves with the position of its end. With
 * `skipsScans` it reads only the header, and takes the image to fill the region.
 */
export async function inspectJpeg(region, { skipsScans = false } = {}) {
  const { segments, end } = await listSegments(region, { skipsScans });
  await inspectSegments(segments);
  return end;
}
