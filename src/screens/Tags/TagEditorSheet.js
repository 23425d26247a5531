import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Checkbox } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import {
  ErrorState,
  ListRow,
  LoadingState,
  MenuSheet,
  Sheet,
  TextField,
} from '@/components/molecules';
import { MAX_TAG_LENGTH, normalizeTag } from '@/services/tags/createTagService';
import { styles } from './styles';
import { filterTags, findTag } from './tagMatching';
import { useTagEditor } from './useTagEditor';

const MAX_SUGGESTION_COUNT = 4;

/** Adds and removes tags of the photos of `rowIds`. However it is closed, it saves. */
export function TagEditorSheet({ rowIds, onClose }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const { query, photoCount, rows, setChecked, toggleRow, saveChanges } = useTagEditor(rowIds);
  const [text, setText] = useState('');

  const typedTag = normalizeTag(text);
  const matchingRows = filterTags(rows, text);
  const isNewTag = typedTag !== '' && !findTag(rows, text);

  function addTag(tag) {
    setChecked(tag, true);
    setText('');
  }

  function toggleAndClearText(row) {
    toggleRow(row);
    setText('');
  }

  /** Resolves with the tag that the user means by the text, null for none, or undefined. */
  function askAboutText() {
    const addItem = {
      value: typedTag,
      icon: 'plus',
      title: t('tags:editor.create', { tag: typedTag }),
    };
    return showOverlay(MenuSheet, {
      title: t('tags:editor.question'),
      items: [
        ...matchingRows
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(({ tag }) => ({ value: tag, icon: 'tag-outline', title: tag })),
        ...(isNewTag ? [addItem] : []),
        { value: null, icon: 'close', title: t('tags:editor.addNothing') },
      ],
    });
  }

  /** As askAboutText, but it asks only when the text is a part of other tags, and may be a search. */
  async function resolveText() {
    if (isNewTag) {
      return matchingRows.length > 0 ? askAboutText() : typedTag;
    }
    return findTag(rows, text) ?? null;
  }

  async function submitText() {
    const tag = await resolveText();
    if (tag) {
      addTag(tag);
    }
  }

  /** A failed save leaves the sheet open with its changes. */
  async function saveAndClose() {
    const tag = await resolveText();
    if (tag !== undefined) {
      await saveChanges(tag);
      onClose();
    }
  }

  async function saveOnDismiss() {
    await saveChanges(typedTag === '' ? null : ((await askAboutText()) ?? null));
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
        t('tags:editor.partialCount', { taggedCount: row.taggedCount, totalCount: photoCount })
      }
      onPress={() => toggleAndClearText(row)}
    />
  );

  return (
    <Sheet
      isFullHeight
      title={query.isSuccess ? t('tags:editor.title', { count: photoCount }) : t('tags:title')}
      onDismiss={() => saveOnDismiss().catch(showError).then(onClose)}
    >
      {/* What typed text means depends on the existing tags, so the field waits for them. */}
      {!query.isPending && (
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
          onSubmitEditing={submitText}
          onClear={() => setText('')}
        />
      )}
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
                onPress={() => addTag(typedTag)}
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
        isDisabled={query.isPending}
        onPress={() => saveAndClose().catch(showError)}
      />
    </Sheet>
  );
}
