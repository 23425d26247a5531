export const addSourceLabels = [
  // name is that of the directory. label replaces it on screen, and is NULL when none is needed.
  'ALTER TABLE user.sources ADD COLUMN label TEXT',
  // JSON with `{ path, sizeBytes }` of a few files, which identify the directory without an index.
  `ALTER TABLE user.sources ADD COLUMN sample_files TEXT NOT NULL DEFAULT '[]'`,
  // Only prompts are shown, so no other search is stored.
  `DELETE FROM user.search_queries WHERE payload ->> 'prompt' IS NULL`,
  `UPDATE user.search_queries SET payload = json_object('prompt', payload ->> 'prompt')`,
];
