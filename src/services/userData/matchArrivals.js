import { matchByPath } from './matchByPath';

const toTransfer = ({ from, to }) => ({
  recordId: from.recordId,
  to: { sourceId: to.sourceId, path: to.path },
});

/**
 * A computation that assigns waiting `records` to new `files` with their hash. It returns `moves`,
 * the records that go to a file, and `copies`, those that only give it their data and keep waiting:
 * a record in the trash, which Restore needs, and one for which no file of its own is left.
 */
export function* matchArrivals({ records, files }) {
  const pairs = [];
  const pairedItems = new Set();
  const isUnpaired = (item) => !pairedItems.has(item);
  // A move keeps the mtime more often than a copy does, so equal mtimes are paired first.
  for (const getKey of [({ hash, mtime }) => `${hash}:${mtime}`, ({ hash }) => hash]) {
    const newPairs = yield* matchByPath(
      records.filter(isUnpaired),
      files.filter(isUnpaired),
      getKey,
    );
    for (const pair of newPairs) {
      pairs.push(pair);
      pairedItems.add(pair.from).add(pair.to);
    }
  }

  const filesByHash = new Map(files.map((file) => [file.hash, file]));
  const surplusPairs = records
    .filter((record) => isUnpaired(record) && filesByHash.has(record.hash))
    .map((from) => ({ from, to: filesByHash.get(from.hash) }));
  const isTrashed = ({ from }) => from.state === 'trashed';
  return {
    moves: pairs.filter((pair) => !isTrashed(pair)).map(toTransfer),
    copies: [...pairs.filter(isTrashed), ...surplusPairs].map(toTransfer),
  };
}
