import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/hooks';
import { buildLocationScope } from '@/services/browsing/scopes';
import { useAppServices } from '@/store/AppContext';

const SIZE_SORT = { key: 'size', direction: 'descending' };

/** Opens the Browser with the largest file first. A `location` of null is all sources. */
export function useOpenFiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storage } = useAppServices();
  const { showError } = useToast();

  // Storage counts files, so each half of a pair has its own tile and size.
  function openScope(scope, params) {
    const fileScope = { ...scope, showsEachFile: true };
    navigation.push('Browser', { scope: fileScope, sort: SIZE_SORT, ...params });
  }

  function openLocation(location, { isRecursive, revealRowId } = {}) {
    const scope = location ? buildLocationScope(location, { isRecursive }) : { type: 'all' };
    openScope(scope, { revealRowId });
  }

  async function openKind(location, kind) {
    const rowIds = await storage.getKindRowIds(location, kind);
    openScope({ type: 'rows', rowIds }, { title: t(`search:kinds.${kind}`) });
  }

  return { openLocation, openKind: (location, kind) => openKind(location, kind).catch(showError) };
}
