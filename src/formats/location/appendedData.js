// What follows a picture: gain maps, depth maps, previews, the video of a motion photo, and the
// makers' own records. Pictures and videos are kept and inspected; the rest is opaque.

import { decodeLatin1, hasSignature, readUint } from '../bytes';
import { DEPTH_MAP_TYPES, readSamsungTrailer, VIDEO_TYPE } from '../containers/samsungTrailer';
import { assertElementCount, readOptionalPart } from '../corruption';
import { findPosition } from './embeddedBlocks';
import { inspectIsoMedia } from './isoMedia/isoMedia';
import { inspectJpeg } from './jpeg';
import { KIND, listGaps, sliceRange } from './regions';

const JPEG_SIGNATURE = '\xff\xd8\xff';
const SIGNATURE_LENGTH = 8;
const SAMSUNG_TIME_TYPE = 0x0a01;
/** In a HEIC, the video block holds only the position and length of the video. */
const SAMSUNG_POINTER_LENGTH = 12;
const SAMSUNG_BLOCK_HEADER_LENGTH = 8;
/** The AFCP and FotoStation trailers hold IPTC, and end with these bytes. */
const IPTC_TRAILER_PATTERN = /AXS[!*][^]{8}$|\xa1\xb2\xc3\xd4$/;

/** Resolves with `{ position, inspect }` of the first JPEG or video in `region`, or null. */
async function findMedia(region) {
  const header = await region.readAtMost(0, SIGNATURE_LENGTH);
  if (hasSignature(header, 'ftyp', 4)) {
    return { position: 0, inspect: inspectIsoMediaFile };
  }
  const jpegPosition = await findPosition(region, JPEG_SIGNATURE);
  const searchedLength = jpegPosition === -1 ? region.sizeBytes : jpegPosition;
  const videoPosition = await findPosition(region.slice(4, searchedLength - 4), 'ftyp');
  if (videoPosition !== -1) {
    return { position: videoPosition, inspect: inspectIsoMediaFile };
  }
  return jpegPosition === -1 ? null : { position: jpegPosition, inspect: inspectJpeg };
}

async function inspectMediaSequence(region) {
  let rest = region;
  for (let mediaCount = 0; rest.sizeBytes > 0; mediaCount += 1) {
    assertElementCount(mediaCount, 'appended picture');
    const media = await findMedia(rest);
    if (!media) {
      rest.erase(KIND.opaque);
      return;
    }
    rest.slice(0, media.position).erase(KIND.opaque);
    const mediaRegion = rest.slice(media.position);
    const length = await readOptionalPart(() => media.inspect(mediaRegion));
    if (!length) {
      // The signature occurred by chance, or the picture or video is damaged.
      mediaRegion.slice(0, SIGNATURE_LENGTH).erase(KIND.opaque);
    }
    rest = mediaRegion.slice(length || SIGNATURE_LENGTH);
  }
}

/** A block has a header and a name, which Samsung's gallery needs in order to find the video. */
async function inspectSamsungBlock(block, type) {
  const nameLength = readUint(await block.read(0, SAMSUNG_BLOCK_HEADER_LENGTH), 4, 4, true);
  const data = block.slice(SAMSUNG_BLOCK_HEADER_LENGTH + nameLength);
  const isPointer = type === VIDEO_TYPE && data.sizeBytes <= SAMSUNG_POINTER_LENGTH;
  if (!isPointer && type !== SAMSUNG_TIME_TYPE && !DEPTH_MAP_TYPES.includes(type)) {
    await inspectMediaSequence(data);
  }
}

/** Inspects the Samsung trailer that ends `region`, if any, and resolves with what precedes it. */
async function inspectSamsungTrailer(region) {
  const { directoryPosition = region.sizeBytes, blocks = [] } =
    (await readSamsungTrailer(region)) ?? {};
  const validBlocks = blocks.filter(({ position }) => position >= 0);
  const start = Math.min(directoryPosition, ...validBlocks.map(({ position }) => position));
  for (const block of validBlocks) {
    await inspectSamsungBlock(sliceRange(region, block), block.type);
  }
  for (const gap of listGaps({ position: start, length: directoryPosition - start }, validBlocks)) {
    await inspectMediaSequence(sliceRange(region, gap));
  }
  return region.slice(0, start);
}

export async function inspectAppendedData(region) {
  await inspectMediaSequence(await inspectSamsungTrailer(region));
}

/** Inspects the HEIF, CR3 or video at the start of `region`, and resolves with its end. */
export async function inspectIsoMediaFile(region) {
  const { end, appendedRegions } = await inspectIsoMedia(region);
  for (const appendedRegion of appendedRegions) {
    await inspectAppendedData(appendedRegion);
  }
  return end;
}

export async function inspectJpegFile(file) {
  // Samsung's panoramas have a trailer but no end marker, so the trailer is found first.
  const region = await inspectSamsungTrailer(file);
  const tail = await region.readAtMost(Math.max(0, region.sizeBytes - 12), 12);
  const endsWithImage = hasSignature(tail, '\xff\xd9', tail.length - 2);
  const end = await inspectJpeg(region, {
    skipsScans: endsWithImage && !file.options.isExhaustive,
  });
  if (IPTC_TRAILER_PATTERN.test(decodeLatin1(tail))) {
    region.slice(end).erase(KIND.telemetry);
  }
  await inspectMediaSequence(region.slice(end));
}
