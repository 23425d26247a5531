import { useState } from 'react';
import { useToast } from '@/components/hooks';
import { useAppStores } from '@/store/AppContext';

/** `startRefresh` starts a rescan of the list's sources; it is refreshing until they have answered. */
export function usePullToRefresh(browser) {
  const { sources } = useAppStores();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    setIsRefreshing(true);
    const shownSources = sources.sources.filter(({ id }) => browser.includesSource(id));
    await Promise.all(shownSources.map(({ id }) => sources.rescan(id))).catch(showError);
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
