import { useTranslation } from 'react-i18next';
import { getBaseName, joinPath } from '@/core/paths';
import { useAppServices } from '@/store/AppContext';

export function useOperationTexts() {
  const { t } = useTranslation();
  const { sources } = useAppServices();

  /** Returns "Travel/Italy" for a location. */
  function formatLocation({ sourceId, path }) {
    return joinPath(sources.getSource(sourceId)?.name ?? t('operations:removedSource'), path);
  }

  const formatName = (location) => getBaseName(formatLocation(location));

  function describeDirectoryResult({ kind, directory, destination, isPermanent }) {
    const values = {
      name: formatName(directory.from),
      target: formatName(destination ?? directory.to ?? directory.from),
    };
    const resultName = kind === 'delete' && !isPermanent ? 'trash' : kind;
    return t(`operations:directoryResult.${resultName}`, values);
  }

  /** Returns the sentence for an operation that is done. */
  function describeResult(operation) {
    const { kind, counts, destination, directory, isPermanent, undoneId } = operation;
    if (undoneId !== null) {
      return t('operations:undone');
    }
    if (directory) {
      return describeDirectoryResult(operation);
    }
    const resultName = kind === 'delete' && !isPermanent ? 'trash' : kind;
    const values = { count: counts.done, target: destination && formatName(destination) };
    const sentences = [
      counts.done > 0 && t(`operations:fileResult.${resultName}`, values),
      counts.skipped > 0 && t('operations:skipped', { count: counts.skipped }),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  /** Returns "3 of 12 done." */
  function describeCounts({ counts, totalCount }) {
    return t('operations:summary.counts', { doneCount: counts.done + counts.skipped, totalCount });
  }

  return { formatLocation, formatName, describeResult, describeCounts };
}
