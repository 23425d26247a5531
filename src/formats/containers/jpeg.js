import { concatenateBytes, findSignature, readUint } from '../bytes';
import { readOptionalPart } from '../corruption';
import { MAX_BLOCK_BYTES } from '../limits';
import { findIptcResource } from '../metadata/iptc';
import { readExifBlock, readFirstDirectory, readTagBytes } from '../tiff/directories';
import { findPayloads, MARKER, readJpegSegments } from './jpegSegments';

const XMP_IDENTIFIER = 'http://ns.adobe.com/xap/1.0/\0';
const ISO_GAIN_MAP_IDENTIFIER = 'urn:iso:std:iso:ts:21496:-1';
const GAIN_MAP_NAMESPACES = ['ns.adobe.com/hdr-gain-map/', 'ns.apple.com/HDRGainMap/'];

const MPF_ENTRY_TAG = 0xb002;
const MPF_ENTRY_LENGTH = 16;
const MAX_MPF_IMAGE_COUNT = 8;
/** MPF image types: undefined, and gain map. The others are previews and stereo frames. */
const GAIN_MAP_IMAGE_TYPES = [0x000000, 0x050000];

async function readXmp(reader, segments) {
  const [payload] = findPayloads(segments, MARKER.app1, XMP_IDENTIFIER);
  return payload ? reader.read(payload.position, payload.length) : null;
}

/** Photoshop splits its resources over as many segments as they need. */
async function readIptc(reader, segments) {
  const parts = [];
  let totalLength = 0;
  for (const { position, length } of findPayloads(segments, MARKER.app13, 'Photoshop 3.0\0')) {
    totalLength += length;
    if (totalLength <= MAX_BLOCK_BYTES) {
      parts.push(await reader.read(position, length));
    }
  }
  return findIptcResource(concatenateBytes(parts));
}

/**
 * Resolves with a reader for each further image of the Multi-Picture Format that can be a gain map.
 */
async function findGainMapCandidates(reader, segments) {
  const [payload] = findPayloads(segments, MARKER.app2, 'MPF\0');
  if (!payload) {
    return [];
  }
  const directory = await readFirstDirectory(reader.slice(payload.position, payload.length));
  const table = (await readTagBytes(directory, MPF_ENTRY_TAG)) ?? [];
  const imageCount = Math.min(Math.floor(table.length / MPF_ENTRY_LENGTH), MAX_MPF_IMAGE_COUNT);
  const candidates = [];
  for (let index = 1; index < imageCount; index += 1) {
    const [attributes, length, offset] = [0, 4, 8].map((fieldOffset) =>
      readUint(table, index * MPF_ENTRY_LENGTH + fieldOffset, 4, directory.tiff.isLittleEndian),
    );
    if (GAIN_MAP_IMAGE_TYPES.includes(attributes & 0xffffff)) {
      candidates.push(reader.slice(payload.position + offset, length));
    }
  }
  return candidates;
}

async function isGainMap(imageReader) {
  const { segments } = await readJpegSegments(imageReader);
  if (findPayloads(segments, MARKER.app2, ISO_GAIN_MAP_IDENTIFIER).length > 0) {
    return true;
  }
  const xmp = await readXmp(imageReader, segments);
  return xmp !== null && GAIN_MAP_NAMESPACES.some((name) => findSignature(xmp, name) !== -1);
}

/** Editors drop the gain map but keep the XMP that announces it, so the map itself is checked. */
async function hasGainMap(reader, segments) {
  const candidates = await readOptionalPart(() => findGainMapCandidates(reader, segments));
  for (const candidate of candidates ?? []) {
    if (await readOptionalPart(() => isGainMap(candidate))) {
      return true;
    }
  }
  return false;
}

export async function readJpeg(reader) {
  const { width, height, segments } = await readJpegSegments(reader);
  const [exifPayload] = findPayloads(segments, MARKER.app1, 'Exif\0\0');
  return {
    format: 'jpeg',
    width,
    height,
    isHdr: await hasGainMap(reader, segments),
    exif:
      exifPayload && (await readExifBlock(reader.slice(exifPayload.position, exifPayload.length))),
    xmp: await readXmp(reader, segments),
    iptc: await readIptc(reader, segments),
  };
}
