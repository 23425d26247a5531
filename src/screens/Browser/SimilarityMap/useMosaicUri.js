import { useEffect, useState } from 'react';
import { isCancellation } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { useAppServices } from '@/store/AppContext';
import { useTheme } from '@/theme';
import { encodeMosaic } from './encodeMosaic';

/** Returns the picture of the placeholder colors of `layout`, or null until the first is encoded. */
export function useMosaicUri(layout) {
  const { scheduler, events } = useAppServices();
  const emptyColor = parseInt(useTheme().colors.surface.slice(1), 16);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    scheduler
      .run(encodeMosaic(layout, emptyColor), { signal: controller.signal })
      .then(setUri, (error) => {
        if (!isCancellation(error)) {
          events.emit(EVENTS.backgroundError, error);
        }
      });
    return () => controller.abort();
  }, [layout, emptyColor, scheduler, events]);

  return uri;
}
