import { View } from 'react-native';
import { MAX_FONT_SCALES } from '@/theme';
import { AppText } from '../AppText/AppText';
import { Hatching } from '../Hatching/Hatching';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** `variant` is plain, inverted or hatched. The outline is 36 high inside a 44-high target. */
export function Chip({
  title,
  icon,
  leading,
  trailingIcon,
  variant = 'plain',
  label = title,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = variant === 'inverted' ? 'background' : 'foreground';

  return (
    <Touchable label={label} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.chip, variant === 'inverted' && styles.inverted]}>
        {variant === 'hatched' && (
          <View style={styles.hatchedEdge}>
            <Hatching color="accent" />
          </View>
        )}
        {leading}
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="chip"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.label}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}
