const SAMPLE_FILE_COUNT = 20;
const SOURCE_TABLE_NAMES = ['finished_scans', 'files', 'directories', 'source_counts'];

export const EMPTY_COUNTS = {
  fileCount: 0,
  pendingCount: 0,
  unrenderedCount: 0,
  indexedCount: 0,
  failedCount: 0,
};

export function createSourceRepository(database) {
  /** Returns the sources in the order in which they were added. */
  function getSources() {
    return database.query(
      `SELECT id, access_token AS accessToken, uri, name AS directoryName, label, kind,
         location_key AS locationKey, status AS indexStatus, last_scan AS lastScan
       FROM sources ORDER BY rowid`,
    );
  }

  function saveSource(source) {
    const { id, accessToken, uri, directoryName, label, kind, locationKey } = source;
    return database.executeBatch([
      [
        `INSERT INTO sources
           (id, access_token, uri, name, label, kind, location_key, status, last_scan)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET
           access_token = excluded.access_token, uri = excluded.uri, name = excluded.name,
           label = excluded.label, kind = excluded.kind, location_key = excluded.location_key,
           status = excluded.status, last_scan = excluded.last_scan`,
        [
          id,
          accessToken,
          uri,
          directoryName,
          label,
          kind,
          locationKey,
          source.indexStatus,
          source.lastScan,
        ],
      ],
    ]);
  }

  function deleteSource(sourceId) {
    return database.executeBatch([['DELETE FROM sources WHERE id = ?', [sourceId]]]);
  }

  async function getCounts(sourceId) {
    const [counts] = await database.query(
      `SELECT file_count AS fileCount, pending_count AS pendingCount,
         unrendered_count AS unrenderedCount, indexed_count AS indexedCount,
         failed_count AS failedCount
       FROM source_counts WHERE source_id = ?`,
      [sourceId],
    );
    return counts ?? EMPTY_COUNTS;
  }

  /** Returns `{ sizeBytes, firstYear, lastYear }`. The years are text, or null without dates. */
  async function getExtent(sourceId) {
    const [extent] = await database.query(
      `SELECT total(size_bytes) AS sizeBytes, substr(min(nullif(display_date, '')), 1, 4) AS firstYear,
         substr(max(nullif(display_date, '')), 1, 4) AS lastYear
       FROM files WHERE source_id = ?`,
      [sourceId],
    );
    return extent;
  }

  /** Returns `{ path, sizeBytes }` of a few files, spread over the whole source. */
  function queryIndexedSample(sourceId) {
    return database.query(
      `SELECT path, size_bytes AS sizeBytes FROM files WHERE row_id IN
         (SELECT row_id FROM files WHERE source_id = ? ORDER BY random() LIMIT ?)`,
      [sourceId, SAMPLE_FILE_COUNT],
    );
  }

  /** Stores a sample of the indexed files with the source, where it outlasts the index. */
  async function saveSampleFiles(sourceId) {
    const sampleJson = JSON.stringify(await queryIndexedSample(sourceId));
    await database.executeBatch([
      ['UPDATE sources SET sample_files = ? WHERE id = ?', [sampleJson, sourceId]],
    ]);
  }

  /** Returns a sample from the index, or the stored one when the source has no rows. */
  async function getSampleFiles(sourceId) {
    const indexedSample = await queryIndexedSample(sourceId);
    if (indexedSample.length > 0) {
      return indexedSample;
    }
    const rows = await database.query('SELECT sample_files FROM sources WHERE id = ?', [sourceId]);
    return JSON.parse(rows[0].sample_files);
  }

  /** Returns `{ rowId, thumbnailName }` of up to `limit` files with a row id above `afterRowId`. */
  function getFilePage(sourceId, afterRowId, limit) {
    // The unary plus keeps SQLite on the primary key, so no page sorts the whole source.
    return database.query(
      `SELECT row_id AS rowId, thumbnail_name AS thumbnailName FROM files
       WHERE +source_id = ? AND row_id > ? ORDER BY row_id LIMIT ?`,
      [sourceId, afterRowId, limit],
    );
  }

  function deleteIndex(sourceId) {
    return database.executeBatch([
      ...SOURCE_TABLE_NAMES.map((name) => [`DELETE FROM ${name} WHERE source_id = ?`, [sourceId]]),
      // A layout's cache key can contain a path.
      ['DELETE FROM layouts', []],
    ]);
  }

  return {
    getSources,
    saveSource,
    deleteSource,
    getCounts,
    getExtent,
    saveSampleFiles,
    getSampleFiles,
    getFilePage,
    deleteIndex,
  };
}
