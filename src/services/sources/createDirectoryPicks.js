import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { CodedError, throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { toAccessFields } from './createSourceAccess';
import { assertNoOverlap, containsFiles } from './directoryMatching';

/** Turns a directory that the user picked into a new source, or into the location of a source. */
export function createDirectoryPicks({ access, events, registry, repository, runExclusive }) {
  const { getSource, getSources } = registry;
  // Two picks at once could both pass the overlap check.
  const pickMutex = new Mutex();

  /** Runs `task` with the access fields of a picked directory, and ends the grant if it fails. */
  function withPickedAccess(accessToken, task) {
    return pickMutex.runExclusive(async () => {
      const fields = toAccessFields(await access.restoreAccess(accessToken));
      try {
        return await task(fields);
      } catch (error) {
        await access.releaseUnusedAccess(fields);
        throw error;
      }
    });
  }

  /** Resolves with null when no file of `source` is known. */
  async function containsSourceFiles(source, rootUri, signal) {
    const files = await repository.getSampleFiles(source.id);
    if (files.length === 0) {
      return null;
    }
    const isMatch = await containsFiles({ rootUri, files, listDirectory: access.listDirectory });
    throwIfCancelled(signal);
    return isMatch;
  }

  async function isSourceDirectory(source, { locationKey, directoryName, uri }, signal) {
    if (locationKey === source.locationKey) {
      return true;
    }
    const isSameName = directoryName === source.directoryName;
    return (await containsSourceFiles(source, uri, signal)) ?? isSameName;
  }

  async function replaceAccess(source, fields) {
    await runExclusive([source.id], async () => {
      await registry.saveSource(source.id, { ...fields, indexStatus: 'indexing' });
      events.emit(EVENTS.sourceRelocated, { sourceId: source.id });
    });
    await access.releaseUnusedAccess(source);
    return getSource(source.id);
  }

  /** Returns the source without access at `locationKey`, if any. Throws for any other overlap. */
  function checkOverlap(locationKey) {
    const inaccessibleSource = getSources().find(
      (source) => source.locationKey === locationKey && source.accessErrorCode !== null,
    );
    assertNoOverlap(
      locationKey,
      getSources().filter((source) => source !== inaccessibleSource),
    );
    return inaccessibleSource;
  }

  /** Adds a picked directory. Picking that of a source without access restores that source. */
  function addSource(accessToken) {
    return withPickedAccess(accessToken, async (fields) => {
      const inaccessibleSource = checkOverlap(fields.locationKey);
      if (inaccessibleSource) {
        return replaceAccess(inaccessibleSource, fields);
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
      if (!(await isSourceDirectory(source, fields, signal))) {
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
   * Resolves with the access fields of a picked directory and `matchingSource`: a source without
   * access whose files it contains, such as the same drive under another URI, or a copy of it.
   */
  function inspectDirectory(accessToken, { signal } = {}) {
    return withPickedAccess(accessToken, async (fields) => {
      const inaccessibleSource = checkOverlap(fields.locationKey);
      if (inaccessibleSource) {
        return { ...fields, matchingSource: inaccessibleSource };
      }
      await Promise.all(getSources().map(({ id }) => access.refreshAccess(id)));
      throwIfCancelled(signal);
      for (const source of getSources()) {
        if (source.errorCode !== null && (await containsSourceFiles(source, fields.uri, signal))) {
          return { ...fields, matchingSource: source };
        }
      }
      return { ...fields, matchingSource: null };
    });
  }

  return { inspectDirectory, addSource, relocateSource };
}
