import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import {
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  MenuSheet,
  Notice,
  ScreenHeader,
  Section,
} from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';
import { KIND_ICONS } from '@/screens/fieldPresentation';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { useAppStores } from '@/store/AppContext';
import { useUsageQuery } from '@/store/queries/storageQueries';
import { useTrashSummaryText } from '@/store/queries/trashQueries';
import { useFormatters } from '@/translations/useFormatters';
import { DirectoryRows } from './DirectoryRows';
import { LargestFiles } from './LargestFiles';
import { SizeRow } from './SizeRow';
import { useStyles } from './styles';
import { useOpenFiles } from './useOpenFiles';

function SourceChooser({ location, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const { showOverlay } = useOverlays();
  const name = sources.getSource(location?.sourceId)?.name ?? t('storage:all');

  async function chooseSource() {
    const sourceId = await showOverlay(MenuSheet, {
      title: t('storage:title'),
      items: [
        { value: null, title: t('common:allSources'), icon: 'folder-multiple-image' },
        ...sources.sources.map(({ id, name: title, kind }) => ({
          value: id,
          title,
          icon: SOURCE_KIND_ICONS[kind],
        })),
      ],
      selectedValue: location?.sourceId ?? null,
    });
    if (sourceId !== undefined) {
      onChange(sourceId && { sourceId, path: '' });
    }
  }

  return (
    <Chip
      icon="menu-down"
      title={name}
      label={t('storage:chooseSource', { name })}
      onPress={chooseSource}
      style={styles.scopeChip}
    />
  );
}

/** Says why the figures may be out of date. */
function ScanNoticeView({ location }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const shownSources = sources.sources.filter(({ id }) => !location || id === location.sourceId);

  if (shownSources.some((source) => source.status === 'indexing')) {
    return <Notice icon="timer-sand" iconColor="foreground" title={t('storage:indexing')} />;
  }
  return (
    location !== null &&
    !sources.isAvailable(location.sourceId) && (
      <Notice icon="power-plug-off-outline" title={t('storage:disconnected')} />
    )
  );
}

const ScanNotice = observer(ScanNoticeView);

function TrashRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="delete-restore"
      title={t('trash:title')}
      subtitle={useTrashSummaryText()}
      hasChevron
      onPress={() => navigation.push('Trash')}
    />
  );
}

function Usage({ location, usage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const { openKind } = useOpenFiles();
  const { kinds, children, largestFiles, unindexedFiles } = usage;
  const unindexedSummary = t('storage:unindexed.summary', {
    count: unindexedFiles.fileCount,
    size: formatBytes(unindexedFiles.sizeBytes),
  });

  return (
    <ScrollBody>
      <ScanNotice location={location} />
      {kinds.length > 0 && (
        <Section title={t('storage:kinds')}>
          {kinds.map(({ kind, ...totals }) => (
            <SizeRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`search:kinds.${kind}`)}
              totals={totals}
              maxSizeBytes={kinds[0].sizeBytes}
              onPress={() => openKind(location, kind)}
            />
          ))}
        </Section>
      )}
      {children.some((child) => !child.isOwnFiles) && <DirectoryRows directories={children} />}
      {largestFiles.length > 0 && <LargestFiles location={location} files={largestFiles} />}
      <View>
        {(unindexedFiles.fileCount > 0 || !unindexedFiles.isComplete) && (
          <ListRow
            icon="file-hidden"
            title={t('storage:unindexed.title')}
            subtitle={
              unindexedFiles.fileCount > 0 ? unindexedSummary : t('storage:unindexed.notCounted')
            }
            hasChevron
            onPress={() => navigation.push('UnindexedFiles', { location })}
          />
        )}
        {location === null && <TrashRow />}
      </View>
    </ScrollBody>
  );
}

/** `route.params.location` is a source or a directory. Without it the screen covers all sources. */
export function StorageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { formatName } = useOperationTexts();
  const location = route.params?.location ?? null;
  const query = useUsageQuery(location);
  const usage = query.data;

  function renderBody() {
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (!usage) {
      return <LoadingState />;
    }
    if (usage.fileCount + usage.unindexedFiles.fileCount === 0) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t('storage:emptyTitle')}
          message={t('storage:emptyMessage')}
        />
      );
    }
    return <Usage location={location} usage={usage} />;
  }

  const header = (
    <ScreenHeader
      title={location?.path ? formatName(location) : t('storage:title')}
      subtitle={
        usage?.fileCount > 0 &&
        `${formatBytes(usage.sizeBytes)} · ${t('common:fileCount', { count: usage.fileCount })}`
      }
      titleVariant={location?.path ? 'fileHeading' : undefined}
      onBack={navigation.goBack}
    >
      {!location?.path && (
        <SourceChooser
          location={location}
          onChange={(nextLocation) => navigation.setParams({ location: nextLocation })}
        />
      )}
    </ScreenHeader>
  );

  return <ScreenLayout header={header}>{renderBody()}</ScreenLayout>;
}
