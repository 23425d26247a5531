// A box is `{ type, position, length, region, payload }`. The range and `region` include its header.

import { encodeLatin1, readAscii, readUint } from '../../bytes';
import { KIND } from '../regions';

const MIN_HEADER_LENGTH = 8;
const PRINTABLE_TYPE_PATTERN = /^[ -~\xa9]{4}$/;

/**
 * Resolves with the `boxes` in `parent` and the `rest` behind them. In a list of metadata items,
 * types are numbers and not text. A fragmented video has thousands of boxes, so there is no limit.
 */
export async function splitBoxes(parent, { hasNumericTypes = false } = {}) {
  const boxes = [];
  let position = 0;
  while (position + MIN_HEADER_LENGTH <= parent.sizeBytes) {
    const header = await parent.readAtMost(position, 16);
    const type = readAscii(header, 4, 4);
    const shortSize = readUint(header, 0, 4);
    const headerLength = shortSize === 1 ? 16 : MIN_HEADER_LENGTH;
    const length =
      shortSize === 1 ? readUint(header, 8, 8) : shortSize || parent.sizeBytes - position;
    const isValidType = hasNumericTypes || PRINTABLE_TYPE_PATTERN.test(type);
    if (!isValidType || length < headerLength || position + length > parent.sizeBytes) {
      break;
    }
    const region = parent.slice(position, length);
    boxes.push({ type, position, length, region, payload: region.slice(headerLength) });
    position += length;
  }
  return { boxes, rest: parent.slice(position) };
}

/** Resolves with the boxes in `parent`. The bytes behind them are opaque. */
export async function listChildren(parent, options) {
  const { boxes, rest } = await splitBoxes(parent, options);
  rest.erase(KIND.opaque);
  return boxes;
}

/** Resolves with the payload of the descendant of `parent` along `path`, or null. */
export async function findPayload(parent, path) {
  let payload = parent;
  for (const type of path) {
    const { boxes } = await splitBoxes(payload);
    payload = boxes.find((box) => box.type === type)?.payload;
    if (!payload) {
      return null;
    }
  }
  return payload;
}

/** Turns `box` into a `free` box of zeros, which every reader skips. */
export function eraseBox(box, kind) {
  box.payload.erase(kind);
  box.region.replace(kind, 4, encodeLatin1('free'));
}
