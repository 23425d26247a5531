import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Button, ProgressBar, StatusLabel } from '@/components/atoms';
import {
  ButtonBar,
  ButtonRow,
  EmptyState,
  ListRow,
  ScreenHeader,
  Section,
} from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';
import { SPACING } from '@/theme';
import { CASES } from './cases';
import { formatReport, formatSummary } from './formatReport';
import { runDeviceCheck } from './runDeviceCheck';

const KEEP_AWAKE_TAG = 'device-check';

const styles = StyleSheet.create({ footer: { gap: SPACING.md } });

function useDeviceCheck(ports) {
  const { fileSystem, appStorage, permissions, display, shareSheet } = ports;
  const [results, setResults] = useState([]);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function pickAndRun() {
    const accessToken = await fileSystem.pickDirectory();
    if (!accessToken) {
      return;
    }
    setError(null);
    setResults([]);
    setIsRunning(true);
    try {
      // Asked before the cases, so that the prompt does not count towards a timeout.
      await permissions.requestMediaLocation();
      await display.setKeepAwake(KEEP_AWAKE_TAG, true);
      const onResult = (result) => setResults((earlierResults) => [...earlierResults, result]);
      await runDeviceCheck({ ports, accessToken, cases: CASES, onResult });
    } finally {
      setIsRunning(false);
      await display.setKeepAwake(KEEP_AWAKE_TAG, false);
    }
  }

  async function shareReport() {
    const uri = `${appStorage.cacheDirectoryUri}/device-check.txt`;
    await appStorage.writeText(uri, formatReport(results, `${Platform.OS} ${Platform.Version}`));
    await shareSheet.shareFiles({ uris: [uri], mimeType: 'text/plain' });
  }

  return {
    results,
    isRunning,
    error,
    onRun: () => pickAndRun().catch(setError),
    onShare: () => shareReport().catch(setError),
  };
}

/** Failures come first, then the passed cases by group. */
function ResultList({ results }) {
  const getTitle = ({ hasPassed, group }) => (hasPassed ? group : 'Failed');
  const titles = [...new Set(['Failed', ...results.map(getTitle)])];
  const sections = titles
    .map((title) => ({ title, rows: results.filter((result) => getTitle(result) === title) }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <ScrollBody>
      {sections.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map(({ group, name, hasPassed, detail, durationMs }) => (
            <ListRow
              key={`${group} ${name}`}
              title={hasPassed ? name : `${group}: ${name}`}
              subtitle={[`${durationMs} ms`, detail].filter(Boolean).join(' · ')}
              trailing={
                <StatusLabel
                  title={hasPassed ? 'Pass' : 'Fail'}
                  variant={hasPassed ? 'accent' : 'danger'}
                />
              }
            />
          ))}
        </Section>
      ))}
    </ScrollBody>
  );
}

export function DeviceCheckScreen({ ports }) {
  const { results, isRunning, error, onRun, onShare } = useDeviceCheck(ports);
  const errorText = error && (
    <AppText role="alert" color="dangerText">{`${error.code}: ${error.message}`}</AppText>
  );

  if (!isRunning && results.length === 0) {
    return (
      <ScreenLayout header={<ScreenHeader title="Device check" />}>
        <EmptyState
          icon="cellphone-check"
          title="Check this device"
          message={`Runs ${CASES.length} cases in a new folder inside the one that you choose, and deletes it afterwards. Your files and the app's data are not opened.`}
        >
          {errorText}
          <Button variant="primary" title="Choose a folder" onPress={onRun} />
        </EmptyState>
      </ScreenLayout>
    );
  }

  const footer = (
    <ButtonBar>
      <View style={styles.footer}>
        {errorText}
        {isRunning ? (
          <ProgressBar label="Running" progress={results.length / CASES.length} />
        ) : (
          <ButtonRow>
            <Button title="Run again" onPress={onRun} />
            <Button variant="primary" title="Share report" onPress={onShare} />
          </ButtonRow>
        )}
      </View>
    </ButtonBar>
  );
  return (
    <ScreenLayout
      header={<ScreenHeader title="Device check" subtitle={formatSummary(results)} />}
      footer={footer}
    >
      <ResultList results={results} />
    </ScreenLayout>
  );
}
