import { CodedError } from '@/core/errors';
import { createFileReader } from './byteReader';
import { hasSignature } from './bytes';
import { readGif } from './containers/gif';
import { isIsoMedia, readIsoMedia } from './containers/isoMedia/isoMedia';
import { readJpeg } from './containers/jpeg';
import { isJpeg } from './containers/jpegSegments';
import { PNG_SIGNATURE, readPng } from './containers/png';
import { RAF_SIGNATURE, readRaf } from './containers/raf';
import { isTiff, readTiff } from './containers/tiff';
import { readWebp } from './containers/webp';

const CONTAINER_TYPES = [
  { matches: isJpeg, read: readJpeg },
  { matches: (header) => hasSignature(header, PNG_SIGNATURE), read: readPng },
  { matches: (header) => hasSignature(header, 'GIF8'), read: readGif },
  {
    matches: (header) => hasSignature(header, 'RIFF') && hasSignature(header, 'WEBP', 8),
    read: readWebp,
  },
  { matches: isTiff, read: readTiff },
  { matches: (header) => hasSignature(header, RAF_SIGNATURE), read: readRaf },
  { matches: isIsoMedia, read: readIsoMedia },
];

/**
 * Identifies a file by its bytes and reads its structure. Resolves with `format` and the stored
 * `width` and `height`, and with those of these fields that apply:
 *
 * - `mediaType`, `isRaw`, `isHdr`, `durationSec`
 * - `orientation`, when the container decides it and EXIF does not
 * - `previews`: the embedded JPEGs as `{ position, length, width, height }`, smallest first
 * - `exif` (directories), `xmp` and `iptc` (bytes), `record` (the container's own metadata)
 */
export async function readContainer({ readRange, sizeBytes, header, fileName }) {
  if (header.length === 0) {
    throw new CodedError('EMPTY_FILE', `File ${fileName} has no bytes`);
  }
  const containerType = CONTAINER_TYPES.find(({ matches }) => matches(header));
  if (!containerType) {
    throw new CodedError('UNSUPPORTED_FORMAT', `File ${fileName} has no known signature`);
  }
  // A provider can report size 0 for a file whose size it does not know.
  const reader = createFileReader({
    readRange,
    sizeBytes: Math.max(sizeBytes, header.length),
    header,
  });
  return containerType.read(reader, fileName);
}
