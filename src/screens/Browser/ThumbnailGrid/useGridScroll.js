import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

const IDLE_DELAY_MS = 200;

/**
 * Keeps a scroll view and `viewport` at one offset. `onInteractionChange` receives true from the
 * first scroll event until the view rests, and while `isGestureActive`.
 */
export function useGridScroll({ scrollRef, viewport, isGestureActive, onInteractionChange }) {
  const idleTimerRef = useRef(null);
  const isGestureActiveRef = useRef(false);
  const unsettledRequestRef = useRef(null);
  const { scrollRequest } = viewport;

  const reportActivity = useCallback(() => {
    onInteractionChange(true);
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => {
      unsettledRequestRef.current = null;
      onInteractionChange(isGestureActiveRef.current);
    }, IDLE_DELAY_MS);
  }, [onInteractionChange]);

  useEffect(() => {
    if (isGestureActive !== isGestureActiveRef.current) {
      isGestureActiveRef.current = isGestureActive;
      reportActivity();
    }
  }, [isGestureActive, reportActivity]);

  useEffect(
    () => () => {
      clearTimeout(idleTimerRef.current);
      onInteractionChange(false);
    },
    [onInteractionChange],
  );

  const applyRequest = useCallback(() => {
    if (unsettledRequestRef.current) {
      scrollRef.current.scrollTo({ y: unsettledRequestRef.current.offset, animated: false });
    }
  }, [scrollRef]);

  useLayoutEffect(() => {
    unsettledRequestRef.current = scrollRequest;
    applyRequest();
  }, [scrollRequest, applyRequest]);

  function handleScroll({ nativeEvent }) {
    const offset = nativeEvent.contentOffset.y;
    if (Math.abs(offset - unsettledRequestRef.current?.offset) < 1) {
      unsettledRequestRef.current = null;
    }
    viewport.setOffset(offset);
    reportActivity();
  }

  // A native scroll command can run before the taller content is mounted, and is then cut short.
  return { onScroll: handleScroll, onContentSizeChange: applyRequest };
}
