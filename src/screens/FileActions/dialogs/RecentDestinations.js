import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '@/components/atoms';
import { toFileId } from '@/core/fileIdentity';
import { isLocationWithin } from '@/services/fileOperations/locations';
import { useRecentDestinationsQuery } from '@/store/queries/operationQueries';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

/** Shortcuts to the directories of the last moves and copies, except those in `excludedDirectory`. */
export function RecentDestinations({ excludedDirectory, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLocation, formatName } = useOperationTexts();
  const locations = (useRecentDestinationsQuery().data ?? []).filter(
    (location) => !excludedDirectory || !isLocationWithin(location, excludedDirectory),
  );
  const names = locations.map(formatName);
  const isAmbiguous = (name) => names.indexOf(name) !== names.lastIndexOf(name);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.recentRow}
      contentContainerStyle={styles.recentDestinations}
    >
      {locations.map((location, index) => (
        <Chip
          key={toFileId(location)}
          icon="history"
          title={isAmbiguous(names[index]) ? formatLocation(location) : names[index]}
          label={t('operations:destination.recent', { path: formatLocation(location) })}
          onPress={() => onOpen(location)}
        />
      ))}
    </ScrollView>
  );
}
