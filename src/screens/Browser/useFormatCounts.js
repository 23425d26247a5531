import { useTranslation } from 'react-i18next';

/** Returns `formatCounts({ tileCount, fileCount })`: "3 files", or "3 photos · 5 files". */
export function useFormatCounts() {
  const { t } = useTranslation();
  return function formatCounts({ tileCount, fileCount }) {
    const fileText = t('common:fileCount', { count: fileCount });
    return tileCount === fileCount
      ? fileText
      : `${t('browser:photoCount', { count: tileCount })} · ${fileText}`;
  };
}
