import { getParentPath } from '@/core/paths';
import { foldText } from '@/core/text';
import { buildLocationColumns, METADATA_VERSION, toDisplayDate } from '@/database/fileRows';
import { buildDirectoryUpsert } from '@/database/listingRepository';
import { buildInsert } from '@/database/sql';
import { buildTagInsert } from '@/database/tagRepository';

const DEFAULT_FIELDS = {
  sizeBytes: 1000,
  mtime: null,
  takenAt: null,
  width: null,
  height: null,
  camera: null,
  lens: null,
  caption: null,
  iso: null,
  rating: null,
  lat: null,
  lon: null,
  thumbnailName: null,
  placeholderColor: null,
  keywords: [],
  tags: [],
};

function buildFileStatements(sourceId, rowId, file) {
  const { path, camera, lens, caption, keywords, tags, features } = file;
  const columns = {
    row_id: rowId,
    ...buildLocationColumns({ sourceId, path, relativeUri: path }),
    media_type: 'image',
    format: 'jpeg',
    index_state: 'hashed',
    metadata_version: METADATA_VERSION,
    size_bytes: file.sizeBytes,
    mtime: file.mtime,
    taken_at: file.takenAt,
    display_date: toDisplayDate(file),
    width: file.width,
    height: file.height,
    aspect: file.width && file.width / file.height,
    camera,
    folded_camera: camera && foldText(camera),
    lens,
    folded_lens: lens && foldText(lens),
    iptc_caption: caption,
    folded_caption: caption && foldText(caption),
    iso: file.iso,
    rating: file.rating,
    lat: file.lat,
    lon: file.lon,
    thumbnail_name: file.thumbnailName,
    placeholder_color: file.placeholderColor,
    iptc_keywords: JSON.stringify(keywords),
  };
  return [
    buildInsert('files', columns),
    ...keywords.map((keyword) =>
      buildInsert('file_keywords', { row_id: rowId, folded_keyword: foldText(keyword), keyword }),
    ),
    ...tags.flatMap((tag) => buildTagInsert([rowId], tag)),
    ...(features ? [buildInsert('file_features', { row_id: rowId, ...features })] : []),
  ];
}

function collectDirectoryPaths(files) {
  const paths = new Set();
  for (const file of files) {
    for (let path = getParentPath(file.path); path !== ''; path = getParentPath(path)) {
      paths.add(path);
    }
  }
  return [...paths];
}

/**
 * Adds index rows, with their directories, for files that are not on disk, and resolves with their
 * row ids. A file has `path`, any of DEFAULT_FIELDS, and optionally `features`, columns of table
 * file_features. A scan of the source removes the rows again.
 */
export async function insertFiles(database, sourceId, files) {
  const [{ lastRowId }] = await database.query(
    `SELECT coalesce(max(seq), 0) AS lastRowId FROM sqlite_sequence WHERE name = 'files'`,
  );
  const rowIds = files.map((_, index) => lastRowId + 1 + index);
  await database.executeBatch([
    ...collectDirectoryPaths(files).map((path) =>
      buildDirectoryUpsert({ sourceId, path, relativeUri: path }),
    ),
    ...files.flatMap((file, index) =>
      buildFileStatements(sourceId, rowIds[index], { ...DEFAULT_FIELDS, ...file }),
    ),
  ]);
  return rowIds;
}
