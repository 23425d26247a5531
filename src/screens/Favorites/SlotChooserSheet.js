import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { ErrorState, LoadingState, Sheet } from '@/components/molecules';
import { SlotGrid } from './SlotGrid';
import { useStyles } from './styles';
import { useSlots } from './useSlots';

/** Closes with the chosen `{ slot, favorite }`, with "clear", or with undefined. */
function SlotChooserSheetView({ currentSlot, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { query, slots } = useSlots();

  return (
    <Sheet title={t('favorites:choose')} onDismiss={onClose}>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && <SlotGrid slots={slots} onPress={onClose} />}
      {currentSlot !== null && (
        <Button
          size="small"
          icon="bookmark-off-outline"
          title={t('favorites:clear.action', { slot: currentSlot })}
          onPress={() => onClose('clear')}
          style={styles.clearButton}
        />
      )}
    </Sheet>
  );
}

export const SlotChooserSheet = observer(SlotChooserSheetView);
