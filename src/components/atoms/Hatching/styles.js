import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
