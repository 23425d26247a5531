import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '@/components/atoms';
import { EmptyState, ErrorState, LoadingState, ScreenHeader } from '@/components/molecules';
import { ScreenLayout, useListContentStyle } from '@/components/templates';
import { toFileId } from '@/core/fileIdentity';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { toLocation } from '@/services/fileOperations/locations';
import {
  useUnindexedDirectoriesQuery,
  useUnindexedFilesQuery,
} from '@/store/queries/storageQueries';
import { SizeRow } from './SizeRow';
import { useStyles } from './styles';

/** Each of `rows` has a `key` and the props of a SizeRow. They are undefined until `query` ends. */
function SizeList({ query, rows, note }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();

  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (!rows) {
    return <LoadingState />;
  }
  if (rows.length === 0) {
    return <EmptyState icon="file-hidden" title={t('storage:unindexed.none')} message={note} />;
  }
  const renderRow = ({ item: { key, ...rowProps } }) => (
    <SizeRow key={key} maxSizeBytes={rows[0].totals.sizeBytes} {...rowProps} />
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      }
    />
  );
}

const formatExtension = (extension, t) =>
  extension === '' ? t('storage:unindexed.noExtension') : extension.toUpperCase();

function ExtensionList({ location, navigation }) {
  const { t } = useTranslation();
  const query = useUnindexedFilesQuery(location);
  const rows = query.data?.extensions.map(({ extension, ...totals }) => ({
    key: `.${extension}`,
    icon: 'file-outline',
    title: formatExtension(extension, t),
    totals,
    onPress: () => navigation.push('UnindexedFiles', { location, extension }),
  }));
  const notes = [
    t('storage:unindexed.note'),
    query.data?.isComplete === false && t('storage:unindexed.incomplete'),
  ];
  return <SizeList query={query} rows={rows} note={notes.filter(Boolean).join(' ')} />;
}

function DirectoryList({ location, extension, navigation }) {
  const { t } = useTranslation();
  const { formatLocation } = useOperationTexts();
  const query = useUnindexedDirectoriesQuery(location, extension);
  const rows = query.data?.map((directory) => ({
    key: toFileId(directory),
    icon: 'folder-outline',
    title: formatLocation(directory),
    totals: directory,
    onPress: () => navigation.push('Storage', { location: toLocation(directory) }),
  }));
  return <SizeList query={query} rows={rows} note={t('storage:unindexed.directoryNote')} />;
}

/** The other files within `route.params.location` by extension or, for one `extension`, by directory. */
export function UnindexedFilesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatLocation } = useOperationTexts();
  const { location, extension } = route.params;
  const hasExtension = extension !== undefined;
  const List = hasExtension ? DirectoryList : ExtensionList;

  const header = (
    <ScreenHeader
      title={hasExtension ? formatExtension(extension, t) : t('storage:unindexed.title')}
      subtitle={location ? formatLocation(location) : t('common:allSources')}
      onBack={navigation.goBack}
    />
  );

  return (
    <ScreenLayout header={header}>
      <List location={location} extension={extension} navigation={navigation} />
    </ScreenLayout>
  );
}
