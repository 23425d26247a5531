import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { AppText } from '@/components/atoms';
import { getFilterType } from '@/services/search/filterRows';
import { DEFAULT_MAX_FONT_SCALE, useTheme } from '@/theme';
import { useStyles } from './styles';

// Android has no keypad with ":", and shows the full keyboard for the second type.
const KEYBOARD_TYPES = {
  integer: 'number-pad',
  megabytes: 'decimal-pad',
  ratio: 'numbers-and-punctuation',
};

const MAX_VALUE_LENGTH = 500;

function RowInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_VALUE_LENGTH}
      enterKeyHint="done"
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.foreground}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
      disableFullscreenUI
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

export function TextValueInput({ row, fieldTitle, onFocus, onChange }) {
  const { t } = useTranslation();
  return (
    <RowInput
      aria-label={fieldTitle}
      placeholder={t('search:filters.anyValue')}
      value={row.text}
      onFocus={onFocus}
      onChangeText={(text) => onChange({ text, isExact: false })}
    />
  );
}

export function NumberRangeInput({ row, fieldTitle, onFocus, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();

  const filterType = getFilterType(row.field);
  const formatPlaceholder = (text) =>
    filterType === 'megabytes' ? t('common:byteUnits.megabyte', { value: text }) : text;

  const renderBound = (bound) => (
    <RowInput
      aria-label={t(`search:filters.boundLabels.${bound}`, { field: fieldTitle })}
      placeholder={formatPlaceholder(t(`search:filters.bounds.${bound}`))}
      keyboardType={KEYBOARD_TYPES[filterType]}
      value={row[bound]}
      style={styles.boundInput}
      onFocus={onFocus}
      onChangeText={(text) => onChange({ [bound]: text })}
    />
  );

  return (
    <>
      {renderBound('minimum')}
      <AppText aria-hidden>–</AppText>
      {renderBound('maximum')}
    </>
  );
}
