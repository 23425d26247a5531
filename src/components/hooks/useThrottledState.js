import { useCallback, useEffect, useRef, useState } from 'react';

const INTERVAL_MS = 100;

/** As useState, but it renders only the last value of each interval. For progress by the file. */
export function useThrottledState(initialValue) {
  const [value, setValue] = useState(initialValue);
  const latestValueRef = useRef(initialValue);
  const timerRef = useRef(null);

  const clearTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = null;
  }, []);

  const setThrottledValue = useCallback(
    (nextValue) => {
      latestValueRef.current = nextValue;
      timerRef.current ??= setTimeout(() => {
        clearTimer();
        setValue(latestValueRef.current);
      }, INTERVAL_MS);
    },
    [clearTimer],
  );

  useEffect(() => clearTimer, [clearTimer]);

  return [value, setThrottledValue];
}
