import { useEffect } from 'react';
import { useToast } from '@/components/hooks';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useHdrSupport } from '@/store/queries/viewerQueries';

/**
 * Puts the window in HDR mode while `isHdrImageShown`, unless the user chose SDR. `isSupported` is
 * undefined until the display has answered. Call it from a MobX observer.
 */
export function useHdrDisplay(isHdrImageShown) {
  const { display } = useAppServices();
  const { viewer } = useAppStores();
  const { showError } = useToast();
  const query = useHdrSupport();
  const isSupported = query.isError ? false : query.data;
  const isEnabled = isHdrImageShown && isSupported === true && viewer.isHdrPreferred;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    display.setHdrEnabled(true).catch(showError);
    return () => {
      display.setHdrEnabled(false).catch(showError);
    };
  }, [display, isEnabled, showError]);

  return { isOffered: isHdrImageShown, isSupported, isEnabled };
}

/** Keeps the screen on while `isEnabled`. `tag` tells the holders of the wake lock apart. */
export function useKeepAwake(tag, isEnabled) {
  const { display } = useAppServices();
  const { showError } = useToast();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    display.setKeepAwake(tag, true).catch(showError);
    return () => {
      display.setKeepAwake(tag, false).catch(showError);
    };
  }, [display, tag, isEnabled, showError]);
}
