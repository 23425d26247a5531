import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import { ListRow, MenuSheet, Section } from '@/components/molecules';
import { LEVELS } from '@/services/duplicates/createDuplicateService';
import { useAppStores } from '@/store/AppContext';
import { LANGUAGE_NAMES } from '@/translations/languages';
import { SlideshowIntervalSlider } from './SlideshowIntervalSlider';
import { useStyles } from './styles';

function ChoiceRow({ title, items, value, onChange }) {
  const { showOverlay } = useOverlays();

  async function chooseValue() {
    const chosenValue = await showOverlay(MenuSheet, { title, items, selectedValue: value });
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  }

  const valueTitle = items.find((item) => item.value === value).title;
  return <ListRow title={title} value={valueTitle} hasChevron onPress={chooseValue} />;
}

function PreferenceSectionView() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { settings } = useAppStores();
  const { showError } = useToast();
  const bindSetting = (name) => (value) =>
    settings.updateSettings({ [name]: value }).catch(showError);

  const languageItems = [
    { value: 'system', title: t('settings:systemLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title })),
  ];
  const levelItems = LEVELS.map((level) => ({
    value: level,
    title: t(`duplicates:levels.${level}`),
    subtitle: t(`settings:levelHints.${level}`),
  }));

  return (
    <Section title={t('settings:sections.preferences')}>
      <ChoiceRow
        title={t('settings:language')}
        items={languageItems}
        value={settings.values.language}
        onChange={bindSetting('language')}
      />
      <ChoiceRow
        title={t('settings:duplicateLevel')}
        items={levelItems}
        value={settings.values.duplicateDefault}
        onChange={bindSetting('duplicateDefault')}
      />
      <View style={styles.sliderRow}>
        <AppText variant="bodyStrong" style={styles.sliderTitle}>
          {t('settings:slideshow')}
        </AppText>
        <SlideshowIntervalSlider
          label={t('settings:slideshow')}
          textProps={{ color: 'secondaryText' }}
        />
      </View>
    </Section>
  );
}

export const PreferenceSection = observer(PreferenceSectionView);
