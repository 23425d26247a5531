import { EVENTS } from '@/core/events';
import { buildDisplacementInsert } from '@/database/userData/contentHistory';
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

/** Keeps a record attached only for as long as the index agrees with it. */
export function createRecordVerifier({ database, events, repository, slots, indexWriter }) {
  /** Runs statements that attach, detach or move records, and announces the change. */
  async function commitChange(statements) {
    await database.executeBatch(statements);
    events.emit(EVENTS.tagsChanged);
    await indexWriter.applyRecordChanges();
    await slots.refreshSlots();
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
    await indexWriter.applyRecords(condition);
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
