import uuid from 'react-native-uuid';
import { getTransferTimeout } from '@/core/timeouts';
import { MIN_LARGE_FILE_BYTES } from './createDecodeGuard';
import { MIN_FREE_BYTES } from './indexSpace';

/** A copy cannot be cancelled, and holds one of the source's reads for as long as it runs. */
const MAX_COPY_BYTES = 256_000_000;

/** Copies a file of a drive or share to the cache, where reading it again costs no transfer. */
export function createCacheCopier({ appStorage, fileSystem, scheduler }) {
  /** The small files that are read at once fit within MIN_FREE_BYTES. Large ones take turns. */
  async function hasSpaceFor(sizeBytes) {
    if (sizeBytes < MIN_LARGE_FILE_BYTES) {
      return true;
    }
    return (
      sizeBytes <= MAX_COPY_BYTES && (await appStorage.getFreeSpace()) - sizeBytes >= MIN_FREE_BYTES
    );
  }

  /** Resolves with whether the copy is whole. A provider's pipe can end early without an error. */
  async function copyFile({ uri, sizeBytes }, copyUri) {
    const copying = appStorage.importFile(uri, copyUri);
    try {
      await scheduler.withTimeout(copying, getTransferTimeout(sizeBytes));
      return (await fileSystem.statFile(copyUri)).sizeBytes === sizeBytes;
    } catch (error) {
      if (error.code !== 'TIMEOUT') {
        return false;
      }
      // The native call is still running, and can create the copy later.
      Promise.allSettled([copying.then(() => appStorage.deleteEntry(copyUri))]);
      throw error;
    }
  }

  /**
   * Resolves with the result of `readCopy(copyUri)`, and deletes the copy. Resolves with null when
   * `file` is too large, has another size now or cannot be copied. The caller then reads the
   * original, which shows whether the file, the source or the phone is at fault.
   */
  return async function withCacheCopy(file, readCopy) {
    if (!(await hasSpaceFor(file.sizeBytes))) {
      return null;
    }
    const copyUri = `${appStorage.cacheDirectoryUri}/${uuid.v4()}.${file.ext}`;
    try {
      return (await copyFile(file, copyUri)) ? await readCopy(copyUri) : null;
    } finally {
      await appStorage.deleteEntry(copyUri);
    }
  };
}
