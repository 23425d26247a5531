import { CodedError } from '@/core/errors';
import { createFileReader } from './byteReader';
import { hasSignature } from './bytes';
import { isAvi, readAvi } from './containers/avi';
import { isBmp, readBmp } from './containers/bmp';
import { readGif } from './containers/gif';
import { isIsoMedia, readIsoMedia } from './containers/isoMedia/isoMedia';
import { readJpeg } from './containers/jpeg';
import { isJpeg } from './containers/jpegSegments';
import { MATROSKA_SIGNATURE, readMatroska } from './containers/matroska';
import { identifyOpaqueFormat } from './containers/opaqueFormats';
import { PNG_SIGNATURE, readPng } from './containers/png';
import { PSD_SIGNATURE, readPsd } from './containers/psd';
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
  { matches: isBmp, read: readBmp },
  { matches: (header) => hasSignature(header, PSD_SIGNATURE), read: readPsd },
  { matches: isAvi, read: readAvi },
  { matches: (header) => hasSignature(header, MATROSKA_SIGNATURE), read: readMatroska },
];

/**
 * Identifies a file by its bytes and reads its structure. Resolves with `format`, and with those of
 * these fields that apply:
 *
 * - `mediaType`, the stored `width` and `height`, and the facts that readMediaInfo lists
 * - `orientation`, when the container decides it and EXIF does not
 * - `previews`: the embedded JPEGs as `{ position, length, width, height }`, smallest first
 * - `exif` (directories), `iptc` (bytes), and `xmp` (bytes) or `xmpProperties`
 * - `record` and `textRecord`: the container's own metadata, which rank before and behind XMP
 */
export async function readContainer({ readRange, sizeBytes, header, fileName }) {
  if (header.length === 0) {
    throw new CodedError('EMPTY_FILE', `File ${fileName} has no bytes`);
  }
  const containerType = CONTAINER_TYPES.find(({ matches }) => matches(header));
  if (!containerType) {
    return identifyOpaqueFormat(header, fileName);
  }
  // A provider can report size 0 for a file whose size it does not know.
  const reader = createFileReader({
    readRange,
    sizeBytes: Math.max(sizeBytes, header.length),
    header,
  });
  return containerType.read(reader, fileName);
}
