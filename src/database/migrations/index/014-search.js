export const addSearchIndexes = [
  // Earlier color vectors count dark pixels at full saturation. They stay in use until each is
  // computed again from its thumbnail.
  'ALTER TABLE file_features ADD COLUMN is_color_outdated INTEGER NOT NULL DEFAULT 0',
  'UPDATE file_features SET is_color_outdated = 1',
  'CREATE INDEX outdated_color_vectors ON file_features (row_id) WHERE is_color_outdated = 1',
];
