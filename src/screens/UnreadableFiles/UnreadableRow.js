import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { formatPath, getBaseName, getParentPath, joinPath } from '@/core/paths';
import { MAX_TIFF_PIXEL_COUNT } from '@/formats/limits';
import { useAppStores } from '@/store/AppContext';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

// The index stores only an error's code.
const ERROR_DETAILS = { maxMegapixels: MAX_TIFF_PIXEL_COUNT / 1_000_000 };

function LocationRowView({ icon, sourceId, path, reason, revealRowId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const source = useAppStores().sources.getSource(sourceId);
  const name = getBaseName(path);
  const parentPath = getParentPath(path);
  const location = joinPath(source?.name ?? '', parentPath);

  function showInDirectory() {
    const scope = { type: 'directory', sourceId, path: parentPath, isRecursive: false };
    navigation.push('Browser', { scope, revealRowId });
  }

  return (
    <Touchable
      label={[name, location, reason].join(', ')}
      onPress={showInDirectory}
      style={styles.row}
    >
      <View style={styles.iconFrame}>
        <Icon name={icon} color="secondaryText" />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatPath(location)}
        </AppText>
        <AppText variant="caption" color="dangerText">
          {reason}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const LocationRow = observer(LocationRowView);

export function UnreadableFileRow({ rowId }) {
  const styles = useStyles();
  const { formatError } = useFormatters();
  const file = useFile(rowId);
  if (!file) {
    return <View style={styles.row} />;
  }
  return (
    <LocationRow
      icon="image-broken-variant"
      sourceId={file.sourceId}
      path={file.path}
      reason={formatError({ code: file.errorCode, details: ERROR_DETAILS })}
      revealRowId={rowId}
    />
  );
}

export function UnreadableDirectoryRow({ sourceId, path }) {
  const { t } = useTranslation();
  return (
    <LocationRow
      icon="folder-alert-outline"
      sourceId={sourceId}
      path={path}
      reason={t('sources:unreadable.directoryReason')}
    />
  );
}
