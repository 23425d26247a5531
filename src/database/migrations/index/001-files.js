const buildCountStatements = (row, sign) => `
  UPDATE source_counts SET
    file_count = file_count ${sign} 1,
    pending_count = pending_count ${sign} (${row}.index_state = 'pending'),
    unrendered_count = unrendered_count ${sign}
      (${row}.index_state IN ('pending', 'metadata') AND ${row}.thumbnail_name IS NULL),
    indexed_count = indexed_count ${sign} (${row}.index_state IN ('hashed', 'embedded')),
    failed_count = failed_count ${sign} (${row}.index_state = 'failed')
  WHERE source_id = ${row}.source_id;`;

const ENSURE_COUNT_ROW = `
  INSERT INTO source_counts (source_id) VALUES (NEW.source_id) ON CONFLICT DO NOTHING;`;

export const createFiles = [
  // The root of a source has path '' and no parent_path.
  `CREATE TABLE directories (
    source_id TEXT NOT NULL,
    path TEXT NOT NULL,
    parent_path TEXT,
    relative_uri TEXT NOT NULL,
    PRIMARY KEY (source_id, path)
  ) WITHOUT ROWID`,
  'CREATE INDEX directories_by_parent ON directories (source_id, parent_path)',

  // AUTOINCREMENT: a row id that a selection or a layout still holds never names another file.
  // mtime is what the provider reports; original_mtime is the date before a move that lost it.
  // display_date is taken_at, else the wall-clock text of original_mtime or mtime, else ''.
  // sidecar_* describe the XMP sidecar and edit_sidecar_version all others, by size and mtime.
  // folded_* columns hold foldText() of their value, because SQLite folds ASCII only.
  `CREATE TABLE files (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    source_id TEXT NOT NULL,
    path TEXT NOT NULL,
    directory_path TEXT NOT NULL,
    name TEXT NOT NULL,
    ext TEXT NOT NULL,
    relative_uri TEXT NOT NULL,
    folded_name TEXT NOT NULL,
    folded_directory_path TEXT NOT NULL,
    name_sort_key TEXT NOT NULL,
    media_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    mtime INTEGER,
    original_mtime INTEGER,
    display_date TEXT NOT NULL,
    index_state TEXT NOT NULL DEFAULT 'pending',
    error_code TEXT,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    format TEXT,
    is_raw INTEGER NOT NULL DEFAULT 0,
    width INTEGER,
    height INTEGER,
    aspect REAL,
    orientation INTEGER NOT NULL DEFAULT 1,
    is_hdr INTEGER NOT NULL DEFAULT 0,
    duration_sec REAL,
    header_hash BLOB,
    hash BLOB,
    is_location_redacted INTEGER NOT NULL DEFAULT 0,
    sidecar_name TEXT,
    sidecar_relative_uri TEXT,
    sidecar_version TEXT,
    edit_sidecar_version TEXT,
    thumbnail_name TEXT,
    placeholder_color INTEGER,
    taken_at TEXT,
    taken_at_subseconds TEXT,
    taken_at_offset TEXT,
    camera TEXT,
    folded_camera TEXT,
    lens TEXT,
    folded_lens TEXT,
    iso INTEGER,
    aperture REAL,
    exposure_sec REAL,
    focal_length_mm REAL,
    lat REAL,
    lon REAL,
    altitude_m REAL,
    iptc_keywords TEXT NOT NULL DEFAULT '[]',
    iptc_caption TEXT,
    folded_caption TEXT,
    UNIQUE (source_id, path)
  )`,
  'CREATE INDEX files_by_directory ON files (source_id, directory_path)',
  'CREATE INDEX files_by_state ON files (source_id, index_state, thumbnail_name IS NULL)',
  'CREATE INDEX redacted_files ON files (source_id) WHERE is_location_redacted = 1',
  'CREATE INDEX files_by_hash ON files (hash) WHERE hash IS NOT NULL',

  // p_hash: 8 bytes. color_vector: 12 float32. luma: 16×16 bytes.
  // oriented_hashes: the pHash of each of the 8 rotations and mirrorings, starting with p_hash.
  `CREATE TABLE file_features (
    row_id INTEGER PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    p_hash BLOB NOT NULL,
    color_vector BLOB NOT NULL,
    luma BLOB NOT NULL,
    oriented_hashes BLOB
  )`,

  `CREATE TABLE file_keywords (
    row_id INTEGER NOT NULL REFERENCES files ON DELETE CASCADE,
    folded_keyword TEXT NOT NULL,
    keyword TEXT NOT NULL,
    PRIMARY KEY (row_id, folded_keyword)
  ) WITHOUT ROWID`,
  'CREATE INDEX file_keywords_by_keyword ON file_keywords (folded_keyword)',

  // Files with a greater row id than last_row_id were found after the source's last finished scan.
  `CREATE TABLE finished_scans (
    source_id TEXT PRIMARY KEY,
    last_row_id INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE source_counts (
    source_id TEXT PRIMARY KEY,
    file_count INTEGER NOT NULL DEFAULT 0,
    pending_count INTEGER NOT NULL DEFAULT 0,
    unrendered_count INTEGER NOT NULL DEFAULT 0,
    indexed_count INTEGER NOT NULL DEFAULT 0,
    failed_count INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  `CREATE TRIGGER count_inserted_file AFTER INSERT ON files BEGIN
    ${ENSURE_COUNT_ROW} ${buildCountStatements('NEW', '+')}
  END`,
  `CREATE TRIGGER count_deleted_file AFTER DELETE ON files BEGIN
    ${buildCountStatements('OLD', '-')}
  END`,
  `CREATE TRIGGER count_updated_file
  AFTER UPDATE OF source_id, index_state, thumbnail_name ON files BEGIN
    ${ENSURE_COUNT_ROW} ${buildCountStatements('OLD', '-')} ${buildCountStatements('NEW', '+')}
  END`,
];
