import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import { EmptyState, ListRow, LoadingState, ScreenHeader } from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';
import { useAddSource } from '@/screens/Sources/useAddSource';
import { useAppServices } from '@/store/AppContext';
import { useNetworkServers } from '@/store/queries/sourceQueries';
import { ConnectSheet } from './ConnectSheet';

function SearchResult({ query, onConnect }) {
  const { t } = useTranslation();
  const { permissions } = useAppServices();
  const { showError } = useToast();
  const { data: servers, error, refetch } = query;
  const searchProps = { title: t('sources:shares.searchAgain'), onPress: () => refetch() };
  const manualButton = (
    <Button title={t('sources:shares.connectManually')} onPress={() => onConnect()} />
  );

  if (error?.code === 'PERMISSION_DENIED') {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('sources:shares.deniedTitle')}
        message={t('sources:shares.deniedMessage')}
      >
        <Button
          variant="primary"
          title={t('sources:shares.openSettings')}
          onPress={() => permissions.openSettings().catch(showError)}
        />
        <Button {...searchProps} />
        {manualButton}
      </EmptyState>
    );
  }
  if (error || servers.length === 0) {
    return (
      <EmptyState
        icon="lan-disconnect"
        title={error ? t('sources:shares.failedTitle') : t('sources:shares.noneTitle')}
        message={t('sources:shares.noneMessage')}
      >
        <Button variant="primary" {...searchProps} />
        {manualButton}
      </EmptyState>
    );
  }
  return (
    <ScrollBody>
      <AppText color="secondaryText">{t('sources:shares.foundMessage')}</AppText>
      <View>
        {servers.map((server) => (
          <ListRow
            key={server.name}
            icon="nas"
            title={server.name}
            subtitle={server.host}
            hasChevron
            onPress={() => onConnect(server)}
          />
        ))}
      </View>
      <Button icon="refresh" {...searchProps} />
      {manualButton}
    </ScrollBody>
  );
}

export function NetworkSharesScreen({ navigation }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const addSource = useAddSource();
  const query = useNetworkServers();

  async function connectToServer(server) {
    if ((await showOverlay(ConnectSheet, { server })) && (await addSource())) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('sources:shares.title')} onBack={navigation.goBack} />}
    >
      {query.isFetching ? (
        <LoadingState title={t('sources:shares.searching')} onCancel={navigation.goBack} />
      ) : (
        <SearchResult query={query} onConnect={connectToServer} />
      )}
    </ScreenLayout>
  );
}
