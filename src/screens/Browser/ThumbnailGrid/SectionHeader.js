import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '@/components/atoms';
import { useStyles } from './styles';
import { useSectionTitle } from './useSectionTitle';

const MAX_FONT_SCALE = 1.4;

/** The title and the count of a section; during a selection, the control that selects it. */
function SectionHeaderView({ browser, section, sectionIndex, top }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { selection, sort } = browser;
  const title = useSectionTitle(sort.key, 'month')(section);
  const end = section.start + section.count;
  // The last section of a first page can continue beyond it.
  const isCountKnown = browser.isComplete || end < browser.rowIds.length;

  const renderTexts = (note) => (
    <>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.sectionTitle}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {note}
      </AppText>
    </>
  );

  if (!selection.isSelecting) {
    return (
      <View style={[styles.sectionHeader, { top }]}>
        {renderTexts(isCountKnown && t('common:fileCount', { count: section.count }))}
      </View>
    );
  }

  const isSelected = selection.isRangeSelected(section.start, end);
  const selectTitle =
    sort.key === 'date' ? t('browser:sections.selectMonth') : t('browser:sections.selectGroup');
  const actionTitle = isSelected ? t('browser:sections.deselect') : selectTitle;
  return (
    <Touchable
      label={`${actionTitle}, ${title}`}
      onPress={() => browser.setAllSelected(!isSelected, sectionIndex)}
      style={[styles.sectionHeader, { top }]}
    >
      {renderTexts(actionTitle)}
    </Touchable>
  );
}

export const SectionHeader = observer(SectionHeaderView);
