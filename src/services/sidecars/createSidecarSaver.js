import { isCancellation } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { forEachBatch } from '@/core/slices';
import { buildLinkUpdate } from '@/database/sidecarRepository';
import { createSidecarFinder } from './createSidecarFinder';
import { planPhotoWrites } from './planPhotoWrites';

/** The length of sidecar text after which the planned writes run, which limits the memory. */
const MAX_OPERATION_LENGTH = 16_000_000;
const SOURCE_ERROR_CODES = ['SOURCE_UNREACHABLE', 'ACCESS_REVOKED', 'TIMEOUT'];
const LINK_BATCH_SIZE = 200;
const PHOTOS_PER_SLICE = 10;
/** The part of a photo's progress that reading and editing its sidecars accounts for. */
const PLANNING_SHARE = 0.2;

const toPendingLink = ({ saved, state }) => ({ saved, pending: state });

/** Writes sidecars through the journal of file operations, and stores what each one then holds. */
export function createSidecarSaver({
  fileOperations,
  fileSystem,
  hasher,
  scheduler,
  sources,
  userData,
}) {
  /** Replaces the links of `photos`, each a list of writes, with the results of `getLink(write)`. */
  function storeLinks(photos, getLink) {
    return forEachBatch(photos, { batchSize: LINK_BATCH_SIZE, scheduler }, (batch) => {
      const linksByRowId = new Map();
      for (const write of batch.flat()) {
        for (const rowId of write.rowIds) {
          linksByRowId.set(rowId, { ...linksByRowId.get(rowId), [write.linkKey]: getLink(write) });
        }
      }
      const updates = [...linksByRowId].map(([rowId, links]) => ({ rowId, links }));
      return userData.commitChange(buildLinkUpdate(updates));
    });
  }

  /** Runs the writes of `photos`, and returns the first unfinished item of each, or null. */
  async function runWrites(photos, options) {
    const items = photos.flat().flatMap((write) => write.item ?? []);
    // Stored first, so that a sidecar that is written after a kill is recognized.
    await storeLinks(photos, toPendingLink);
    const plan = { kind: 'sidecars', destination: null, items };
    const operation = items.length > 0 && (await fileOperations.runOperation(plan, options));
    const unfinishedItems = new Map(
      (operation ? await fileOperations.getItems(operation.id) : [])
        .filter((item) => item.state !== 'done')
        .map((item) => [toFileId(item.to), item]),
    );
    const findUnfinishedItem = ({ item }) => item && unfinishedItems.get(toFileId(item.to));
    await storeLinks(photos, (write) =>
      findUnfinishedItem(write) ? toPendingLink(write) : { saved: write.state },
    );
    return photos.map((photoWrites) => photoWrites.map(findUnfinishedItem).find(Boolean) ?? null);
  }

  /**
   * Saves `photos`, each a list of files. Resolves with `{ savedCount, failures, isCancelled }`,
   * where a failure is `{ from, errorCode }`. A photo that fails does not stop the others.
   */
  return async function savePhotos(photos, { signal, onProgress }) {
    const finder = createSidecarFinder({ fileSystem, scheduler, sources });
    const result = { savedCount: 0, failures: [] };
    const errorCodesBySourceId = new Map();
    let plannedPhotos = [];
    let plannedLength = 0;

    function reportProgress(plannedShare) {
      const finishedCount = result.savedCount + result.failures.length;
      onProgress?.((finishedCount + plannedShare * plannedPhotos.length) / photos.length);
    }

    /** A source that has gone is not asked again for each of its photos. */
    async function classifyFailure(sourceId, error) {
      const { code } = await sources.classifyError(sourceId, error);
      if (SOURCE_ERROR_CODES.includes(code)) {
        errorCodesBySourceId.set(sourceId, code);
      }
      return code;
    }

    async function planPhoto(files) {
      const { sourceId, path } = files[0];
      let errorCode = errorCodesBySourceId.get(sourceId);
      if (errorCode === undefined) {
        try {
          const writes = await planPhotoWrites({ finder, hasher }, files);
          plannedPhotos.push(writes);
          plannedLength += writes.reduce((sum, { item }) => sum + (item?.content.length ?? 0), 0);
          return;
        } catch (error) {
          if (error.code === undefined) {
            throw error;
          }
          errorCode = await classifyFailure(sourceId, error);
        }
      }
      result.failures.push({ from: { sourceId, path }, errorCode });
    }

    async function runPlannedWrites() {
      const unfinishedItems = await runWrites(plannedPhotos, {
        signal,
        onProgress: (fraction) => reportProgress(PLANNING_SHARE + (1 - PLANNING_SHARE) * fraction),
      });
      for (const item of unfinishedItems) {
        if (item === null) {
          result.savedCount += 1;
        } else if (item.errorCode !== null && !isCancellation({ code: item.errorCode })) {
          result.failures.push({ from: item.from, errorCode: item.errorCode });
        }
      }
      plannedPhotos = [];
      plannedLength = 0;
    }

    for (const [index, files] of photos.entries()) {
      if (index % PHOTOS_PER_SLICE === 0) {
        await scheduler.yieldThread();
      }
      if (signal?.aborted) {
        break;
      }
      await planPhoto(files);
      reportProgress(PLANNING_SHARE);
      if (plannedLength > MAX_OPERATION_LENGTH || index === photos.length - 1) {
        await runPlannedWrites();
      }
    }
    return { ...result, isCancelled: Boolean(signal?.aborted) };
  };
}
