import { CodedError } from '@/core/errors';
import { mapInSlices } from '@/core/slices';
import { isFinishedItem, requeueItem, toJournalItem } from './items';
import {
  canUndoOperation,
  createOperation,
  isTransferOperation,
  summarizeItems,
} from './operationRecords';
import { getConflicts } from './planning/plans';

/** Stores and runs plans, and continues or reverses stored operations. Each keeps its id. */
export function createOperationCommands({
  historyPlanner,
  openDisk,
  queue,
  repository,
  scheduler,
}) {
  async function storeOperation(operation, plannedItems) {
    const directoryMoveSequence = await repository.getLastDirectoryMoveSequence();
    const queuedOperation = { ...operation, state: 'queued', directoryMoveSequence };
    const items = await mapInSlices(scheduler, plannedItems, toJournalItem);
    await repository.replaceItems(queuedOperation, items);
    return queuedOperation;
  }

  const storePlan = async (plan) =>
    storeOperation(await createOperation(scheduler, plan), plan.items);

  /** `plan` has the new `items` of `operation`, and may have its other locations. */
  async function storeNewItems(operation, { items, ...locations }) {
    const { destination = operation.destination, directory = operation.directory } = locations;
    const summary = await summarizeItems(scheduler, { directory, items });
    return storeOperation({ ...operation, ...summary, destination }, items);
  }

  /** A directory that its provider cannot move is moved file by file, in a second run. */
  async function enqueueOperation(prepareOperation, options) {
    const operation = await queue.enqueue(prepareOperation, options);
    if (operation.error !== 'MOVE_UNSUPPORTED' || operation.hasStartedItems) {
      return operation;
    }
    return queue.enqueue(async () => {
      const items = await repository.getItems(operation.id);
      return storeNewItems(operation, {
        items: await historyPlanner.planFileByFile(items, options),
      });
    }, options);
  }

  function runOperation(plan, options) {
    return enqueueOperation(() => storePlan(plan), { ...options, listingCache: plan.listingCache });
  }

  async function requireOperation(operationId, isAllowed = ({ isUndone }) => !isUndone) {
    const operation = await repository.getOperation(operationId);
    if (!operation || !isAllowed(operation)) {
      throw new CodedError('OPERATION_OUTDATED', `Operation ${operationId} no longer allows this`);
    }
    return operation;
  }

  /** Items keep their positions here, from which a started item's staged names are derived. */
  async function requeueItems(operation, { isSelected, changeItem = (item) => item }) {
    const storedItems = await repository.getItems(operation.id);
    const items = await mapInSlices(scheduler, storedItems.filter(isSelected), (item) =>
      requeueItem(changeItem(item)),
    );
    const queuedOperation = { ...operation, state: 'queued' };
    await repository.saveOperations([queuedOperation]);
    await repository.saveItems(operation.id, items);
    return queuedOperation;
  }

  /**
   * Finishes a failed or cancelled operation. With `rejectsConflicts` it changes nothing when a
   * name is taken, and rejects with NAME_CONFLICT and the `conflicts`; otherwise both are kept.
   */
  function retryOperation(operationId, { rejectsConflicts, ...options } = {}) {
    async function prepareRetry() {
      const operation = await requireOperation(operationId);
      if (!isTransferOperation(operation) || operation.hasStartedItems) {
        return requeueItems(operation, { isSelected: (item) => !isFinishedItem(item) });
      }
      const plan = await historyPlanner.planRetry(operation, options);
      const conflicts = getConflicts(plan);
      if (rejectsConflicts && conflicts.length > 0) {
        const message = `${conflicts.length} targets of operation ${operationId} are taken`;
        throw new CodedError('NAME_CONFLICT', message, { details: { conflicts } });
      }
      return storeNewItems(operation, plan);
    }
    return enqueueOperation(prepareRetry, { ...options, checksMarks: true });
  }

  /** Runs the items that failed with `errorCode` again, each as `changeItem(item)` returns it. */
  function changeItems(operationId, { errorCode, changeItem }, options) {
    const isSelected = (item) => item.errorCode === errorCode;
    return enqueueOperation(
      async () => requeueItems(await requireOperation(operationId), { isSelected, changeItem }),
      { ...options, checksMarks: true },
    );
  }

  /** Reverses a rename, move or copy as far as it got, as an operation of its own. */
  function undoOperation(operationId, options = {}) {
    return enqueueOperation(async () => {
      const operation = await requireOperation(operationId, canUndoOperation);
      if (operation.hasStartedItems) {
        await Promise.all(operation.sourceIds.map(openDisk().requireSource));
        throw new CodedError('TIMEOUT', `A write of operation ${operationId} has not returned`);
      }
      const plan = await historyPlanner.planUndo(operation, options);
      return storePlan({ ...plan, undoneId: operationId });
    }, options);
  }

  return { runOperation, retryOperation, changeItems, undoOperation };
}
