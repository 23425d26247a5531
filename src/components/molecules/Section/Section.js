import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { SPACING } from '@/theme';

export function Section({ title, style, children }) {
  return (
    <View style={style}>
      <AppText role="heading" variant="label" style={{ marginBottom: SPACING.xs }}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
