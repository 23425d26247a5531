import { CodedError } from '@/core/errors';
import { splitIntoBatches } from '@/core/slices';
import {
  buildDirectoryDelete,
  buildFileDelete,
  createListingRepository,
} from '@/database/listingRepository';
import { buildRedactionReset, buildRetryUpdate } from '@/database/pipelineRepository';
import { createBatchWriter } from './batches';
import { createDirectoryWalker } from './createDirectoryWalker';

const REMOVAL_BATCH_SIZE = 250;

function createEmptyListingError(sourceId) {
  return new CodedError('EMPTY_LISTING', `Source ${sourceId} has indexed files but lists none`);
}

/** The first part of a scan: makes the rows of a source match its directories. */
export function createLister(services, { moveTracker, pipeline }) {
  const { database, sources, thumbnails } = services;
  const repository = createListingRepository(database);
  const walker = createDirectoryWalker(services, { pipeline });
  const writeBatch = createBatchWriter(services);

  /** A provider whose drive is gone can answer with empty listings instead of errors. */
  async function assertListingIsTrustworthy(sourceId, { listedFileCount }) {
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
    await moveTracker.refreshUserHashes();
    for (const batch of splitIntoBatches(missingRowIds, REMOVAL_BATCH_SIZE)) {
      const rowIds = await moveTracker.relinkRows(session, batch);
      const thumbnailNames = await repository.getThumbnailNames(rowIds);
      await writeBatch(session, [buildFileDelete(rowIds)], { rowIds, isStructural: true });
      await thumbnails.deleteThumbnails(thumbnailNames);
    }
  }

  async function removeMissingEntries(session, { missingRowIds, missingDirectoryPaths }) {
    const { sourceId } = session;
    const rowIdGroups = [missingRowIds];
    for (const path of missingDirectoryPaths) {
      rowIdGroups.push(await repository.getRowIdsBelow(sourceId, path));
    }
    // Files go first: after a kill, the directory rows lead the next scan to the remaining ones.
    await removeFiles(session, rowIdGroups.flat());
    await writeBatch(
      session,
      missingDirectoryPaths.map((path) => buildDirectoryDelete(sourceId, path)),
      { rowIds: [], isStructural: true },
    );
  }

  function queueRetries({ sourceId, runWrite }) {
    return runWrite(async () => {
      await database.executeBatch([
        buildRetryUpdate(sourceId),
        ...(sources.hasLocationAccess() ? [buildRedactionReset(sourceId)] : []),
      ]);
      await sources.refreshCounts(sourceId);
    });
  }

  /** `isEmptyConfirmed` is the user's word that the directory holds no photos any more. */
  async function listSource(session, { isEmptyConfirmed }) {
    const report = await walker.walkSource(session);
    if (report.missingRowIds.length > 0 || report.missingDirectoryPaths.length > 0) {
      if (isEmptyConfirmed) {
        await sources.requireReachable(session.sourceId);
      } else {
        await assertListingIsTrustworthy(session.sourceId, report);
      }
      await removeMissingEntries(session, report);
    }
    await queueRetries(session);
    sources.updateSource(session.sourceId, { unreadablePaths: report.unreadablePaths.sort() });
  }

  /** Returns false when the root is empty or cannot be listed. */
  async function hasEntries(sourceId) {
    const [outcome] = await Promise.allSettled([walker.listRoot(sourceId)]);
    return outcome.status === 'fulfilled' && outcome.value.length > 0;
  }

  return { listSource, hasEntries };
}
