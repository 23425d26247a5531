import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Thumbnail, Touchable } from '@/components/atoms';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';
import { useOpenFiles } from './useOpenFiles';

function LargeFileTile({ rowId, sizeBytes, onPress }) {
  const styles = useStyles();
  const file = useFile(rowId);
  const size = useFormatters().formatBytes(sizeBytes);

  return (
    <Touchable label={file ? `${file.name}, ${size}` : size} onPress={onPress} style={styles.tile}>
      <Thumbnail file={file} style={styles.thumbnail}>
        <Badge title={size} />
      </Thumbnail>
    </Touchable>
  );
}

export function LargestFiles({ location, files }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openLocation } = useOpenFiles();

  return (
    <View>
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="label" style={styles.flexible}>
          {t('storage:largest')}
        </AppText>
        <Touchable
          label={t('storage:allBySize')}
          onPress={() => openLocation(location)}
          style={styles.link}
        >
          <AppText variant="chip" style={styles.linkTitle}>
            {t('storage:allBySize')}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.tiles}>
        {files.map((file) => (
          <LargeFileTile
            key={file.rowId}
            {...file}
            onPress={() => openLocation(location, { revealRowId: file.rowId })}
          />
        ))}
      </View>
    </View>
  );
}
