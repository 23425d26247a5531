import { rebasePath } from '@/core/paths';
import { buildDescendantCondition } from '../sql';

const SAMPLE_FILE_COUNT = 16;

export function buildSampleUpsert({ sourceId, path, files, copyIds }) {
  return [
    'INSERT OR REPLACE INTO directory_samples VALUES (?, ?, ?, ?)',
    [sourceId, path, JSON.stringify(files), JSON.stringify(copyIds)],
  ];
}

export function buildSampleDelete({ sourceId, path }) {
  return ['DELETE FROM directory_samples WHERE source_id = ? AND path = ?', [sourceId, path]];
}

/** A sample is `{ sourceId, path, files, copyIds }`; a file of it is `{ relativePath, hash }`. */
export function createDirectorySampleRepository(database) {
  function getRuleLocations() {
    return database.query('SELECT DISTINCT source_id AS sourceId, path FROM directory_rules');
  }

  /** `hasVanished` says that the directory has no row, although its source has been scanned. */
  async function getSamples(scannedSourceId = null) {
    const rows = await database.query(
      `SELECT source_id AS sourceId, path, files, copy_ids AS copyIds,
         (source_id IS ? OR source_id IN (SELECT source_id FROM finished_scans))
           AND NOT EXISTS (SELECT 1 FROM directories
             WHERE source_id = samples.source_id AND path = samples.path) AS hasVanished
       FROM directory_samples AS samples ORDER BY length(path) DESC`,
      [scannedSourceId],
    );
    return rows.map((row) => ({
      ...row,
      files: JSON.parse(row.files),
      copyIds: JSON.parse(row.copyIds),
      hasVanished: row.hasVanished === 1,
    }));
  }

  /** The order by SHA-256 spreads the sample over the directory and keeps it stable. */
  async function sampleFiles({ sourceId, path }) {
    const { sql, parameters } = buildDescendantCondition('path', path);
    const rows = await database.query(
      `SELECT path, hex(hash) AS hash FROM files
       WHERE source_id = ? AND ${sql} AND +files.hash IS NOT NULL ORDER BY hash, path LIMIT ?`,
      [sourceId, ...parameters, SAMPLE_FILE_COUNT],
    );
    return rows.map((row) => ({ relativePath: rebasePath(row.path, path, ''), hash: row.hash }));
  }

  /** Returns `{ relativePath, to }` for each indexed file with the content and name of one of `files`. */
  async function findSampledFiles(files) {
    const rows = await database.query(
      `SELECT sampled.value ->> 'relativePath' AS relativePath, source_id AS sourceId, files.path
       FROM json_each(?) AS sampled CROSS JOIN files ON hash = unhex(sampled.value ->> 'hash')
       WHERE substr(files.path, -length(relativePath)) = relativePath`,
      [JSON.stringify(files)],
    );
    return rows.map(({ relativePath, ...to }) => ({ relativePath, to }));
  }

  return { getRuleLocations, getSamples, sampleFiles, findSampledFiles };
}
