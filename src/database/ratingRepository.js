import { buildTileScopeCondition } from './scopeCondition';

export function createRatingRepository(database) {
  /** Returns the number of photos in `scope`, in which a pair counts once. */
  async function countPhotos(scope) {
    const { sql, parameters } = buildTileScopeCondition(scope);
    const [{ photoCount }] = await database.query(
      `SELECT count(*) AS photoCount FROM files WHERE ${sql}`,
      parameters,
    );
    return photoCount;
  }

  return { countPhotos };
}
