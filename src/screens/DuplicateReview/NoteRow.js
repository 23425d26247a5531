import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

/** A fact about the search that needs no decision. With `onPress` it leads to its details. */
export function NoteRow({ icon, text, onPress }) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={20} />
      <AppText variant="caption" style={styles.noteText}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-right" size={20} />}
    </>
  );
  return onPress ? (
    <Touchable label={text} style={styles.note} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.note}>{content}</View>
  );
}
