import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByText } from '@/core/sortKeys';
import { hasTimeOfDay } from '@/formats/metadata/captureTime';
import { useFormatters } from '@/translations/useFormatters';

function selectDateStyle(displayDate, dateUnit) {
  if (displayDate.length < 'YYYY-MM-DD'.length) {
    return 'shortMonth';
  }
  return dateUnit === 'day' && hasTimeOfDay(displayDate) ? 'time' : 'dayOfYear';
}

function createValueFormatters({ t, formatters, direction, dateUnit, showsEachFile }) {
  const { formatBytes, formatDate, formatNumber } = formatters;
  const getFirstText = (texts) => sortByText(texts, String).at(direction === 'ascending' ? 0 : -1);
  const sumSizes = (files) => files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return {
    name: ({ ext }) => !showsEachFile && ext.toUpperCase(),
    date: ({ displayDate }) =>
      displayDate && formatDate(displayDate, selectDateStyle(displayDate, dateUnit)),
    size: (file) => formatBytes(sumSizes(showsEachFile ? [file] : [file, ...file.pairedFiles])),
    aspect: ({ aspect }) => aspect && formatNumber(aspect, 2),
    camera: ({ camera }) => camera,
    lens: ({ lens }) => lens,
    iso: ({ iso }) => iso && t('browser:sections.iso', { iso }),
    keyword: ({ iptcKeywords }) => getFirstText(iptcKeywords),
    tag: ({ tags }) => getFirstText(tags),
  };
}

/**
 * Returns `formatValue(file)`, the sorted value of a tile, or undefined when the tiles show none.
 * A proof sheet shows it in every field sort, and squares in the size sort.
 */
export function useFormatValue({ sort, showsEachFile }, { captionHeight, dateUnit }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { key, direction } = sort;
  const isShown = captionHeight > 0 || key === 'size';
  return useMemo(() => {
    const options = { t, formatters, direction, dateUnit, showsEachFile };
    return isShown ? createValueFormatters(options)[key] : undefined;
  }, [dateUnit, direction, formatters, isShown, key, showsEachFile, t]);
}
