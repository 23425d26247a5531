import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme';
import { styles } from './styles';

/** Returns the content style of a list that fills a screen: padded, and narrow on tablets. */
export function useListContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return [styles.list, { paddingBottom: Math.max(bottom, SPACING.lg) }];
}

/** Padded, scrolling content that keeps a readable width on tablets. */
export function ScrollBody({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useListContentStyle(), styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
