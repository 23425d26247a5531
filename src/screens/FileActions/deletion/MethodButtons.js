import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { DialogChoices } from '@/components/molecules';
import { useIsShortWindow } from '@/theme';

/** Calls `onChoose` with trash, permanent or undefined. Without `permanentTitle` that is left out. */
export function MethodButtons({ permanentTitle, onChoose }) {
  const { t } = useTranslation();
  // Small buttons fit in one row, where Cancel keeps its position at the left.
  const size = useIsShortWindow() ? 'small' : 'regular';

  return (
    <DialogChoices>
      <Button
        size={size}
        variant="inverted"
        title={t('trash:method.trash')}
        onPress={() => onChoose('trash')}
      />
      {permanentTitle && (
        <Button
          size={size}
          variant="danger"
          title={permanentTitle}
          onPress={() => onChoose('permanent')}
        />
      )}
      <Button size={size} title={t('common:cancel')} onPress={() => onChoose()} />
    </DialogChoices>
  );
}
