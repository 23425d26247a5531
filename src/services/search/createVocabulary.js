import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { getBaseName, getParentPath } from '@/core/paths';
import { foldSearchText } from '@/core/searchText';
import { forEachInSlices, mapInSlices } from '@/core/slices';
import { FILE_KINDS } from '@/database/fileKinds';
import { buildSearchCondition } from '@/database/filterCondition';
import { createVocabularyRepository } from '@/database/vocabularyRepository';

/** A scan changes the index several times a second, so meanwhile a list is kept this long. */
const MAX_AGE_WHILE_INDEXING_MS = 10_000;

const compareByCount = (left, right) => right.fileCount - left.fileCount;

/**
 * What the files of a scope can be searched for. It is counted once and kept until the index
 * changes, so that typing runs no query. An entry is `{ type, text, foldedText, fileCount }`.
 */
export function createVocabulary({ database, events, scheduler, sources }) {
  const repository = createVocabularyRepository(database);
  const cache = new Map();
  // The entries of each type's last finished count. They outlast a change of the index.
  const lastEntriesByType = new Map();
  let cachedScope = null;

  const isCachedScope = (scope) => JSON.stringify(scope) === JSON.stringify(cachedScope);

  function clearLists() {
    cache.clear();
    lastEntriesByType.clear();
  }

  events.on(EVENTS.sourceRemoved, clearLists);
  events.on(EVENTS.indexCleared, clearLists);
  events.on(EVENTS.sourceIndexed, () => cache.clear());
  events.on(EVENTS.tagsChanged, () =>
    cachedScope?.type === 'tag' ? cache.clear() : cache.delete('tag'),
  );
  events.on(EVENTS.filesChanged, () => cache.forEach((list) => (list.isStale = true)));

  const toEntry = (type, text, fields) => ({
    type,
    text,
    foldedText: foldSearchText(text),
    ...fields,
  });

  /** Search does not tell "Café" from "cafe", so they are one entry in the commoner spelling. */
  async function mergeSpellings(type, rows) {
    const entriesByText = new Map();
    await forEachInSlices(scheduler, rows.sort(compareByCount), ({ text, fileCount }) => {
      const entry = toEntry(type, text, { fileCount: 0 });
      const mergedEntry = entriesByText.get(entry.foldedText) ?? entry;
      mergedEntry.fileCount += fileCount;
      entriesByText.set(entry.foldedText, mergedEntry);
    });
    return [...entriesByText.values()].sort(compareByCount);
  }

  /** An entry also has `sourceId` and `path`, and counts the files of its subdirectories too. */
  async function loadDirectories(condition) {
    const directoriesByKey = new Map();
    const rows = await repository.countDirectories(condition);
    await forEachInSlices(scheduler, rows, ({ sourceId, path: ownPath, fileCount }) => {
      for (let path = ownPath; path !== ''; path = getParentPath(path)) {
        const key = JSON.stringify([sourceId, path]);
        const countedFiles = directoriesByKey.get(key)?.fileCount ?? 0;
        directoriesByKey.set(key, { sourceId, path, fileCount: countedFiles + fileCount });
      }
    });
    const entries = await mapInSlices(scheduler, [...directoriesByKey.values()], (directory) =>
      toEntry('directory', getBaseName(directory.path), directory),
    );
    return entries.sort(compareByCount);
  }

  async function loadYears(condition) {
    const rows = await repository.countYears(condition);
    return rows.map(({ year, fileCount, coverRowId }) =>
      toEntry('year', year, { fileCount, coverRowId }),
    );
  }

  /** Nearly every file is a photo, so that kind is left out. */
  async function loadKinds(condition) {
    const counts = await repository.countKinds(condition);
    return FILE_KINDS.filter((kind) => kind !== 'photo' && counts[kind] > 0).map((kind) =>
      toEntry('kind', kind, { fileCount: counts[kind] }),
    );
  }

  async function loadEntries(condition, type) {
    switch (type) {
      case 'year':
        return loadYears(condition);
      case 'kind':
        return loadKinds(condition);
      case 'directory':
        return loadDirectories(condition);
      case 'place':
        return mergeSpellings(type, await repository.countPlaceNames(condition));
      default:
        return mergeSpellings(type, await repository.countFieldValues(condition, type));
    }
  }

  function isUsable({ isStale, loadedAt }) {
    const isIndexing = sources.getSources().some((source) => source.status === 'indexing');
    return !isStale || (isIndexing && Date.now() - loadedAt < MAX_AGE_WHILE_INDEXING_MS);
  }

  async function countList(list, scope, type) {
    try {
      const entries = await loadEntries(buildSearchCondition(scope), type);
      if (cache.get(type) === list) {
        lastEntriesByType.set(type, entries);
      }
      return entries;
    } catch (error) {
      cache.delete(type);
      throw error;
    }
  }

  /** `type` is year, kind, directory, place, or a key of QUERY_FIELDS that has a `textColumn`. */
  function getEntries(scope, type) {
    if (!isCachedScope(scope)) {
      cachedScope = scope;
      clearLists();
    }
    if (!cache.has(type) || !isUsable(cache.get(type))) {
      const list = { isStale: false, loadedAt: Date.now() };
      list.entries = countList(list, scope, type);
      cache.set(type, list);
    }
    return cache.get(type).entries;
  }

  /**
   * Loads one type after another, and none after `signal` is aborted. The read connection is
   * serial, so a search then waits only for the query that is running.
   */
  async function collectEntries(scope, types, signal) {
    let entries = [];
    for (const type of types) {
      throwIfCancelled(signal);
      entries = entries.concat(await getEntries(scope, type));
    }
    return entries;
  }

  /** Returns at once what has been counted for `scope`, which can be outdated or incomplete. */
  function getLastEntries(scope, types) {
    return isCachedScope(scope) ? types.flatMap((type) => lastEntriesByType.get(type) ?? []) : [];
  }

  return { getEntries, collectEntries, getLastEntries };
}
