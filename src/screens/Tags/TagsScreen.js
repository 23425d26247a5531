import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText, Button, IconButton } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import {
  ConfirmDialog,
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  MenuSheet,
  ScreenHeader,
  TextField,
} from '@/components/molecules';
import { ScreenLayout, useListContentStyle } from '@/components/templates';
import { useAppServices } from '@/store/AppContext';
import { useTagCounts } from '@/store/queries/tagQueries';
import { RenameTagDialog } from './RenameTagDialog';
import { styles } from './styles';
import { filterTags } from './tagMatching';

const MIN_TAG_COUNT_FOR_SEARCH = 8;

function TagList({ tagCounts, onOpenTag }) {
  const { t } = useTranslation();
  const { tags } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const contentStyle = useListContentStyle();
  const [text, setText] = useState('');

  async function confirmDeletion({ tag, photoCount }) {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: t('tags:delete.title'),
      message: t('tags:delete.message', { tag, count: photoCount }),
      confirmTitle: t('tags:delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await tags.deleteTag(tag);
    }
  }

  async function showMenu(tagCount) {
    const choice = await showOverlay(MenuSheet, {
      title: tagCount.tag,
      items: [
        { value: 'rename', icon: 'pencil-outline', title: t('tags:rename.action') },
        {
          value: 'delete',
          icon: 'trash-can-outline',
          title: t('tags:delete.action'),
          isDanger: true,
        },
      ],
    });
    if (choice === 'rename') {
      await showOverlay(RenameTagDialog, { tag: tagCount.tag, tagCounts });
    } else if (choice === 'delete') {
      await confirmDeletion(tagCount);
    }
  }

  const renderRow = ({ item }) => (
    <ListRow
      icon="tag-outline"
      title={item.tag}
      value={t('tags:photoCount', { count: item.photoCount })}
      onPress={() => onOpenTag(item.tag)}
      accessory={
        <IconButton
          icon="dots-vertical"
          label={t('tags:options', { tag: item.tag })}
          onPress={() => showMenu(item).catch(showError)}
        />
      }
    />
  );

  const searchField = (
    <TextField
      label={t('tags:find')}
      placeholder={t('tags:find')}
      icon="magnify"
      value={text}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={setText}
      onClear={() => setText('')}
      style={styles.searchField}
    />
  );

  return (
    <FlatList
      data={filterTags(tagCounts, text)}
      keyExtractor={({ tag }) => tag}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        tagCounts.length >= MIN_TAG_COUNT_FOR_SEARCH || text ? searchField : null
      }
      ListEmptyComponent={
        <AppText color="secondaryText" style={styles.note}>
          {t('tags:noMatch', { text })}
        </AppText>
      }
    />
  );
}

export function TagsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: tagCounts, isPending, isError, error, refetch } = useTagCounts();
  const openScope = (scope) => navigation.push('Browser', { scope });

  function renderBody() {
    if (isPending) {
      return <LoadingState />;
    }
    if (isError) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (tagCounts.length === 0) {
      return (
        <EmptyState
          icon="tag-outline"
          title={t('tags:empty.title')}
          message={t('tags:empty.message')}
        >
          <Button
            variant="primary"
            title={t('tags:empty.action')}
            onPress={() => openScope({ type: 'all' })}
          />
        </EmptyState>
      );
    }
    return <TagList tagCounts={tagCounts} onOpenTag={(tag) => openScope({ type: 'tag', tag })} />;
  }

  const subtitle = tagCounts?.length > 0 && t('tags:tagCount', { count: tagCounts.length });
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('tags:title')} subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      {renderBody()}
    </ScreenLayout>
  );
}
