import { useTranslation } from 'react-i18next';
import { toWallClock } from '@/core/wallClock';
import { useSourceExtent } from '@/store/queries/sourceQueries';
import { useFormatters } from '@/translations/useFormatters';
import { getSourceState } from './sourceStates';

const MINUTE_MS = 60_000;

const toDay = (timestamp) => toWallClock(timestamp).slice(0, 10);

function formatRemainingTime(t, remainingMs) {
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  return minuteCount < 100
    ? t('sources:summary.minutesLeft', { minuteCount })
    : t('sources:summary.hoursLeft', { hourCount: Math.round(minuteCount / 60) });
}

function formatProgressParts(t, { progress, fileCount }) {
  if (progress === null || progress.stepName === 'listing') {
    return [t('common:fileCount', { count: fileCount })];
  }
  return [
    t('sources:summary.progress', { completedCount: progress.completedCount, fileCount }),
    ...(progress.remainingMs === null ? [] : [formatRemainingTime(t, progress.remainingMs)]),
  ];
}

function formatLastScan(t, formatDate, lastScan) {
  return toDay(lastScan) === toDay(Date.now())
    ? t('sources:summary.scannedToday')
    : t('sources:summary.scannedOn', { date: formatDate(toDay(lastScan), 'day') });
}

/** Returns the line under a source's name. */
export function useSourceSummary(source) {
  const { t } = useTranslation();
  const { formatDate, formatError } = useFormatters();
  const fileCountText = t('common:fileCount', { count: source.fileCount });

  switch (getSourceState(source).name) {
    case 'ready':
      return `${fileCountText} · ${formatLastScan(t, formatDate, source.lastScan)}`;
    case 'indexing':
      return formatProgressParts(t, source).join(' · ');
    case 'unindexed':
      return t('sources:summary.unindexed');
    case 'emptied':
      return t('sources:summary.emptied', { count: source.fileCount });
    case 'revoked':
      return t('sources:notice.titles.revoked');
    case 'stopped':
      return formatError({ code: source.errorCode });
    default:
      return source.fileCount > 0 ? fileCountText : t('sources:summary.unindexed');
  }
}

/** Returns "96 GB · 2009–2026", or undefined while the source has no files. */
export function useExtentText(source) {
  const { formatBytes } = useFormatters();
  const { data: extent } = useSourceExtent(source);
  if (!extent || source.fileCount === 0) {
    return undefined;
  }
  const years = [...new Set([extent.firstYear, extent.lastYear])].join('–');
  return [formatBytes(extent.sizeBytes), years].filter(Boolean).join(' · ');
}
