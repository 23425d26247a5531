import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ToastClearanceContext } from '@/components/hooks/useToastClearance';
import { EVENTS } from '@/core/events';
import { useAppServices } from '@/store/AppContext';
import { SPACING } from '@/theme';
import { useStyles } from './styles';

const BOTTOM_BAR_HEIGHT = 72;

// react-native-toast-message 2.5 fixes `bottomOffset` when a toast appears. A margin can follow
// the controls while it shows.
const MarginContext = createContext(0);

function ToastMessage({ type, message, action, onHide }) {
  const styles = useStyles();
  const marginBottom = useContext(MarginContext);
  const isError = type === 'error';
  const color = isError ? 'onDanger' : 'background';

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, isError && styles.errorToast, { marginBottom }]}>
      {isError && <Icon name="alert" color={color} style={styles.icon} />}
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

/** Returns the largest height that useToastClearance asks for, and the function that it calls. */
function useClearances(defaultHeight) {
  const [clearances, setClearances] = useState([]);
  const addClearance = useCallback((height) => {
    const clearance = { height };
    setClearances((others) => [...others, clearance]);
    return () => setClearances((all) => all.filter((other) => other !== clearance));
  }, []);
  const heights = clearances.map(({ height }) => height);
  return { maxHeight: heights.length > 0 ? Math.max(...heights) : defaultHeight, addClearance };
}

/** Shows toasts above `children`, and the errors of work that no screen is waiting for. */
export function ToastHost({ children }) {
  const defaultHeight = useSafeAreaInsets().bottom + BOTTOM_BAR_HEIGHT;
  const { maxHeight, addClearance } = useClearances(defaultHeight);
  const { events } = useAppServices();
  const { showError } = useToast();

  useEffect(() => {
    events.on(EVENTS.backgroundError, showError);
    return () => events.off(EVENTS.backgroundError, showError);
  }, [events, showError]);

  return (
    <ToastClearanceContext value={addClearance}>
      {children}
      <MarginContext value={maxHeight}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={SPACING.sm}
          // Above the keyboard, the margin is not needed.
          keyboardOffset={SPACING.sm - defaultHeight}
        />
      </MarginContext>
    </ToastClearanceContext>
  );
}
