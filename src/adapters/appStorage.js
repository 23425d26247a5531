import uuid from 'react-native-uuid';
import { getAppDirectories } from './appDirectories';
import { withErrorCodes } from './codedErrors';

const FILE_SCHEME = 'file://';

// react-native-fs 2.40 reports a Foundation error as "domain:code".
const IOS_FILE_EXISTS = 'NSCocoaErrorDomain:516';
const CODES_BY_LIBRARY_CODE = {
  ENOENT: 'NOT_FOUND',
  NOT_FOUND: 'NOT_FOUND',
  NO_SPACE: 'NO_SPACE',
  'NSCocoaErrorDomain:4': 'NOT_FOUND',
  'NSCocoaErrorDomain:260': 'NOT_FOUND',
  'NSCocoaErrorDomain:640': 'NO_SPACE',
};

/** Android reports a full disk only in the message, and with code ENOENT if opening failed. */
function getErrorCode(error) {
  return error.message.includes('ENOSPC')
    ? 'NO_SPACE'
    : (CODES_BY_LIBRARY_CODE[error.code] ?? 'IO_ERROR');
}

function toFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs 2.40 strips "file://" without decoding. */
function toLibraryPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function createAppStorage({ platform, nativeFs, scopedStorage, base64 }) {
  const { indexPath, cachePath } = getAppDirectories({ platform, nativeFs });

  async function deletePath(path) {
    if (await nativeFs.exists(path)) {
      await nativeFs.unlink(path);
    }
  }

  /** Android replaces the destination; iOS refuses to. */
  async function movePath(path, destinationPath) {
    try {
      await nativeFs.moveFile(path, destinationPath);
    } catch (error) {
      if (error.code !== IOS_FILE_EXISTS) {
        throw error;
      }
      await nativeFs.unlink(destinationPath);
      await nativeFs.moveFile(path, destinationPath);
    }
  }

  /**
   * Writes through a temporary file, so that a failure leaves no partial file at `uri`. It also
   * keeps user-chosen names out of Android's streams, which read a ":" in a path as a URI scheme.
   */
  async function replaceFile(uri, writeToPath) {
    const temporaryPath = `${cachePath}/${uuid.v4()}.tmp`;
    try {
      await writeToPath(temporaryPath);
      await movePath(temporaryPath, toLibraryPath(uri));
    } catch (error) {
      await deletePath(temporaryPath);
      throw error;
    }
  }

  function readAsset(path) {
    return platform.OS === 'ios'
      ? nativeFs.readFile(`${nativeFs.MainBundlePath}/${path}`, 'utf8')
      : nativeFs.readFileAssets(path, 'utf8');
  }

  return {
    indexDirectoryUri: toFileUri(indexPath),
    cacheDirectoryUri: toFileUri(cachePath),
    ...withErrorCodes(getErrorCode, {
      makeDirectory: (uri) => nativeFs.mkdir(toLibraryPath(uri)),
      writeFile: (uri, bytes) =>
        replaceFile(uri, (path) => nativeFs.writeFile(path, base64.fromByteArray(bytes), 'base64')),
      writeText: (uri, text) => replaceFile(uri, (path) => nativeFs.writeFile(path, text, 'utf8')),
      // On iOS, react-native-fs 2.40 creates a missing file, and ignores the write to a read-only one.
      async writeRange(uri, position, bytes) {
        await scopedStorage.statFile(uri);
        await nativeFs.write(toLibraryPath(uri), base64.fromByteArray(bytes), position, 'base64');
      },
      readFile: async (uri) =>
        base64.toByteArray(await nativeFs.readFile(toLibraryPath(uri), 'base64')),
      hasEntry: (uri) => nativeFs.exists(toLibraryPath(uri)),
      moveFile: (uri, destinationUri) =>
        movePath(toLibraryPath(uri), toLibraryPath(destinationUri)),
      // react-native-fs 2.40 copies 1 KiB at a time on Android. On iOS it copies on the serial queue
      // of all its calls, so a long copy from a share would hold up every thumbnail.
      importFile: (uri, destinationUri) =>
        replaceFile(destinationUri, (path) => scopedStorage.importFile(uri, toFileUri(path))),
      deleteEntry: (uri) => deletePath(toLibraryPath(uri)),
      // readDir would build an object for each of 100,000 thumbnails on the JavaScript thread.
      getDirectorySize: (uri) => scopedStorage.measureDirectory(uri),
      listNames: (uri) => scopedStorage.listNames(uri),
      // getFSInfo counts Android's reserved blocks as free, and omits the purgeable space of iOS.
      getFreeSpace: () => scopedStorage.getFreeSpace(),
      readAsset,
    }),
    getDisplayUri: (uri) => uri,
  };
}
