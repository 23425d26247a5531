import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { DialogChoices } from '@/components/molecules';

/** Calls `onChoose` with trash, permanent or undefined. Without `permanentTitle` that is left out. */
export function MethodButtons({ permanentTitle, onChoose }) {
  const { t } = useTranslation();

  return (
    <DialogChoices>
      <Button
        variant="inverted"
        title={t('trash:method.trash')}
        onPress={() => onChoose('trash')}
      />
      {permanentTitle && (
        <Button variant="danger" title={permanentTitle} onPress={() => onChoose('permanent')} />
      )}
      <Button title={t('common:cancel')} onPress={() => onChoose()} />
    </DialogChoices>
  );
}
