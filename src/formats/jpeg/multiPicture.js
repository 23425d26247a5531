// The further images of a JPEG in the Multi-Picture Format (CIPA DC-007).

import { findSignature, readUint } from '../bytes';
import {
  findPayloads,
  isJpeg,
  MARKER,
  readJpegSegments,
  readJpegXmp,
} from '../containers/jpegSegments';
import { assertWithinFile, readOptionalPart } from '../corruption';
import { readFirstDirectory, readTagBytes } from '../tiff/directories';

const ISO_GAIN_MAP_IDENTIFIER = 'urn:iso:std:iso:ts:21496:-1';
const GAIN_MAP_NAMESPACES = ['ns.adobe.com/hdr-gain-map/', 'ns.apple.com/HDRGainMap/'];
const DEPTH_MAP_NAMESPACES = ['ns.apple.com/depthData/', 'ns.apple.com/portraitEffectsMatte/'];

const ENTRY_TAG = 0xb002;
const ENTRY_LENGTH = 16;
const MAX_IMAGE_COUNT = 8;
/** The high byte of an image type. Gain maps and depth maps can have the undefined class. */
const IMAGE_CLASS = { undefined: 0, preview: 1, frame: 2, gainMap: 5 };

/** Resolves with `{ imageClass, position, length }` of each image but the first. */
async function listImages(reader, segments) {
  const [payload] = findPayloads(segments, MARKER.app2, 'MPF\0');
  if (!payload) {
    return [];
  }
  const directory = await readFirstDirectory(reader.slice(payload.position, payload.length));
  const table = (await readTagBytes(directory, ENTRY_TAG)) ?? [];
  const imageCount = Math.min(Math.floor(table.length / ENTRY_LENGTH), MAX_IMAGE_COUNT);
  const images = [];
  for (let index = 1; index < imageCount; index += 1) {
    const [attributes, length, offset] = [0, 4, 8].map((fieldOffset) =>
      readUint(table, index * ENTRY_LENGTH + fieldOffset, 4, directory.tiff.isLittleEndian),
    );
    images.push({
      imageClass: (attributes >> 16) & 0xff,
      position: payload.position + offset,
      length,
    });
  }
  return images;
}

/** Resolves with the name of the fact that the image makes true, or null. */
async function classifyImage(reader, { imageClass, position, length }) {
  if (!isJpeg(await reader.read(position, 3))) {
    return null;
  }
  assertWithinFile(reader, position + length, 'further image of the JPEG');
  if (imageClass === IMAGE_CLASS.frame) {
    return 'hasFurtherFrames';
  }
  const imageReader = reader.slice(position, length);
  const { segments } = await readJpegSegments(imageReader);
  const xmp = await readJpegXmp(imageReader, segments);
  const hasNamespace = (names) => xmp && names.some((name) => findSignature(xmp, name) !== -1);
  const isIsoGainMap = findPayloads(segments, MARKER.app2, ISO_GAIN_MAP_IDENTIFIER).length > 0;
  if (isIsoGainMap || hasNamespace(GAIN_MAP_NAMESPACES)) {
    return 'hasGainMap';
  }
  return hasNamespace(DEPTH_MAP_NAMESPACES) ? 'hasDepth' : null;
}

/** Editors drop these images but keep the index and XMP that announce them, so each one is read. */
export async function readMultiPictureFacts(reader, segments) {
  const facts = { hasGainMap: false, hasDepth: false, hasFurtherFrames: false };
  const images = (await readOptionalPart(() => listImages(reader, segments))) ?? [];
  for (const image of images.filter(({ imageClass }) => imageClass !== IMAGE_CLASS.preview)) {
    const factName = await readOptionalPart(() => classifyImage(reader, image));
    if (factName) {
      facts[factName] = true;
    }
  }
  return facts;
}
