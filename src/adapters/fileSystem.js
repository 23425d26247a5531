import { CodedError } from '@/core/errors';
import { withNameOnDisk } from './androidDocuments';
import { buildAndroidAccess, buildIosAccess } from './buildAccess';
import { withErrorCodes } from './codedErrors';

const PORT_ERROR_CODES = new Set([
  'ACCESS_REVOKED',
  'SOURCE_UNREACHABLE',
  'NOT_FOUND',
  'ALREADY_EXISTS',
  'MOVE_UNSUPPORTED',
  'TRASH_UNSUPPORTED',
  'NO_SPACE',
]);

const getErrorCode = (error) => (PORT_ERROR_CODES.has(error.code) ? error.code : 'IO_ERROR');

export function createFileSystem({ platform, picker, scopedStorage }) {
  const isIos = platform.OS === 'ios';

  /** Resolves with null when the user cancels, or when an earlier tap has opened the picker. */
  async function waitForPick(pick) {
    try {
      return await pick;
    } catch (error) {
      const { OPERATION_CANCELED, IN_PROGRESS } = picker.errorCodes;
      if (error.code === OPERATION_CANCELED || error.code === IN_PROGRESS) {
        return null;
      }
      throw error;
    }
  }

  async function pickDirectory() {
    const directory = await waitForPick(picker.pickDirectory({ requestLongTermAccess: true }));
    if (!directory) {
      return null;
    }
    if (isIos) {
      // restoreAccess holds a scope of its own, from the bookmark.
      await picker.releaseSecureAccess([directory.uri]);
    }
    // The picker resolves even when it could not get lasting access.
    if (directory.bookmarkStatus !== 'success') {
      const reason = directory.bookmarkError ?? directory.error;
      throw new CodedError('ACCESS_REVOKED', `No lasting access to ${directory.uri}: ${reason}`);
    }
    return isIos ? directory.bookmark : directory.uri;
  }

  async function pickFile({ kind = 'image' } = {}) {
    // On iOS, import gives a copy that needs no scope. On Android it can open the photo library.
    const mode = isIos ? 'import' : 'open';
    // Providers give a JSON file one of several MIME types, so no narrower filter is reliable.
    const type = kind === 'image' ? picker.types.images : picker.types.allFiles;
    const files = await waitForPick(picker.pick({ mode, type }));
    return files && { uri: files[0].uri, name: files[0].name ?? '' };
  }

  async function restoreAccess(accessToken) {
    const root = await scopedStorage.restoreAccess(accessToken);
    return isIos ? buildIosAccess(root) : buildAndroidAccess(accessToken, root, platform.Version);
  }

  async function listDirectory(uri) {
    const entries = await scopedStorage.listDirectory(uri);
    return isIos ? entries : entries.map(withNameOnDisk);
  }

  async function statFile(uri) {
    const entry = await scopedStorage.statFile(uri);
    return isIos ? entry : withNameOnDisk(entry);
  }

  return {
    ...withErrorCodes(getErrorCode, {
      pickDirectory,
      pickFile,
      restoreAccess,
      releaseAccess: (accessToken) => scopedStorage.releaseAccess(accessToken),
      listDirectory,
      statFile,
      prepareRead: (uri) => scopedStorage.prepareRead(uri),
      readRange: (uri, position, length) => scopedStorage.readRange(uri, position, length),
      hashFile: (uri) => scopedStorage.hashFile(uri),
      copyFile: (uri, directoryUri, name) => scopedStorage.copyFile(uri, directoryUri, name),
      moveEntry: (uri, parentUri, directoryUri) =>
        scopedStorage.moveEntry(uri, parentUri, directoryUri),
      renameEntry: (uri, name) => scopedStorage.renameEntry(uri, name),
      makeDirectory: (parentUri, name) => scopedStorage.makeDirectory(parentUri, name),
      trashEntry: (uri) => scopedStorage.trashEntry(uri),
      deleteEntry: (uri) => scopedStorage.deleteEntry(uri),
    }),
    getDisplayUri: (uri) => uri,
  };
}
