import { deflateSync } from 'node:zlib';
import { buildImage } from '@dev/testing/buildImage';
import { joinBytes } from '@dev/testing/formats/binary';
import {
  buildJpeg,
  buildJpegSegment,
  buildPng,
  buildTiff,
} from '@dev/testing/formats/buildImageFiles';
import { buildBox, buildHeif, buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildExif, buildXmp } from '@dev/testing/formats/buildMetadata';
import { tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { createMemoryInput, readFromMemory } from '@dev/testing/formats/readFromMemory';
import {
  HEADER_BYTES,
  MAX_BLOCK_BYTES,
  MAX_ELEMENT_COUNT,
  MAX_IMAGE_BYTES,
  MAX_READ_COUNT,
} from './limits';
import { readMediaInfo } from './readMediaInfo';
import { TAG } from './tiff/tags';

describe('format', () => {
  test.each(['jpeg', 'png', 'webp', 'gif', 'tiff'])(
    'of a %s comes from its bytes',
    async (format) => {
      const info = await readFromMemory(buildImage({ format, width: 30, height: 20 }), 'a.heic');

      expect(info).toMatchObject({
        format,
        mediaType: 'image',
        isRaw: false,
        isHdr: false,
        width: 30,
        height: 20,
      });
    },
  );

  test('of a HEIC named .jpg is heic', async () => {
    expect((await readFromMemory(buildHeif(), 'a.jpg')).format).toBe('heic');
  });
});

describe('size', () => {
  test.each([
    [4, 30, 20],
    [5, 20, 30],
    [6, 20, 30],
    [7, 20, 30],
    [8, 20, 30],
  ])('with orientation %i is %i by %i', async (orientation, width, height) => {
    const jpeg = buildJpeg({ width: 30, height: 20, exif: buildExif({ orientation }) });

    expect(await readFromMemory(jpeg)).toMatchObject({ orientation, width, height });
  });

  test('ignores an undefined orientation value', async () => {
    const jpeg = buildJpeg({ width: 30, height: 20, exif: buildExif({ orientation: 9 }) });

    expect(await readFromMemory(jpeg)).toMatchObject({ orientation: 1, width: 30 });
  });
});

describe('refusal', () => {
  test.each([
    ['an empty file', 'EMPTY_FILE', () => Buffer.alloc(0)],
    ['text named .jpg', 'UNSUPPORTED_FORMAT', () => Buffer.from('<html></html>')],
    ['a truncated JPEG header', 'CORRUPT_FILE', async () => (await buildJpeg()).subarray(0, 40)],
    ['a truncated PNG header', 'CORRUPT_FILE', async () => (await buildPng()).subarray(0, 20)],
    [
      'a truncated WebP',
      'INCOMPLETE_FILE',
      async () => (await buildImage({ format: 'webp' })).subarray(0, 99),
    ],
    ['a video without its movie box', 'CORRUPT_FILE', () => buildVideo().subarray(0, 48)],
    ['a width of 0', 'CORRUPT_FILE', () => buildHeif({ width: 0 })],
    ['a huge size', 'TOO_MANY_PIXELS', () => buildHeif({ width: 100_000, height: 100_000 })],
    ['a huge directory offset', 'INCOMPLETE_FILE', () => joinBytes('II*\0\xf0\xff\xff\xff')],
    [
      'too many segments',
      'CORRUPT_FILE',
      () => buildJpeg({ segments: Array(MAX_ELEMENT_COUNT).fill(buildJpegSegment(0xfe)) }),
    ],
  ])('of %s has code %s', async (_, code, buildFile) => {
    await expect(readFromMemory(buildFile(), 'a.jpg')).rejects.toMatchObject({ code });
  });

  test('of an image over the size limit has code FILE_TOO_LARGE', async () => {
    const input = { ...createMemoryInput(await buildJpeg()), sizeBytes: MAX_IMAGE_BYTES + 1 };
    input.header = joinBytes(input.header, Buffer.alloc(HEADER_BYTES));

    await expect(readMediaInfo(input)).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  });

  test('stops following boxes at the read limit', async () => {
    const paddingBoxes = Array(MAX_READ_COUNT + 9).fill(
      buildBox('free', Buffer.alloc(HEADER_BYTES)),
    );
    const input = createMemoryInput(joinBytes(...paddingBoxes, buildVideo()));

    await expect(readMediaInfo(input)).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
    expect(input.readLengths).toHaveLength(MAX_READ_COUNT);
  });
});

describe('broken metadata', () => {
  test('leaves a readable image without metadata', async () => {
    const info = await readFromMemory(buildJpeg({ exif: joinBytes('II*\0\xff\xff\xff\x7f') }));

    expect(info).toMatchObject({ width: 96, metadata: { camera: null, takenAt: null } });
  });

  test('in one EXIF entry leaves the other entries', async () => {
    const exifTags = { 0x829a: { ...tiffValue.rationals(1), count: 0xffffffff } };
    const info = await readFromMemory(buildJpeg({ exif: buildExif({ iso: 200, exifTags }) }));

    expect(info.metadata).toMatchObject({ iso: 200, exposureSec: null });
  });

  test('in a loop of directories is read once', async () => {
    const tags = { [TAG.make]: 'SONY', [TAG.subDirectories]: 8, next: 8 };

    expect(await readFromMemory(buildTiff({ tags }))).toMatchObject({ format: 'tiff', width: 2 });
  });

  test('that inflates beyond the block limit is ignored', async () => {
    const xmp = joinBytes(buildXmp({ keywords: ['sea'] }), Buffer.alloc(MAX_BLOCK_BYTES, ' '));
    const iTXt = joinBytes('XML:com.adobe.xmp\0\x01\0\0\0', deflateSync(xmp));

    const info = await readFromMemory(buildPng({ leadingChunks: { iTXt } }));

    expect(info.metadata.iptcKeywords).toEqual([]);
  });
});

describe('range reads', () => {
  test('are only for the tail when the metadata fits the header', async () => {
    const jpeg = await buildJpeg({ exif: buildExif({ iso: 100 }) });
    const input = createMemoryInput(joinBytes(jpeg, Buffer.alloc(1_000_000)));

    await readMediaInfo(input);

    expect(input.readLengths).toEqual([4096]);
  });

  test('skip the media data of a video', async () => {
    const input = createMemoryInput(buildVideo({ dataLength: 1_000_000 }));

    await readMediaInfo(input);

    expect(input.readLengths).toEqual([expect.any(Number)]);
    expect(input.readLengths[0]).toBeLessThan(HEADER_BYTES);
  });

  test('that fail within optional metadata reject with the port error', async () => {
    const portError = Object.assign(new Error('The drive is gone'), { code: 'SOURCE_UNREACHABLE' });
    const tags = { [TAG.exifDirectory]: tiffValue.offsets({ 0x8827: 100 }) };
    const input = createMemoryInput(buildTiff({ width: 400, height: 400, tags }));

    const result = readMediaInfo({ ...input, readRange: () => Promise.reject(portError) });

    await expect(result).rejects.toBe(portError);
  });
});
