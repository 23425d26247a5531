import { buildScopeCondition } from './scopeCondition';

const SAMPLE_COUNT_PER_DIRECTORY = 3;

/** Finds a protected directory in other sources by its sample files, and copies its rule there. */
export function createDirectoryRuleCopyRepository(database) {
  /** Keeps the stored sample files while the directory has no indexed file. */
  function refreshSampleFiles({ sourceId, path }) {
    const scope = buildScopeCondition({ type: 'directory', sourceId, path, isRecursive: true });
    return database.executeBatch([
      [
        `UPDATE directory_rules SET sample_files = samples.json FROM (
           SELECT json_group_array(json_object('path', ltrim(substr(path, length(?) + 1), '/'),
             'sizeBytes', size_bytes, 'mtime', mtime)) AS json
           FROM (
             SELECT path, size_bytes, mtime,
               row_number() OVER (PARTITION BY directory_path ORDER BY path) AS position
             FROM files WHERE ${scope.sql}
           ) WHERE position <= ?
         ) AS samples
         WHERE source_id = ? AND kind = 'protected' AND path = ?
           AND samples.json NOT IN ('[]', sample_files)`,
        [path, ...scope.parameters, SAMPLE_COUNT_PER_DIRECTORY, sourceId, path],
      ],
    ]);
  }

  /**
   * Returns the protecting rules that may apply to another source: those of a share, which have a
   * `sourceId`, and those of a removed source, which have a `locationKey`.
   */
  async function getOriginRules() {
    const rows = await database.query(
      `SELECT source_id AS sourceId, NULL AS locationKey, path, sources.kind AS sourceKind,
         rules.sample_files AS sampleFiles, ignored_source_ids AS ignoredSourceIds
       FROM directory_rules AS rules JOIN sources ON sources.id = source_id
       WHERE rules.kind = 'protected' AND sources.kind = 'network'
       UNION ALL SELECT NULL, location_key, path, source_kind, sample_files, ignored_source_ids
       FROM retained_directory_rules WHERE kind = 'protected'`,
    );
    return rows.map((row) => ({
      ...row,
      sampleFiles: JSON.parse(row.sampleFiles),
      ignoredSourceIds: JSON.parse(row.ignoredSourceIds),
    }));
  }

  /**
   * Returns `{ samplePath, path }` for each file of a source with the name, size and mtime of one
   * of `sampleFiles`. Providers differ in the precision of an mtime, so it is compared in seconds.
   */
  function findSampleMatches(sourceId, sampleFiles) {
    return database.query(
      `SELECT value ->> 'path' AS samplePath, files.path FROM json_each(?)
       CROSS JOIN files INDEXED BY files_by_size
         ON size_bytes = value ->> 'sizeBytes' AND source_id = ?
       WHERE mtime / 1000 IS (value ->> 'mtime') / 1000
         AND substr(value ->> 'path', -length(name)) = name`,
      [JSON.stringify(sampleFiles), sourceId],
    );
  }

  /** Protects `paths` of a source once: a copy that the user removes is not made again. */
  function copyRule(origin, sourceId, paths) {
    const ignoreSource = `SET ignored_source_ids = json_insert(ignored_source_ids, '$[#]', ?)`;
    const originUpdate = origin.sourceId
      ? [
          `UPDATE directory_rules ${ignoreSource} WHERE source_id = ? AND path = ?`,
          [sourceId, origin.sourceId, origin.path],
        ]
      : [
          `UPDATE retained_directory_rules ${ignoreSource} WHERE location_key = ?`,
          [sourceId, origin.locationKey],
        ];
    return database.executeBatch([
      originUpdate,
      [
        `INSERT OR IGNORE INTO directory_rules (source_id, kind, path, ignored_source_ids)
         SELECT sources.id, 'protected', value, ? FROM json_each(?), sources WHERE sources.id = ?`,
        [JSON.stringify([origin.sourceId].filter(Boolean)), JSON.stringify(paths), sourceId],
      ],
    ]);
  }

  return { refreshSampleFiles, getOriginRules, findSampleMatches, copyRule };
}
