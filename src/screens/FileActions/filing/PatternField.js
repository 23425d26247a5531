import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText, Chip } from '@/components/atoms';
import {
  appendToken,
  isTokenIndex,
  joinPattern,
  removeToken,
  splitPattern,
  TOKEN_NAMES,
} from '@/services/fileOperations/namePattern';
import { DEFAULT_MAX_FONT_SCALE, useTheme } from '@/theme';
import { useStyles } from './styles';

/** An input that is as wide as its text, which an invisible copy of the text measures. */
function TextPart({ isLast, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.textPart, isLast && styles.lastTextPart]}>
      <AppText aria-hidden numberOfLines={1} style={styles.textSizer}>
        {inputProps.value.replace(/ /g, '\u00A0')}
      </AppText>
      <TextInput
        autoCorrect={false}
        cursorColor={colors.foreground}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        returnKeyType="done"
        style={styles.textInput}
        {...inputProps}
      />
    </View>
  );
}

/**
 * Edits a name pattern: its tokens are chips between inputs for its text, and a tap removes one.
 * `inputProps` go to the last input, which has the `label`.
 */
export function PatternField({ label, value, errorText, placeholder, onChange, ...inputProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const parts = splitPattern(value);
  const getTitle = (tokenName) => t(`operations:pattern.tokens.${tokenName}`);

  function renderPart(part, index) {
    if (isTokenIndex(index)) {
      return (
        <Chip
          key={index}
          variant="inverted"
          title={getTitle(part)}
          label={t('operations:pattern.remove', { token: getTitle(part) })}
          onPress={() => onChange(joinPattern(removeToken(parts, index)))}
        />
      );
    }
    const isLast = index === parts.length - 1;
    const setText = (text) =>
      onChange(
        joinPattern(parts.map((other, otherIndex) => (otherIndex === index ? text : other))),
      );
    return (
      <TextPart
        key={isLast ? 'last' : index}
        aria-label={
          isLast ? label : t('operations:pattern.textBefore', { token: getTitle(parts[index + 1]) })
        }
        isLast={isLast}
        placeholder={parts.length === 1 ? placeholder : undefined}
        value={part}
        onChangeText={setText}
        {...(isLast && inputProps)}
      />
    );
  }

  return (
    <View style={styles.pattern}>
      <View style={[styles.patternField, errorText && styles.invalidField]}>
        {parts.map(renderPart)}
      </View>
      {errorText && (
        <AppText role="alert" aria-live="polite" variant="chip" color="dangerText">
          {errorText}
        </AppText>
      )}
      <View style={styles.tokenButtons}>
        {TOKEN_NAMES.map((tokenName) => (
          <Chip
            key={tokenName}
            title={`+ ${getTitle(tokenName)}`}
            label={t('operations:pattern.add', { token: getTitle(tokenName) })}
            onPress={() => onChange(appendToken(value, tokenName))}
          />
        ))}
      </View>
    </View>
  );
}
