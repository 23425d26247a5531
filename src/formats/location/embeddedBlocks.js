// Previews, smart objects and the leftovers of editors hold metadata in places that only their
// makers know. Such blocks are found by their signatures.

import { findSignature, hasSignature, readUint } from '../bytes';
import { IDENTIFIER } from '../containers/jpegSegments';
import { readOptionalPart } from '../corruption';
import { MAX_INSPECTED_BLOCK_BYTES } from '../limits';
import { inspectExif, inspectResources } from './exif';
import { createUnremovableError, KIND } from './regions';
import { suggestsLocation } from './text';
import { inspectXml } from './xml';

const WINDOW_LENGTH = 256 * 1024;
/** Consecutive windows overlap by more than the length of any signature or coordinate. */
const OVERLAP_LENGTH = 128;
const SEGMENT_HEADER_LENGTH = 4;

/** Yields the position of each window of `region` that is searched. */
function* iterateWindows(region) {
  const { isExhaustive } = region.options;
  const end = isExhaustive ? region.sizeBytes : Math.min(region.sizeBytes, WINDOW_LENGTH);
  for (let position = 0; position < end; position += WINDOW_LENGTH) {
    yield position;
  }
}

/** Resolves with the first position of `signature` in `region`, or -1. */
export async function findPosition(region, signature) {
  for (let position = 0; position < region.sizeBytes; position += WINDOW_LENGTH) {
    const bytes = await region.readAtMost(position, WINDOW_LENGTH + OVERLAP_LENGTH);
    const offset = findSignature(bytes, signature);
    if (offset !== -1) {
      return position + offset;
    }
  }
  return -1;
}

/** Resolves with the payload of the JPEG segment that starts at `position`, or null. */
async function sliceSegment(region, position) {
  const header = await readOptionalPart(() =>
    region.read(position - SEGMENT_HEADER_LENGTH, SEGMENT_HEADER_LENGTH),
  );
  return header?.[0] === 0xff ? region.slice(position, readUint(header, 2, 2) - 2) : null;
}

async function inspectExifAt(region, position) {
  const header = await region.readAtMost(position, 10);
  if (hasSignature(header, 'II*\0', 6) || hasSignature(header, 'MM\0*', 6)) {
    await inspectExif((await sliceSegment(region, position)) ?? region.slice(position));
  }
}

async function inspectResourcesAt(region, position) {
  const segment = await sliceSegment(region, position);
  if (segment) {
    await inspectResources(segment.slice(IDENTIFIER.photoshop.length));
  }
}

async function inspectXmpAt(region, position) {
  const rest = region.slice(position, MAX_INSPECTED_BLOCK_BYTES);
  const length = await findPosition(rest, '</rdf:RDF');
  if (length === -1) {
    throw createUnremovableError(`The XMP packet at position ${position} has no end`);
  }
  await inspectXml(rest.slice(0, length));
}

const BLOCK_TYPES = [
  { signature: IDENTIFIER.exif, inspect: inspectExifAt },
  { signature: IDENTIFIER.photoshop, inspect: inspectResourcesAt },
  { signature: '<rdf:RDF', inspect: inspectXmpAt },
];

/** Inspects the EXIF, IPTC and XMP blocks anywhere in `region`, and changes nothing else. */
export async function inspectEmbeddedBlocks(region) {
  for (const position of iterateWindows(region)) {
    const bytes = await region.readAtMost(position, WINDOW_LENGTH + OVERLAP_LENGTH);
    for (const { signature, inspect } of BLOCK_TYPES) {
      let offset = findSignature(bytes, signature);
      while (offset !== -1 && offset < WINDOW_LENGTH) {
        await inspect(region, position + offset);
        offset = findSignature(bytes, signature, offset + 1);
      }
    }
  }
}

/** Reports a location in `region`, which is about to be erased as opaque data. */
export async function inspectOpaqueData(region) {
  for (const position of iterateWindows(region)) {
    if (suggestsLocation(await region.readAtMost(position, WINDOW_LENGTH + OVERLAP_LENGTH))) {
      region.erase(KIND.telemetry);
      return;
    }
  }
  try {
    await inspectEmbeddedBlocks(region);
  } catch (error) {
    if (!['CORRUPT_FILE', 'LOCATION_NOT_REMOVABLE'].includes(error.code)) {
      throw error;
    }
    region.erase(KIND.telemetry);
  }
}
