import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import {
  ButtonRow,
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';
import { toWallClock } from '@/core/wallClock';
import { formatErrorLog } from '@/services/errorLog/createErrorLog';
import { useAppServices } from '@/store/AppContext';
import { useErrorLogEntries } from '@/store/queries/errorLogQueries';
import { useFormatters } from '@/translations/useFormatters';
import packageManifest from '../../../package.json';
import { styles } from './styles';

function EntryRow({ entry: { time, count, origin, codes, functionNames } }) {
  const { formatDate } = useFormatters();
  const wallClock = toWallClock(time);
  const timeText = `${formatDate(wallClock, 'day')}, ${formatDate(wallClock, 'time')}`;
  return (
    <ListRow
      title={codes.join(' ← ')}
      subtitle={[timeText, origin, ...functionNames].join(' · ')}
      value={count > 1 && `×${count}`}
    />
  );
}

function EntryList({ entries, onDeleted }) {
  const { t } = useTranslation();
  const { errorLog, sharing } = useAppServices();
  const { showError } = useToast();

  function shareLog() {
    const heading = `Proofsheet ${packageManifest.version}, ${Platform.OS} ${Platform.Version}`;
    const text = `${heading}\n${formatErrorLog(entries)}\n`;
    return sharing.shareText({ fileName: 'proofsheet-errors.txt', text, mimeType: 'text/plain' });
  }

  return (
    <ScrollBody contentContainerStyle={styles.list}>
      <AppText color="secondaryText">{t('settings:errorLog.introduction')}</AppText>
      <ButtonRow style={styles.buttons}>
        <Button
          size="small"
          variant="primary"
          icon="share-variant"
          title={t('settings:errorLog.share')}
          onPress={() => shareLog().catch(showError)}
        />
        <Button
          size="small"
          title={t('settings:errorLog.clear')}
          onPress={() => errorLog.deleteEntries().then(onDeleted, showError)}
        />
      </ButtonRow>
      {entries.map((entry, index) => (
        <EntryRow key={index} entry={entry} />
      ))}
    </ScrollBody>
  );
}

export function ErrorLogScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: entries, error, refetch } = useErrorLogEntries();

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!entries) {
      return <LoadingState />;
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="check-bold"
          title={t('settings:errorLog.emptyTitle')}
          message={t('settings:errorLog.emptyMessage')}
        />
      );
    }
    return <EntryList entries={entries} onDeleted={() => refetch()} />;
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('settings:errorLog.title')} onBack={navigation.goBack} />}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
