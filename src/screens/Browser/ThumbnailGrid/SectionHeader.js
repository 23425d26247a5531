import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Checkbox, Touchable } from '@/components/atoms';
import { useResultSectionTexts } from '@/screens/Search/useResultSectionTexts';
import { isFieldSort } from '@/services/browsing/sorts';
import { useStyles } from './styles';
import { useSectionTitle } from './useSectionTitle';

const MAX_FONT_SCALE = 1.4;
// A longer title, such as a lens name, wraps because it fits one line only in very small type.
const MIN_WIDTH_PER_CHARACTER = 16;
const SHORT_TITLE_PROPS = { variant: 'heading', numberOfLines: 1, adjustsFontSizeToFit: true };
const LONG_TITLE_PROPS = { variant: 'label', numberOfLines: 2, maxFontSizeMultiplier: 1.1 };
const DATE_STYLE_NAMES = { day: 'weekday', month: 'month' };

/** The title and the count of a section; during a selection, the control that selects it. */
function SectionHeaderView({ browser, section, dateUnit, top }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { selection, sort } = browser;
  const getSectionTitle = useSectionTitle(sort.key, DATE_STYLE_NAMES);
  const getResultTexts = useResultSectionTexts();
  const { title, note: resultNote } = isFieldSort(sort)
    ? { title: getSectionTitle(section) }
    : getResultTexts(section);
  const end = section.start + section.count;
  // The last section of a first page can continue beyond it.
  const isCountKnown = browser.isComplete || end < browser.rowIds.length;
  const hasPairs = browser.listing?.tileCount !== browser.listing?.fileCount;
  const countText = t(hasPairs ? 'browser:photoCount' : 'common:fileCount', {
    count: section.count,
  });

  const isLongTitle = useWindowDimensions().width / title.length < MIN_WIDTH_PER_CHARACTER;
  const heading = (
    <AppText
      role="heading"
      style={styles.sectionTitle}
      {...(isLongTitle ? LONG_TITLE_PROPS : SHORT_TITLE_PROPS)}
    >
      {title}
    </AppText>
  );

  if (!selection.isSelecting) {
    return (
      <View style={[styles.sectionHeader, { top }]}>
        {heading}
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {resultNote ?? (isCountKnown && countText)}
        </AppText>
      </View>
    );
  }

  const isSelected = selection.isRangeSelected(section.start, end);
  const selectTitle = t(`browser:sections.select.${sort.key === 'date' ? dateUnit : 'group'}`);
  const actionTitle = isSelected ? t('browser:sections.deselect') : selectTitle;
  return (
    <Touchable
      label={`${actionTitle}, ${title}`}
      onPress={() => browser.setAllSelected(!isSelected, { key: section.key, dateUnit })}
      style={[styles.sectionHeader, { top }]}
    >
      {heading}
      <Checkbox checked={isSelected} />
    </Touchable>
  );
}

export const SectionHeader = observer(SectionHeaderView);
