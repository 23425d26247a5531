import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { useStyles } from './styles';

/** Calls `onChoose` with trash, permanent or undefined. Without `permanentTitle` that is left out. */
export function MethodButtons({ permanentTitle, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.buttons}>
      <Button
        variant="inverted"
        title={t('trash:method.trash')}
        onPress={() => onChoose('trash')}
      />
      {permanentTitle && (
        <Button variant="danger" title={permanentTitle} onPress={() => onChoose('permanent')} />
      )}
      <Button title={t('common:cancel')} onPress={() => onChoose()} />
    </View>
  );
}
