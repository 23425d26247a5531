import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { EVENTS } from '@/core/events';
import { useAppServices } from '@/store/AppContext';
import { useStyles } from './styles';

const BOTTOM_BAR_CLEARANCE = 80;

function ToastMessage({ type, message, action, onHide }) {
  const styles = useStyles();
  const isError = type === 'error';
  const color = isError ? 'onDanger' : 'background';

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, isError && styles.errorToast]}>
      {isError && <Icon name="alert" color={color} />}
      <AppText variant="chip" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable label={action.title} onPress={runAction} style={styles.action}>
          <AppText variant="label" color="onAccent">
            {action.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// react-native-toast-message keeps the last toast mounted off screen, where it would be announced.
function renderToast({ type, text1, props, isVisible, hide }) {
  return (
    isVisible && <ToastMessage type={type} message={text1} action={props.action} onHide={hide} />
  );
}

const TOAST_CONFIG = { info: renderToast, error: renderToast };

/** Shows toasts, and the errors of work that no screen is waiting for. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const { events } = useAppServices();
  const { showError } = useToast();

  useEffect(() => {
    events.on(EVENTS.backgroundError, showError);
    return () => events.off(EVENTS.backgroundError, showError);
  }, [events, showError]);

  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_BAR_CLEARANCE} />
  );
}
