import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '@/components/atoms';
import { ListRow, Sheet } from '@/components/molecules';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { getParent } from '@/services/fileOperations/locations';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

function IndexedThumbnail({ rowId, style }) {
  return <Thumbnail file={useFile(rowId)} style={style} />;
}

function FileRow({ file }) {
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const { formatLocation } = useOperationTexts();
  const FileThumbnail = file.rowId === null ? Thumbnail : IndexedThumbnail;

  return (
    <ListRow
      leading={<FileThumbnail rowId={file.rowId} style={styles.thumbnail} />}
      title={getBaseName(file.path)}
      subtitle={`${formatLocation(getParent(file))} · ${formatBytes(file.sizeBytes)}`}
    />
  );
}

export function FilesWithoutCopySheet({ files, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('trash:copies.sheetTitle', { count: files.length })}
      isFullHeight
      onDismiss={onClose}
    >
      <BottomSheetFlatList
        data={files}
        keyExtractor={toFileId}
        renderItem={({ item }) => <FileRow file={item} />}
      />
    </Sheet>
  );
}
