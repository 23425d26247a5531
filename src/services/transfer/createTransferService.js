import { Mutex } from 'async-mutex';
import { CodedError, throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import { forEachBatch, scaleOnProgress } from '@/core/slices';
import { getTransferTimeout } from '@/core/timeouts';
import { toWallClock } from '@/core/wallClock';
import {
  buildEntryDelete,
  buildPhotoMerge,
  createTransferRepository,
} from '@/database/transferRepository';
import { concatenateBytes } from '@/formats/bytes';
import { createEntryMatcher } from './createEntryMatcher';
import { createExporter } from './createExporter';
import { checkExportHeader, formatExport, parseExport } from './exportFormat';
import { storeEntries } from './storeEntries';

const BATCH_SIZE = 2000;
const HEADER_BYTES = 256;
const READ_CHUNK_BYTES = 2 ** 20;

/** The progress of an export when its bytes are built. */
const BUILT_PROGRESS = 0.75;
/** The progress of an import when its file is checked, and when its entries are stored. */
const CHECKED_PROGRESS = 0.35;
const STORED_PROGRESS = 0.45;

/** Export and Import of user data: docs/transfer.md. */
export function createTransferService({
  appStorage,
  database,
  duplicates,
  events,
  files,
  fileSystem,
  hasher,
  indexing,
  scheduler,
  sharing,
  sources,
  userData,
}) {
  const repository = createTransferRepository(database);
  const parts = { database, repository, scheduler, sources };
  const collectEntries = createExporter({ ...parts, duplicates, indexing, userData });
  const matcher = createEntryMatcher({ ...parts, files });
  const mutex = new Mutex();

  /** Resolves with the `fileName` and `bytes` of an export. */
  async function buildExport({ signal, onProgress } = {}) {
    const entries = await collectEntries({ signal, onProgress });
    if (entries.photoTexts.length === 0 && entries.directoryTexts.length === 0) {
      throw new CodedError('NOTHING_TO_EXPORT', 'There is no user data');
    }
    const [day] = toWallClock(Date.now()).split('T');
    const bytes = await formatExport({ hasher, scheduler }, entries, { signal });
    return { fileName: `proofsheet-${day}.json`, bytes };
  }

  /** Writes an export to the cache, and resolves with its URI for shareExport. */
  async function stageExport({ signal, onProgress } = {}) {
    const { fileName, bytes } = await buildExport({
      signal,
      onProgress: scaleOnProgress(onProgress, 0, BUILT_PROGRESS),
    });
    const uri = await sharing.stageBytes(fileName, bytes, {
      onProgress: scaleOnProgress(onProgress, BUILT_PROGRESS, 1),
    });
    throwIfCancelled(signal);
    return uri;
  }

  /** A slot that is in use stays, and so does the slot that the target has already. */
  async function fillSlot(slot, targetType, { sourceId, path }) {
    const targetId = toFileId({ sourceId, path });
    const isTaken = (favorite) => favorite.slot === slot || favorite.targetId === targetId;
    if (slot !== undefined && !userData.getFavorites().some(isTaken)) {
      await userData.assignSlot(slot, { targetType, sourceId, path });
    }
  }

  /** An entry is deleted last, and every step before that can be repeated. */
  async function applyPhotos(entryIds, commitBatch) {
    const matches = await matcher.matchPhotos(await repository.getEntries(entryIds));
    for (const { photo, file } of matches.filter((match) => match.photo.slot !== undefined)) {
      await fillSlot(photo.slot, 'file', file);
    }
    if (matches.length > 0) {
      await commitBatch([
        ...buildPhotoMerge(matches.map(({ photo, file }) => ({ photo, rowId: file.rowId }))),
        buildEntryDelete(matches.map(({ entryId }) => entryId)),
      ]);
    }
  }

  /** Where several directories fit equally, each is protected. */
  async function applyDirectory({ entryId, entry }) {
    const locations = await matcher.matchDirectory(entry);
    if (locations.length > 0) {
      for (const location of entry.isProtected ? locations : []) {
        await duplicates.addDirectoryRule({ ...location, kind: 'protected' });
      }
      await fillSlot(entry.slot, 'directory', locations[0]);
      await database.executeBatch([buildEntryDelete([entryId])]);
    }
  }

  async function applyEntries(onProgress) {
    const directoryIds = (await repository.getEntryIdGroups('directory')).flat();
    // The entries of identical files are paired with those files together, so they share a batch.
    const photoIdGroups = await repository.getEntryIdGroups('photo');
    if (directoryIds.length === 0 && photoIdGroups.length === 0) {
      return;
    }
    try {
      for (const row of await repository.getEntries(directoryIds)) {
        await applyDirectory(row);
      }
      const options = { batchSize: BATCH_SIZE, scheduler, onProgress };
      await userData.runBulkChange((commitBatch) =>
        forEachBatch(photoIdGroups, options, (groups) => applyPhotos(groups.flat(), commitBatch)),
      );
    } finally {
      events.emit(EVENTS.importedEntriesChanged);
      events.emit(EVENTS.tagsChanged);
    }
  }

  async function readInChunks(uri) {
    const chunks = [];
    do {
      const position = chunks.length * READ_CHUNK_BYTES;
      chunks.push(await fileSystem.readRange(uri, position, READ_CHUNK_BYTES));
    } while (chunks.at(-1).length === READ_CHUNK_BYTES);
    return concatenateBytes(chunks);
  }

  /** Another kind of file is refused by its first bytes, however large it is. */
  async function readExport(uri) {
    const readHeader = fileSystem.readRange(uri, 0, HEADER_BYTES);
    checkExportHeader(await scheduler.withTimeout(readHeader, getTransferTimeout(0)));
    const copyUri = `${appStorage.cacheDirectoryUri}/import.json`;
    try {
      await appStorage.importFile(uri, copyUri);
      return await readInChunks(copyUri);
    } finally {
      await appStorage.deleteEntry(copyUri);
    }
  }

  /**
   * Merges the export at `uri`, and resolves with its `photoCount` and `directoryCount`, and the
   * `waitingCounts` of all imports. Nothing changes unless the whole file is valid. Once it is
   * stored, `signal` has no effect.
   */
  async function importFile(uri, { signal, onProgress } = {}) {
    const entries = await parseExport({ hasher, scheduler }, await readExport(uri), {
      signal,
      onProgress: scaleOnProgress(onProgress, 0, CHECKED_PROGRESS),
    });
    await storeEntries({ database, scheduler }, entries, {
      signal,
      onProgress: scaleOnProgress(onProgress, CHECKED_PROGRESS, STORED_PROGRESS),
    });
    await applyEntries(scaleOnProgress(onProgress, STORED_PROGRESS, 1));
    return {
      photoCount: entries.photoTexts.length,
      directoryCount: entries.directoryTexts.length,
      waitingCounts: await repository.countEntries(),
    };
  }

  async function discardWaitingEntries() {
    await repository.deleteEntries();
    events.emit(EVENTS.importedEntriesChanged);
  }

  const serializeCalls =
    (method) =>
    (...parameters) =>
      mutex.runExclusive(() => method(...parameters));

  events.on(EVENTS.sourceIndexed, () =>
    mutex
      .runExclusive(() => applyEntries())
      .catch((error) => events.emit(EVENTS.backgroundError, error)),
  );

  return {
    stageExport: serializeCalls(stageExport),
    shareExport: (uri) => sharing.shareFile({ uri, mimeType: 'application/json' }),
    pickFile: () => fileSystem.pickFile({ kind: 'any' }),
    importFile: serializeCalls(importFile),
    countWaitingEntries: repository.countEntries,
    discardWaitingEntries: serializeCalls(discardWaitingEntries),
    waitUntilIdle: serializeCalls(() => {}),
  };
}
