import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconButton } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { DirectoryChoices, SourceChoices } from '@/screens/FileActions/dialogs/DestinationLists';
import { getParent } from '@/services/fileOperations/locations';
import { useIndexedSubdirectoriesQuery } from '@/store/queries/backupQueries';
import { useStyles } from './styles';
import { useLocationNames } from './useLocationNames';

/** Browses the indexed directories and closes with the chosen location, or undefined. */
export function DirectoryChoiceSheet({ title, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPath } = useLocationNames();
  // null is the list of sources.
  const [location, setLocation] = useState(null);
  const query = useIndexedSubdirectoriesQuery(location);

  return (
    <Sheet isFullHeight title={title} onDismiss={onClose}>
      <View style={styles.pathBar}>
        {location && (
          <IconButton
            icon="arrow-left"
            label={location.path === '' ? t('common:allSources') : t('operations:destination.up')}
            onPress={() => setLocation(location.path === '' ? null : getParent(location))}
          />
        )}
        <AppText aria-live="polite" variant="bodyStrong" style={styles.flexible}>
          {location ? formatPath(location) : t('common:allSources')}
        </AppText>
      </View>
      <View style={styles.flexible}>
        {location ? (
          <DirectoryChoices query={query} onOpen={setLocation} />
        ) : (
          <SourceChoices onOpen={setLocation} />
        )}
      </View>
      <Button
        variant="primary"
        title={t('backup:chooseThis')}
        isDisabled={location === null}
        onPress={() => onClose({ sourceId: location.sourceId, path: location.path })}
      />
    </Sheet>
  );
}
