import { loadInPages } from '@/core/concurrency';
import { getBaseName } from '@/core/paths';
import { NO_RATING } from '@/core/ratings';
import { forEachBatch, forEachInSlices, mapInSlices, scaleOptions } from '@/core/slices';
import { hasRawExtension } from '@/formats/mediaTypes';
import { getSibling, toLocation } from '@/services/fileOperations/locations';
import { createRowChecker } from './createRowChecker';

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
export function createPairSplitter({
  createDisk,
  fileOperations,
  files,
  repository,
  scheduler,
  userData,
}) {
  /** Resolves with the files of pairs in `rowIds`, and which are undamaged and on the disk as indexed. */
  async function inspectPairFiles(rowIds, options = {}) {
    const checkRow = createRowChecker(createDisk({ listingCache: options.listingCache }));
    const intactFilesByRowId = new Map();
    async function loadPage(pageRowIds) {
      const pageFiles = await repository.getPairFiles(pageRowIds);
      for (const file of pageFiles) {
        if (file.indexState !== 'failed' && (await checkRow(file)) === 'present') {
          intactFilesByRowId.set(file.rowId, file);
        }
      }
      return pageFiles;
    }
    return { pairFiles: await loadInPages(rowIds, loadPage, options), intactFilesByRowId };
  }

  /**
   * Resolves with `{ name, counterpartsByRowId }` for each part of the pairs that are whole. A file
   * whose counterpart is damaged, changed or gone is in no part, because it may be the only picture.
   */
  async function splitIntoParts({ pairFiles, intactFilesByRowId }) {
    const parts = PART_NAMES.map((name) => ({ name, counterpartsByRowId: new Map() }));
    await forEachInSlices(scheduler, pairFiles, (file) => {
      const counterpart = file.pairedFiles
        .map(({ rowId }) => intactFilesByRowId.get(rowId))
        .find((other) => other && isCounterpart(file, other));
      if (counterpart) {
        const { path, sizeBytes, mtime } = counterpart;
        const part = parts[PART_NAMES.indexOf(getPartName(file))];
        part?.counterpartsByRowId.set(file.rowId, { name: getBaseName(path), sizeBytes, mtime });
      }
    });
    return parts;
  }

  /** Resolves with the names of the parts that `rowIds` has. One intact pair of each kind has them all. */
  async function findPairPartNames(rowIds, options) {
    const sampleRowIds = await repository.getSamplePairRowIds(rowIds);
    const sample = await inspectPairFiles(sampleRowIds, { ...options, onProgress: undefined });
    const isSampleIntact = sample.intactFilesByRowId.size === sampleRowIds.length;
    const parts = await splitIntoParts(
      isSampleIntact ? sample : await inspectPairFiles(rowIds, options),
    );
    return parts.filter((part) => part.counterpartsByRowId.size > 0).map(({ name }) => name);
  }

  /** Plans the delete of one part of the pairs. Each file goes only while its counterpart is there. */
  async function planPartDelete(rowIds, partName, options = {}) {
    const parts = await splitIntoParts(
      await inspectPairFiles(rowIds, scaleOptions(options, 0, 0.4)),
    );
    const { counterpartsByRowId } = parts.find(({ name }) => name === partName);
    const partRowIds = [...counterpartsByRowId.keys()];
    const plan = await fileOperations.planDelete(partRowIds, scaleOptions(options, 0.4, 1));
    const addCounterpart = (item) => ({
      ...item,
      counterpart: counterpartsByRowId.get(item.rowId),
    });
    return { ...plan, items: await mapInSlices(scheduler, plan.items, addCounterpart) };
  }

  /** Stores a pair's rating as the user's where one of `keptRowIds` alone would show another. */
  async function preserveRatings(keptRowIds, options) {
    const ratingsByRowId = new Map();
    await forEachBatch(
      keptRowIds,
      { ...options, batchSize: BATCH_SIZE, scheduler },
      async (batch) => {
        for (const file of await files.getFiles(batch)) {
          if ((file.userRating ?? file.rating ?? NO_RATING) !== file.tileRating) {
            ratingsByRowId.set(file.rowId, file.tileRating);
          }
        }
      },
    );
    await userData.changeValues({
      name: 'userRating',
      rowIds: [...ratingsByRowId.keys()],
      getValue: ({ rowId, value }) => ratingsByRowId.get(rowId) ?? value,
    });
  }

  /** A tag, a rating or a favorite slot may be on one half alone, so the files that stay take it. */
  async function preservePairData(plan, options) {
    const deletedRowIds = new Set();
    await forEachInSlices(scheduler, plan.items, ({ rowId }) => rowId && deletedRowIds.add(rowId));
    const pairFiles = await loadInPages(
      [...deletedRowIds],
      repository.getPairFiles,
      scaleOptions(options, 0, 0.2),
    );
    const keptRowIds = new Set();
    const transfers = [];
    await forEachInSlices(scheduler, pairFiles, (file) => {
      for (const keptFile of file.pairedFiles.filter(({ rowId }) => !deletedRowIds.has(rowId))) {
        keptRowIds.add(keptFile.rowId);
        transfers.push({ from: toLocation(file), to: getSibling(file, keptFile.name) });
      }
    });
    await preserveRatings([...keptRowIds], scaleOptions(options, 0.2, 0.5));
    await forEachBatch(
      transfers,
      { ...scaleOptions(options, 0.5, 1), batchSize: BATCH_SIZE, scheduler },
      userData.mergeIntoKeptFiles,
    );
  }

  return { findPairPartNames, planPartDelete, preservePairData };
}
