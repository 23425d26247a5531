import { CodedError, throwIfCancelled } from '@/core/errors';
import { forEachIndex, splitIntoBatches } from '@/core/slices';
import {
  buildContentReset,
  buildDirectoryUpsert,
  buildFileInsert,
  buildFileUpdate,
  buildVersionUpdate,
  createListingRepository,
  SIDECAR_FIELD_NAMES,
} from '@/database/listingRepository';
import { classifyEntries } from './classifyEntries';
import { buildShiftStatements } from './createShiftDetector';
import { requireFreeSpace } from './indexSpace';

export const LISTING_CONCURRENCY = 4;
const WRITE_BATCH_SIZE = 100;

/** A size or mtime that the provider does not report is no evidence of a change. */
function hasContentChanged(knownFile, { sizeBytes, mtime }) {
  return (
    (sizeBytes !== null && sizeBytes !== knownFile.sizeBytes) ||
    (mtime !== null && mtime !== knownFile.mtime)
  );
}

function hasEntryChanged(knownFile, listedFile) {
  return (
    knownFile.relativeUri !== listedFile.relativeUri ||
    SIDECAR_FIELD_NAMES.some((name) => knownFile[name] !== listedFile[name])
  );
}

/** A computation that returns the differences, and leaves the missing files in `knownFiles`. */
function* compareFiles(listedFiles, knownFiles) {
  const differences = [];
  yield* forEachIndex(listedFiles.length, (index) => {
    const listedFile = listedFiles[index];
    const knownFile = knownFiles.get(listedFile.name) ?? null;
    knownFiles.delete(listedFile.name);
    const isModified = knownFile !== null && hasContentChanged(knownFile, listedFile);
    if (knownFile === null || isModified || hasEntryChanged(knownFile, listedFile)) {
      differences.push({ listedFile, knownFile, isModified, isShifted: false });
    }
  });
  return differences;
}

function buildKnownFileStatements({ listedFile, knownFile, isModified, isShifted }) {
  return [
    ...buildFileUpdate(knownFile.rowId, listedFile),
    ...(isModified ? [buildVersionUpdate(knownFile.rowId, listedFile)] : []),
    ...(isShifted ? buildShiftStatements({ knownFile, listedFile }) : []),
  ];
}

const isNew = ({ knownFile }) => knownFile === null;
const getRowIds = (differences) => differences.flatMap(({ knownFile }) => knownFile?.rowId ?? []);

/** Lists a source and stores its new and changed files. It reports missing ones and removes none. */
export function createDirectoryWalker({
  appStorage,
  database,
  scheduler,
  sources,
  thumbnails,
  userData,
  detectShifts,
  processVisibleFiles,
  writeBatch,
}) {
  const repository = createListingRepository(database);

  /** Rejects with the source's access error, or with LISTING_FAILED while it is reachable. */
  async function listRoot(sourceId) {
    try {
      return await sources.listDirectory(sources.getSource(sourceId).uri);
    } catch (cause) {
      const message = `Cannot list the root of source ${sourceId}`;
      throw await sources.classifyError(
        sourceId,
        new CodedError('LISTING_FAILED', message, { cause }),
      );
    }
  }

  /** Returns null for a subdirectory that fails while the root can still be listed. */
  async function listEntries(directory) {
    if (directory.path === '') {
      return listRoot(directory.sourceId);
    }
    try {
      return await sources.listDirectory(sources.getEntryUri(directory));
    } catch (cause) {
      if (cause.code === 'TIMEOUT') {
        throw new CodedError('LISTING_FAILED', `Cannot list path ${directory.path}`, { cause });
      }
      await listRoot(directory.sourceId);
      return null;
    }
  }

  async function storeDirectories(session, directories, knownDirectories) {
    const changedDirectories = directories.filter(
      ({ path, relativeUri }) => knownDirectories.get(path) !== relativeUri,
    );
    for (const batch of splitIntoBatches(changedDirectories, WRITE_BATCH_SIZE)) {
      await writeBatch(session, batch.map(buildDirectoryUpsert), {
        rowIds: [],
        isStructural: true,
      });
    }
  }

  async function storeDifferences(session, differences) {
    const newFiles = differences.filter(isNew).map(({ listedFile }) => listedFile);
    if (newFiles.length > 0) {
      await requireFreeSpace(appStorage);
    }
    const rowIds = getRowIds(differences);
    const modifiedRowIds = getRowIds(differences.filter(({ isModified }) => isModified));
    const staleThumbnailNames = await repository.getThumbnailNames(modifiedRowIds);
    const statements = [
      ...differences.filter((difference) => !isNew(difference)).flatMap(buildKnownFileStatements),
      ...(newFiles.length > 0 ? [buildFileInsert(...newFiles)] : []),
      ...buildContentReset(modifiedRowIds),
    ];
    const changedFiles = differences
      .filter(({ knownFile, isModified }) => knownFile === null || isModified)
      .map(({ listedFile }) => listedFile);
    await writeBatch(session, statements, {
      rowIds,
      isStructural: true,
      beforeWrite: () => userData.suspendChangedFiles(changedFiles),
    });
    await thumbnails.deleteThumbnails(staleThumbnailNames);
  }

  /** Adds the findings in `directory` to `report` and returns its subdirectories. */
  async function visitDirectory(session, directory, { directoriesByParent, report }) {
    const { sourceId, signal } = session;
    const [entries, knownFiles] = await Promise.all([
      listEntries(directory),
      repository.getKnownFiles(sourceId, directory.path),
    ]);
    if (entries === null) {
      report.unreadablePaths.push(directory.path);
      return [];
    }
    const toRelativeUri = (uri) => sources.toRelativeUri(sourceId, uri);
    const { directories, files, unindexedTotals } = await scheduler.run(
      classifyEntries({ sourceId, directoryPath: directory.path, entries, toRelativeUri }),
      { signal },
    );
    const differences = await scheduler.run(compareFiles(files, knownFiles), { signal });

    const knownDirectories = directoriesByParent.get(directory.path) ?? new Map();
    await storeDirectories(session, directories, knownDirectories);
    for (const batch of splitIntoBatches(differences, WRITE_BATCH_SIZE)) {
      await storeDifferences(session, await detectShifts(session, batch));
    }

    if (unindexedTotals.size > 0 || directory.path === '') {
      report.unindexedTotalsByPath.set(directory.path, Object.fromEntries(unindexedTotals));
    }
    report.listedFileCount += files.length;
    knownFiles.forEach(({ rowId }) => report.missingRowIds.push(rowId));
    directories.forEach(({ path }) => knownDirectories.delete(path));
    knownDirectories.forEach((_, path) => report.missingDirectoryPaths.push(path));
    return directories;
  }

  async function walkSource(session) {
    const { sourceId, signal } = session;
    const report = {
      lastKnownRowId: await repository.getLastRowId(),
      listedFileCount: 0,
      missingRowIds: [],
      missingDirectoryPaths: [],
      unreadablePaths: [],
      unindexedTotalsByPath: new Map(),
    };
    const relativeUri = sources.toRelativeUri(sourceId, sources.getSource(sourceId).uri);
    const queue = [{ sourceId, path: '', relativeUri }];
    const directoriesByParent = await repository.getDirectoriesByParent(sourceId);
    await storeDirectories(session, queue, directoriesByParent.get(null) ?? new Map());

    while (queue.length > 0) {
      await scheduler.waitUntilResumed();
      throwIfCancelled(signal);
      const subdirectories = await Promise.all(
        queue
          .splice(-LISTING_CONCURRENCY)
          .map((directory) => visitDirectory(session, directory, { directoriesByParent, report })),
      );
      subdirectories.flat().forEach((directory) => queue.push(directory));
      // In a later scan, a new file stays unread until it is known not to be a moved one.
      if (sources.getSource(sourceId).lastScan === null) {
        await processVisibleFiles(session);
      }
    }
    return report;
  }

  return { walkSource, listRoot };
}
