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

const REMOVAL_BATCH_SIZE = 250;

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

  async function removeMissingEntries(session, report) {
    const { missingRowIds, missingDirectoryPaths, lastKnownRowId } = report;
    const { sourceId } = session;
    const rowIdGroups = [missingRowIds];
    for (const path of missingDirectoryPaths) {
      rowIdGroups.push(await repository.getRowIdsBelow(sourceId, path));
    }
    const deletedRowIds = await followMoves(session, {
      missingRowIds: rowIdGroups.flat(),
      missingDirectoryPaths,
      lastKnownRowId,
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

  /** `isEmptyConfirmed`: the user has confirmed that the directory no longer holds any photo. */
  async function listSource(session, { isEmptyConfirmed }) {
    const report = await walker.walkSource(session);
    if (report.missingRowIds.length > 0 || report.missingDirectoryPaths.length > 0) {
      if (isEmptyConfirmed) {
        await sources.requireReachable(session.sourceId);
      } else {
        await assertSourceNotEmptied(session.sourceId, report);
      }
      await removeMissingEntries(session, report);
    }
    await detectSwaps(session);
    await applyReindexRequest(session);
    await finishListing(session, report);
  }

  return { listSource, loadUnreadablePaths };
}
