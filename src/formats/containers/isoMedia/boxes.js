// A box is `{ type, position, length }`, with the range of its payload. `declaredEnd` is where its
// header says that it ends, which is beyond that range when its parent is too short.

import { hasSignature, readAscii, readUint } from '../../bytes';
import { assertElementCount, createCorruptionError } from '../../corruption';

export const UUID_LENGTH = 16;
export const XMP_UUID = '\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac';

/** Returns `box` without the first `byteCount` bytes of its payload. */
export function skipBytes(box, byteCount) {
  return { ...box, position: box.position + byteCount, length: box.length - byteCount };
}

/**
 * Resolves with the children of `parent`, up to the first of `lastType` or the first invalid one.
 */
export async function listBoxes(reader, parent, lastType) {
  const boxes = [];
  const end = parent.position + parent.length;
  let position = parent.position;
  while (position + 8 <= end) {
    assertElementCount(boxes.length, 'box');
    const header = await reader.read(position, Math.min(16, end - position));
    const shortSize = readUint(header, 0, 4);
    const headerLength = shortSize === 1 ? 16 : 8;
    // Size 1 announces a 64-bit size, and size 0 extends to the end.
    const declaredSize = shortSize === 1 ? readUint(header, 8, 8) : shortSize || end - position;
    const size = Math.min(declaredSize, end - position);
    if (size < headerLength) {
      break;
    }
    const type = readAscii(header, 4, 4);
    boxes.push({
      type,
      position: position + headerLength,
      length: size - headerLength,
      declaredEnd: position + declaredSize,
    });
    position = type === lastType ? end : position + size;
  }
  return boxes;
}

export function selectBox(boxes, type) {
  return boxes.find((box) => box.type === type) ?? null;
}

export function requireBox(boxes, type) {
  const box = selectBox(boxes, type);
  if (!box) {
    throw createCorruptionError(`The required box of type ${type} is missing`);
  }
  return box;
}

/** Resolves with the descendant of `parent` along the types of `path`, or null. */
export async function findBox(reader, parent, path) {
  let box = parent;
  for (const type of path) {
    box = box && selectBox(await listBoxes(reader, box, type), type);
  }
  return box;
}

/** Resolves with the payload of `box`; with no bytes when `box` is null or over the block limit. */
export async function readPayload(reader, box) {
  return (box && (await reader.readBlock(box.position, box.length))) ?? new Uint8Array(0);
}

/** Resolves with the box of extended type `uuid`, without that prefix, or null. */
export async function findUuidBox(reader, boxes, uuid) {
  for (const box of boxes.filter(({ type, length }) => type === 'uuid' && length >= UUID_LENGTH)) {
    if (hasSignature(await reader.read(box.position, UUID_LENGTH), uuid)) {
      return skipBytes(box, UUID_LENGTH);
    }
  }
  return null;
}

export function findXmpBox(reader, topLevelBoxes) {
  return findUuidBox(reader, topLevelBoxes, XMP_UUID);
}
