import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { EmptyState, MenuSheet, ScreenHeader } from '@/components/molecules';
import { TabScreenLayout } from '@/components/templates';
import { useAppStores } from '@/store/AppContext';
import { SourceList } from './SourceList';
import { useStyles } from './styles';
import { useAddSource } from './useAddSource';

// On a narrower screen the button's title would cut off the screen's in some languages.
const MIN_WIDTH_FOR_ADD_TITLE = 375;

function AddButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const title = t('sources:add');
  return width >= MIN_WIDTH_FOR_ADD_TITLE ? (
    <Button variant="primary" size="small" icon="plus" title={title} onPress={onPress} />
  ) : (
    <IconButton
      icon="plus"
      color="onAccent"
      label={title}
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

function SourcesScreenView({ navigation }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const { showOverlay } = useOverlays();
  const addSource = useAddSource();
  const findShares = () => navigation.push('NetworkShares');

  async function openAddMenu() {
    const runChoice = await showOverlay(MenuSheet, {
      title: t('sources:addMenu.title'),
      items: [
        {
          value: addSource,
          icon: 'folder-plus-outline',
          title: t('sources:chooseFolder'),
          subtitle: t('sources:addMenu.folderHint'),
        },
        {
          value: findShares,
          icon: 'lan',
          title: t('sources:findShares'),
          subtitle: t('sources:addMenu.sharesHint'),
        },
      ],
    });
    runChoice?.();
  }

  if (sources.sources.length === 0) {
    return (
      <TabScreenLayout header={<ScreenHeader title={t('common:appName')} />}>
        <EmptyState
          icon="image-plus-outline"
          title={t('sources:empty.title')}
          message={t('sources:empty.message')}
        >
          <Button variant="primary" icon="plus" title={t('sources:add')} onPress={addSource} />
          <Button icon="lan" title={t('sources:findShares')} onPress={findShares} />
        </EmptyState>
      </TabScreenLayout>
    );
  }

  const header = (
    <ScreenHeader title={t('common:tabs.Sources')}>
      <AddButton onPress={openAddMenu} />
    </ScreenHeader>
  );
  return (
    <TabScreenLayout header={header}>
      <SourceList />
    </TabScreenLayout>
  );
}

export const SourcesScreen = observer(SourcesScreenView);
