import { useEffect, useState } from 'react';
import { isCancellation } from '@/core/errors';
import { useAppServices } from '@/store/AppContext';
import { useTheme } from '@/theme';
import { encodeMosaic } from './encodeMosaic';

/** Returns the picture of the placeholder colors of `layout`, or null until it is encoded. */
export function useMosaicUri(layout) {
  const { scheduler, events } = useAppServices();
  const emptyColor = parseInt(useTheme().colors.surface.slice(1), 16);
  const [mosaic, setMosaic] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    scheduler.run(encodeMosaic(layout, emptyColor), { signal: controller.signal }).then(
      (uri) => setMosaic({ layout, uri }),
      (error) => {
        if (!isCancellation(error)) {
          events.emit('backgroundError', error);
        }
      },
    );
    return () => controller.abort();
  }, [layout, emptyColor, scheduler, events]);

  return mosaic?.layout === layout ? mosaic.uri : null;
}
