import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { UncomparedFiles } from './UncomparedFiles';

export function BetterFilesNotice({ summary: { betterCount }, actions }) {
  const { t } = useTranslation();
  return (
    betterCount > 0 && (
      <Notice
        icon="medal-outline"
        iconColor="foreground"
        title={t('duplicates:better.count', { count: betterCount })}
      >
        <Button
          size="small"
          title={t('duplicates:better.keepAll')}
          onPress={actions.keepBetterFiles}
        />
      </Notice>
    )
  );
}

export function ReviewNotices({ summary, actions }) {
  const { t } = useTranslation();
  const { isOutdated, staleCount, offlineCount } = summary;
  const searchButton = (
    <Button size="small" title={t('duplicates:review.searchAgain')} onPress={actions.searchAgain} />
  );

  return (
    <>
      {isOutdated && (
        <Notice
          title={t('duplicates:review.outdated')}
          message={t('duplicates:review.outdatedHint')}
        >
          {searchButton}
        </Notice>
      )}
      {!isOutdated && staleCount > 0 && (
        <Notice
          title={t('duplicates:review.stale', { count: staleCount })}
          message={t('duplicates:review.staleHint')}
        >
          {searchButton}
        </Notice>
      )}
      {offlineCount > 0 && (
        <Notice
          icon="power-plug-off-outline"
          title={t('duplicates:review.offline', { count: offlineCount })}
          message={t('duplicates:review.offlineHint')}
        >
          <Button size="small" title={t('common:retry')} onPress={actions.checkSources} />
        </Notice>
      )}
      <UncomparedFiles summary={summary} />
    </>
  );
}
