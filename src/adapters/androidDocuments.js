export const STORAGE_AUTHORITY = 'com.android.externalstorage.documents';

// The ids that are paths: "volume:path" of the storage provider, and "raw:path" of Downloads.
const PATH_ID_PATTERNS = [
  /^content:\/\/com\.android\.externalstorage\.documents\/.*\/document\/[^%]+%3A(.+)$/,
  /^content:\/\/com\.android\.providers\.downloads\.documents\/.*\/document\/raw%3A(.+)$/,
];

/**
 * Returns `entry` with the name that it has on disk. On Android 17, FileSystemProvider.includeFile
 * reports the trashed file ".trashed-<time>-a.jpg" as "a.jpg". Under that name it would be indexed,
 * and could be the kept duplicate until the system purges it.
 */
export function withNameOnDisk(entry) {
  const match = PATH_ID_PATTERNS.map((pattern) => pattern.exec(entry.uri)).find(Boolean);
  const name = match && decodeURIComponent(match[1]).split('/').at(-1);
  return name ? { ...entry, name } : entry;
}
