import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStores } from '@/store/AppContext';

/** Returns `openViewer({ getRowIds, initialRowId, revealFile })`; see ViewerSession. */
export function useOpenViewer() {
  const navigation = useNavigation();
  const { viewer } = useAppStores();

  return useCallback(
    (sessionOptions) => {
      // A second tap can arrive before the first Viewer covers the screen.
      if (navigation.isFocused()) {
        navigation.push('Viewer', { sessionId: viewer.addSession(sessionOptions) });
      }
    },
    [navigation, viewer],
  );
}
