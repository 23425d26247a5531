import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HUE_NAMES } from '@/algorithms/hues';
import { Touchable } from '@/components/atoms';
import { getSwatchColor } from '../hues';
import { useStyles } from './styles';

export function HueGrid({ onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.hueGrid}>
      {HUE_NAMES.map((hueName, hueIndex) => (
        <Touchable
          key={hueName}
          label={t(`search:hues.${hueName}`)}
          style={styles.hueCell}
          onPress={() => onSelect(hueIndex)}
        >
          <View style={[styles.swatch, { backgroundColor: getSwatchColor(hueName) }]} />
        </Touchable>
      ))}
    </View>
  );
}
