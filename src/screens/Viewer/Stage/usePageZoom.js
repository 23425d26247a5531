// Call these hooks from a MobX observer.

import { useEffect, useLayoutEffect } from 'react';
import { useZoom } from '@/components/molecules/ZoomableImage/useZoom';

/** Returns a zoom that returns to fit without `isActive`, for the info sheet and with a new `size`. */
function useStageZoom(session, isActive, size) {
  const zoom = useZoom();
  const { resetZoom } = zoom;
  const mustFit = !isActive || session.isClosing || session.isInfoOpen;

  useEffect(() => {
    if (mustFit) {
      resetZoom();
    }
  }, [mustFit, resetZoom]);
  useEffect(() => resetZoom(), [size, resetZoom]);

  return zoom;
}

/** Returns the zoom that all pages share while the rating bar is shown, to compare their focus. */
export function useHeldZoom(session, size) {
  return useStageZoom(session, session.isRating, size);
}

/** Returns the zoom of a page: `heldZoom` or its own. The current page reports it to the session. */
export function usePageZoom({ session, isCurrent, size, heldZoom }) {
  const { isRating } = session;
  const ownZoom = useStageZoom(session, isCurrent && !isRating, size);
  const zoom = isRating ? heldZoom : ownZoom;
  const { isZoomed } = zoom;
  const { copyTransform } = heldZoom;

  useLayoutEffect(() => {
    if (isRating && ownZoom.isZoomed) {
      copyTransform(ownZoom.transform);
    }
  }, [isRating, ownZoom.isZoomed, ownZoom.transform, copyTransform]);

  useEffect(() => {
    if (!isCurrent || !isZoomed) {
      return undefined;
    }
    session.update({ isZoomed: true });
    return () => session.update({ isZoomed: false });
  }, [session, isCurrent, isZoomed]);

  return zoom;
}
