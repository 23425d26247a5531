import { CodedError } from '@/core/errors';
import { splitIntoBatches } from '@/core/slices';
import {
  buildDirectoryDelete,
  buildFileDelete,
  createListingRepository,
} from '@/database/listingRepository';
import {
  buildOutdatedMetadataReset,
  buildRedactionReset,
  buildRetryUpdate,
} from '@/database/pipelineRepository';
import {
  buildReindex,
  buildUnreadablePathsUpdate,
  createScanRepository,
} from '@/database/scanRepository';
import { buildUnindexedFilesUpdate } from '@/database/storageRepository';
import { createVisitCache } from './createVisitCache';

const REMOVAL_BATCH_SIZE = 250;
const LOOKUP_BATCH_SIZE = 5000;

/**
 * Returns the state of one listing, which the sessions of a job share. `isEmptyConfirmed`: the user
 * has confirmed that the source no longer holds any photo.
 */
export function createListingState({ isEmptyConfirmed }) {
  return { isEmptyConfirmed, visitCache: createVisitCache(), headerHashes: new Map() };
}

function createEmptyListingError(sourceId) {
  return new CodedError('EMPTY_LISTING', `Source ${sourceId} has indexed files but lists none`);
}

/** The first part of a scan: makes the rows of a source match its directories. */
export function createLister({
  database,
  sources,
  thumbnails,
  detectSwaps,
  followMoves,
  walker,
  writeBatch,
}) {
  const repository = createListingRepository(database);
  const scanRepository = createScanRepository(database);

  /** A provider whose drive is gone can answer with empty listings instead of errors. */
  async function assertSourceNotEmptied(sourceId, { listedFileCount }) {
    await sources.requireReachable(sourceId);
    const wasEmptied =
      listedFileCount === 0
        ? sources.getSource(sourceId).fileCount > 0
        : (await walker.listRoot(sourceId)).length === 0;
    if (wasEmptied) {
      throw createEmptyListingError(sourceId);
    }
  }

  async function removeFiles(session, missingRowIds) {
    for (const rowIds of splitIntoBatches(missingRowIds, REMOVAL_BATCH_SIZE)) {
      const thumbnailNames = await repository.getThumbnailNames(rowIds);
      await writeBatch(session, [buildFileDelete(rowIds)], { rowIds, isStructural: true });
      await thumbnails.deleteThumbnails(thumbnailNames);
    }
  }

  async function removeMissingEntries(session, report, headerHashes) {
    const { missingFilePaths, missingDirectoryPaths, lastKnownRowId } = report;
    const { sourceId } = session;
    // The report has paths, because an earlier session may have given a row another location.
    const rowIdGroups = [];
    for (const paths of splitIntoBatches(missingFilePaths, LOOKUP_BATCH_SIZE)) {
      rowIdGroups.push(await repository.getRowIdsAt(sourceId, paths));
    }
    for (const path of missingDirectoryPaths) {
      rowIdGroups.push(await repository.getRowIdsBelow(sourceId, path));
    }
    const deletedRowIds = await followMoves(session, {
      missingRowIds: rowIdGroups.flat(),
      missingDirectoryPaths,
      lastKnownRowId,
      headerHashes,
    });
    // Files go first: after a kill, the next scan finds the remaining ones by their directory rows.
    await removeFiles(session, deletedRowIds);
    await writeBatch(
      session,
      missingDirectoryPaths.map((path) => buildDirectoryDelete(sourceId, path)),
      { rowIds: [], isStructural: true },
    );
  }

  async function applyReindexRequest(session) {
    if (await scanRepository.isReindexRequested(session.sourceId)) {
      await writeBatch(session, buildReindex(session.sourceId), {
        rowIds: null,
        isStructural: true,
      });
    }
  }

  /** Copies the stored unreadable directories of a source to its `unreadablePaths`. */
  async function loadUnreadablePaths(sourceId) {
    const unreadablePaths = await scanRepository.getUnreadablePaths(sourceId);
    sources.updateSource(sourceId, { unreadablePaths });
  }

  /** Stores what the walk found about directories, and queues the files that must be read again. */
  function finishListing({ sourceId, runWrite }, { unreadablePaths, unindexedTotalsByPath }) {
    return runWrite(async () => {
      await database.executeBatch([
        ...buildUnreadablePathsUpdate(sourceId, unreadablePaths),
        ...buildUnindexedFilesUpdate(sourceId, unindexedTotalsByPath),
        buildRetryUpdate(sourceId),
        buildOutdatedMetadataReset(sourceId),
        ...(sources.hasLocationAccess() ? [buildRedactionReset(sourceId)] : []),
      ]);
      await sources.refreshCounts(sourceId);
      await loadUnreadablePaths(sourceId);
    });
  }

  /** Takes a result of createListingState, and continues from where its last session stopped. */
  async function listSource(session, { isEmptyConfirmed, visitCache, headerHashes }) {
    const report = await walker.walkSource(session, visitCache);
    if (report.missingFilePaths.length > 0 || report.missingDirectoryPaths.length > 0) {
      if (isEmptyConfirmed) {
        await sources.requireReachable(session.sourceId);
      } else {
        await assertSourceNotEmptied(session.sourceId, report);
      }
      await removeMissingEntries(session, report, headerHashes);
    }
    await detectSwaps(session, headerHashes);
    await applyReindexRequest(session);
    await finishListing(session, report);
  }

  return { listSource, loadUnreadablePaths };
}
