export const createSources = [
  // status is idle, indexing or ready. Reachability is checked on every launch, not stored.
  `CREATE TABLE user.sources (
    id TEXT PRIMARY KEY,
    access_token TEXT NOT NULL,
    uri TEXT NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    location_key TEXT NOT NULL,
    status TEXT NOT NULL,
    last_scan INTEGER
  )`,
];
