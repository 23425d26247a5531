import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton } from '@/components/atoms';
import { useStyles } from './styles';

/** Without `onBack` it is the large header of a main screen. `children` are its actions. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'arrow-left',
  backLabel,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton icon={backIcon} label={backLabel ?? t('common:back')} onPress={onBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit={!onBack}
        >
          {title}
        </AppText>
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
      </View>
      {children}
    </View>
  );
}
