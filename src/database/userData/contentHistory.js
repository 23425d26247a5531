// Tables known_copies and displaced_contents, which tell a file that returns from another one.

import { buildLocationJoin } from './recordConditions';

/** Remembers the content of the index rows at `locations`, before a scan resets or deletes them. */
export function buildDisplacementInsert(locations, time) {
  const { sql, parameters } = buildLocationJoin('files', locations);
  return [
    `INSERT OR REPLACE INTO displaced_contents (row_id, hash, displaced_at)
     SELECT entries.row_id, entries.hash, ? FROM ${sql}
     WHERE entries.hash IS NOT NULL AND entries.path = locations.value ->> 1`,
    [time, ...parameters],
  ];
}

/** Makes the files at `locations` known copies, so that no record takes them a second time. */
export function buildClaimInsert(locations) {
  const { sql, parameters } = buildLocationJoin('files', locations);
  return [
    `INSERT OR IGNORE INTO known_copies (source_id, path, hash)
     SELECT entries.source_id, entries.path, entries.hash FROM ${sql}
     WHERE entries.hash IS NOT NULL`,
    parameters,
  ];
}

/** A known copy stays one when it moves. The next scan deletes the entry at its previous path. */
export function buildKnownCopyMove(pairs) {
  const { sql, parameters } = buildLocationJoin(
    'known_copies',
    pairs.map(({ from, to }) => ({ ...from, to })),
  );
  return [
    `INSERT OR IGNORE INTO known_copies (source_id, path, hash)
     SELECT locations.value ->> 4,
       (locations.value ->> 5) || substr(entries.path, length(locations.value ->> 1) + 1),
       entries.hash
     FROM ${sql}`,
    parameters,
  ];
}

/** For a source that has been scanned: forgets the copies that have left it or are not needed. */
export function buildHistoryCleanup(sourceId) {
  return [
    [
      `DELETE FROM known_copies
       WHERE NOT EXISTS (SELECT 1 FROM file_records
           WHERE state <> 'attached' AND hash = known_copies.hash)
         OR (source_id = ? AND NOT EXISTS (SELECT 1 FROM files
           WHERE source_id = known_copies.source_id AND path = known_copies.path
             AND coalesce(+hash = known_copies.hash, TRUE)))`,
      [sourceId],
    ],
    [
      'DELETE FROM displaced_contents WHERE displaced_at < (SELECT min(last_scan) FROM sources)',
      [],
    ],
  ];
}
