import uuid from 'react-native-uuid';
import { getBaseName } from '@/core/paths';
import { splitIntoGroups } from '../items';
import { getSibling, toStemKey } from '../locations';

const isMove = (item) => item.action === 'move';

/**
 * Returns the items that move a group to temporary names, and from there to its targets. The
 * names are visible and keep the files of the group related, so an interruption hides nothing.
 */
function splitAtTemporaryNames(group, prefix) {
  const addPrefix = (name) => prefix + name;
  const getTemporary = ({ from }) => getSibling(from, addPrefix(getBaseName(from.path)));
  const departure = group.filter(isMove).map((item) => ({
    ...item,
    to: getTemporary(item),
    targetOwnerNames: item.ownerNames?.map(addPrefix),
    isAuxiliary: true,
    isConflict: false,
  }));
  const toArrival = (item) => ({
    ...item,
    from: getTemporary(item),
    plannedFrom: item.from,
    ownerNames: item.ownerNames?.map(addPrefix),
  });
  return { departure, arrival: group.map((item) => (isMove(item) ? toArrival(item) : item)) };
}

function* indexByOrigin(groups) {
  const groupsByStemKey = new Map();
  for (const group of groups) {
    for (const key of new Set(group.filter(isMove).map((item) => toStemKey(item.from)))) {
      groupsByStemKey.set(key, (groupsByStemKey.get(key) ?? []).concat([group]));
    }
    yield;
  }
  return groupsByStemKey;
}

/**
 * A computation that orders the groups of `items` so that each runs after those that free its new
 * stem, as when Set 01 and Set 02 become Set 02 and Set 03. In a cycle, one group first takes
 * temporary names. Items without a groupIndex run last.
 */
export function* orderMoves(items) {
  const [groups, ungroupedItems] = [[], []];
  for (const group of yield* splitIntoGroups(items)) {
    if (group[0].groupIndex === undefined) {
      ungroupedItems.push(...group);
    } else {
      groups.push(group);
    }
    yield;
  }
  const groupsByOrigin = yield* indexByOrigin(groups);
  const prefix = `proofsheet-${uuid.v4().slice(0, 8)} `;
  const visitedGroups = new Set();
  const departedGroups = new Set();
  const arrivalsByGroup = new Map();
  const orderedItems = [];

  function findOccupant(group) {
    return group
      .flatMap((item) => (item.to && groupsByOrigin.get(toStemKey(item.to))) ?? [])
      .find((other) => other !== group && !departedGroups.has(other));
  }

  // A depth-first search with its own stack, because a chain can be as long as the selection.
  for (const firstGroup of groups) {
    yield;
    const stack = visitedGroups.has(firstGroup) ? [] : [firstGroup];
    while (stack.length > 0) {
      const group = stack.at(-1);
      visitedGroups.add(group);
      const occupant = findOccupant(group);
      if (!occupant) {
        orderedItems.push(...(arrivalsByGroup.get(group) ?? group));
        departedGroups.add(stack.pop());
      } else if (visitedGroups.has(occupant)) {
        const { departure, arrival } = splitAtTemporaryNames(occupant, prefix);
        orderedItems.push(...departure);
        departedGroups.add(occupant);
        arrivalsByGroup.set(occupant, arrival);
      } else {
        stack.push(occupant);
      }
      yield;
    }
  }
  return orderedItems.concat(ungroupedItems);
}
