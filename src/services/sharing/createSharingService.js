import uuid from 'react-native-uuid';
import { CodedError, throwIfCancelled } from '@/core/errors';

/** Android passes shared URIs in one Binder transaction, which is limited to 1 MB. */
export const MAX_SHARED_FILE_COUNT = 500;

/** Settles as `promise` does, or rejects CANCELLED first: a read from a lost share can hang. */
function raceWithSignal(promise, signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () =>
      reject(new CodedError('CANCELLED', 'Staging was cancelled through its signal')),
    );
    promise.then(resolve, reject);
  });
}

/**
 * The share sheet can read only the app's cache, so files are copied there first. A receiving app
 * may read late, so the copies stay until the next launch, Clear index or Remove source.
 */
export function createSharingService({ appStorage, shareSheet, fileSystem, files, sources }) {
  const stagingRootUri = `${appStorage.cacheDirectoryUri}/share`;

  /** Each file gets a directory of its own, so that equal names keep their spelling. */
  async function createStagingUri(fileName) {
    const directoryUri = `${stagingRootUri}/${uuid.v4()}`;
    await appStorage.makeDirectory(directoryUri);
    return `${directoryUri}/${encodeURIComponent(fileName)}`;
  }

  /** Copies the original of `file` into the cache and returns the copy's URI. */
  async function stageFile(file) {
    const stagingUri = await createStagingUri(file.name);
    try {
      const uri = sources.getEntryUri(file);
      await fileSystem.prepareRead(uri);
      await appStorage.importFile(uri, stagingUri);
    } catch (error) {
      throw await sources.classifyError(file.sourceId, error);
    }
    return stagingUri;
  }

  async function copyFilesToCache(rowIds, { signal, onProgress }) {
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
    const uris = [];
    for (const file of sharedFiles) {
      uris.push(await stageFile(file));
      throwIfCancelled(signal);
      onProgress?.(uris.length / sharedFiles.length);
    }
    return uris;
  }

  /** Copies the files of `rowIds` into the cache and returns the URIs for shareStagedFiles. */
  function stageFiles(rowIds, options = {}) {
    return raceWithSignal(copyFilesToCache(rowIds, options), options.signal);
  }

  async function shareText({ fileName, text, mimeType }) {
    const uri = await createStagingUri(fileName);
    await appStorage.writeText(uri, text);
    await shareSheet.shareFiles({ uris: [uri], mimeType });
  }

  const deleteStagedFiles = () => appStorage.deleteEntry(stagingRootUri);

  return {
    start: deleteStagedFiles,
    deleteStagedFiles,
    stageFile,
    stageFiles,
    shareStagedFiles: (uris) => shareSheet.shareFiles({ uris }),
    shareText,
  };
}
