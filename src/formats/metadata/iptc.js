import { hasSignature, readUint, reinterpretAsUtf8 } from '../bytes';
import { createCorruptionError } from '../corruption';
import { exifr } from './exifr';
import { parseCaptureTime, parseKeywords, parseText } from './values';

const IPTC_RESOURCE_ID = 0x0404;
const MIN_RESOURCE_LENGTH = 12;

const roundUpToEven = (value) => value + (value % 2);

/** Returns the IPTC block among Photoshop image resources, or null. */
export function findIptcResource(resources) {
  let offset = 0;
  while (
    offset + MIN_RESOURCE_LENGTH <= resources.length &&
    hasSignature(resources, '8BIM', offset)
  ) {
    const lengthOffset = offset + 6 + roundUpToEven(1 + resources[offset + 6]);
    if (lengthOffset + 4 > resources.length) {
      return null;
    }
    const length = readUint(resources, lengthOffset, 4);
    if (readUint(resources, offset + 4, 2) === IPTC_RESOURCE_ID) {
      return resources.subarray(lengthOffset + 4, lengthOffset + 4 + length);
    }
    offset = lengthOffset + 4 + roundUpToEven(length);
  }
  return null;
}

/** exifr 7.1.3 decodes IPTC as Latin-1, but most writers use UTF-8, often without declaring it. */
function getTexts(value) {
  return [value ?? []].flat().map(reinterpretAsUtf8);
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
  const [date] = getTexts(datasets.DateCreated);
  const [time = '000000'] = getTexts(datasets.TimeCreated);
  return {
    captureTime: parseCaptureTime(date && `${date}T${time}`),
    keywords: parseKeywords(getTexts(datasets.Keywords)),
    caption: parseText(getTexts(datasets.Caption)[0]),
  };
}
