import { useState } from 'react';
import { useAppStores } from '@/store/AppContext';

/** `startRefresh` checks the sources of the list and rescans them; the scans go on by themselves. */
export function usePullToRefresh(browser) {
  const { sources } = useAppStores();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSource({ id }) {
    await sources.checkSource(id);
    sources.rescan(id);
  }

  async function startRefresh() {
    setIsRefreshing(true);
    await Promise.all(
      sources.sources.filter(({ id }) => browser.includesSource(id)).map(refreshSource),
    );
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
