// The exported file is JSON: `{ format, version, checksum, data: { photos, directories } }`.
// docs/transfer.md describes it.

import { z } from 'zod';
import { CodedError } from '@/core/errors';
import { isPartialDate } from '@/core/partialDates';
import { isRating } from '@/core/ratings';
import { forEachIndex, splitIntoBatches } from '@/core/slices';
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

/** Replaces each part that `indexes` names with its serialization without spaces, and returns those. */
function* normalizeEntries(parts, indexes) {
  const texts = [];
  yield* forEachIndex(indexes.length, (position) => {
    const index = indexes[position];
    const entry = parseStoredJson(parts[index]);
    if (entry === undefined) {
      throw createDamageError(`entry ${position} is not JSON`);
    }
    parts[index] = JSON.stringify(entry);
    texts.push(parts[index]);
  });
  return texts;
}

/** A computation that returns the `checksum` of a file and its unvalidated `entries`. */
function* readEntries(bytes) {
  const { outline, parts } = yield* splitJson(bytes, ENTRY_DEPTH);
  const file = parseStoredJson(outline.replace(/^\uFEFF/, ''));
  const { photos, directories } = file?.data ?? {};
  if (!Array.isArray(photos) || !Array.isArray(directories)) {
    throw createDamageError('it is not JSON with photos and directories');
  }
  const photoTexts = yield* normalizeEntries(parts, photos);
  const directoryTexts = yield* normalizeEntries(parts, directories);
  return { checksum: file.checksum, entries: { photoTexts, directoryTexts } };
}

function* validateEntries(entryTexts, schema) {
  const texts = [];
  for (const [index, text] of entryTexts.entries()) {
    const { data, error } = schema.safeParse(JSON.parse(text));
    if (error) {
      throw createDamageError(`entry ${index} is invalid: ${error.message}`);
    }
    texts.push(JSON.stringify(data));
    yield index / entryTexts.length;
  }
  return texts;
}

/** Returns the `entries` of formatExport, or throws IMPORT_DAMAGED if any part is not as written. */
export async function parseExport({ hasher, scheduler }, bytes, { signal } = {}) {
  const { checksum, entries } = await scheduler.run(readEntries(bytes), { signal });
  const dataBytes = await scheduler.run(encodeData(entries), { signal });
  await scheduler.yieldThread(signal);
  if (checksum !== (await hasher.hashBytes(dataBytes))) {
    throw createDamageError('its checksum differs');
  }
  const validate = (texts, schema) => scheduler.run(validateEntries(texts, schema), { signal });
  return {
    photoTexts: await validate(entries.photoTexts, PHOTO_SCHEMA),
    directoryTexts: await validate(entries.directoryTexts, DIRECTORY_SCHEMA),
  };
}
