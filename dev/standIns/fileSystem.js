import { createHash, randomUUID } from 'node:crypto';
import { constants as fileConstants } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { CodedError } from '@/core/errors';
import { getBaseName, getParentPath, joinPath, splitFileName } from '@/core/paths';
import { foldText } from '@/core/text';
import { withCodedErrors } from './hostErrors';

const HASH_CHUNK_BYTES = 256 * 1024;
const FAT_RESERVED_PATTERN = /[\u0000-\u001f\u007f"*:<>?\\|]/g;

async function readEntry({ uri, hostPath, volume }) {
  const stats = await fs.lstat(hostPath);
  return {
    uri,
    name: path.basename(hostPath),
    isDirectory: stats.isDirectory(),
    isSymbolicLink: stats.isSymbolicLink(),
    ...(stats.isSymbolicLink() && { linkTarget: await fs.readlink(hostPath) }),
    sizeBytes: stats.isFile() ? stats.size : null,
    mtime: volume?.hasMtime === false ? null : Math.floor(stats.mtimeMs),
  };
}

/** A child that cannot be opened, such as one with a name that is not UTF-8, is still listed. */
async function readListedEntry(document, child) {
  const [outcome] = await Promise.allSettled([readEntry(document)]);
  const { uri, hostPath } = document;
  return (
    outcome.value ?? {
      uri,
      name: path.basename(hostPath),
      isDirectory: child.isDirectory(),
      isSymbolicLink: child.isSymbolicLink(),
      sizeBytes: null,
      mtime: null,
    }
  );
}

async function readNameKeys(directory) {
  const toKey = directory.volume.isCaseInsensitive ? foldText : (name) => name;
  const keys = new Set((await fs.readdir(directory.hostPath)).map(toKey));
  return { has: (name) => keys.has(toKey(name)) };
}

/** Returns the child of that name, or "name (1)" on a collision, as Android does silently. */
async function getUnusedChild(directory, requestedName) {
  const name = directory.volume.replacesCharacters
    ? requestedName.replace(FAT_RESERVED_PATTERN, '_')
    : requestedName;
  if (name.includes('/') || name === '.' || name === '..') {
    throw new CodedError('IO_ERROR', `name must be one path segment, received ${name}`);
  }
  const existingNames = await readNameKeys(directory);
  const { stem, extension } = splitFileName(name);
  let unusedName = name;
  for (let counter = 1; existingNames.has(unusedName); counter += 1) {
    unusedName = `${stem} (${counter})${extension}`;
  }
  return directory.getChild(unusedName);
}

function assertVolumeHasSpace(volume) {
  if (volume.isFull) {
    throw new CodedError('NO_SPACE', `Volume ${volume.name} is full`);
  }
}

/** The fileSystem port on host directories. `picker` supplies what the user picks next. */
export function createFileSystemStandIn({ volumes, picker, trashDirectory }) {
  async function openDocument(uri) {
    if (uri.startsWith('file://')) {
      return { uri, hostPath: volumes.resolveHostPath(uri) };
    }
    const document = volumes.resolveDocument(uri);
    if (document.volume.delayMs > 0) {
      await delay(document.volume.delayMs);
    }
    return document;
  }

  /** For the methods that would follow a symbolic link, which the port does not allow. */
  async function openContent(uri) {
    const document = await openDocument(uri);
    if ((await fs.lstat(document.hostPath)).isSymbolicLink()) {
      throw new CodedError('IO_ERROR', `uri ${uri} is a symbolic link`);
    }
    return document;
  }

  async function restoreAccess(accessToken) {
    const { volume, volumePath, uri, hostPath } = await openDocument(accessToken);
    await fs.access(hostPath).catch((cause) => {
      throw new CodedError('SOURCE_UNREACHABLE', `Root ${hostPath} does not exist`, { cause });
    });
    return {
      accessToken,
      rootUri: uri,
      baseUri: accessToken,
      name: getBaseName(volumePath) || volume.name,
      kind: volume.kind,
      locationKey: joinPath(volume.mountId, volumePath),
      trashSupport: volume.trashSupport ?? (volume.hasTrash ? 'supported' : 'unsupported'),
      isCloudBacked: volume.isCloudBacked,
      replacesCharacters: volume.replacesCharacters,
    };
  }

  async function listDirectory(uri) {
    const directory = await openContent(uri);
    const children = await fs.readdir(directory.hostPath, { withFileTypes: true });
    // Document providers expose no device files. iOS lists symbolic links.
    const documents = children.filter(
      (child) => child.isFile() || child.isDirectory() || child.isSymbolicLink(),
    );
    return Promise.all(
      documents.map((child) => readListedEntry(directory.getChild(child.name), child)),
    );
  }

  async function readRange(uri, position, length) {
    const fileHandle = await fs.open((await openContent(uri)).hostPath);
    try {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await fileHandle.read(bytes, 0, length, position);
      return bytesRead === length ? bytes : bytes.slice(0, bytesRead);
    } finally {
      await fileHandle.close();
    }
  }

  async function hashFile(uri) {
    const fileHandle = await fs.open((await openContent(uri)).hostPath);
    try {
      const hash = createHash('sha256');
      const chunk = Buffer.allocUnsafe(HASH_CHUNK_BYTES);
      let { bytesRead } = await fileHandle.read(chunk);
      while (bytesRead > 0) {
        hash.update(chunk.subarray(0, bytesRead));
        ({ bytesRead } = await fileHandle.read(chunk));
      }
      return hash.digest('hex');
    } finally {
      await fileHandle.close();
    }
  }

  async function copyFile(uri, directoryUri, name) {
    const original = await openDocument(uri);
    const directory = await openContent(directoryUri);
    assertVolumeHasSpace(directory.volume);
    const copy = await getUnusedChild(directory, name);
    const { linkTarget } = await readEntry(original);
    if (linkTarget !== undefined) {
      await fs.symlink(linkTarget, copy.hostPath);
      return readEntry(copy);
    }
    await fs.copyFile(original.hostPath, copy.hostPath, fileConstants.COPYFILE_EXCL);
    const mtime = directory.volume.preservesMtime
      ? (await fs.stat(original.hostPath)).mtime
      : new Date();
    await fs.utimes(copy.hostPath, mtime, mtime);
    return readEntry(copy);
  }

  async function moveEntry(uri, parentUri, directoryUri) {
    const document = await openDocument(uri);
    const parent = await openDocument(parentUri);
    const directory = await openContent(directoryUri);
    if (!document.volume.canMove || document.treeUri !== directory.treeUri) {
      throw new CodedError('MOVE_UNSUPPORTED', `The provider cannot move uri ${uri}`);
    }
    if (parent.volumePath !== getParentPath(document.volumePath)) {
      throw new CodedError('IO_ERROR', `parentUri ${parentUri} is not the parent of uri ${uri}`);
    }
    const name = getBaseName(document.volumePath);
    if ((await readNameKeys(directory)).has(name)) {
      throw new CodedError('ALREADY_EXISTS', `Name ${name} exists in ${directory.hostPath}`);
    }
    await fs.rename(document.hostPath, directory.getChild(name).hostPath);
    return readEntry(directory.getChild(name));
  }

  async function renameEntry(uri, name) {
    const document = await openDocument(uri);
    const renamedDocument = await getUnusedChild(document.getParent(), name);
    await fs.rename(document.hostPath, renamedDocument.hostPath);
    return readEntry(renamedDocument);
  }

  async function makeDirectory(parentUri, name) {
    const parent = await openContent(parentUri);
    assertVolumeHasSpace(parent.volume);
    const directory = await getUnusedChild(parent, name);
    await fs.mkdir(directory.hostPath);
    return readEntry(directory);
  }

  async function trashEntry(uri) {
    const { volume, hostPath } = await openDocument(uri);
    if (!volume.hasTrash) {
      throw new CodedError('TRASH_UNSUPPORTED', `Volume ${volume.name} has no trash`);
    }
    const trashPath = path.join(trashDirectory, randomUUID(), path.basename(hostPath));
    await fs.cp(hostPath, trashPath, {
      recursive: true,
      preserveTimestamps: true,
      verbatimSymlinks: true,
    });
    await fs.rm(hostPath, { recursive: true });
  }

  return {
    ...withCodedErrors({
      pickDirectory: picker.takeDirectory,
      pickFile: picker.takeFile,
      restoreAccess,
      releaseAccess: volumes.releaseAccess,
      listDirectory,
      statFile: async (uri) => readEntry(await openDocument(uri)),
      prepareRead: async (uri) => fs.access((await openDocument(uri)).hostPath),
      readRange,
      hashFile,
      copyFile,
      moveEntry,
      renameEntry,
      makeDirectory,
      trashEntry,
      deleteEntry: async (uri) => fs.rm((await openDocument(uri)).hostPath, { recursive: true }),
    }),
    getDisplayUri: (uri) => uri,
  };
}
