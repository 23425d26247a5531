import { EVENTS } from '@/core/events';
import { createDuplicateGroupRepository } from '@/database/duplicateGroupRepository';
import { createOperationRepository } from '@/database/operationRepository';
import { createRelocationRepository } from '@/database/relocationRepository';
import { createDestinationBrowser } from './createDestinationBrowser';
import { createDiskView } from './createDiskView';
import { createDiskWriter } from './createDiskWriter';
import { createOperationCommands } from './createOperationCommands';
import { createOperationQueue } from './createOperationQueue';
import { createCommitter } from './execution/createCommitter';
import { createItemRunner } from './execution/createItemRunner';
import { getStagedOriginalName, mayStageOriginal } from './execution/stagingNames';
import { createHistoryPlanner } from './history/createHistoryPlanner';
import { createPathFollower } from './history/createPathFollower';
import { findEmptiedDirectories } from './history/emptiedDirectories';
import { hasFailed } from './items';
import { getSibling } from './locations';
import { listFileResults } from './operationRecords';
import { createPlanners } from './planning/createPlanners';
import { buildTransferPreview } from './planning/buildTransferPreview';

const RECENT_OPERATION_COUNT = 50;

/**
 * Renames, moves, copies and deletes. A `plan…` method returns a plan for the user to confirm, and
 * runOperation resolves with the finished operation. docs/file-operations.md has the steps.
 */
export function createFileOperationService({
  appStorage,
  database,
  display,
  events,
  fileSystem,
  files,
  indexing,
  scheduler,
  sources,
  thumbnails,
  trashCatalog,
  userData,
}) {
  const repository = createOperationRepository(database);
  const { findRevokedRowIds } = createDuplicateGroupRepository(database);
  const openDisk = (options) => createDiskView({ fileSystem, scheduler, sources }, options);

  function openWritableDisk(options) {
    const view = openDisk(options);
    return { ...view, ...createDiskWriter({ appStorage, fileSystem, scheduler, view }, options) };
  }

  const { indexDirectory, ...committer } = createCommitter({
    database,
    events,
    files,
    sources,
    thumbnails,
    trashCatalog,
    userData,
  });
  const runItems = createItemRunner({
    committer,
    files,
    findRevokedRowIds,
    openWritableDisk,
    scheduler,
    sources,
  });
  const { hasFilesBelow } = createRelocationRepository(database);
  const findEmptied = (items) =>
    findEmptiedDirectories({ disk: openDisk(), hasFilesBelow, scheduler }, items);
  const queue = createOperationQueue({
    findEmptied,
    display,
    events,
    repository,
    runItems,
    scheduler,
    sources,
  });
  const { requestPlanners, ...plannerParts } = createPlanners({
    createListingCache: queue.createListingCache,
    database,
    files,
    openDisk,
    scheduler,
    sources,
  });
  const { followOperation, recordOutsideMove } = createPathFollower({
    files,
    indexing,
    repository,
    scheduler,
    sources,
  });
  const historyPlanner = createHistoryPlanner({
    ...plannerParts,
    files,
    followOperation,
    openDisk,
    scheduler,
  });

  const getRecentOperations = () => repository.getRecentOperations(RECENT_OPERATION_COUNT);

  async function start() {
    const reportError = (error) => events.emit(EVENTS.backgroundError, error);
    await repository.pruneOperations(RECENT_OPERATION_COUNT);
    if (await repository.hasOutlivedIndex()) {
      await repository.deleteRowIds();
    }
    events.on(EVENTS.indexCleared, () => repository.deleteRowIds().catch(reportError));
    events.on(EVENTS.directoryMoved, (move) => recordOutsideMove(move).catch(reportError));
    await queue.start();
  }

  async function selectItems(operationId, isSelected) {
    return (await repository.getItems(operationId)).filter(isSelected);
  }

  /**
   * Settles the interrupted items of a source that is about to be removed. If it is unreachable,
   * resolves with `{ path, stagedPath }` of each file that may still have its staged name.
   */
  async function prepareSourceRemoval(sourceId) {
    await queue.startRecovery();
    const stagedFiles = [];
    for (const { id } of queue.getUnsettledOperations(sourceId)) {
      const isAtRisk = (item) =>
        item.state === 'started' && item.from.sourceId === sourceId && mayStageOriginal(item);
      for (const item of await selectItems(id, isAtRisk)) {
        const staged = getSibling(item.from, getStagedOriginalName(id, item));
        stagedFiles.push({ path: item.from.path, stagedPath: staged.path });
      }
    }
    return stagedFiles;
  }

  /** Deletes the history of a removed source, after its items have stopped waiting for it. */
  async function forgetSource(sourceId) {
    await queue.startRecovery();
    await repository.deleteSourceHistory(sourceId);
    events.emit(EVENTS.operationsChanged);
  }

  return {
    start,
    createListingCache: queue.createListingCache,
    ...requestPlanners,
    buildTransferPreview: (plan) => buildTransferPreview(scheduler, plan),
    ...createDestinationBrowser({
      files,
      getRecentOperations,
      indexDirectory,
      openDisk,
      openWritableDisk,
      scheduler,
      sources,
    }),
    ...createOperationCommands({ historyPlanner, openDisk, queue, repository, scheduler }),
    prepareSourceRemoval,
    forgetSource,
    getOperation: repository.getOperation,
    getItems: repository.getItems,
    getFailures: (operationId) => selectItems(operationId, hasFailed),
    getFileResults: async (operationId) =>
      listFileResults(scheduler, await repository.getItems(operationId)),
    getRecentOperations,
    takeRecoveredOperations: queue.takeRecoveredOperations,
    getActivity: queue.getActivity,
    waitUntilIdle: queue.waitUntilIdle,
  };
}
