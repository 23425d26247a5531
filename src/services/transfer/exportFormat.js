// The exported file is JSON: `{ format, version, checksum, data: { photos, directories } }`.
// docs/transfer.md describes it.

import * as z from 'zod';
import { CodedError } from '@/core/errors';
import { isPartialDate } from '@/core/partialDates';
import { isRating } from '@/core/ratings';
import { forEachIndex, scaleProgress, splitIntoBatches } from '@/core/slices';
import { parseStoredJson } from '@/core/storedJson';
import { concatenateBytes, decodeText } from '@/formats/bytes';
import { LINKS_SCHEMA } from '../sidecars/savedStates';
import { MAX_TAG_LENGTH, normalizeTag } from '../tags/createTagService';
import { FAVORITE_SLOTS } from '../userData/createFavoriteSlots';
import { splitJson } from './splitJson';

const FORMAT_NAME = 'proofsheet-export';
const FORMAT_VERSION = 1;

/** The file, its `data` and a list enclose each entry. */
const ENTRY_DEPTH = 3;
const ENTRIES_PER_CHUNK = 100;
/** The share of the time of parseExport that splitJson takes. */
const SPLITTING_PROGRESS = 0.4;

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

const createDamageError = (reason) =>
  new CodedError('IMPORT_DAMAGED', `The export is damaged: ${reason}`);

const encodeText = (text) => new TextEncoder().encode(text);

function* encodeEntries(texts) {
  const chunks = [];
  for (const batch of splitIntoBatches(texts, ENTRIES_PER_CHUNK)) {
    chunks.push(encodeText((chunks.length > 0 ? ',' : '') + batch.join()));
    yield;
  }
  return chunks;
}

/** A computation that returns the bytes of `data`, as the checksum covers them. */
function* encodeData({ photoTexts, directoryTexts }) {
  return concatenateBytes([
    encodeText('{"photos":['),
    ...(yield* encodeEntries(photoTexts)),
    encodeText('],"directories":['),
    ...(yield* encodeEntries(directoryTexts)),
    encodeText(']}'),
  ]);
}

/** Returns the bytes of a file with `entries`: `{ photoTexts, directoryTexts }`, which are JSON. */
export async function formatExport({ hasher, scheduler }, entries, { signal } = {}) {
  const dataBytes = await scheduler.run(encodeData(entries), { signal });
  await scheduler.yieldThread(signal);
  const checksum = await hasher.hashBytes(dataBytes);
  await scheduler.yieldThread(signal);
  const header = `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"checksum":"${checksum}"`;
  return concatenateBytes([encodeText(`${header},"data":`), dataBytes, encodeText('}\n')]);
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

/**
 * A computation that checks the `parts` that `indexes` names. It returns each without spaces, as the
 * checksum covers it, in `writtenTexts`, and as `schema` normalizes it in `validTexts`.
 */
function* checkEntries(parts, indexes, schema) {
  const writtenTexts = [];
  const validTexts = [];
  yield* forEachIndex(indexes.length, (position) => {
    const entry = parseStoredJson(parts[indexes[position]]);
    const { data, error } = schema.safeParse(entry);
    if (error) {
      throw createDamageError(`entry ${position} is invalid: ${error.message}`);
    }
    writtenTexts.push(JSON.stringify(entry));
    validTexts.push(JSON.stringify(data));
  });
  return { writtenTexts, validTexts };
}

/** A computation that returns the valid `entries` of a file, its `checksum` and the `dataBytes` for that. */
function* readEntries(bytes) {
  const splitting = splitJson(bytes, ENTRY_DEPTH);
  const { outline, parts } = yield* scaleProgress(splitting, 0, SPLITTING_PROGRESS);
  const file = parseStoredJson(outline.replace(/^\uFEFF/, ''));
  if (!Array.isArray(file?.data?.photos) || !Array.isArray(file.data.directories)) {
    throw createDamageError('it is not JSON with photos and directories');
  }
  const checking = checkEntries(parts, file.data.photos, PHOTO_SCHEMA);
  const photos = yield* scaleProgress(checking, SPLITTING_PROGRESS, 1);
  const directories = yield* scaleProgress(
    checkEntries(parts, file.data.directories, DIRECTORY_SCHEMA),
    1,
    1,
  );
  return {
    entries: { photoTexts: photos.validTexts, directoryTexts: directories.validTexts },
    checksum: file.checksum,
    dataBytes: yield* encodeData({
      photoTexts: photos.writtenTexts,
      directoryTexts: directories.writtenTexts,
    }),
  };
}

/** Returns the `entries` of formatExport, or throws IMPORT_DAMAGED if any part is not as written. */
export async function parseExport({ hasher, scheduler }, bytes, options = {}) {
  const { entries, checksum, dataBytes } = await scheduler.run(readEntries(bytes), options);
  await scheduler.yieldThread(options.signal);
  if (checksum !== (await hasher.hashBytes(dataBytes))) {
    throw createDamageError('its checksum differs');
  }
  return entries;
}
