import { forEachIndex } from '@/core/slices';
import { foldText, toNfc } from '@/core/text';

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
    namesByFoldedName.set(foldedName, namesByFoldedName.get(foldedName)?.concat(name) ?? [name]);
  }

  function removeNode(name) {
    nodesByName.delete(name);
    const otherNames = findEquivalentNames(name).filter((otherName) => otherName !== name);
    namesByFoldedName.set(foldText(name), otherNames);
  }

  // As in the index, a name is in NFC unless that is the name of another entry, and of several
  // entries with one name a path identifies the first.
  const providerNames = new Set();
  yield* forEachIndex(entries.length, (index) => providerNames.add(entries[index].name));
  yield* forEachIndex(entries.length, (index) => {
    const entry = entries[index];
    const normalizedName = toNfc(entry.name);
    const name = providerNames.has(normalizedName) ? entry.name : normalizedName;
    if (!nodesByName.has(name)) {
      addNode(name, { entry });
    }
  });

  return { nodesByName, findEquivalentNames, addNode, removeNode };
}
