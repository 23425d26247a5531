import { CodedError } from '@/core/errors';
import { hasSignature, readFixedPoint, readUint } from '../../bytes';
import { readOptionalPart } from '../../corruption';
import { formatTimestamp } from '../../metadata/captureTime';
import { toOrientation } from '../../orientation';
import { readEmbeddedJpeg } from '../jpeg';
import { isHdrColorBox } from '../transferFunctions';
import {
  findBox,
  findXmpBox,
  listBoxes,
  readPayload,
  requireBox,
  selectBox,
  skipBytes,
} from './boxes';
import { readVideoTags } from './videoTags';
import { readVideoTimes } from './videoTimes';

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const MAX_UNIX_SECONDS = Date.UTC(9999, 0) / 1000;
const VISUAL_SAMPLE_ENTRY_LENGTH = 78;

/** Version 1 of a box widens its times to 64 bits. */
function getTimeSize(payload) {
  return payload[0] === 1 ? 8 : 4;
}

/** The time counts from 1904, but some encoders count from 1970. Both write 0 for no time. */
function parseCreationTime(seconds) {
  const unixSeconds =
    seconds >= SECONDS_FROM_1904_TO_1970 ? seconds - SECONDS_FROM_1904_TO_1970 : seconds;
  const isValid = unixSeconds > 0 && unixSeconds < MAX_UNIX_SECONDS;
  return isValid ? formatTimestamp(unixSeconds * 1000) : null;
}

async function readTimes(reader, movieBoxes) {
  const header = await readPayload(reader, requireBox(movieBoxes, 'mvhd'));
  const timeSize = getTimeSize(header);
  const timescale = readUint(header, 4 + 2 * timeSize, 4);
  // A fragmented video keeps its whole duration in mehd.
  const fragments = await readPayload(
    reader,
    await findBox(reader, selectBox(movieBoxes, 'mvex'), ['mehd']),
  );
  const duration =
    fragments.length > 0
      ? readUint(fragments, 4, getTimeSize(fragments))
      : readUint(header, 8 + 2 * timeSize, timeSize);
  const isDurationKnown = timescale > 0 && duration > 0 && duration < 2 ** (8 * timeSize) - 1;
  return {
    durationSec: isDurationKnown ? duration / timescale : null,
    headerTime: parseCreationTime(readUint(header, 4, timeSize)),
  };
}

async function findVideoTrack(reader, movieBoxes) {
  for (const track of movieBoxes.filter(({ type }) => type === 'trak')) {
    const handler = await readPayload(reader, await findBox(reader, track, ['mdia', 'hdlr']));
    if (hasSignature(handler, 'vide', 8)) {
      return track;
    }
  }
  throw new CodedError('UNSUPPORTED_FORMAT', 'The movie has no track with handler type vide');
}

async function readTrack(reader, track) {
  const header = await readPayload(reader, await findBox(reader, track, ['tkhd']));
  const matrixOffset = 28 + 3 * getTimeSize(header);
  const angle = Math.atan2(
    readFixedPoint(header, matrixOffset + 4),
    readFixedPoint(header, matrixOffset),
  );

  const descriptions = await findBox(reader, track, ['mdia', 'minf', 'stbl', 'stsd']);
  const [sampleEntry] = descriptions ? await listBoxes(reader, skipBytes(descriptions, 8)) : [];
  const entry = await readPayload(reader, sampleEntry);
  const colorBox =
    sampleEntry &&
    (await findBox(reader, skipBytes(sampleEntry, VISUAL_SAMPLE_ENTRY_LENGTH), ['colr']));
  return {
    // The track's size accounts for non-square pixels, but some encoders leave it 0.
    width: Math.floor(readFixedPoint(header, matrixOffset + 36)) || readUint(entry, 24, 2),
    height: Math.floor(readFixedPoint(header, matrixOffset + 40)) || readUint(entry, 26, 2),
    orientation: toOrientation(Math.round(angle / (Math.PI / 2))),
    isHdr: isHdrColorBox(await readPayload(reader, colorBox)),
  };
}

async function readXmp(reader, boxes, movieBoxes) {
  const xmpBox =
    (await findXmpBox(reader, boxes)) ??
    (await findBox(reader, selectBox(movieBoxes, 'udta'), ['XMP_']));
  return xmpBox && readPayload(reader, xmpBox);
}

/** Canon cameras store a JPEG thumbnail with the EXIF data of the movie. */
async function readCanonExif(reader, movieBoxes) {
  const box = await findBox(reader, selectBox(movieBoxes, 'udta'), ['CNTH', 'CNDA']);
  return box && (await readEmbeddedJpeg(reader.slice(box.position, box.length))).exif;
}

export async function readVideo(reader, boxes, fileName) {
  const movieBoxes = await listBoxes(reader, requireBox(boxes, 'moov'));
  const { durationSec, headerTime } = await readTimes(reader, movieBoxes);
  const track = await readTrack(reader, await findVideoTrack(reader, movieBoxes));
  const { dateText, utcOffset, ...tags } =
    (await readOptionalPart(() => readVideoTags(reader, movieBoxes))) ?? {};
  const times = await readVideoTimes(reader, {
    boxes,
    movieBoxes,
    dateText,
    utcOffset,
    headerTime,
    durationSec,
    fileName,
  });
  return {
    mediaType: 'video',
    ...track,
    durationSec,
    record: { ...times, ...tags },
    exif: await readOptionalPart(() => readCanonExif(reader, movieBoxes)),
    xmp: await readOptionalPart(() => readXmp(reader, boxes, movieBoxes)),
  };
}
