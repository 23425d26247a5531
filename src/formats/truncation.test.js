import sharp from 'sharp';
import { createRandom } from '@/algorithms/random';
import { assertJpegIsComplete } from './truncation';

const SIZE = 512;
const TRAILER_LENGTH = 100_000;

function buildNoise(length) {
  const getRandom = createRandom(1);
  return Buffer.from(Uint8Array.from({ length }, () => getRandom() * 256));
}

function checkJpeg(bytes, sizeBytes = bytes.length) {
  const readRange = async (position, length) => bytes.subarray(position, position + length);
  return assertJpegIsComplete({ readRange, sizeBytes });
}

let jpeg;

beforeAll(async () => {
  const raw = { width: SIZE, height: SIZE, channels: 1 };
  jpeg = await sharp(buildNoise(SIZE ** 2), { raw })
    .jpeg()
    .toBuffer();
});

test('refuses a JPEG that ends inside its scan', async () => {
  await expect(checkJpeg(jpeg.subarray(0, -1000))).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});

test('accepts a JPEG that is longer than its reported size', async () => {
  await expect(checkJpeg(jpeg, jpeg.length - 1000)).resolves.toBeUndefined();
});

test.each([
  ['nothing', () => Buffer.alloc(0)],
  ['zeros', () => Buffer.alloc(TRAILER_LENGTH)],
  ['0xFF bytes', () => Buffer.alloc(TRAILER_LENGTH, 0xff)],
  ['compressed video', () => buildNoise(TRAILER_LENGTH)],
  ['a part of another JPEG', () => jpeg.subarray(5000, 25_000)],
])('accepts a JPEG that is followed by %s', async (_, buildTrailer) => {
  await expect(checkJpeg(Buffer.concat([jpeg, buildTrailer()]))).resolves.toBeUndefined();
});
