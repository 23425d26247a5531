import { mapInSlices, splitIntoBatches } from '@/core/slices';
import { changeItemState, isDuplicateItem } from '../items';
import { COMMIT_ITEM_COUNT, createCommitBuffer } from './createCommitBuffer';
import { createItemChecks } from './createItemChecks';
import { createItemSettler } from './createItemSettler';
import { createItemSteps } from './createItemSteps';
import { createSidecarChecks } from './createSidecarChecks';
import { createSourceGuard } from './createSourceGuard';
import { runQueuedItems } from './runQueuedItems';

const MARK_PAGE_SIZE = 1000;

/** Returns `runItems(journal, options)`, which leaves no item of an operation queued. */
export function createItemRunner({
  committer,
  files,
  findRevokedRowIds,
  openWritableDisk,
  scheduler,
  sources,
}) {
  const { commitItems, storeVerifiedHash } = committer;

  async function settleStartedItems(journal, stalledWrites) {
    const disk = openWritableDisk({ onWriteTimeout: stalledWrites.addWrite });
    const tryStep = createSourceGuard({ sources, stalledWrites });
    const { operationId } = journal;
    const settleItem = createItemSettler({ disk, operationId, sources, tryStep });
    for (const batch of splitIntoBatches(journal.selectItems('started'), COMMIT_ITEM_COUNT)) {
      const settlements = [];
      for (const item of batch) {
        settlements.push(await settleItem(item));
      }
      const changes = settlements.flatMap((settlement) => settlement.changes);
      await commitItems(disk, changes);
      await journal.saveItems(settlements.map((settlement) => settlement.item));
    }
  }

  /** Fails the queued duplicates that the user no longer has marked. */
  async function failRevokedItems(journal) {
    const duplicateItems = journal.selectItems('queued').filter(isDuplicateItem);
    for (const page of splitIntoBatches(duplicateItems, MARK_PAGE_SIZE)) {
      const pairs = page.map(({ rowId, kept }) => ({ rowId, keptRowId: kept.rowId }));
      const revokedRowIds = new Set(await findRevokedRowIds(pairs));
      await journal.saveItems(
        page
          .filter((item) => revokedRowIds.has(item.rowId))
          .map((item) => changeItemState(item, 'failed', { errorCode: 'MARK_REVOKED' })),
      );
    }
  }

  function performQueuedItems(journal, stalledWrites, { listingCache, ...options }) {
    const disk = openWritableDisk({ listingCache, onWriteTimeout: stalledWrites.addWrite });
    const sidecarChecks = createSidecarChecks({ disk, files, scheduler });
    const checks = createItemChecks({ disk, sidecarChecks, onHashMismatch: storeVerifiedHash });
    const dependencies = {
      checks,
      commitBuffer: createCommitBuffer({ commitItems, disk, journal }),
      disk,
      journal,
      performItem: createItemSteps({ checks, disk, operationId: journal.operationId, sources }),
      scheduler,
      tryStep: createSourceGuard({ sources, stalledWrites }),
    };
    return runQueuedItems(dependencies, options);
  }

  async function cancelQueuedItems(journal) {
    const cancelItem = (item) => changeItemState(item, 'cancelled');
    const queuedItems = journal.selectItems('queued');
    await journal.saveItems(await mapInSlices(scheduler, queuedItems, cancelItem));
  }

  /** `checksMarks` is for a run that can start some time after its duplicates were marked. */
  return async function runItems(journal, { stalledWrites, checksMarks, ...options }) {
    await settleStartedItems(journal, stalledWrites);
    if (checksMarks) {
      await failRevokedItems(journal);
    }
    await performQueuedItems(journal, stalledWrites, options);
    await settleStartedItems(journal, stalledWrites);
    await cancelQueuedItems(journal);
  };
}
