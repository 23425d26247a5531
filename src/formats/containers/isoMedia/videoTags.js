import { decodeUtf8, encodeLatin1, hasSignature, readFixedPoint, readUint } from '../../bytes';
import { isBoilerplate } from '../../metadata/boilerplate';
import { formatCameraName } from '../../metadata/cameraName';
import { parseLens, parseLocation, parseText, parseTexts } from '../../metadata/values';
import { findBox, listBoxes, readPayload, selectBox, skipBytes } from './boxes';

const APPLE_PREFIX = 'com.apple.quicktime.';
/** Longer values are cover pictures and telemetry. */
const MAX_TAG_LENGTH = 8192;
const ISO_6709_PATTERN = /^([+-][\d.]+)([+-][\d.]+)([+-][\d.]+)?/;

function readText(reader, box, prefixLength) {
  return readPayload(reader, box?.length <= MAX_TAG_LENGTH ? box : null).then((payload) =>
    decodeUtf8(payload.subarray(prefixLength)),
  );
}

/** Resolves with `[name, text]` pairs. With a `keys` box, an item's type is an index into it. */
async function readItemList(reader, metaBox) {
  if (!metaBox) {
    return [];
  }
  // QuickTime's meta box lacks the version and flags that ISO's has.
  const isQuickTime = hasSignature(await reader.read(metaBox.position, 8), 'hdlr', 4);
  const metaBoxes = await listBoxes(reader, skipBytes(metaBox, isQuickTime ? 0 : 4));
  const keysBox = selectBox(metaBoxes, 'keys');
  const itemList = selectBox(metaBoxes, 'ilst');
  const keys = keysBox ? await listBoxes(reader, skipBytes(keysBox, 8)) : [];
  const pairs = [];
  for (const item of itemList ? await listBoxes(reader, itemList) : []) {
    const key = keys[readUint(encodeLatin1(item.type), 0, 4) - 1];
    const name = key ? await readText(reader, key, 0) : item.type;
    pairs.push([name, await readText(reader, await findBox(reader, item, ['data']), 8)]);
  }
  return pairs;
}

/** A QuickTime text box, whose type starts with "©", holds a length, a language and the text. */
async function readUserDataTexts(reader, userDataBoxes) {
  const pairs = [];
  for (const box of userDataBoxes.filter(({ type }) => type.startsWith('©'))) {
    pairs.push([box.type, await readText(reader, box, 4)]);
  }
  return pairs;
}

function parseIso6709(text = '') {
  const [, lat, lon, altitudeM] = ISO_6709_PATTERN.exec(text) ?? [];
  return parseLocation(Number(lat), Number(lon), Number(altitudeM));
}

/** Parses the 3GPP `loci` box: language, place name and role, then the coordinates. */
function parseLocationBox(payload) {
  const offset = payload.indexOf(0, 6) + 2;
  if (offset + 12 > payload.length) {
    return null;
  }
  const [lon, lat, altitudeM] = [0, 4, 8].map((field) => readFixedPoint(payload, offset + field));
  return parseLocation(lat, lon, altitudeM || null);
}

/**
 * Resolves with the metadata record of a movie's QuickTime, iTunes and 3GPP tags. In place of a
 * capture time it has the tags `dateText` and `utcOffset`, for readVideoTimes.
 */
export async function readVideoTags(reader, movieBoxes) {
  const userData = selectBox(movieBoxes, 'udta');
  const userDataBoxes = userData ? await listBoxes(reader, userData) : [];
  const tags = new Map([
    ...(await readUserDataTexts(reader, userDataBoxes)),
    ...(await readItemList(reader, selectBox(userDataBoxes, 'meta'))),
    ...(await readItemList(reader, selectBox(movieBoxes, 'meta'))),
  ]);
  const getAppleTag = (name) => tags.get(APPLE_PREFIX + name);
  return {
    dateText: getAppleTag('creationdate') ?? tags.get('©day'),
    utcOffset: parseText(tags.get('com.samsung.android.utc_offset')),
    camera: formatCameraName(
      getAppleTag('make') ?? tags.get('com.android.manufacturer') ?? tags.get('©mak'),
      getAppleTag('model') ?? tags.get('com.android.model') ?? tags.get('©mod'),
    ),
    lens: parseLens(getAppleTag('camera.lens_model')),
    location:
      parseIso6709(getAppleTag('location.ISO6709') ?? tags.get('©xyz')) ??
      parseLocationBox(await readPayload(reader, selectBox(userDataBoxes, 'loci'))),
    iptcKeywords: parseTexts(getAppleTag('keywords')?.split(',') ?? []),
    iptcCaption: parseText(getAppleTag('description')),
    title: parseText(getAppleTag('title') ?? tags.get('©nam')),
    descriptions: parseTexts([tags.get('desc'), tags.get('©des')]),
    comments: parseTexts([getAppleTag('comment'), tags.get('©cmt')]).filter(
      (text) => !isBoilerplate(text),
    ),
    creator: parseText(getAppleTag('author') ?? tags.get('©ART')),
    copyright: parseText(getAppleTag('copyright') ?? tags.get('©cpy') ?? tags.get('cprt')),
  };
}
