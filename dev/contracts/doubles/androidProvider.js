import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createNativeError } from './nativeError';

const AUTHORITY = 'com.android.externalstorage.documents';

// The system's top directories cannot be trashed, although their contents can.
const UNTRASHABLE_ID_PATTERN = /:(DCIM|Pictures|Movies|Documents)$/;

const encodeDocumentId = (volume, hostPath) =>
  encodeURIComponent(`${volume.id}:${path.relative(volume.directory, hostPath)}`);

export const hasTrashApi = (platform) => platform.OS === 'android' && platform.Version >= 37;

/** Android's storage provider: tree and document URIs under persisted grants. */
export function createAndroidProvider({ platform, volumes }) {
  const volumesByTreeUri = new Map();

  function grantAccess(volume, volumePath) {
    const treeId = encodeDocumentId(volume, path.join(volume.directory, volumePath));
    const uri = `content://${AUTHORITY}/tree/${treeId}`;
    volumesByTreeUri.set(uri, volume);
    return { uri, bookmark: btoa(uri) };
  }

  function resolveUri(uri) {
    if (uri.startsWith('file://')) {
      return { hostPath: fileURLToPath(uri), toUri: () => uri };
    }
    const [treeUri, encodedId = treeUri.split('/').at(-1)] = uri.split('/document/');
    if (!volumesByTreeUri.has(treeUri)) {
      throw createNativeError('ACCESS_REVOKED');
    }
    const documentId = decodeURIComponent(encodedId);
    const volume = volumes.find(({ id }) => documentId.startsWith(`${id}:`));
    // The provider reports the documents of an unplugged drive as missing.
    if (!volume.isConnected) {
      throw createNativeError('NOT_FOUND');
    }
    return {
      volume,
      documentId,
      hostPath: path.join(volume.directory, documentId.slice(volume.id.length + 1)),
      toUri: (hostPath) => `${treeUri}/document/${encodeDocumentId(volume, hostPath)}`,
    };
  }

  function restoreAccess(treeUri) {
    if (volumesByTreeUri.get(treeUri)?.isConnected === false) {
      throw createNativeError('SOURCE_UNREACHABLE');
    }
    const { volume, documentId, hostPath, toUri } = resolveUri(treeUri);
    if (!fs.existsSync(hostPath)) {
      throw createNativeError('SOURCE_UNREACHABLE');
    }
    return {
      rootUri: toUri(hostPath),
      baseUri: treeUri,
      name: path.basename(hostPath),
      authority: AUTHORITY,
      documentId,
      canTrash:
        hasTrashApi(platform) &&
        volume.hasTrash === true &&
        !UNTRASHABLE_ID_PATTERN.test(documentId),
    };
  }

  function grantFile(volume, volumePath) {
    const { hostPath, toUri } = resolveUri(grantAccess(volume, volumePath).uri);
    return toUri(hostPath);
  }

  function revokeAccess(volume) {
    for (const [treeUri, grantedVolume] of volumesByTreeUri) {
      if (grantedVolume === volume) {
        volumesByTreeUri.delete(treeUri);
      }
    }
  }

  return {
    grantAccess,
    grantFile,
    resolveUri,
    restoreAccess,
    releaseAccess: (treeUri) => volumesByTreeUri.delete(treeUri),
    revokeAccess,
  };
}
