import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
