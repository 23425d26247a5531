import { forEachIndex } from '@/core/slices';
import { foldText } from '@/core/text';
import {
  createSidecarIndex,
  getCompanionKey,
  getSharedStem,
  getSidecarKind,
} from '@/formats/companions';

const isCaseVariant = (name, otherName) => foldText(name) === foldText(otherName);

function hasCaseVariants(names) {
  return names.length > 1 && new Set(names.map(foldText)).size < names.length;
}

function appendValue(listsByKey, key, value) {
  listsByKey.set(key, listsByKey.get(key)?.concat(value) ?? [value]);
}

/**
 * Names that differ only in letter case need different suffixes, and so different groups. Each
 * then takes only the companions and sidecars that spell the stem as it does.
 */
function separateCaseVariants(names) {
  const nameLists = [];
  for (const name of names) {
    const nameList = nameLists.find(
      (others) =>
        getSharedStem(others[0]) === getSharedStem(name) &&
        !others.some((otherName) => isCaseVariant(name, otherName)),
    );
    if (nameList) {
      nameList.push(name);
    } else {
      nameLists.push([name]);
    }
  }
  return nameLists;
}

function* indexNames(listing) {
  const namesByKey = new Map();
  const sidecarIndex = createSidecarIndex();
  const names = Array.from(listing.nodesByName.keys());
  yield* forEachIndex(names.length, (index) => {
    const name = names[index];
    if (!listing.nodesByName.get(name).entry.isDirectory) {
      appendValue(namesByKey, getCompanionKey(name), name);
      sidecarIndex.addName(name);
    }
  });
  return { namesByKey, sidecarIndex };
}

/**
 * A computation that returns `findNeighborNames(newName)`: the names in `listing` to which a file
 * could be related if it arrived as `newName`.
 */
export function* indexNeighbors(listing) {
  const { namesByKey, sidecarIndex } = yield* indexNames(listing);
  return (newName) =>
    (namesByKey.get(getCompanionKey(newName)) ?? []).concat(sidecarIndex.findSidecarNames(newName));
}

/** A computation that finds which file names of `listing` belong together. */
export function* indexRelations(listing) {
  const { namesByKey, sidecarIndex } = yield* indexNames(listing);
  const relatedNamesByName = new Map();
  const nameLists = Array.from(namesByKey.values());
  yield* forEachIndex(nameLists.length, (index) => {
    const names = nameLists[index];
    for (const nameList of hasCaseVariants(names) ? separateCaseVariants(names) : [names]) {
      nameList.forEach((name) => relatedNamesByName.set(name, nameList));
    }
  });

  const ownerNamesBySidecar = new Map();
  const sidecarNamesByOwner = new Map();
  const fileNames = Array.from(relatedNamesByName.keys());
  yield* forEachIndex(fileNames.length, (index) => {
    const name = fileNames[index];
    for (const sidecarName of sidecarIndex.findSidecarNames(name)) {
      const isOwner =
        getSidecarKind(sidecarName) === 'takeout' ||
        relatedNamesByName.get(name).includes(sidecarName) ||
        // a.xmp is needed by a.JPG too, although that case variant of a.jpg is in another list.
        getSharedStem(sidecarName) === getSharedStem(name);
      if (isOwner) {
        appendValue(ownerNamesBySidecar, sidecarName, name);
        appendValue(sidecarNamesByOwner, name, sidecarName);
      }
    }
  });

  return {
    fileNames,
    /** Returns the names that share the stem of `name`, itself included. */
    getRelatedNames: (name) => relatedNamesByName.get(name) ?? [name],
    getSidecarNames: (name) => sidecarNamesByOwner.get(name) ?? [],
    getOwnerNames: (sidecarName) => ownerNamesBySidecar.get(sidecarName) ?? [],
  };
}
