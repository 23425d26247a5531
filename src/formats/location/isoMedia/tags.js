// The metadata boxes of a movie. The makers' box types are those of ExifTool's QuickTime.pm.

import {
  concatenateBytes,
  decodeLatin1,
  encodeLatin1,
  findSignature,
  hasSignature,
  readUint,
} from '../../bytes';
import { UUID_LENGTH, XMP_UUID } from '../../containers/isoMedia/boxes';
import { CANON_UUID } from '../../containers/isoMedia/cr3';
import { GOPRO_TIME_ZONE_HEADER, SONY_METADATA_UUID } from '../../containers/isoMedia/videoTimes';
import { inspectEmbeddedBlocks } from '../embeddedBlocks';
import { inspectGpsBlock, inspectTiff } from '../exif';
import { collectPatches, getStrongestKind, KIND } from '../regions';
import { classifyFieldName, decodeSearchableText, hasCoordinates } from '../text';
import { inspectXml } from '../xml';
import { eraseBox, listChildren } from './boxRegions';

const LOCATION_TYPE_PATTERN = /^([\xa9@]xyz|loci|\xa9(loc|gp[ts])|.?gps.?)$/i;
/** Binary records of Nikon, Pentax, Panasonic, Leica, Fujifilm, Ricoh, Garmin and Insta360. */
const TELEMETRY_TYPES = ['NCDT', 'TAGS', 'PENT', 'PANA', 'LEIC', 'MVTG', 'RMKN', 'RDTG', 'inst'];
const TEXT_TYPE_PATTERN = /^(\xa9...|name|titl|dscp|cprt|auth|perf|gnre|albm|yrrc|kywd|date)$/;
/** The projection of a spherical video, and the preview of a CR3. */
const DISPLAY_UUIDS = [
  '\xff\xcc\x82\x63\xf8\x55\x4a\x93\x88\x14\x58\x7a\x02\x52\x1f\xdd',
  '\xea\xf4\x2b\x5e\x1c\x98\x4b\x88\xb9\xfb\xb7\xdc\x40\x6e\x4d\x16',
];
const GOPRO_TIME_ZONE_LENGTH = GOPRO_TIME_ZONE_HEADER.length + 4;
const BOX_HEADER_LENGTH = 8;

function encodeBoxHeader(type, length) {
  const header = concatenateBytes([new Uint8Array(4), encodeLatin1(type)]);
  new DataView(header.buffer).setUint32(0, length);
  return header;
}

async function isLocationItem(item, name) {
  if (LOCATION_TYPE_PATTERN.test(name) || name.split('.').some(classifyFieldName)) {
    return true;
  }
  const { payload } = item;
  // A cover picture can have EXIF data.
  const patches = await collectPatches(payload, payload.options, inspectEmbeddedBlocks);
  return (
    getStrongestKind(patches) === KIND.location ||
    hasCoordinates(decodeSearchableText(await payload.readAll()))
  );
}

/** An item's type can be an index into the keys, so the list is shortened and `free` follows it. */
async function inspectItemList(list, keysBox) {
  const keys = keysBox ? await listChildren(keysBox.payload.slice(8)) : [];
  const items = await listChildren(list.payload, { hasNumericTypes: true });
  const keptItems = [];
  for (const item of items) {
    const key = keys[readUint(encodeLatin1(item.type), 0, 4) - 1];
    const name = key ? decodeLatin1(await key.payload.readAll()) : item.type;
    if (!(await isLocationItem(item, name))) {
      keptItems.push(await item.region.readAll());
    }
  }
  if (keptItems.length < items.length) {
    const keptBytes = concatenateBytes(keptItems);
    const listLength = BOX_HEADER_LENGTH + keptBytes.length;
    const freeLength = list.length - listLength;
    const boxes = concatenateBytes([
      encodeBoxHeader('ilst', listLength),
      keptBytes,
      encodeBoxHeader('free', freeLength),
      new Uint8Array(freeLength - BOX_HEADER_LENGTH),
    ]);
    list.region.replace(KIND.location, 0, boxes);
  }
}

/** Resolves with the children of a `meta` box. QuickTime's lacks the version that ISO's has. */
export async function listMetaChildren(payload) {
  const hasVersion = readUint(await payload.readAtMost(0, 4), 0, 4) === 0;
  return listChildren(payload.slice(hasVersion ? 4 : 0));
}

async function inspectMeta({ payload }) {
  const boxes = await listMetaChildren(payload);
  for (const box of boxes.filter(({ type }) => type !== 'hdlr' && type !== 'keys')) {
    if (box.type === 'ilst') {
      await inspectItemList(
        box,
        boxes.find(({ type }) => type === 'keys'),
      );
    } else {
      await inspectTagBox(box);
    }
  }
}

async function inspectChildren({ payload }) {
  for (const box of await listChildren(payload)) {
    await inspectTagBox(box);
  }
}

/** CMT1 is the main EXIF directory and CMT4 the GPS directory. */
async function inspectCanonBoxes(region) {
  for (const { type, payload } of await listChildren(region)) {
    if (type === 'CMT4') {
      await inspectGpsBlock(payload);
    } else if (type === 'CMT1' || type === 'CMT2') {
      await inspectTiff(payload);
    } else {
      await inspectEmbeddedBlocks(payload);
    }
  }
}

async function inspectUuidBox(box) {
  const uuid = await box.payload.readAtMost(0, UUID_LENGTH);
  const content = box.payload.slice(UUID_LENGTH);
  if (hasSignature(uuid, XMP_UUID)) {
    await inspectXml(content);
  } else if (hasSignature(uuid, CANON_UUID)) {
    await inspectCanonBoxes(content);
  } else if ([SONY_METADATA_UUID, ...DISPLAY_UUIDS].some((known) => hasSignature(uuid, known))) {
    await inspectEmbeddedBlocks(content);
  } else {
    eraseBox(box, KIND.opaque);
  }
}

/** GoPro's settings include the positions of highlights, and the time zone of the capture date. */
async function inspectGoProSettings({ payload }) {
  const offset = findSignature(await payload.readAll(), GOPRO_TIME_ZONE_HEADER);
  payload.slice(0, offset).erase(KIND.opaque);
  payload.slice(offset === -1 ? 0 : offset + GOPRO_TIME_ZONE_LENGTH).erase(KIND.opaque);
}

const BOX_INSPECTORS = new Map([
  ['udta', inspectChildren],
  ['meta', inspectMeta],
  ['uuid', inspectUuidBox],
  ['XMP_', ({ payload }) => inspectXml(payload)],
  ['xml ', ({ payload }) => inspectXml(payload.slice(4))],
  // Canon's thumbnail holds the movie's EXIF data.
  ['CNTH', ({ payload }) => inspectEmbeddedBlocks(payload)],
  ['GPMF', inspectGoProSettings],
]);

/** Inspects a box that no player needs. One of an unknown type is opaque. */
export async function inspectTagBox(box) {
  if (BOX_INSPECTORS.has(box.type)) {
    await BOX_INSPECTORS.get(box.type)(box);
  } else if (LOCATION_TYPE_PATTERN.test(box.type)) {
    eraseBox(box, KIND.location);
  } else if (TELEMETRY_TYPES.includes(box.type)) {
    eraseBox(box, KIND.telemetry);
  } else if (!TEXT_TYPE_PATTERN.test(box.type)) {
    eraseBox(box, KIND.opaque);
  } else if (hasCoordinates(decodeSearchableText(await box.payload.readAll()))) {
    eraseBox(box, KIND.location);
  }
}
