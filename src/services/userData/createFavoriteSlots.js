import * as z from 'zod';
import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import { isPathWithin, rebasePath } from '@/core/paths';
import { parseStoredJson } from '@/core/storedJson';
import { isTrashPath } from '@/core/trashPaths';
import {
  buildIdCondition,
  buildLocationCondition,
  narrowCondition,
} from '@/database/userData/recordConditions';
import { buildRecordInsert } from '@/database/userData/recordStatements';

const STORAGE_KEY = 'favorites';

export const FAVORITE_SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/**
 * `targetId` is where the target was last seen. A file's slot belongs to its `recordId`, and
 * `previousRecordId` is the identical file that it was passed from. Version 1.0 stored `hash` instead.
 */
const STORED_FAVORITE_SCHEMA = z.object({
  slot: z.literal(FAVORITE_SLOTS),
  targetType: z.enum(['file', 'directory']),
  targetId: z.string().regex(/^[^/]+\//),
  recordId: z.int().optional().catch(undefined),
  previousRecordId: z.int().optional().catch(undefined),
  hash: z
    .string()
    .regex(/^[\da-f]{64}$/)
    .optional()
    .catch(undefined),
});

/** Returns the valid entries of `text`, the first for each slot. */
function parseFavorites(text) {
  return z
    .array(STORED_FAVORITE_SCHEMA.nullable().catch(null))
    .catch([])
    .parse(parseStoredJson(text))
    .filter(Boolean)
    .filter(({ slot }, index, all) => all.findIndex((other) => other.slot === slot) === index);
}

function parseTargetId(targetId) {
  const separatorIndex = targetId.indexOf('/');
  return { sourceId: targetId.slice(0, separatorIndex), path: targetId.slice(separatorIndex + 1) };
}

function toFavorite({ slot, targetType, targetId }, record) {
  const location = parseTargetId(targetId);
  const isInTrash = record ? record.state === 'trashed' : isTrashPath(location.path);
  const isAttached = record ? record.state === 'attached' : !isInTrash;
  return { slot, targetType, targetId: isAttached ? targetId : null, ...location, isInTrash };
}

/** The nine slots in key-value storage. The caller runs one change at a time. */
export function createFavoriteSlots({ database, events, keyValueStorage, repository }) {
  let entries = [];
  let favorites = [];

  /** A record that another has absorbed is replaced by that one, which is at the same location. */
  async function requireRecord({ recordId, targetId, hash }) {
    const [record] = recordId ? await repository.getRecords(buildIdCondition([recordId])) : [];
    if (record) {
      return record;
    }
    const location = parseTargetId(targetId);
    await database.executeBatch([buildRecordInsert({ ...location, hash })]);
    const attachedRecords = await repository.getRecords(
      narrowCondition(buildLocationCondition([location]), `records.state = 'attached'`),
    );
    return attachedRecords.find(({ path }) => path === location.path);
  }

  async function resolveEntry({ hash, ...entry }) {
    if (entry.targetType === 'directory') {
      return { entry, favorite: toFavorite(entry, null) };
    }
    const record = await requireRecord({ ...entry, hash });
    const currentEntry = { ...entry, recordId: record.recordId, targetId: toFileId(record) };
    return { entry: currentEntry, favorite: toFavorite(currentEntry, record) };
  }

  /** Stores `nextEntries` with the present locations of their records, without removed sources. */
  async function saveEntries(nextEntries) {
    const sourceIds = nextEntries.length > 0 ? await repository.getSourceIds() : [];
    const results = [];
    for (const entry of nextEntries) {
      if (sourceIds.includes(parseTargetId(entry.targetId).sourceId)) {
        results.push(await resolveEntry(entry));
      }
    }
    const text = JSON.stringify(results.map(({ entry }) => entry));
    if (text !== JSON.stringify(entries)) {
      await keyValueStorage.setItem(STORAGE_KEY, text);
      entries = JSON.parse(text);
    }
    const nextFavorites = results.map(({ favorite }) => favorite);
    if (JSON.stringify(nextFavorites) !== JSON.stringify(favorites)) {
      favorites = nextFavorites;
      events.emit(EVENTS.favoritesChanged);
    }
  }

  async function loadSlots() {
    entries = parseFavorites(await keyValueStorage.getItem(STORAGE_KEY));
    await saveEntries(entries);
  }

  function assignSlot(slot, { targetType, sourceId, path }) {
    if (!FAVORITE_SLOTS.includes(slot)) {
      throw new RangeError(`slot must be an integer from 1 to 9, received ${slot}`);
    }
    const targetId = toFileId({ sourceId, path });
    const freedSlots = favorites
      .filter((favorite) => favorite.slot === slot || favorite.targetId === targetId)
      .map((favorite) => favorite.slot);
    return saveEntries([
      ...entries.filter((entry) => !freedSlots.includes(entry.slot)),
      { slot, targetType, targetId },
    ]);
  }

  /** Moves the slots of the directories within each `from` of `pairs`. */
  function moveDirectorySlots(pairs) {
    function moveEntry(entry) {
      const { sourceId, path } = parseTargetId(entry.targetId);
      const pair = pairs.find(
        ({ from }) => from.sourceId === sourceId && isPathWithin(path, from.path),
      );
      if (entry.targetType === 'file' || !pair) {
        return entry;
      }
      const newPath = rebasePath(path, pair.from.path, pair.to.path);
      return { ...entry, targetId: toFileId({ sourceId: pair.to.sourceId, path: newPath }) };
    }
    return saveEntries(entries.map(moveEntry));
  }

  /** Passes the slot of each `{ recordId, to }` to the file at `to`. */
  function passSlots(merges) {
    function passEntry(entry) {
      const { slot, targetType, recordId } = entry;
      const merge = merges.find((candidate) => candidate.recordId === recordId);
      return merge
        ? { slot, targetType, targetId: toFileId(merge.to), previousRecordId: recordId }
        : entry;
    }
    return saveEntries(entries.map(passEntry));
  }

  /** Reverses passSlots for `recordIds`. */
  function returnSlots(recordIds) {
    function returnEntry(entry) {
      const { previousRecordId, ...otherFields } = entry;
      return recordIds.includes(previousRecordId)
        ? { ...otherFields, recordId: previousRecordId }
        : entry;
    }
    return saveEntries(entries.map(returnEntry));
  }

  return {
    loadSlots,
    refreshSlots: () => saveEntries(entries),
    assignSlot,
    clearSlot: (slot) => saveEntries(entries.filter((entry) => entry.slot !== slot)),
    moveDirectorySlots,
    passSlots,
    returnSlots,
    getFavorites: () => favorites,
    getRecordIds: () =>
      entries.flatMap((entry) => [entry.recordId, entry.previousRecordId]).filter(Boolean),
  };
}
