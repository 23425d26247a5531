import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
