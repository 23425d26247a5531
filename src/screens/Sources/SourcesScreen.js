import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/molecules';
import { TabScreenLayout } from '@/components/templates';

export function SourcesScreen() {
  const { t } = useTranslation();
  return <TabScreenLayout header={<ScreenHeader title={t('common:tabs.Sources')} />} />;
}
