import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

/**
 * A row above a divider. With `onPress` the whole row is one control, so put another control
 * beside it with `accessory`, not inside it with `trailing`.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  accessory,
  hasChevron = false,
  color = 'foreground',
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  // The subtitle of a disabled row says why, so it stays readable.
  const disabledStyle = isDisabled && styles.disabled;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} style={disabledStyle} />}
      {leading && <View style={disabledStyle}>{leading}</View>}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" color={color} style={disabledStyle}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="caption" color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing && <View style={disabledStyle}>{trailing}</View>}
      {hasChevron && <Icon name="chevron-right" style={disabledStyle} />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {touchableProps.onPress ? (
        <Touchable
          label={[title, subtitle, value].filter(Boolean).join(', ')}
          isDisabled={isDisabled}
          hasDisabledStyle={false}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}
