import { useEffect, useMemo, useRef } from 'react';
import { DOUBLE_TAP_DELAY_MS } from './useMapGestures';

/** A press can reach JavaScript this long after the touch that caused it has ended. */
const PRESS_LATENCY_MS = 100;

/**
 * Returns stable tile handlers that ignore the touches with which the user moved the map. Opening
 * a file waits for a possible second tap; selecting does not.
 */
export function useTilePresses({ touchStartTime, navigationEndTime, ...props }) {
  const latestProps = useRef(props);
  const timer = useRef(undefined);
  useEffect(() => {
    latestProps.current = props;
  });
  useEffect(() => () => clearTimeout(timer.current), []);

  return useMemo(() => {
    const isNavigation = (pressTime) => navigationEndTime.get() > pressTime - PRESS_LATENCY_MS;

    function onPress(rowId) {
      const pressTime = Date.now();
      function reportPress() {
        if (!isNavigation(pressTime) && touchStartTime.get() <= pressTime) {
          latestProps.current.onPressFile(rowId);
        }
      }
      clearTimeout(timer.current);
      if (latestProps.current.isSelecting) {
        reportPress();
      } else {
        timer.current = setTimeout(reportPress, DOUBLE_TAP_DELAY_MS);
      }
    }

    function onLongPress(rowId) {
      if (!isNavigation(Date.now())) {
        latestProps.current.onLongPressFile(rowId);
      }
    }

    return { onPress, onLongPress };
  }, [touchStartTime, navigationEndTime]);
}
