import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Hatching } from '../Hatching/Hatching';
import { useStyles } from './styles';

const TEXT_COLORS = {
  accent: 'onAccent',
  danger: 'onDanger',
  hatched: 'foreground',
  plain: 'foreground',
};

/** `variant` is a key of TEXT_COLORS. */
export function StatusLabel({ title, variant = 'plain', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.label, styles[variant], style]}>
      {variant === 'hatched' && (
        <View style={styles.hatchedEdge}>
          <Hatching color="accent" />
        </View>
      )}
      <AppText variant="smallLabel" color={TEXT_COLORS[variant]} numberOfLines={1}>
        {title}
      </AppText>
    </View>
  );
}
