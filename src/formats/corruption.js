import { CodedError } from '@/core/errors';
import { MAX_ELEMENT_COUNT } from './limits';

export function createCorruptionError(message, cause) {
  return new CodedError('CORRUPT_FILE', message, { cause });
}

export function createIncompleteError(message) {
  return new CodedError('INCOMPLETE_FILE', message);
}

/** Throws INCOMPLETE_FILE when the part `partName` of a file ends behind the file's last byte. */
export function assertWithinFile({ sizeBytes }, endPosition, partName) {
  if (endPosition > sizeBytes) {
    throw createIncompleteError(
      `The ${partName} ends at ${endPosition}, beyond sizeBytes ${sizeBytes}`,
    );
  }
}

export function assertElementCount(elementCount, elementName) {
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw createCorruptionError(`The ${elementName} count exceeds ${MAX_ELEMENT_COUNT}`);
  }
}

/**
 * Resolves with the result of `readPart`, or with null when that part is corrupt: broken metadata
 * must not fail a readable image. Every other error, such as a lost drive, passes through.
 */
export async function readOptionalPart(readPart) {
  try {
    return await readPart();
  } catch (error) {
    if (error.code === 'CORRUPT_FILE') {
      return null;
    }
    throw error;
  }
}
