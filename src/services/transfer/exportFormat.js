// The exported file is JSON: `{ format, version, checksum, data: { photos, directories } }`.
// docs/transfer.md describes it.

import { z } from 'zod';
import { CodedError } from '@/core/errors';
import { isPartialDate } from '@/core/partialDates';
import { isRating } from '@/core/ratings';
import { forEachIndex } from '@/core/slices';
import { parseStoredJson } from '@/core/storedJson';
import { decodeText } from '@/formats/bytes';
import { LINKS_SCHEMA } from '../sidecars/savedStates';
import { MAX_TAG_LENGTH, normalizeTag } from '../tags/createTagService';
import { FAVORITE_SLOTS } from '../userData/createFavoriteSlots';

const FORMAT_NAME = 'proofsheet-export';
const FORMAT_VERSION = 1;

const HASH_SCHEMA = z.string().regex(/^[\da-f]{64}$/);
const DATE_SCHEMA = z.string().refine(isPartialDate);
const LOCATION_FIELDS = {
  sourceName: z.string(),
  path: z.string(),
  slot: z.literal(FAVORITE_SLOTS).optional(),
};

const PHOTO_SCHEMA = z.object({
  ...LOCATION_FIELDS,
  hash: HASH_SCHEMA.optional(),
  headerHash: HASH_SCHEMA.optional(),
  sizeBytes: z.int().optional(),
  isLocationRedacted: z.boolean().optional(),
  capturedAt: z.string().optional(),
  capturedAtSubseconds: z.string().optional(),
  tags: z.array(z.string().overwrite(normalizeTag).min(1).max(MAX_TAG_LENGTH)),
  rating: z.int().refine(isRating).optional(),
  date: DATE_SCHEMA.optional(),
  originalMtime: z.number().optional(),
  nameDate: DATE_SCHEMA.optional(),
  sidecars: LINKS_SCHEMA.optional(),
});

const DIRECTORY_SCHEMA = z.object({
  ...LOCATION_FIELDS,
  isProtected: z.boolean(),
  files: z.array(z.object({ relativePath: z.string().min(1), hash: HASH_SCHEMA })),
});

const DATA_SCHEMA = z.object({ photos: z.array(z.unknown()), directories: z.array(z.unknown()) });

const createDamageError = (reason) =>
  new CodedError('IMPORT_DAMAGED', `The export is damaged: ${reason}`);

const computeChecksum = (hasher, dataText) => hasher.hashBytes(new TextEncoder().encode(dataText));

/** Returns the text of a file with `photoTexts` and `directoryTexts`, which are JSON. */
export async function formatExport(hasher, { photoTexts, directoryTexts }) {
  const dataText = `{"photos":[${photoTexts.join()}],"directories":[${directoryTexts.join()}]}`;
  const checksum = await computeChecksum(hasher, dataText);
  return `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"checksum":"${checksum}","data":${dataText}}\n`;
}

/** Throws unless the first bytes of a file name this format, in a version that this app reads. */
export function checkExportHeader(header) {
  const text = decodeText(header);
  if (!new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`).test(text)) {
    throw new CodedError('IMPORT_NOT_AN_EXPORT', `The file does not name format ${FORMAT_NAME}`);
  }
  const version = Number(/"version"\s*:\s*(\d+)/.exec(text)?.[1]);
  if (version > FORMAT_VERSION) {
    throw new CodedError(
      'IMPORT_TOO_NEW',
      `The export has version ${version}, supported version is ${FORMAT_VERSION}`,
    );
  }
  if (version !== FORMAT_VERSION) {
    throw createDamageError(`its version is ${version}`);
  }
}

function* validateEntries(entries, schema) {
  const texts = [];
  yield* forEachIndex(entries.length, (index) => {
    const { data, error } = schema.safeParse(entries[index]);
    if (error) {
      throw createDamageError(`entry ${index} is invalid: ${error.message}`);
    }
    texts.push(JSON.stringify(data));
  });
  return texts;
}

/** Returns the argument of formatExport, or throws IMPORT_DAMAGED if any part is not as written. */
export async function parseExport({ hasher, scheduler }, bytes, { signal } = {}) {
  const file = parseStoredJson(decodeText(bytes).replace(/^\uFEFF/, ''));
  if (!DATA_SCHEMA.safeParse(file?.data).success) {
    throw createDamageError('it is not JSON with photos and directories');
  }
  await scheduler.yieldThread(signal);
  if (file.checksum !== (await computeChecksum(hasher, JSON.stringify(file.data)))) {
    throw createDamageError('its checksum differs');
  }
  const { photos, directories } = file.data;
  return {
    photoTexts: await scheduler.run(validateEntries(photos, PHOTO_SCHEMA), { signal }),
    directoryTexts: await scheduler.run(validateEntries(directories, DIRECTORY_SCHEMA), { signal }),
  };
}
