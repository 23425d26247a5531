import { createMemoryReader } from '../byteReader';
import { readUint } from '../bytes';
import { assertWithinFile } from '../corruption';
import { findResource, RESOURCE_ID } from '../metadata/iptc';
import { readExifBlock } from '../tiff/directories';

export const PSD_SIGNATURE = '8BPS';

const HEADER_LENGTH = 26;

/** Resolves with the range of the section at `position`, which starts with its length. */
async function readSection(reader, position, lengthSize) {
  assertWithinFile(reader, position + lengthSize, 'PSD section');
  const length = readUint(await reader.read(position, lengthSize), 0, lengthSize);
  const end = position + lengthSize + length;
  assertWithinFile(reader, end, 'PSD section');
  return { position: position + lengthSize, length, end };
}

/** Resolves with the range of the image resources, which hold the metadata. */
export async function findResourceSection(reader) {
  const colorSection = await readSection(reader, HEADER_LENGTH, 4);
  return readSection(reader, colorSection.end, 4);
}

/** Reads a PSD, or a PSB, which has version 2. */
export async function readPsd(reader) {
  const header = await reader.read(0, HEADER_LENGTH);
  const resourceSection = await findResourceSection(reader);
  const layerSection = await readSection(reader, resourceSection.end, header[5] === 2 ? 8 : 4);
  const resources = await reader.readBlock(resourceSection.position, resourceSection.length);
  const findBlock = (resourceId) => resources && findResource(resources, resourceId);
  const exif = findBlock(RESOURCE_ID.exif);
  return {
    format: 'psd',
    width: readUint(header, 18, 4),
    height: readUint(header, 14, 4),
    orientation: 1,
    hasAlpha: layerSection.length > 0,
    isLossless: true,
    bitDepth: readUint(header, 22, 2),
    exif: exif && (await readExifBlock(createMemoryReader(exif))),
    xmp: findBlock(RESOURCE_ID.xmp),
    iptc: findBlock(RESOURCE_ID.iptc),
  };
}
