import { useTranslation } from 'react-i18next';
import { CodedError } from '@/core/errors';
import { formatPath, getBaseName, joinPath } from '@/core/paths';
import { isTrashPath, parseTrashPath } from '@/core/trashPaths';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';

/** The codes whose texts have a placeholder for the source's name. */
const NAMED_CODES = {
  SOURCE_UNREACHABLE: 'NAMED_SOURCE_UNREACHABLE',
  ACCESS_REVOKED: 'NAMED_ACCESS_REVOKED',
};

const toOriginalPath = (path) => (isTrashPath(path) ? parseTrashPath(path).originalPath : path);

export function useOperationTexts() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { sources } = useAppServices();

  const getSourceName = (sourceId) =>
    sources.getSource(sourceId)?.name ?? t('operations:removedSource');

  /** Returns "Travel / Italy" for a location. */
  const formatLocation = ({ sourceId, path }) =>
    formatPath(joinPath(getSourceName(sourceId), toOriginalPath(path)));

  const formatName = ({ sourceId, path }) =>
    getBaseName(toOriginalPath(path)) || getSourceName(sourceId);

  /** Returns `error`, or one whose text names the source in `error.details.sourceId`. */
  function addSourceName(error) {
    const name = sources.getSource(error.details?.sourceId)?.name;
    const code = NAMED_CODES[error.code];
    return name && code
      ? new CodedError(code, error.message, { cause: error, details: { name } })
      : error;
  }

  /** Returns why an item failed. */
  function formatFailure({ errorCode, errorSourceId }) {
    return formatError(addSourceName({ code: errorCode, details: { sourceId: errorSourceId } }));
  }

  /** Returns "22 files were already there.", or false when none were. */
  function formatSkipped({ counts }) {
    return counts.skipped > 0 && t('operations:skipped', { count: counts.skipped });
  }

  /** Returns the sentences for a rename, move or copy that is done. */
  function formatResult(operation) {
    const { kind, counts, destination, directory, undoneId } = operation;
    if (undoneId !== null) {
      return t('operations:undone');
    }
    const targetLocation = destination ?? directory?.to;
    const target = targetLocation && formatName(targetLocation);
    const result = directory
      ? t(`operations:directoryResult.${kind}`, { name: formatName(directory.from), target })
      : counts.done > 0 && t(`operations:fileResult.${kind}`, { count: counts.done, target });
    const sentences = [result, formatSkipped(operation)].filter(Boolean);
    return sentences.length > 0 ? sentences.join(' ') : t('operations:nothingLeft');
  }

  /** Returns "3 of 12 done." */
  function formatCounts({ counts, totalCount }) {
    return t('operations:summary.counts', { doneCount: counts.done + counts.skipped, totalCount });
  }

  /** Returns the title of the button that reverses `operation`. */
  function formatUndoTitle({ state }) {
    return state === 'done' ? t('operations:undo') : t('operations:rollBack');
  }

  return {
    addSourceName,
    formatCounts,
    formatFailure,
    formatLocation,
    formatName,
    formatResult,
    formatSkipped,
    formatUndoTitle,
  };
}
