import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton } from '@/components/atoms';
import { ListRow, ThumbnailRow } from '@/components/molecules';
import { toWallClock } from '@/core/wallClock';
import { useFormatters } from '@/translations/useFormatters';
import { CheckNotices } from './CheckNotices';
import { useStyles } from './styles';
import { useFormatPair } from './useFormatPair';

const BAR_LIST_NAMES = ['backedUp', 'unchecked', 'missing'];
const MAIN_LIST_NAMES = ['missing', 'backedUp', 'backupOnly'];
const UNCHECKED_LIST_NAMES = ['unchecked', 'backupUnchecked'];

/** Returns the headline, and the list that its size and thumbnails are of. */
function useVerdict(result) {
  const { t } = useTranslation();
  const { missing, unchecked, backedUp, fileCount, outdatedScans, unreadableDirectoryCount } =
    result;
  if (missing.rowIds.length > 0) {
    return [t('backup:verdict.missing', { count: missing.rowIds.length }), missing];
  }
  if (unchecked.rowIds.length > 0 || unreadableDirectoryCount > 0) {
    return [t('backup:verdict.incomplete'), unchecked];
  }
  if (fileCount === 0) {
    return [t('backup:verdict.empty'), backedUp];
  }
  return [t(`backup:verdict.${outdatedScans.length > 0 ? 'wasComplete' : 'complete'}`), backedUp];
}

function Summary({ result, onCheckAgain }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const [verdict, { rowIds, sizeBytes }] = useVerdict(result);
  const details = [
    rowIds.length > 0 && formatBytes(sizeBytes),
    result.outdatedScans.length > 0
      ? t('backup:fromLastScan')
      : t('backup:checkedAt', { time: formatDate(toWallClock(result.checkedAt), 'time') }),
  ];
  const barListNames = BAR_LIST_NAMES.filter((name) => result[name].rowIds.length > 0);

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <View aria-live="polite" style={styles.flexible}>
          <AppText role="heading" variant="subtitle">
            {verdict}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <IconButton icon="refresh" label={t('backup:checkAgain')} onPress={onCheckAgain} />
      </View>
      <CheckNotices result={result} />
      {barListNames.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {barListNames.map((name) => (
            <View
              key={name}
              style={[styles.barPart, styles[name], { flexGrow: result[name].rowIds.length }]}
            />
          ))}
        </View>
      )}
      {rowIds.length > 0 && <ThumbnailRow rowIds={rowIds} />}
    </View>
  );
}

function FileListRow({ listName, rowIds, names, subtitle }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`backup:lists.${listName}`, { ...names, number: rowIds.length });

  // An action in the Browser must not reach the half of a pair that is in another list.
  const openFiles = () =>
    navigation.push('Browser', {
      scope: { type: 'rows', rowIds, showsEachFile: true },
      title: t(`backup:listTitles.${listName}`, names),
    });

  return (
    <ListRow
      leading={<View style={[styles.swatch, styles[listName]]} />}
      title={title}
      subtitle={subtitle}
      hasChevron={rowIds.length > 0}
      onPress={rowIds.length > 0 ? openFiles : undefined}
    />
  );
}

export function CheckResult({ pair, result, onCheckAgain, onDeleteBackedUp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatPair = useFormatPair();
  const names = formatPair(pair);
  const { backedUp, outdatedScans, sidecarOnlyCount, unindexedCount } = result;
  const subtitles = {
    missing: sidecarOnlyCount > 0 && t('backup:sidecarOnly', { number: sidecarOnlyCount }),
    unchecked: t('backup:uncheckedReason'),
  };
  const listNames = [
    ...MAIN_LIST_NAMES,
    ...UNCHECKED_LIST_NAMES.filter((name) => result[name].rowIds.length > 0),
  ];

  return (
    <>
      <Summary result={result} onCheckAgain={onCheckAgain} />
      <View>
        {listNames.map((name) => (
          <FileListRow
            key={name}
            listName={name}
            rowIds={result[name].rowIds}
            names={names}
            subtitle={subtitles[name]}
          />
        ))}
        {unindexedCount > 0 && (
          <ListRow
            icon="file-hidden"
            title={t('backup:unindexed.title', { number: unindexedCount })}
            subtitle={t('backup:unindexed.subtitle')}
            hasChevron
            onPress={() => navigation.push('UnindexedFiles', { location: pair.directory })}
          />
        )}
        {backedUp.rowIds.length > 0 && (
          <ListRow
            icon="delete-outline"
            color="dangerText"
            title={t('backup:removal.title', names)}
            subtitle={t('backup:removal.subtitle')}
            isDisabled={outdatedScans.length > 0}
            onPress={onDeleteBackedUp}
          />
        )}
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('backup:ignored')}
      </AppText>
    </>
  );
}
