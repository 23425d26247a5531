import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton } from '@/components/atoms';
import { getParent } from '@/services/fileOperations/locations';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

/** Names the open `location`, which is null for the list of sources. `children` are its actions. */
export function PathBar({ location, onOpen, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLocation, formatName } = useOperationTexts();
  const parent = location?.path ? getParent(location) : null;

  return (
    <View style={styles.pathBar}>
      {location && (
        <IconButton
          icon="arrow-left"
          label={parent ? t('operations:destination.up') : t('common:allSources')}
          onPress={() => onOpen(parent)}
          style={styles.upButton}
        />
      )}
      <View
        accessible
        aria-live="polite"
        aria-label={location ? formatLocation(location) : undefined}
        style={styles.path}
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {location ? formatName(location) : t('common:allSources')}
        </AppText>
        {parent && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
            {formatLocation(parent)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
