import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

/** Shows the state of a card's `query`, then `renderCard(data)`. Null data shows nothing. */
export function CardLoader({ query: { data, error, refetch }, renderCard }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  return (
    <View style={styles.column}>
      {error && (
        <Notice title={formatError(error)} style={styles.cardNotice}>
          <Button size="small" title={t('common:retry')} onPress={() => refetch()} />
        </Notice>
      )}
      {!error && data === undefined && <View style={styles.placeholder} />}
      {!error && data && renderCard(data)}
    </View>
  );
}
