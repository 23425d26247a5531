import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';

/**
 * Reports each scroll request of `viewport` in the commit that mounts the tiles at its offset. As a
 * component of its own, it keeps the scroll view and its gestures from rendering for each request.
 */
function ScrollRequestEffectView({ viewport, onRequest }) {
  const { scrollRequest } = viewport;
  useLayoutEffect(() => {
    onRequest(scrollRequest);
  }, [onRequest, scrollRequest]);
  return null;
}

export const ScrollRequestEffect = observer(ScrollRequestEffectView);
