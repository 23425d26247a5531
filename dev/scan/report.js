import { FILE_FIELDS } from '@/database/fileFields';
import { toFloat32Array } from '@/database/sql';

const FILE_FIELD_NAMES = [
  ...['id', 'sourceId', 'path', 'name', 'ext', 'mediaType', 'sizeBytes', 'aspect', 'hash', 'tags'],
  ...['indexState', 'errorCode'],
  ...FILE_FIELDS.map(({ name }) => name),
];

const SOURCE_FIELD_NAMES = [
  'id',
  'uri',
  'name',
  'kind',
  'status',
  'errorCode',
  'fileCount',
  'indexedCount',
  'failedCount',
  'unreadablePaths',
];

const pickFields = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));
const toDateTime = (timestamp) => (timestamp === null ? null : new Date(timestamp).toISOString());

export function buildSourceRecord(source) {
  return { ...pickFields(source, SOURCE_FIELD_NAMES), lastScan: toDateTime(source.lastScan) };
}

/** Returns the printed form of each file of the sources by row id, in source and path order. */
export async function loadFileRecords({ database, files }, sourceIds) {
  const filesByRowId = new Map();
  for (const sourceId of sourceIds) {
    const rows = await database.query(
      `SELECT row_id AS rowId, p_hash AS pHash, color_vector AS colorVector
       FROM files LEFT JOIN file_features USING (row_id) WHERE source_id = ? ORDER BY path`,
      [sourceId],
    );
    (await files.getFiles(rows.map((row) => row.rowId))).forEach((file, index) => {
      const { pHash, colorVector } = rows[index];
      filesByRowId.set(file.rowId, {
        ...pickFields(file, FILE_FIELD_NAMES),
        fileId: file.id,
        mtime: toDateTime(file.mtime),
        pHash: pHash && Buffer.from(pHash).toString('hex'),
        colorVector: colorVector && Array.from(toFloat32Array(colorVector)),
      });
    });
  }
  return filesByRowId;
}
