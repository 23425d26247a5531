import { concatenateBytes, findSignature } from '../bytes';
import { readOptionalPart } from '../corruption';
import { readAppendedMedia } from '../jpeg/appendedMedia';
import { readMultiPictureFacts } from '../jpeg/multiPicture';
import { estimateJpegQuality } from '../jpeg/quality';
import { MAX_BLOCK_BYTES } from '../limits';
import { findIptcResource } from '../metadata/iptc';
import { parseXmpProperties } from '../metadata/xmpProperties';
import { readExifBlock } from '../tiff/directories';
import { findPayloads, MARKER, readJpegSegments, readJpegXmp } from './jpegSegments';
import { readSamsungTrailer } from './samsungTrailer';

/** Longer than a Samsung trailer's directory, and than the padding that most cameras write. */
const TAIL_LENGTH = 4096;
const END_MARKER = '\xff\xd9';
const LOSSLESS_FRAME_MARKER = 0xc3;

/** Photoshop splits its resources over as many segments as they need. */
async function readIptc(reader, segments) {
  const parts = [];
  let totalLength = 0;
  for (const { position, length } of findPayloads(segments, MARKER.app13, 'Photoshop 3.0\0')) {
    totalLength += length;
    if (totalLength <= MAX_BLOCK_BYTES) {
      parts.push(await reader.read(position, length));
    }
  }
  return findIptcResource(concatenateBytes(parts));
}

async function readMetadataBlocks(reader, segments) {
  const [exifPayload] = findPayloads(segments, MARKER.app1, 'Exif\0\0');
  return {
    exif:
      exifPayload && (await readExifBlock(reader.slice(exifPayload.position, exifPayload.length))),
    xmp: await readJpegXmp(reader, segments),
    iptc: await readIptc(reader, segments),
  };
}

/** Resolves with the `exif`, `xmp` and `iptc` of a JPEG inside another container. */
export async function readEmbeddedJpeg(reader) {
  return readMetadataBlocks(reader, (await readJpegSegments(reader)).segments);
}

/** Scan data never holds the bytes of the end marker, but the EXIF thumbnail before it does. */
async function hasEndMarkerInTail(reader, scanPosition) {
  const position = Math.max(scanPosition, reader.sizeBytes - TAIL_LENGTH);
  const tail = await readOptionalPart(() => reader.readAtMost(position, TAIL_LENGTH));
  return tail !== null && findSignature(tail, END_MARKER) !== -1;
}

export async function readJpeg(reader) {
  const { width, height, bitDepth, frameMarker, segments, scanPosition } =
    await readJpegSegments(reader);
  const { exif, xmp, iptc } = await readMetadataBlocks(reader, segments);
  const xmpProperties = xmp && parseXmpProperties(xmp);
  const pictures = await readMultiPictureFacts(reader, segments);
  // The tail is read first, so that the trailer comes from the same range read.
  const hasEndMarker = await hasEndMarkerInTail(reader, scanPosition);
  const trailer = await readSamsungTrailer(reader);
  const appended = await readAppendedMedia(reader, segments, xmpProperties);
  return {
    format: 'jpeg',
    width,
    height,
    bitDepth,
    jpegQuality: await estimateJpegQuality(reader, segments),
    isLossless: frameMarker === LOSSLESS_FRAME_MARKER,
    isHdr: pictures.hasGainMap,
    isAnimated: pictures.hasFurtherFrames,
    hasMotion: appended.hasMotion || trailer?.hasMotion,
    hasDepth: pictures.hasDepth || appended.hasDepth || trailer?.hasDepth,
    // A file that still has its trailer is not truncated.
    lacksEndMarker: !hasEndMarker && !trailer && !appended.hasMotion,
    exif,
    xmpProperties,
    iptc,
  };
}
