import { useCallback, useMemo } from 'react';
import { useHaptics, useToast } from '@/components/hooks';
import { useAppStores } from '@/store/AppContext';
import { getGridView } from './columnCounts';

/** Returns the `view` of getGridView, and `setColumnCount`. Call it from an observer. */
export function useGridView() {
  const { settings } = useAppStores();
  const { showError } = useToast();
  const playHaptic = useHaptics();
  const { values } = settings;
  const view = useMemo(() => getGridView(values), [values]);

  const setColumnCount = useCallback(
    (portraitColumnCount) => {
      playHaptic();
      return settings.updateSettings({ [view.settingName]: portraitColumnCount }).catch(showError);
    },
    [playHaptic, settings, showError, view.settingName],
  );

  return { view, setColumnCount };
}
