import { readUint } from '../../bytes';
import { createCorruptionError, readOptionalPart } from '../../corruption';
import { readRawPicture } from '../../raw/rawPicture';
import { readFirstDirectory, readSize } from '../../tiff/directories';
import {
  findBox,
  findUuidBox,
  findXmpBox,
  listBoxes,
  readPayload,
  requireBox,
  selectBox,
  skipBytes,
} from './boxes';

export const CANON_UUID = '\x85\xc0\xb6\x87\x82\x0f\x11\xe0\x81\x11\xf4\xce\x46\x2b\x6a\x48';
const PREVIEW_UUID = '\xea\xf4\x2b\x5e\x1c\x98\x4b\x88\xb9\xfb\xb7\xdc\x40\x6e\x4d\x16';
/** Eight bytes of version, then the header and the fields of the PRVW box. */
const PREVIEW_PREFIX_LENGTH = 32;

/** Each CMT box is a TIFF structure with one directory. */
function readTagBox(reader, canonBoxes, type) {
  const box = selectBox(canonBoxes, type);
  return readOptionalPart(() => box && readFirstDirectory(reader.slice(box.position, box.length)));
}

/** The only sample of the first track is a full-size JPEG. */
async function findFullSizePreview(reader, movieBoxes) {
  const sampleTable = await findBox(reader, selectBox(movieBoxes, 'trak'), [
    'mdia',
    'minf',
    'stbl',
  ]);
  const sizes = await readPayload(reader, await findBox(reader, sampleTable, ['stsz']));
  const offsets = await readPayload(reader, await findBox(reader, sampleTable, ['co64']));
  return {
    position: readUint(offsets, 8, 8),
    length: readUint(sizes, 4, 4) || readUint(sizes, 12, 4),
  };
}

export async function readCr3(reader, boxes) {
  const movieBoxes = await listBoxes(reader, requireBox(boxes, 'moov'));
  const canonBox = await findUuidBox(reader, movieBoxes, CANON_UUID);
  const canonBoxes = canonBox ? await listBoxes(reader, canonBox) : [];
  const main = await readTagBox(reader, canonBoxes, 'CMT1');
  if (!main) {
    throw createCorruptionError('The CR3 has no valid CMT1 box');
  }
  const previewBox = await findUuidBox(reader, boxes, PREVIEW_UUID);
  const previewRanges = [
    previewBox && skipBytes(previewBox, PREVIEW_PREFIX_LENGTH),
    await readOptionalPart(() => findFullSizePreview(reader, movieBoxes)),
  ];
  return {
    format: 'cr3',
    ...(await readRawPicture(reader, await readSize(main), previewRanges)),
    exif: {
      main,
      exif: await readTagBox(reader, canonBoxes, 'CMT2'),
      gps: await readTagBox(reader, canonBoxes, 'CMT4'),
    },
    xmp: await readPayload(reader, await findXmpBox(reader, boxes)),
  };
}
