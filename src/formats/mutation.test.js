import { deflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { runToCompletion } from '@/core/scheduler';
import { buildImage } from '@dev/testing/buildImage';
import { encodeIntegers, joinBytes } from '@dev/testing/formats/binary';
import {
  buildJpeg,
  buildMultiPictureJpeg,
  buildPng,
  buildTiff,
  buildWebp,
} from '@dev/testing/formats/buildImageFiles';
import {
  buildBox,
  buildColorBox,
  buildHeif,
  buildKeyedMetadata,
  buildVideo,
} from '@dev/testing/formats/buildIsoMedia';
import { buildExif, buildExifTags, buildIptc, buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw, RAW_FORMATS } from '@dev/testing/formats/buildRaw';
import { createMemoryInput } from '@dev/testing/formats/readFromMemory';
import { readMediaInfo } from './readMediaInfo';
import { decodeTiff } from './tiff/decodeTiff';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const READ_ERROR_CODES = [
  'EMPTY_FILE',
  'UNSUPPORTED_FORMAT',
  'CORRUPT_FILE',
  'INCOMPLETE_FILE',
  'TOO_MANY_PIXELS',
];
const DECODE_ERROR_CODES = ['CORRUPT_FILE', 'TIFF_TOO_LARGE', 'DECODE_FAILED'];

const size = { width: 8, height: 8 };
const fields = {
  model: 'X1',
  dateTimeOriginal: '2021:08:28 23:30:00',
  iso: 100,
  aperture: 2,
  lat: 1,
  lon: 2,
  altitudeM: 3,
};
const exif = buildExif(fields);
const xmp = buildXmp({ keywords: ['sea'] });
const iptc = buildIptc({ keywords: ['boat'], date: '20210828' });

const FILE_BUILDERS = {
  jpeg: async () =>
    buildMultiPictureJpeg(await buildJpeg({ ...size, exif, xmp, iptc }), await buildJpeg(size)),
  png: () =>
    buildPng({
      ...size,
      leadingChunks: {
        cICP: Buffer.of(9, 16, 0, 1),
        iTXt: joinBytes('XML:com.adobe.xmp\0\x01\0\0\0', deflateSync(xmp)),
      },
      trailingChunks: { eXIf: exif },
    }),
  webp: () => buildWebp({ ...size, exif, xmp }),
  gif: () => buildImage({ ...size, format: 'gif' }),
  bmp: () =>
    joinBytes('BM', encodeIntegers(4, [62, 0, 54, 40, 2, 1, 0x180001], true), Buffer.alloc(32)),
  psd: () =>
    joinBytes('8BPS', encodeIntegers(2, [1, 0, 0, 0, 3, 0, 2, 0, 2, 8, 3]), Buffer.alloc(12)),
  avi: () => joinBytes('RIFF\x50\0\0\0AVI LIST\x44\0\0\0hdrlavih', Buffer.alloc(60, 1)),
  mkv: () =>
    Buffer.from(
      '1a45dfa3874282847765626d185380679b1549a9668744898443c800001654ae6b8aae88e086b08140ba8130',
      'hex',
    ),
  tiff: () => buildTiff({ tags: buildExifTags(fields) }),
  heic: () => buildHeif({ exif, properties: [buildBox('irot', [1]), buildColorBox(16)] }),
  mp4: () =>
    buildVideo({
      createdAt: '2024-01-28T11:09:05Z',
      sampleEntryBoxes: [buildColorBox(18)],
      movieBoxes: [
        buildKeyedMetadata({ 'com.android.model': 'P1' }),
        buildBox('udta', buildBox('loci', Buffer.alloc(20))),
      ],
    }),
  ...Object.fromEntries(
    RAW_FORMATS.map((format) => [
      format,
      () => buildRaw(format, { ...fields, previewOptions: size }),
    ]),
  ),
};

/**
 * Copies of `file` with some bytes overwritten, often by extreme values, and sometimes cut short.
 */
function createMutations(file) {
  const offset = fc.noBias(fc.nat(file.length - 1));
  const edit = fc.record({
    start: offset,
    length: fc.constantFrom(1, 2, 4),
    value: fc.oneof(fc.constantFrom(0, 1, 0x7f, 0xff), fc.nat(255)),
  });
  const cutLength = fc.oneof(
    { arbitrary: fc.constant(file.length), weight: 4 },
    { arbitrary: offset, weight: 1 },
  );
  return fc
    .tuple(fc.array(edit, { minLength: 1, maxLength: 6 }), cutLength)
    .map(([edits, fileLength]) => {
      const bytes = new Uint8Array(file);
      edits.forEach(({ start, length, value }) => bytes.fill(value, start, start + length));
      return bytes.subarray(0, fileLength);
    });
}

/** Resolves with the result, or with null for an error of one of `errorCodes`. */
function allowErrors(promise, errorCodes) {
  return promise.catch((error) => (errorCodes.includes(error.code) ? null : Promise.reject(error)));
}

/** Whether the index can store `value`: no NaN, infinity, undefined or byte array. */
function isStorable(value) {
  return value === null || ['string', 'boolean'].includes(typeof value) || Number.isFinite(value);
}

test.each(Object.keys(FILE_BUILDERS))(
  'a mutated %s ends in storable values or a coded error',
  async (format) => {
    const mutations = createMutations(await FILE_BUILDERS[format]());

    await fc.assert(
      fc.asyncProperty(mutations, async (bytes) => {
        const input = createMemoryInput(bytes);
        const info = await allowErrors(readMediaInfo(input), READ_ERROR_CODES);

        const values = info
          ? [
              info.width,
              info.height,
              info.durationSec,
              info.bitDepth,
              ...Object.values(info.metadata).flat(),
            ]
          : [];
        expect(values.filter((value) => !isStorable(value))).toEqual([]);
        // The file fits the header, so any read would be for a range that it only claims to have.
        expect(input.readLengths).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test.each([
  { compression: 'none' },
  { compression: 'lzw' },
  { compression: 'deflate' },
  { compression: 'packbits' },
  { compression: 'jpeg' },
  { compression: 'ccittfax4', bitdepth: 1, predictor: 'none' },
])(
  'a mutated $compression TIFF decodes within maxSize or to a coded error',
  async (tiffOptions) => {
    const tiff = await sharp(await buildImage(size))
      .toColourspace('b-w')
      .tiff(tiffOptions)
      .toBuffer();
    const options = { maxSize: 16, orientation: 1, runComputation: runToCompletion };

    await fc.assert(
      fc.asyncProperty(createMutations(tiff), async (bytes) => {
        const image = await allowErrors(
          decodeTiff(createMemoryInput(bytes), options),
          DECODE_ERROR_CODES,
        );

        expect(image?.pixels.length ?? 0).toBeLessThanOrEqual(16 * 16 * 3);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
