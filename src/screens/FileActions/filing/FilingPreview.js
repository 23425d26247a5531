import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { formatPath } from '@/core/paths';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

/** Trying again changes nothing about these. */
const FINAL_ERROR_CODES = ['SAME_DIRECTORY', 'DATES_NOT_READ', 'NAME_TOO_LONG'];

function Summary({ kind, filing, summary }) {
  const { t } = useTranslation();
  const { examplePaths, conflictPath, conflictCount } = summary;
  const { directoryCount, presentCount, undatedCount } = summary;
  const sentences = [
    filing.scheme !== 'none' &&
      directoryCount > 1 &&
      t('operations:filing.directories', { count: directoryCount }),
    undatedCount > 0 &&
      t('operations:filing.undated', { count: undatedCount, name: filing.undatedName }),
    presentCount > 0 && t('operations:filing.present', { count: presentCount }),
    presentCount > 0 && kind === 'move' && t('operations:filing.presentRemoved'),
  ].filter(Boolean);

  return (
    <>
      {examplePaths.map((path) => (
        <AppText key={path} variant="caption">
          {formatPath(path)}
        </AppText>
      ))}
      {sentences.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {sentences.join('\n')}
        </AppText>
      )}
      {conflictCount > 0 && (
        <AppText variant="captionStrong" color="dangerText">
          {t('operations:filing.conflicts', {
            count: conflictCount,
            path: formatPath(conflictPath),
          })}
        </AppText>
      )}
    </>
  );
}

/** Shows the result of `query`, which plans a move or copy with `filing`. */
export function FilingPreview({ kind, filing, query, progress, pendingText }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { addSourceName } = useOperationTexts();
  const { data, error } = query;

  return (
    <View aria-live="polite" aria-busy={query.isFetching} style={styles.preview}>
      {query.isPending && (
        <>
          <AppText variant="caption" color="secondaryText">
            {pendingText}
          </AppText>
          <ProgressBar label={pendingText} progress={progress} style={styles.progress} />
        </>
      )}
      {query.isSuccess && <Summary kind={kind} filing={filing} summary={data.summary} />}
      {error && (
        <AppText variant="captionStrong" color="dangerText">
          {formatError(addSourceName(error))}
        </AppText>
      )}
      {error && !FINAL_ERROR_CODES.includes(error.code) && (
        <Button
          size="small"
          title={t('common:retry')}
          onPress={() => query.refetch()}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}
