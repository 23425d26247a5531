const buildCountStatements = (row, sign) => `
  UPDATE source_counts SET
    file_count = file_count ${sign} 1,
    pending_count = pending_count ${sign} (${row}.index_state = 'pending'),
    unrendered_count = unrendered_count ${sign}
      (${row}.index_state IN ('pending', 'metadata') AND ${row}.needs_thumbnail),
    indexed_count = indexed_count ${sign} (${row}.index_state IN ('hashed', 'embedded')),
    undecodable_count = undecodable_count ${sign}
      (${row}.index_state IN ('hashed', 'embedded') AND ${row}.is_undecodable),
    failed_count = failed_count ${sign} (${row}.index_state = 'failed')
  WHERE source_id = ${row}.source_id;`;

const ENSURE_COUNT_ROW = `
  INSERT INTO source_counts (source_id) VALUES (NEW.source_id) ON CONFLICT DO NOTHING;`;

// Matches every name that parseFileNameDate finds a date in, and some others.
const DATED_NAME_GLOB = `'*[12][09][0-9][0-9]*[01][0-9]*[0-3][0-9]*'`;

export const addIndexingState = [
  // The METADATA_VERSION of the reader that last read the file, or that last listed the source.
  'ALTER TABLE files ADD COLUMN metadata_version INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE finished_scans ADD COLUMN metadata_version INTEGER NOT NULL DEFAULT 0',

  // The Google Takeout sidecar, in the form of the sidecar_* columns.
  'ALTER TABLE files ADD COLUMN takeout_name TEXT',
  'ALTER TABLE files ADD COLUMN takeout_relative_uri TEXT',
  'ALTER TABLE files ADD COLUMN takeout_version TEXT',

  // The remaining sidecars, by what follows the file's stem, so that they follow a rename: '.aae'
  // or '.jpg.pp3/.xmp'.
  'ALTER TABLE files ADD COLUMN other_sidecar_suffixes TEXT',

  // is_undecodable: the phone has no decoder for the format, so the file has no thumbnail.
  // is_thumbnail_stale: the thumbnail is shown until its replacement is stored.
  'ALTER TABLE files ADD COLUMN is_undecodable INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE files ADD COLUMN is_thumbnail_stale INTEGER NOT NULL DEFAULT 0',
  `ALTER TABLE files ADD COLUMN needs_thumbnail INTEGER GENERATED ALWAYS AS
    (is_thumbnail_stale OR (thumbnail_name IS NULL AND NOT is_undecodable)) VIRTUAL`,

  // The new reader accepts some of the files that the previous one refused.
  `UPDATE files SET attempt_count = 0 WHERE row_id IN
    (SELECT row_id FROM files INDEXED BY files_by_state WHERE index_state = 'failed')`,

  'DROP INDEX files_by_state',
  `CREATE INDEX files_by_state
    ON files (source_id, index_state, needs_thumbnail, metadata_version)`,

  // The part of indexed_count that has no picture to compare or embed.
  'ALTER TABLE source_counts ADD COLUMN undecodable_count INTEGER NOT NULL DEFAULT 0',
  'DROP TRIGGER count_inserted_file',
  'DROP TRIGGER count_deleted_file',
  'DROP TRIGGER count_updated_file',
  `CREATE TRIGGER count_inserted_file AFTER INSERT ON files BEGIN
    ${ENSURE_COUNT_ROW} ${buildCountStatements('NEW', '+')}
  END`,
  `CREATE TRIGGER count_deleted_file AFTER DELETE ON files BEGIN
    ${buildCountStatements('OLD', '-')}
  END`,
  `CREATE TRIGGER count_updated_file
  AFTER UPDATE OF source_id, index_state, thumbnail_name, is_undecodable, is_thumbnail_stale
  ON files BEGIN
    ${ENSURE_COUNT_ROW} ${buildCountStatements('OLD', '-')} ${buildCountStatements('NEW', '+')}
  END`,

  // A date that can depend on the file's name is read again after a rename, whoever made it.
  `CREATE TRIGGER queue_renamed_file AFTER UPDATE OF name ON files
  WHEN OLD.name <> NEW.name AND NEW.index_state <> 'failed'
    AND (OLD.name GLOB ${DATED_NAME_GLOB} OR NEW.name GLOB ${DATED_NAME_GLOB})
    AND (NEW.media_type = 'video' OR NEW.taken_at_source IS NOT 'camera')
  BEGIN
    UPDATE files SET index_state = 'pending' WHERE row_id = NEW.row_id;
  END`,

  'ALTER TABLE directories ADD COLUMN is_unreadable INTEGER NOT NULL DEFAULT 0',
  'CREATE INDEX unreadable_directories ON directories (source_id) WHERE is_unreadable = 1',

  // The sources whose next listing queues all their files again.
  'CREATE TABLE reindex_requests (source_id TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TRIGGER clear_reindex_request AFTER DELETE ON source_counts BEGIN
    DELETE FROM reindex_requests WHERE source_id = OLD.source_id;
  END`,

  // A row exists while a file is being decoded, so one that is found at launch was interrupted.
  // attempt_count is 0 for a file that was only part of a running batch.
  `CREATE TABLE decode_attempts (
    row_id INTEGER PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    attempt_count INTEGER NOT NULL
  )`,
];
