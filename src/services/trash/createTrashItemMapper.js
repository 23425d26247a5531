import { foldText } from '@/core/text';
import { toTrashLocation } from './trashLocations';

/**
 * Returns `claimPath(location)`, which is false when an earlier location or one of its ancestors
 * differs from this one only in letter case. The engine treats such names as taken.
 */
function createPathClaims() {
  const spellingsByKey = new Map();

  return function claimPath({ sourceId, path }) {
    const segments = [sourceId, ...path.split('/')];
    const prefixes = segments.map((_, index) => segments.slice(0, index + 1).join('/'));
    const claims = prefixes.map((prefix) => [foldText(prefix), prefix]);
    if (claims.some(([key, prefix]) => (spellingsByKey.get(key) ?? prefix) !== prefix)) {
      return false;
    }
    claims.forEach(([key, prefix]) => spellingsByKey.set(key, prefix));
    return true;
  };
}

/**
 * Returns `toTrashItem(item)`, which turns a delete item into the move to the deletion
 * `deletionName`. Of a.jpg and A.jpg, the second goes to the deletion "<deletionName> (2)".
 */
export function createTrashItemMapper(deletionName) {
  const claimFunctions = [];

  function chooseDeletionName(location) {
    for (let index = 0; ; index += 1) {
      claimFunctions[index] ??= createPathClaims();
      if (claimFunctions[index](location)) {
        return index === 0 ? deletionName : `${deletionName} (${index + 1})`;
      }
    }
  }

  return (item) => ({
    ...item,
    action: 'move',
    to: toTrashLocation({ ...item.from, deletionName: chooseDeletionName(item.from) }),
    isPermanent: false,
  });
}
