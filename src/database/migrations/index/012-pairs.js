// These conditions are isPair of formats/companions.js in SQL, so that every statement which changes
// table files updates the pairs in its own transaction. pairs.test.js compares the two.
// The phone compiles these triggers with every statement on files, so each part appears in them once.

const hasExtension = (row, extensions) => `instr(' ${extensions} ', ' ' || ${row}.ext || ' ')`;

const RAW_EXTENSIONS =
  'cr2 cr3 nef nrw arw dng raf orf rw2 pef 3fr crw dcr erf fff gpr iiq k25 kdc mef ' +
  'mos mrw ori raw rwl sr2 srf srw x3f';
const RENDERING_EXTENSIONS =
  'jpg jpeg jpe jfif png heic heif hif webp tif tiff gif avif bmp jxl psd psb';
const LIVE_STILL_EXTENSIONS = 'heic heif jpg jpeg';
const LIVE_VIDEO_EXTENSIONS = 'mov mp4';

const ARE_COMPANIONS = `iif(${hasExtension('part', LIVE_VIDEO_EXTENSIONS)},
  ${hasExtension('still', LIVE_STILL_EXTENSIONS)}, ${hasExtension('still', RENDERING_EXTENSIONS)})`;

const endsWith = (text, suffix) => `substr(${text}, -length(${suffix})) = ${suffix}`;
const DO_CAMERAS_AGREE = `coalesce(${endsWith('part.folded_camera', 'still.folded_camera')}
  OR ${endsWith('still.folded_camera', 'part.folded_camera')}, TRUE)`;

const getDateSource = (row) => `coalesce(${row}.taken_at_source, 'videoHeader')`;
const lacksRecordedTime = (row) =>
  `(${row}.taken_at IS NULL OR ${getDateSource(row)} NOT IN ('camera', 'editor', 'videoHeader'))`;
const DIFFERENCE_SEC = 'abs(unixepoch(part.taken_at) - unixepoch(still.taken_at))';

// Within 10 seconds. A movie header can also be off by a zone: n × 900 seconds, up to 14 hours.
const DO_CAPTURE_TIMES_AGREE = `CASE
  WHEN ${lacksRecordedTime('part')} OR ${lacksRecordedTime('still')} THEN TRUE
  WHEN min(length(part.taken_at), length(still.taken_at)) < length('YYYY-MM-DDTHH:MM:SS')
    THEN instr(part.taken_at, still.taken_at) = 1 OR instr(still.taken_at, part.taken_at) = 1
  WHEN 'videoHeader' IN (${getDateSource('part')}, ${getDateSource('still')})
    THEN ${DIFFERENCE_SEC} <= 14 * 3600 + 10 AND (${DIFFERENCE_SEC} + 10) % 900 <= 20
  ELSE ${DIFFERENCE_SEC} <= 10 END`;

const STEM_COLUMNS = ['source_id', 'directory_path', 'folded_stem'];
const COMPARED_COLUMNS = [
  ...STEM_COLUMNS,
  'name',
  'size_bytes',
  'taken_at',
  'taken_at_source',
  'folded_camera',
];

const hasStemOf = (row) => STEM_COLUMNS.map((name) => `${name} = ${row}.${name}`).join(' AND ');
const listColumns = (row) => `(${COMPARED_COLUMNS.map((name) => `${row}.${name}`).join(', ')})`;
const hasSibling = (row) =>
  `EXISTS (SELECT 1 FROM files WHERE ${hasStemOf(row)} AND row_id <> ${row}.row_id)`;

/** The still that the RAW file or video `part` belongs to, a JPEG if there is one; or NULL. */
const STILL_ROW_ID = `(SELECT still.row_id FROM files AS still
  WHERE ${hasStemOf('part')} AND ${ARE_COMPANIONS} AND ${DO_CAMERAS_AGREE}
    AND ${DO_CAPTURE_TIMES_AGREE}
  ORDER BY NOT ${hasExtension('still', 'jpg jpeg')},
    NOT ${hasExtension('still', LIVE_STILL_EXTENSIONS)}, still.name)`;

// OFFSET keeps SQLite from copying STILL_ROW_ID to each place that uses it.
const buildMemberInsert = (condition) => `
  INSERT INTO pair_members (row_id, tile_row_id, source_id)
  SELECT DISTINCT iif(is_still, still_row_id, row_id), still_row_id, source_id
  FROM (SELECT row_id, source_id, ${STILL_ROW_ID} AS still_row_id FROM files AS part
    WHERE ${condition} AND ${hasExtension('part', `${RAW_EXTENSIONS} ${LIVE_VIDEO_EXTENSIONS}`)}
    LIMIT -1 OFFSET 0), (SELECT FALSE AS is_still UNION ALL SELECT TRUE)
  WHERE still_row_id IS NOT NULL`;

const buildSizeUpdate = (condition) => `
  UPDATE pair_members SET tile_size_bytes = (
    SELECT sum(size_bytes) FROM pair_members AS member CROSS JOIN files USING (row_id)
    WHERE member.tile_row_id = pair_members.row_id)
  WHERE row_id = tile_row_id AND ${condition}`;

const IS_REGROUPED = `row_id IN (SELECT row_id FROM files WHERE ${hasStemOf('NEW')})`;

const buildRegrouping = (row) =>
  `INSERT INTO pair_regroupings VALUES (${STEM_COLUMNS.map((name) => `${row}.${name}`).join(', ')});`;

const buildCountTrigger = (name, event, row, sign) => `
  CREATE TRIGGER ${name} AFTER ${event} ON pair_members WHEN ${row}.row_id <> ${row}.tile_row_id
  BEGIN
    UPDATE source_counts SET companion_count = companion_count ${sign} 1
    WHERE source_id = ${row}.source_id;
  END`;

const createPairs = [
  `ALTER TABLE files ADD COLUMN folded_stem TEXT GENERATED ALWAYS AS
    (substr(folded_name, 1, length(folded_name) - length(ext) - 1)) VIRTUAL`,
  `CREATE INDEX files_by_stem ON files (${STEM_COLUMNS.join(', ')}, ext)`,

  // A row for each file of a pair. tile_row_id is the still, which stands for the pair in lists.
  // Only the still has tile_size_bytes, the size of all files of the pair.
  `CREATE TABLE pair_members (
    row_id INTEGER PRIMARY KEY,
    tile_row_id INTEGER NOT NULL,
    source_id TEXT NOT NULL,
    tile_size_bytes INTEGER
  )`,
  `CREATE INDEX pair_members_by_size ON pair_members (tile_size_bytes, source_id)
   WHERE tile_size_bytes IS NOT NULL`,
  'CREATE INDEX pair_members_by_tile ON pair_members (tile_row_id)',
  `CREATE VIEW pair_partners AS
   SELECT own.row_id, other.row_id AS partner_row_id
   FROM pair_members AS own CROSS JOIN pair_members AS other
   ON other.tile_row_id = own.tile_row_id AND other.row_id <> own.row_id`,

  // The part of file_count that has no tile of its own.
  'ALTER TABLE source_counts ADD COLUMN companion_count INTEGER NOT NULL DEFAULT 0',
  buildCountTrigger('count_inserted_companion', 'INSERT', 'NEW', '+'),
  buildCountTrigger('count_deleted_companion', 'DELETE', 'OLD', '-'),
  buildMemberInsert('TRUE'),
  buildSizeUpdate('TRUE'),

  // Inserting a stem into this view finds the pairs among its files again.
  `CREATE VIEW pair_regroupings (${STEM_COLUMNS.join(', ')}) AS SELECT NULL, NULL, NULL WHERE FALSE`,
  `CREATE TRIGGER regroup_pairs INSTEAD OF INSERT ON pair_regroupings BEGIN
    DELETE FROM pair_members WHERE ${IS_REGROUPED};
    ${buildMemberInsert(hasStemOf('NEW'))};
    ${buildSizeUpdate(IS_REGROUPED)};
  END`,
  `CREATE TRIGGER pair_inserted_file AFTER INSERT ON files WHEN ${hasSibling('NEW')} BEGIN
    ${buildRegrouping('NEW')}
  END`,
  `CREATE TRIGGER pair_deleted_file AFTER DELETE ON files
  WHEN OLD.row_id IN (SELECT row_id FROM pair_members) BEGIN
    DELETE FROM pair_members WHERE row_id = OLD.row_id; ${buildRegrouping('OLD')}
  END`,
  `CREATE TRIGGER pair_updated_file
  AFTER UPDATE OF source_id, directory_path, name, size_bytes, taken_at, taken_at_source,
    folded_camera ON files
  WHEN ${listColumns('OLD')} IS NOT ${listColumns('NEW')}
    AND (${hasSibling('OLD')} OR ${hasSibling('NEW')}) BEGIN
    ${buildRegrouping('OLD')} ${buildRegrouping('NEW')}
  END`,
];

const addSortColumns = [
  // user_rating is a copy of the user's rating, or NULL. A rating is -1 for rejected, or 0 to 5.
  'ALTER TABLE files ADD COLUMN user_rating INTEGER',
  `ALTER TABLE files ADD COLUMN effective_rating INTEGER GENERATED ALWAYS AS
    (coalesce(user_rating, rating, 0)) VIRTUAL`,
  `CREATE INDEX files_by_rating ON files (effective_rating, display_date)
   WHERE effective_rating <> 0`,

  // The rows up to last_row_id have the name_sort_key of an earlier version of the app.
  `CREATE TABLE outdated_sort_keys AS
   SELECT row_id AS last_row_id FROM files ORDER BY row_id DESC LIMIT 1`,
];

export const addPairs = [...createPairs, ...addSortColumns];
