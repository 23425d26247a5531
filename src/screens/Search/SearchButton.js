import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { useIsShortWindow } from '@/theme';
import { useStyles } from './styles';

/** A tab's main button, which offers Cancel while `run` is searching. */
export function SearchButton({ run, title, isDisabled, onPress, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={isShortWindow ? styles.buttonColumn : styles.buttonRow}>
      {run.isPending ? <Button title={t('common:cancel')} onPress={run.reset} /> : children}
      <Button
        variant="primary"
        title={run.isPending ? t('search:searching') : title}
        isBusy={run.isPending}
        isDisabled={isDisabled}
        style={[styles.mainButton, !isShortWindow && styles.wideButton]}
        onPress={onPress}
      />
    </View>
  );
}
