import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconButton } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { Sheet } from '@/components/molecules';
import { getParent } from '@/services/fileOperations/locations';
import { useAppServices } from '@/store/AppContext';
import { useDestinationsQuery } from '@/store/queries/operationQueries';
import { useOperationTexts } from '../useOperationTexts';
import { DirectoryChoices, SourceChoices } from './DestinationLists';
import { NameDialog } from './NameDialog';
import { RecentDestinations } from './RecentDestinations';
import { useStyles } from './styles';

/** Browses the sources and closes with the location of the chosen directory, or undefined. */
export function DestinationSheet({
  title,
  confirmTitle,
  initialLocation = null,
  excludedDirectory,
  onClose,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fileOperations } = useAppServices();
  const { showOverlay } = useOverlays();
  const { formatLocation } = useOperationTexts();
  // null is the list of sources.
  const [location, setLocation] = useState(initialLocation);
  const query = useDestinationsQuery(location);

  async function createDirectory() {
    const directory = await showOverlay(NameDialog, {
      title: t('operations:destination.newDirectory'),
      confirmTitle: t('operations:destination.create'),
      onSubmit: ({ baseName }) => fileOperations.createDirectory(location, baseName),
    });
    setLocation(directory ?? location);
  }

  return (
    <Sheet isFullHeight title={title} onDismiss={onClose}>
      <RecentDestinations excludedDirectory={excludedDirectory} onOpen={setLocation} />
      <View style={styles.pathBar}>
        {location && (
          <IconButton
            icon="arrow-left"
            label={location.path === '' ? t('common:allSources') : t('operations:destination.up')}
            onPress={() => setLocation(location.path === '' ? null : getParent(location))}
            style={styles.upButton}
          />
        )}
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.path}
        >
          {location ? formatLocation(location) : t('common:allSources')}
        </AppText>
        {location && (
          <IconButton
            icon="folder-plus-outline"
            label={t('operations:destination.newDirectory')}
            isDisabled={!query.isSuccess}
            onPress={createDirectory}
            style={styles.newDirectoryButton}
          />
        )}
      </View>
      <View style={styles.directoryList}>
        {location ? (
          <DirectoryChoices
            query={query}
            excludedDirectory={excludedDirectory}
            onOpen={setLocation}
          />
        ) : (
          <SourceChoices excludedDirectory={excludedDirectory} onOpen={setLocation} />
        )}
      </View>
      <Button
        variant="primary"
        title={confirmTitle}
        isDisabled={!query.isSuccess}
        onPress={() => onClose(location)}
      />
    </Sheet>
  );
}
