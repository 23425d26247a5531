import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildExif, buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { buildSimilarVector, buildVector, insertEmbeddings } from '@dev/testing/insertEmbeddings';
import { launchDuplicates } from '@dev/testing/launchDuplicates';

const LARGE = { width: 768, height: 512 };

async function findGroups(files, level = 'near') {
  return (await launchDuplicates(files)).findGroups(level);
}

function buildPatch(left, top, width, height) {
  return { input: { create: { width, height, channels: 3, background: '#000' } }, left, top };
}

/** Returns a page with a logo and rows of words. `lastWordWidth` is all that varies. */
async function buildReceipt(lastWordWidth) {
  const words = [60, 180, 110, 240, 90, 150].map((width, row) =>
    buildPatch(30 + 20 * (row % 3), 150 + 60 * row, width, 14),
  );
  return sharp(await buildImage({ color: '#fff', width: 400, height: 600 }))
    .composite([buildPatch(140, 30, 90, 70), ...words, buildPatch(300, 540, lastWordWidth, 10)])
    .toBuffer();
}

test('marks a recompressed copy of the same dimensions', async () => {
  const image = await buildImage(LARGE);
  const files = { 'a.jpg': image, 'b.jpg': await sharp(image).jpeg({ quality: 50 }).toBuffer() };

  expect(await findGroups(files)).toEqual([{ kept: 'a.jpg', marked: ['b.jpg'], unmarked: {} }]);
});

test('marks a copy of half the width', async () => {
  const image = await buildImage(LARGE);
  const files = { 'a.jpg': image, 'b.jpg': await sharp(image).resize(384).toBuffer() };

  expect(await findGroups(files)).toEqual([{ kept: 'a.jpg', marked: ['b.jpg'], unmarked: {} }]);
});

test.each([
  ['a second', { dateTimeOriginal: '2024:05:17 10:00:01', subsecTimeOriginal: '10' }],
  ['a fraction of a second', { dateTimeOriginal: '2024:05:17 10:00:00', subsecTimeOriginal: '35' }],
])('does not mark a burst frame taken %s later', async (_, laterFields) => {
  const firstFields = { dateTimeOriginal: '2024:05:17 10:00:00', subsecTimeOriginal: '10' };
  const files = {
    'a.jpg': await buildJpeg({ exif: buildExif(firstFields) }),
    'b.jpg': await buildJpeg({ exif: buildExif(laterFields) }),
  };

  expect(await findGroups(files)).toMatchObject([{ unmarked: { 'b.jpg': 'captureTime' } }]);
});

test('marks the identical copy of a burst frame in a group of its own', async () => {
  const [first, second] = await Promise.all(
    ['00', '01'].map((seconds) =>
      buildJpeg({ exif: buildExif({ dateTimeOriginal: `2024:05:17 10:00:${seconds}` }) }),
    ),
  );

  expect(await findGroups({ 'a.jpg': first, 'b.jpg': second, 'copy/b.jpg': second })).toEqual([
    { kept: 'b.jpg', marked: ['copy/b.jpg'], unmarked: {} },
  ]);
});

test('does not mark a picture that differs by a blink', async () => {
  const image = await buildImage(LARGE);
  const eyes = [buildPatch(360, 200, 12, 4), buildPatch(390, 200, 12, 4)];
  const files = { 'a.jpg': image, 'b.jpg': await sharp(image).composite(eyes).toBuffer() };

  expect(await findGroups(files)).toMatchObject([{ unmarked: { 'b.jpg': 'difference' } }]);
});

test.each([768, 300])('does not mark a black-and-white edit %i pixels wide', async (width) => {
  const image = await buildImage(LARGE);
  const edit = await sharp(image).resize(width).modulate({ saturation: 0 }).toBuffer();

  expect(await findGroups({ 'a.jpg': image, 'b.jpg': edit }, 'loose')).toMatchObject([
    { unmarked: { 'b.jpg': 'difference' } },
  ]);
});

test('does not mark another receipt in the same layout', async () => {
  const files = { 'a.jpg': await buildReceipt(40), 'b.jpg': await buildReceipt(46) };

  expect(await findGroups(files)).toMatchObject([{ unmarked: { 'b.jpg': 'difference' } }]);
});

test('does not mark another receipt that was scanned at a lower resolution', async () => {
  const smallReceipt = await sharp(await buildReceipt(46))
    .resize(300)
    .toBuffer();
  const files = { 'a.jpg': await buildReceipt(40), 'b.jpg': smallReceipt };

  expect(await findGroups(files)).toMatchObject([{ unmarked: { 'b.jpg': 'difference' } }]);
});

test('does not mark another dark picture that matches by its embedding alone', async () => {
  const buildDarkImage = async (options) =>
    sharp(await buildImage(options))
      .grayscale()
      .linear(0.1)
      .toBuffer();
  const app = await launchDuplicates({
    'a.jpg': await buildDarkImage({ seed: 1, ...LARGE }),
    'b.jpg': await buildDarkImage({ seed: 2 }),
  });
  await insertEmbeddings(app.services, [
    { rowId: await app.getRowId('a.jpg'), vector: buildVector(1) },
    { rowId: await app.getRowId('b.jpg'), vector: buildSimilarVector(buildVector(1), 0.96, 2) },
  ]);

  expect(await app.findGroups('loose')).toMatchObject([{ unmarked: { 'b.jpg': 'difference' } }]);
});

test.each(['gif', 'webp', 'tiff'])('does not mark a smaller %s file', async (format) => {
  const files = {
    [`a.${format}`]: await buildImage({ ...LARGE, format }),
    [`b.${format}`]: await buildImage({ format }),
  };

  expect(await findGroups(files)).toMatchObject([{ kept: `a.${format}`, marked: [] }]);
});

test('does not group a RAW file with its JPEG in one directory', async () => {
  const files = { 'IMG_1.CR2': await buildRaw('cr2'), 'IMG_1.JPG': await buildImage() };

  expect(await findGroups(files, 'loose')).toEqual([]);
});

test('does not group the parts of a Live Photo', async () => {
  const files = { 'IMG_1.HEIC': await buildImage(), 'IMG_1.MOV': buildVideo() };

  expect(await findGroups(files, 'loose')).toEqual([]);
});

test('marks a mirrored RAW and JPEG pair file by file', async () => {
  const [raw, jpeg] = [await buildRaw('cr2'), await buildImage()];
  const files = { 'a.cr2': raw, 'a.jpg': jpeg, 'copy/a.cr2': raw, 'copy/a.jpg': jpeg };

  expect(await findGroups(files)).toEqual([
    { kept: 'a.cr2', marked: ['copy/a.cr2'], unmarked: {} },
    { kept: 'a.jpg', marked: ['copy/a.jpg'], unmarked: {} },
  ]);
});

test('does not mark a RAW file against a larger export', async () => {
  const files = {
    'RAW/a.nef': await buildRaw('nef'),
    'Export/a.jpg': await buildImage({ width: 3300, height: 2200 }),
  };

  expect(await findGroups(files)).toEqual([
    { kept: 'Export/a.jpg', marked: [], unmarked: { 'RAW/a.nef': 'format' } },
  ]);
});

test('does not mark a TIFF against a JPEG', async () => {
  const files = { 'a.jpg': await buildImage(LARGE), 'b.tif': await buildImage({ format: 'tiff' }) };

  expect(await findGroups(files)).toMatchObject([{ unmarked: { 'b.tif': 'format' } }]);
});

test('does not mark the identical NEF that has a sidecar', async () => {
  const raw = await buildRaw('nef');
  const files = { 'a.nef': raw, 'edit/a.nef': raw, 'edit/a.xmp': buildXmp({ keywords: ['x'] }) };

  expect(await findGroups(files, 'exact')).toMatchObject([
    { unmarked: { 'edit/a.nef': 'better' } },
  ]);
});

test('does not mark a copy whose sidecar differs from that of the kept file', async () => {
  const image = await buildImage();
  const files = {
    'a.jpg': image,
    'a.xmp': buildXmp({ keywords: ['x'] }),
    'edit/a.jpg': image,
    'edit/a.xmp': buildXmp({ keywords: ['x', 'y'] }),
  };

  expect(await findGroups(files, 'exact')).toMatchObject([
    { unmarked: { 'edit/a.jpg': 'sidecar' } },
  ]);
});

test('does not mark a copy whose edits are in an AAE sidecar', async () => {
  const image = await buildImage();
  const files = { 'a.jpg': image, 'edit/a.jpg': image, 'edit/a.AAE': '<plist/>' };

  expect(await findGroups(files, 'exact')).toMatchObject([
    { unmarked: { 'edit/a.jpg': 'better' } },
  ]);
});

test('marks a copy whose sidecar has the bytes of that of the kept file', async () => {
  const [image, xmp] = [await buildImage(), buildXmp({ keywords: ['x'] })];
  const files = { 'a.jpg': image, 'a.xmp': xmp, 'copy/a.jpg': image, 'copy/a.xmp': xmp };

  expect(await findGroups(files, 'exact')).toMatchObject([{ marked: ['copy/a.jpg'] }]);
});

test('does not mark the copy that has a Live Photo video', async () => {
  const image = await buildImage();
  const files = { 'a.jpg': image, 'live/IMG.JPG': image, 'live/img.mov': buildVideo() };

  expect(await findGroups(files, 'exact')).toMatchObject([
    { unmarked: { 'live/IMG.JPG': 'better' } },
  ]);
});
