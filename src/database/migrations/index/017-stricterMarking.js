export const tightenMarking = [
  // 1, or NULL for a file without one.
  'ALTER TABLE files ADD COLUMN has_maker_note INTEGER',
  // These were decided without repeating the downscaling, and without the maker note.
  'DELETE FROM pixel_verdicts',
  `UPDATE duplicate_runs SET is_outdated = 1 WHERE level <> 'exact'`,
];
