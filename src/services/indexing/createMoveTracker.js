import { isPathWithin } from '@/core/paths';
import {
  buildFileDelete,
  buildFileUpdate,
  createListingRepository,
} from '@/database/listingRepository';
import { createPipelineRepository } from '@/database/pipelineRepository';
import { createBatchWriter } from './batches';

const toLocation = ({ sourceId, path }) => ({ sourceId, path });
const toFingerprint = ({ sizeBytes, mtime, headerHash }) => `${sizeBytes}:${mtime}:${headerHash}`;

/** Maps each key to its item, or to null when several items share it. */
function indexUniquely(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    itemsByKey.set(key, itemsByKey.has(key) ? null : item);
  }
  return itemsByKey;
}

/** Pairs files that are unique by fingerprint, or else by fingerprint and name. */
function matchFiles(missingFiles, candidates) {
  const matches = new Map();
  for (const getKey of [toFingerprint, (file) => `${toFingerprint(file)}/${file.name}`]) {
    const candidatesByKey = indexUniquely(candidates, getKey);
    indexUniquely(missingFiles, getKey).forEach((file, key) => {
      if (file && candidatesByKey.get(key)) {
        matches.set(file, candidatesByKey.get(key));
      }
    });
  }
  return Array.from(matches, ([from, to]) => ({ from, to }));
}

/** Follows the files that another app moved or renamed. */
export function createMoveTracker(services, { mediaReader, limitReads }) {
  const { database, favorites, sources, tags } = services;
  const listingRepository = createListingRepository(database);
  const pipelineRepository = createPipelineRepository(database);
  const writeBatch = createBatchWriter(services);

  async function refreshUserHashes() {
    await tags.refreshHashes();
    await favorites.refreshHashes();
  }

  async function moveUserData(pairs) {
    if (pairs.length > 0) {
      await tags.moveFileTags(pairs);
      await favorites.moveTargets(pairs);
    }
  }

  /** An unreadable candidate matches nothing; the pipeline reports its error afterwards. */
  async function addHeaderHashes(candidates) {
    const outcomes = await Promise.allSettled(
      candidates.map((candidate) =>
        limitReads(() => mediaReader.readHeaderHash(sources.getEntryUri(candidate))),
      ),
    );
    return candidates.map((file, index) => ({ ...file, headerHash: outcomes[index].value }));
  }

  /**
   * Gives each of `missingRowIds` the location of the one new file with its size, mtime and
   * headerHash, so that it keeps its row. Returns the row ids that are still missing.
   */
  async function relinkRows(session, missingRowIds) {
    const candidates = await listingRepository.getMoveCandidates(session.sourceId, missingRowIds);
    const missingFiles = await listingRepository.getFingerprints(missingRowIds);
    const moves = matchFiles(missingFiles, await addHeaderHashes(candidates));
    if (moves.length === 0) {
      return missingRowIds;
    }

    const movedRowIds = moves.map(({ from }) => from.rowId);
    const replacedRowIds = moves.map(({ to }) => to.rowId);
    await session.runWrite(() =>
      moveUserData(moves.map(({ from, to }) => ({ from: toLocation(from), to: toLocation(to) }))),
    );
    await writeBatch(
      session,
      [
        buildFileDelete(replacedRowIds),
        ...moves.flatMap(({ from, to }) => buildFileUpdate(from.rowId, to)),
      ],
      { rowIds: [...movedRowIds, ...replacedRowIds], isStructural: true },
    );
    const movedRowIdSet = new Set(movedRowIds);
    return missingRowIds.filter((rowId) => !movedRowIdSet.has(rowId));
  }

  /** Moves the tags and favorites of a vanished file to the one new file that has its SHA-256. */
  async function reattachOrphans(sourceId) {
    const finishedScans = await pipelineRepository.getFinishedScans();
    const lastKnownRowId = finishedScans.get(sourceId) ?? 0;
    // A file whose directory has not been listed since the index was cleared has not vanished.
    const hasVanished = (orphan) =>
      (orphan.sourceId === sourceId || finishedScans.has(orphan.sourceId)) &&
      !sources
        .getSource(orphan.sourceId)
        ?.unreadablePaths.some((path) => isPathWithin(orphan.path, path));

    const orphans = [...(await tags.getOrphans()), ...(await favorites.getOrphans())];
    const pairs = [];
    for (const orphan of orphans.filter(hasVanished)) {
      const matches = (
        await pipelineRepository.findFilesByHash(orphan.hash, lastKnownRowId)
      ).filter((match) => match.sourceId === sourceId || orphan.sourceId === sourceId);
      if (matches.length === 1) {
        pairs.push({ from: toLocation(orphan), to: matches[0] });
      }
    }
    await moveUserData(pairs);
  }

  return { refreshUserHashes, relinkRows, reattachOrphans };
}
