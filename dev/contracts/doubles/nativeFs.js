import fs from 'node:fs';
import path from 'node:path';
import { createNativeError } from './nativeError';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../assets');

/** The library strips the scheme and does not percent-decode. */
const stripScheme = (libraryPath) => libraryPath.replace(/^file:\/\//, '');

/** @dr.pogodin/react-native-fs 2.40, with each platform's overwrite rules and error codes. */
export function createNativeFsDouble({ platform, appDirectory, state }) {
  const isIos = platform.OS === 'ios';
  const cacheDirectory = path.join(appDirectory, isIos ? 'Library/Caches' : 'cache');
  const excludedFromBackup = new Set();
  fs.mkdirSync(cacheDirectory, { recursive: true });

  function requirePath(hostPath, code = 'ENOENT') {
    if (!fs.existsSync(hostPath)) {
      throw createNativeError(code);
    }
    return hostPath;
  }

  /** Android's streams parse a path as a URI, so a colon makes its start an unknown scheme. */
  function toStreamPath(libraryPath) {
    if (!isIos && stripScheme(libraryPath).includes(':')) {
      throw createNativeError('ENOENT', 'ENOENT: No content provider');
    }
    return stripScheme(libraryPath);
  }

  function moveFile(hostPath, destinationPath) {
    const missingCode = isIos ? 'NSCocoaErrorDomain:4' : 'ENOENT';
    requirePath(hostPath, missingCode);
    requirePath(path.dirname(destinationPath), missingCode);
    if (isIos && fs.existsSync(destinationPath)) {
      throw createNativeError('NSCocoaErrorDomain:516');
    }
    fs.renameSync(hostPath, destinationPath);
  }

  const readFile = async (libraryPath, encoding) =>
    fs.readFileSync(requirePath(toStreamPath(libraryPath)), encoding);

  const platformMembers = isIos
    ? { LibraryDirectoryPath: path.join(appDirectory, 'Library'), MainBundlePath: ASSET_DIRECTORY }
    : {
        readFileAssets: (assetPath, encoding) =>
          readFile(path.join(ASSET_DIRECTORY, assetPath), encoding),
      };

  return {
    ...platformMembers,
    CachesDirectoryPath: cacheDirectory,
    DocumentDirectoryPath: path.join(appDirectory, isIos ? 'Documents' : 'files'),
    exists: async (libraryPath) => fs.existsSync(stripScheme(libraryPath)),
    async mkdir(libraryPath, options = {}) {
      fs.mkdirSync(stripScheme(libraryPath), { recursive: true });
      if (isIos && options.NSURLIsExcludedFromBackupKey) {
        excludedFromBackup.add(stripScheme(libraryPath));
      }
    },
    readFile,
    async writeFile(libraryPath, content, encoding) {
      requirePath(path.dirname(toStreamPath(libraryPath)));
      if (Buffer.byteLength(content, encoding) > state.freeBytes) {
        throw isIos
          ? createNativeError('NSCocoaErrorDomain:640')
          : createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
      }
      fs.writeFileSync(toStreamPath(libraryPath), content, encoding);
    },
    async write(libraryPath, content, position, encoding) {
      const hostPath = stripScheme(libraryPath);
      const descriptor = fs.openSync(hostPath, fs.existsSync(hostPath) ? 'r+' : 'w');
      fs.writeSync(descriptor, content, position, encoding);
      fs.closeSync(descriptor);
    },
    moveFile: async (from, into) => moveFile(stripScheme(from), stripScheme(into)),
    async unlink(libraryPath) {
      const hostPath = requirePath(stripScheme(libraryPath), isIos ? 'ENOENT' : 'RNFS');
      fs.rmSync(hostPath, { recursive: true });
    },
    /** The paths that iOS leaves out of a backup. */
    excludedFromBackup,
  };
}
