import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useFormatters } from '@/translations/useFormatters';
import { useCoverageText } from './useCoverageText';

/** Says why the last search of `run` opened no results. Each tab shows the offline state itself. */
export function SearchRunNotice({ run, style }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const coverageText = useCoverageText(run.emptyOutcome?.result);

  if (run.error) {
    return <Notice title={t('search:failed')} message={formatError(run.error)} style={style} />;
  }
  if (!run.emptyOutcome) {
    return null;
  }
  const { query, result } = run.emptyOutcome;
  return (
    <Notice
      icon="magnify-close"
      iconColor="foreground"
      style={style}
      title={t('search:nothingFound')}
      message={coverageText ?? t(`search:emptyReasons.${result.method}`)}
    >
      {query.filterGroups.length > 0 && (
        <AppText variant="captionStrong">{t('search:filtersApplied')}</AppText>
      )}
    </Notice>
  );
}
