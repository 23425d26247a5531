import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { flex: 1 },
  progressBar: { alignSelf: 'center', width: 260 },
});
