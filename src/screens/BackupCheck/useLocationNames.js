import { getBaseName } from '@/core/paths';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';

export function useLocationNames() {
  const { formatLocation } = useOperationTexts();

  const formatSource = ({ sourceId }) => formatLocation({ sourceId, path: '' });
  const formatName = (location) => getBaseName(location.path) || formatSource(location);

  /** The spaces let a long path wrap at a separator. */
  const formatPath = (location) =>
    [formatSource(location), ...location.path.split('/').filter(Boolean)].join(' / ');

  /** Returns a name for each side of a pair: its directory's, or its path if those are equal. */
  function formatPair({ directory, backup }) {
    const format = formatName(directory) === formatName(backup) ? formatPath : formatName;
    return { name: format(directory), backupName: format(backup) };
  }

  return { formatName, formatPath, formatPair };
}
