import { useAppStores } from '@/store/AppContext';

/** Returns the status of a file whose pixels are still to be compared. Call it in an observer. */
export function useQueuedStatus() {
  return useAppStores().duplicates.isComparing ? 'comparing' : 'waiting';
}
