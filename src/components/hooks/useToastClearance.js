import { createContext, useContext, useEffect } from 'react';
import Toast from 'react-native-toast-message';

export const ToastClearanceContext = createContext(null);

/** Keeps toasts above `height`, measured from the bottom of the window. Pass 0 to ask for nothing. */
export function useToastClearance(height) {
  const addClearance = useContext(ToastClearanceContext);
  useEffect(() => (height > 0 ? addClearance(height) : undefined), [addClearance, height]);
}

/** Hides the toast of an earlier action on mount, since it would cover a new overlay's controls. */
export function useToastDismissal() {
  useEffect(() => {
    Toast.hide();
  }, []);
}
