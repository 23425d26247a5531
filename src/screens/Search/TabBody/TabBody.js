import { useWindowDimensions, View } from 'react-native';
import { ScrollBody } from '@/components/templates';
import { styles } from './styles';

const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

/** A tab's scrolling content. `footer` stays above the keyboard, or scrolls on a short screen. */
export function TabBody({ footer, children, ...scrollViewProps }) {
  const { height } = useWindowDimensions();
  const isFooterFixed = height >= MIN_HEIGHT_FOR_FIXED_FOOTER;

  return (
    <>
      <ScrollBody contentContainerStyle={styles.content} {...scrollViewProps}>
        {children}
        {footer && !isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
      </ScrollBody>
      {footer && isFooterFixed && <View style={styles.fixedFooter}>{footer}</View>}
    </>
  );
}
