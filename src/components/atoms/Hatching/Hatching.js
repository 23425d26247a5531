import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { styles } from './styles';

function buildStripePath({ width, height }, spacing) {
  const stripeCount = Math.ceil((width + height) / spacing) + 1;
  const length = height + 2 * spacing;
  const buildStripe = (_, index) => `M${(index + 1) * spacing} ${-spacing}l${-length} ${length}`;
  return Array.from({ length: stripeCount }, buildStripe).join('');
}

/** Fills its parent with the diagonal stripes that mark an active filter. Render it first. */
export function Hatching({ color = 'hatching', spacing = 10 }) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);

  return (
    <View aria-hidden style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && (
        <Svg width={size.width} height={size.height}>
          <Path
            d={buildStripePath(size, spacing)}
            stroke={colors[color]}
            strokeWidth={spacing / 3.5}
          />
        </Svg>
      )}
    </View>
  );
}
