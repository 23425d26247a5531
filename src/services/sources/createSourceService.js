import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { CodedError, throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';
import { createSourceRepository } from '@/database/sourceRepository';
import { createLocationPermission } from './createLocationPermission';
import { createSourceAccess, toAccessFields } from './createSourceAccess';
import { createSourceLocks } from './createSourceLocks';
import { createSourceRegistry } from './createSourceRegistry';
import { assertNoOverlap, containsFiles } from './directoryMatching';

const SAMPLE_FILE_COUNT = 20;
const PAGE_SIZE = 1000;

/**
 * The added directories and their reachability. It emits `sourceAvailable` when a source may have
 * work for the indexing service: it was added, located, checked or changed by an exclusive task.
 */
export function createSourceService(services) {
  const { database, events, fileSystem, scheduler, thumbnails } = services;
  const repository = createSourceRepository(database);
  const registry = createSourceRegistry({ repository, events });
  const access = createSourceAccess({ fileSystem, scheduler, registry });
  const locks = createSourceLocks();
  const locationPermission = createLocationPermission(services);
  const { getSource, getSources } = registry;
  // Two picks at once could both pass the overlap check.
  const pickMutex = new Mutex();

  async function start() {
    await locationPermission.refreshLocationAccess();
    await registry.loadSources();
  }

  function listDirectory(uri) {
    return scheduler.withTimeout(fileSystem.listDirectory(uri), CALL_TIMEOUT_MS);
  }

  async function checkSource(sourceId) {
    if ((await access.refreshAccess(sourceId)) === null) {
      events.emit(EVENTS.sourceAvailable, { sourceId });
    }
    return getSource(sourceId);
  }

  async function runExclusive(sourceIds, task) {
    try {
      return await locks.runExclusive(sourceIds, task);
    } finally {
      for (const sourceId of sourceIds) {
        await registry.refreshCounts(sourceId);
        if (getSource(sourceId)?.errorCode === null) {
          events.emit(EVENTS.sourceAvailable, { sourceId });
        }
      }
    }
  }

  /** Ends a grant unless a source depends on it: Android has one grant for each directory. */
  async function releaseUnusedAccess({ accessToken, uri }) {
    if (!getSources().some((source) => source.accessToken === accessToken || source.uri === uri)) {
      await fileSystem.releaseAccess(accessToken);
    }
  }

  /** Runs `task` with the access fields of a picked directory, and ends the grant if it fails. */
  function withPickedAccess(accessToken, task) {
    return pickMutex.runExclusive(async () => {
      const fields = toAccessFields(await access.restoreAccess(accessToken));
      try {
        return await task(fields);
      } catch (error) {
        await releaseUnusedAccess(fields);
        throw error;
      }
    });
  }

  async function holdsFilesOf(source, rootUri, signal) {
    const files = await repository.sampleFiles(source.id, SAMPLE_FILE_COUNT);
    const isMatch = await containsFiles({ rootUri, files, listDirectory });
    throwIfCancelled(signal);
    return isMatch;
  }

  async function replaceAccess(source, fields) {
    await runExclusive([source.id], async () => {
      await registry.saveSource(source.id, { ...fields, indexStatus: 'indexing' });
      events.emit(EVENTS.sourceRelocated, { sourceId: source.id });
    });
    await releaseUnusedAccess(source);
    return getSource(source.id);
  }

  /** Returns the source without access at `locationKey`, if any. Throws for any other overlap. */
  function checkOverlap(locationKey) {
    const lostSource = getSources().find(
      (source) => source.locationKey === locationKey && source.accessErrorCode !== null,
    );
    assertNoOverlap(
      locationKey,
      getSources().filter((source) => source !== lostSource),
    );
    return lostSource;
  }

  /** Adds a picked directory. Picking that of a source without access restores that source. */
  function addSource(accessToken) {
    return withPickedAccess(accessToken, async (fields) => {
      const lostSource = checkOverlap(fields.locationKey);
      if (lostSource) {
        return replaceAccess(lostSource, fields);
      }
      const id = uuid.v4();
      await registry.insertSource({ ...fields, id, indexStatus: 'indexing', lastScan: null });
      events.emit(EVENTS.sourceAvailable, { sourceId: id });
      return getSource(id);
    });
  }

  /** Points a source at a picked directory. Rejects DIFFERENT_DIRECTORY for an unrelated one. */
  function relocateSource(sourceId, accessToken, { signal } = {}) {
    return withPickedAccess(accessToken, async (fields) => {
      const source = getSource(sourceId);
      const otherSources = getSources().filter((other) => other !== source);
      assertNoOverlap(fields.locationKey, otherSources);
      if (
        fields.locationKey !== source.locationKey &&
        !(await holdsFilesOf(source, fields.uri, signal))
      ) {
        throw new CodedError(
          'DIFFERENT_DIRECTORY',
          `Directory ${fields.locationKey} lacks the files of source ${sourceId}`,
          { details: { name: source.name } },
        );
      }
      return replaceAccess(source, fields);
    });
  }

  /**
   * Describes a picked directory before it is added. `matchingSource` is a source without access
   * whose files the directory holds: the same drive under another URI, or a copy of it.
   */
  function inspectDirectory(accessToken, { signal } = {}) {
    return withPickedAccess(accessToken, async (fields) => {
      const lostSource = checkOverlap(fields.locationKey);
      if (lostSource) {
        return { ...fields, matchingSource: lostSource };
      }
      await Promise.all(getSources().map(({ id }) => access.refreshAccess(id)));
      throwIfCancelled(signal);
      for (const source of getSources()) {
        const isCandidate = source.errorCode !== null && source.fileCount > 0;
        if (isCandidate && (await holdsFilesOf(source, fields.uri, signal))) {
          return { ...fields, matchingSource: source };
        }
      }
      return { ...fields, matchingSource: null };
    });
  }

  /** Calls `handlePage` with `{ rowId, thumbnailName }` of all files of a source, in pages. */
  async function forEachFilePage(sourceId, handlePage) {
    let page = await repository.getFilePage(sourceId, 0, PAGE_SIZE);
    while (page.length > 0) {
      await handlePage(page);
      page = await repository.getFilePage(sourceId, page.at(-1).rowId, PAGE_SIZE);
    }
  }

  /** Deletes the rows of a source and leaves it idle. The caller holds its lock. */
  async function deleteIndex(sourceId) {
    await registry.saveSource(sourceId, {
      indexStatus: 'idle',
      lastScan: null,
      scanErrorCode: null,
      unreadablePaths: [],
    });
    await repository.deleteIndex(sourceId);
    events.emit(EVENTS.filesChanged, { sourceId, rowIds: null, isStructural: true });
  }

  /** Forgets a source with its index and tags. No file in its directory is touched. */
  async function removeSource(sourceId) {
    const source = getSource(sourceId);
    const thumbnailPages = [];
    await locks.runExclusive([sourceId], async () => {
      await forEachFilePage(sourceId, (page) => {
        thumbnailPages.push(page.map((file) => file.thumbnailName));
      });
      await deleteIndex(sourceId);
      await registry.deleteSource(sourceId);
    });
    events.emit(EVENTS.sourceRemoved, { sourceId });
    for (const thumbnailNames of thumbnailPages) {
      await thumbnails.deleteThumbnails(thumbnailNames);
    }
    await releaseUnusedAccess(source);
  }

  return {
    start,
    getSources,
    getSource,
    inspectDirectory,
    releaseUnusedAccess,
    addSource,
    relocateSource,
    removeSource,
    checkSource,
    requireReachable: access.requireReachable,
    classifyError: access.classifyError,
    getEntryUri: access.getEntryUri,
    toRelativeUri: access.toRelativeUri,
    listDirectory,
    runExclusive,
    ...locationPermission,
    // For the indexing service.
    openSession: locks.openSession,
    cancelSession: locks.cancelSession,
    updateSource: registry.updateSource,
    saveSource: registry.saveSource,
    refreshCounts: registry.refreshCounts,
    forEachFilePage,
    deleteIndex,
  };
}
