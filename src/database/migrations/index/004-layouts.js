export const createLayouts = [
  // A cache. row_ids and colors hold int32 values; use_order is highest for the last one used.
  `CREATE TABLE layouts (
    cache_key TEXT PRIMARY KEY,
    use_order INTEGER NOT NULL,
    column_count INTEGER,
    uses_embeddings INTEGER NOT NULL,
    row_ids BLOB NOT NULL,
    colors BLOB NOT NULL
  )`,
  `CREATE TRIGGER clear_layouts AFTER DELETE ON files WHEN NOT EXISTS (SELECT 1 FROM files) BEGIN
    DELETE FROM layouts;
  END`,
];
