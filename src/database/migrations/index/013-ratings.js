// The still's date, else that of another file of its pair.
const CORRECTED_DATE = `coalesce(
  (SELECT member.user_date FROM pair_members AS own
    CROSS JOIN pair_members AS other ON other.tile_row_id = own.tile_row_id
    CROSS JOIN files AS member ON member.row_id = other.row_id
    WHERE own.row_id = files.row_id AND member.user_date IS NOT NULL
    ORDER BY other.row_id <> other.tile_row_id, other.row_id),
  files.user_date)`;

// toDisplayDate of fileRows.js in SQL.
const UNCORRECTED_DATE = `coalesce(taken_at, strftime('%Y-%m-%dT%H:%M:%S',
  coalesce(original_mtime, mtime) / 1000, 'unixepoch', 'localtime'), '')`;

const PAIR_ROW_IDS = `SELECT NEW.row_id
  UNION ALL SELECT partner_row_id FROM pair_partners WHERE pair_partners.row_id = NEW.row_id`;
const FORMER_PAIR_ROW_IDS = `SELECT OLD.row_id
  UNION ALL SELECT row_id FROM pair_members WHERE tile_row_id = OLD.tile_row_id`;

const buildRefresh = (rowIds) => `
  UPDATE files SET corrected_date = ${CORRECTED_DATE},
    display_date = coalesce(${CORRECTED_DATE}, ${UNCORRECTED_DATE})
  WHERE row_id IN (${rowIds}) AND corrected_date IS NOT ${CORRECTED_DATE};`;

const RESTORE_CORRECTION = `UPDATE files SET display_date = corrected_date
  WHERE row_id = NEW.row_id AND display_date <> corrected_date;`;

export const addUserValues = [
  // NULL for a file that an earlier version of the app rendered.
  'ALTER TABLE file_features ADD COLUMN sample_checksum INTEGER',

  // user_date is a copy of the date in the file's record. corrected_date is that of the file or of
  // its pair, and only the triggers below write it. display_date equals it unless it is NULL.
  'ALTER TABLE files ADD COLUMN user_date TEXT',
  'ALTER TABLE files ADD COLUMN corrected_date TEXT',

  `CREATE TRIGGER apply_user_date AFTER UPDATE OF user_date ON files
  WHEN OLD.user_date IS NOT NEW.user_date BEGIN ${buildRefresh(PAIR_ROW_IDS)} END`,
  `CREATE TRIGGER apply_paired_date AFTER INSERT ON pair_members
  BEGIN ${buildRefresh(PAIR_ROW_IDS)} END`,
  `CREATE TRIGGER apply_unpaired_date AFTER DELETE ON pair_members
  BEGIN ${buildRefresh(FORMER_PAIR_ROW_IDS)} END`,

  // A scan, a move and a copy write the file's own date to display_date.
  `CREATE TRIGGER correct_inserted_date AFTER INSERT ON files
  WHEN NEW.corrected_date IS NOT NULL BEGIN ${buildRefresh(PAIR_ROW_IDS)} ${RESTORE_CORRECTION} END`,
  `CREATE TRIGGER correct_updated_date AFTER UPDATE OF display_date ON files
  WHEN NEW.display_date <> NEW.corrected_date BEGIN ${RESTORE_CORRECTION} END`,
];
