import { AppText, Icon, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

export function CardAction({ icon, title, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={title} style={styles.cardAction} onPress={onPress}>
      <Icon name={icon} size={20} style={styles.cardActionIcon} />
      <AppText variant="chip" style={styles.shrinking}>
        {title}
      </AppText>
    </Touchable>
  );
}
