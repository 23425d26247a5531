import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';

/**
 * An item is one step of an operation, on one file or directory. Items are stored in the journal
 * as JSON, so a change to a field needs a migration. No code mutates an item.
 *
 * Set by the plan:
 *
 * @typedef {object} Item
 * @property {'move'|'copy'|'delete'|'write'|'makeDirectory'|'removeDirectory'} action A rename is
 *   a move. A write gives the sidecar `to` of the photo `from` new content.
 * @property {Location} from The entry to act on. For makeDirectory, the directory being copied,
 *   or the destination of a transfer of files.
 * @property {Location} [to] The target. For removeDirectory, where the files have gone.
 * @property {boolean} [isDirectory]
 * @property {number|null} [rowId] The index row of `from`.
 * @property {object} [expected] `{ sizeBytes, mtime, hash, sidecarVersions }` that `from` must have.
 * @property {object} [contents] The totals of sumTree that a directory must have.
 * @property {object} [kept] The file that makes `from` redundant: `{ rowId, location, expected }`
 *   for a duplicate, or `{ location, isCopy, isOriginal }` for a file that must have equal bytes.
 * @property {object} [counterpart] `{ name, sizeBytes, mtime }` of the other half of a pair, which
 *   must be beside `from`.
 * @property {number} [groupIndex] Adjacent items with one value are all checked before any runs.
 * @property {number} [pairId] Divides a group of duplicates into the parts that go together.
 * @property {string} [role] For the delete confirmation: selected, companion or sidecar.
 * @property {string[]} [ownerNames] A sidecar stays at `from` unless these files have left.
 * @property {string[]} [targetOwnerNames] The files whose sidecar `to` is.
 * @property {Location} [plannedFrom] Where the file was before it took a temporary name.
 * @property {string} [content] The text of a write, until it is done.
 * @property {string|null} [replacedHash] The SHA-256 of the sidecar that a write replaces.
 * @property {boolean} [isConflict] The target has a suffix because its name was taken.
 * @property {boolean} [isStemConflict] The name was taken only by a file of another type.
 * @property {boolean} [isPresent] The plan found an identical file at the target.
 * @property {boolean} [isPermanent] A delete that does not use the system trash.
 * @property {boolean} [isIndexed] A makeDirectory whose directory gets an index row.
 * @property {boolean} [isCleanup] Runs only after every other item has finished.
 * @property {boolean} [isAuxiliary] Left out of the counts that the user sees.
 * @property {boolean} [isOptional] A removeDirectory that is skipped unless the directory is empty.
 *
 * Set by the journal:
 *
 * @property {number} position The index in the operation.
 * @property {keyof NEXT_STATES} state
 * @property {string|null} errorCode
 * @property {string} [errorSourceId] The source that was unreachable or timed out.
 * @property {string} [blockerName] The file whose failure kept this item from running.
 * @property {object} [version] `{ sizeBytes, mtime }` of `from` just before the first write.
 * @property {boolean} [hasUnicodeVariant] Another entry had the name of `from` in another Unicode
 *   form. Once `from` is gone, a listing has that entry at its path.
 * @property {object} [targetVersion] The same of `to`, once the item is done.
 * @property {boolean} [hasCopy] A move whose verified copy is at `to` while `from` still exists.
 */

/** The states of an item, each with the states that can follow it. */
const NEXT_STATES = {
  queued: ['started', 'skipped', 'failed', 'cancelled'],
  // Writes may have been made. Only the disk shows which, so the item is settled before it runs
  // again. It stays in this state, with an errorCode, while a source is unreachable.
  started: ['started', 'done', 'queued', 'failed'],
  failed: ['queued', 'failed'],
  cancelled: ['queued', 'failed'],
  done: [],
  // The intended result already existed, and this operation did not create it.
  skipped: [],
};

/** Returns `item` in `state`, with `fields`. The error is cleared unless `fields` has one. */
export function changeItemState(item, state, fields) {
  if (!NEXT_STATES[item.state].includes(state)) {
    throw new RangeError(`Item ${item.position} cannot change from ${item.state} to ${state}`);
  }
  const noFailure = { errorCode: null, errorSourceId: undefined, blockerName: undefined };
  return { ...item, ...noFailure, ...fields, state };
}

/** Returns an item of a plan as the journal stores it. A retried plan includes finished items. */
export function toJournalItem(item, position) {
  return { state: 'queued', errorCode: null, ...item, rowId: item.rowId ?? null, position };
}

/** Returns an unfinished item for another run. A started item is settled at the start of it. */
export function requeueItem(item) {
  return changeItemState(item, item.state === 'started' ? 'started' : 'queued');
}

export const isFinishedItem = ({ state }) => state === 'done' || state === 'skipped';

export const hasFailed = (item) => item.errorCode !== null;

/** Returns whether the disk is, or may be, different because of the item. */
export function hasChangedDisk({ state, hasCopy }) {
  return state === 'done' || state === 'started' || Boolean(hasCopy);
}

/** The counts that the user sees leave out the steps around the files themselves. */
export function isCountedItem({ action, isCleanup, isAuxiliary }) {
  return action !== 'makeDirectory' && !isCleanup && !isAuxiliary;
}

/** Returns how many files the user sees in `item`. A directory with `contents` counts as those. */
export const countItemFiles = (item) => (isCountedItem(item) ? (item.contents?.fileCount ?? 1) : 0);

export const countFiles = (items) => items.reduce((count, item) => count + countItemFiles(item), 0);

export const isDuplicateItem = (item) => item.kept?.rowId !== undefined;

export const isTransferItem = ({ action }) => action === 'move' || action === 'copy';

/** Returns the error fields of an item, for another item that fails with it. */
export const getFailure = ({ errorCode, errorSourceId }) => ({ errorCode, errorSourceId });

export function getSourceIds({ from, to, kept }) {
  return [from, to, kept?.location].filter(Boolean).map((location) => location.sourceId);
}

/** Returns the item that deletes `from` if the file at `to` has the same bytes. */
export function buildCopyRemoval({ from, to, rowId }) {
  const kept = { location: to, isCopy: true };
  return { action: 'delete', from, rowId, kept, isPermanent: true };
}

/** Returns the item that deletes the `copy` that an operation made, if `original` is identical. */
export function buildCopyRollback({ copy, original }) {
  const kept = { location: original, isCopy: true, isOriginal: true };
  return { action: 'delete', from: copy, kept, isPermanent: true };
}

/** A computation that returns the runs of adjacent `items` that have one groupIndex. */
export function* splitIntoGroups(items) {
  const groups = [];
  for (const [index, item] of items.entries()) {
    if (item.groupIndex === undefined || item.groupIndex !== items[index - 1]?.groupIndex) {
      groups.push([]);
    }
    groups.at(-1).push(item);
    yield;
  }
  return groups;
}

export function createItemError(code, { from }, details) {
  return new CodedError(code, `Item ${toFileId(from)} failed with code ${code}`, { details });
}
