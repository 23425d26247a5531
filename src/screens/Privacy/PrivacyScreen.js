import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { ScreenHeader, Section } from '@/components/molecules';
import { ScreenLayout, ScrollBody } from '@/components/templates';

const SECTION_NAMES = ['collected', 'stored', 'sent', 'deleted'];

/** The privacy policy. docs/privacy.md has the same facts. */
export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('settings:policy.title')} onBack={navigation.goBack} />}
    >
      <ScrollBody>
        {SECTION_NAMES.map((name) => (
          <Section key={name} title={t(`settings:policy.titles.${name}`)}>
            <AppText selectable>{t(`settings:policy.texts.${name}`)}</AppText>
          </Section>
        ))}
      </ScrollBody>
    </ScreenLayout>
  );
}
