// Decodable files. `exif`, `xmp` and `iptc` are the blocks of buildMetadata.js; other options go to
// buildImage.

import { buildPngChunk } from '@/formats/encodePng';
import { TAG } from '@/formats/tiff/tags';
import { buildImage } from '../buildImage';
import { encodeIntegers, encodeUint16, encodeUint32, joinBytes } from './binary';
import { buildTiffStructure, tiffValue } from './buildTiffStructure';

const PNG_HEADER_END = 33;
const PNG_END_CHUNK_LENGTH = 12;

export function buildJpegSegment(marker, ...parts) {
  const payload = joinBytes(...parts);
  return joinBytes([0xff, marker], encodeUint16(payload.length + 2), payload);
}

export async function buildJpeg({ exif, xmp, iptc, segments = [], ...imageOptions } = {}) {
  const image = await buildImage(imageOptions);
  return joinBytes(
    image.subarray(0, 2),
    exif && buildJpegSegment(0xe1, 'Exif\0\0', exif),
    xmp && buildJpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', xmp),
    iptc &&
      buildJpegSegment(
        0xed,
        'Photoshop 3.0\0',
        '8BIM\x04\x04\0\0',
        encodeUint32(iptc.length),
        iptc,
      ),
    ...segments,
    image.subarray(2),
  );
}

/** Returns `firstJpeg` with `secondJpeg` appended, and an MPF segment just before its scan. */
export function buildMultiPictureJpeg(firstJpeg, secondJpeg) {
  const scanOffset = firstJpeg.indexOf(Buffer.of(0xff, 0xda));
  const scan = firstJpeg.subarray(scanOffset);
  function buildIndex(secondOffset) {
    const entries = encodeUint32(
      0x030000,
      firstJpeg.length,
      0,
      0,
      0,
      secondJpeg.length,
      secondOffset,
      0,
    );
    return buildTiffStructure({ 0xb002: tiffValue.bytes(entries) }, { isLittleEndian: false });
  }
  const index = buildIndex(buildIndex(0).length + scan.length);
  return joinBytes(
    firstJpeg.subarray(0, scanOffset),
    buildJpegSegment(0xe2, 'MPF\0', index),
    scan,
    secondJpeg,
  );
}

/** The chunks are records of types to payloads, before and behind the image data. */
export async function buildPng({ leadingChunks = {}, trailingChunks = {}, ...imageOptions } = {}) {
  const image = await buildImage({ ...imageOptions, format: 'png' });
  const encodeChunks = (chunks) =>
    Object.entries(chunks).map(([type, payload]) => buildPngChunk(type, payload));
  return joinBytes(
    image.subarray(0, PNG_HEADER_END),
    ...encodeChunks(leadingChunks),
    image.subarray(PNG_HEADER_END, -PNG_END_CHUNK_LENGTH),
    ...encodeChunks(trailingChunks),
    image.subarray(-PNG_END_CHUNK_LENGTH),
  );
}

function buildRiffChunk(type, payload) {
  return joinBytes(
    type,
    encodeIntegers(4, [payload.length], true),
    payload,
    Buffer.alloc(payload.length % 2),
  );
}

export async function buildWebp({ exif, xmp, width = 96, height = 64, ...imageOptions } = {}) {
  const image = await buildImage({ ...imageOptions, width, height, format: 'webp' });
  const flags = (exif ? 0x08 : 0) | (xmp ? 0x04 : 0);
  const chunks = [
    buildRiffChunk(
      'VP8X',
      joinBytes([flags, 0, 0, 0], encodeIntegers(3, [width - 1, height - 1], true)),
    ),
    image.subarray(12),
    exif && buildRiffChunk('EXIF', exif),
    xmp && buildRiffChunk('XMP ', xmp),
  ];
  return buildRiffChunk('RIFF', joinBytes('WEBP', ...chunks));
}

/** Returns a TIFF of `strips`, which are 8-bit gray unless `tags` say otherwise. */
export function buildTiff({
  width = 2,
  height = 2,
  strips = [Buffer.alloc(width * height)],
  tags,
  ...structureOptions
} = {}) {
  const directory = {
    [TAG.imageWidth]: width,
    [TAG.imageLength]: height,
    [TAG.bitsPerSample]: tiffValue.shorts(8),
    [TAG.photometricInterpretation]: tiffValue.shorts(1),
    [TAG.stripOffsets]: tiffValue.offsets(...strips),
    [TAG.stripByteCounts]: tiffValue.longs(...strips.map((strip) => strip.length)),
    ...tags,
  };
  return buildTiffStructure(directory, structureOptions);
}
