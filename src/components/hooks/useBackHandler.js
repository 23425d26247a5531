import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back while `isEnabled`. The handler that was enabled last goes first. */
export function useBackHandler(onBack, isEnabled = true) {
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
