import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  pager: { flex: 1 },
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
