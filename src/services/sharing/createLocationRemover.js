import { throwIfCancelled } from '@/core/errors';
import { HEADER_BYTES } from '@/formats/limits';
import { planLocationRemoval } from '@/formats/location/planLocationRemoval';
import { readMediaInfo } from '@/formats/readMediaInfo';

const MAX_WRITE_BYTES = 1024 * 1024;
const UNREADABLE_FILE_CODES = [
  ...['EMPTY_FILE', 'UNSUPPORTED_FORMAT', 'CORRUPT_FILE', 'INCOMPLETE_FILE'],
  ...['FILE_TOO_LARGE', 'TOO_MANY_PIXELS'],
];
const LOCATION_FIELDS = ['lat', 'lon', 'city', 'state', 'country'];
const PRESERVED_FACTS = ['format', 'width', 'height', 'orientation', 'isHdr', 'durationSec'];

/** The indexer's readers are a second opinion on an edited copy. */
function isIntactWithoutLocation(info, originalInfo) {
  return (
    LOCATION_FIELDS.every((name) => (info?.metadata[name] ?? null) === null) &&
    PRESERVED_FACTS.every((name) => info?.[name] === originalInfo?.[name]) &&
    info?.metadata.takenAt === originalInfo?.metadata.takenAt
  );
}

/** Resolves with the result of readMediaInfo and `sizeBytes`, or null for an unreadable file. */
async function readInfo(input) {
  try {
    const header = await input.readRange(0, HEADER_BYTES);
    return { ...(await readMediaInfo({ ...input, header })), sizeBytes: input.sizeBytes };
  } catch (error) {
    if (UNREADABLE_FILE_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Resolves with the result of planLocationRemoval. `patches` is null when it is not removable. */
async function planRemoval(input, options) {
  try {
    return await planLocationRemoval(input, options);
  } catch (error) {
    if (error.code === 'LOCATION_NOT_REMOVABLE') {
      return { status: 'possible', patches: null };
    }
    throw error;
  }
}

/** Reads and edits files by ranges. A `target` is `{ uri, name }`. */
export function createLocationRemover({ appStorage, fileSystem }) {
  /** The input holds the header as it is now, so a file is opened again after a write. */
  async function openInput({ uri, name }, signal) {
    const [{ sizeBytes }, header] = await Promise.all([
      fileSystem.statFile(uri),
      fileSystem.readRange(uri, 0, HEADER_BYTES),
    ]);
    async function readRange(position, length) {
      throwIfCancelled(signal);
      return position + length <= HEADER_BYTES
        ? header.slice(position, position + length)
        : fileSystem.readRange(uri, position, length);
    }
    return { readRange, sizeBytes, fileName: name };
  }

  async function writePatch(uri, { position, length, bytes }, signal) {
    for (let offset = 0; offset < length; offset += MAX_WRITE_BYTES) {
      throwIfCancelled(signal);
      const end = Math.min(length, offset + MAX_WRITE_BYTES);
      const part = bytes ? bytes.subarray(offset, end) : new Uint8Array(end - offset);
      await appStorage.writeRange(uri, position + offset, part);
    }
  }

  /**
   * Overwrites the location in the app file `copy`, then reads the copy again. Resolves with whether
   * it is shown to have none; otherwise the caller must delete it.
   */
  async function removeLocation(copy, { signal }) {
    const input = await openInput(copy, signal);
    const originalInfo = await readInfo(input);
    const { patches } = await planRemoval(input);
    if (patches === null) {
      return false;
    }
    if (patches.length === 0) {
      return isIntactWithoutLocation(originalInfo, originalInfo);
    }
    for (const patch of patches) {
      await writePatch(copy.uri, patch, signal);
    }
    const editedInput = await openInput(copy, signal);
    const secondPlan = await planRemoval(editedInput);
    return (
      secondPlan.patches?.length === 0 &&
      isIntactWithoutLocation(await readInfo(editedInput), originalInfo)
    );
  }

  return {
    readInfo: async (target, { signal }) => readInfo(await openInput(target, signal)),
    planRemoval: async (target, { signal, isExhaustive }) =>
      planRemoval(await openInput(target, signal), { isExhaustive }),
    removeLocation,
  };
}
