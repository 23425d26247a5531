import pLimit from 'p-limit';
import { CodedError, throwIfCancelled } from '@/core/errors';
import { joinPath } from '@/core/paths';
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
import { createWalk, UNREADABLE_VISIT } from './createWalk';
import { requireFreeSpace } from './indexSpace';

export const LISTING_CONCURRENCY = 4;
/** The rows of a batch are in memory together, and the next batch waits for its slowest listing. */
const DIRECTORY_BATCH_SIZE = 128;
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

/**
 * A computation that returns the result of classifyEntries for `listing`, with the `differences`
 * from `knownFiles` and the `missingFilePaths`. It deletes the listed files from `knownFiles`.
 */
function* compareEntries(listing, knownFiles) {
  const { directories, files, unindexedTotals } = yield* classifyEntries(listing);
  const differences = [];
  yield* forEachIndex(files.length, (index) => {
    const listedFile = files[index];
    const knownFile = knownFiles.get(listedFile.name) ?? null;
    knownFiles.delete(listedFile.name);
    const isModified = knownFile !== null && hasContentChanged(knownFile, listedFile);
    if (knownFile === null || isModified || hasEntryChanged(knownFile, listedFile)) {
      differences.push({ listedFile, knownFile, isModified, isShifted: false });
    }
  });
  const missingFilePaths = [];
  for (const name of knownFiles.keys()) {
    missingFilePaths.push(joinPath(listing.directoryPath, name));
    yield;
  }
  return { directories, files, unindexedTotals, differences, missingFilePaths };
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
    // Even with no rows, each statement on table files compiles its triggers.
    const hasModifiedFiles = modifiedRowIds.length > 0;
    const staleThumbnailNames = hasModifiedFiles
      ? await repository.getThumbnailNames(modifiedRowIds)
      : [];
    const statements = [
      ...differences.filter((difference) => !isNew(difference)).flatMap(buildKnownFileStatements),
      ...(newFiles.length > 0 ? [buildFileInsert(...newFiles)] : []),
      ...(hasModifiedFiles ? buildContentReset(modifiedRowIds) : []),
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

  /** Stores the new and changed entries of `directory`, and returns its Visit. */
  async function visitDirectory(session, directory, { knownFiles, knownDirectories }) {
    const { sourceId, signal } = session;
    const entries = await listEntries(directory);
    if (entries === null) {
      return UNREADABLE_VISIT;
    }
    const toRelativeUri = (uri) => sources.toRelativeUri(sourceId, uri);
    const listing = { sourceId, directoryPath: directory.path, entries, toRelativeUri };
    const { directories, files, unindexedTotals, differences, missingFilePaths } =
      await scheduler.run(compareEntries(listing, knownFiles), { signal });

    await storeDirectories(session, directories, knownDirectories);
    for (const batch of splitIntoBatches(differences, WRITE_BATCH_SIZE)) {
      await storeDifferences(session, await detectShifts(session, batch));
    }

    const subdirectoriesByPath = new Map(directories.map((child) => [child.path, child]));
    const hasTotals = unindexedTotals.size > 0 || directory.path === '';
    return {
      isUnreadable: false,
      subdirectoriesByPath,
      listedFileCount: files.length,
      missingFilePaths,
      missingDirectoryPaths: [...knownDirectories.keys()].filter(
        (path) => !subdirectoriesByPath.has(path),
      ),
      unindexedTotals: hasTotals ? Object.fromEntries(unindexedTotals) : null,
    };
  }

  async function visitDirectories(session, directories, { directoriesByParent, walk }) {
    const { sourceId, signal } = session;
    const paths = directories.map(({ path }) => path);
    const filesByDirectory = await repository.getKnownFilesByDirectory(sourceId, paths);

    async function addVisit(directory) {
      throwIfCancelled(signal);
      const visit = await visitDirectory(session, directory, {
        knownFiles: filesByDirectory.get(directory.path),
        knownDirectories: directoriesByParent.get(directory.path) ?? new Map(),
      });
      // A listing that overlapped a file operation can show half of it.
      throwIfCancelled(signal);
      walk.addVisit(directory, visit);
    }

    const limit = pLimit(LISTING_CONCURRENCY);
    await Promise.all(directories.map((directory) => limit(addVisit, directory)));
  }

  /** Lists the directories that have no visit in `visitCache`, and returns a report on all. */
  async function walkSource(session, visitCache) {
    const { sourceId, signal } = session;
    const { uri, lastScan } = sources.getSource(sourceId);
    const root = { sourceId, path: '', relativeUri: sources.toRelativeUri(sourceId, uri) };
    const lastKnownRowId = await repository.getLastRowId();
    const directoriesByParent = await repository.getDirectoriesByParent(sourceId);
    await storeDirectories(session, [root], directoriesByParent.get(null) ?? new Map());

    // A first scan shows its first files early. In a later one, a new file stays unread until it is
    // known not to be a moved one.
    const isFirstScan = lastScan === null;
    const batchSize = isFirstScan ? LISTING_CONCURRENCY : DIRECTORY_BATCH_SIZE;
    const walk = createWalk(root, visitCache);
    while (!walk.isComplete()) {
      await scheduler.waitUntilResumed();
      const directories = await scheduler.run(walk.takeDirectories(batchSize), { signal });
      await visitDirectories(session, directories, { directoriesByParent, walk });
      if (isFirstScan) {
        await processVisibleFiles(session);
      }
    }
    return { ...walk.report, lastKnownRowId };
  }

  return { walkSource, listRoot };
}
