import { hasSignature, readUint, reinterpretText } from '../bytes';
import { createCorruptionError } from '../corruption';
import { DATE_SOURCE, parseDateCreated } from './captureTime';
import { exifr } from './exifr';
import { parseText, parseTexts } from './values';

export const RESOURCE_ID = { iptc: 0x0404, exif: 0x0422, xmp: 0x0424 };
const MIN_RESOURCE_LENGTH = 12;

const roundUpToEven = (value) => value + (value % 2);

/** Returns `{ id, offset, length }` of each Photoshop image resource, up to an invalid one. */
export function listResources(bytes) {
  const resources = [];
  let offset = 0;
  while (offset + MIN_RESOURCE_LENGTH <= bytes.length && hasSignature(bytes, '8BIM', offset)) {
    const lengthOffset = offset + 6 + roundUpToEven(1 + bytes[offset + 6]);
    if (lengthOffset + 4 > bytes.length) {
      break;
    }
    const length = readUint(bytes, lengthOffset, 4);
    resources.push({ id: readUint(bytes, offset + 4, 2), offset: lengthOffset + 4, length });
    offset = lengthOffset + 4 + roundUpToEven(length);
  }
  return resources;
}

/** Returns the block of `resourceId` among Photoshop image resources, or null. */
export function findResource(bytes, resourceId) {
  const resource = listResources(bytes).find(({ id }) => id === resourceId);
  return resource ? bytes.subarray(resource.offset, resource.offset + resource.length) : null;
}

export function findIptcResource(resources) {
  return findResource(resources, RESOURCE_ID.iptc);
}

/** exifr 7.1.3 decodes IPTC as Latin-1, but most writers use UTF-8, often without declaring it. */
function getTexts(value) {
  return [value ?? []].flat().map(reinterpretText);
}

function parseDatasets(block) {
  try {
    // A copy, because exifr reads a truncated value on into the rest of the underlying buffer.
    return exifr.segmentParsers.get('iptc').parse(new Uint8Array(block));
  } catch (cause) {
    throw createCorruptionError(`The IPTC block of length ${block.length} is invalid`, cause);
  }
}

/** Returns the metadata record of an IPTC-IIM block. */
export function parseIptc(block) {
  const datasets = parseDatasets(block);
  const getText = (name) => parseText(getTexts(datasets[name])[0]);
  const dateParts = [getText('DateCreated') ?? '', getText('TimeCreated')];
  return {
    captureTime: parseDateCreated(
      dateParts.filter((part) => part !== null).join('T'),
      DATE_SOURCE.editor,
    ),
    iptcKeywords: parseTexts(getTexts(datasets.Keywords)),
    iptcCaption: getText('Caption'),
    title: getText('ObjectName'),
    descriptions: parseTexts(getTexts(datasets.Headline)),
    city: getText('City'),
    state: getText('State'),
    country: getText('Country'),
    creator: parseText(parseTexts(getTexts(datasets.Byline)).join('; ')),
    copyright: getText('CopyrightNotice'),
  };
}
