import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { getParent } from '@/services/fileOperations/locations';
import { DirectoryChoiceSheet } from './DirectoryChoiceSheet';
import { useStyles } from './styles';

function SideRow({ side, location, fileCount, onChange, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { formatName, formatLocation } = useOperationTexts();
  const label = t(`backup:sides.${side}`);
  const title = location ? formatName(location) : t('backup:choose');
  const details = [
    location?.path && formatLocation(getParent(location)),
    fileCount !== undefined && t('common:fileCount', { count: fileCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  async function chooseDirectory() {
    const choice = await showOverlay(DirectoryChoiceSheet, {
      title: t(`backup:choiceTitles.${side}`),
    });
    if (choice) {
      onChange(choice);
    }
  }

  return (
    <Touchable
      label={[label, title, details].filter(Boolean).join(', ')}
      onPress={chooseDirectory}
      style={[styles.side, style]}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.sideLabel}>
        {label}
      </AppText>
      <View style={styles.flexible}>
        <AppText variant="bodyStrong" color={location ? 'foreground' : 'secondaryText'}>
          {title}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
        )}
      </View>
      <Icon name="menu-down" />
    </Touchable>
  );
}

/** A side of `pair` is null until it is chosen. `result` is that of the check, once there is one. */
export function PairChooser({ pair, result, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <SideRow
        side="directory"
        location={pair.directory}
        fileCount={result?.fileCount}
        onChange={(directory) => onChange({ ...pair, directory })}
      />
      <SideRow
        side="backup"
        location={pair.backup}
        fileCount={result?.backupFileCount}
        onChange={(backup) => onChange({ ...pair, backup })}
        style={styles.secondSide}
      />
    </View>
  );
}
