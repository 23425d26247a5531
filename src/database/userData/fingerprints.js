// SQL over table file_records, named `records`, and table `files`.

export const IS_AT_RECORD_PATH =
  'files.source_id = records.source_id AND files.path = records.path';

export const RECORDS_WITH_FILES = `file_records AS records
  CROSS JOIN files ON ${IS_AT_RECORD_PATH}`;

// A date from a sidecar or from the name belongs to the path, and a newcomer there has it too.
const HAS_EMBEDDED_TIME = `length(files.taken_at) = 19
  AND coalesce(files.taken_at_source, 'camera') IN ('camera', 'editor', 'videoHeader')`;

/** Each fingerprint column of a record, with the expression that reads it from the index. */
export const FINGERPRINT_EXPRESSIONS = {
  // The index stores 0 for a size that the provider does not report.
  size_bytes: 'nullif(files.size_bytes, 0)',
  is_size_shared: `files.hash IS NULL AND EXISTS (SELECT 1 FROM files AS others
    WHERE others.size_bytes = files.size_bytes AND others.row_id <> files.row_id)`,
  mtime: 'files.mtime',
  header_hash: 'files.header_hash',
  hash: 'files.hash',
  is_location_redacted: 'files.is_location_redacted',
  captured_at: `iif(${HAS_EMBEDDED_TIME}, files.taken_at, NULL)`,
  captured_at_subseconds: 'files.taken_at_subseconds',
  width: 'files.width',
  height: 'files.height',
  duration_sec: 'files.duration_sec',
  mean_color: 'files.placeholder_color',
  luma: '(SELECT luma FROM file_features WHERE file_features.row_id = files.row_id)',
  sample_checksum: `(SELECT sample_checksum FROM file_features
    WHERE file_features.row_id = files.row_id)`,
  is_lossless: 'files.is_lossless',
  jpeg_quality: 'files.jpeg_quality',
};

const HAS_OTHER_VERSION = `records.size_bytes <> ${FINGERPRINT_EXPRESSIONS.size_bytes}
  OR records.mtime <> files.mtime`;

/**
 * True when the best evidence that both sides have says that the file is not the record's.
 * Android zeroes GPS tags without the location permission, which changes both hashes.
 */
export const HAS_OTHER_CONTENT = `coalesce(
  iif(records.is_location_redacted <> files.is_location_redacted,
    ${HAS_OTHER_VERSION},
    coalesce(records.hash <> files.hash,
      records.header_hash <> files.header_hash OR ${HAS_OTHER_VERSION})),
  FALSE)`;

/** For a record without a SHA-256. A size that other files have too needs all further evidence. */
export const HAS_SAME_PARTIAL_FINGERPRINT = `records.hash IS NULL
  AND files.size_bytes = records.size_bytes
  AND iif(records.is_size_shared,
    records.header_hash = files.header_hash AND records.mtime = files.mtime,
    coalesce(records.header_hash = files.header_hash, records.mtime = files.mtime))`;

/** True when the file is shown to be the record's. While it is unread, neither condition holds. */
export const HAS_SAME_CONTENT = `(records.hash = files.hash OR (${HAS_SAME_PARTIAL_FINGERPRINT}))`;

const COMPARED_COLUMNS = [
  'size_bytes',
  'mtime',
  'header_hash',
  'hash',
  'luma',
  'captured_at',
  'sample_checksum',
  'is_lossless',
  'jpeg_quality',
];
const READ_COLUMNS = ['header_hash', 'hash', 'luma'];

/** True when the index has another fingerprint that is at least as complete as the record's. */
export const HAS_NEWER_FINGERPRINT = [
  COMPARED_COLUMNS.map(
    (column) => `records.${column} IS NOT ${FINGERPRINT_EXPRESSIONS[column]}`,
  ).join(' OR '),
  ...READ_COLUMNS.map(
    (column) => `records.${column} IS NULL OR ${FINGERPRINT_EXPRESSIONS[column]} IS NOT NULL`,
  ),
]
  .map((term) => `(${term})`)
  .join(' AND ');

/** True for a row of displaced_contents that is newer than the last scan of the record's source. */
export const IS_RECENTLY_DISPLACED = `displaced_contents.displaced_at >
  (SELECT coalesce(last_scan, 0) FROM sources WHERE id = records.source_id)`;

/** True when the file was at its path, with its content, at the last scan of the record's source. */
export function buildOlderFileTest(tableName) {
  return `${tableName}.row_id <=
      (SELECT last_row_id FROM finished_scans WHERE source_id = records.source_id)
    AND NOT EXISTS (SELECT 1 FROM displaced_contents
      WHERE displaced_contents.row_id = ${tableName}.row_id AND ${IS_RECENTLY_DISPLACED})`;
}
