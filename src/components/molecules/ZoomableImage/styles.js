import { StyleSheet } from 'react-native';
import { UNAVAILABLE_OPACITY } from '@/theme';

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0 },
  detailLayer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  unavailable: { opacity: UNAVAILABLE_OPACITY },
});
