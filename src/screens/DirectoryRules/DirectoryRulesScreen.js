import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconButton } from '@/components/atoms';
import { useProgressDialog, useToast } from '@/components/hooks';
import {
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  ScreenHeader,
  Section,
} from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';
import { getBaseName, getParentPath } from '@/core/paths';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useAppServices } from '@/store/AppContext';
import { useDirectoryRules } from '@/store/queries/duplicateQueries';
import { styles } from './styles';

const RULE_ICONS = { protected: 'shield-outline', excluded: 'folder-off-outline' };

function RuleRow({ rule }) {
  const { t } = useTranslation();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const { formatLocation } = useOperationTexts();
  const name = formatLocation(rule);
  const isRoot = rule.path === '';

  return (
    <ListRow
      icon={RULE_ICONS[rule.kind]}
      title={isRoot ? name : getBaseName(rule.path)}
      subtitle={
        isRoot
          ? t('duplicates:protection.wholeSource')
          : formatLocation({ ...rule, path: getParentPath(rule.path) })
      }
      accessory={
        <IconButton
          icon="close"
          label={t(`duplicates:removeRule.${rule.kind}`, { name })}
          onPress={() => duplicates.removeDirectoryRule(rule).catch(showError)}
        />
      }
    />
  );
}

function RuleRows({ rules }) {
  return (
    <View>
      {rules.map((rule) => (
        <RuleRow key={`${rule.sourceId}/${rule.path}`} rule={rule} />
      ))}
    </View>
  );
}

/** The protected directories, and the destinations of Move marked that searches leave out. */
export function DirectoryRulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const { chooseDestination } = useFileActions();
  const runWithProgress = useProgressDialog();
  const { data: rules, error, isPending, refetch } = useDirectoryRules();

  async function protectDirectory() {
    const location = await chooseDestination({
      title: t('duplicates:protection.add'),
      confirmTitle: t('duplicates:protection.confirm'),
    });
    if (location) {
      await runWithProgress(t('duplicates:member.comparing'), (options) =>
        duplicates.addDirectoryRule({ ...location, kind: 'protected' }, options),
      );
    }
  }

  function renderBody() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (isPending) {
      return <LoadingState />;
    }
    const addButton = (
      <Button
        variant="primary"
        title={t('duplicates:protection.add')}
        onPress={() => protectDirectory().catch(showError)}
      />
    );
    if (rules.length === 0) {
      return (
        <EmptyState
          icon={RULE_ICONS.protected}
          title={t('duplicates:protection.emptyTitle')}
          message={t('duplicates:protection.description')}
        >
          {addButton}
        </EmptyState>
      );
    }
    const excludedRules = rules.filter((rule) => rule.kind === 'excluded');
    return (
      <ScrollBody>
        <View style={styles.section}>
          <AppText color="secondaryText">{t('duplicates:protection.description')}</AppText>
          <RuleRows rules={rules.filter((rule) => rule.kind === 'protected')} />
        </View>
        {addButton}
        {excludedRules.length > 0 && (
          <Section title={t('duplicates:exclusion.title')} style={styles.section}>
            <AppText color="secondaryText">{t('duplicates:exclusion.description')}</AppText>
            <RuleRows rules={excludedRules} />
          </Section>
        )}
      </ScrollBody>
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('duplicates:protection.title')} onBack={navigation.goBack} />}
    >
      {renderBody()}
    </ScreenLayout>
  );
}
