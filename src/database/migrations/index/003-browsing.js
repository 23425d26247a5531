// One index for each field sort, in the order of src/database/sortOrders.js. Each ends in
// source_id, so the list of one source is also read from the index alone.
export const createBrowsingIndexes = [
  'CREATE INDEX files_by_date ON files (display_date, name_sort_key, source_id)',
  'CREATE INDEX files_by_name ON files (name_sort_key, source_id)',
  'CREATE INDEX files_by_size ON files (size_bytes, source_id)',
  `CREATE INDEX files_by_aspect ON files (aspect, display_date, source_id)
   WHERE aspect IS NOT NULL`,
  `CREATE INDEX files_by_camera ON files (folded_camera, display_date, source_id)
   WHERE folded_camera IS NOT NULL`,
  `CREATE INDEX files_by_lens ON files (folded_lens, display_date, source_id)
   WHERE folded_lens IS NOT NULL`,
  'CREATE INDEX files_by_iso ON files (iso, display_date, source_id) WHERE iso IS NOT NULL',
];
