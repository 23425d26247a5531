const ITEMS_PER_STEP = 100;

function* visitItems(items, visit) {
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index], index);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) {
      yield;
    }
  }
}

/** Array.prototype.forEach in time slices: a selection can hold 100,000 files. */
export function forEachInSlices({ scheduler }, items, visit) {
  return scheduler.run(visitItems(items, visit));
}

export async function mapInSlices(services, items, transform) {
  const results = [];
  await forEachInSlices(services, items, (item, index) => results.push(transform(item, index)));
  return results;
}

export async function filterInSlices(services, items, predicate) {
  const results = [];
  await forEachInSlices(services, items, (item) => predicate(item) && results.push(item));
  return results;
}

/** Returns a Map of `getKey(item)` to `item`. */
export async function indexInSlices(services, items, getKey) {
  const itemsByKey = new Map();
  await forEachInSlices(services, items, (item) => itemsByKey.set(getKey(item), item));
  return itemsByKey;
}
