import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ListRow } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { COLUMN_COUNT_RANGE } from '../ThumbnailGrid/columnCounts';

/** Changes the column count with buttons, as an accessible alternative to the pinch. */
function TileSizeRowView() {
  const { t } = useTranslation();
  const { settings } = useAppStores();
  const { showError } = useToast();
  const { portraitColumnCount } = settings.values;

  const addColumns = (count) =>
    settings.updateSettings({ portraitColumnCount: portraitColumnCount + count }).catch(showError);

  return (
    <ListRow
      icon="view-grid-outline"
      title={t('browser:tileSize.title')}
      accessory={
        <>
          <IconButton
            icon="magnify-minus-outline"
            label={t('browser:tileSize.smaller')}
            isDisabled={portraitColumnCount >= COLUMN_COUNT_RANGE.maximum}
            onPress={() => addColumns(1)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('browser:tileSize.larger')}
            isDisabled={portraitColumnCount <= COLUMN_COUNT_RANGE.minimum}
            onPress={() => addColumns(-1)}
          />
        </>
      }
    />
  );
}

export const TileSizeRow = observer(TileSizeRowView);
