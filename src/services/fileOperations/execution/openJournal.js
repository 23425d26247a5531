/** Loads the items of one operation for a run. It is the only holder of their current state. */
export async function openJournal(repository, operationId) {
  const items = await repository.getItems(operationId);

  /** Replaces the item at the same position, in memory only. */
  function setItem(item) {
    items[item.position] = item;
  }

  function saveItems(changedItems) {
    changedItems.forEach(setItem);
    return repository.saveItems(operationId, changedItems);
  }

  const selectItems = (state) => items.filter((item) => item.state === state);

  return { operationId, getItems: () => items, selectItems, setItem, saveItems };
}
