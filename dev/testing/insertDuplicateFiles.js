import { createRandom } from '@/algorithms/random';
import { joinPath } from '@/core/paths';
import { METADATA_VERSION } from '@/database/fileRows';

const BATCH_SIZE = 5000;

/** Returns stored features that are the same for one `seed` and unrelated between seeds. */
export function buildPicture(seed) {
  const getRandom = createRandom(seed);
  const buildBytes = (length) => new Uint8Array(length).map(() => getRandom() * 256);
  return { orientedHashes: buildBytes(64), luma: buildBytes(256) };
}

/** Returns `picture` with the bits `start` to `end`, exclusive, of its pHash inverted. */
export function flipHashBits(picture, start, end) {
  const orientedHashes = picture.orientedHashes.slice();
  for (let bit = start; bit < end; bit += 1) {
    orientedHashes[bit >> 3] ^= 1 << (bit & 7);
  }
  return { ...picture, orientedHashes };
}

function buildStatements(sourceId, files, firstRowId) {
  const rows = files.map(({ name, directoryPath = '', contentId, width = 400 }, index) => {
    const hash = contentId.toString(16).padStart(64, '0');
    const path = joinPath(directoryPath, name);
    return [firstRowId + index, name, hash, width, directoryPath, path];
  });
  const featureStatements = files.flatMap(({ picture }, index) =>
    picture
      ? [
          [
            `INSERT INTO file_features (row_id, p_hash, color_vector, luma, oriented_hashes)
             VALUES (?, ?, zeroblob(48), ?, ?)`,
            [
              firstRowId + index,
              picture.orientedHashes.slice(0, 8),
              picture.luma,
              picture.orientedHashes,
            ],
          ],
        ]
      : [],
  );
  return [
    [
      `WITH listed AS (
         SELECT value ->> 0 AS row_id, value ->> 1 AS name, unhex(value ->> 2) AS hash,
           value ->> 3 AS width, value ->> 4 AS directory_path, value ->> 5 AS path
         FROM json_each(?)
       )
       INSERT INTO files (row_id, source_id, path, directory_path, name, ext, relative_uri,
         folded_name, folded_directory_path, name_sort_key, media_type, format, size_bytes, mtime,
         display_date, index_state, width, height, header_hash, hash, metadata_version)
       SELECT row_id, ?, path, directory_path, name, 'jpg', path, name, directory_path, name,
         'image', 'jpeg', width * 1000, 0, '', 'hashed', width, width, hash, hash, ?
       FROM listed`,
      [JSON.stringify(rows), sourceId, METADATA_VERSION],
    ],
    ...featureStatements,
  ];
}

/**
 * Inserts hashed rows without files on disk into an empty index. A file is `{ name, contentId,
 * directoryPath, width, picture }`: equal content ids give equal hashes, and the last three are
 * optional.
 */
export async function insertDuplicateFiles({ database }, sourceId, files) {
  for (let start = 0; start < files.length; start += BATCH_SIZE) {
    const batch = files.slice(start, start + BATCH_SIZE);
    await database.executeBatch(buildStatements(sourceId, batch, start + 1));
  }
}
