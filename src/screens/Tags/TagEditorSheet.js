import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Checkbox } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ErrorState, ListRow, LoadingState, Sheet, TextField } from '@/components/molecules';
import { MAX_TAG_LENGTH, normalizeTag } from '@/services/tags/createTagService';
import { useAppServices } from '@/store/AppContext';
import { styles } from './styles';
import { filterTags, findTag } from './tagMatching';
import { useTagEditor } from './useTagEditor';

/** Adds and removes tags of the files of `rowIds`. However it is closed, it saves. */
export function TagEditorSheet({ rowIds, onClose }) {
  const { t } = useTranslation();
  const { tags } = useAppServices();
  const { showError } = useToast();
  const { query, rows, setChecked, toggleRow, saveChanges } = useTagEditor(rowIds);
  const [text, setText] = useState('');

  const typedTag = normalizeTag(text);
  const matchingRows = filterTags(rows, text);
  const isNewTag = typedTag !== '' && !findTag(rows, text);

  function addTypedTag() {
    if (typedTag !== '') {
      setChecked(findTag(rows, text) ?? typedTag, true);
      setText('');
    }
  }

  function toggleAndClearText(row) {
    toggleRow(row);
    setText('');
  }

  /** A failed save leaves the sheet open with its changes. */
  async function saveAndClose() {
    await saveChanges();
    if (typedTag !== '') {
      await tags.addTag(rowIds, typedTag);
    }
    onClose();
  }

  const renderRow = ({ item: row }) => (
    <ListRow
      role="checkbox"
      label={row.tag}
      aria-checked={row.checked}
      leading={<Checkbox checked={row.checked} />}
      title={row.tag}
      value={
        row.checked === 'mixed' &&
        t('tags:editor.partialCount', { taggedCount: row.taggedCount, totalCount: rowIds.length })
      }
      onPress={() => toggleAndClearText(row)}
    />
  );

  return (
    <Sheet
      isFullHeight
      title={t('tags:editor.title', { count: rowIds.length })}
      onDismiss={() => saveChanges().catch(showError).then(onClose)}
    >
      <TextField
        label={t('tags:editor.input')}
        placeholder={t('tags:editor.input')}
        icon="tag-outline"
        value={text}
        maxLength={MAX_TAG_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
        onClear={() => setText('')}
      />
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && (
        <BottomSheetFlatList
          data={matchingRows}
          keyExtractor={(row) => row.tag}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          style={styles.editorList}
          ListHeaderComponent={
            isNewTag ? (
              <ListRow
                icon="plus"
                title={t('tags:editor.create', { tag: typedTag })}
                onPress={addTypedTag}
              />
            ) : null
          }
          ListEmptyComponent={
            isNewTag ? null : (
              <AppText color="secondaryText" style={styles.note}>
                {t('tags:editor.hint')}
              </AppText>
            )
          }
        />
      )}
      <Button
        variant="primary"
        title={t('common:done')}
        onPress={() => saveAndClose().catch(showError)}
      />
    </Sheet>
  );
}
