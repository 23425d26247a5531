import { useCallback } from 'react';
import { useAppServices } from '@/store/AppContext';

/** Returns `playHaptic()`, a light tick. A failure is only logged, because the action succeeded. */
export function useHaptics() {
  const { display, errorLog } = useAppServices();
  return useCallback(() => {
    display.playHaptic().catch((error) => errorLog.recordError('action', error));
  }, [display, errorLog]);
}
