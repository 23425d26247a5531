import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ListRow, Section } from '@/components/molecules';
import { toFileId } from '@/core/fileIdentity';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useDirectoryRules } from './queries';
import { useStyles } from './styles';
import { useFormatLocation } from './useFormatLocation';

const RULE_ICONS = { protected: 'shield-lock-outline', excluded: 'folder-off-outline' };

function RuleRows({ rules }) {
  const { t } = useTranslation();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const formatLocation = useFormatLocation();

  return (
    <View>
      {rules.map((rule) => (
        <ListRow
          key={toFileId(rule)}
          icon={RULE_ICONS[rule.kind]}
          title={formatLocation(rule)}
          accessory={
            <IconButton
              icon="close"
              label={t(`duplicates:removeRule.${rule.kind}`, { name: formatLocation(rule) })}
              onPress={() => duplicates.removeDirectoryRule(rule).catch(showError)}
            />
          }
        />
      ))}
    </View>
  );
}

/** The protected directories, and the destinations of Move marked that searches leave out. */
export function DirectoryRules() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const { chooseDestination } = useFileActions();
  const { data: rules = [], error } = useDirectoryRules();
  const protectedRules = rules.filter((rule) => rule.kind === 'protected');
  const excludedRules = rules.filter((rule) => rule.kind === 'excluded');

  async function protectDirectory() {
    const location = await chooseDestination({
      title: t('duplicates:protection.add'),
      confirmTitle: t('duplicates:protection.confirm'),
    });
    if (location) {
      await duplicates.addDirectoryRule({ ...location, kind: 'protected' });
    }
  }

  return (
    <>
      <Section title={t('duplicates:protection.title')} style={styles.section}>
        <AppText color={error ? 'dangerText' : 'secondaryText'}>
          {error ? formatError(error) : t('duplicates:protection.description')}
        </AppText>
        {protectedRules.length > 0 && <RuleRows rules={protectedRules} />}
        <Button
          variant="dashed"
          size="small"
          icon="plus"
          title={t('duplicates:protection.add')}
          onPress={() => protectDirectory().catch(showError)}
        />
      </Section>
      {excludedRules.length > 0 && (
        <Section title={t('duplicates:exclusion.title')} style={styles.section}>
          <AppText color="secondaryText">{t('duplicates:exclusion.description')}</AppText>
          <RuleRows rules={excludedRules} />
        </Section>
      )}
    </>
  );
}
