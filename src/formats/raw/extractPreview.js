import { createMemoryReader } from '../byteReader';
import { concatenateBytes, encodeLatin1 } from '../bytes';
import { findPayloads, MARKER, readJpegSegments } from '../containers/jpegSegments';
import { readContainer } from '../readContainer';
import { getLongSide } from './rawPicture';

const EXIF_IDENTIFIER = 'Exif\0\0';

/** Returns an APP1 segment with a big-endian TIFF structure whose only entry is the orientation. */
function buildOrientationSegment(orientation) {
  const header = 'MM\0\x2a\0\0\0\x08';
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  const payload = encodeLatin1(`${EXIF_IDENTIFIER}${header}\0\x01${entry}\0\0\0\0`);
  return concatenateBytes([[0xff, MARKER.app1, 0, payload.length + 2], payload]);
}

/** Returns `jpeg` with `orientation` as its only EXIF data. */
async function replaceExif(jpeg, orientation) {
  const { segments } = await readJpegSegments(createMemoryReader(jpeg));
  const parts = [jpeg.subarray(0, 2), buildOrientationSegment(orientation)];
  let keptStart = 2;
  for (const { position, length } of findPayloads(segments, MARKER.app1, EXIF_IDENTIFIER)) {
    parts.push(jpeg.subarray(keptStart, position - EXIF_IDENTIFIER.length - 4));
    keptStart = position + length;
  }
  return concatenateBytes([...parts, jpeg.subarray(keptStart)]);
}

/**
 * Resolves with the smallest embedded JPEG of a RAW file that has `minSize` pixels on its long
 * side, else with the largest, else with null. Some makers give the preview an EXIF orientation and
 * others do not, so it gets the file's `orientation`, and every decoder shows it upright.
 */
export async function extractPreview(input, { minSize, orientation }) {
  const { previews = [] } = await readContainer(input);
  const preview = previews.find((candidate) => getLongSide(candidate) >= minSize) ?? previews.pop();
  return preview
    ? replaceExif(await input.readRange(preview.position, preview.length), orientation)
    : null;
}
