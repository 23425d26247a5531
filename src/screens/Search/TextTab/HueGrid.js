import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/atoms';
import { getHueColor, HUE_NAMES } from '../hues';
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
          <View style={[styles.swatch, { backgroundColor: getHueColor(hueIndex) }]} />
        </Touchable>
      ))}
    </View>
  );
}
