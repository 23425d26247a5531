import { EVENTS } from '@/core/events';
import { isPathWithin } from '@/core/paths';
import { filterInSlices, forEachBatch, mapInSlices } from '@/core/slices';
import { buildFileDelete, buildFileUpdate } from '@/database/listingRepository';
import { createMoveRepository } from '@/database/moveRepository';
import { matchDirectories, matchFiles, toVersionKey } from './matchMoves';

const BATCH_SIZE = 250;

const toLocation = ({ sourceId, path }) => ({ sourceId, path });

/** Follows the files and directories that another app moved or renamed within a source. */
export function createMoveTracker({
  database,
  events,
  scheduler,
  userData,
  readHeaderHash,
  writeBatch,
}) {
  const repository = createMoveRepository(database);
  // By source. A session that is cancelled during the reads leaves its results to the next one.
  const headerHashCaches = new Map();

  async function loadInBatches({ signal }, rowIds, loadBatch) {
    const rows = [];
    await forEachBatch(rowIds, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      rows.push(...(await loadBatch(batch)));
    });
    return rows;
  }

  /** An unreadable file matches nothing; the pipeline reports its error afterwards. */
  async function addHeaderHash(file, cache) {
    const key = `${file.rowId}:${toVersionKey(file)}`;
    if (!cache.has(key)) {
      const [outcome] = await Promise.allSettled([readHeaderHash(file)]);
      cache.set(key, outcome.value ?? null);
    }
    return { ...file, headerHash: cache.get(key) };
  }

  /** Returns the new and changed files that have the size and mtime of a missing one. */
  async function loadCandidates(session, missingRowIds) {
    const { sourceId } = session;
    const cache = headerHashCaches.get(sourceId) ?? new Map();
    headerHashCaches.set(sourceId, cache);
    const rowIds = await repository.getCandidateRowIds(sourceId, missingRowIds);
    const candidates = await loadInBatches(session, rowIds, async (batch) => {
      const files = await repository.getListedFiles(batch);
      return Promise.all(files.map((file) => addHeaderHash(file, cache)));
    });
    headerHashCaches.delete(sourceId);
    return candidates;
  }

  /** Gives each missing row the location of its candidate, so that it keeps its thumbnail. */
  async function relinkRows(session, moves) {
    const replacedRowIds = moves.map(({ to }) => to.rowId);
    await writeBatch(
      session,
      [
        buildFileDelete(replacedRowIds),
        ...moves.flatMap(({ from, to }) => buildFileUpdate(from.rowId, to)),
      ],
      { rowIds: [...moves.map(({ from }) => from.rowId), ...replacedRowIds], isStructural: true },
    );
    await session.runWrite(() =>
      userData.moveEntries(
        moves.map(({ from, to }) => ({ from: toLocation(from), to: toLocation(to) })),
      ),
    );
  }

  /** Returns the missing directories, after those within them that have a slot or a rule. */
  async function listVanishedDirectories(sourceId, missingPaths) {
    const nestedDirectories = (await userData.getTrackedDirectories()).filter(
      (directory) =>
        directory.sourceId === sourceId &&
        missingPaths.some((path) => path !== directory.path && isPathWithin(directory.path, path)),
    );
    return [
      ...nestedDirectories.sort((left, right) => right.path.length - left.path.length),
      ...missingPaths.map((path) => ({ sourceId, path })),
    ];
  }

  /**
   * Moves the rows and user data of what a listing found missing to where it is now, and returns
   * the row ids that remain missing. Rows above `lastKnownRowId` were added by that listing.
   */
  async function followMoves(
    session,
    { missingRowIds, missingDirectoryPaths, lastKnownRowId = Infinity },
  ) {
    const { sourceId, signal, runWrite } = session;
    const batching = { batchSize: BATCH_SIZE, scheduler, signal };
    const missingFiles = await loadInBatches(session, missingRowIds, repository.getFingerprints);
    const candidates = await loadCandidates(session, missingRowIds);
    const moves = await scheduler.run(matchFiles(missingFiles, candidates, lastKnownRowId), {
      signal,
    });
    const directories = await listVanishedDirectories(sourceId, missingDirectoryPaths);
    const directoryMoves = await scheduler.run(matchDirectories(directories, missingFiles, moves), {
      signal,
    });

    // These come first, so that the end of a scan completes what an interruption leaves undone.
    await runWrite(() => userData.sampleDirectories());
    await forEachBatch(missingFiles, batching, (batch) =>
      runWrite(() => userData.suspendMissingFiles(batch.map(toLocation))),
    );
    await forEachBatch(moves, batching, (batch) => relinkRows(session, batch));
    for (const { from, to } of directoryMoves) {
      await runWrite(() => userData.moveEntries([{ from, to, isDirectory: true }]));
      events.emit(EVENTS.directoryMoved, { from, to });
    }

    const movedRowIds = new Set(await mapInSlices(scheduler, moves, ({ from }) => from.rowId));
    return filterInSlices(scheduler, missingRowIds, (rowId) => !movedRowIds.has(rowId));
  }

  return { followMoves };
}
