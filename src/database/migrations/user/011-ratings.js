const hasValue = (row) => `(${row}.rating IS NOT NULL OR ${row}.corrected_date IS NOT NULL)`;

// OR IGNORE would not apply in a trigger of a statement that has its own conflict clause.
const buildLocationInsert = (row) => `
  INSERT INTO unapplied_locations VALUES (${row}.source_id, ${row}.path) ON CONFLICT DO NOTHING;`;

export const addRatingsAndDates = [
  // rating: -1 for rejected, or 0 to 5. corrected_date: wall-clock text, cut to what is known.
  'ALTER TABLE user.file_records ADD COLUMN rating INTEGER',
  'ALTER TABLE user.file_records ADD COLUMN corrected_date TEXT',

  // Parts of the fingerprint that tell an edit from a picture that looks alike.
  'ALTER TABLE user.file_records ADD COLUMN sample_checksum INTEGER',
  'ALTER TABLE user.file_records ADD COLUMN is_lossless INTEGER',
  'ALTER TABLE user.file_records ADD COLUMN jpeg_quality INTEGER',

  // The locations whose index row may have another rating or date than the record there. A trigger
  // cannot write to the index, which is another database.
  `CREATE TABLE user.unapplied_locations (
    source_id TEXT NOT NULL,
    path TEXT NOT NULL,
    PRIMARY KEY (source_id, path)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER user.queue_inserted_record AFTER INSERT ON file_records
  WHEN ${hasValue('NEW')} BEGIN ${buildLocationInsert('NEW')} END`,
  `CREATE TRIGGER user.queue_updated_record
  AFTER UPDATE OF source_id, path, state, rating, corrected_date ON file_records
  WHEN ${hasValue('OLD')} OR ${hasValue('NEW')} BEGIN
    ${buildLocationInsert('OLD')} ${buildLocationInsert('NEW')}
  END`,
];
