import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY } from '@/theme';

export const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
