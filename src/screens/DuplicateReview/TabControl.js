import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SegmentedControl } from '@/components/atoms';
import { useFormatters } from '@/translations/useFormatters';
import { TAB_NAMES } from './reviewTabs';
import { useStyles } from './styles';
import { joinTexts } from './texts';

/** It scrolls sideways when long counts or large text do not fit. */
export function TabControl({ tabName, summary, isNarrow, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = {
    marked: formatNumber(summary.markedGroupCount),
    undecided: formatNumber(summary.undecidedGroupCount),
  };
  // A group that is not compared yet is listed, but counted in neither tab.
  const showsCounts = !isNarrow && summary.queuedCount === 0;
  const options = TAB_NAMES.map((value) => {
    const name = t(`duplicates:tabs.${value}`);
    const label = joinTexts([name, counts[value]], ' ');
    return { value, label, title: showsCounts ? label : name };
  });

  return (
    <View style={styles.tabs}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabsContent}
      >
        <SegmentedControl
          label={t('duplicates:tabs.label')}
          options={options}
          value={tabName}
          style={styles.tabControl}
          onChange={onChange}
        />
      </ScrollView>
    </View>
  );
}
