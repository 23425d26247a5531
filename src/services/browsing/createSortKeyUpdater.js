import { EVENTS } from '@/core/events';
import { mapInSlices } from '@/core/slices';
import { createNameSortKey } from '@/core/sortKeys';
import { createSortKeyRepository } from '@/database/sortKeyRepository';

const BATCH_SIZE = 1000;

/** Replaces the sort keys of an upgraded index. It continues at the next launch if it is stopped. */
export function createSortKeyUpdater({ database, events, scheduler, sources }) {
  const repository = createSortKeyRepository(database);
  const addSortKey = (file) => ({ ...file, sortKey: createNameSortKey(file.name) });

  async function updateSortKeys() {
    let files = await repository.getOutdatedFiles(BATCH_SIZE);
    if (files.length === 0) {
      return;
    }
    while (files.length > 0) {
      await repository.saveSortKeys(await mapInSlices(scheduler, files, addSortKey));
      files = await repository.getOutdatedFiles(BATCH_SIZE);
    }
    for (const { id } of sources.getSources()) {
      events.emit(EVENTS.filesChanged, { sourceId: id, rowIds: [], isStructural: true });
    }
  }

  return { updateSortKeys };
}
