import { foldText } from '@/core/text';
import { buildLocationColumns } from '@/database/fileRows';
import { buildInsert } from '@/database/sql';

function buildTextColumns(columnName, foldedColumnName, text = null) {
  return { [columnName]: text, [foldedColumnName]: text && foldText(text) };
}

function buildStatements(rowId, { sourceId = 'source', path, keywords = [], features, ...file }) {
  const columns = {
    row_id: rowId,
    ...buildLocationColumns({ sourceId, path, relativeUri: path }),
    media_type: 'image',
    size_bytes: 1,
    index_state: 'hashed',
    display_date: file.displayDate ?? '',
    iso: file.iso ?? null,
    aspect: file.aspect ?? null,
    ...buildTextColumns('camera', 'folded_camera', file.camera),
    ...buildTextColumns('lens', 'folded_lens', file.lens),
    ...buildTextColumns('iptc_caption', 'folded_caption', file.caption),
  };
  const featureRows = features
    ? [{ p_hash: features.pHash, color_vector: features.colorVector, luma: new Uint8Array(256) }]
    : [];
  return [
    buildInsert('files', columns),
    ...keywords.map((keyword) =>
      buildInsert('file_keywords', { row_id: rowId, keyword, folded_keyword: foldText(keyword) }),
    ),
    ...featureRows.map((row) => buildInsert('file_features', { row_id: rowId, ...row })),
  ];
}

/** Inserts index rows that have searchable fields but no file on disk. Returns their row ids. */
export async function insertSearchFiles({ database }, files) {
  const [{ lastRowId }] = await database.query(
    'SELECT coalesce(max(row_id), 0) AS lastRowId FROM files',
  );
  const rowIds = files.map((_, index) => lastRowId + 1 + index);
  await database.executeBatch(files.flatMap((file, index) => buildStatements(rowIds[index], file)));
  return rowIds;
}
