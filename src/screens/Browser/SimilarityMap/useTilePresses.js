import { useEffect, useMemo, useRef } from 'react';

/** A press can reach JavaScript this long after the drag that caused it has ended. */
const PRESS_LATENCY_MS = 100;

/**
 * Decides which presses of tiles open a file. A press by touch opens it only when the gesture
 * handler reports a single tap, so a busy JavaScript thread cannot take half of a double tap for
 * one. A press without a touch, such as a screen reader's, and a press that selects act at once.
 *
 * Returns the stable `tileHandlers`, `handleTouchStart` for the view around the tiles, and
 * `handleSingleTap` and `handleDragStart` for the gestures.
 */
export function useTilePresses({ navigationEndTime, ...props }) {
  const latestProps = useRef(props);
  const touch = useRef({ isActive: false, pressedRowId: null });
  useEffect(() => {
    latestProps.current = props;
  });

  return useMemo(() => {
    const isNavigating = () => navigationEndTime.get() > Date.now() - PRESS_LATENCY_MS;

    function resetTouch() {
      touch.current = { isActive: false, pressedRowId: null };
    }

    function onPress(rowId) {
      const awaitsSingleTap = touch.current.isActive && !latestProps.current.isSelecting;
      touch.current = { isActive: false, pressedRowId: awaitsSingleTap ? rowId : null };
      if (!awaitsSingleTap && !isNavigating()) {
        latestProps.current.onPressFile(rowId);
      }
    }

    function onLongPress(rowId) {
      resetTouch();
      if (!isNavigating()) {
        latestProps.current.onLongPressFile(rowId);
      }
    }

    /** Returns false, so that the touch goes on to a tile. */
    function handleTouchStart() {
      touch.current = { isActive: true, pressedRowId: null };
      return false;
    }

    function handleSingleTap() {
      const { pressedRowId } = touch.current;
      resetTouch();
      if (pressedRowId !== null) {
        latestProps.current.onPressFile(pressedRowId);
      }
    }

    return {
      tileHandlers: { onPress, onLongPress },
      handleTouchStart,
      handleSingleTap,
      handleDragStart: resetTouch,
    };
  }, [navigationEndTime]);
}
