import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';

/** A tab's main button, which offers Cancel while `run` is searching. */
export function SearchButton({ run, title, isDisabled, onPress, children }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {run.isPending ? <Button title={t('common:cancel')} onPress={run.reset} /> : children}
      <Button
        variant="primary"
        title={run.isPending ? t('search:searching') : title}
        isBusy={run.isPending}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </ButtonRow>
  );
}
