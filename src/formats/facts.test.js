import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { encodeIntegers, encodeUint32, joinBytes } from '@dev/testing/formats/binary';
import {
  buildJpeg,
  buildJpegSegment,
  buildMultiPictureJpeg,
  buildPng,
  buildTiff,
} from '@dev/testing/formats/buildImageFiles';
import { buildBox, buildHeif, buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildNoise, buildNoiseImage } from '@dev/testing/formats/buildNoise';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { TAG } from './tiff/tags';

const VIDEO = buildVideo();

function buildSamsungTrailer(entryType) {
  const encode = (byteCount, ...values) => encodeIntegers(byteCount, values, true);
  const entry = joinBytes(encode(2, 0, entryType), encode(4, VIDEO.length, VIDEO.length));
  const directory = joinBytes('SEFH', encode(4, 107, 1), entry);
  return joinBytes(VIDEO, directory, encode(4, directory.length), 'SEFT');
}

function buildContainerXmp(...itemAttributes) {
  const items = ['Item:Semantic="Primary"', ...itemAttributes]
    .map(
      (attributes) => `<rdf:li rdf:parseType="Resource"><Container:Item ${attributes}/></rdf:li>`,
    )
    .join('');
  return buildXmp({
    elements: `<Container:Directory><rdf:Seq>${items}</rdf:Seq></Container:Directory>`,
  });
}

const buildAuxiliaryType = (type) => buildBox('auxC', '\0\0\0\0', type, [0]);

function buildAnimation(format) {
  const raw = { width: 16, height: 32, channels: 3, pageHeight: 16 };
  return sharp(buildNoise(16 * 32 * 3), { raw })
    .toFormat(format)
    .toBuffer();
}

test('a plain JPEG has none of the facts', async () => {
  expect(await readFromMemory(buildJpeg())).toMatchObject({
    hasMotion: false,
    hasDepth: false,
    hasAlpha: false,
    isAnimated: false,
    isLossless: false,
    lacksEndMarker: false,
    bitDepth: 8,
  });
});

describe('hasMotion', () => {
  const microVideoXmp = buildXmp({ attributes: `GCamera:MicroVideoOffset="${VIDEO.length}"` });
  const containerXmp = buildContainerXmp(`Item:Mime="video/mp4" Item:Length="${VIDEO.length}"`);

  test.each([
    ['an old Google JPEG', async () => joinBytes(await buildJpeg({ xmp: microVideoXmp }), VIDEO)],
    ['a Google JPEG', async () => joinBytes(await buildJpeg({ xmp: containerXmp }), VIDEO)],
    ['a Samsung JPEG', async () => joinBytes(await buildJpeg(), buildSamsungTrailer(0x0a30))],
    ['a Google HEIC', () => joinBytes(buildHeif(), buildBox('mpvd', VIDEO))],
    ['a Samsung HEIC', () => joinBytes(buildHeif(), buildBox('sefd', buildSamsungTrailer(0x0a30)))],
  ])('is true for %s', async (_, buildFile) => {
    expect((await readFromMemory(buildFile())).hasMotion).toBe(true);
  });

  test.each([
    ['XMP whose video was removed', () => buildJpeg({ xmp: containerXmp })],
    ['another trailer', async () => joinBytes(await buildJpeg(), buildSamsungTrailer(0x0a01))],
  ])('is false for %s', async (_, buildFile) => {
    expect((await readFromMemory(buildFile())).hasMotion).toBe(false);
  });
});

describe('hasDepth', () => {
  const depthXmp = buildXmp({ attributes: 'GDepth:Format="RangeInverse"' });
  const extension = buildJpegSegment(0xe1, 'http://ns.adobe.com/xmp/extension/\0', 'data');
  const appleXmp = buildXmp({ attributes: 'xmlns:depthData="http://ns.apple.com/depthData/1.0/"' });

  async function buildContainerJpeg() {
    const depthMap = await buildJpeg();
    const xmp = buildContainerXmp(`Item:Semantic="Depth" Item:Length="${depthMap.length}"`);
    return joinBytes(await buildJpeg({ xmp }), depthMap);
  }

  test.each([
    ['extended XMP', () => buildJpeg({ xmp: depthXmp, segments: [extension] })],
    ['a container item', buildContainerJpeg],
    ['a Samsung trailer', async () => joinBytes(await buildJpeg(), buildSamsungTrailer(0x0ab1))],
    [
      'an Apple JPEG',
      async () => buildMultiPictureJpeg(await buildJpeg(), await buildJpeg({ xmp: appleXmp })),
    ],
    ['a HEIC', () => buildHeif({ properties: [buildAuxiliaryType('urn:mpeg:hevc:2015:auxid:2')] })],
  ])('is true for a map in %s', async (_, buildFile) => {
    expect((await readFromMemory(buildFile())).hasDepth).toBe(true);
  });

  test('is false for XMP whose map was removed', async () => {
    expect((await readFromMemory(buildJpeg({ xmp: depthXmp }))).hasDepth).toBe(false);
  });
});

describe.each([
  ['png', {}],
  ['webp', {}],
  ['webp', { lossless: true }],
  ['tiff', { compression: 'lzw' }],
  ['avif', { effort: 0 }],
])('hasAlpha of a %s with %j', (format, options) => {
  test.each([
    [3, false],
    [4, true],
  ])('and %i channels is %s', async (channels, hasAlpha) => {
    const image = buildNoiseImage({ channels }).toFormat(format, options).toBuffer();

    expect((await readFromMemory(image)).hasAlpha).toBe(hasAlpha);
  });
});

test.each(['png', 'gif'])('hasAlpha is true for a transparent %s palette', async (format) => {
  const image = buildNoiseImage({ channels: 4 }).toFormat(format, { palette: true, effort: 1 });

  expect((await readFromMemory(image.toBuffer())).hasAlpha).toBe(true);
});

describe('isAnimated', () => {
  const secondPage = { [TAG.imageWidth]: 2, [TAG.imageLength]: 2 };

  test.each([
    ['a GIF', () => buildAnimation('gif')],
    ['a WebP', () => buildAnimation('webp')],
    ['a PNG', () => buildPng({ leadingChunks: { acTL: encodeUint32(2, 0) } })],
    ['a TIFF of two pages', () => buildTiff({ tags: { next: secondPage } })],
    ['a HEIC of two images', () => buildHeif({ itemTypes: ['hvc1'] })],
  ])('is true for %s', async (_, buildFile) => {
    expect((await readFromMemory(buildFile())).isAnimated).toBe(true);
  });

  test.each(['gif', 'webp', 'png', 'tiff'])('is false for a still %s', async (format) => {
    expect((await readFromMemory(buildImage({ format }))).isAnimated).toBe(false);
  });

  test('is false for a TIFF with a thumbnail', async () => {
    const tiff = buildTiff({ tags: { next: { ...secondPage, [TAG.newSubfileType]: 1 } } });

    expect((await readFromMemory(tiff)).isAnimated).toBe(false);
  });
});

test.each([
  ['png', {}, true],
  ['webp', {}, false],
  ['webp', { lossless: true }, true],
  ['tiff', { compression: 'jpeg' }, false],
  ['tiff', { compression: 'deflate' }, true],
])('isLossless of a %s with %j is %s', async (format, options, isLossless) => {
  const image = buildNoiseImage().withXmp(buildXmp().toString()).toFormat(format, options);

  expect((await readFromMemory(image.toBuffer())).isLossless).toBe(isLossless);
});

test('isLossless is true for a RAW file', async () => {
  expect((await readFromMemory(buildRaw('nef'))).isLossless).toBe(true);
});

test.each(['png', 'tiff'])('bitDepth of a 16-bit %s is 16', async (format) => {
  const image = buildNoiseImage().toColourspace('rgb16').toFormat(format, { compression: 'lzw' });

  expect((await readFromMemory(image.toBuffer())).bitDepth).toBe(16);
});

test.each([10, 40, 75, 92, 100])('jpegQuality of a libjpeg file of %i is that', async (quality) => {
  const jpeg = buildNoiseImage().jpeg({ quality }).toBuffer();

  expect((await readFromMemory(jpeg)).jpegQuality).toBe(quality);
});
