import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { EmptyState, ScreenHeader } from '@/components/molecules';
import { ScreenLayout, TabScreenLayout, useSwitchTab } from '@/components/templates';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { ActiveFilters } from './ActiveFilters';
import { ImageTab } from './ImageTab/ImageTab';
import { LocationTab } from './LocationTab/LocationTab';
import { MetadataTab } from './MetadataTab/MetadataTab';
import { ScopeChooser } from './ScopeChooser';
import { SearchTabs } from './SearchTabs/SearchTabs';
import { TextTab } from './TextTab/TextTab';

const ALL_SOURCES = { type: 'all' };
const DEFAULT_RADIUS_KM = 5;

function NoSourcesState() {
  const { t } = useTranslation();
  const switchTab = useSwitchTab();
  return (
    <EmptyState
      icon="magnify"
      title={t('search:noSources.title')}
      message={t('search:noSources.message')}
    >
      <Button
        variant="primary"
        title={t('search:noSources.action')}
        onPress={() => switchTab('Sources')}
      />
    </EmptyState>
  );
}

/** A main screen without `route.params`; with `{ scope, tab, referenceRowId }` a pushed one. */
function SearchScreenView({ navigation, route }) {
  const { t } = useTranslation();
  const { search } = useAppStores();
  const { sources } = useAppServices();
  const { scope: initialScope = ALL_SOURCES, tab: initialTab } = route.params ?? {};
  const [scope, setScope] = useState(initialScope);
  const [tab, setTab] = useState(initialTab ?? search.lastTab);
  // The Location tab's state is here, so that it survives a visit to the filters.
  const [referenceRowId, setReferenceRowId] = useState(route.params?.referenceRowId ?? null);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);

  function selectTab(newTab) {
    setTab(newTab);
    search.setLastTab(newTab);
  }

  const isPushed = route.params !== undefined;
  const hasSources = sources.getSources().length > 0;
  const Layout = isPushed ? ScreenLayout : TabScreenLayout;
  const header = (
    <ScreenHeader
      title={t('common:tabs.Search')}
      onBack={isPushed ? () => navigation.goBack() : undefined}
    >
      {hasSources && <ScopeChooser scope={scope} initialScope={initialScope} onChange={setScope} />}
    </ScreenHeader>
  );

  if (!hasSources) {
    return (
      <Layout header={header}>
        <NoSourcesState />
      </Layout>
    );
  }
  // The empty footer keeps the tabs' buttons above the home bar when there is no bottom bar.
  return (
    <Layout header={header} footer={<View />}>
      <SearchTabs tab={tab} hasFilters={search.filterGroups.length > 0} onChange={selectTab} />
      {tab !== 'metadata' && <ActiveFilters />}
      {tab === 'text' && <TextTab scope={scope} />}
      {tab === 'image' && <ImageTab scope={scope} />}
      {tab === 'location' && (
        <LocationTab
          scope={scope}
          referenceRowId={referenceRowId}
          radiusKm={radiusKm}
          onChangeReference={setReferenceRowId}
          onChangeRadius={setRadiusKm}
        />
      )}
      {tab === 'metadata' && <MetadataTab scope={scope} />}
    </Layout>
  );
}

export const SearchScreen = observer(SearchScreenView);
