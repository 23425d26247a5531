import { useCallback, useEffect, useRef } from 'react';
import { isSameOffset } from './GridViewport';

const IDLE_DELAY_MS = 200;

/**
 * Keeps a scroll view and `viewport` at one offset. `onInteractionChange` receives true from the
 * first scroll event until the view rests, and while `isGestureActive`. `onDirectionChange` receives
 * whether the view moves down, short of its ends. Returns `scrollHandlers` for the
 * scroll view and `startRequest` for ScrollRequestEffect.
 */
export function useGridScroll({
  scrollRef,
  viewport,
  isGestureActive,
  onInteractionChange,
  onDirectionChange,
}) {
  const idleTimerRef = useRef(null);
  const isGestureActiveRef = useRef(false);
  const unsettledRequestRef = useRef(null);

  const reportActivity = useCallback(() => {
    onInteractionChange(true);
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => {
      unsettledRequestRef.current = null;
      viewport.finishJump();
      onInteractionChange(isGestureActiveRef.current);
    }, IDLE_DELAY_MS);
  }, [onInteractionChange, viewport]);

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

  const startRequest = useCallback(
    (scrollRequest) => {
      unsettledRequestRef.current = scrollRequest;
      applyRequest();
    },
    [applyRequest],
  );

  function handleScroll({ nativeEvent }) {
    const offset = nativeEvent.contentOffset.y;
    if (unsettledRequestRef.current && isSameOffset(offset, unsettledRequestRef.current.offset)) {
      unsettledRequestRef.current = null;
    }
    if (!isSameOffset(offset, viewport.offset)) {
      onDirectionChange(offset > Math.max(0, viewport.offset) && offset < viewport.maxOffset);
    }
    viewport.setOffset(offset);
    reportActivity();
  }

  // A native scroll command can run before the taller content is mounted, and is then cut short.
  const scrollHandlers = { onScroll: handleScroll, onContentSizeChange: applyRequest };
  return { scrollHandlers, startRequest };
}
