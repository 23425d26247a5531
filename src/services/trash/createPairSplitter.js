import { NO_RATING } from '@/core/ratings';
import { forEachBatch, forEachInSlices } from '@/core/slices';
import { hasRawExtension } from '@/formats/mediaTypes';
import { getSibling, toLocation } from '@/services/fileOperations/locations';
import { isRowCurrent } from './createCopyFinder';

const BATCH_SIZE = 250;

/** The parts of pairs that can be deleted alone. A RAW file's rendering counts as its JPEG. */
const PART_NAMES = ['raw', 'jpeg', 'video'];

function getPartName({ name, mediaType, pairedFiles }) {
  if (mediaType === 'video') {
    return 'video';
  }
  if (hasRawExtension(name)) {
    return 'raw';
  }
  return pairedFiles.some((other) => hasRawExtension(other.name)) ? 'jpeg' : null;
}

/** Returns whether `other`, a file of the same pair, shows the picture once `file` is deleted. */
function isCounterpart(file, other) {
  return file.mediaType === 'video'
    ? other.mediaType === 'image'
    : other.mediaType === 'image' && hasRawExtension(other.name) !== hasRawExtension(file.name);
}

/** What a delete needs in order to remove one half of a RAW+JPEG pair or a Live Photo. */
export function createPairSplitter({ createDisk, files, repository, scheduler, userData }) {
  async function loadPairFiles(rowIds, signal) {
    const pairFiles = [];
    await forEachBatch(rowIds, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) =>
      pairFiles.push(...(await repository.getPairFiles(Array.from(batch)))),
    );
    return pairFiles;
  }

  /** Resolves with the row ids of the `pairFiles` that are undamaged and on the disk as indexed. */
  async function findIntactRowIds(pairFiles, { listingCache, signal }) {
    const disk = createDisk({ listingCache });
    const unreadableSourceIds = new Set();
    const intactRowIds = new Set();
    await forEachBatch(pairFiles, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      for (const file of batch) {
        if (file.indexState === 'failed' || unreadableSourceIds.has(file.sourceId)) {
          continue;
        }
        const [outcome] = await Promise.allSettled([disk.findEntry(file)]);
        if (outcome.status === 'rejected') {
          unreadableSourceIds.add(file.sourceId);
        } else if (isRowCurrent(file, outcome.value)) {
          intactRowIds.add(file.rowId);
        }
      }
    });
    return intactRowIds;
  }

  /**
   * Resolves with `{ name, rowIds }` for each part of the pairs that are whole in `rowIds`. A file
   * whose counterpart is damaged, changed or gone is in no part, because it may be the only picture.
   */
  async function findPairParts(rowIds, { listingCache, signal } = {}) {
    const pairFiles = await loadPairFiles(rowIds, signal);
    const intactRowIds = await findIntactRowIds(pairFiles, { listingCache, signal });
    const hasCounterpart = (file) =>
      file.pairedFiles.some((other) => isCounterpart(file, other) && intactRowIds.has(other.rowId));
    const parts = PART_NAMES.map((name) => ({ name, rowIds: [] }));
    await forEachInSlices(scheduler, pairFiles, (file) => {
      if (hasCounterpart(file)) {
        parts[PART_NAMES.indexOf(getPartName(file))]?.rowIds.push(file.rowId);
      }
    });
    return parts.filter((part) => part.rowIds.length > 0);
  }

  /** Stores a pair's rating as the user's where one of `keptRowIds` alone would show another. */
  async function preserveRatings(keptRowIds) {
    const ratingsByRowId = new Map();
    await forEachBatch(keptRowIds, { batchSize: BATCH_SIZE, scheduler }, async (batch) => {
      for (const file of await files.getFiles(batch)) {
        if ((file.userRating ?? file.rating ?? NO_RATING) !== file.tileRating) {
          ratingsByRowId.set(file.rowId, file.tileRating);
        }
      }
    });
    await userData.changeValues({
      name: 'userRating',
      rowIds: [...ratingsByRowId.keys()],
      getValue: ({ rowId, userRating }) => ratingsByRowId.get(rowId) ?? userRating,
    });
  }

  /** A tag, a rating or a favorite slot may be on one half alone, so the files that stay take it. */
  async function preservePairData(plan) {
    const deletedRowIds = new Set(plan.items.flatMap((item) => item.rowId ?? []));
    const keptRowIds = new Set();
    const transfers = [];
    await forEachInSlices(scheduler, await loadPairFiles([...deletedRowIds]), (file) => {
      for (const keptFile of file.pairedFiles.filter(({ rowId }) => !deletedRowIds.has(rowId))) {
        keptRowIds.add(keptFile.rowId);
        transfers.push({ from: toLocation(file), to: getSibling(file, keptFile.name) });
      }
    });
    await preserveRatings([...keptRowIds]);
    await forEachBatch(
      transfers,
      { batchSize: BATCH_SIZE, scheduler },
      userData.mergeIntoKeptFiles,
    );
  }

  return { findPairParts, preservePairData };
}
