import { buildInsert } from './sql';

export const STORED_QUERY_LIMIT = 50;

export function createSearchQueryRepository(database) {
  /** Stores a SearchQuery and keeps only the latest STORED_QUERY_LIMIT of its type. */
  function insertQuery({ id, type, payload, createdAt }) {
    const columns = { id, type, payload: JSON.stringify(payload), created_at: createdAt };
    return database.executeBatch([
      buildInsert('search_queries', columns),
      [
        `DELETE FROM search_queries WHERE rowid IN
           (SELECT rowid FROM search_queries WHERE type = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        [type, STORED_QUERY_LIMIT],
      ],
    ]);
  }

  async function getRecentPrompts(limit) {
    const rows = await database.query(
      `SELECT payload ->> 'prompt' AS prompt FROM search_queries WHERE prompt IS NOT NULL
       GROUP BY prompt ORDER BY max(rowid) DESC LIMIT ?`,
      [limit],
    );
    return rows.map((row) => row.prompt);
  }

  function deletePrompt(prompt) {
    return database.executeBatch([
      [`DELETE FROM search_queries WHERE payload ->> 'prompt' = ?`, [prompt]],
    ]);
  }

  function deleteQueries() {
    return database.executeBatch([['DELETE FROM search_queries', []]]);
  }

  return { insertQuery, getRecentPrompts, deletePrompt, deleteQueries };
}
