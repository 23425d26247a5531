import { createMemoryReader } from '../../byteReader';
import { concatenateBytes, readUint } from '../../bytes';
import { assertWithinFile, readOptionalPart } from '../../corruption';
import { MAX_BLOCK_BYTES } from '../../limits';
import { toOrientation } from '../../orientation';
import { readExifBlock } from '../../tiff/directories';
import { readSamsungTrailer } from '../samsungTrailer';
import { listBoxes, readPayload, requireBox, selectBox, skipBytes } from './boxes';
import { getImageFacts, IMAGE_ITEM_TYPES } from './heifFacts';
import {
  parseItemInfo,
  parseItemLocations,
  parseItemReference,
  parsePrimaryItemId,
  parsePropertyIndexes,
} from './heifTables';

/** Resolves with the children of `parent`, each with its `payload`. */
async function readChildren(reader, parent) {
  const children = [];
  for (const box of await listBoxes(reader, parent)) {
    children.push({ ...box, payload: await readPayload(reader, box) });
  }
  return children;
}

async function readItems(reader, metaBoxes) {
  const itemInfo = requireBox(metaBoxes, 'iinf');
  const entries = await readChildren(
    reader,
    skipBytes(itemInfo, itemInfo.payload[0] === 0 ? 6 : 8),
  );
  return entries.map(({ payload }) => parseItemInfo(payload));
}

/** Resolves with `{ type, fromId, toIds }` for each reference between items. */
async function readReferences(reader, metaBoxes) {
  const referenceBox = selectBox(metaBoxes, 'iref');
  const references = referenceBox ? await readChildren(reader, skipBytes(referenceBox, 4)) : [];
  return references.map(({ type, payload }) => ({
    type,
    ...parseItemReference(payload, referenceBox.payload[0] === 0 ? 2 : 4),
  }));
}

function assertImagesAreComplete(reader, items, locations) {
  for (const { id } of items.filter(({ type }) => IMAGE_ITEM_TYPES.includes(type))) {
    const { isInItemData = true, extents } = locations.get(id) ?? {};
    for (const { position, length } of isInItemData ? [] : extents) {
      assertWithinFile(reader, position + length, `HEIF item ${id}`);
    }
  }
}

async function readItemBytes(reader, metaBoxes, { isInItemData, extents }) {
  if (extents.reduce((total, { length }) => total + length, 0) > MAX_BLOCK_BYTES) {
    return null;
  }
  const basePosition = isInItemData ? requireBox(metaBoxes, 'idat').position : 0;
  const parts = [];
  for (const { position, length } of extents) {
    parts.push(await reader.read(basePosition + position, length));
  }
  return concatenateBytes(parts);
}

/** An Exif item starts with the offset of its TIFF header. */
function readExifItem(bytes) {
  return readExifBlock(createMemoryReader(bytes.subarray(4 + readUint(bytes, 0, 4))));
}

async function readMetadataBlocks(reader, { metaBoxes, items, locations, references, primaryId }) {
  // These metadata items describe another image, such as a depth map.
  const foreignIds = references
    .filter(({ type, toIds }) => type === 'cdsc' && !toIds.includes(primaryId))
    .map(({ fromId }) => fromId);
  function readItem(type) {
    const item = items.find(
      (candidate) => candidate.type === type && !foreignIds.includes(candidate.id),
    );
    const location = locations.get(item?.id);
    return readOptionalPart(() => location && readItemBytes(reader, metaBoxes, location));
  }
  const exifBytes = await readItem('Exif');
  return { exif: exifBytes && (await readExifItem(exifBytes)), xmp: await readItem('xmp') };
}

/** `clap` crops the coded size of `ispe`. */
function getStoredSize(properties) {
  const crop = selectBox(properties, 'clap')?.payload;
  if (crop) {
    const readFraction = (offset) =>
      Math.round(readUint(crop, offset, 4) / readUint(crop, offset + 4, 4));
    return { width: readFraction(0), height: readFraction(8) };
  }
  const { payload } = requireBox(properties, 'ispe');
  return { width: readUint(payload, 4, 4), height: readUint(payload, 8, 4) };
}

export async function readHeif(reader, boxes) {
  const metaBoxes = await readChildren(reader, skipBytes(requireBox(boxes, 'meta'), 4));
  const primaryId = parsePrimaryItemId(requireBox(metaBoxes, 'pitm').payload);
  const items = await readItems(reader, metaBoxes);
  const propertyBoxes = await readChildren(reader, requireBox(metaBoxes, 'iprp'));
  const allProperties = await readChildren(reader, requireBox(propertyBoxes, 'ipco'));
  const properties = propertyBoxes
    .filter(({ type }) => type === 'ipma')
    .flatMap(({ payload }) => parsePropertyIndexes(payload, primaryId))
    .flatMap((index) => allProperties[index] ?? []);
  const locations =
    (await readOptionalPart(() => parseItemLocations(requireBox(metaBoxes, 'iloc').payload))) ??
    new Map();
  assertImagesAreComplete(reader, items, locations);
  const references = (await readOptionalPart(() => readReferences(reader, metaBoxes))) ?? [];
  const facts = getImageFacts({ items, references, primaryId, properties, allProperties });
  const samsungBox = selectBox(boxes, 'sefd');
  const trailer =
    samsungBox && (await readSamsungTrailer(reader.slice(samsungBox.position, samsungBox.length)));
  return {
    ...getStoredSize(properties),
    // irot turns counterclockwise. Decoders ignore the EXIF orientation of a HEIF.
    orientation: toOrientation(-(selectBox(properties, 'irot')?.payload[0] ?? 0)),
    ...facts,
    hasMotion: selectBox(boxes, 'mpvd') !== null || trailer?.hasMotion,
    hasDepth: facts.hasDepth || trailer?.hasDepth,
    ...(await readOptionalPart(() =>
      readMetadataBlocks(reader, { metaBoxes, items, locations, references, primaryId }),
    )),
  };
}
