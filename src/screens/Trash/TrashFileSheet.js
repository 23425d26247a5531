import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { DialogChoices, Notice, Sheet } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { getParent } from '@/services/fileOperations/locations';
import { useAppStores } from '@/store/AppContext';
import { useIsShortWindow } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';
import { TrashThumbnail } from './TrashThumbnail';

/** Shows one trashed file. Closes with restore, purge or undefined. */
function TrashFileSheetView({ file, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { formatLocation } = useOperationTexts();
  const isShortWindow = useIsShortWindow();
  const isAvailable = useAppStores().sources.isAvailable(file.sourceId);
  const origin = t('trash:deletedFrom', { location: formatLocation(getParent(file)) });

  return (
    <Sheet title={getBaseName(file.path)} titleVariant="fileHeading" onDismiss={onClose}>
      <View style={styles.sheetContent}>
        <View style={isShortWindow ? styles.smallSheetPreview : styles.sheetPreview}>
          <TrashThumbnail file={file} isAvailable={isAvailable} contentFit="contain" />
        </View>
        <AppText color="secondaryText">{`${origin} · ${formatBytes(file.sizeBytes)}`}</AppText>
        {isAvailable ? (
          <DialogChoices>
            <Button
              variant="primary"
              title={t('trash:restore')}
              onPress={() => onClose('restore')}
            />
            <Button
              variant="dangerOutline"
              title={t('trash:method.permanent')}
              onPress={() => onClose('purge')}
            />
          </DialogChoices>
        ) : (
          <Notice
            icon="power-plug-off-outline"
            title={t('trash:connectToRestore', { name: formatLocation({ ...file, path: '' }) })}
            hasOutline={false}
          />
        )}
      </View>
    </Sheet>
  );
}

export const TrashFileSheet = observer(TrashFileSheetView);
