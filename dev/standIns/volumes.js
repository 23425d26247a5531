import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { CodedError } from '@/core/errors';
import { getParentPath, isPathWithin, joinPath } from '@/core/paths';
import { createJsonFile } from './jsonFile';

const DOCUMENT_URI_PATTERN = /^(content:\/\/stand-in\/tree\/([\w-]+))(?:\/document\/([\w-]+))?$/;

const DEFAULT_VOLUME_OPTIONS = {
  kind: 'local',
  isConnected: true,
  isFull: false,
  isCaseInsensitive: false,
  isCloudBacked: false,
  replacesCharacters: false,
  hasTrash: false,
  // What restoreAccess reports; null reports the truth, as Android does. iOS reports 'unknown'.
  trashSupport: null,
  hasMtime: true,
  preservesMtime: false,
  canMove: true,
  delayMs: 0,
};

function encodeDocumentId(volume, volumePath) {
  return Buffer.from(`${volume.mountId}:${volumePath}`).toString('base64url');
}

function decodeDocumentId(documentId) {
  const [mountId, ...pathParts] = Buffer.from(documentId, 'base64url').toString().split(':');
  return { mountId, volumePath: pathParts.join(':') };
}

/** Throws ACCESS_REVOKED unless `hostPath`, with links resolved, is within `directory`. */
function assertWithinDirectory(hostPath, directory) {
  const resolvedPath = fs.existsSync(hostPath) ? fs.realpathSync.native(hostPath) : hostPath;
  if (resolvedPath !== directory && !resolvedPath.startsWith(directory + path.sep)) {
    throw new CodedError('ACCESS_REVOKED', `Path ${hostPath} is outside directory ${directory}`);
  }
}

/**
 * Host directories presented as document providers with opaque URIs and persisted grants, as
 * Android's Storage Access Framework presents them. A volume's fields are its fault switches.
 */
export function createVolumes({ dataDirectory, appDirectory }) {
  const volumes = [];
  const grants = createJsonFile(path.join(dataDirectory, 'grants.json'));

  function addVolume(options) {
    const directory = fs.realpathSync(options.directory);
    const id = options.id ?? createHash('sha256').update(directory).digest('hex').slice(0, 8);
    const name = path.basename(directory);
    const volume = { ...DEFAULT_VOLUME_OPTIONS, name, ...options, directory, id, mountId: id };
    volumes.push(volume);
    return volume;
  }

  /** Reconnects `volume` under other URIs, so that its earlier grants are unreachable. */
  function remountVolume(volume) {
    volume.mountId = `${volume.mountId}r`;
    volume.isConnected = true;
  }

  /** Returns the access token that picking `volumePath` of `volume` produces. */
  function grantAccess(volume, volumePath = '') {
    const treeUri = `content://stand-in/tree/${encodeDocumentId(volume, volumePath)}`;
    grants.set(treeUri, volume.id);
    return treeUri;
  }

  function revokeAccess(volume) {
    grants
      .getKeys()
      .filter((treeUri) => grants.get(treeUri) === volume.id)
      .forEach(grants.remove);
  }

  function createDocument(volume, treeUri, volumePath) {
    return {
      volume,
      treeUri,
      volumePath,
      uri: `${treeUri}/document/${encodeDocumentId(volume, volumePath)}`,
      hostPath: path.join(volume.directory, volumePath),
      getParent: () => createDocument(volume, treeUri, getParentPath(volumePath)),
      getChild: (name) => createDocument(volume, treeUri, joinPath(volumePath, name)),
    };
  }

  /** Resolves a tree or document URI, and throws what a provider throws when it cannot. */
  function resolveDocument(uri) {
    const [, treeUri, treeId, documentId = treeId] = DOCUMENT_URI_PATTERN.exec(uri) ?? [];
    if (!treeUri || !grants.get(treeUri)) {
      throw new CodedError('ACCESS_REVOKED', `No grant covers uri ${uri}`);
    }
    const tree = decodeDocumentId(treeId);
    const volume = volumes.find((candidate) => candidate.mountId === tree.mountId);
    if (!volume?.isConnected) {
      throw new CodedError('SOURCE_UNREACHABLE', `The volume of uri ${uri} is not connected`);
    }
    const { mountId, volumePath } = decodeDocumentId(documentId);
    if (mountId !== tree.mountId || !isPathWithin(volumePath, tree.volumePath)) {
      throw new CodedError('NOT_FOUND', `uri ${uri} is not a descendant of its tree`);
    }
    if (volumePath.split('/').includes('..')) {
      throw new CodedError('ACCESS_REVOKED', `volumePath ${volumePath} contains ".."`);
    }
    const document = createDocument(volume, treeUri, volumePath);
    // The document itself can be a link to anywhere, which can be renamed or deleted but not read.
    assertWithinDirectory(document.getParent().hostPath, volume.directory);
    return document;
  }

  /** Returns the host path of a document URI or of an app storage URI. */
  function resolveHostPath(uri) {
    if (!uri.startsWith('file://')) {
      const { hostPath, volume } = resolveDocument(uri);
      assertWithinDirectory(hostPath, volume.directory);
      return hostPath;
    }
    const hostPath = fileURLToPath(uri);
    assertWithinDirectory(hostPath, appDirectory);
    return hostPath;
  }

  return {
    getVolumes: () => volumes,
    addVolume,
    remountVolume,
    grantAccess,
    revokeAccess,
    releaseAccess: grants.remove,
    resolveDocument,
    resolveHostPath,
  };
}
