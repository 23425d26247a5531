import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { TAG } from '@/formats/tiff/tags';
import { assessMember, assessPaths, isPixelDecode } from '@dev/testing/assessMember';
import { buildImage } from '@dev/testing/buildImage';
import { countSourceReads } from '@dev/testing/countSourceReads';
import { encodeUint32, joinBytes } from '@dev/testing/formats/binary';
import { buildJpeg, buildJpegSegment, buildPng } from '@dev/testing/formats/buildImageFiles';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildExif, buildXmp } from '@dev/testing/formats/buildMetadata';
import { tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { launchDuplicates } from '@dev/testing/launchDuplicates';

const MARKED = { reason: null, advantages: [] };
const UNVERIFIED = { reason: 'unverified', advantages: [] };
const PATHS = { keptPath: 'a.jpg', memberPath: 'b.jpg' };
const TAKEOUT = JSON.stringify({ photoTakenTime: { timestamp: '1500000000' } });

const buildRated = (rating) =>
  buildJpeg({
    xmp: buildXmp({
      attributes: `xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="${rating}"`,
    }),
  });

async function buildMotionPhoto(video = buildVideo()) {
  const xmp = buildXmp({ attributes: `GCamera:MicroVideoOffset="${video.length}"` });
  return joinBytes(await buildJpeg({ xmp }), video);
}

function buildDepthPhoto() {
  return buildJpeg({
    xmp: buildXmp({ attributes: 'GDepth:Format="RangeInverse"' }),
    segments: [buildJpegSegment(0xe1, 'http://ns.adobe.com/xmp/extension/\0', 'data')],
  });
}

async function launchWithCopy(otherFiles, volumeOptions) {
  const image = await buildImage({ width: 384, height: 256 });
  const copy = await sharp(image).resize(192).toBuffer();
  return launchDuplicates({ 'a.jpg': image, 'b.jpg': copy, ...otherFiles }, volumeOptions);
}

test.each([
  ['date', () => buildJpeg({ exif: buildExif({ dateTimeOriginal: '2024:05:17 10:00:00' }) })],
  ['camera', () => buildJpeg({ exif: buildExif({ make: 'Canon', model: 'EOS R6' }) })],
  ['location', () => buildJpeg({ exif: buildExif({ lat: 48.1, lon: 11.5 }) })],
  ['keywords', () => buildJpeg({ xmp: buildXmp({ keywords: ['heron'] }) })],
  ['caption', () => buildJpeg({ xmp: buildXmp({ caption: 'Grandmother, 1952' }) })],
  ['rating', () => buildRated(4)],
  ['motion', buildMotionPhoto],
  ['depth', buildDepthPhoto],
  ['lossless', buildPng],
])('names the advantage %s over a plain JPEG', async (advantage, buildMember) => {
  const files = { kept: await buildJpeg(), member: await buildMember() };

  expect(await assessMember(files)).toEqual({ reason: 'better', advantages: [advantage] });
});

test('does not mark a file whose maker note the kept file has lost', async () => {
  const camera = { make: 'Canon', model: 'EOS R6' };
  const exifTags = { [TAG.makerNote]: tiffValue.bytes(Buffer.from('focus points')) };
  const kept = await buildJpeg({ exif: buildExif(camera) });
  const member = await buildJpeg({ exif: buildExif({ ...camera, exifTags }) });

  expect(await assessMember({ kept, member })).toEqual({
    reason: 'better',
    advantages: ['camera'],
  });
});

test.each([
  ['animation', () => buildPng({ leadingChunks: { acTL: encodeUint32(2, 0) } })],
  ['hdr', () => buildPng({ leadingChunks: { cICP: Buffer.of(1, 16, 0, 1) } })],
  [
    'bitDepth',
    async () =>
      sharp(await buildPng())
        .toColourspace('rgb16')
        .png()
        .toBuffer(),
  ],
])('names the advantage %s over a plain PNG', async (advantage, buildMember) => {
  const files = { kept: await buildPng(), member: await buildMember() };

  expect(await assessMember(files)).toEqual({ reason: 'better', advantages: [advantage] });
});

test('names the transparency that a JPEG on white lacks', async () => {
  const member = await sharp(await buildPng())
    .ensureAlpha(0.8)
    .png()
    .toBuffer();
  const kept = await sharp(member).flatten({ background: 'white' }).jpeg().toBuffer();

  expect((await assessMember({ kept, member })).advantages).toEqual(['lossless', 'transparency']);
});

test('does not mark a motion photo against one with another video', async () => {
  const member = await buildMotionPhoto(joinBytes(buildVideo(), encodeUint32(8), 'free'));

  expect(await assessMember({ kept: await buildMotionPhoto(), member })).toMatchObject({
    reason: 'frames',
  });
});

test('marks a copy that was stripped of its metadata', async () => {
  expect(await assessMember({ kept: await buildRated(4), member: await buildJpeg() })).toEqual(
    MARKED,
  );
});

test('does not mark a copy with another rating', async () => {
  const files = { kept: await buildRated(4), member: await buildRated(2) };

  expect(await assessMember(files)).toEqual({ reason: 'metadata', advantages: [] });
});

test('takes a date from a file name as no evidence', async () => {
  const [keptPath, memberPath] = ['a.jpg', 'IMG-20171218-WA0028.jpg'];
  const app = await launchDuplicates({
    [keptPath]: await buildJpeg({ exif: buildExif({ dateTimeOriginal: '2016:05:17 10:00:00' }) }),
    [memberPath]: await buildJpeg(),
  });

  expect(await assessPaths(app, { keptPath, memberPath })).toEqual(MARKED);
});

describe('an identical file', () => {
  async function assessWith(otherFiles) {
    const image = await buildImage();
    return assessMember({ kept: image, member: image, otherFiles, level: 'exact' });
  }

  test('is better with a Takeout sidecar', async () => {
    expect(await assessWith({ 'member/a.jpg.json': TAKEOUT })).toEqual({
      reason: 'better',
      advantages: ['sidecar'],
    });
  });

  test('is marked when only the kept file has a Takeout sidecar', async () => {
    expect(await assessWith({ 'kept/a.jpg.json': TAKEOUT })).toEqual(MARKED);
  });

  test('is not marked when the sidecars share only their size and mtime', async () => {
    const sidecars = { 'kept/a.aae': '<plist>1</plist>', 'member/a.aae': '<plist>2</plist>' };

    expect(await assessWith(sidecars)).toEqual({ reason: 'sidecar', advantages: [] });
  });
});

describe('a row of the released index', () => {
  const RESET_VERSION = ['UPDATE files SET metadata_version = 0, takeout_version = NULL', []];

  test('is not marked against other bytes until it is read again', async () => {
    const app = await launchWithCopy();
    await app.services.database.executeBatch([RESET_VERSION]);

    expect(await assessPaths(app, PATHS)).toEqual(UNVERIFIED);
  });

  test('keeps a sidecar that the index does not know yet', async () => {
    const image = await buildImage();
    const app = await launchDuplicates({ 'a.jpg': image, 'b.jpg': image, 'b.jpg.json': TAKEOUT });
    await app.services.database.executeBatch([RESET_VERSION]);

    expect(await assessPaths(app, PATHS)).toMatchObject({ advantages: ['sidecar'] });
  });
});

describe('pixel verdicts', () => {
  test('spare a repeated search every decode', async () => {
    const app = await launchWithCopy();
    await app.findGroups('near');
    const calls = app.device.recordCalls();

    const groups = await app.findGroups('near');

    expect(groups).toMatchObject([{ marked: ['b.jpg'] }]);
    expect(calls.filter(isPixelDecode)).toEqual([]);
  });

  test('transfer the larger file of a share once', async () => {
    const app = await launchWithCopy({}, { kind: 'network' });
    const calls = app.device.recordCalls();

    expect(await assessPaths(app, PATHS)).toEqual(MARKED);
    expect(countSourceReads(app.device, calls)['a.jpg'].openCount).toBe(1);
  });

  test('stay queued while the drive is disconnected', async () => {
    const app = await launchWithCopy();
    app.volume.isConnected = false;

    expect(await assessPaths(app, PATHS)).toEqual({ reason: 'queued', advantages: [] });
  });

  test('are computed again after a failed decode', async () => {
    const app = await launchWithCopy();
    app.device.injectFault({ matches: isPixelDecode, effect: 'fail', code: 'DECODE_FAILED' });
    await assessPaths(app, PATHS);

    expect(await assessPaths(app, PATHS)).toEqual(MARKED);
  });

  test('are not taken from a file that changed after it was indexed', async () => {
    const app = await launchWithCopy();
    const otherCopy = await buildImage({ width: 192, height: 128 });
    fs.writeFileSync(path.join(app.volume.directory, 'b.jpg'), otherCopy);

    expect(await assessPaths(app, PATHS)).toEqual(UNVERIFIED);
  });

  test('leave no decoded pixels in the cache after a failure', async () => {
    const app = await launchWithCopy();
    const { appStorage } = app.device.ports;
    app.device.injectFault({ matches: isPixelDecode, effect: 'fail', skipCount: 1 });

    await assessPaths(app, PATHS);

    expect(await appStorage.getDirectorySize(appStorage.cacheDirectoryUri)).toBe(0);
  });
});
