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

/** A tab's scrolling content. `footer` stays below it, or beside it in a short window. */
export function TabBody({ footer, children, ...scrollViewProps }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.body, isShortWindow && styles.columns]}>
      <ScrollBody contentContainerStyle={styles.content} {...scrollViewProps}>
        {children}
      </ScrollBody>
      {footer && isShortWindow && <View style={styles.sideFooter}>{footer}</View>}
      {footer && !isShortWindow && <FixedFooter>{footer}</FixedFooter>}
    </View>
  );
}
