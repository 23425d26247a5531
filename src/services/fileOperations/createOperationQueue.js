import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';
import { forEachInSlices } from '@/core/slices';
import { getMediaType } from '@/formats/mediaTypes';
import { createStalledWrites } from './createStalledWrites';
import { createItemRunner } from './execution/createItemRunner';
import { finishOperation, hasTakenEffect } from './operationRecords';

const KEEP_AWAKE_TAG = 'file-operation';

const STALE_INDEX_CODES = ['FILE_CHANGED', 'KEPT_FILE_CHANGED', 'NOT_FOUND'];

const isInProgress = ({ state }) => state === 'queued' || state === 'running';

/** Returns where `item` showed that the index differs from the disk in ways that it cannot fix. */
function findStaleLocations({ from, to, kept, rowId, contents, state, errorCode }) {
  const isPartlyDeleted = contents !== undefined && errorCode !== null;
  if (STALE_INDEX_CODES.includes(errorCode) || isPartlyDeleted) {
    return [from, kept?.location ?? from];
  }
  const isUnindexedPhoto = state === 'done' && to && rowId === null && getMediaType(to.path);
  return isUnindexedPhoto ? [to] : [];
}

/** Runs stored operations one at a time, and recovers those that were interrupted. */
export function createOperationQueue(services, { repository, commitItems }) {
  const { display, events, indexing, sources } = services;
  const mutex = new Mutex();
  const unsettledOperations = new Map();
  const stalledWrites = createStalledWrites({ onSettled: startRecovery });
  const recoveredOperations = [];
  let activity = null;

  function publishActivity(nextActivity) {
    activity = nextActivity;
    events.emit(EVENTS.operationProgress, activity);
  }

  async function saveOperations(operations) {
    await repository.saveOperations(operations);
    for (const operation of operations) {
      unsettledOperations.delete(operation.id);
      if (isInProgress(operation) || operation.hasStartedItems) {
        unsettledOperations.set(operation.id, operation);
      }
    }
    events.emit(EVENTS.operationsChanged);
  }

  /** An Undo that changed nothing leaves the operation as it was, so it can be tried again. */
  async function getUndoneOperations(operation) {
    const isUndo = operation.undoneId !== null && hasTakenEffect(operation);
    const undoneOperation = isUndo && (await repository.getOperation(operation.undoneId));
    return undoneOperation ? [{ ...undoneOperation, isUndone: true }] : [];
  }

  async function rescanStaleSources(items) {
    const sourceIds = new Set();
    await forEachInSlices(services.scheduler, items, (item) =>
      findStaleLocations(item).forEach(({ sourceId }) => sourceIds.add(sourceId)),
    );
    for (const sourceId of sourceIds) {
      if (sources.getSource(sourceId)?.status === 'ready') {
        indexing.scanSource(sourceId);
      }
    }
  }

  async function runLockedOperation(operation, options) {
    const operationId = operation.id;
    const items = await repository.getItems(operationId);
    if (isInProgress(operation)) {
      await saveOperations([{ ...operation, state: 'running' }]);
    }
    const context = { operationId, items, repository, commitItems, stalledWrites };
    await createItemRunner(services, context)(options);
    const finishedOperation = await finishOperation(services, operation, items);
    await saveOperations([finishedOperation, ...(await getUndoneOperations(finishedOperation))]);
    await rescanStaleSources(items);
    return finishedOperation;
  }

  /** Android refuses this without a visible activity, which is no reason to stop. */
  function setKeepAwake(isEnabled) {
    return Promise.allSettled([display.setKeepAwake(KEEP_AWAKE_TAG, isEnabled)]);
  }

  /** `cancelRecovery` is set for an operation that no screen has started. */
  async function executeOperation(operation, { signal, onProgress, cancelRecovery }) {
    function publishProgress(progress) {
      publishActivity({ operation, progress, cancelRecovery });
      onProgress?.(progress?.fraction ?? null);
    }
    publishProgress(null);
    setKeepAwake(true);
    try {
      const finishedOperation = await sources.runExclusive(operation.sourceIds, () =>
        runLockedOperation(operation, { signal, onProgress: publishProgress }),
      );
      events.emit(EVENTS.operationFinished, finishedOperation);
      return finishedOperation;
    } finally {
      publishActivity(null);
      await setKeepAwake(false);
    }
  }

  /** An operation that has already failed only has items to settle, which needs no report. */
  async function recoverOperation(operation) {
    if (!isInProgress(operation)) {
      await executeOperation(operation, {});
      return;
    }
    const controller = new AbortController();
    const options = { signal: controller.signal, cancelRecovery: () => controller.abort() };
    recoveredOperations.push(await executeOperation(operation, options));
    events.emit(EVENTS.operationRecovered);
  }

  /** An operation that cannot be recovered now is tried again later, and holds up no other. */
  async function recoverOperations() {
    for (const operation of [...unsettledOperations.values()]) {
      await recoverOperation(operation).catch((error) =>
        events.emit(EVENTS.backgroundError, error),
      );
    }
  }

  function startRecovery() {
    mutex.runExclusive(recoverOperations);
  }

  // Each run ends with this event for its own sources, which must not start the next.
  function handleSourceAvailable({ sourceId }) {
    const isAwaited = [...unsettledOperations.values()].some(({ sourceIds }) =>
      sourceIds.includes(sourceId),
    );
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
      return executeOperation(await prepareOperation(), options);
    });
  }

  return {
    start,
    enqueue,
    saveOperations,
    takeRecoveredOperations: () => recoveredOperations.splice(0),
    getActivity: () => activity,
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
