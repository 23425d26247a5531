import { computeLayout, LAYOUT_KINDS } from '@/algorithms/layout/computeLayout';
import { throwIfCancelled } from '@/core/errors';
import { createLayoutRepository } from '@/database/layoutRepository';

/** Raise it when the algorithms change, so that cached layouts are computed again. */
const ALGORITHM_VERSION = 4;
const PAGE_SIZE = 1000;
const LOADING_PROGRESS = 0.1;

export function createLayoutService({ database, embeddings, scheduler }) {
  const repository = createLayoutRepository(database);

  /** The key is derived from the files and not from the scope, so scopes with the same files share a layout. */
  async function getCacheKey({ scope, sortKey, includesEmbeddings }) {
    const fingerprint = await repository.getFingerprint(scope, { includesEmbeddings });
    const modelName = includesEmbeddings ? embeddings.getModelName() : null;
    return JSON.stringify([ALGORITHM_VERSION, sortKey, modelName, fingerprint]);
  }

  async function loadFiles({ scope, includesEmbeddings, signal, onProgress }) {
    const rowIds = await repository.getRowIds(scope);
    const files = [];
    for (let start = 0; start < rowIds.length; start += PAGE_SIZE) {
      await scheduler.yieldThread(signal);
      onProgress?.((LOADING_PROGRESS * start) / rowIds.length);
      const pageRowIds = rowIds.slice(start, start + PAGE_SIZE);
      files.push(...(await repository.getLayoutFiles(pageRowIds, { includesEmbeddings })));
    }
    return files;
  }

  /**
   * Resolves with the result of computeLayout for the files of `scope`, from the cache while they
   * are unchanged. `onProgress` receives 0 to 1. Rejects with CANCELLED when `signal` is aborted.
   */
  async function getLayout({ scope, sortKey, signal, onProgress }) {
    if (!Object.hasOwn(LAYOUT_KINDS, sortKey)) {
      throw new RangeError(`sortKey must be a strip or a map, received ${sortKey}`);
    }
    throwIfCancelled(signal);
    const includesEmbeddings = LAYOUT_KINDS[sortKey].isBySimilarity;
    if (includesEmbeddings) {
      await embeddings.ensureCodes({ signal });
    }
    const request = { scope, sortKey, includesEmbeddings, signal, onProgress };
    const cacheKey = await getCacheKey(request);
    const cachedLayout = await repository.loadLayout(cacheKey);
    if (cachedLayout) {
      return cachedLayout;
    }

    const files = await loadFiles(request);
    // Indexing can change files between two pages; the result then matches no cache key.
    const isCacheable = files.length > 0 && cacheKey === (await getCacheKey(request));
    const layout = await scheduler.run(computeLayout(files, sortKey), {
      signal,
      onProgress: (progress) => onProgress?.(LOADING_PROGRESS + (1 - LOADING_PROGRESS) * progress),
    });
    if (isCacheable) {
      await repository.saveLayout(cacheKey, layout);
    }
    return layout;
  }

  return { getLayout };
}
