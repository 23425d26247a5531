import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { NO_RATING } from '@/core/ratings';
import { RatingBar } from './RatingBar';
import { useStyles } from './styles';

/** Closes with the rating that was chosen for `photoCount` photos, or with undefined. */
export function RatingSheet({ photoCount, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Sheet title={t('ratings:sheetTitle', { count: photoCount })} onDismiss={onClose}>
      <View style={styles.sheetContent}>
        <RatingBar rating={NO_RATING} onChange={onClose} />
        <Button
          size="small"
          icon="star-off-outline"
          title={t('ratings:clear')}
          onPress={() => onClose(NO_RATING)}
        />
      </View>
    </Sheet>
  );
}
