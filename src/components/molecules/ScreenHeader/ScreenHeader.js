import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '@/components/atoms';
import { MAX_FONT_SCALES } from '@/theme';
import { useStyles } from './styles';

const MAX_FONT_SCALE = 1.4;

// A longer title is truncated, because fitting would make it smaller than its subtitle.
const MAX_FITTED_LENGTH = 28;
const MAX_FITTED_LENGTH_WITH_ACTIONS = 16;

/**
 * Without `onBack` it is the large header of a main screen. `children` are its actions. With
 * `onPressTitle` the title is a menu button named `titleLabel`.
 */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleVariant = onBack ? 'heading' : 'title',
  backIcon = 'arrow-left',
  backLabel,
  onPressTitle,
  titleLabel,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();

  const maxFittedLength = children ? MAX_FITTED_LENGTH_WITH_ACTIONS : MAX_FITTED_LENGTH;
  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={1}
          adjustsFontSizeToFit={title?.length <= maxFittedLength}
          maxFontSizeMultiplier={MAX_FONT_SCALES[titleVariant] ?? MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {onPressTitle && <Icon name="menu-down" size={22} />}
      </View>
      {subtitle && (
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </>
  );

  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton icon={backIcon} label={backLabel ?? t('common:back')} onPress={onBack} />
      )}
      {onPressTitle ? (
        <Touchable label={titleLabel} onPress={onPressTitle} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}
