import { createCorruptionError } from './corruption';
import { MAX_BLOCK_BYTES, MAX_READ_BYTES, MAX_READ_COUNT } from './limits';

/** A range read costs a round trip on a network share, so each one fetches at least this much. */
const MIN_READ_BYTES = 64 * 1024;

/** Returns a reader of `sizeBytes` bytes, which come from `loadRange(position, length)`. */
export function createReader(sizeBytes, loadRange) {
  /** Resolves with exactly `length` bytes, or rejects with CORRUPT_FILE. */
  function read(position, length) {
    if (!(position >= 0 && length >= 0 && position + length <= sizeBytes)) {
      const message = `position ${position} with length ${length} exceeds sizeBytes ${sizeBytes}`;
      return Promise.reject(createCorruptionError(message));
    }
    return loadRange(position, length);
  }

  return {
    sizeBytes,
    read,
    /** Resolves with fewer than `length` bytes at the end. */
    readAtMost: (position, length) => read(position, Math.min(length, sizeBytes - position)),
    /** Resolves with a metadata block, or with null when it is truncated or over the limit. */
    readBlock: (position, length) =>
      length <= MAX_BLOCK_BYTES && position + length <= sizeBytes
        ? read(position, length)
        : Promise.resolve(null),
    /** Returns a reader whose position 0 is `start`. */
    slice: (start, length = sizeBytes - start) =>
      createReader(Math.min(length, sizeBytes - start), (position, rangeLength) =>
        read(start + position, rangeLength),
      ),
  };
}

/** Returns a reader of bytes that are in memory. */
export function createMemoryReader(bytes) {
  return createReader(bytes.length, (position, length) =>
    Promise.resolve(bytes.subarray(position, position + length)),
  );
}

/** Returns a reader that caches its range reads and bounds their number and total length. */
export function createFileReader({ readRange, sizeBytes, header }) {
  const cachedRanges = [{ start: 0, bytes: header }];
  let totalReadBytes = 0;

  async function fetchRange(position, length) {
    const readLength = Math.min(Math.max(length, MIN_READ_BYTES), sizeBytes - position);
    totalReadBytes += readLength;
    if (cachedRanges.length > MAX_READ_COUNT || totalReadBytes > MAX_READ_BYTES) {
      throw createCorruptionError(
        `The structure needs more than ${MAX_READ_COUNT} reads or ${MAX_READ_BYTES} bytes`,
      );
    }
    const bytes = await readRange(position, readLength);
    cachedRanges.push({ start: position, bytes });
    if (bytes.length < length) {
      throw createCorruptionError(`The file ends within length ${length} of position ${position}`);
    }
    return bytes.subarray(0, length);
  }

  return createReader(sizeBytes, (position, length) => {
    for (const { start, bytes } of cachedRanges) {
      if (position >= start && position + length <= start + bytes.length) {
        return Promise.resolve(bytes.subarray(position - start, position - start + length));
      }
    }
    return fetchRange(position, length);
  });
}

/** Returns a reader for a pass over a file of any size. It caches only its last range read. */
export function createSequentialReader({ readRange, sizeBytes }) {
  let cachedRange = { start: 0, bytes: new Uint8Array(0) };

  return createReader(sizeBytes, async (position, length) => {
    if (
      position < cachedRange.start ||
      position + length > cachedRange.start + cachedRange.bytes.length
    ) {
      const readLength = Math.min(Math.max(length, MIN_READ_BYTES), sizeBytes - position);
      cachedRange = { start: position, bytes: await readRange(position, readLength) };
    }
    const offset = position - cachedRange.start;
    if (offset + length > cachedRange.bytes.length) {
      throw createCorruptionError(`The file ends within length ${length} of position ${position}`);
    }
    return cachedRange.bytes.subarray(offset, offset + length);
  });
}
