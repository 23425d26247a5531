// Files that hold a location in one place each, away from the main EXIF block.

import zlib from 'node:zlib';
import { TAG } from '@/formats/tiff/tags';
import { encodeIntegers, encodeUint16, encodeUint32, joinBytes } from './binary';
import {
  buildJpeg,
  buildJpegSegment,
  buildMultiPictureJpeg,
  buildPng,
  buildTiff,
} from './buildImageFiles';
import { buildBox, buildHeif, buildKeyedMetadata, buildVideo } from './buildIsoMedia';
import { buildExif, buildExifTags, buildXmp } from './buildMetadata';
import { buildTiffStructure, tiffValue } from './buildTiffStructure';

export const HOME = { lat: 48.8584, lon: 2.2945 };
export const HOME_CITY = 'Gros-Caillou';
const ISO_6709 = '+48.8584+002.2945/';
const XMP_POSITION = `xmlns:exif="http://ns.adobe.com/exif/1.0/"
  exif:GPSLatitude="48,51.504N" exif:GPSLongitude="2,17.67E"`;
/** The numerator of the latitude's seconds, as buildExif writes it. */
const EXIF_SECONDS = 302_400;

/** The forms in which the files of this module hold HOME. */
export const HOME_TRACES = [
  ...['48.8584', '48,51.504', HOME_CITY].map((text) => Buffer.from(text)),
  encodeIntegers(4, [EXIF_SECONDS], true),
];

const buildLocatedJpeg = () => buildJpeg({ exif: buildExif(HOME) });
const buildLocatedXmp = () => buildXmp({ keywords: ['kept'], attributes: XMP_POSITION });
const buildUserData = (...boxes) => buildVideo({ movieBoxes: [buildBox('udta', ...boxes)] });

export function buildLocatedVideo() {
  return buildUserData(buildBox('\xa9xyz', encodeUint16(ISO_6709.length, 0x15c7), ISO_6709));
}

export function buildMotionPhoto(video) {
  const attributes = `xmlns:GCamera="http://ns.google.com/photos/1.0/camera/"
    GCamera:MicroVideo="1" GCamera:MicroVideoOffset="${video.length}"`;
  return buildJpeg({ xmp: buildXmp({ attributes }) }).then((jpeg) => joinBytes(jpeg, video));
}

/** `blocks` are `[type, name, data]`. */
export function buildSamsungTrailer(blocks) {
  const encode = (byteCount, ...values) => encodeIntegers(byteCount, values, true);
  const encodedBlocks = blocks.map(([type, name, data]) =>
    joinBytes(encode(2, 0, type), encode(4, name.length), name, data),
  );
  const entries = blocks.map(([type], index) =>
    joinBytes(
      encode(2, 0, type),
      encode(4, joinBytes(...encodedBlocks.slice(index)).length, encodedBlocks[index].length),
    ),
  );
  const directory = joinBytes('SEFH', encode(4, 106, blocks.length), ...entries);
  return joinBytes(...encodedBlocks, directory, encode(4, directory.length), 'SEFT');
}

/** The packet is divided within its latitude. */
function buildExtendedXmpJpeg() {
  const digest = '0123456789ABCDEF'.repeat(2);
  const packet = buildLocatedXmp();
  const splitOffset = packet.indexOf('Latitude');
  const buildPart = (start, end) =>
    buildJpegSegment(
      0xe1,
      `http://ns.adobe.com/xmp/extension/\0${digest}`,
      encodeUint32(packet.length, start),
      packet.subarray(start, end),
    );
  const attributes = `xmlns:xmpNote="http://ns.adobe.com/xmp/note/"
    xmpNote:HasExtendedXMP="${digest}"`;
  return buildJpeg({
    xmp: buildXmp({ attributes }),
    segments: [buildPart(0, splitOffset), buildPart(splitOffset)],
  });
}

async function buildThumbnailJpeg() {
  const thumbnail = await buildLocatedJpeg();
  const next = {
    [TAG.jpegOffset]: tiffValue.offsets(thumbnail),
    [TAG.jpegLength]: thumbnail.length,
  };
  return buildJpeg({ exif: buildTiffStructure({ [TAG.make]: 'Acme', next }) });
}

function buildNikonJpeg() {
  const place = joinBytes('0100', [1], 'FRA', [0], HOME_CITY, [0]);
  const note = joinBytes(
    'Nikon\0\x02\x10\0\0',
    buildTiffStructure({ 0x39: tiffValue.bytes(place) }),
  );
  const exifTags = { [TAG.makerNote]: tiffValue.bytes(note) };
  return buildJpeg({ exif: buildExif({ make: 'NIKON', exifTags }) });
}

function buildRawProfile(name, bytes) {
  const text = `\n${name}\n${String(bytes.length).padStart(8)}\n${bytes.toString('hex')}\n`;
  return joinBytes(`Raw profile type ${name}\0\0`, zlib.deflateSync(text));
}

function buildSonyVideo() {
  const xml = `<NonRealTimeMeta><AcquisitionRecord><Group name="ExifGPS">
    <Item name="Latitude" value="48.8584"/></Group></AcquisitionRecord></NonRealTimeMeta>`;
  return joinBytes(buildVideo(), buildBox('meta', '\0\0\0\0', buildBox('xml ', '\0\0\0\0', xml)));
}

/** Functions that return a file, by its name. */
export const LOCATED_FILE_BUILDERS = {
  'exif.jpg': buildLocatedJpeg,
  'xmp-attributes.jpg': () => buildJpeg({ xmp: buildLocatedXmp() }),
  'xmp-structure.jpg': () =>
    buildJpeg({
      xmp: buildXmp({
        attributes: 'xmlns:ext="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"',
        elements: `<ext:LocationCreated><rdf:Bag><rdf:li rdf:parseType="Resource">
          <ext:City>${HOME_CITY}</ext:City></rdf:li></rdf:Bag></ext:LocationCreated>`,
      }),
    }),
  'xmp-keyword.jpg': () => buildJpeg({ xmp: buildXmp({ keywords: ['geo:lat=48.8584'] }) }),
  'xmp-extended.jpg': buildExtendedXmpJpeg,
  'xmp-embedded-photo.jpg': async () => {
    const attributes = `xmlns:GImage="http://ns.google.com/photos/1.0/image/"
      GImage:Data="${(await buildLocatedJpeg()).toString('base64')}"`;
    return buildJpeg({ xmp: buildXmp({ attributes }) });
  },
  'iptc.jpg': () =>
    buildJpeg({ iptc: joinBytes([0x1c, 2, 90], encodeUint16(HOME_CITY.length), HOME_CITY) }),
  'comment.jpg': () => buildJpeg({ segments: [buildJpegSegment(0xfe, 'Lat: 48.8584')] }),
  'private-segment.jpg': () =>
    buildJpeg({ segments: [buildJpegSegment(0xe5, '{"latitude":48.8584}')] }),
  'thumbnail.jpg': buildThumbnailJpeg,
  'maker-note.jpg': buildNikonJpeg,
  'second-picture.jpg': async () =>
    buildMultiPictureJpeg(await buildJpeg(), await buildLocatedJpeg()),
  'appended-picture.jpg': async () => joinBytes(await buildJpeg(), 'pad', await buildLocatedJpeg()),
  'private-trailer.jpg': async () => joinBytes(await buildLocatedJpeg(), `watermark ${HOME_CITY}`),
  'google-motion.jpg': () => buildMotionPhoto(buildLocatedVideo()),
  'samsung-motion.jpg': async () =>
    joinBytes(
      await buildJpeg(),
      buildSamsungTrailer([[0x0a30, 'MotionPhoto_Data', buildLocatedVideo()]]),
    ),
  'exif.png': () => buildPng({ trailingChunks: { eXIf: buildExif(HOME) } }),
  'raw-profile.png': () =>
    buildPng({ leadingChunks: { zTXt: buildRawProfile('exif', buildExif(HOME)) } }),
  'compressed-xmp.png': () => {
    const text = zlib.deflateSync(buildLocatedXmp());
    return buildPng({ leadingChunks: { iTXt: joinBytes('XML:com.adobe.xmp\0\x01\0\0\0', text) } });
  },
  'text.png': () =>
    buildPng({ leadingChunks: { tEXt: joinBytes('exif:GPSLatitude\0', '48.8584') } }),
  'second-page.tif': () => buildTiff({ tags: { next: buildExifTags(HOME) } }),
  'exif.heic': () => buildHeif({ exif: buildExif(HOME), xmp: buildLocatedXmp() }),
  'motion.heic': () => joinBytes(buildHeif(), buildBox('mpvd', buildLocatedVideo())),
  'user-data.mp4': buildLocatedVideo,
  'keys.mov': () =>
    buildVideo({
      brand: 'qt  ',
      movieBoxes: [buildKeyedMetadata({ 'com.apple.quicktime.location.ISO6709': ISO_6709 })],
    }),
  'former-header.mp4': () => joinBytes(buildVideo(), buildBox('free', buildLocatedVideo())),
  'canon.mov': async () =>
    buildUserData(buildBox('CNTH', buildBox('CNDA', await buildLocatedJpeg()))),
  'sony.mp4': buildSonyVideo,
};
