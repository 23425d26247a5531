// TIFF structures and Photoshop resources, each of which can hold the other.

import { decodeLatin1, hasSignature } from '../bytes';
import { assertElementCount, readOptionalPart } from '../corruption';
import { MAX_ELEMENT_COUNT } from '../limits';
import { listResources, RESOURCE_ID } from '../metadata/iptc';
import { openTiff, readDirectory, readNumbers, readTagBytes } from '../tiff/directories';
import { TAG } from '../tiff/tags';
import { inspectIptc } from './iptc';
import { inspectMakerNote } from './makerNotes';
import { KIND, sliceRange } from './regions';
import { inspectText } from './text';
import { inspectXml } from './xml';

/** The latitude and longitude of the camera and of its destination. */
const GPS_COORDINATE_TAGS = [0x02, 0x04, 0x14, 0x16];
const GPS_AREA_TAG = 0x1c;
/** An undefined text value starts with the name of its encoding. */
const ENCODING_NAME_LENGTH = 8;
/** ImageDescription, UserComment, and the title, comment, keywords and subject of Windows. */
const TEXT_TAGS = [0x010e, 0x9286, 0x9c9b, 0x9c9c, 0x9c9e, 0x9c9f];
/** ModelTiepoint and ModelTransformation place a GeoTIFF on the map. */
const GEOTIFF_TAGS = [0x8482, 0x85d8];
/** DNGPrivateData and OriginalRawFileData hold parts of the file that a DNG was made from. */
const DNG_ORIGINAL_TAGS = [0xc634, 0xc68c];
const SECOND_EXIF_RESOURCE_ID = 0x0423;

async function classifyGpsDirectory({ tiff, entries, cutValueEnds }) {
  const coordinates = GPS_COORDINATE_TAGS.flatMap((tag) => entries.get(tag) ?? []);
  for (const entry of coordinates) {
    const bytes = await sliceRange(tiff.reader, entry).readAll();
    // The first four bytes of a rational are its numerator.
    if (bytes.some((byte, index) => byte !== 0 && index % 8 < 4)) {
      return KIND.location;
    }
  }
  const area = entries.get(GPS_AREA_TAG);
  const areaName =
    area && (await sliceRange(tiff.reader, area).slice(ENCODING_NAME_LENGTH).readAll());
  if (areaName && /[^\0\s-]/.test(decodeLatin1(areaName))) {
    return KIND.location;
  }
  return coordinates.length > 0 || cutValueEnds.size > 0 ? KIND.emptyLocation : KIND.opaque;
}

/** Erases the values and the entries, which leaves a valid directory of no entries. */
async function inspectGpsDirectory(tiff, offset) {
  const directory = await readDirectory(tiff, offset);
  const kind = await classifyGpsDirectory(directory);
  for (const range of [...directory.entries.values(), directory.range]) {
    sliceRange(tiff.reader, range).erase(kind);
  }
}

const VALUE_INSPECTORS = new Map([
  [TAG.xmp, inspectXml],
  [TAG.iptc, inspectIptc],
  [TAG.photoshopResources, inspectResources],
  ...TEXT_TAGS.map((tag) => [tag, inspectText]),
  ...GEOTIFF_TAGS.map((tag) => [tag, inspectGeoTiffValue]),
]);

async function inspectGeoTiffValue(region) {
  if ((await region.readAll()).some(Boolean)) {
    region.erase(KIND.location);
  }
}

async function inspectDirectory(directory, make) {
  const { tiff, entries } = directory;
  for (const [tag, entry] of entries) {
    await VALUE_INSPECTORS.get(tag)?.(sliceRange(tiff.reader, entry));
    if (DNG_ORIGINAL_TAGS.includes(tag) && entries.has(TAG.dngVersion)) {
      sliceRange(tiff.reader, entry).erase(KIND.opaque);
    }
  }
  if (entries.has(TAG.makerNote)) {
    await inspectMakerNote(tiff, entries.get(TAG.makerNote), make);
  }
  for (const offset of (await readNumbers(directory, TAG.gpsDirectory, 1)).filter(Boolean)) {
    await inspectGpsDirectory(tiff, offset);
  }
}

/** Inspects every directory: each page, thumbnail and subdirectory can have its own GPS data. */
export async function inspectTiff(region) {
  const tiff = await openTiff(region);
  const main = await readDirectory(tiff, tiff.firstOffset);
  const make = decodeLatin1((await readTagBytes(main, TAG.make)) ?? new Uint8Array(0));
  const directories = [main];
  const visitedOffsets = new Set([0, tiff.firstOffset]);
  for (const directory of directories) {
    assertElementCount(directories.length, 'TIFF directory');
    await inspectDirectory(directory, make);
    const offsets = [
      ...(await readNumbers(directory, TAG.exifDirectory, 1)),
      ...(await readNumbers(directory, TAG.subDirectories, MAX_ELEMENT_COUNT)),
      directory.nextOffset,
    ];
    for (const offset of offsets.filter((candidate) => !visitedOffsets.has(candidate))) {
      visitedOffsets.add(offset);
      // Many writers leave an invalid offset behind their last directory.
      const linkedDirectory = await readOptionalPart(() => readDirectory(tiff, offset));
      if (linkedDirectory) {
        directories.push(linkedDirectory);
      }
    }
  }
}

/** Inspects an EXIF block, with or without the prefix that JPEG gives it. */
export async function inspectExif(region) {
  const hasPrefix = hasSignature(await region.readAtMost(0, 6), 'Exif\0');
  await inspectTiff(hasPrefix ? region.slice(6) : region);
}

/** Inspects a TIFF structure whose first directory is the GPS directory, as Canon writes it. */
export async function inspectGpsBlock(region) {
  const tiff = await openTiff(region);
  await inspectGpsDirectory(tiff, tiff.firstOffset);
}

const RESOURCE_INSPECTORS = new Map([
  [RESOURCE_ID.iptc, inspectIptc],
  [RESOURCE_ID.exif, inspectExif],
  [SECOND_EXIF_RESOURCE_ID, inspectExif],
  [RESOURCE_ID.xmp, inspectXml],
]);

export async function inspectResources(region) {
  let end = 0;
  for (const { id, offset, length } of listResources(await region.readAll())) {
    await RESOURCE_INSPECTORS.get(id)?.(region.slice(offset, length));
    end = offset + length;
  }
  region.slice(end).erase(KIND.opaque);
}
