import { EVENTS } from '@/core/events';
import { getParentPath, isPathWithin } from '@/core/paths';
import { mapInSlices } from '@/core/slices';
import { createTrashRepository } from '@/database/trashRepository';
import { createDiskView } from '@/services/fileOperations/createDiskView';
import { createMediaReader } from '@/services/indexing/createMediaReader';
import { createDeletionInspector } from './createDeletionInspector';
import { createPairSplitter } from './createPairSplitter';
import { createTrashItemMapper } from './createTrashItemMapper';
import { createTrashPlanner } from './createTrashPlanner';
import { createTrashReader, listDeletions } from './createTrashReader';
import { createTrashThumbnailLoader } from './createTrashThumbnailLoader';
import { buildDeletionName, parseDeletionName } from './deletionNames';
import { summarizeItems } from './summarizeItems';

function findCommonDirectory(path, otherPath) {
  let directoryPath = getParentPath(path);
  while (!isPathWithin(otherPath, directoryPath)) {
    directoryPath = getParentPath(directoryPath);
  }
  return directoryPath;
}

/**
 * The app's trash, for sources without a system trash. It only makes plans: the file operation
 * service runs them through its journal. docs/trash.md has the format on the disk.
 */
export function createTrashService({
  appStorage,
  database,
  events,
  fileOperations,
  files,
  fileSystem,
  hasher,
  imageProcessor,
  previews,
  scheduler,
  sources,
  trashCatalog,
  userData,
}) {
  const repository = createTrashRepository(database);
  const { thumbnailStore } = trashCatalog;
  const createDisk = (options) => createDiskView({ fileSystem, scheduler, sources }, options);
  const reader = createTrashReader({
    createDisk,
    fileOperations,
    repository,
    scheduler,
    trashCatalog,
    userData,
  });
  const mediaReader = createMediaReader({
    appStorage,
    fileSystem,
    hasher,
    imageProcessor,
    previews,
    scheduler,
  });
  let lastDeletionTime = 0;

  events.on(EVENTS.sourceRemoved, ({ sourceId }) => {
    events.emit(EVENTS.trashChanged);
    thumbnailStore
      .deleteSourceThumbnails(sourceId)
      .catch((error) => events.emit(EVENTS.backgroundError, error));
  });

  function startDeletion(items) {
    lastDeletionTime = Math.max(Date.now(), lastDeletionTime + 1);
    const hasDuplicates = items.some((item) => item.kept);
    return createTrashItemMapper(buildDeletionName(lastDeletionTime, { hasDuplicates }));
  }

  /** Returns the delete plan `plan` with a move to the app's trash for each permanent delete. */
  async function planTrashing(plan, options) {
    const toTrashItem = startDeletion(plan.items);
    const mapItem = (item) => (item.isPermanent ? toTrashItem(item) : item);
    const items = await mapInSlices(scheduler, plan.items, mapItem, options);
    return { ...plan, items };
  }

  /** Runs the items that the system trash refused again. `method` is trash or permanent. */
  async function resumeDeletion(operationId, method, options) {
    const changeItem =
      method === 'permanent'
        ? (item) => ({ ...item, isPermanent: true })
        : startDeletion(await fileOperations.getItems(operationId));
    const changes = { errorCode: 'TRASH_UNSUPPORTED', changeItem };
    return fileOperations.changeItems(operationId, changes, options);
  }

  /** `trashKeys` name files or whole deletions. A file brings its companions and sidecars. */
  async function planRestore(trashKeys, { signal } = {}) {
    const planner = createTrashPlanner({ disk: createDisk(), scheduler, signal });
    for (const trashKey of trashKeys) {
      await planner.addRestore(trashKey);
    }
    return planner.finishPlan('restore');
  }

  async function planPurge(trashKeys, { signal } = {}) {
    const planner = createTrashPlanner({ disk: createDisk(), scheduler, signal });
    for (const trashKey of trashKeys) {
      await planner.addPurge(trashKey);
    }
    return planner.finishPlan('purge');
  }

  /**
   * Resolves with the `plan` that purges the listed deletions of all connected sources, and the
   * `skippedCount` of the files in the others. Rejects when no such source is connected.
   */
  async function planEmptying(options) {
    const deletions = await repository.getDeletions();
    const sourceIds = [...new Set(deletions.map((deletion) => deletion.sourceId))];
    const outcomes = await Promise.allSettled(
      sourceIds.map((sourceId) => listDeletions(createDisk(), sourceId)),
    );
    if (outcomes.length > 0 && outcomes.every(({ status }) => status === 'rejected')) {
      throw outcomes[0].reason;
    }
    const skippedCount = deletions
      .filter(({ sourceId }) => outcomes[sourceIds.indexOf(sourceId)].status === 'rejected')
      .reduce((sum, { fileCount }) => sum + fileCount, 0);
    const trashKeys = outcomes.flatMap((outcome) => outcome.value ?? []);
    return { plan: await planPurge(trashKeys, options), skippedCount };
  }

  async function summarizeOperation(operationId) {
    const items = await fileOperations.getItems(operationId);
    const doneItems = items.filter((item) => item.state === 'done');
    return summarizeItems(scheduler, doneItems);
  }

  async function getDeletions() {
    return (await repository.getDeletions()).map(({ firstPath, lastPath, ...deletion }) => ({
      ...deletion,
      ...parseDeletionName(deletion.deletionName),
      directoryPath: findCommonDirectory(firstPath, lastPath),
    }));
  }

  /** Resolves with null, or with `{ sourceId, error }` when a connected source cannot be read. */
  async function refreshSource(sourceId) {
    try {
      if (await reader.readSource(sourceId)) {
        events.emit(EVENTS.trashChanged);
      }
      return null;
    } catch (cause) {
      const error = await sources.classifyError(sourceId, cause);
      return sources.getSource(sourceId)?.errorCode === null ? { sourceId, error } : null;
    }
  }

  async function refreshSources(isSelected) {
    const sourceIds = sources.getSources().map((source) => source.id);
    return (await Promise.all(sourceIds.filter(isSelected).map(refreshSource))).filter(Boolean);
  }

  return {
    inspectDeletion: createDeletionInspector({ createDisk, repository, scheduler, sources }),
    ...createPairSplitter({ createDisk, fileOperations, files, repository, scheduler, userData }),
    planTrashing,
    resumeDeletion,
    planRestore,
    planPurge,
    planEmptying,
    summarizePlan: (plan) => summarizeItems(scheduler, plan.items),
    summarizeOperation,
    getDeletions,
    getFilePage: repository.getFilePage,
    loadThumbnail: createTrashThumbnailLoader({ createDisk, mediaReader, sources, thumbnailStore }),
    refreshAllSources: () => refreshSources(() => true),
    refreshStaleSources: () => refreshSources(reader.isStale),
  };
}
