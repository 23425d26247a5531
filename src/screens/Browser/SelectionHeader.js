import { keepPreviousData } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { ScreenHeader } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';
import { useFormatters } from '@/translations/useFormatters';

const MIN_WIDTH_FOR_BUTTON_TITLE = 360;

function useSizeText(selection) {
  const { t } = useTranslation();
  const { browsing } = useAppServices();
  const { formatBytes, formatError } = useFormatters();
  const { data: sizeBytes, error } = useServiceQuery({
    queryKey: ['selectionSize', useId(), selection.revision],
    queryFn: ({ signal }) => browsing.getTotalSize(selection.getSelectedRowIds(), { signal }),
    placeholderData: keepPreviousData,
    enabled: selection.count > 0,
  });
  if (selection.count === 0) {
    return t('browser:selection.hint');
  }
  if (error) {
    return formatError(error);
  }
  return sizeBytes === undefined ? '…' : formatBytes(sizeBytes);
}

function SelectionHeaderView({ browser }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { selection } = browser;
  const sizeText = useSizeText(selection);
  const isAllSelected = selection.count === browser.listing?.fileCount;
  const title = isAllSelected ? t('browser:selection.none') : t('browser:selection.all');
  const toggleAll = () => browser.setAllSelected(!isAllSelected);

  return (
    <ScreenHeader
      title={t('browser:selection.count', { count: selection.count })}
      subtitle={sizeText}
      backIcon="close"
      backLabel={t('browser:selection.stop')}
      onBack={() => selection.stopSelecting()}
    >
      {width / fontScale >= MIN_WIDTH_FOR_BUTTON_TITLE ? (
        <Button size="small" title={title} onPress={toggleAll} />
      ) : (
        <IconButton
          icon={isAllSelected ? 'select-off' : 'select-all'}
          label={title}
          onPress={toggleAll}
        />
      )}
    </ScreenHeader>
  );
}

export const SelectionHeader = observer(SelectionHeaderView);
