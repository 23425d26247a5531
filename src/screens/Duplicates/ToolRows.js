import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/molecules';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { StorageToolRows } from '@/screens/Storage/StorageToolRows';
import { useDirectoryRules } from '@/store/queries/duplicateQueries';
import { useTrashSummaryText } from '@/store/queries/trashQueries';

/** The other cleanup tools, each with its current state. */
export function ToolRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLocation } = useOperationTexts();
  const trashSummary = useTrashSummaryText();
  const { data: rules = [] } = useDirectoryRules();

  function formatRules() {
    const protectedRules = rules.filter((rule) => rule.kind === 'protected');
    const excludedCount = rules.length - protectedRules.length;
    const protection =
      protectedRules.length > 1
        ? t('duplicates:protection.count', { count: protectedRules.length })
        : (protectedRules.map(formatLocation)[0] ?? t('duplicates:protection.none'));
    return excludedCount > 0
      ? `${protection} · ${t('duplicates:exclusion.count', { number: excludedCount })}`
      : protection;
  }

  return (
    <View>
      <ListRow
        icon="shield-outline"
        title={t('duplicates:protection.title')}
        subtitle={formatRules()}
        hasChevron
        onPress={() => navigation.navigate('DirectoryRules')}
      />
      <StorageToolRows />
      <ListRow
        icon="delete-restore"
        title={t('trash:title')}
        subtitle={trashSummary}
        hasChevron
        onPress={() => navigation.navigate('Trash')}
      />
    </View>
  );
}
