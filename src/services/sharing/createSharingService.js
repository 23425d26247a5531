import { CodedError, throwIfCancelled } from '@/core/errors';
import { splitIntoBatches } from '@/core/slices';
import { createFileStager } from './createFileStager';
import { createLocationRemover } from './createLocationRemover';
import { omitPairedRawFiles } from './sizes';

/** Android passes shared URIs in one Binder transaction, which is limited to 1 MB. */
export const MAX_SHARED_FILE_COUNT = 500;
/** The Viewer prepares a copy for each photo that it rests on, so only the latest ones are kept. */
const MAX_DRAG_COPY_COUNT = 8;
/** Inspecting or staging a file is several calls in series, each of which a share delays. */
const FILE_CONCURRENCY = 4;
const LOCATION_READABLE_STATUSES = ['granted', 'notRequired'];

/** Settles as `promise` does, or rejects CANCELLED first: a read from a lost share can hang. */
function raceWithSignal(promise, signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () =>
      reject(new CodedError('CANCELLED', 'Sharing was cancelled through its signal')),
    );
    promise.then(resolve, reject);
  });
}

/**
 * The share sheet can read only the app's cache, so files are copied there first. A receiving app
 * may read late, so the copies stay until the next launch, Clear index or Remove source.
 */
export function createSharingService({
  appStorage,
  files,
  fileSystem,
  permissions,
  previews,
  shareSheet,
  sources,
}) {
  const locationRemover = createLocationRemover({ appStorage, fileSystem });
  const stager = createFileStager({ appStorage, fileSystem, locationRemover, previews, sources });
  const dragCopies = [];

  async function loadFiles(rowIds) {
    if (rowIds.length > MAX_SHARED_FILE_COUNT) {
      throw new CodedError(
        'TOO_MANY_TO_SHARE',
        `rowIds.length must be at most ${MAX_SHARED_FILE_COUNT}, received ${rowIds.length}`,
        { details: { maxCount: MAX_SHARED_FILE_COUNT } },
      );
    }
    const sharedFiles = await files.getFiles(rowIds);
    if (sharedFiles.length < rowIds.length) {
      throw new CodedError('NOT_FOUND', 'rowIds names a file that is no longer indexed');
    }
    for (const sourceId of new Set(sharedFiles.map((file) => file.sourceId))) {
      await sources.requireReachable(sourceId);
    }
    return sharedFiles;
  }

  /** Without the permission, Android hides a location from the app, but maybe not from others. */
  async function canReadLocations() {
    return LOCATION_READABLE_STATUSES.includes(await permissions.getMediaLocationStatus());
  }

  /** The index is not asked: it can be outdated, and has locations that only a sidecar holds. */
  async function planRemoval(file, options) {
    try {
      const uri = sources.getEntryUri(file);
      await fileSystem.prepareRead(uri);
      return await locationRemover.planRemoval({ uri, name: file.name }, options);
    } catch (error) {
      throw await sources.classifyError(file.sourceId, error);
    }
  }

  async function countLocations(rowIds, { signal, onProgress }) {
    const sharedFiles = await loadFiles(rowIds);
    const statuses = [];
    // A file that cannot be re-encoded may be left out, and only the sheet lets the user send it.
    const inspectFile = (file) => planRemoval(file, { signal, isExhaustive: file.isUndecodable });
    for (const batch of splitIntoBatches(sharedFiles, FILE_CONCURRENCY)) {
      const plans = await Promise.all(batch.map(inspectFile));
      statuses.push(...plans.map(({ status }) => status));
      onProgress?.(statuses.length / sharedFiles.length);
    }
    const countStatus = (status) => statuses.filter((other) => other === status).length;
    const hiddenCount = (await canReadLocations()) ? 0 : countStatus('absent');
    return {
      files: sharedFiles,
      presentCount: countStatus('present'),
      possibleCount: countStatus('possible') + hiddenCount,
    };
  }

  /** Resolves with the `files`, how many have a location and how many may have one. */
  function inspectFiles(rowIds, options = {}) {
    return raceWithSignal(countLocations(rowIds, options), options.signal);
  }

  async function copyFilesToCache(
    rowIds,
    { removesLocation = true, maxSize = null, signal, onProgress },
  ) {
    const allFiles = await loadFiles(rowIds);
    const sharedFiles = maxSize === null ? allFiles : omitPairedRawFiles(allFiles);
    const stageFile = (file) => stager.stageFile(file, { removesLocation, maxSize, signal });
    const stagedFiles = [];
    try {
      for (const batch of splitIntoBatches(sharedFiles, FILE_CONCURRENCY)) {
        throwIfCancelled(signal);
        const outcomes = await Promise.allSettled(batch.map(stageFile));
        stagedFiles.push(...outcomes.flatMap((outcome) => outcome.value ?? []));
        const rejection = outcomes.find((outcome) => outcome.status === 'rejected');
        if (rejection) {
          throw rejection.reason;
        }
        onProgress?.(stagedFiles.length / sharedFiles.length);
      }
    } catch (error) {
      await stager.deleteCopies(stagedFiles);
      throw error;
    }
    return stagedFiles;
  }

  /**
   * Copies the files of `rowIds` into the cache, without their locations unless `removesLocation` is
   * false, and with photos of at most `maxSize` pixels a side if that is set. Resolves with the
   * results of the stager's stageFile.
   */
  function stageFiles(rowIds, options = {}) {
    return raceWithSignal(copyFilesToCache(rowIds, options), options.signal);
  }

  function shareStagedFiles(stagedFiles) {
    return shareSheet.shareFiles({ uris: stagedFiles.flatMap(({ uri }) => uri ?? []) });
  }

  async function stageDragCopy(file, signal) {
    const options = { removesLocation: true, maxSize: null, signal };
    const stagedFile = await stager.stageFile(file, options);
    dragCopies.push(stagedFile);
    await stager.deleteCopies(dragCopies.splice(0, dragCopies.length - MAX_DRAG_COPY_COUNT));
    return { uri: stagedFile.uri };
  }

  /**
   * Resolves with the `uri` of a copy without a location, or with a null `uri` when there can be none.
   * An original is never dragged: it can have a location in its extended attributes, or one that
   * Android hides from the app.
   */
  function prepareDrag(file, { signal } = {}) {
    return raceWithSignal(stageDragCopy(file, signal), signal);
  }

  /** `uri` is a result of stageBytes. */
  async function shareFile({ uri, mimeType }) {
    await shareSheet.shareFiles({ uris: [uri], mimeType });
  }

  async function shareText({ fileName, text, mimeType }) {
    const uri = await stager.stageBytes(fileName, new TextEncoder().encode(text));
    await shareFile({ uri, mimeType });
  }

  return {
    start: stager.deleteAllCopies,
    deleteStagedFiles: stager.deleteAllCopies,
    discardStagedFiles: stager.deleteCopies,
    inspectFiles,
    stageFiles,
    shareStagedFiles,
    prepareDrag,
    stageBytes: stager.stageBytes,
    shareFile,
    shareText,
  };
}
