import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText, Icon, IconButton } from '@/components/atoms';
import { MAX_FONT_SCALES, useTheme } from '@/theme';
import { useStyles } from './styles';

/** An outlined input with `errorText` below it. Other props go to the TextInput. */
export function TextField({
  label,
  icon,
  suffix,
  errorText,
  isInvalid = Boolean(errorText),
  onClear,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.field, isInvalid && styles.invalidField]}>
        {icon && <Icon name={icon} style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.foreground}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.input}
          disableFullscreenUI
          style={styles.input}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="bodyStrong" color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {onClear && Boolean(inputProps.value) && (
          <IconButton icon="close" label={t('common:clearText')} onPress={onClear} />
        )}
      </View>
      {errorText && (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={20} color="dangerText" />
          <AppText variant="chip" color="dangerText" style={styles.errorText}>
            {errorText}
          </AppText>
        </View>
      )}
    </View>
  );
}
