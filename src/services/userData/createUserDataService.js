import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';
import { buildIdCondition } from '@/database/userData/recordConditions';
import { createRecordRepository } from '@/database/userData/recordRepository';
import { createDirectoryFollower } from './createDirectoryFollower';
import { createEntryMover } from './createEntryMover';
import { createFavoriteSlots } from './createFavoriteSlots';
import { createIndexWriter } from './createIndexWriter';
import { createReconciler } from './createReconciler';
import { createRecordVerifier } from './createRecordVerifier';
import { createValueEditor } from './createValueEditor';

/**
 * Decides which file the tags, ratings, dates and favorite slots belong to, and moves the slots
 * and rules of directories. docs/user-data.md describes the rule and when each method is called.
 */
export function createUserDataService({ database, events, files, keyValueStorage, scheduler }) {
  const mutex = new Mutex();
  const runExclusive = (task) => mutex.runExclusive(task);
  const repository = createRecordRepository(database);
  const slots = createFavoriteSlots({ database, events, keyValueStorage, repository });
  const indexWriter = createIndexWriter({ database, events, scheduler });
  const editor = createValueEditor({ database, files, scheduler, runBulkChange });
  const verifier = createRecordVerifier({ database, events, repository, slots, indexWriter });
  const mover = createEntryMover({ database, repository, slots, verifier });
  const directoryFollower = createDirectoryFollower({ database, events, slots });
  const reconcileSource = createReconciler({
    database,
    scheduler,
    repository,
    slots,
    verifier,
    directoryFollower,
    runExclusive,
  });

  function serializeCalls(method) {
    return (...parameters) => runExclusive(() => method(...parameters));
  }

  /**
   * Runs `task(commitBatch)`, whose batches of statements write values and move no record. Each is
   * applied to the index at once. The change is announced only when the task ends, because every
   * event reloads the open lists.
   */
  async function runBulkChange(task) {
    const sourceIds = [];
    const commitBatch = serializeCalls(async (statements) => {
      await database.executeBatch(statements);
      sourceIds.push(...(await indexWriter.applyQueue()));
    });
    try {
      return await task(commitBatch);
    } finally {
      indexWriter.announceChange(sourceIds);
    }
  }

  /** Stores the fingerprints of the targets of new slots. */
  async function verifySlots() {
    if (slots.getRecordIds().length > 0) {
      await verifier.verifyRecords(buildIdCondition(slots.getRecordIds()));
    }
  }

  async function start() {
    events.on(EVENTS.sourceRemoved, () =>
      runExclusive(slots.refreshSlots).catch((error) => events.emit(EVENTS.backgroundError, error)),
    );
    await indexWriter.applyRecordChanges();
    await slots.loadSlots();
    await verifySlots();
  }

  async function assignSlot(slot, target) {
    await slots.assignSlot(slot, target);
    await verifySlots();
    await directoryFollower.sampleDirectories();
  }

  return {
    start: serializeCalls(start),
    getFavorites: slots.getFavorites,
    assignSlot: serializeCalls(assignSlot),
    clearSlot: serializeCalls(slots.clearSlot),
    changeValues: editor.changeValues,
    undoChange: editor.undoChange,
    runBulkChange,
    commitChange: serializeCalls(verifier.commitChange),

    storeMtimes: serializeCalls(mover.storeMtimes),
    moveEntries: serializeCalls(mover.moveEntries),
    copyEntries: serializeCalls(mover.copyEntries),
    mergeIntoKeptFiles: serializeCalls(mover.mergeIntoKeptFiles),
    removeEntries: serializeCalls(mover.removeEntries),

    suspendChangedFiles: serializeCalls(verifier.suspendChangedFiles),
    suspendMissingFiles: serializeCalls(verifier.suspendMissingFiles),
    verifyFiles: serializeCalls(verifier.verifyFiles),
    reconcileSource,
    getTrackedDirectories: directoryFollower.getTrackedDirectories,
    sampleDirectories: serializeCalls(directoryFollower.sampleDirectories),
  };
}
