import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { encodeUint16, encodeUint32, joinBytes } from '@dev/testing/formats/binary';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildNoiseImage } from '@dev/testing/formats/buildNoise';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { createTemporaryDirectory } from '@dev/testing/temporaryDirectory';
import { isDecodeFailureExpected } from '../mediaTypes';

function encodeWithFfmpeg(extension, options = []) {
  const outputPath = path.join(createTemporaryDirectory(), `a.${extension}`);
  const input = ['-f', 'lavfi', '-i', 'testsrc=size=64x48:rate=25:duration=0.4'];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...input, ...options, outputPath]);
  return fs.readFileSync(outputPath);
}

test.each(['avi', 'mkv', 'webm'])('reads the size and duration of a %s', async (format) => {
  expect(await readFromMemory(encodeWithFfmpeg(format))).toMatchObject({
    format,
    mediaType: 'video',
    width: 64,
    height: 48,
    durationSec: expect.closeTo(0.4),
  });
});

test.each([
  ['m2ts', 'mts'],
  ['m2t', 'mts'],
  ['mpg', 'mpg'],
  ['wmv', 'wmv'],
])('recognizes a %s without its size', async (extension, format) => {
  const info = await readFromMemory(encodeWithFfmpeg(extension));

  expect(info).toMatchObject({ format, mediaType: 'video', width: null, height: null });
});

test.each([
  ['avi', []],
  ['mkv', []],
  ['bmp', ['-frames:v', '1']],
  ['mp4', ['-movflags', 'faststart']],
])('refuses a truncated %s', async (extension, options) => {
  const bytes = encodeWithFfmpeg(extension, options).subarray(0, -100);

  await expect(readFromMemory(bytes)).rejects.toMatchObject({ code: 'INCOMPLETE_FILE' });
});

test('refuses a video that ends with its movie box', async () => {
  const video = encodeWithFfmpeg('mp4', ['-movflags', 'faststart']);

  await expect(readFromMemory(video.subarray(0, video.indexOf('mdat') - 4))).rejects.toMatchObject({
    code: 'INCOMPLETE_FILE',
  });
});

test.each([0, 0xffffffff])('reads an AVI that was streamed with RIFF length %d', async (length) => {
  const avi = encodeWithFfmpeg('avi');
  avi.writeUInt32LE(length, 4);

  expect(await readFromMemory(avi)).toMatchObject({ format: 'avi', durationSec: null });
});

test('reads the date that a camera wrote into an AVI', async () => {
  const dateChunk = joinBytes('IDIT\x1a\0\0\0Mon Mar  3 09:44:56 2008\n\0');
  const avi = encodeWithFfmpeg('avi');
  avi.set(dateChunk, avi.indexOf('JUNK') + 8);

  expect((await readFromMemory(avi)).metadata.takenAt).toBe('2008-03-03T09:44:56');
});

test('reads the size of a BMP', async () => {
  const info = await readFromMemory(encodeWithFfmpeg('bmp', ['-frames:v', '1']));

  expect(info).toMatchObject({ format: 'bmp', width: 64, height: 48, isLossless: true });
});

test('reads the size and metadata of an AVIF', async () => {
  const xmp = buildXmp({ keywords: ['sea'] }).toString();

  const info = await readFromMemory(buildNoiseImage().withXmp(xmp).avif({ effort: 0 }).toBuffer());

  expect(info).toMatchObject({ format: 'avif', width: 101, metadata: { iptcKeywords: ['sea'] } });
});

test('reads the size and metadata of a PSD', async () => {
  const xmp = buildXmp({ keywords: ['sea'] });
  const resources = joinBytes('8BIM\x04\x24\0\0', encodeUint32(xmp.length), xmp);
  const psd = joinBytes(
    ...['8BPS', encodeUint16(1, 0, 0, 0, 3), encodeUint32(20, 30), encodeUint16(8, 3)],
    ...[encodeUint32(0, resources.length), resources, encodeUint32(0)],
  );

  expect(await readFromMemory(psd)).toMatchObject({
    format: 'psd',
    width: 30,
    height: 20,
    metadata: { iptcKeywords: ['sea'] },
  });
});

test('recognizes a JPEG XL', async () => {
  expect((await readFromMemory(Buffer.of(0xff, 0x0a, 1, 2))).format).toBe('jxl');
});

test('finds the preview of another RAW format that is built on TIFF', async () => {
  expect(await readFromMemory(buildRaw('arw'), 'a.SRW')).toMatchObject({
    format: 'srw',
    isRaw: true,
    preview: expect.any(Object),
  });
});

test('accepts a RAW format with a layout of its own', async () => {
  const info = await readFromMemory(joinBytes('FOVb', Buffer.alloc(99)), 'a.x3f');

  expect(info).toMatchObject({ format: 'x3f', isRaw: true, width: null });
});

test('refuses text that is named like a video', async () => {
  await expect(readFromMemory(Buffer.from('Good morning'), 'a.mts')).rejects.toMatchObject({
    code: 'UNSUPPORTED_FORMAT',
  });
});

test.each([
  ['jpeg', false],
  ['nef', false],
  ['avif', true],
  ['mts', true],
  ['x3f', true],
])('isDecodeFailureExpected(%s) is %s', (format, isExpected) => {
  expect(isDecodeFailureExpected(format)).toBe(isExpected);
});
