import { View } from 'react-native';
import { ScrollBody } from '@/components/templates';
import { useIsShortWindow } from '@/theme';
import { useStyles } from './styles';

/** Holds a tab's main button below its scrolling content. */
export function FixedFooter({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.fixedFooter}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

/** A tab's scrolling content. `footer` stays above the keyboard, or scrolls on a short screen. */
export function TabBody({ footer, children, ...scrollViewProps }) {
  const styles = useStyles();
  const isFooterFixed = !useIsShortWindow();
  return (
    <>
      <ScrollBody contentContainerStyle={styles.content} {...scrollViewProps}>
        {children}
        {footer && !isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
      </ScrollBody>
      {footer && isFooterFixed && <FixedFooter>{footer}</FixedFooter>}
    </>
  );
}
