import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { isPathWithin } from '@/core/paths';
import { createNativeError } from './nativeError';

const toUri = (hostPath) => pathToFileURL(hostPath).href;

/** The iOS sandbox: file URLs that open only while the scope of their root is held. */
export function createIosProvider({ volumes, appDirectory }) {
  const heldRootsByToken = new Map();
  const revokedVolumes = new Set();
  const findVolume = (hostPath) =>
    volumes.find(({ directory }) => isPathWithin(hostPath, directory));

  function grantAccess(volume, volumePath) {
    const hostPath = path.join(volume.directory, volumePath);
    revokedVolumes.delete(volume);
    return { uri: `${toUri(hostPath)}/`, bookmark: Buffer.from(hostPath).toString('base64') };
  }

  /** The picker's import mode copies the file into the app's container. */
  function grantFile(volume, volumePath) {
    const copyPath = path.join(appDirectory, 'tmp', path.basename(volumePath));
    fs.cpSync(path.join(volume.directory, volumePath), copyPath);
    return toUri(copyPath);
  }

  function resolveUri(uri) {
    const hostPath = path.resolve(fileURLToPath(uri));
    const volume = findVolume(hostPath);
    const roots = [appDirectory, ...heldRootsByToken.values()];
    if (revokedVolumes.has(volume) || !roots.some((root) => isPathWithin(hostPath, root))) {
      throw createNativeError('ACCESS_REVOKED');
    }
    if (volume?.isConnected === false) {
      throw createNativeError('NOT_FOUND');
    }
    return { volume, hostPath, toUri };
  }

  function restoreAccess(accessToken) {
    const hostPath = Buffer.from(accessToken, 'base64').toString();
    const volume = findVolume(hostPath);
    if (!volume.isConnected || !fs.existsSync(hostPath)) {
      throw createNativeError('SOURCE_UNREACHABLE');
    }
    if (revokedVolumes.has(volume)) {
      throw createNativeError('ACCESS_REVOKED');
    }
    heldRootsByToken.set(accessToken, hostPath);
    return {
      accessToken,
      rootUri: `${toUri(hostPath)}/`,
      name: path.basename(hostPath),
      isVolumeLocal: true,
      isVolumeInternal: true,
      isUbiquitous: false,
    };
  }

  return {
    grantAccess,
    grantFile,
    resolveUri,
    restoreAccess,
    releaseAccess: (accessToken) => heldRootsByToken.delete(accessToken),
    revokeAccess: (volume) => revokedVolumes.add(volume),
  };
}
