export const addDuplicateDecisions = [
  // An outdated run was marked under earlier rules. It is kept for the user's choices only.
  'ALTER TABLE duplicate_runs ADD COLUMN is_outdated INTEGER NOT NULL DEFAULT 0',
  `ALTER TABLE duplicate_runs ADD COLUMN source_ids TEXT NOT NULL DEFAULT '[]'`,
  `UPDATE duplicate_runs SET is_outdated = 1, source_ids = (
    SELECT json_group_array(DISTINCT source_id) FROM duplicate_members JOIN files USING (row_id)
  )`,
  'ALTER TABLE duplicate_runs DROP COLUMN uncompared_count',

  // is_pending: the file was not indexed far enough. Otherwise it could not be read.
  `CREATE TABLE duplicate_uncompared_files (
    row_id INTEGER NOT NULL REFERENCES files ON DELETE CASCADE,
    run_id TEXT NOT NULL REFERENCES duplicate_runs ON DELETE CASCADE,
    is_pending INTEGER NOT NULL,
    PRIMARY KEY (row_id, run_id)
  ) WITHOUT ROWID`,

  // keeper_choice is NULL when the app chose the kept file, 'user' when the user did, and
  // 'userProtected' when the user chose a file that was protected at that time.
  'ALTER TABLE duplicate_groups ADD COLUMN keeper_choice TEXT',
  `UPDATE duplicate_groups SET keeper_choice = 'user' WHERE kept_row_id <> (
    SELECT row_id FROM duplicate_members WHERE group_id = duplicate_groups.group_id
    ORDER BY keep_rank LIMIT 1
  )`,

  // advantages lists what the file has and the kept file lacks. is_better: the reverse list is empty.
  // companion_row_ids lists the other files of its RAW and JPEG pair or Live Photo.
  `ALTER TABLE duplicate_members ADD COLUMN advantages TEXT NOT NULL DEFAULT '[]'`,
  'ALTER TABLE duplicate_members ADD COLUMN is_better INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE duplicate_members ADD COLUMN is_marked_by_user INTEGER NOT NULL DEFAULT 0',
  `ALTER TABLE duplicate_members ADD COLUMN companion_row_ids TEXT NOT NULL DEFAULT '[]'`,
  `UPDATE duplicate_members
   SET is_marked = 0, sidecar_versions = json_insert(sidecar_versions, '$[#]', NULL)`,
];
