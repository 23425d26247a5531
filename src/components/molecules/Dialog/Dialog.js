import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/atoms';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { useToastDismissal } from '@/components/hooks/useToastClearance';
import { useStyles } from './styles';

/** An outlined, tilted dialog. `onDismiss` answers Android's Back and the accessibility escape. */
export function Dialog({ title, onDismiss, children }) {
  const styles = useStyles();
  useBackHandler(onDismiss);
  useToastDismissal();

  return (
    <SafeAreaView style={styles.scrim}>
      <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={styles.dialog}
        >
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}
