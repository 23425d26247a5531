import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from './styles';

/**
 * A header, a body and a footer inside the safe area. Without a footer the body reaches the bottom
 * edge, and its scrolling content adds the bottom inset itself.
 */
export function ScreenLayout({ header, footer, children }) {
  const styles = useStyles();
  const edges = footer ? ['top', 'left', 'right', 'bottom'] : ['top', 'left', 'right'];

  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      {header}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.body}>{children}</View>
      </KeyboardAvoidingView>
      {footer}
    </SafeAreaView>
  );
}
