import { createSequentialReader } from '../byteReader';
import { hasSignature } from '../bytes';
import { findResourceSection } from '../containers/psd';
import { isTiff } from '../containers/tiff';
import { HEADER_BYTES } from '../limits';
import { readContainer } from '../readContainer';
import { inspectAppendedData, inspectIsoMediaFile, inspectJpegFile } from './appendedData';
import { inspectEmbeddedBlocks, inspectOpaqueData } from './embeddedBlocks';
import { inspectResources, inspectTiff } from './exif';
import { inspectMatroska } from './matroska';
import { inspectPng } from './png';
import {
  collectPatches,
  createUnremovableError,
  getStrongestKind,
  KIND,
  sliceRange,
} from './regions';
import { inspectAvi, inspectWebp } from './riff';

/** The codes of a file whose structure is unknown or damaged. */
const STRUCTURE_ERROR_CODES = ['CORRUPT_FILE', 'INCOMPLETE_FILE', 'UNSUPPORTED_FORMAT'];
/** Without `isExhaustive`, the padding between the samples of a long video is not all read. */
const MAX_QUICK_OPAQUE_COUNT = 32;

async function inspectBoxFile(file) {
  await inspectAppendedData(file.slice(await inspectIsoMediaFile(file)));
}

async function inspectTiffFile(file) {
  await inspectTiff(file);
  await inspectEmbeddedBlocks(file);
}

async function inspectPsd(file) {
  await inspectResources(sliceRange(file, await findResourceSection(file)));
  await inspectEmbeddedBlocks(file);
}

/** A bare codestream has no metadata. */
async function inspectJpegXl(file) {
  if (!hasSignature(await file.read(0, 2), '\xff\x0a')) {
    await inspectBoxFile(file);
  }
}

/** MTS, MPG and WMV have no inspector: any of their packets can hold a position in a binary form. */
const INSPECTORS = [
  [['jpeg'], inspectJpegFile],
  [['png'], inspectPng],
  [['webp'], inspectWebp],
  [['heic', 'avif', 'cr3', 'mp4', 'mov', 'm4v', '3gp'], inspectBoxFile],
  [['jxl'], inspectJpegXl],
  [['psd'], inspectPsd],
  [['gif', 'bmp', 'raf'], inspectEmbeddedBlocks],
  [['avi'], inspectAvi],
  [['mkv', 'webm'], inspectMatroska],
];

async function listPatches(input, { isExhaustive }) {
  const header = await input.readRange(0, HEADER_BYTES);
  if (header.length === 0) {
    return [];
  }
  if (!(input.sizeBytes >= header.length)) {
    throw createUnremovableError(`sizeBytes ${input.sizeBytes} is less than the file's header`);
  }
  const { format, isRaw } = await readContainer({ ...input, header });
  const inspect = isTiff(header)
    ? inspectTiffFile
    : INSPECTORS.find(([formats]) => formats.includes(format))?.[1];
  if (!inspect) {
    throw createUnremovableError(`The metadata of format ${format} is not known`);
  }
  const reader = createSequentialReader(input);
  const options = { isExhaustive, needsMakerNote: isRaw && format !== 'dng' };
  const patches = await collectPatches(reader, options, inspect);
  if (getStrongestKind(patches) === KIND.location) {
    return patches;
  }
  const opaqueRanges = patches.filter(({ kind, bytes }) => kind === KIND.opaque && !bytes);
  const hiddenPatches = await collectPatches(reader, options, async (file) => {
    for (const range of opaqueRanges.slice(0, isExhaustive ? Infinity : MAX_QUICK_OPAQUE_COUNT)) {
      await inspectOpaqueData(sliceRange(file, range));
    }
  });
  // The opaque patches come last, and erase whatever was found within them.
  return [...hiddenPatches, ...patches];
}

/**
 * Finds the location in a file, which `input` reads through `{ readRange, sizeBytes, fileName }`.
 * Resolves with a `status` and the `patches` that remove it, to be applied in order:
 *
 * - 'present': the file has coordinates or place names
 * - 'possible': it has data that is not decoded and can hold a position
 * - 'absent': it has neither
 *
 * Rejects with LOCATION_NOT_REMOVABLE when a location can be neither excluded nor erased; errors of
 * `readRange` pass through. Without `isExhaustive` the picture data is not searched, which is enough
 * to tell the user, but not to share the file.
 */
export async function planLocationRemoval(input, { isExhaustive = true } = {}) {
  let patches;
  try {
    patches = await listPatches(input, { isExhaustive });
  } catch (error) {
    throw STRUCTURE_ERROR_CODES.includes(error.code)
      ? createUnremovableError(error.message, error)
      : error;
  }
  const kind = getStrongestKind(patches);
  if (kind === KIND.location || kind === KIND.telemetry) {
    return { status: kind === KIND.location ? 'present' : 'possible', patches };
  }
  return {
    status: 'absent',
    patches: patches.filter((patch) => patch.kind === KIND.emptyLocation),
  };
}
