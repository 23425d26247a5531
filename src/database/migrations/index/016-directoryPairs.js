export const addDirectoryPairs = [
  // The user left the file's pair of directories alone. That suspends its mark and does not clear it.
  'ALTER TABLE duplicate_members ADD COLUMN is_left_alone INTEGER NOT NULL DEFAULT 0',
];
