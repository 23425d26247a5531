import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '@/components/molecules';
import { toFileId } from '@/core/fileIdentity';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { toLocation } from '@/services/fileOperations/locations';
import { useAppStores } from '@/store/AppContext';
import { SizeRow } from './SizeRow';
import { useOpenFiles } from './useOpenFiles';

const FIRST_ROW_COUNT = 8;
const FURTHER_ROW_COUNT = 50;

function DirectoryRowView({ directory, maxSizeBytes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sources } = useAppStores();
  const { formatName } = useOperationTexts();
  const { openLocation } = useOpenFiles();
  const { sourceId, path, isOwnFiles } = directory;
  const location = toLocation(directory);
  const sizeProps = { totals: directory, maxSizeBytes };

  if (isOwnFiles) {
    return (
      <SizeRow
        icon="file-multiple-outline"
        title={t('storage:ownFiles')}
        onPress={() => openLocation(location, { isRecursive: false })}
        {...sizeProps}
      />
    );
  }
  const isSource = path === '';
  return (
    <SizeRow
      icon={isSource ? SOURCE_KIND_ICONS[sources.getSource(sourceId)?.kind] : 'folder-outline'}
      title={formatName(location)}
      note={isSource && !sources.isAvailable(sourceId) && t('trash:notConnected')}
      onPress={() => navigation.push('Storage', { location })}
      {...sizeProps}
    />
  );
}

const DirectoryRow = observer(DirectoryRowView);

/** The `children` of a result of storage.getUsage, a page at a time. */
export function DirectoryRows({ directories }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const hiddenCount = directories.length - rowCount;

  return (
    <Section title={t('storage:directories')}>
      {directories.slice(0, rowCount).map((directory) => (
        <DirectoryRow
          key={toFileId(directory)}
          directory={directory}
          maxSizeBytes={directories[0].sizeBytes}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          icon="chevron-down"
          title={t('storage:showMore', { number: hiddenCount })}
          onPress={() => setRowCount(rowCount + FURTHER_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
