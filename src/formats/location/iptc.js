import { decodeLatin1, readUint } from '../bytes';
import { KIND } from './regions';
import { hasCoordinates } from './text';

const TAG_MARKER = 0x1c;
const HEADER_LENGTH = 5;
const APPLICATION_RECORD = 2;
/** Content location code and name, city, sub-location, state, country code and country name. */
const PLACE_DATASETS = [26, 27, 90, 92, 95, 100, 101];
/** A length with this bit is the size of the real length, which follows it. */
const EXTENDED_LENGTH_BIT = 0x8000;

function listDatasets(bytes) {
  const datasets = [];
  let start = bytes.indexOf(TAG_MARKER);
  while (start !== -1 && start + HEADER_LENGTH <= bytes.length) {
    const shortLength = readUint(bytes, start + 3, 2);
    const lengthSize = shortLength & EXTENDED_LENGTH_BIT ? shortLength - EXTENDED_LENGTH_BIT : 0;
    const valueStart = start + HEADER_LENGTH + lengthSize;
    const length = lengthSize ? readUint(bytes, start + HEADER_LENGTH, lengthSize) : shortLength;
    const end = Math.min(valueStart + length, bytes.length);
    datasets.push({
      bytes: bytes.subarray(start, end),
      isPlace: bytes[start + 1] === APPLICATION_RECORD && PLACE_DATASETS.includes(bytes[start + 2]),
      text: decodeLatin1(bytes.subarray(valueStart, end)),
    });
    start = bytes.indexOf(TAG_MARKER, end);
  }
  return datasets;
}

function isLocation({ isPlace, text }) {
  return isPlace ? /[^\s\0]/.test(text) : hasCoordinates(text);
}

/** Moves the other datasets of an IPTC-IIM block to its start. Readers take zeros as padding. */
export async function inspectIptc(region) {
  const datasets = listDatasets(await region.readAll());
  if (datasets.some(isLocation)) {
    const block = new Uint8Array(region.sizeBytes);
    let offset = 0;
    for (const dataset of datasets.filter((other) => !other.isPlace && !isLocation(other))) {
      block.set(dataset.bytes, offset);
      offset += dataset.bytes.length;
    }
    region.replace(KIND.location, 0, block);
  }
}
