import { CodedError } from '@/core/errors';
import { concatenateBytes, readUint } from '@/formats/bytes';

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const FIRST_METADATA_MARKER = 0xe1;
const LAST_METADATA_MARKER = 0xef;
const COMMENT = 0xfe;

function isMetadataMarker(marker) {
  return marker === COMMENT || (marker >= FIRST_METADATA_MARKER && marker <= LAST_METADATA_MARKER);
}

/**
 * Returns a JPEG from the resizer without its APP1 to APP15 and comment segments. The resizer
 * copies none from its input, but a system encoder can write its own.
 */
export function removeJpegMetadata(bytes) {
  const parts = [bytes.subarray(0, 2)];
  let position = 2;
  while (bytes[position] === MARKER_PREFIX) {
    const marker = bytes[position + 1];
    if (marker === START_OF_SCAN) {
      return concatenateBytes([...parts, bytes.subarray(position)]);
    }
    const endPosition = position + 2 + readUint(bytes, position + 2, 2);
    if (!isMetadataMarker(marker)) {
      parts.push(bytes.subarray(position, endPosition));
    }
    position = endPosition;
  }
  throw new CodedError('DECODE_FAILED', `The JPEG has no marker at position ${position}`);
}
