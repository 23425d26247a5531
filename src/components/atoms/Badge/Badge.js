import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** Text or an icon in the bottom right corner of a photo. */
export function Badge({ title, icon, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={14} color="onBadge" />}
      {title && (
        <AppText variant="badge" color="onBadge" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
    </View>
  );
}

/** The stars of a photo, or a cross for a rejected one, in its top right corner. */
export function RatingBadge({ rating }) {
  const styles = useStyles();
  if (rating < 0) {
    return <Badge icon="close-thick" style={[styles.topCorner, styles.rejected]} />;
  }
  return rating > 0 ? <Badge icon="star" title={String(rating)} style={styles.topCorner} /> : null;
}
