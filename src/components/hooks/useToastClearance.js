import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import Toast from 'react-native-toast-message';

export const ToastClearanceContext = createContext(null);

/**
 * While the calling screen is focused, puts toasts above `height`, measured from the bottom of the
 * window. With null they keep their default position, above a bottom bar.
 */
export function useToastClearance(height) {
  const addClearance = useContext(ToastClearanceContext);
  const isActive = useIsFocused() && height !== null;
  useEffect(() => (isActive ? addClearance(height) : undefined), [addClearance, height, isActive]);
}

/** Hides the toast of an earlier action on mount, since it would cover a new overlay's controls. */
export function useToastDismissal() {
  useEffect(() => {
    Toast.hide();
  }, []);
}
