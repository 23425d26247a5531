export const createSearchQueries = [
  // type is text, image, location or metadata. payload is JSON.
  `CREATE TABLE user.search_queries (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    payload TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
];
