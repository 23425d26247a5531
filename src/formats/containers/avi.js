import { findSignature, hasSignature, readAscii, readUint } from '../bytes';
import { assertWithinFile } from '../corruption';
import { HEADER_BYTES } from '../limits';
import { DATE_SOURCE, parseCaptureTime } from '../metadata/captureTime';

const MAIN_HEADER_POSITION = 32;
/** A recorder that writes a stream cannot go back and fill in the length. */
const OPEN_LENGTHS = [0, 0xffffffff];
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** Most cameras write the form of C's asctime: "Mon Mar 03 09:44:56 2008". */
const ASCTIME_PATTERN = /^\w{3} (\w{3}) +(\d\d?) (\d\d:\d\d:\d\d) (\d{4})/;
const MAX_DATE_LENGTH = 32;

export function isAvi(header) {
  return hasSignature(header, 'RIFF') && hasSignature(header, 'AVI ', 8);
}

function toIsoDate(text) {
  const [, monthName, day, time, year] = ASCTIME_PATTERN.exec(text) ?? [];
  const month = String(MONTH_NAMES.indexOf(monthName?.toLowerCase()) + 1);
  return month === '0' ? text : `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}T${time}`;
}

/** The IDIT chunk is in the header list, and holds local time. */
function findCaptureTime(header) {
  const headerList = header.subarray(0, 20 + readUint(header, 16, 4, true));
  const offset = findSignature(headerList, 'IDIT');
  const text = offset === -1 ? '' : readAscii(headerList, offset + 8, MAX_DATE_LENGTH);
  return parseCaptureTime(toIsoDate(text.split(/[\0\n]/)[0]), DATE_SOURCE.camera);
}

export async function readAvi(reader) {
  const header = await reader.readAtMost(0, HEADER_BYTES);
  const riffLength = readUint(header, 4, 4, true);
  const riffEnd = OPEN_LENGTHS.includes(riffLength) ? reader.sizeBytes : riffLength + 8;
  // Some encoders count a final padding byte that they do not write.
  assertWithinFile(reader, riffEnd - 1, 'RIFF chunk');
  const readField = (offset) => readUint(header, MAIN_HEADER_POSITION + offset, 4, true);
  // A long file continues in further RIFF chunks, whose frames the main header does not count.
  const hasAllFrames =
    !OPEN_LENGTHS.includes(riffLength) && reader.sizeBytes - riffEnd < HEADER_BYTES;
  const durationSec = (readField(0) * readField(16)) / 1e6;
  return {
    format: 'avi',
    mediaType: 'video',
    width: readField(32),
    height: readField(36),
    durationSec: hasAllFrames && durationSec > 0 ? durationSec : null,
    record: { captureTime: findCaptureTime(header) },
  };
}
