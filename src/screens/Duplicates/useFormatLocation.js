import { joinPath } from '@/core/paths';
import { useAppStores } from '@/store/AppContext';

/** Returns `formatLocation({ sourceId, path })`: the path, starting with its source's name. */
export function useFormatLocation() {
  const { sources } = useAppStores();
  return ({ sourceId, path }) => joinPath(sources.getSource(sourceId)?.name ?? '', path);
}
