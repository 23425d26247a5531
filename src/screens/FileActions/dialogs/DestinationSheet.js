import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { Sheet } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';
import { useDestinationsQuery } from '@/store/queries/operationQueries';
import { DirectoryChoices, SourceChoices } from './DestinationLists';
import { NameDialog } from './NameDialog';
import { PathBar } from './PathBar';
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
      <PathBar location={location} onOpen={setLocation}>
        {location && (
          <IconButton
            icon="folder-plus-outline"
            label={t('operations:destination.newDirectory')}
            isDisabled={!query.isSuccess}
            onPress={createDirectory}
            style={styles.newDirectoryButton}
          />
        )}
      </PathBar>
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
