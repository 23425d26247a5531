import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { DirectoryChoices, SourceChoices } from '@/screens/FileActions/dialogs/DestinationLists';
import { PathBar } from '@/screens/FileActions/dialogs/PathBar';
import { useIndexedSubdirectoriesQuery } from '@/store/queries/backupQueries';
import { useStyles } from './styles';

/** Browses the indexed directories and closes with the chosen location, or undefined. */
export function DirectoryChoiceSheet({ title, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  // null is the list of sources.
  const [location, setLocation] = useState(null);
  const query = useIndexedSubdirectoriesQuery(location);

  return (
    <Sheet isFullHeight title={title} onDismiss={onClose}>
      <PathBar location={location} onOpen={setLocation} />
      <View style={styles.directoryList}>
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
