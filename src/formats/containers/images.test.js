import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { encodeUint32, joinBytes } from '@dev/testing/formats/binary';
import {
  buildJpeg,
  buildJpegSegment,
  buildMultiPictureJpeg,
  buildPng,
  buildTiff,
  buildWebp,
} from '@dev/testing/formats/buildImageFiles';
import { buildBox, buildColorBox, buildHeif } from '@dev/testing/formats/buildIsoMedia';
import { buildExif, buildExifTags, buildIptc, buildXmp } from '@dev/testing/formats/buildMetadata';
import { tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { TAG } from '../tiff/tags';

const PQ = 16;
const HLG = 18;
const SRGB = 13;

const exif = buildExif({ iso: 400 });
const xmp = buildXmp({ keywords: ['sea'] });
const iTXt = joinBytes('XML:com.adobe.xmp\0\0\0\0\0', xmp);
const rawProfile = `\nexif\n${exif.length}\n${exif.toString('hex').replace(/.{72}/g, '$&\n')}\n`;
const zTXt = joinBytes('Raw profile type exif\0\0', deflateSync(rawProfile));
const iptcAsLongs = Buffer.concat([buildIptc({ keywords: ['sea'] })], 8);

describe('EXIF and keywords', () => {
  test.each([
    ['a JPEG', () => buildJpeg({ exif, xmp })],
    [
      'a JPEG with stray bytes between segments',
      () => buildJpeg({ exif, xmp, segments: [Buffer.of(0, 0, 0xff)] }),
    ],
    ['a PNG, before the image data', () => buildPng({ leadingChunks: { eXIf: exif, iTXt } })],
    ['a PNG, behind the image data', () => buildPng({ trailingChunks: { eXIf: exif, iTXt } })],
    ['a PNG with a raw profile', () => buildPng({ leadingChunks: { zTXt, iTXt } })],
    ['a WebP', () => buildWebp({ exif, xmp })],
    ['a WebP with the JPEG prefix', () => buildWebp({ exif: joinBytes('Exif\0\0', exif), xmp })],
    ['a HEIC with a base offset', () => buildHeif({ exif, xmp })],
    [
      'a TIFF',
      () =>
        buildTiff({ tags: { ...buildExifTags({ iso: 400 }), [TAG.xmp]: tiffValue.bytes(xmp) } }),
    ],
    [
      'a TIFF whose IPTC block is typed LONG',
      () =>
        buildTiff({
          tags: {
            ...buildExifTags({ iso: 400 }),
            [TAG.iptc]: { type: 4, count: 2, bytes: iptcAsLongs },
          },
        }),
    ],
  ])('are read from %s', async (_, buildFile) => {
    expect((await readFromMemory(buildFile())).metadata).toMatchObject({
      iso: 400,
      iptcKeywords: ['sea'],
    });
  });

  test('are read from the XMP extension of a GIF', async () => {
    const gif = await buildImage({ format: 'gif' });
    const trailer = [1, ...Array.from({ length: 256 }, (_, index) => 255 - index), 0];
    const file = joinBytes(gif.subarray(0, -1), '\x21\xff\x0bXMP DataXMP', xmp, trailer, ';');

    expect((await readFromMemory(file)).metadata.iptcKeywords).toEqual(['sea']);
  });
});

describe('size', () => {
  test.each([
    ['a lossless WebP', (image) => image.webp({ lossless: true })],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['a BigTIFF', (image) => image.tiff({ bigtiff: true })],
  ])('is read from %s', async (_, encode) => {
    const file = encode(sharp(await buildImage({ width: 31, height: 17 }))).toBuffer();

    expect(await readFromMemory(file)).toMatchObject({ width: 31, height: 17 });
  });

  test('of a HEIC follows irot, not EXIF', async () => {
    const heif = buildHeif({
      properties: [buildBox('irot', [3])],
      exif: buildExif({ orientation: 1 }),
    });

    expect(await readFromMemory(heif)).toMatchObject({ width: 64, height: 96, orientation: 6 });
  });

  test('of a HEIC is its clean aperture', async () => {
    const heif = buildHeif({
      properties: [buildBox('clap', encodeUint32(95, 1, 126, 2, 0, 1, 0, 1))],
    });

    expect(await readFromMemory(heif)).toMatchObject({ width: 95, height: 63 });
  });
});

describe('isHdr', () => {
  const buildMarkerXmp = (namespace) => buildXmp({ attributes: `xmlns:map="${namespace}"` });
  const ultraHdrXmp = buildMarkerXmp('http://ns.adobe.com/hdr-gain-map/1.0/');
  const appleXmp = buildMarkerXmp('http://ns.apple.com/HDRGainMap/1.0/');
  const isoSegment = buildJpegSegment(0xe2, 'urn:iso:std:iso:ts:21496:-1\0');
  const buildAuxiliaryHeif = (type) =>
    buildHeif({ properties: [buildBox('auxC', '\0\0\0\0', type, '\0')] });
  const buildJpegPair = async (secondOptions) =>
    buildMultiPictureJpeg(await buildJpeg(), await buildJpeg(secondOptions));

  test.each([
    [true, 'an Ultra HDR JPEG', () => buildJpegPair({ xmp: ultraHdrXmp })],
    [true, 'an Apple gain map JPEG', () => buildJpegPair({ xmp: appleXmp })],
    [true, 'an ISO gain map JPEG', () => buildJpegPair({ segments: [isoSegment] })],
    [false, 'a JPEG whose second image is no gain map', () => buildJpegPair({ xmp })],
    [false, 'a JPEG that announces a missing gain map', () => buildJpeg({ xmp: ultraHdrXmp })],
    [true, 'a PQ PNG', () => buildPng({ leadingChunks: { cICP: Buffer.of(9, PQ, 0, 1) } })],
    [false, 'an sRGB PNG', () => buildPng({ leadingChunks: { cICP: Buffer.of(1, SRGB, 0, 1) } })],
    [true, 'an HLG HEIC', () => buildHeif({ properties: [buildColorBox(HLG)] })],
    [false, 'an sRGB HEIC', () => buildHeif({ properties: [buildColorBox(SRGB)] })],
    [true, 'an ISO gain map HEIC', () => buildHeif({ itemTypes: ['tmap'] })],
    [
      true,
      'an Apple gain map HEIC',
      () => buildAuxiliaryHeif('urn:com:apple:photo:2020:aux:hdrgainmap'),
    ],
    [false, 'a HEIC with a depth map', () => buildAuxiliaryHeif('urn:mpeg:hevc:2015:auxid:2')],
  ])('is %s for %s', async (isHdr, _, buildFile) => {
    expect((await readFromMemory(buildFile())).isHdr).toBe(isHdr);
  });
});
