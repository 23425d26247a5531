export const addMetadataFields = [
  // A flag is NULL until the file has been read by a version that knows it.
  'has_motion INTEGER',
  'has_depth INTEGER',
  'has_alpha INTEGER',
  'is_animated INTEGER',
  'is_lossless INTEGER',
  'lacks_end_marker INTEGER',
  'bit_depth INTEGER',
  'jpeg_quality INTEGER',
  'taken_at_source TEXT',
  'rating INTEGER',
  ...['title', 'city', 'state', 'country', 'creator', 'copyright'].flatMap((column) => [
    `${column} TEXT`,
    `folded_${column} TEXT`,
  ]),
  ...['descriptions', 'comments', 'other_keywords', 'people'].flatMap((column) => [
    `${column} TEXT NOT NULL DEFAULT '[]'`,
    `folded_${column} TEXT`,
  ]),
].map((definition) => `ALTER TABLE files ADD COLUMN ${definition}`);
