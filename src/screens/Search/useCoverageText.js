import { useTranslation } from 'react-i18next';

/** Returns the note that `result` covers only part of its scope, or null. */
export function useCoverageText(result) {
  const { t } = useTranslation();
  if (!result?.coverage) {
    return null;
  }
  const counts = { coveredCount: result.coverage.coveredCount, count: result.coverage.totalCount };
  return result.method === 'ai'
    ? t('search:coverage.ai', counts)
    : t('search:coverage.index', counts);
}
