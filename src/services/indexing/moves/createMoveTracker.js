import { EVENTS } from '@/core/events';
import { isPathWithin } from '@/core/paths';
import { filterInSlices, forEachBatch, mapInSlices } from '@/core/slices';
import { buildFileDelete, buildFileUpdate } from '@/database/listingRepository';
import { createMoveRepository } from '@/database/moveRepository';
import { matchDirectories, matchFiles } from './matchMoves';
import { readCachedHeaderHash, toHeaderKey } from './readCachedHeaderHash';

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

  async function loadInBatches({ signal }, rowIds, loadBatch) {
    const rows = [];
    await forEachBatch(rowIds, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      rows.push(...(await loadBatch(batch)));
    });
    return rows;
  }

  /**
   * Returns the new and changed files that have the size and mtime of a missing one. An unreadable
   * file matches nothing; the pipeline reports its error afterwards.
   */
  async function loadCandidates(session, missingRowIds, headerHashes) {
    const reading = { headerHashes, readHeaderHash, signal: session.signal };
    const addHeaderHash = async (file) => ({
      ...file,
      headerHash: await readCachedHeaderHash(file, reading),
    });
    const rowIds = await repository.getCandidateRowIds(session.sourceId, missingRowIds);
    return loadInBatches(session, rowIds, async (batch) =>
      Promise.all((await repository.getListedFiles(batch)).map(addHeaderHash)),
    );
  }

  /** Gives each missing row the location of its candidate, so that it keeps its thumbnail. */
  async function relinkRows(session, moves, headerHashes) {
    const replacedRowIds = moves.map(({ to }) => to.rowId);
    await writeBatch(
      session,
      [
        buildFileDelete(replacedRowIds),
        ...moves.flatMap(({ from, to }) => buildFileUpdate(from.rowId, to)),
      ],
      {
        rowIds: [...moves.map(({ from }) => from.rowId), ...replacedRowIds],
        isStructural: true,
        // Under the same lock, so that no file operation finds a row without its user data.
        afterWrite: () =>
          userData.moveEntries(
            moves.map(({ from, to }) => ({ from: toLocation(from), to: toLocation(to) })),
          ),
      },
    );
    moves.forEach(({ from, to }) => headerHashes.set(toHeaderKey(from), to.headerHash));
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
   * the row ids that remain missing. Rows above `lastKnownRowId` were added by this session.
   */
  async function followMoves(
    session,
    { missingRowIds, missingDirectoryPaths, lastKnownRowId, headerHashes },
  ) {
    const { sourceId, signal, runWrite } = session;
    const batching = { batchSize: BATCH_SIZE, scheduler, signal };
    const missingFiles = await loadInBatches(session, missingRowIds, repository.getFingerprints);
    const candidates = await loadCandidates(session, missingRowIds, headerHashes);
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
    await forEachBatch(moves, batching, (batch) => relinkRows(session, batch, headerHashes));
    for (const { from, to } of directoryMoves) {
      await runWrite(() => userData.moveEntries([{ from, to, isDirectory: true }]));
      events.emit(EVENTS.directoryMoved, { from, to });
    }

    const movedRowIds = new Set(await mapInSlices(scheduler, moves, ({ from }) => from.rowId));
    return filterInSlices(scheduler, missingRowIds, (rowId) => !movedRowIds.has(rowId));
  }

  return { followMoves };
}
