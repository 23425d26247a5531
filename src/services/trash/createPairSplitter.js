import { forEachBatch } from '@/core/slices';
import { hasRawExtension } from '@/formats/mediaTypes';
import { getSibling, toLocation } from '@/services/fileOperations/locations';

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

/** What a delete needs in order to remove one half of a RAW+JPEG pair or a Live Photo. */
export function createPairSplitter({ files, scheduler, userData }) {
  function forEachFile(rowIds, signal, visit) {
    return forEachBatch(rowIds, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) =>
      (await files.getFiles(batch)).forEach(visit),
    );
  }

  /** Resolves with `{ name, rowIds }` for each part of the pairs that are whole in `rowIds`. */
  async function findPairParts(rowIds, { signal } = {}) {
    const selectedRowIds = new Set(rowIds);
    const parts = PART_NAMES.map((name) => ({ name, rowIds: [] }));
    await forEachFile(rowIds, signal, (file) => {
      if (file.pairedFiles.some((other) => selectedRowIds.has(other.rowId))) {
        parts.find(({ name }) => name === getPartName(file))?.rowIds.push(file.rowId);
      }
    });
    return parts.filter((part) => part.rowIds.length > 0);
  }

  /** A tag or a favorite slot may be stored on one half alone, so a half that stays takes them. */
  async function preservePairData(plan) {
    const deletedRowIds = new Set(plan.items.flatMap((item) => item.rowId ?? []));
    const transfers = [];
    await forEachFile([...deletedRowIds], undefined, (file) => {
      const keptFile = file.pairedFiles.find((other) => !deletedRowIds.has(other.rowId));
      if (keptFile) {
        transfers.push({ from: toLocation(file), to: getSibling(file, keptFile.name) });
      }
    });
    await forEachBatch(
      transfers,
      { batchSize: BATCH_SIZE, scheduler },
      userData.mergeIntoKeptFiles,
    );
  }

  return { findPairParts, preservePairData };
}
