import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '../../testing/temporaryDirectory';
import { hasTrashApi } from './androidProvider';
import { createNativeError } from './nativeError';
import { NATIVE_FIXES } from './nativeFixes';

const TRASHED_PREFIX_PATTERN = /^\.trashed-\d+-/;

// A file without write permission stands for one with the immutable flag.
const isLocked = (hostPath) => (fs.lstatSync(hostPath).mode & 0o200) === 0;

/** modules/scoped-storage on host files. `provider` supplies the platform's URIs and grants. */
export function createScopedStorageDouble({ platform, provider, state }) {
  const isIos = platform.OS === 'ios';

  function openEntry(uri) {
    const location = provider.resolveUri(uri);
    if (!fs.lstatSync(location.hostPath, { throwIfNoEntry: false })) {
      throw createNativeError('NOT_FOUND');
    }
    return location;
  }

  function openUnlockedEntry(uri) {
    const location = openEntry(uri);
    if (isIos && isLocked(location.hostPath)) {
      throw createNativeError('IO_ERROR', 'Operation not permitted');
    }
    return location;
  }

  /** FileManager.copyItem copies a link as a link, and keeps the immutable flag. */
  function copyItem(hostPath, copyPath) {
    fs.cpSync(hostPath, copyPath, { verbatimSymlinks: true });
    if (isLocked(copyPath) && (!isIos || NATIVE_FIXES.unlocksCopies)) {
      fs.chmodSync(copyPath, 0o644);
    }
  }

  function getDisplayName(hostPath) {
    const name = path.basename(hostPath);
    return hasTrashApi(platform) ? name.replace(TRASHED_PREFIX_PATTERN, '') : name;
  }

  function readEntry(hostPath, toUri) {
    const stats = fs.lstatSync(hostPath);
    return {
      uri: toUri(hostPath),
      name: getDisplayName(hostPath),
      isDirectory: stats.isDirectory(),
      isSymbolicLink: stats.isSymbolicLink(),
      ...(stats.isSymbolicLink() && { linkTarget: fs.readlinkSync(hostPath) }),
      sizeBytes: stats.isFile() ? stats.size : null,
      mtime: Math.floor(stats.mtimeMs),
    };
  }

  /** On a collision iOS rejects, and Android silently picks "name (1)". */
  function getUnusedPath(directoryPath, name) {
    const hostPath = path.join(directoryPath, name);
    if (!fs.existsSync(hostPath)) {
      return hostPath;
    }
    if (isIos) {
      throw createNativeError('ALREADY_EXISTS');
    }
    const { name: stem, ext: extension } = path.parse(name);
    return getUnusedPath(directoryPath, `${stem} (1)${extension}`);
  }

  function createChild(directoryUri, name, writeChild) {
    const { volume, hostPath, toUri } = openEntry(directoryUri);
    if (volume.isFull) {
      throw createNativeError('NO_SPACE');
    }
    const childPath = getUnusedPath(hostPath, name);
    writeChild(childPath);
    return readEntry(childPath, toUri);
  }

  const readBytes = (uri) => fs.readFileSync(openEntry(uri).hostPath);

  return {
    restoreAccess: async (accessToken) => provider.restoreAccess(accessToken),
    releaseAccess: async (accessToken) => provider.releaseAccess(accessToken),
    async listDirectory(uri) {
      const { hostPath, toUri } = openEntry(uri);
      return fs.readdirSync(hostPath).map((name) => readEntry(path.join(hostPath, name), toUri));
    },
    async statFile(uri) {
      const { hostPath, toUri } = openEntry(uri);
      return readEntry(hostPath, toUri);
    },
    async prepareRead(uri) {
      if (isIos) {
        openEntry(uri);
      }
    },
    readRange: async (uri, position, length) =>
      new Uint8Array(readBytes(uri).subarray(position, position + length)),
    hashFile: async (uri) => createHash('sha256').update(readBytes(uri)).digest('hex'),
    async measureDirectory(uri) {
      const { hostPath } = openEntry(uri);
      const getSize = (filePath) => fs.statSync(path.join(hostPath, filePath)).size;
      return listFiles(hostPath).reduce((total, filePath) => total + getSize(filePath), 0);
    },
    copyFile: async (uri, directoryUri, name) =>
      createChild(directoryUri, name, (childPath) => copyItem(openEntry(uri).hostPath, childPath)),
    async importFile(uri, destinationUri) {
      const bytes = readBytes(uri);
      if (bytes.length > state.freeBytes) {
        throw createNativeError('NO_SPACE');
      }
      fs.writeFileSync(provider.resolveUri(destinationUri).hostPath, bytes);
    },
    listNames: async (uri) => fs.readdirSync(openEntry(uri).hostPath),
    getFreeSpace: async () => state.freeBytes,
    makeDirectory: async (parentUri, name) => createChild(parentUri, name, fs.mkdirSync),
    async moveEntry(uri, parentUri, directoryUri) {
      const { volume, hostPath, toUri } = openUnlockedEntry(uri);
      if (!isIos && !volume.canMove) {
        throw createNativeError('MOVE_UNSUPPORTED');
      }
      if (!isIos && openEntry(parentUri).hostPath !== path.dirname(hostPath)) {
        throw createNativeError('IO_ERROR');
      }
      const movedPath = path.join(openEntry(directoryUri).hostPath, path.basename(hostPath));
      if (fs.existsSync(movedPath)) {
        throw createNativeError('ALREADY_EXISTS');
      }
      fs.renameSync(hostPath, movedPath);
      return readEntry(movedPath, toUri);
    },
    async renameEntry(uri, name) {
      const { hostPath, toUri } = openUnlockedEntry(uri);
      const renamedPath = getUnusedPath(path.dirname(hostPath), name);
      fs.renameSync(hostPath, renamedPath);
      return readEntry(renamedPath, toUri);
    },
    async trashEntry(uri) {
      const { volume, hostPath } = openUnlockedEntry(uri);
      if (isIos && !NATIVE_FIXES.trashesAfterCoordination) {
        await new Promise(() => {});
      }
      if (!volume.hasTrash || !(isIos || hasTrashApi(platform))) {
        throw createNativeError('TRASH_UNSUPPORTED');
      }
      fs.rmSync(hostPath, { recursive: true });
    },
    deleteEntry: async (uri) => fs.rmSync(openUnlockedEntry(uri).hostPath, { recursive: true }),
  };
}
