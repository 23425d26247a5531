import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { ListRow, LoadingState, Notice } from '@/components/molecules';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { isLocationWithin } from '@/services/fileOperations/locations';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

function isExcluded(location, excludedDirectory) {
  return excludedDirectory !== undefined && isLocationWithin(location, excludedDirectory);
}

function SourceChoicesView({ excludedDirectory, onOpen }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const rows = sources.sources.map((source) => ({
    ...source,
    isAvailable: sources.isAvailable(source.id),
  }));

  const renderSource = ({ item: { id, name, kind, isAvailable, fileCount } }) => (
    <ListRow
      icon={SOURCE_KIND_ICONS[kind]}
      title={name}
      value={
        isAvailable
          ? t('common:fileCount', { count: fileCount })
          : t('common:errors.SOURCE_UNREACHABLE')
      }
      color={isAvailable ? 'foreground' : 'secondaryText'}
      hasChevron
      isDisabled={isExcluded({ sourceId: id, path: '' }, excludedDirectory)}
      onPress={() => onOpen({ sourceId: id, path: '' })}
    />
  );

  return (
    <BottomSheetFlatList data={rows} keyExtractor={({ id }) => id} renderItem={renderSource} />
  );
}

export const SourceChoices = observer(SourceChoicesView);

/** The result of `query`, which lists subdirectories. `excludedDirectory` cannot be opened. */
export function DirectoryChoices({ query, excludedDirectory, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { addSourceName } = useOperationTexts();

  if (query.isError) {
    return (
      <BottomSheetScrollView contentContainerStyle={styles.note}>
        <Notice title={formatError(addSourceName(query.error))} hasOutline={false}>
          <Button size="small" title={t('common:retry')} onPress={() => query.refetch()} />
        </Notice>
      </BottomSheetScrollView>
    );
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  const renderDirectory = ({ item: { name, ...location } }) => (
    <ListRow
      icon="folder-outline"
      title={name}
      hasChevron
      isDisabled={isExcluded(location, excludedDirectory)}
      onPress={() => onOpen(location)}
    />
  );

  return (
    <BottomSheetFlatList
      data={query.data}
      keyExtractor={({ path }) => path}
      renderItem={renderDirectory}
      ListEmptyComponent={
        <AppText color="secondaryText" style={styles.note}>
          {t('operations:destination.empty')}
        </AppText>
      }
    />
  );
}
