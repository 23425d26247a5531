import { AppText, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

/** A secondary action at the end of a line of text. */
export function TextButton({ title, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.textButton} onPress={onPress}>
      <AppText variant="captionStrong">{title}</AppText>
    </Touchable>
  );
}
