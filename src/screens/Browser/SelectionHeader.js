import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { ScreenHeader } from '@/components/molecules';
import { useSelectionTotals } from '@/store/queries/browsingQueries';
import { useFormatters } from '@/translations/useFormatters';

const MIN_WIDTH_FOR_BUTTON_TITLE = 360;

function useSizeText(browser) {
  const { t } = useTranslation();
  const { formatBytes, formatError } = useFormatters();
  const { data: totals, error } = useSelectionTotals(browser);
  if (browser.selection.count === 0) {
    return t('browser:selection.hint');
  }
  if (error) {
    return formatError(error);
  }
  if (!totals) {
    return '…';
  }
  const { tileCount, fileCount, sizeBytes } = totals;
  return tileCount === fileCount
    ? formatBytes(sizeBytes)
    : `${t('common:fileCount', { count: fileCount })} · ${formatBytes(sizeBytes)}`;
}

function SelectionHeaderView({ browser }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { selection } = browser;
  const sizeText = useSizeText(browser);
  const isAllSelected = selection.count === browser.listing?.tileCount;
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
