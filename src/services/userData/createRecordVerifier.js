import { EVENTS } from '@/core/events';
import { forEachBatch } from '@/core/slices';
import { buildDisplacementInsert } from '@/database/userData/contentHistory';
import {
  buildIndexDateUpdate,
  createOriginalDateRepository,
} from '@/database/userData/originalDates';
import {
  buildFileCondition,
  buildIdCondition,
  buildLocationCondition,
  narrowCondition,
} from '@/database/userData/recordConditions';
import {
  buildAttachment,
  buildFingerprintUpdate,
  buildSuspension,
} from '@/database/userData/recordStatements';

const DATE_BATCH_SIZE = 500;

/** Keeps a record attached only for as long as the index agrees with it. */
export function createRecordVerifier({ database, events, scheduler, repository, slots }) {
  const dateRepository = createOriginalDateRepository(database);

  /** Runs statements that attach, detach or move records, and announces the change. */
  async function commitChange(statements) {
    await database.executeBatch(statements);
    events.emit(EVENTS.tagsChanged);
    await slots.refreshSlots();
  }

  async function applyDates(condition) {
    const rows = await dateRepository.getUnappliedDates(condition);
    await forEachBatch(rows, { batchSize: DATE_BATCH_SIZE, scheduler }, (batch) =>
      database.executeBatch(batch.map(buildIndexDateUpdate)),
    );
    for (const sourceId of new Set(rows.map((row) => row.sourceId))) {
      const rowIds = rows.map((row) => row.rowId);
      events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural: true });
    }
  }

  /** Compares the records that match `condition` with the files at their paths. */
  async function verifyRecords(condition) {
    const { contradictedIds, returnedIds, outdatedIds } =
      await repository.compareWithIndex(condition);
    if (contradictedIds.length > 0 || returnedIds.length > 0) {
      await commitChange([
        ...buildSuspension(buildIdCondition(contradictedIds)),
        ...buildAttachment(buildIdCondition(returnedIds)),
      ]);
    }
    if (outdatedIds.length > 0) {
      await database.executeBatch([buildFingerprintUpdate(buildIdCondition(outdatedIds))]);
    }
    await applyDates(condition);
  }

  async function verifyFiles(rowIds) {
    const recordIds = await repository.getRecordIds(buildFileCondition(rowIds));
    if (recordIds.length > 0) {
      await verifyRecords(buildIdCondition(recordIds));
    }
  }

  async function suspendRecords(recordIds, locations) {
    const displacement = buildDisplacementInsert(locations, Date.now());
    await (recordIds.length > 0
      ? commitChange([...buildSuspension(buildIdCondition(recordIds)), displacement])
      : database.executeBatch([displacement]));
  }

  async function suspendChangedFiles(listedFiles) {
    if (listedFiles.length > 0 && (await repository.hasRecords())) {
      await suspendRecords(await repository.getChangedRecordIds(listedFiles), listedFiles);
    }
  }

  async function suspendMissingFiles(locations) {
    if (locations.length > 0 && (await repository.hasRecords())) {
      const attachedRecords = narrowCondition(
        buildLocationCondition(locations),
        `records.state = 'attached'`,
      );
      await suspendRecords(await repository.getRecordIds(attachedRecords), locations);
    }
  }

  return { commitChange, verifyRecords, verifyFiles, suspendChangedFiles, suspendMissingFiles };
}
