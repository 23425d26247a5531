import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { isCancellation } from '@/core/errors';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

function presentToast(type, message, action) {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const { formatError } = useFormatters();
  const { errorLog } = useAppServices();

  return useMemo(() => {
    /** `action` is an optional `{ title, onPress }`, such as Undo. */
    const showToast = (message, action) => presentToast('info', message, action);

    /** Shows the text of the error's code. A cancellation was the user's choice and shows nothing. */
    function showError(error) {
      if (!isCancellation(error)) {
        errorLog.recordError('action', error);
        presentToast('error', formatError(error));
      }
    }

    return { showToast, showError };
  }, [errorLog, formatError]);
}
