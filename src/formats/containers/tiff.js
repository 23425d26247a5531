import { decodeUtf8, hasSignature, readUint } from '../bytes';
import { assertWithinFile, readOptionalPart } from '../corruption';
import { MAX_ELEMENT_COUNT, MAX_TIFF_DIRECTORY_COUNT } from '../limits';
import { getOtherRawFormat, hasRawExtension } from '../mediaTypes';
import { findIptcResource } from '../metadata/iptc';
import { readRw2 } from '../raw/rw2';
import { readTiffRaw } from '../raw/tiffRaw';
import { assertImageDataIsComplete } from '../tiff/completeness';
import {
  hasByteOrderMark,
  openTiff,
  readDirectory,
  readExifDirectories,
  readNumber,
  readNumbers,
  readSize,
  readTagBytes,
} from '../tiff/directories';
import { COMPRESSION, PHOTOMETRIC, TAG } from '../tiff/tags';

const TIFF_MAGIC_NUMBERS = [42, 43];
const RAW_FORMATS_BY_MAGIC_NUMBER = new Map([
  [0x0055, 'rw2'],
  [0x4f52, 'orf'],
  [0x5352, 'orf'],
]);
const RAW_FORMATS_BY_MAKE = [
  { makePattern: /^nikon/i, format: 'nef' },
  { makePattern: /^sony/i, format: 'arw' },
  { makePattern: /^(pentax|ricoh|asahi|samsung)/i, format: 'pef' },
];
const SENSOR_PHOTOMETRICS = [PHOTOMETRIC.colorFilterArray, PHOTOMETRIC.linearRaw];
const SENSOR_COMPRESSIONS = [COMPRESSION.sonyRaw, COMPRESSION.nikonRaw, COMPRESSION.pentaxRaw];
const LOSSY_COMPRESSIONS = [COMPRESSION.oldJpeg, COMPRESSION.jpeg];
/** ExtraSamples: premultiplied and straight alpha. */
const ALPHA_SAMPLE_TYPES = [1, 2];
/** Bits of NewSubfileType, and DNG's value for a depth map. */
const SUBFILE_TYPE = { reducedResolution: 1, mask: 4, depthMap: 8 };

export function isTiff(header) {
  if (header.length < 4 || !hasByteOrderMark(header)) {
    return false;
  }
  const magicNumber = readUint(header, 2, 2, hasSignature(header, 'II'));
  return TIFF_MAGIC_NUMBERS.includes(magicNumber) || RAW_FORMATS_BY_MAGIC_NUMBER.has(magicNumber);
}

/** Resolves with `main`, its subdirectories and its successors, each once. */
async function listImageDirectories(main) {
  const directories = [main];
  const visitedOffsets = new Set([0, main.tiff.firstOffset]);
  for (let index = 0; index < directories.length; index += 1) {
    const directory = directories[index];
    const childOffsets = await readNumbers(directory, TAG.subDirectories, MAX_TIFF_DIRECTORY_COUNT);
    for (const offset of [...childOffsets, directory.nextOffset]) {
      if (!visitedOffsets.has(offset) && visitedOffsets.size <= MAX_TIFF_DIRECTORY_COUNT) {
        visitedOffsets.add(offset);
        const nextDirectory = await readOptionalPart(() => readDirectory(main.tiff, offset));
        if (nextDirectory) {
          directories.push(nextDirectory);
        }
      }
    }
  }
  return directories;
}

async function isSensorData(directory) {
  return (
    SENSOR_PHOTOMETRICS.includes(await readNumber(directory, TAG.photometricInterpretation)) ||
    SENSOR_COMPRESSIONS.includes(await readNumber(directory, TAG.compression))
  );
}

/**
 * NEF, ARW and PEF have no signature, and the same makers' cameras and scanners write plain TIFF.
 */
async function identifyFormat(directories, fileName) {
  const [main] = directories;
  const { reader, magicNumber } = main.tiff;
  if (RAW_FORMATS_BY_MAGIC_NUMBER.has(magicNumber)) {
    return RAW_FORMATS_BY_MAGIC_NUMBER.get(magicNumber);
  }
  if (main.entries.has(TAG.dngVersion)) {
    return 'dng';
  }
  if (hasSignature(await reader.readAtMost(8, 2), 'CR')) {
    return 'cr2';
  }
  if (getOtherRawFormat(fileName)) {
    return getOtherRawFormat(fileName);
  }
  const make = decodeUtf8((await readTagBytes(main, TAG.make)) ?? new Uint8Array(0));
  const rawFormat = RAW_FORMATS_BY_MAKE.find(({ makePattern }) => makePattern.test(make))?.format;
  if (!rawFormat) {
    return 'tiff';
  }
  const sensorFlags = await Promise.all(directories.map(isSensorData));
  return sensorFlags.includes(true) || hasRawExtension(fileName) ? rawFormat : 'tiff';
}

async function readIptc(main) {
  const iptc = await readTagBytes(main, TAG.iptc);
  if (iptc) {
    return iptc;
  }
  const resources = await readTagBytes(main, TAG.photoshopResources);
  return resources && findIptcResource(resources);
}

async function readSubfileTypes(directories) {
  return Promise.all(directories.map((directory) => readNumber(directory, TAG.newSubfileType)));
}

async function readPlainImage(directories) {
  const [main, ...otherDirectories] = directories;
  const extraSampleTypes = await readNumbers(main, TAG.extraSamples, MAX_ELEMENT_COUNT);
  const isPage = (type) => (type & (SUBFILE_TYPE.reducedResolution | SUBFILE_TYPE.mask)) === 0;
  // A camera's thumbnail directory has neither a size nor a NewSubfileType.
  const otherImages = otherDirectories.filter(({ entries }) => entries.has(TAG.imageWidth));
  return {
    ...(await readSize(main)),
    hasAlpha: extraSampleTypes.some((type) => ALPHA_SAMPLE_TYPES.includes(type)),
    isAnimated: (await readSubfileTypes(otherImages)).some(isPage),
    isLossless: !LOSSY_COMPRESSIONS.includes(await readNumber(main, TAG.compression)),
    bitDepth: (await readNumber(main, TAG.bitsPerSample)) ?? 1,
  };
}

async function readImageFields(format, directories, exifDirectory) {
  const [main] = directories;
  const { reader } = main.tiff;
  if (format === 'rw2') {
    return readRw2(reader, main);
  }
  await assertImageDataIsComplete(directories, { isRaw: format !== 'tiff' });
  if (format === 'tiff') {
    return readPlainImage(directories);
  }
  const subfileTypes = await readSubfileTypes(directories);
  return {
    ...(await readTiffRaw(reader, directories, exifDirectory)),
    hasDepth: format === 'dng' && subfileTypes.some((type) => (type & SUBFILE_TYPE.depthMap) !== 0),
  };
}

/** Reads a TIFF, a BigTIFF, or a RAW format that is built on TIFF. */
export async function readTiff(reader, fileName) {
  const tiff = await openTiff(reader);
  // libtiff writes the directory behind the image data.
  assertWithinFile(reader, tiff.firstOffset + 2, 'first TIFF directory');
  const main = await readDirectory(tiff, tiff.firstOffset);
  const directories = await listImageDirectories(main);
  const format = await identifyFormat(directories, fileName);
  const exif = await readExifDirectories(main);
  return {
    format,
    exif,
    xmp: await readTagBytes(main, TAG.xmp),
    iptc: await readIptc(main),
    ...(await readImageFields(format, directories, exif.exif)),
  };
}
