// Parsers for the payloads of the boxes that describe HEIF items (ISO/IEC 23008-12).

import { hasSignature, readAscii, readUint } from '../../bytes';
import { assertElementCount } from '../../corruption';

/**
 * Returns a function that reads consecutive integers, from behind a full box's version and flags.
 */
function createFieldReader(payload) {
  let offset = 4;
  return (byteCount) => {
    offset += byteCount;
    return readUint(payload, offset - byteCount, byteCount);
  };
}

/** Parses `pitm`. */
export function parsePrimaryItemId(payload) {
  return readUint(payload, 4, payload[0] === 0 ? 2 : 4);
}

/** Parses `infe` into `{ id, type }`. An XMP packet gets type 'xmp'. */
export function parseItemInfo(payload) {
  const idSize = payload[0] < 3 ? 2 : 4;
  const typeOffset = 4 + idSize + 2;
  const type = readAscii(payload, typeOffset, 4);
  const contentTypeOffset = payload.indexOf(0, typeOffset + 4) + 1;
  const isXmp = type === 'mime' && hasSignature(payload, 'application/rdf+xml', contentTypeOffset);
  return { id: readUint(payload, 4, idSize), type: isXmp ? 'xmp' : type };
}

/** Parses `iloc` into a Map from item id to `{ isInItemData, extents }`. */
export function parseItemLocations(payload) {
  const version = payload[0];
  const readField = createFieldReader(payload);
  const sizes = readField(2);
  const [offsetSize, lengthSize, baseOffsetSize] = [12, 8, 4].map((shift) => (sizes >> shift) & 15);
  const indexSize = version === 0 ? 0 : sizes & 15;
  const idSize = version < 2 ? 2 : 4;

  const locations = new Map();
  let totalExtentCount = 0;
  const itemCount = readField(idSize);
  assertElementCount(itemCount, 'HEIF item');
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
    const id = readField(idSize);
    const constructionMethod = version === 0 ? 0 : readField(2) & 15;
    readField(2); // data_reference_index
    const baseOffset = readField(baseOffsetSize);
    const extentCount = readField(2);
    totalExtentCount += extentCount;
    assertElementCount(totalExtentCount, 'HEIF extent');
    const extents = Array.from({ length: extentCount }, () => {
      readField(indexSize);
      return { position: baseOffset + readField(offsetSize), length: readField(lengthSize) };
    });
    locations.set(id, { isInItemData: constructionMethod === 1, extents });
  }
  return locations;
}

/** Parses `ipma` into the zero-based indexes of the properties of item `itemId`. */
export function parsePropertyIndexes(payload, itemId) {
  const readField = createFieldReader(payload);
  const hasWideIndexes = (payload[3] & 1) === 1;
  const itemCount = readField(4);
  assertElementCount(itemCount, 'HEIF item');
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
    const id = readField(payload[0] === 0 ? 2 : 4);
    // The highest bit marks a property as essential.
    const indexes = Array.from({ length: readField(1) }, () =>
      hasWideIndexes ? (readField(2) & 0x7fff) - 1 : (readField(1) & 0x7f) - 1,
    );
    if (id === itemId) {
      return indexes;
    }
  }
  return [];
}

/** Parses a child of `iref` into `{ fromId, toIds }`. */
export function parseItemReference(payload, idSize) {
  const count = readUint(payload, idSize, 2);
  assertElementCount(count, 'HEIF reference');
  const readId = (_, index) => readUint(payload, idSize + 2 + index * idSize, idSize);
  return { fromId: readUint(payload, 0, idSize), toIds: Array.from({ length: count }, readId) };
}
