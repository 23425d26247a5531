import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useGridView } from '../ThumbnailGrid/useGridView';

/** Changes the column count with buttons, as an accessible alternative to the pinch. */
function TileSizeRowView() {
  const { t } = useTranslation();
  const { view, setColumnCount } = useGridView();
  const { portraitColumnCount } = view;
  const addColumns = (count) => setColumnCount(portraitColumnCount + count);

  return (
    <ListRow
      icon="view-grid-outline"
      title={t('browser:tileSize.title')}
      accessory={
        <>
          <IconButton
            icon="magnify-minus-outline"
            label={t('browser:tileSize.smaller')}
            isDisabled={portraitColumnCount >= view.maximum}
            onPress={() => addColumns(1)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('browser:tileSize.larger')}
            isDisabled={portraitColumnCount <= view.minimum}
            onPress={() => addColumns(-1)}
          />
        </>
      }
    />
  );
}

export const TileSizeRow = observer(TileSizeRowView);
