import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const TEXT_COLORS = {
  primary: 'onAccent',
  secondary: 'foreground',
  inverted: 'background',
  dashed: 'foreground',
  danger: 'onDanger',
  dangerOutline: 'dangerText',
};

/** `variant` is a key of TEXT_COLORS; `size` is regular or small. */
export function Button({
  title,
  icon,
  variant = 'secondary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  label = title,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const shownVariant = isDisabled && variant !== 'dashed' ? 'secondary' : variant;
  const color = TEXT_COLORS[shownVariant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      hasDisabledStyle={!isBusy}
      style={[styles.button, styles[size], styles[shownVariant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant={size === 'small' ? 'label' : 'button'} color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}
