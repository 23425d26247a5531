import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0 },
  detailLayer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  // The opacity is higher than in the grid, because the original cannot be shown.
  unavailable: { opacity: 0.7 },
});
