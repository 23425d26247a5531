import { isPathWithin } from '@/core/paths';
import { forEachBatch } from '@/core/slices';
import { buildClaimInsert, buildHistoryCleanup } from '@/database/userData/contentHistory';
import { createMatchRepository } from '@/database/userData/matchRepository';
import {
  buildIdCondition,
  buildLocationCondition,
  buildSourceCondition,
} from '@/database/userData/recordConditions';
import {
  buildAttachment,
  buildEmptyRecordDelete,
  buildFingerprintUpdate,
  buildRecordCopy,
  buildRelocation,
  buildStateUpdate,
  buildSuspension,
} from '@/database/userData/recordStatements';
import { isSamePicture } from './isSamePicture';
import { matchArrivals } from './matchArrivals';

const HASH_BATCH_SIZE = 500;
const EDIT_BATCH_SIZE = 50;

/** A computation that returns the record ids of those `possibleEdits` that are edits. */
function* selectEdits(possibleEdits) {
  const recordIds = [];
  for (const { recordId, previous, current } of possibleEdits) {
    if (yield* isSamePicture(previous, current)) {
      recordIds.push(recordId);
    }
    yield;
  }
  return recordIds;
}

/** Decides at the end of a scan, when every file has been read, which file each record belongs to. */
export function createReconciler({
  database,
  scheduler,
  repository,
  slots,
  verifier,
  directoryFollower,
  runExclusive,
}) {
  const matchRepository = createMatchRepository(database);

  /** `moves` and `copies` are lists of `{ recordId, to }`, as matchArrivals returns them. */
  async function attachRecords({ moves, copies }) {
    const targets = [...moves, ...copies].map(({ to }) => to);
    if (targets.length === 0) {
      return;
    }
    const movedIds = moves.map(({ recordId }) => recordId);
    await slots.returnSlots(movedIds);
    await verifier.commitChange([
      buildRelocation(moves),
      ...buildAttachment(buildIdCondition(movedIds)),
      ...buildRecordCopy(copies),
      buildClaimInsert(targets),
    ]);
    await slots.passSlots(copies);
    await verifier.verifyRecords(buildLocationCondition(targets));
  }

  async function followContent({ sourceId, signal }, runStep) {
    const hashes = await matchRepository.getArrivedHashes(sourceId);
    await forEachBatch(hashes, { batchSize: HASH_BATCH_SIZE, scheduler, signal }, (batch) =>
      runStep(async () => {
        const arrivals = await matchRepository.getArrivals(sourceId, batch);
        await attachRecords(await scheduler.run(matchArrivals(arrivals), { signal }));
      }),
    );
    await runStep(async () =>
      attachRecords({ moves: await matchRepository.getPartialMatches(sourceId), copies: [] }),
    );
  }

  async function resolveEdits({ sourceId, signal }, runStep) {
    const recordIds = await matchRepository.getReplacedRecordIds(sourceId);
    await forEachBatch(recordIds, { batchSize: EDIT_BATCH_SIZE, scheduler, signal }, (batch) =>
      runStep(async () => {
        const possibleEdits = await matchRepository.getPossibleEdits(batch);
        const edits = buildIdCondition(await scheduler.run(selectEdits(possibleEdits), { signal }));
        await verifier.commitChange([
          buildStateUpdate(buildIdCondition(batch), 'detached'),
          buildFingerprintUpdate(edits),
          ...buildAttachment(edits),
        ]);
        await verifier.verifyRecords(edits);
      }),
    );
  }

  async function reconcileRecords(session, unreadablePaths, runStep) {
    const { sourceId } = session;

    /** Commits `buildStatements` for the records in `state` whose file the listing did not find. */
    async function updateVanishedRecords(state, buildStatements) {
      const recordIds = (await repository.getRecordsWithoutFile(sourceId, state))
        .filter((record) => !unreadablePaths.some((path) => isPathWithin(record.path, path)))
        .map(({ recordId }) => recordId);
      if (recordIds.length > 0) {
        await verifier.commitChange(buildStatements(buildIdCondition(recordIds)));
      }
    }

    await runStep(async () => {
      await verifier.verifyRecords(buildSourceCondition(sourceId));
      await updateVanishedRecords('attached', buildSuspension);
      await database.executeBatch([
        buildEmptyRecordDelete(sourceId, slots.getRecordIds()),
        ...buildHistoryCleanup(sourceId),
      ]);
    });
    await followContent(session, runStep);
    await resolveEdits(session, runStep);
    await runStep(() =>
      updateVanishedRecords('unverified', (records) => [buildStateUpdate(records, 'detached')]),
    );
  }

  return async function reconcileSource(session, { unreadablePaths }) {
    // The source's lock comes first, as it does for a file operation.
    const runStep = (step) => session.runWrite(() => runExclusive(step));
    if (await repository.hasRecords()) {
      await reconcileRecords(session, unreadablePaths, runStep);
    }
    await runStep(() => directoryFollower.followDirectories(session.sourceId));
  };
}
