import { useCallback, useSyncExternalStore } from 'react';
import { useAppStores } from './AppContext';

/** Returns the current file of `rowId`: undefined while it loads, null when it is gone. */
export function useFile(rowId) {
  const { fileCache } = useAppStores();
  const subscribe = useCallback(
    (listener) => fileCache.subscribe(rowId, listener),
    [fileCache, rowId],
  );
  return useSyncExternalStore(subscribe, () => fileCache.getFile(rowId));
}
