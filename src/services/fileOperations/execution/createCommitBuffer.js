import { Mutex } from 'async-mutex';
import { createItemDependencies } from './createItemDependencies';

export const COMMIT_ITEM_COUNT = 50;
const COMMIT_INTERVAL_MS = 1000;

/** A skipped copy or directory exists at its target, where the index may not have it yet. */
const needsCommit = ({ state, isOptional }) =>
  state === 'done' || (state === 'skipped' && !isOptional);

/** Collects the items that have run, and commits and saves them in batches. */
export function createCommitBuffer({ commitItems, disk, journal }) {
  const mutex = new Mutex();
  let items = [];
  let dependencies = createItemDependencies();
  let commitTime = Date.now();

  async function commit() {
    await commitItems(disk, items.filter(needsCommit));
    await journal.saveItems(items);
    items = [];
    dependencies = createItemDependencies();
    commitTime = Date.now();
  }

  async function addItem(item) {
    journal.setItem(item);
    items.push(item);
    dependencies.addItem(item);
    if (items.length >= COMMIT_ITEM_COUNT || Date.now() - commitTime >= COMMIT_INTERVAL_MS) {
      await commit();
    }
  }

  /**
   * Recovery judges an item by its two names. So before `item` reuses a name of another item, that
   * one has to be saved as done.
   */
  async function commitPredecessors(item) {
    if (dependencies.findPredecessor(item)) {
      await commit();
    }
  }

  // Groups can overlap, and a commit must not lose an item that arrives while it runs.
  return {
    addItem: (item) => mutex.runExclusive(() => addItem(item)),
    commitPredecessors: (item) => mutex.runExclusive(() => commitPredecessors(item)),
    commit: () => mutex.runExclusive(commit),
  };
}
