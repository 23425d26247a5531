import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, Touchable } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { joinPath } from '@/core/paths';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useAppServices } from '@/store/AppContext';
import { useFileCopiesQuery } from '@/store/queries/backupQueries';
import { useStyles } from './styles';

function CopyLink({ rowId, sourceId, directoryPath, name }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const path = useOperationTexts().formatLocation({
    sourceId,
    path: joinPath(directoryPath, name),
  });
  const scope = { type: 'directory', sourceId, path: directoryPath, isRecursive: false };

  return (
    <Touchable
      label={path}
      onPress={() => navigation.push('Browser', { scope, revealRowId: rowId })}
      style={styles.copyLink}
    >
      <AppText variant="caption" style={styles.flexible}>
        {path}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** The info sheet's row of the files that have the bytes of `file`. None while that is unknown. */
export function OtherCopies({ file }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backups } = useAppServices();
  const { showError } = useToast();
  const { data: copies } = useFileCopiesQuery(file);
  if (!copies) {
    return null;
  }
  const title =
    copies.length > 0
      ? t('backup:copies.count', { count: copies[0].totalCount })
      : t('backup:copies.none');

  async function showAllCopies() {
    const rowIds = (await backups.getCopies(file)).map((copy) => copy.rowId);
    navigation.push('Browser', { scope: { type: 'rows', rowIds, showsEachFile: true }, title });
  }

  return (
    <View style={styles.copies}>
      <Icon name="content-copy" />
      <View style={styles.flexible}>
        <AppText variant="bodyStrong">{title}</AppText>
        {copies.map((copy) => (
          <CopyLink key={copy.rowId} {...copy} />
        ))}
        {copies[0]?.totalCount > copies.length && (
          <Button
            size="small"
            title={t('trash:showAll', { count: copies[0].totalCount })}
            onPress={() => showAllCopies().catch(showError)}
          />
        )}
      </View>
    </View>
  );
}
