import { foldText } from '@/core/text';
import { TILE_ROW_ID } from './pairs';
import { buildFileCondition, narrowCondition } from './userData/recordConditions';
import { buildRecordCreation } from './userData/recordStatements';

function buildAttachedRecordCondition(rowIds) {
  return narrowCondition(buildFileCondition(rowIds), `records.state = 'attached'`);
}

export function buildTagInsert(rowIds, tag) {
  const { sql, parameters } = buildAttachedRecordCondition(rowIds);
  return [
    buildRecordCreation(rowIds),
    [
      `INSERT OR IGNORE INTO record_tags (record_id, folded_tag, tag)
         SELECT record_id, ?, ? FROM file_records AS records WHERE ${sql}`,
      [foldText(tag), tag, ...parameters],
    ],
  ];
}

/** Table record_tags holds all tags; view file_tags has those of attached records, by location. */
export function createTagRepository(database) {
  /**
   * Returns `{ tag, photoCount }` for each tag of the indexed files that match
   * `condition`. A pair is one photo.
   */
  function countTags(condition) {
    return database.query(
      `SELECT min(tag) AS tag, count(DISTINCT ${TILE_ROW_ID}) AS photoCount
       FROM file_tags JOIN files USING (source_id, path)
       WHERE ${condition.sql} GROUP BY folded_tag`,
      condition.parameters,
    );
  }

  /** Returns the stored spelling of `tag`, or null when no file has it. */
  async function findSpelling(tag) {
    const [row] = await database.query('SELECT tag FROM record_tags WHERE folded_tag = ? LIMIT 1', [
      foldText(tag),
    ]);
    return row?.tag ?? null;
  }

  function removeTag(rowIds, tag) {
    const { sql, parameters } = buildAttachedRecordCondition(rowIds);
    return database.executeBatch([
      [
        `DELETE FROM record_tags WHERE folded_tag = ?
         AND record_id IN (SELECT record_id FROM file_records AS records WHERE ${sql})`,
        [foldText(tag), ...parameters],
      ],
    ]);
  }

  function renameTag(tag, newTag) {
    return database.executeBatch([
      [
        'UPDATE OR REPLACE record_tags SET folded_tag = ?, tag = ? WHERE folded_tag IN (?, ?)',
        [foldText(newTag), newTag, foldText(tag), foldText(newTag)],
      ],
    ]);
  }

  function deleteTag(tag) {
    return database.executeBatch([
      ['DELETE FROM record_tags WHERE folded_tag = ?', [foldText(tag)]],
    ]);
  }

  return {
    countTags,
    findSpelling,
    addTag: (rowIds, tag) => database.executeBatch(buildTagInsert(rowIds, tag)),
    removeTag,
    renameTag,
    deleteTag,
  };
}
