import * as fc from 'fast-check';
import sharp from 'sharp';
import { runToCompletion } from '@/core/scheduler';
import { buildImage } from '@dev/testing/buildImage';
import { buildTiff } from '@dev/testing/formats/buildImageFiles';
import { tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { createMemoryInput } from '@dev/testing/formats/readFromMemory';
import { decodeTiff } from './decodeTiff';
import { COMPRESSION, PHOTOMETRIC, TAG } from './tags';

const { shorts } = tiffValue;

function decodeBytes(bytes, options) {
  return decodeTiff(createMemoryInput(bytes), {
    maxSize: 1000,
    orientation: 1,
    runComputation: runToCompletion,
    ...options,
  });
}

async function decodePixels(tiffOptions, decodeOptions) {
  return Array.from((await decodeBytes(buildTiff(tiffOptions), decodeOptions)).pixels);
}

const toGrayPixels = (values) => values.flatMap((value) => [value, value, value]);

function decodeWithLibtiff(bytes) {
  return sharp(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

async function measureDifference(bytes, options) {
  const { pixels } = await decodeBytes(bytes, options);
  const expectedPixels = await decodeWithLibtiff(bytes);
  expect(pixels).toHaveLength(expectedPixels.length);
  return (
    pixels.reduce((total, value, index) => total + Math.abs(value - expectedPixels[index]), 0) /
    pixels.length
  );
}

test.each([
  ['no compression', (image) => image.tiff({ compression: 'none' })],
  ['LZW', (image) => image.tiff({ compression: 'lzw', predictor: 'none' })],
  ['LZW with a predictor', (image) => image.tiff({ compression: 'lzw' })],
  ['Deflate', (image) => image.tiff({ compression: 'deflate' })],
  ['PackBits', (image) => image.tiff({ compression: 'packbits' })],
  [
    'Group 4 fax',
    (image) =>
      image.toColourspace('b-w').tiff({ compression: 'ccittfax4', bitdepth: 1, predictor: 'none' }),
  ],
  [
    'tiles',
    (image) => image.tiff({ compression: 'lzw', tile: true, tileWidth: 64, tileHeight: 32 }),
  ],
  [
    '16 bits with a predictor',
    (image) => image.toColourspace('rgb16').tiff({ compression: 'lzw' }),
  ],
  ['4-bit gray', (image) => image.toColourspace('b-w').tiff({ compression: 'none', bitdepth: 4 })],
  ['alpha', (image) => image.ensureAlpha(0.5).tiff({ compression: 'deflate' })],
  ['64-bit offsets', (image) => image.tiff({ compression: 'lzw', bigtiff: true })],
])('decodes a TIFF with %s as libtiff does', async (_, encode) => {
  const tiff = await encode(sharp(await buildImage({ width: 101, height: 150 }))).toBuffer();

  expect(await measureDifference(tiff)).toBeLessThan(1);
});

// JPEG decoders differ in how they upsample chroma.
test.each([
  ['JPEG', (image) => image.tiff({ compression: 'jpeg', quality: 85 })],
  ['RGB JPEG', (image) => image.tiff({ compression: 'jpeg', quality: 95 })],
  ['gray JPEG', (image) => image.toColourspace('b-w').tiff({ compression: 'jpeg' })],
  [
    'JPEG tiles',
    (image) => image.tiff({ compression: 'jpeg', tile: true, tileWidth: 64, tileHeight: 32 }),
  ],
])('decodes a TIFF with %s nearly as libtiff does', async (_, encode) => {
  const tiff = await encode(sharp(await buildImage({ width: 101, height: 150 }))).toBuffer();

  expect(await measureDifference(tiff)).toBeLessThan(4);
});

test('refuses a JPEG strip that is larger than the TIFF says', async () => {
  const tiff = buildTiff({
    strips: [await buildImage()],
    tags: { [TAG.compression]: COMPRESSION.jpeg },
  });

  await expect(decodeBytes(tiff)).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});

test('decodes any LZW strip as libtiff does', async () => {
  const runs = fc.array(fc.tuple(fc.nat(255), fc.integer({ min: 1, max: 40 })), {
    minLength: 1,
    maxLength: 3000,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(runs, async (valueRuns) => {
      const values = valueRuns.flatMap(([value, count]) => Array(count).fill(value));
      const image = sharp(Uint8Array.from(values), {
        raw: { width: values.length, height: 1, channels: 1 },
      });
      const tiff = await image.tiff({ compression: 'lzw', predictor: 'none' }).toBuffer();

      expect(await measureDifference(tiff, { maxSize: values.length })).toBe(0);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test.each([2, 3, 4, 5, 6, 7, 8])('applies orientation %i as libtiff does', async (orientation) => {
  const strips = [Buffer.of(0, 50, 100, 150, 200, 250)];
  const tiff = buildTiff({
    width: 3,
    height: 2,
    strips,
    tags: { [TAG.orientation]: shorts(orientation) },
  });

  expect(await measureDifference(tiff, { orientation })).toBe(0);
});

// Two rows of 2 white, 3 black and 3 white pixels.
test.each([
  ['Huffman runs', COMPRESSION.huffman, 0, '0111 10 1000 000000 0111 10 1000'],
  ['Group 3', COMPRESSION.fax3, 0, '000000000001 0111 10 1000 0000 000000000001 0111 10 1000'],
  [
    'two-dimensional Group 3',
    COMPRESSION.fax3,
    1,
    '000000000001 1 0111 10 1000 000000000001 0 1 1 1',
  ],
])('decodes fax data of %s, low bit first', async (_, compression, t4Options, codes) => {
  const byteBits = codes.replaceAll(' ', '').match(/.{1,8}/g);
  const strips = [Buffer.from(byteBits.map((bits) => parseInt([...bits].reverse().join(''), 2)))];
  const tags = {
    [TAG.bitsPerSample]: 1,
    [TAG.photometricInterpretation]: PHOTOMETRIC.whiteIsZero,
    [TAG.compression]: compression,
    [TAG.t4Options]: t4Options,
    [TAG.fillOrder]: 2,
  };
  const row = [255, 255, 0, 0, 0, 255, 255, 255];

  expect(await decodePixels({ width: 8, height: 2, strips, tags })).toEqual(
    toGrayPixels([...row, ...row]),
  );
});

test('subsamples across strips', async () => {
  const strips = [Buffer.of(1, 2, 3), Buffer.of(4, 5, 6), Buffer.of(7, 8, 9)];

  const pixels = await decodePixels(
    { width: 3, height: 3, strips, tags: { [TAG.rowsPerStrip]: 1 } },
    { maxSize: 2 },
  );

  expect(pixels).toEqual(toGrayPixels([1, 3, 7, 9]));
});

test('reads one large uncompressed strip in parts', async () => {
  const input = createMemoryInput(buildTiff({ width: 2000, height: 2000 }));

  await decodeTiff(input, { maxSize: 20, orientation: 1, runComputation: runToCompletion });

  expect(Math.max(...input.readLengths)).toBeLessThanOrEqual(1024 * 1024);
});

test('joins separate planes', async () => {
  const strips = [Buffer.of(1, 2), Buffer.of(3, 4), Buffer.of(5, 6)];
  const tags = {
    [TAG.photometricInterpretation]: PHOTOMETRIC.rgb,
    [TAG.samplesPerPixel]: 3,
    [TAG.planarConfiguration]: 2,
  };

  expect(await decodePixels({ width: 2, height: 1, strips, tags })).toEqual([1, 3, 5, 2, 4, 6]);
});

test('looks up a palette', async () => {
  const tags = {
    [TAG.photometricInterpretation]: PHOTOMETRIC.palette,
    [TAG.bitsPerSample]: 1,
    [TAG.colorMap]: shorts(0xffff, 0, 0, 0x8000, 0, 0),
  };

  expect(
    await decodePixels({ width: 2, height: 1, strips: [Buffer.of(0b0100_0000)], tags }),
  ).toEqual([255, 0, 0, 0, 128, 0]);
});

test('converts CMYK', async () => {
  const tags = { [TAG.photometricInterpretation]: PHOTOMETRIC.cmyk, [TAG.samplesPerPixel]: 4 };

  expect(
    await decodePixels({ width: 1, height: 1, strips: [Buffer.of(255, 0, 0, 55)], tags }),
  ).toEqual([0, 200, 200]);
});

test('carries between the bytes of big-endian 16-bit differences', async () => {
  const tags = { [TAG.bitsPerSample]: 16, [TAG.predictor]: 2 };
  const strips = [Buffer.of(0x10, 0xff, 0x00, 0x01)];

  expect(await decodePixels({ width: 2, height: 1, strips, tags, isLittleEndian: false })).toEqual(
    toGrayPixels([0x10, 0x11]),
  );
});

test.each([
  [
    'over the pixel limit',
    'TIFF_TOO_LARGE',
    { width: 10_000, height: 10_000, strips: [Buffer.alloc(8)] },
  ],
  [
    'with a truncated strip',
    'CORRUPT_FILE',
    { width: 100, height: 100, strips: [Buffer.alloc(8)] },
  ],
  [
    'with an undefined LZW code',
    'CORRUPT_FILE',
    { strips: [Buffer.of(0x80, 0x7f, 0xff)], tags: { [TAG.compression]: COMPRESSION.lzw } },
  ],
  ['with floating-point samples', 'DECODE_FAILED', { tags: { [TAG.sampleFormat]: 3 } }],
  ['with an unknown compression', 'DECODE_FAILED', { tags: { [TAG.compression]: 50000 } }],
])('refuses a TIFF %s with %s', async (_, code, tiffOptions) => {
  await expect(decodeBytes(buildTiff(tiffOptions))).rejects.toMatchObject({ code });
});
