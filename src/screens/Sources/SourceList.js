import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Button } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ListRow, Notice } from '@/components/molecules';
import { ScrollBody } from '@/components/templates';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { useAppStores } from '@/store/AppContext';
import { useTheme } from '@/theme';
import { SourceCard } from './SourceCard';
import { useStyles } from './styles';

function LocationNotice() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const ensureLocationAccess = useLocationAccess();
  return (
    <Notice
      icon="map-marker-off"
      title={t('sources:location.noticeTitle')}
      message={t('sources:location.noticeMessage')}
    >
      <Button
        size="small"
        title={t('sources:location.allow')}
        onPress={() => ensureLocationAccess().catch(showError)}
      />
    </Notice>
  );
}

function SourceListView() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sources } = useAppStores();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSources() {
    setIsRefreshing(true);
    await sources.rescanAll().catch(showError);
    setIsRefreshing(false);
  }

  return (
    <ScrollBody
      contentContainerStyle={styles.list}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshSources}
          tintColor={colors.foreground}
          colors={[colors.onAccent]}
          progressBackgroundColor={colors.accent}
        />
      }
    >
      <ListRow
        icon="view-grid"
        title={t('common:allSources')}
        value={t('common:fileCount', { count: sources.totalFileCount })}
        hasChevron
        onPress={() => navigation.push('Browser', { scope: { type: 'all' } })}
        style={styles.allSources}
      />
      {sources.sources.map((source) => (
        <SourceCard key={source.id} source={source} />
      ))}
      {!sources.hasLocationAccess && <LocationNotice />}
    </ScrollBody>
  );
}

export const SourceList = observer(SourceListView);
