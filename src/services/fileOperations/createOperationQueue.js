import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';
import { createStalledWrites } from './createStalledWrites';
import { collectDiskChanges } from './diskChanges';
import { openJournal } from './execution/openJournal';
import { finishOperation, isInProgress } from './operationRecords';

const KEEP_AWAKE_TAG = 'file-operation';

/** Runs stored operations one at a time, and recovers those that were interrupted. */
export function createOperationQueue({
  findEmptied,
  display,
  events,
  repository,
  runItems,
  scheduler,
  sources,
}) {
  const mutex = new Mutex();
  const unsettledOperations = new Map();
  const stalledWrites = createStalledWrites({ onSettled: startRecovery });
  const recoveredOperations = [];
  let activity = null;
  let endedRunCount = 0;

  /** Returns a cache for the plans of one delete and its run. Any other run makes it obsolete. */
  const createListingCache = () => ({ entriesByUri: new Map(), endedRunCount });

  function publishActivity(nextActivity) {
    activity = nextActivity;
    events.emit(EVENTS.operationProgress, activity);
  }

  function trackOperations(operations) {
    for (const operation of operations) {
      unsettledOperations.delete(operation.id);
      if (isInProgress(operation) || operation.hasStartedItems) {
        unsettledOperations.set(operation.id, operation);
      }
    }
    events.emit(EVENTS.operationsChanged);
  }

  async function saveOperations(operations) {
    await repository.saveOperations(operations);
    trackOperations(operations);
  }

  /** An Undo that changed nothing leaves the operation as it was, so it can be tried again. */
  async function getUndoneOperations({ undoneId, state, hasChanges }) {
    const hasUndone = undoneId !== null && (state === 'done' || hasChanges);
    const undoneOperation = hasUndone && (await repository.getOperation(undoneId));
    return undoneOperation ? [{ ...undoneOperation, isUndone: true }] : [];
  }

  /** Later Undo and Retry follow a directory that has gone to one other place, or is deleted. */
  async function recordDirectoryMove({ id, kind, state, directory }) {
    if (state === 'done' && directory && kind !== 'copy' && !directory.isMerge) {
      const to = kind === 'delete' ? null : directory.to;
      await repository.addDirectoryMove({ operationId: id, from: directory.from, to });
    }
  }

  /** The scan starts when the lock is released, or at the next launch after a kill. */
  async function requestScans(changesBySourceId) {
    for (const [sourceId, { isIndexStale }] of changesBySourceId) {
      if (isIndexStale && sources.getSource(sourceId)?.status === 'ready') {
        await sources.saveSource(sourceId, { indexStatus: 'indexing' });
      }
    }
  }

  /** They only help a later Undo, so a source that cannot be listed does not fail the move. */
  async function findEmptiedDirectories({ kind, undoneId }, items) {
    if (kind !== 'move' || undoneId !== null) {
      return [];
    }
    const [outcome] = await Promise.allSettled([findEmptied(items)]);
    return outcome.value ?? [];
  }

  async function runLockedOperation(operation, { reportDiskChanges, ...options }) {
    const journal = await openJournal(repository, operation.id);
    if (isInProgress(operation)) {
      await saveOperations([{ ...operation, state: 'running' }]);
    }
    const startedItems = journal.selectItems('started');
    await runItems(journal, { ...options, stalledWrites });
    const finishedOperation = {
      ...(await finishOperation(scheduler, operation, journal.getItems())),
      emptiedDirectories: await findEmptiedDirectories(operation, journal.getItems()),
    };
    const changesBySourceId = await collectDiskChanges(scheduler, journal.getItems(), startedItems);
    reportDiskChanges(changesBySourceId);
    await requestScans(changesBySourceId);
    await recordDirectoryMove(finishedOperation);
    await saveOperations([finishedOperation, ...(await getUndoneOperations(finishedOperation))]);
    return finishedOperation;
  }

  /** Android refuses this without a visible activity, which is no reason to stop. */
  function setKeepAwake(isEnabled) {
    return Promise.allSettled([display.setKeepAwake(KEEP_AWAKE_TAG, isEnabled)]);
  }

  /** `cancelRecovery` is set for an operation that no screen has started. */
  async function executeOperation(operation, options) {
    const { signal, onProgress, checksMarks, cancelRecovery } = options;
    const isCacheCurrent = options.listingCache?.endedRunCount === endedRunCount;
    const listingCache = isCacheCurrent ? options.listingCache : undefined;

    function publishProgress(progress) {
      publishActivity({ operation, progress, cancelRecovery });
      onProgress?.(progress?.fraction ?? null);
    }
    publishProgress(null);
    setKeepAwake(true);
    try {
      const runOptions = { signal, checksMarks, listingCache, onProgress: publishProgress };
      const finishedOperation = await sources.runExclusive(
        operation.sourceIds,
        (reportDiskChanges) => runLockedOperation(operation, { ...runOptions, reportDiskChanges }),
      );
      events.emit(EVENTS.operationFinished, finishedOperation);
      return finishedOperation;
    } finally {
      endedRunCount += 1;
      publishActivity(null);
      await setKeepAwake(false);
    }
  }

  /** An operation that has already failed only has items to settle, which needs no report. */
  async function recoverOperation(operation) {
    if (!isInProgress(operation)) {
      await executeOperation(operation, { checksMarks: true });
      return;
    }
    const controller = new AbortController();
    const cancelRecovery = () => controller.abort();
    const options = { signal: controller.signal, checksMarks: true, cancelRecovery };
    recoveredOperations.push(await executeOperation(operation, options));
    events.emit(EVENTS.operationRecovered);
  }

  /** An operation that cannot be recovered now is tried again later, and delays no other. */
  async function recoverOperations() {
    for (const operation of [...unsettledOperations.values()]) {
      await recoverOperation(operation).catch((error) =>
        events.emit(EVENTS.backgroundError, error),
      );
    }
  }

  function startRecovery() {
    return mutex.runExclusive(recoverOperations);
  }

  const getUnsettledOperations = (sourceId) =>
    [...unsettledOperations.values()].filter(({ sourceIds }) => sourceIds.includes(sourceId));

  // Each run ends with this event for its own sources, which must not start the next.
  function handleSourceAvailable({ sourceId }) {
    const isAwaited = getUnsettledOperations(sourceId).length > 0;
    if (isAwaited && !activity?.operation.sourceIds.includes(sourceId)) {
      startRecovery();
    }
  }

  async function start() {
    for (const operation of await repository.getUnsettledOperations()) {
      unsettledOperations.set(operation.id, operation);
    }
    events.on(EVENTS.sourceAvailable, handleSourceAvailable);
    startRecovery();
  }

  /**
   * Waits for its turn and settles earlier operations. Then it runs the operation with which
   * `prepareOperation` resolves, after that has stored it.
   */
  function enqueue(prepareOperation, options = {}) {
    return mutex.runExclusive(async () => {
      await recoverOperations();
      const operation = await prepareOperation();
      trackOperations([operation]);
      return executeOperation(operation, options);
    });
  }

  return {
    start,
    createListingCache,
    enqueue,
    startRecovery,
    getUnsettledOperations,
    takeRecoveredOperations: () => recoveredOperations.splice(0),
    getActivity: () => activity,
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
