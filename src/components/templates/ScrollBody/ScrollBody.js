import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme';
import { styles } from './styles';

/** Padded, scrolling content that keeps a readable width on tablets. */
export function ScrollBody({ contentContainerStyle, ...scrollViewProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(bottom, SPACING.lg) },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
