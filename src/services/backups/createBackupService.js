import { CodedError, throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { isPathWithin } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { createBackupRepository } from '@/database/backupRepository';
import { NO_LIMIT } from '@/database/browsingRepository';
import { createDiskView } from '@/services/fileOperations/createDiskView';
import { isLocationWithin } from '@/services/fileOperations/locations';
import { createComparer } from './createComparer';
import { createCopyPlanner } from './createCopyPlanner';
import { createRemovalPlanner } from './createRemovalPlanner';
import { createSidecarHasher } from './createSidecarHasher';

const RECENT_PAIR_COUNT = 5;

// A pair is { directory, backup }, two locations.

export const toPairId = ({ directory, backup }) =>
  JSON.stringify([directory, backup].map(toFileId));

export function isNestedPair({ directory, backup }) {
  return isLocationWithin(directory, backup) || isLocationWithin(backup, directory);
}

/** Compares a directory with its backup, and plans what follows. docs/backup-check.md has the rules. */
export function createBackupService({
  database,
  fileOperations,
  files,
  fileSystem,
  indexing,
  scheduler,
  settings,
  sources,
  storage,
}) {
  const repository = createBackupRepository(database);
  const createDisk = () => createDiskView({ fileSystem, scheduler, sources });
  const createHasher = (options) =>
    createSidecarHasher({ disk: createDisk(), repository, scheduler, sources }, options);
  const compareIndexedFiles = createComparer({ createHasher, repository, scheduler, sources });

  const getSourceIds = ({ directory, backup }) => [
    ...new Set([directory.sourceId, backup.sourceId]),
  ];

  function assertSeparate(pair) {
    if (isNestedPair(pair)) {
      const message = `One directory of pair ${toPairId(pair)} contains the other`;
      throw new CodedError('BACKUP_NESTED', message);
    }
  }

  /** Without this, a directory that the index does not know would have nothing missing. */
  async function assertIndexed({ sourceId, path }) {
    const source = sources.getSource(sourceId);
    if (source && !(await repository.hasFinishedScan(sourceId))) {
      const details = { name: source.name };
      throw new CodedError('BACKUP_NOT_SCANNED', `Source ${sourceId} has no scan`, { details });
    }
    if (!source || !(await files.findDirectory(sourceId, path))) {
      throw new CodedError('BACKUP_DIRECTORY_GONE', `Source ${sourceId} has no path ${path}`);
    }
  }

  async function compareFiles(pair, options) {
    assertSeparate(pair);
    await Promise.all([pair.directory, pair.backup].map(assertIndexed));
    return compareIndexedFiles(pair, options);
  }

  async function rescanSource(sourceId) {
    if ((await sources.checkSource(sourceId))?.accessErrorCode === null) {
      await indexing.scanSource(sourceId);
    }
  }

  async function summarizeFiles(listedFiles) {
    const summary = { rowIds: [], sizeBytes: 0 };
    await forEachInSlices(scheduler, listedFiles, ({ rowId, sizeBytes }) => {
      summary.rowIds.push(rowId);
      summary.sizeBytes += sizeBytes;
    });
    return summary;
  }

  /** A share can be added by name and by address, and providers expose no inode to tell. */
  function mayBeSameShare(pair, { missing, backedUp }) {
    const isShare = (sourceId) => sources.getSource(sourceId).kind === 'network';
    return (
      getSourceIds(pair).filter(isShare).length === 2 &&
      missing.length === 0 &&
      backedUp.some((file) => file.mtime === file.backupFile.mtime)
    );
  }

  /** Counts what `directory` holds beside its indexed files and their sidecars. */
  async function countGaps(directory) {
    const { fileCount, sidecarCount } = await storage.getUnindexedFiles(directory);
    const { unreadablePaths } = sources.getSource(directory.sourceId);
    const overlaps = (path) =>
      isPathWithin(path, directory.path) || isPathWithin(directory.path, path);
    return {
      unindexedCount: fileCount - sidecarCount,
      unreadableDirectoryCount: unreadablePaths.filter(overlaps).length,
    };
  }

  /**
   * Scans both sources, unless `rescans` is false, and resolves with `{ rowIds, sizeBytes }` for
   * each list of compareFiles. `outdatedScans` has `{ sourceId, lastScan, errorCode }` of each source
   * that was not scanned just now.
   */
  async function checkBackup(pair, { rescans = true, signal, onProgress } = {}) {
    assertSeparate(pair);
    if (rescans) {
      await Promise.all(getSourceIds(pair).map(rescanSource));
    }
    throwIfCancelled(signal);
    const lastScans = getSourceIds(pair).map(
      (sourceId) => sources.getSource(sourceId)?.lastScan ?? 0,
    );
    const { backupFileCount, ...lists } = await compareFiles(pair, { signal, onProgress });
    const { missing, backedUp, unchecked } = lists;
    const summaries = {};
    for (const [name, listedFiles] of Object.entries(lists)) {
      summaries[name] = await summarizeFiles(listedFiles);
    }
    const outdatedScans = getSourceIds(pair)
      .map(sources.getSource)
      .filter((source) => !rescans || source.errorCode !== null || source.status === 'idle')
      .map(({ id, lastScan, errorCode }) => ({ sourceId: id, lastScan, errorCode }));
    return {
      ...summaries,
      ...(await countGaps(pair.directory)),
      fileCount: missing.length + backedUp.length + unchecked.length,
      backupFileCount,
      sidecarOnlyCount: missing.filter((file) => file.backupFile).length,
      mayBeSameShare: mayBeSameShare(pair, lists),
      outdatedScans,
      lastScan: Math.max(...lastScans),
      checkedAt: Date.now(),
    };
  }

  /** Returns the remembered pairs whose sources still exist, the latest first. */
  function getRecentPairs() {
    return settings
      .getSettings()
      .backupPairs.filter((pair) => getSourceIds(pair).every(sources.getSource));
  }

  function rememberPair(pair) {
    const otherPairs = getRecentPairs().filter((other) => toPairId(other) !== toPairId(pair));
    const backupPairs = [pair, ...otherPairs].slice(0, RECENT_PAIR_COUNT);
    return settings.updateSettings({ backupPairs });
  }

  /** Resolves with the other files that have the bytes of `file`, or null while those are unknown. */
  async function getCopies(file, { limit = NO_LIMIT } = {}) {
    const isKnown = file.hash !== null && !file.isLocationRedacted;
    return isKnown ? repository.getCopies(file, limit) : null;
  }

  return {
    checkBackup,
    planCopy: createCopyPlanner({ compareFiles, createHasher, fileOperations, scheduler }),
    planRemoval: createRemovalPlanner({ compareFiles, createDisk, fileOperations, scheduler }),
    getRecentPairs,
    rememberPair,
    getCopies,
  };
}
