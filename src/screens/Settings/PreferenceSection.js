import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Slider } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import { ListRow, MenuSheet, Section } from '@/components/molecules';
import { SLIDESHOW_SEC_RANGE } from '@/services/settings/createSettingsService';
import { useAppStores } from '@/store/AppContext';
import { LANGUAGE_NAMES } from '@/translations/languages';
import { useStyles } from './styles';

const DUPLICATE_LEVELS = ['exact', 'near', 'loose'];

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

function SlideshowRow({ slideshowSec, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [shownSec, setShownSec] = useState(slideshowSec);
  const valueText = t('settings:seconds', { count: shownSec });

  // A screen reader changes the value without the end of a drag, so every step is stored.
  function changeValue(newSec) {
    setShownSec(newSec);
    onChange(newSec);
  }

  return (
    <View style={styles.sliderRow}>
      <AppText variant="bodyStrong">{t('settings:slideshow')}</AppText>
      <View style={styles.sliderGroup}>
        <Slider
          label={t('settings:slideshow')}
          valueText={valueText}
          value={shownSec}
          minimumValue={SLIDESHOW_SEC_RANGE.minimum}
          maximumValue={SLIDESHOW_SEC_RANGE.maximum}
          step={1}
          onValueChange={changeValue}
          style={styles.slider}
        />
        <AppText variant="caption" color="secondaryText" style={styles.sliderValue}>
          {valueText}
        </AppText>
      </View>
    </View>
  );
}

function PreferenceSectionView() {
  const { t } = useTranslation();
  const { settings } = useAppStores();
  const { showError } = useToast();
  const bindSetting = (name) => (value) =>
    settings.updateSettings({ [name]: value }).catch(showError);

  const languageItems = [
    { value: 'system', title: t('settings:systemLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title })),
  ];
  const levelItems = DUPLICATE_LEVELS.map((level) => ({
    value: level,
    title: t(`duplicates:levels.${level}`),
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
      <SlideshowRow
        slideshowSec={settings.values.slideshowSec}
        onChange={bindSetting('slideshowSec')}
      />
    </Section>
  );
}

export const PreferenceSection = observer(PreferenceSectionView);
