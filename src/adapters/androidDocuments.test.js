import { STORAGE_AUTHORITY, withNameOnDisk } from './androidDocuments';

const DOWNLOADS_AUTHORITY = 'com.android.providers.downloads.documents';

test.each([
  [STORAGE_AUTHORITY, 'primary:DCIM/.trashed-1767225600-a.jpg', '.trashed-1767225600-a.jpg'],
  [STORAGE_AUTHORITY, '1A2B-3C4D:12:30 100%.jpg', '12:30 100%.jpg'],
  [STORAGE_AUTHORITY, '1A2B-3C4D:', 'display name'],
  [DOWNLOADS_AUTHORITY, 'raw:/storage/emulated/0/Download/.trashed-1-a.jpg', '.trashed-1-a.jpg'],
  [DOWNLOADS_AUTHORITY, 'msf:42', 'display name'],
  ['com.example.shares', 'archive:42', 'display name'],
])('authority %s with documentId %s has the name %s', (authority, documentId, name) => {
  const uri = `content://${authority}/tree/root/document/${encodeURIComponent(documentId)}`;

  expect(withNameOnDisk({ uri, name: 'display name' }).name).toBe(name);
});
