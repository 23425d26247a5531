import { foldText } from '@/core/text';

const ENTRIES_PER_SLICE = 200;

function* collectNames(entries) {
  const names = new Set();
  for (const entry of entries) {
    names.add(entry.name);
    yield;
  }
  return names;
}

/**
 * A computation that indexes the `entries` of one directory by name. Each is held in a node,
 * `{ entry }`, on which the disk view caches what it learns about that entry.
 */
export function* createListing(entries) {
  const nodesByName = new Map();
  const namesByFoldedName = new Map();

  /** Returns the existing names that differ from `name` only in letter case or Unicode form. */
  const findEquivalentNames = (name) => namesByFoldedName.get(foldText(name)) ?? [];

  function addNode(name, node) {
    nodesByName.set(name, node);
    const foldedName = foldText(name);
    namesByFoldedName.set(foldedName, (namesByFoldedName.get(foldedName) ?? []).concat(name));
  }

  function removeNode(name) {
    nodesByName.delete(name);
    const otherNames = findEquivalentNames(name).filter((otherName) => otherName !== name);
    namesByFoldedName.set(foldText(name), otherNames);
  }

  // As in the index, a name is in NFC unless that is the name of another entry, and of several
  // entries with one name a path identifies the first.
  const providerNames = yield* collectNames(entries);
  for (const [index, entry] of entries.entries()) {
    const normalizedName = entry.name.normalize('NFC');
    const name = providerNames.has(normalizedName) ? entry.name : normalizedName;
    if (!nodesByName.has(name)) {
      addNode(name, { entry });
    }
    if (index % ENTRIES_PER_SLICE === 0) {
      yield;
    }
  }

  return { nodesByName, findEquivalentNames, addNode, removeNode };
}
