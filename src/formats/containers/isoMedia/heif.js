import { createMemoryReader } from '../../byteReader';
import { concatenateBytes, hasSignature, readUint } from '../../bytes';
import { readOptionalPart } from '../../corruption';
import { MAX_BLOCK_BYTES } from '../../limits';
import { toOrientation } from '../../orientation';
import { readExifBlock } from '../../tiff/directories';
import { isHdrColorBox } from '../transferFunctions';
import { listBoxes, readPayload, requireBox, selectBox, skipBytes } from './boxes';
import {
  parseItemInfo,
  parseItemLocations,
  parseItemReference,
  parsePrimaryItemId,
  parsePropertyIndexes,
} from './heifTables';

const APPLE_GAIN_MAP_TYPE = 'urn:com:apple:photo:2020:aux:hdrgainmap';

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

/** Resolves with the ids of metadata items that describe another image, such as a depth map. */
async function findForeignItemIds(reader, metaBoxes, primaryId) {
  const referenceBox = selectBox(metaBoxes, 'iref');
  const references = referenceBox ? await readChildren(reader, skipBytes(referenceBox, 4)) : [];
  return references
    .filter(({ type }) => type === 'cdsc')
    .map(({ payload }) => parseItemReference(payload, referenceBox.payload[0] === 0 ? 2 : 4))
    .filter(({ toIds }) => !toIds.includes(primaryId))
    .map(({ fromId }) => fromId);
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

async function readMetadataBlocks(reader, { metaBoxes, items, primaryId }) {
  const locations = parseItemLocations(requireBox(metaBoxes, 'iloc').payload);
  const foreignIds = await findForeignItemIds(reader, metaBoxes, primaryId);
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

function isHdrProperty({ type, payload }) {
  return (
    (type === 'colr' && isHdrColorBox(payload)) ||
    (type === 'auxC' && hasSignature(payload, APPLE_GAIN_MAP_TYPE, 4))
  );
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
  return {
    format: 'heic',
    ...getStoredSize(properties),
    // irot turns counterclockwise. Decoders ignore the EXIF orientation of a HEIF.
    orientation: toOrientation(-(selectBox(properties, 'irot')?.payload[0] ?? 0)),
    isHdr: allProperties.some(isHdrProperty) || items.some(({ type }) => type === 'tmap'),
    ...(await readOptionalPart(() => readMetadataBlocks(reader, { metaBoxes, items, primaryId }))),
  };
}
