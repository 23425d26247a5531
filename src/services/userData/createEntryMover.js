import { toFileId } from '@/core/fileIdentity';
import { isTrashPath } from '@/core/trashPaths';
import { buildRuleMoveStatements } from '@/database/directoryRuleRepository';
import { buildKnownCopyMove } from '@/database/userData/contentHistory';
import {
  buildIndexedMtimeInsert,
  buildOriginalDateInserts,
  createOriginalDateRepository,
} from '@/database/userData/originalDates';
import {
  buildIdCondition,
  buildLocationCondition,
  narrowCondition,
} from '@/database/userData/recordConditions';
import {
  buildAttachment,
  buildMtimeUpdate,
  buildRecordCopy,
  buildRecordMerge,
  buildRelocation,
  buildRemoval,
  buildStateUpdate,
  buildTargetRelease,
  IS_CONTRADICTED,
} from '@/database/userData/recordStatements';

const getRecordIds = (transfers) => transfers.map(({ recordId }) => recordId);
const buildTransferCondition = (transfers) => buildIdCondition(getRecordIds(transfers));
const getTargets = (pairs) => pairs.map(({ to }) => to);
const isAttached = ({ state }) => state === 'attached';

function buildMoveStatements(pairs, transfers) {
  const trashings = transfers.filter((move) => isTrashPath(move.to.path) && isAttached(move));
  const arrivals = transfers.filter((move) => !isTrashPath(move.to.path));
  const verifiedArrivals = arrivals.filter(({ state }) => state !== 'unverified');
  return [
    buildRelocation([...trashings, ...arrivals]),
    ...buildRemoval(buildTransferCondition(trashings), 'trashed'),
    // A provider can give a moved file a new mtime.
    buildMtimeUpdate(buildTransferCondition(verifiedArrivals)),
    ...buildTargetRelease(getTargets(pairs), getRecordIds(arrivals)),
    ...buildAttachment(narrowCondition(buildTransferCondition(arrivals), `NOT ${IS_CONTRADICTED}`)),
    ...buildOriginalDateInserts(pairs),
    buildKnownCopyMove(pairs),
  ];
}

/**
 * Applies moves, copies and removals that the index already shows. Each is safe to repeat. A pair
 * is `{ from, to, isDirectory }`, and the location of a directory covers everything below it.
 */
export function createEntryMover({ database, repository, slots, verifier }) {
  const dateRepository = createOriginalDateRepository(database);

  /** Commits `statements`, then gives the records at the targets of `pairs` their fingerprints. */
  async function commitArrivals(pairs, statements) {
    await verifier.commitChange(statements);
    await verifier.verifyRecords(buildLocationCondition(getTargets(pairs)));
  }

  async function involvesUserData(pairs) {
    return (
      pairs.length > 0 &&
      ((await repository.hasRecords()) ||
        (await dateRepository.hasOriginalDates(getTargets(pairs))))
    );
  }

  async function moveRecords(pairs) {
    // After a repeated chain of renames, a record's own file is at its path.
    const transfers = (await repository.getTransfers(pairs)).filter((move) => !move.isOccupied);
    await slots.returnSlots(getRecordIds(transfers.filter(({ state }) => state === 'trashed')));
    await commitArrivals(pairs, buildMoveStatements(pairs, transfers));
  }

  /** Moves the slots and rules of directories, and nothing of the files in them. */
  async function moveDirectoryReferences(pairs) {
    if (pairs.length > 0) {
      await database.executeBatch(pairs.flatMap(buildRuleMoveStatements));
      await slots.moveDirectorySlots(pairs);
    }
  }

  async function moveEntries(pairs) {
    const moves = pairs.filter(({ from, to }) => toFileId(from) !== toFileId(to));
    if (await involvesUserData(moves)) {
      await moveRecords(moves);
    }
    await moveDirectoryReferences(moves.filter(({ isDirectory }) => isDirectory));
  }

  async function copyEntries(pairs) {
    if (await involvesUserData(pairs)) {
      const copies = (await repository.getTransfers(pairs)).filter(isAttached);
      await commitArrivals(pairs, [
        ...buildTargetRelease(getTargets(pairs), []),
        ...buildRecordCopy(copies),
        ...buildOriginalDateInserts(pairs),
      ]);
    }
  }

  async function mergeIntoKeptFiles(pairs) {
    const transfers = pairs.length > 0 ? await repository.getTransfers(pairs) : [];
    const merges = transfers.filter(isAttached);
    if (merges.length > 0) {
      await commitArrivals(merges, buildRecordMerge(merges));
      await slots.passSlots(merges);
    }
  }

  async function removeEntries(locations) {
    const pairs = locations.map((location) => ({ from: location, to: location }));
    const transfers = pairs.length > 0 ? await repository.getTransfers(pairs) : [];
    const removals = transfers.filter(({ isOccupied }) => !isOccupied);
    if (removals.length > 0) {
      // The copies of a record that is not attached were stored when it lost its file.
      await verifier.commitChange([
        ...buildRemoval(buildTransferCondition(removals.filter(isAttached)), 'detached'),
        buildStateUpdate(buildTransferCondition(removals), 'detached'),
      ]);
    }
  }

  /** For files that lose their mtime and get no new row. Call it before their rows are removed. */
  async function storeMtimes(locations) {
    if (locations.length > 0) {
      await database.executeBatch([buildIndexedMtimeInsert(locations)]);
      await verifier.verifyRecords(buildLocationCondition(locations));
    }
  }

  return {
    storeMtimes,
    moveEntries,
    copyEntries,
    mergeIntoKeptFiles,
    removeEntries,
  };
}
