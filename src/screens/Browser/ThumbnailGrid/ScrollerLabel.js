import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { isFieldSort } from '@/services/browsing/sorts';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { getHueName } from './hueNames';
import { useStyles } from './styles';
import { useFormatValue } from './useFormatValue';
import { useSectionTitle } from './useSectionTitle';

const DATE_STYLE_NAMES = { day: 'day', month: 'shortMonth' };

/** Returns the file of `rowId`, or the previous one while it loads. */
function useLatestFile(rowId) {
  const file = useFile(rowId);
  const [latestFile, setLatestFile] = useState(file);
  if (file && file !== latestFile) {
    setLatestFile(file);
  }
  return latestFile;
}

/** The sort key of the first visible file: its section, letter, size, hue, score or position. */
function ScrollerLabelView({ browser, viewport }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatSize = useFormatValue(browser, { captionHeight: 0 });
  const getSectionTitle = useSectionTitle(browser.sort.key, DATE_STYLE_NAMES);
  const { rowIds, sections, getSectionIndex } = viewport.geometry;
  const index = viewport.visibleRange.start;
  const file = useLatestFile(rowIds[index]);

  function getText() {
    if (sections.length > 0 && isFieldSort(browser.sort)) {
      return getSectionTitle(sections[getSectionIndex(index)]);
    }
    const sortKey = browser.sort.key;
    if (sortKey === 'name' && file) {
      return Array.from(file.name)[0];
    }
    if (sortKey === 'size' && file) {
      return formatSize(file);
    }
    if (sortKey === 'color-strip' && Number.isInteger(file?.placeholderColor)) {
      return t(`browser:hues.${getHueName(file.placeholderColor)}`);
    }
    return formatNumber(index + 1);
  }

  return (
    <View testID="scroller-label" style={styles.scrollerLabel}>
      <AppText variant="label" color="onAccent" numberOfLines={1}>
        {getText()}
      </AppText>
    </View>
  );
}

export const ScrollerLabel = observer(ScrollerLabelView);
