import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { EmptyState, ErrorState, LoadingState, ScreenHeader } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { usePairGroupIds } from '@/store/queries/duplicateQueries';
import { GroupList } from './CardLists';
import { useStyles } from './styles';
import { joinTexts } from './texts';

/** The groups of one pair of directories, for decisions about single files. */
export function DuplicatePairScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatName } = useOperationTexts();
  const { pair } = route.params;
  const { data: { groupIds, pairedGroupIds } = {}, error, refetch } = usePairGroupIds(pair);

  function renderBody() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!groupIds) {
      return <LoadingState />;
    }
    return groupIds.length > 0 ? (
      <GroupList
        groupIds={groupIds}
        pairedGroupIds={pairedGroupIds}
        header={<View style={styles.listTop} />}
      />
    ) : (
      <EmptyState icon="check-bold" title={t('duplicates:compare.gone')}>
        <Button variant="primary" title={t('common:done')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  const header = (
    <ScreenHeader
      title={
        groupIds
          ? t('duplicates:review.title', { count: groupIds.length })
          : t('common:tabs.Duplicates')
      }
      subtitle={joinTexts([...new Set(pair.map(formatName))])}
      onBack={navigation.goBack}
    />
  );
  return <ScreenLayout header={header}>{renderBody()}</ScreenLayout>;
}
