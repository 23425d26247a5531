import { getBaseName, getParentPath, joinPath } from '@/core/paths';

const ITEMS_PER_SLICE = 200;

const countSegments = ({ path }) => path.split('/').length;

function getPathSuffix(path, segmentCount) {
  const segments = path.split('/');
  return segments.length < segmentCount ? null : segments.slice(-segmentCount).join('/');
}

function* groupByKey(items, getKey) {
  const groups = new Map();
  for (let index = 0; index < items.length; index += 1) {
    const key = getKey(items[index]);
    if (key !== null) {
      groups.set(key, groups.get(key) ?? []);
      groups.get(key).push(items[index]);
    }
    if (index % ITEMS_PER_SLICE === 0) {
      yield;
    }
  }
  return groups;
}

/**
 * A computation that pairs `origins` with `targets` and returns `{ from, to }` for each pair. An
 * item has `path`; only items with the same `getContentKey(item)` are paired. Among several, the
 * first of these decides: the longest common path suffix, the directory that the files beside it
 * moved to, and the order of the lists. An origin may have the `hash` of its whole content.
 * Origins whose hashes differ under one key are paired only where their paths leave no choice.
 */
export function* matchByPath(origins, targets, getContentKey) {
  const pairs = [];
  const pairedItems = new Set();
  const newDirectoryPaths = new Map();
  const isUnpaired = (item) => !pairedItems.has(item);

  /** Pairs the items that have the same content key and the same path key, which may be null. */
  function* pairByKey(getOriginKey, getTargetKey, canPair) {
    const withContentKey = (getPathKey) => (item) => {
      const pathKey = getPathKey(item);
      return pathKey === null ? null : `${getContentKey(item)}/${pathKey}`;
    };
    const originGroups = yield* groupByKey(
      origins.filter(isUnpaired),
      withContentKey(getOriginKey),
    );
    const targetGroups = yield* groupByKey(
      targets.filter(isUnpaired),
      withContentKey(getTargetKey),
    );
    for (const [key, originGroup] of originGroups) {
      const targetGroup = targetGroups.get(key) ?? [];
      if (canPair(originGroup, targetGroup)) {
        originGroup.slice(0, targetGroup.length).forEach((from, index) => {
          const to = targetGroup[index];
          pairs.push({ from, to });
          pairedItems.add(from).add(to);
          newDirectoryPaths.set(getParentPath(from.path), getParentPath(to.path));
        });
      }
      yield;
    }
  }

  function* pairBySuffix(minSegmentCount, canPair) {
    const maxSegmentCount = origins
      .filter(isUnpaired)
      .reduce((count, item) => Math.max(count, countSegments(item)), 0);
    for (let count = maxSegmentCount; count >= minSegmentCount; count -= 1) {
      const getKey = ({ path }) => (count === 0 ? '' : getPathSuffix(path, count));
      yield* pairByKey(getKey, getKey, canPair);
    }
  }

  const isUnique = (originGroup, targetGroup) =>
    originGroup.length === 1 && targetGroup.length === 1;
  const areIdentical = ([first, ...others]) =>
    Boolean(first.hash) && others.every(({ hash }) => hash === first.hash);
  const isSafe = (originGroup, targetGroup) =>
    isUnique(originGroup, targetGroup) || areIdentical(originGroup);
  const getNewDirectoryPath = ({ path }) =>
    newDirectoryPaths.get(getParentPath(path)) ?? getParentPath(path);

  yield* pairBySuffix(1, isUnique);
  yield* pairByKey(
    (origin) => joinPath(getNewDirectoryPath(origin), getBaseName(origin.path)),
    (target) => target.path,
    isSafe,
  );
  yield* pairBySuffix(1, isSafe);
  yield* pairByKey(getNewDirectoryPath, (target) => getParentPath(target.path), isSafe);
  yield* pairBySuffix(0, isSafe);
  return pairs;
}
