import { forEachBatch } from '@/core/slices';
import {
  buildStagedEntryImport,
  buildStagedEntryInsert,
  buildStagingCreation,
  buildStagingDrop,
} from '@/database/transferRepository';

const BATCH_SIZE = 2000;

/** Stores all entries of parseExport in table imported_entries, or none if it fails or is cancelled. */
export async function storeEntries(
  { database, scheduler },
  { photoTexts, directoryTexts },
  { signal, onProgress } = {},
) {
  const stageEntries = (kind, texts, options) =>
    forEachBatch(texts, { batchSize: BATCH_SIZE, scheduler, signal, ...options }, (batch) =>
      database.executeBatch([buildStagedEntryInsert(kind, batch)]),
    );
  await database.executeBatch([buildStagingDrop(), buildStagingCreation()]);
  try {
    await stageEntries('photo', photoTexts, { onProgress });
    await stageEntries('directory', directoryTexts);
    await scheduler.yieldThread(signal);
    await database.executeBatch([buildStagedEntryImport()]);
  } finally {
    await database.executeBatch([buildStagingDrop()]);
  }
}
