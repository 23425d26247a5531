import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0 },
  detailLayer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  // Less dim than in the grid, since here the thumbnail is all that can be seen of the photo.
  unavailable: { opacity: 0.7 },
});
