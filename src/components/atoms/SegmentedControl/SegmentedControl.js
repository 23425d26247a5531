import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** `options` are `{ value, title, label }`; `label` replaces the title for screen readers. */
export function SegmentedControl({ options, value, onChange, label, isDisabled, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label ?? option.title}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            hitSlop={{ top: 2, bottom: 2 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'background' : 'foreground'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
