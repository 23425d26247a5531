// Phones write the movie header in UTC, and many cameras in local time. The places of the offsets
// are those in ExifTool's QuickTime.pm and GoPro.pm.

import { findSignature, readUint } from '../../bytes';
import { readOptionalPart } from '../../corruption';
import {
  convertFromUtc,
  DATE_SOURCE,
  formatOffset,
  hasTimeOfDay,
  parseCaptureTime,
  parseOffset,
} from '../../metadata/captureTime';
import { findLocalTimeInName } from '../../metadata/fileNameDate';
import { parseXml } from '../../metadata/xml';
import { findBox, findUuidBox, readPayload, selectBox, skipBytes } from './boxes';

export const SONY_METADATA_UUID = 'USMT\x21\xd2\x4f\xce\xbb\x88\x69\x5c\xfa\xc9\xc7\x40';
const SONY_TIME_ZONE_TAG = 0x0b;
const SONY_ENTRY_HEADER_LENGTH = 10;
/** A GPMF key, then its type "s" (int16), its size 2 and its count 1. */
export const GOPRO_TIME_ZONE_HEADER = 'TZONs\x02\0\x01';

function readOffsetMinutes(bytes, offset) {
  const minutes = (readUint(bytes, offset, 2) << 16) >> 16;
  return Math.abs(minutes) <= 14 * 60 ? formatOffset(minutes) : null;
}

/** `MTDT` has a count, then entries of a size, a tag, a language, an encoding and a value. */
async function readSonyOffset(reader, movieBoxes) {
  const metadataBox = await findUuidBox(reader, movieBoxes, SONY_METADATA_UUID);
  const payload = await readPayload(reader, await findBox(reader, metadataBox, ['MTDT']));
  let offset = 2;
  while (offset < payload.length) {
    if (readUint(payload, offset + 2, 4) === SONY_TIME_ZONE_TAG) {
      return readOffsetMinutes(payload, offset + SONY_ENTRY_HEADER_LENGTH);
    }
    offset += Math.max(readUint(payload, offset, 2), SONY_ENTRY_HEADER_LENGTH);
  }
  return null;
}

async function readGoProOffset(reader, movieBoxes) {
  const box = await findBox(reader, selectBox(movieBoxes, 'udta'), ['GPMF']);
  const payload = await readPayload(reader, box);
  const offset = findSignature(payload, GOPRO_TIME_ZONE_HEADER);
  return offset === -1 ? null : readOffsetMinutes(payload, offset + GOPRO_TIME_ZONE_HEADER.length);
}

/** Sony's NonRealTimeMeta document is in a top-level `meta` box. */
async function readSonyDateText(reader, boxes) {
  const metaBox = selectBox(boxes, 'meta');
  const xmlBox = metaBox && (await findBox(reader, skipBytes(metaBox, 4), ['xml ']));
  const root = xmlBox && parseXml(await readPayload(reader, skipBytes(xmlBox, 4)));
  return root?.getElementsByTagName('CreationDate')[0]?.getAttribute('value');
}

function readOffset(reader, movieBoxes) {
  return readOptionalPart(
    async () =>
      (await readSonyOffset(reader, movieBoxes)) ?? (await readGoProOffset(reader, movieBoxes)),
  );
}

/** Resolves with the `captureTime` or the `creationTime` of a video, in local time where known. */
export async function readVideoTimes(
  reader,
  { boxes, movieBoxes, dateText, utcOffset, headerTime, durationSec, fileName },
) {
  const text = dateText ?? (await readOptionalPart(() => readSonyDateText(reader, boxes)));
  const taggedTime = parseCaptureTime(text, DATE_SOURCE.camera);
  const isTagInUtc = taggedTime !== null && hasTimeOfDay(taggedTime.takenAt) && /Z$/.test(text);
  // A tag such as "2019" says less than a header of that year.
  const isTagLessPrecise =
    taggedTime !== null &&
    !hasTimeOfDay(taggedTime.takenAt) &&
    headerTime?.startsWith(taggedTime.takenAt);
  if (taggedTime && !isTagInUtc && !isTagLessPrecise) {
    return { captureTime: taggedTime };
  }

  const utcTime = isTagInUtc ? taggedTime.takenAt : headerTime;
  if (utcTime === null) {
    return {};
  }
  const offset = parseOffset(utcOffset) ?? (await readOffset(reader, movieBoxes));
  return {
    creationTime:
      (offset && convertFromUtc(utcTime, offset, DATE_SOURCE.camera)) ??
      findLocalTimeInName(fileName, utcTime, durationSec ?? 0) ??
      parseCaptureTime(isTagInUtc ? text : utcTime, DATE_SOURCE.videoHeader),
  };
}
