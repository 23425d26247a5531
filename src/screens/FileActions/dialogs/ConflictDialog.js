import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { Dialog, DialogChoices } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { NameChanges } from './NameChanges';

const PREVIEW_COUNT = 3;

/** Asks once about all `conflicts`. Closes with keepBoth, one of `choices`, or undefined. */
export function ConflictDialog({ conflicts, choices, onClose }) {
  const { t } = useTranslation();
  const changes = conflicts.slice(0, PREVIEW_COUNT).map(({ from, to }) => ({
    oldName: getBaseName(from.path),
    newName: getBaseName(to.path),
  }));

  return (
    <Dialog title={t('operations:conflict.title', { count: conflicts.length })} onDismiss={onClose}>
      <AppText>{t('operations:conflict.message')}</AppText>
      {conflicts.some((conflict) => conflict.isStemConflict) && (
        <AppText>{t('operations:conflict.stemNote')}</AppText>
      )}
      <NameChanges
        title={t('operations:rename.preview')}
        changes={changes}
        totalCount={conflicts.length}
      />
      {choices.includes('merge') && <AppText>{t('operations:conflict.mergeNote')}</AppText>}
      <DialogChoices>
        {['keepBoth', ...choices].map((choice) => (
          <Button
            key={choice}
            variant={choice === 'keepBoth' ? 'primary' : 'secondary'}
            title={t(`operations:conflict.choices.${choice}`)}
            onPress={() => onClose(choice)}
          />
        ))}
        <Button title={t('common:cancel')} onPress={() => onClose()} />
      </DialogChoices>
    </Dialog>
  );
}
