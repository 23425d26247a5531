import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ButtonBar, ListRow, Notice, ScreenHeader, Section } from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { isNestedPair, toPairId } from '@/services/backups/createBackupService';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useBackupCheckQuery } from '@/store/queries/backupQueries';
import { useFormatters } from '@/translations/useFormatters';
import { CheckProgress } from './CheckProgress';
import { CheckResult } from './CheckResult';
import { PairChooser } from './PairChooser';
import { useBackupActions } from './useBackupActions';

const UNCHOSEN_PAIR = { directory: null, backup: null };

const isChosen = ({ directory, backup }) => directory !== null && backup !== null;
const canCheck = (pair) => isChosen(pair) && !isNestedPair(pair);

function RecentPairs({ currentPair, onChoose }) {
  const { t } = useTranslation();
  const { backups } = useAppServices();
  const { formatLocation } = useOperationTexts();
  const currentId = isChosen(currentPair) ? toPairId(currentPair) : null;
  const pairs = backups.getRecentPairs().filter((pair) => toPairId(pair) !== currentId);

  return (
    pairs.length > 0 && (
      <Section title={t('backup:recent')}>
        {pairs.map((pair) => (
          <ListRow
            key={toPairId(pair)}
            icon="history"
            title={formatLocation(pair.directory)}
            subtitle={t('backup:recentBackup', { backupName: formatLocation(pair.backup) })}
            hasChevron
            onPress={() => onChoose(pair)}
          />
        ))}
      </Section>
    )
  );
}

function BackupCheckScreenView({ navigation }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { backups } = useAppServices();
  const { sources } = useAppStores();
  const { showError } = useToast();
  const isFocused = useIsFocused();
  const [{ pair, rescans }, setRequest] = useState({ pair: UNCHOSEN_PAIR, rescans: true });
  const pairSources = [pair.directory, pair.backup].map((side) =>
    sources.getSource(side?.sourceId),
  );
  const { query, progress } = useBackupCheckQuery(pair, {
    rescans,
    accessErrorCodes: pairSources.map((source) => source?.accessErrorCode),
    lastScan: Math.max(...pairSources.map((source) => source?.lastScan ?? 0)),
    isEnabled: isFocused && canCheck(pair),
  });
  const result = query.isSuccess && !query.isFetching ? query.data : undefined;
  const checkAgain = () => (rescans ? query.refetch() : setRequest({ pair, rescans: true }));
  const actions = useBackupActions(pair, { onOutdated: checkAgain });

  function choosePair(nextPair) {
    setRequest({ pair: nextPair, rescans: true });
    if (canCheck(nextPair)) {
      backups.rememberPair(nextPair).catch(showError);
    }
  }

  function renderState() {
    if (!isChosen(pair)) {
      const hint = sources.sources.length > 0 ? t('backup:intro') : t('backup:noSources');
      return <AppText color="secondaryText">{hint}</AppText>;
    }
    if (isNestedPair(pair)) {
      return <Notice title={t('backup:errors.BACKUP_NESTED')} />;
    }
    if (query.isError && !query.isFetching) {
      return (
        <Notice title={t('backup:failed')} message={formatError(query.error)}>
          <Button size="small" title={t('common:retry')} onPress={checkAgain} />
        </Notice>
      );
    }
    if (!result) {
      const skipScan = () => setRequest({ pair, rescans: false });
      return (
        <CheckProgress
          pair={pair}
          rescans={rescans}
          comparisonProgress={progress}
          onSkipScan={skipScan}
        />
      );
    }
    return (
      <CheckResult
        pair={pair}
        result={result}
        onCheckAgain={checkAgain}
        onDeleteBackedUp={actions.deleteBackedUp}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={t('backup:title')}
      subtitle={t('backup:subtitle')}
      onBack={navigation.goBack}
    >
      {canCheck(pair) && (
        <IconButton
          icon="swap-vertical"
          label={t('backup:swap')}
          onPress={() => choosePair({ directory: pair.backup, backup: pair.directory })}
        />
      )}
    </ScreenHeader>
  );
  const footer = result?.missing.rowIds.length > 0 && (
    <ButtonBar>
      <Button
        variant="primary"
        icon="content-copy"
        title={t('backup:copy.start', { number: result.missing.rowIds.length })}
        isDisabled={result.outdatedScans.length > 0}
        onPress={actions.copyMissing}
      />
    </ButtonBar>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <ScrollBody>
        <PairChooser pair={pair} result={result} onChange={choosePair} />
        {renderState()}
        <RecentPairs currentPair={pair} onChoose={choosePair} />
      </ScrollBody>
    </ScreenLayout>
  );
}

export const BackupCheckScreen = observer(BackupCheckScreenView);
