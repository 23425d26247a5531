import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/atoms';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { useToastDismissal } from '@/components/hooks/useToastClearance';
import { SPACING, useIsShortWindow } from '@/theme';
import { useStyles } from './styles';

/** An outlined, tilted dialog. `onDismiss` answers Android's Back and the accessibility escape. */
export function Dialog({ title, onDismiss, children }) {
  const styles = useStyles();
  useBackHandler(onDismiss);
  useToastDismissal();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();

  // A tall dialog runs to the edge of the screen, which shows that it scrolls.
  const insetStyle = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };

  return (
    <View style={styles.scrim}>
      <ScrollView
        contentContainerStyle={[styles.scrollContent, insetStyle]}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, isShortWindow && styles.wideDialog]}
        >
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
