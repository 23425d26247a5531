import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { EmptyState, MenuSheet, ScreenHeader } from '@/components/molecules';
import { TabScreenLayout } from '@/components/templates';
import { useAppStores } from '@/store/AppContext';
import { SourceList } from './SourceList';
import { useAddSource } from './useAddSource';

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
          icon="image-plus"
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
      <Button
        variant="primary"
        size="small"
        icon="plus"
        title={t('sources:addShort')}
        label={t('sources:add')}
        onPress={openAddMenu}
      />
    </ScreenHeader>
  );
  return (
    <TabScreenLayout header={header}>
      <SourceList />
    </TabScreenLayout>
  );
}

export const SourcesScreen = observer(SourcesScreenView);
