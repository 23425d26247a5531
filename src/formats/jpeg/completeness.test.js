import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { joinBytes } from '@dev/testing/formats/binary';
import { buildJpeg, buildMultiPictureJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildNoise, buildNoiseImage } from '@dev/testing/formats/buildNoise';
import { createMemoryInput } from '@dev/testing/formats/readFromMemory';
import { readMediaInfo } from '../readMediaInfo';
import { assertJpegIsComplete } from './completeness';

const TRAILER_LENGTH = 100_000;

/** Resolves with 'complete', or with the error code. */
async function checkJpeg(bytes, sizeBytes = bytes.length) {
  const input = { ...createMemoryInput(bytes), sizeBytes };
  try {
    if ((await readMediaInfo(input)).lacksEndMarker) {
      await assertJpegIsComplete({ ...input, runComputation: runToCompletion });
    }
    return 'complete';
  } catch (error) {
    return error.code;
  }
}

const buildLargeJpeg = () => buildNoiseImage({ width: 512, height: 512 }).jpeg().toBuffer();

describe.each([
  ['subsampled', () => buildNoiseImage().jpeg()],
  ['4:4:4', () => buildNoiseImage().jpeg({ chromaSubsampling: '4:4:4', quality: 100 })],
  ['gray', () => buildNoiseImage().toColourspace('b-w').jpeg()],
  ['progressive', () => buildNoiseImage().jpeg({ progressive: true })],
  ['smooth progressive', () => buildNoiseImage().blur(4).jpeg({ progressive: true })],
])('a %s JPEG', (_, createImage) => {
  test('is complete without its end marker', async () => {
    const jpeg = await createImage().toBuffer();

    expect(await checkJpeg(jpeg.subarray(0, -2))).toBe('complete');
  });

  test.each([4, 40, 400])('is incomplete without its last %i bytes', async (byteCount) => {
    const jpeg = await createImage().toBuffer();

    expect(await checkJpeg(jpeg.subarray(0, -byteCount))).toBe('INCOMPLETE_FILE');
  });
});

test('refuses a progressive JPEG that ends between two scans', async () => {
  const jpeg = await buildNoiseImage().jpeg({ progressive: true }).toBuffer();
  const lastScanOffset = jpeg.lastIndexOf(Buffer.of(0xff, 0xda));

  expect(await checkJpeg(jpeg.subarray(0, lastScanOffset))).toBe('INCOMPLETE_FILE');
});

test('refuses a JPEG whose second half is zeros', async () => {
  const jpeg = await buildLargeJpeg();

  expect(await checkJpeg(jpeg.fill(0, jpeg.length >> 1))).toBe('INCOMPLETE_FILE');
});

test('accepts a JPEG without its end marker whose last codes are zeros', async () => {
  const image = buildNoiseImage().extend({ bottom: 2000, background: 'white' });
  const jpeg = (await image.jpeg().toBuffer()).subarray(0, -2);

  expect(jpeg.subarray(-33, -1)).toEqual(Buffer.alloc(32));
  expect(await checkJpeg(jpeg)).toBe('complete');
});

test('refuses a JPEG that ends inside its gain map', async () => {
  const jpeg = buildMultiPictureJpeg(await buildJpeg(), await buildJpeg());

  expect(await checkJpeg(jpeg.subarray(0, -100))).toBe('INCOMPLETE_FILE');
});

test('accepts a JPEG that is longer than its reported size', async () => {
  const jpeg = await buildLargeJpeg();

  expect(await checkJpeg(jpeg, jpeg.length - 1000)).toBe('complete');
});

test.each([
  ['nothing', () => Buffer.alloc(0)],
  ['zeros', () => Buffer.alloc(TRAILER_LENGTH)],
  ['0xFF bytes', () => Buffer.alloc(TRAILER_LENGTH, 0xff)],
  ['compressed video', () => buildNoise(TRAILER_LENGTH)],
  ['a part of another JPEG', (jpeg) => jpeg.subarray(5000, 25_000)],
])('accepts a JPEG that is followed by %s', async (_, buildTrailer) => {
  const jpeg = await buildLargeJpeg();

  expect(await checkJpeg(joinBytes(jpeg, buildTrailer(jpeg)))).toBe('complete');
});

test.each([false, true])(
  'a mutated JPEG with progressive %s ends in a coded result',
  async (progressive) => {
    const jpeg = await buildNoiseImage({ width: 24, height: 24 }).jpeg({ progressive }).toBuffer();
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat(jpeg.length - 3)), fc.nat(255)), {
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(edits, async (valuesByOffset) => {
        const bytes = Buffer.from(jpeg.subarray(0, -2));
        valuesByOffset.forEach(([offset, value]) => bytes.writeUInt8(value, offset));

        expect(await checkJpeg(bytes)).toMatch(/^(complete|[A-Z_]+)$/);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
