import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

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

  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={1}
          adjustsFontSizeToFit={!onBack}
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
          maxFontSizeMultiplier={1.4}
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
