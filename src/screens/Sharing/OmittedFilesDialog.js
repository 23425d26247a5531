import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { ConfirmDialog } from '@/components/molecules';
import { styles } from './styles';

/** Names the `files` whose location cannot be removed. Closes with whether to share the others. */
export function OmittedFilesDialog({ files, hasOtherFiles, onClose }) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('sharing:omittedTitle', { count: files.length })}
      message={t('sharing:omittedMessage', { count: files.length })}
      confirmTitle={hasOtherFiles ? t('sharing:shareRest') : undefined}
      onClose={onClose}
    >
      <View style={styles.names}>
        {files.map(({ rowId, name }) => (
          <AppText key={rowId} variant="bodyStrong">
            {name}
          </AppText>
        ))}
      </View>
    </ConfirmDialog>
  );
}
