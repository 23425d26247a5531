import { foldText } from '@/core/text';
import { buildDescendantCondition, buildInCondition } from './sql';

const FILE_JOIN = 'JOIN files USING (source_id, path)';

const IS_ORPHAN = `NOT EXISTS (SELECT 1 FROM files
  WHERE files.source_id = file_tags.source_id AND files.path = file_tags.path)`;

export function createTagRepository(database) {
  /** Returns `{ tag, fileCount }` for each tag of the indexed files that match `condition`. */
  function countTags(condition) {
    return database.query(
      `SELECT min(tag) AS tag, count(*) AS fileCount FROM file_tags ${FILE_JOIN}
       WHERE ${condition.sql} GROUP BY folded_tag ORDER BY folded_tag`,
      condition.parameters,
    );
  }

  /** Returns the stored spelling of `tag`, or null when no file has it. */
  async function findSpelling(tag) {
    const [row] = await database.query('SELECT tag FROM file_tags WHERE folded_tag = ? LIMIT 1', [
      foldText(tag),
    ]);
    return row?.tag ?? null;
  }

  function addTag(rowIds, tag) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.executeBatch([
      [
        `INSERT OR IGNORE INTO file_tags (source_id, path, folded_tag, tag, hash)
         SELECT source_id, path, ?, ?, hash FROM files WHERE ${sql}`,
        [foldText(tag), tag, ...parameters],
      ],
    ]);
  }

  function removeTag(rowIds, tag) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.executeBatch([
      [
        `DELETE FROM file_tags WHERE folded_tag = ?
         AND (source_id, path) IN (SELECT source_id, path FROM files WHERE ${sql})`,
        [foldText(tag), ...parameters],
      ],
    ]);
  }

  function renameTag(tag, newTag) {
    return database.executeBatch([
      [
        'UPDATE OR REPLACE file_tags SET folded_tag = ?, tag = ? WHERE folded_tag IN (?, ?)',
        [foldText(newTag), newTag, foldText(tag), foldText(newTag)],
      ],
    ]);
  }

  function deleteTag(tag) {
    return database.executeBatch([['DELETE FROM file_tags WHERE folded_tag = ?', [foldText(tag)]]]);
  }

  function buildCopyStatement({ from, to }) {
    return [
      `INSERT OR IGNORE INTO file_tags (source_id, path, folded_tag, tag, hash)
       SELECT ?, ?, folded_tag, tag,
         coalesce((SELECT hash FROM files WHERE source_id = ? AND path = ?), hash)
       FROM file_tags WHERE source_id = ? AND path = ?`,
      [to.sourceId, to.path, to.sourceId, to.path, from.sourceId, from.path],
    ];
  }

  function buildRemoveStatement({ sourceId, path }) {
    return ['DELETE FROM file_tags WHERE source_id = ? AND path = ?', [sourceId, path]];
  }

  function copyFileTags(pairs) {
    return database.executeBatch(pairs.map(buildCopyStatement));
  }

  function moveFileTags(pairs) {
    return database.executeBatch(
      pairs.flatMap((pair) => [buildCopyStatement(pair), buildRemoveStatement(pair.from)]),
    );
  }

  function removeFileTags(locations) {
    return database.executeBatch(locations.map(buildRemoveStatement));
  }

  async function getTaggedPathsBelow({ sourceId, path }) {
    const { sql, parameters } = buildDescendantCondition('path', path);
    const rows = await database.query(
      `SELECT DISTINCT path FROM file_tags WHERE source_id = ? AND ${sql}`,
      [sourceId, ...parameters],
    );
    return rows.map((row) => row.path);
  }

  /** Stores the current SHA-256 of every tagged file that has one. */
  function refreshHashes() {
    return database.executeBatch([
      [
        `UPDATE file_tags SET hash = files.hash FROM files
         WHERE files.source_id = file_tags.source_id AND files.path = file_tags.path
           AND files.hash IS NOT NULL AND files.hash IS NOT file_tags.hash`,
        [],
      ],
    ]);
  }

  /** Returns `{ sourceId, path, hash }` of each tagged file that the index no longer has. */
  function getOrphans() {
    return database.query(
      `SELECT DISTINCT source_id AS sourceId, path, lower(hex(hash)) AS hash
       FROM file_tags WHERE hash IS NOT NULL AND ${IS_ORPHAN}`,
    );
  }

  return {
    countTags,
    findSpelling,
    addTag,
    removeTag,
    renameTag,
    deleteTag,
    copyFileTags,
    moveFileTags,
    removeFileTags,
    getTaggedPathsBelow,
    refreshHashes,
    getOrphans,
  };
}
