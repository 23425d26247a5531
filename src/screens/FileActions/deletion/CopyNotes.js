import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { FilesWithoutCopySheet } from './FilesWithoutCopySheet';
import { useStyles } from './styles';

function NoCopyWarning({ files }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const count = files.length;
  const warning = files.every((file) => file.hasKeptFile)
    ? t('trash:copies.noneIdentical', { count })
    : t('trash:copies.none', { count });
  const linkTitle = t('trash:copies.show', { count });

  return (
    <Touchable
      label={`${warning} ${linkTitle}`}
      onPress={() => showOverlay(FilesWithoutCopySheet, { files })}
      style={[styles.copyRow, styles.copyWarning]}
    >
      <Icon name="alert" color="dangerText" />
      <View style={styles.copyText}>
        <AppText variant="bodyStrong">{warning}</AppText>
        <AppText variant="bodyStrong" style={styles.link}>
          {linkTitle}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Says which of the files in `summary`, a result of summarizeDeletedFiles, have a copy. */
export function CopyNotes({ summary, hasSidecarCopies = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { countsByKind, filesWithoutCopy, unverifiedCount } = summary;
  const mediaCount = countsByKind.image + countsByKind.video;
  const hasAllCopies = mediaCount > 0 && filesWithoutCopy.length + unverifiedCount === 0;
  const uncheckedSidecarCount = hasSidecarCopies ? 0 : countsByKind.sidecar;
  const caveats = [
    unverifiedCount > 0 && t('trash:copies.unverified', { count: unverifiedCount }),
    uncheckedSidecarCount > 0 && t('trash:copies.uncheckedSidecars'),
    countsByKind.other > 0 && t('trash:copies.unchecked', { count: countsByKind.other }),
  ].filter(Boolean);

  return (
    <View style={styles.copyNotes}>
      {filesWithoutCopy.length > 0 && <NoCopyWarning files={filesWithoutCopy} />}
      {hasAllCopies && (
        <View style={styles.copyRow}>
          <Icon name="shield-check-outline" />
          <AppText style={styles.copyText}>{t('trash:copies.all', { count: mediaCount })}</AppText>
        </View>
      )}
      {caveats.length > 0 && <AppText variant="captionStrong">{caveats.join(' ')}</AppText>}
    </View>
  );
}
