import { useTranslation } from 'react-i18next';
import { toWallClock } from '@/core/wallClock';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { getParent } from '@/services/fileOperations/locations';
import { useFormatters } from '@/translations/useFormatters';

function getStatus({ state, error, isUndone }) {
  if (isUndone) {
    return 'undone';
  }
  if (state === 'failed') {
    return error === 'CANCELLED' ? 'stopped' : 'unfinished';
  }
  return state === 'done' ? 'done' : 'running';
}

/** Returns the `status` of an operation and the texts that describe it. `counts` can be false. */
export function useOperationSummary(operation) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatCounts, formatLocation, formatName, formatSkipped } = useOperationTexts();
  const { kind, state, counts, destination, directory, firstItem, totalCount } = operation;
  const createdAt = toWallClock(operation.createdAt);

  function formatSubject() {
    if (!directory && totalCount !== 1) {
      return t('common:fileCount', { count: state === 'done' ? counts.done : totalCount });
    }
    const oldName = formatName(firstItem.from);
    return kind === 'rename' && firstItem.to
      ? t('operations:nameChange', { oldName, newName: formatName(firstItem.to) })
      : oldName;
  }

  function formatDirectory() {
    const hasDestination = ['move', 'copy', 'restore'].includes(kind) && firstItem.to;
    return hasDestination
      ? t('operations:recent.to', { path: formatLocation(destination ?? getParent(firstItem.to)) })
      : t('operations:recent.in', { path: formatLocation(getParent(firstItem.from)) });
  }

  return {
    status: getStatus(operation),
    title: operation.undoneId === null ? t(`operations:kinds.${kind}`) : t('operations:undo'),
    subject: formatSubject(),
    location: formatDirectory(),
    counts:
      state === 'failed' ? totalCount > 1 && formatCounts(operation) : formatSkipped(operation),
    time: `${formatDate(createdAt, 'day')} · ${formatDate(createdAt, 'time')}`,
  };
}
