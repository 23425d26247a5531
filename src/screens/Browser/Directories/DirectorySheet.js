import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconButton, Toggle } from '@/components/atoms';
import { ErrorState, ListRow, LoadingState, Sheet, TextField } from '@/components/molecules';
import { foldText } from '@/core/text';
import { useAppStores } from '@/store/AppContext';
import { useSubdirectoriesQuery } from '@/store/queries/operationQueries';
import { Breadcrumb } from './Breadcrumb';
import { styles } from './styles';

const INITIAL_ROW_COUNT = 14;

/**
 * The subdirectories of `location`. Closes with `{ type: 'open' | 'menu', location }`,
 * `{ type: 'toggleRecursion' }` or undefined.
 */
export function DirectorySheet({ location, isRecursive, onClose }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const { sourceId } = location;
  const [searchText, setSearchText] = useState('');
  const query = useSubdirectoriesQuery(location);
  const foldedText = foldText(searchText.trim());
  const matches = query.data?.filter(({ name }) => foldText(name).includes(foldedText)) ?? [];

  const closeWith = (type, path) => onClose({ type, location: { sourceId, path } });

  function renderRow({ item: { name, path, fileCount } }) {
    return (
      <ListRow
        icon="folder-outline"
        title={name}
        value={t('common:fileCount', { count: fileCount })}
        onPress={() => closeWith('open', path)}
        onLongPress={() => closeWith('menu', path)}
        accessory={
          <IconButton
            icon="dots-vertical"
            label={t('browser:directories.actions', { name })}
            onPress={() => closeWith('menu', path)}
          />
        }
      />
    );
  }

  function renderPlaceholder() {
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (!query.data) {
      return <LoadingState />;
    }
    return (
      <AppText color="secondaryText" style={styles.placeholder}>
        {query.data.length > 0 ? t('browser:directories.noMatch') : t('browser:directories.none')}
      </AppText>
    );
  }

  const listHeader = (
    <>
      <Breadcrumb
        sourceName={sources.getSource(sourceId)?.name}
        path={location.path}
        onPressAncestor={(path) => closeWith('open', path)}
      />
      {query.data?.length > 0 && (
        <TextField
          icon="magnify"
          label={t('browser:directories.find')}
          placeholder={t('browser:directories.find')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
          onClear={() => setSearchText('')}
        />
      )}
      {foldedText === '' && (
        <ListRow
          role="switch"
          title={t('browser:directories.onlyThis')}
          aria-checked={!isRecursive}
          trailing={<Toggle isOn={!isRecursive} />}
          onPress={() => onClose({ type: 'toggleRecursion' })}
        />
      )}
    </>
  );

  return (
    <Sheet isFullHeight title={t('browser:directories.title')} onDismiss={onClose}>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={({ path }) => path}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Sheet>
  );
}
