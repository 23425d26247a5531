// A region is a reader that also collects patches. A patch is `{ kind, position, length, bytes }`:
// it replaces a range with `bytes`, or with zeros when `bytes` is null. No patch changes a length,
// so every offset in the file stays valid.

import { CodedError } from '@/core/errors';
import { createReader } from '../byteReader';
import { concatenateBytes } from '../bytes';
import { MAX_INSPECTED_BLOCK_BYTES } from '../limits';

/** What the range of a patch holds. */
export const KIND = {
  /** Coordinates or place names. */
  location: 'location',
  /** Data that often holds coordinates and is not decoded, such as a telemetry track. */
  telemetry: 'telemetry',
  /** Location fields without a position, such as (0, 0). */
  emptyLocation: 'emptyLocation',
  /** Other data that is not decoded. It is erased only from a file that has a location. */
  opaque: 'opaque',
};

export function createUnremovableError(message, cause) {
  return new CodedError('LOCATION_NOT_REMOVABLE', message, { cause });
}

/** Returns a region that passes its patches to `addPatch`. `options` pass on to its slices. */
export function createRegion(reader, addPatch, options) {
  return {
    ...reader,
    options,
    addPatch,
    /** A range beyond the end is cut, so that no patch reaches outside its region. */
    slice(start, length = reader.sizeBytes - start) {
      const sliceStart = Math.min(start, reader.sizeBytes);
      return createRegion(
        reader.slice(sliceStart, Math.max(0, length)),
        (patch) => addPatch({ ...patch, position: sliceStart + patch.position }),
        options,
      );
    },
    erase(kind) {
      if (reader.sizeBytes > 0) {
        addPatch({ kind, position: 0, length: reader.sizeBytes, bytes: null });
      }
    },
    replace: (kind, position, bytes) => addPatch({ kind, position, length: bytes.length, bytes }),
    readAll() {
      if (reader.sizeBytes > MAX_INSPECTED_BLOCK_BYTES) {
        throw createUnremovableError(
          `sizeBytes ${reader.sizeBytes} of a block exceeds ${MAX_INSPECTED_BLOCK_BYTES}`,
        );
      }
      return reader.read(0, reader.sizeBytes);
    },
  };
}

export function sliceRange(region, { position, length }) {
  return region.slice(position, length);
}

/** Returns one region of a block that is stored in several `parts`. */
export function joinRegions(parts) {
  /** Returns the pieces of a range: its `offset` there, and its `position` within the `part`. */
  function splitRange(position, length) {
    let partEnd = 0;
    return parts.flatMap((part) => {
      const partStart = partEnd;
      partEnd += part.sizeBytes;
      const start = Math.max(position, partStart);
      const end = Math.min(position + length, partEnd);
      return start < end
        ? { part, offset: start - position, position: start - partStart, length: end - start }
        : [];
    });
  }

  async function loadRange(rangePosition, rangeLength) {
    const pieces = [];
    for (const { part, position, length } of splitRange(rangePosition, rangeLength)) {
      pieces.push(await part.read(position, length));
    }
    return concatenateBytes(pieces);
  }

  function addPatch(patch) {
    for (const { part, offset, position, length } of splitRange(patch.position, patch.length)) {
      const bytes = patch.bytes && patch.bytes.subarray(offset, offset + length);
      part.addPatch({ kind: patch.kind, position, length, bytes });
    }
  }

  const sizeBytes = parts.reduce((total, part) => total + part.sizeBytes, 0);
  return createRegion(createReader(sizeBytes, loadRange), addPatch, parts[0].options);
}

/** Resolves with the patches that `inspect(region)` makes to the bytes of `reader`. */
export async function collectPatches(reader, options, inspect) {
  const patches = [];
  await inspect(createRegion(reader, (patch) => patches.push(patch), options));
  return patches;
}

/** Returns the first of the kinds in KIND that one of `patches` has, or null. */
export function getStrongestKind(patches) {
  return Object.values(KIND).find((kind) => patches.some((patch) => patch.kind === kind)) ?? null;
}

/** Returns a copy of `bytes` with `patches` applied. */
export function applyPatches(bytes, patches) {
  const patchedBytes = new Uint8Array(bytes);
  for (const patch of patches) {
    patchedBytes.set(patch.bytes ?? new Uint8Array(patch.length), patch.position);
  }
  return patchedBytes;
}

/** Returns the ranges within `outerRange` that none of `ranges` covers. */
export function listGaps(outerRange, ranges) {
  const outerEnd = outerRange.position + outerRange.length;
  const sortedRanges = [...ranges].sort((left, right) => left.position - right.position);
  const gaps = [];
  let position = outerRange.position;
  for (const range of [...sortedRanges, { position: outerEnd, length: 0 }]) {
    const gapEnd = Math.min(range.position, outerEnd);
    if (gapEnd > position) {
      gaps.push({ position, length: gapEnd - position });
    }
    position = Math.max(position, range.position + range.length);
  }
  return gaps;
}
