import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

/**
 * A row of icons with titles. An item is `{ icon, title, onPress, isDanger, isActive }`; its other
 * fields go to the Touchable. With `isCompact` each title stands beside its icon.
 */
export function ActionBar({ items, role = 'toolbar', hasBorder = true, isCompact = false }) {
  const styles = useStyles();
  return (
    <View role={role} style={[styles.bar, hasBorder && styles.border]}>
      {items.map(({ icon, title, isDanger, isActive, ...touchableProps }) => {
        const color = isDanger ? 'dangerText' : 'foreground';
        return (
          <Touchable
            key={title}
            label={title}
            style={[styles.item, isCompact && styles.compactItem]}
            {...touchableProps}
          >
            <View
              style={[
                styles.iconFrame,
                isCompact && styles.compactIconFrame,
                isActive && styles.activeIconFrame,
              ]}
            >
              <Icon name={icon} color={isActive ? 'onAccent' : color} />
            </View>
            <AppText
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.title}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
