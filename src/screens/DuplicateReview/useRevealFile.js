import { useNavigation } from '@react-navigation/native';
import { getParentPath } from '@/core/paths';

/** Returns `revealFile({ rowId, sourceId, path })`, which opens the file's directory at the file. */
export function useRevealFile() {
  const navigation = useNavigation();
  return ({ rowId, sourceId, path }) =>
    navigation.push('Browser', {
      scope: { type: 'directory', sourceId, path: getParentPath(path), isRecursive: false },
      revealRowId: rowId,
    });
}
