import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { ListRow, ScreenHeader, Section } from '@/components/molecules';
import { ScrollBody, TabScreenLayout } from '@/components/templates';
import { AiSearchSetting } from '@/screens/Search/AiSearchSetting';
import { TransferSection } from '@/screens/Transfer/TransferSection';
import packageManifest from '../../../package.json';
import { IndexSection } from './IndexSection';
import { PreferenceSection } from './PreferenceSection';
import { useStyles } from './styles';

export function SettingsScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <TabScreenLayout header={<ScreenHeader title={t('common:tabs.Settings')} />}>
      <ScrollBody contentContainerStyle={styles.sections}>
        <Section title={t('settings:sections.search')}>
          <AiSearchSetting />
        </Section>
        <PreferenceSection />
        <TransferSection />
        <IndexSection />
        <Section title={t('settings:sections.about')}>
          <ListRow title={t('settings:version')} value={packageManifest.version} />
          <ListRow
            title={t('settings:policy.title')}
            hasChevron
            onPress={() => navigation.push('Privacy')}
          />
          <ListRow
            title={t('settings:errorLog.title')}
            hasChevron
            onPress={() => navigation.push('ErrorLog')}
          />
          <ListRow
            title={t('settings:licenses.title')}
            hasChevron
            onPress={() => navigation.push('Licenses')}
          />
        </Section>
        <AppText variant="caption" color="secondaryText">
          {t('settings:privacy')}
        </AppText>
      </ScrollBody>
    </TabScreenLayout>
  );
}
