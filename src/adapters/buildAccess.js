// Turns the facts that modules/scoped-storage reports about a root into the port's access.

import { CodedError } from '@/core/errors';
import { STORAGE_AUTHORITY } from './androidDocuments';

const IOS_TRASH_PATTERN = /\/\.Trash(es)?\//;

const TRASH_API_LEVEL = 37;
const TOP_DIRECTORY_PATTERN = /^[^/]+\/[^/]+$/;

const KINDS_BY_AUTHORITY = {
  'com.android.providers.downloads.documents': 'local',
  'com.android.mtp.documents': 'external',
};

/** The system's provider names its documents "volume:path"; "home" is the Documents directory. */
function getStoragePath(documentId) {
  return documentId.replace(/^home:/, 'primary:Documents/').replace(':', '/');
}

function joinKeySegments(path) {
  return path.split('/').filter(Boolean).join('/');
}

function getAndroidKind(authority, path) {
  if (authority === STORAGE_AUTHORITY) {
    return path.startsWith('primary/') ? 'local' : 'external';
  }
  // Other providers are apps that serve a share or a cloud account.
  return KINDS_BY_AUTHORITY[authority] ?? 'network';
}

/**
 * The system's provider reports no trash for a top directory such as DCIM, which cannot be trashed
 * itself, and has one for the files in it. `trashEntry` reads the flag of each file.
 */
function getAndroidTrashSupport({ authority, canTrash }, path, apiLevel) {
  if (canTrash) {
    return 'supported';
  }
  const isTopDirectory =
    authority === STORAGE_AUTHORITY && TOP_DIRECTORY_PATTERN.test(joinKeySegments(path));
  return isTopDirectory && apiLevel >= TRASH_API_LEVEL ? 'unknown' : 'unsupported';
}

export function buildAndroidAccess(accessToken, root, apiLevel) {
  const { rootUri, baseUri, name, authority, documentId } = root;
  const path = authority === STORAGE_AUTHORITY ? getStoragePath(documentId) : documentId;
  const kind = getAndroidKind(authority, path);
  return {
    accessToken,
    rootUri,
    baseUri,
    name,
    kind,
    locationKey: joinKeySegments(`${authority}/${path}`),
    trashSupport: getAndroidTrashSupport(root, path, apiLevel),
    isCloudBacked: kind === 'network',
    // The system's providers pass each new name through FileUtils.buildValidFatFilename.
    replacesCharacters: kind !== 'network',
  };
}

/** Files mounts shares and drives under LiveFiles, where the volume flags may describe the mount. */
function getIosKind({ rootUri, isVolumeLocal, isVolumeInternal }) {
  if (!isVolumeLocal || rootUri.includes('/LiveFiles/com.apple.filesystems.smbclientd/')) {
    return 'network';
  }
  const isDrive = rootUri.includes('/LiveFiles/com.apple.filesystems.userfsd/');
  return isDrive || !isVolumeInternal ? 'external' : 'local';
}

export function buildIosAccess(root) {
  // A bookmark follows its directory into Recently Deleted. A file there must never count as the
  // kept copy of a duplicate.
  if (IOS_TRASH_PATTERN.test(root.rootUri)) {
    throw new CodedError('SOURCE_UNREACHABLE', `rootUri ${root.rootUri} is in the trash`);
  }
  const baseUri = root.rootUri.replace(/\/$/, '');
  // /var is a link to /private/var, and a bookmark can resolve to either.
  const path = decodeURIComponent(baseUri.replace(/^file:\/\/(\/private(?=\/))?/, ''));
  return {
    accessToken: root.accessToken,
    rootUri: `${baseUri}/`,
    baseUri,
    name: root.name,
    kind: getIosKind(root),
    locationKey: joinKeySegments(path.normalize('NFC')),
    // iOS reveals whether a volume has a trash only when trashItem fails.
    trashSupport: 'unknown',
    isCloudBacked: root.isUbiquitous,
    replacesCharacters: false,
  };
}
