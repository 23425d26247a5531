import { isPathWithin, joinPath, rebasePath } from '@/core/paths';

const MIN_MATCHING_SHARE = 0.5;

/** Returns the segments of `path` before `suffix`, or null when it does not end in `suffix`. */
function removeSuffix(path, suffix) {
  return `/${path}`.endsWith(`/${suffix}`) ? path.slice(0, -suffix.length).slice(0, -1) : null;
}

/**
 * Assumes that `originPath` in the rule's source and `path` in another source are one file. Returns
 * the rule's `path` in that source and the `visiblePath` of the origin that it shows, or null.
 */
function mapRule(rulePath, originPath, path) {
  const originRoot = removeSuffix(path, originPath);
  if (originRoot !== null) {
    return { path: joinPath(originRoot, rulePath), visiblePath: rulePath };
  }
  const sourceRoot = removeSuffix(originPath, path);
  if (sourceRoot === null) {
    return null;
  }
  return isPathWithin(rulePath, sourceRoot)
    ? { path: rebasePath(rulePath, sourceRoot, ''), visiblePath: rulePath }
    : { path: '', visiblePath: sourceRoot };
}

/**
 * Returns the paths at which another source shows the directory of `rule`, or a part of it. That
 * source may start above or below the rule's source. `matches` are `{ samplePath, path }`.
 */
export function findRulePaths(rule, matches) {
  const mappingsByKey = new Map();
  for (const { samplePath, path } of matches) {
    const mapping = mapRule(rule.path, joinPath(rule.path, samplePath), path);
    if (mapping) {
      const key = JSON.stringify(mapping);
      const matchCount = (mappingsByKey.get(key)?.matchCount ?? 0) + 1;
      mappingsByKey.set(key, { ...mapping, matchCount });
    }
  }
  const originPaths = rule.sampleFiles.map((file) => joinPath(rule.path, file.path));
  return [...mappingsByKey.values()]
    .filter(({ visiblePath, matchCount }) => {
      const visibleCount = originPaths.filter((path) => isPathWithin(path, visiblePath)).length;
      return matchCount >= MIN_MATCHING_SHARE * visibleCount;
    })
    .map(({ path }) => path);
}
