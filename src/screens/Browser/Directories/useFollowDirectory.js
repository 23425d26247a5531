import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { EVENTS } from '@/core/events';
import { isPathWithin, rebasePath } from '@/core/paths';
import { useAppServices } from '@/store/AppContext';

const RELOCATING_KINDS = ['rename', 'move'];

/** Changes the route when its directory, or one above it, is renamed or moved, also by Undo. */
export function useFollowDirectory(scope) {
  const navigation = useNavigation();
  const { events } = useAppServices();

  useEffect(() => {
    function followOperation({ kind, state, directory }) {
      if (state !== 'done' || !directory || !RELOCATING_KINDS.includes(kind)) {
        return;
      }
      const { from, to } = directory;
      if (
        scope?.type === 'directory' &&
        scope.sourceId === from.sourceId &&
        isPathWithin(scope.path, from.path)
      ) {
        const path = rebasePath(scope.path, from.path, to.path);
        navigation.setParams({ scope: { ...scope, sourceId: to.sourceId, path } });
      }
    }
    events.on(EVENTS.operationFinished, followOperation);
    return () => events.off(EVENTS.operationFinished, followOperation);
  }, [events, navigation, scope]);
}
