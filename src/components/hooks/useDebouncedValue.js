import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** Returns `value` once it has stopped changing, so that not every keystroke starts a query. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
