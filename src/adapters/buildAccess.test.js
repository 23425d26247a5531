import { buildAndroidAccess, buildIosAccess } from './buildAccess';

const STORAGE = 'com.android.externalstorage.documents';
const LIVE_FILES = 'file:///private/var/mobile/Library/LiveFiles';

const buildAndroid = (authority, documentId) =>
  buildAndroidAccess('token', { authority, documentId, canTrash: false });

const buildIos = (root) =>
  buildIosAccess({
    rootUri: 'file:///private/var/mobile/Photos/',
    isVolumeLocal: true,
    isVolumeInternal: true,
    ...root,
  });

test.each([
  [STORAGE, 'primary:DCIM', 'local'],
  [STORAGE, 'home:', 'local'],
  [STORAGE, '1A2B-3C4D:DCIM', 'external'],
  ['com.android.mtp.documents', '7', 'external'],
  ['com.example.shares', 'archive/photos', 'network'],
])('Android authority %s with documentId %s has kind %s', (authority, documentId, kind) => {
  expect(buildAndroid(authority, documentId).kind).toBe(kind);
});

test('both Android ids of the Documents directory have one locationKey', () => {
  expect(buildAndroid(STORAGE, 'home:Scans').locationKey).toBe(
    buildAndroid(STORAGE, 'primary:Documents/Scans').locationKey,
  );
});

test.each([
  [{}, 'local'],
  [{ isVolumeInternal: false }, 'external'],
  [{ rootUri: `${LIVE_FILES}/com.apple.filesystems.userfsd/SSD/` }, 'external'],
  [{ isVolumeLocal: false }, 'network'],
  [{ rootUri: `${LIVE_FILES}/com.apple.filesystems.smbclientd/Archive/` }, 'network'],
])('iOS root %j has kind %s', (root, kind) => {
  expect(buildIos(root).kind).toBe(kind);
});

test('an iOS path has one locationKey with and without /private', () => {
  expect(buildIos({ rootUri: 'file:///var/mobile/Photos/' }).locationKey).toBe(
    buildIos({}).locationKey,
  );
});

test('iOS access carries the renewed bookmark', () => {
  expect(buildIos({ accessToken: 'renewed' }).accessToken).toBe('renewed');
});

test.each([
  'file:///private/var/mobile/Documents/.Trash/Photos/',
  `${LIVE_FILES}/com.apple.filesystems.userfsd/SSD/.Trashes/501/Photos/`,
])('the trashed iOS root %s is unreachable', (rootUri) => {
  expect(() => buildIos({ rootUri })).toThrow(
    expect.objectContaining({ code: 'SOURCE_UNREACHABLE' }),
  );
});
