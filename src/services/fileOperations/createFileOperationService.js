import { CodedError } from '@/core/errors';
import { filterInSlices, mapInSlices, splitIntoBatches } from '@/core/slices';
import { createOperationRepository } from '@/database/operationRepository';
import { createDestinationBrowser } from './createDestinationBrowser';
import { createDiskView } from './createDiskView';
import { createOperationQueue } from './createOperationQueue';
import { createCommitter } from './execution/createCommitter';
import { isFinishedItem } from './execution/createItemRunner';
import { canUndoOperation, createOperation, hasFailed, toQueuedItem } from './operationRecords';
import { isLocationWithin } from './locations';
import { createDirectoryPlanner } from './planning/createDirectoryPlanner';
import { createFilePlanner } from './planning/createFilePlanner';
import { planFileUndo } from './planning/planFileUndo';

const RECENT_OPERATION_COUNT = 50;
const MARK_PAGE_SIZE = 1000;

/**
 * Renames, moves, copies and deletes. A `plan…` method returns a plan for the user to confirm, and
 * runOperation resolves with the finished operation. docs/file-operations.md has the steps.
 */
export function createFileOperationService(services) {
  const repository = createOperationRepository(services.database);
  const directoryMoveListeners = [];
  const commitItems = createCommitter(services, { directoryMoveListeners });
  const queue = createOperationQueue(services, { repository, commitItems });
  const { planTreeMove, planRelocation, ...directoryPlanner } = createDirectoryPlanner(services);

  async function start() {
    await repository.pruneOperations(RECENT_OPERATION_COUNT);
    await queue.start();
  }

  /** The operation is stored after its items, so an interrupted write of them runs nothing. */
  async function storePlan(plan) {
    const operation = await createOperation(services, plan);
    await repository.saveItems(
      operation.id,
      await mapInSlices(services.scheduler, plan.items, toQueuedItem),
    );
    await queue.saveOperations([operation]);
    return operation;
  }

  /** A directory that its provider cannot move is moved file by file, in a new operation. */
  async function enqueueOperation(prepareOperation, options) {
    const operation = await queue.enqueue(prepareOperation, options);
    if (operation.error !== 'MOVE_UNSUPPORTED' || operation.hasStartedItems) {
      return operation;
    }
    return queue.enqueue(async () => {
      const items = await planTreeMove(operation.directory, options);
      const replacement = await storePlan({ ...operation, items });
      await repository.deleteOperation(operation.id);
      return replacement;
    }, options);
  }

  function runOperation(plan, options) {
    return enqueueOperation(() => storePlan(plan), options);
  }

  async function requireOperation(operationId, isAllowed) {
    const operation = await repository.getOperation(operationId);
    if (!operation || !isAllowed(operation)) {
      throw new CodedError('OPERATION_OUTDATED', `Operation ${operationId} no longer allows this`);
    }
    return operation;
  }

  async function selectItems(operationId, isSelected) {
    return filterInSlices(services.scheduler, await repository.getItems(operationId), isSelected);
  }

  /** Returns the row ids of the duplicates among `items` that the user no longer has marked. */
  async function findRevokedRowIds(items) {
    const duplicateItems = await filterInSlices(
      services.scheduler,
      items,
      (item) => item.kept?.rowId,
    );
    const revokedRowIds = new Set();
    for (const page of splitIntoBatches(duplicateItems, MARK_PAGE_SIZE)) {
      const pairs = page.map(({ rowId, kept }) => ({ rowId, keptRowId: kept.rowId }));
      (await services.duplicates.findRevokedRowIds(pairs)).forEach((id) => revokedRowIds.add(id));
    }
    return revokedRowIds;
  }

  /** A started item keeps that state, so that it is settled before it runs again. */
  function requeueItems(operationId, { isSelected, changes }, options) {
    return enqueueOperation(async () => {
      const operation = await requireOperation(operationId, ({ isUndone }) => !isUndone);
      const selectedItems = await selectItems(operationId, isSelected);
      const revokedRowIds = await findRevokedRowIds(selectedItems);
      const items = await mapInSlices(services.scheduler, selectedItems, (item) => {
        const errorCode = revokedRowIds.has(item.rowId) ? 'MARK_REVOKED' : null;
        const nextState = errorCode === null ? 'queued' : 'failed';
        return {
          ...item,
          ...changes,
          errorCode,
          state: item.state === 'started' ? 'started' : nextState,
        };
      });
      const queuedOperation = { ...operation, state: 'queued' };
      await queue.saveOperations([queuedOperation]);
      await repository.saveItems(operationId, items);
      return queuedOperation;
    }, options);
  }

  /** Runs the failed and the cancelled items again. */
  function retryOperation(operationId, options) {
    return requeueItems(operationId, { isSelected: (item) => !isFinishedItem(item) }, options);
  }

  /** Deletes the items that failed with TRASH_UNSUPPORTED. The user must have confirmed it. */
  function deletePermanently(operationId, options) {
    const isSelected = (item) => item.errorCode === 'TRASH_UNSUPPORTED';
    return requeueItems(operationId, { isSelected, changes: { isPermanent: true } }, options);
  }

  /** After a later move or delete of `directory`, one at its path is a different directory. */
  async function isRemovedLater(operationId, directory) {
    return (await repository.getLaterOperations(operationId)).some(
      (later) =>
        later.directory !== null &&
        later.kind !== 'copy' &&
        later.state === 'done' &&
        later.undoneId === null &&
        !later.isUndone &&
        isLocationWithin(directory, later.directory.from),
    );
  }

  async function planUndo({ id, kind, directory }, options) {
    if (!directory) {
      const items = await planFileUndo(services, await repository.getItems(id), options);
      return { kind, destination: null, items };
    }
    const { from, to } = directory;
    if (await isRemovedLater(id, to)) {
      throw new CodedError('FILE_CHANGED', `Path ${to.path} was moved or deleted later`);
    }
    const isTaken = (await createDiskView(services).findEntry(from)) !== null;
    if (isTaken) {
      throw new CodedError('ALREADY_EXISTS', `Path ${from.path} has been taken`);
    }
    return planRelocation(kind, { from: to, to: from }, options);
  }

  /** Reverses a rename or move, as an operation of its own. */
  function undoOperation(operationId, options) {
    return enqueueOperation(async () => {
      const operation = await requireOperation(operationId, canUndoOperation);
      for (const sourceId of operation.sourceIds.filter(services.sources.getSource)) {
        await services.sources.requireReachable(sourceId);
      }
      return storePlan({ ...(await planUndo(operation, options)), undoneId: operationId });
    }, options);
  }

  async function getFailures(operationId) {
    const toFailure = ({ from, rowId, errorCode }) => ({ ...from, rowId, errorCode });
    return mapInSlices(services.scheduler, await selectItems(operationId, hasFailed), toFailure);
  }

  async function getDoneRowIds(operationId) {
    const items = await selectItems(operationId, (item) => item.state === 'done' && item.rowId);
    return items.map((item) => item.rowId);
  }

  return {
    start,
    ...createFilePlanner(services),
    ...directoryPlanner,
    ...createDestinationBrowser(services),
    runOperation,
    retryOperation,
    deletePermanently,
    undoOperation,
    getFailures,
    getDoneRowIds,
    getRecentOperations: () => repository.getRecentOperations(RECENT_OPERATION_COUNT),
    takeRecoveredOperations: queue.takeRecoveredOperations,
    getActivity: queue.getActivity,
    waitUntilIdle: queue.waitUntilIdle,
    /** `listener({ from, to })` is awaited before the journal records the move, and may repeat. */
    addDirectoryMoveListener: (listener) => directoryMoveListeners.push(listener),
  };
}
