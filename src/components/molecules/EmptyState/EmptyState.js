import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, Hatching, Icon } from '@/components/atoms';
import { useIsShortWindow } from '@/theme';
import { useStyles } from './styles';

const MIN_HEIGHT_FOR_ILLUSTRATION = 620;

function Illustration({ icon }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.print, styles.leftPrint]}>
        <Hatching color="accent" spacing={16} />
      </View>
      <View style={[styles.print, styles.rightPrint]} />
      <View style={[styles.print, styles.frontPrint]}>
        <Icon name={icon} size={76} />
      </View>
    </View>
  );
}

/** Fills a screen that has nothing to show. `children` are the actions that lead on. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const hasIllustration = height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;
  // In a short window the text and the actions take the icon's height.
  const hasIcon = !hasIllustration && !isShortWindow;

  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {hasIllustration && <Illustration icon={icon} />}
      {hasIcon && <Icon name={icon} size={48} />}
      <AppText role="heading" variant="subtitle" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && (
        <View style={[styles.actions, isShortWindow && styles.actionRow]}>{children}</View>
      )}
    </ScrollView>
  );
}
