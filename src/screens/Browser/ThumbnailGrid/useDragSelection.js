import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clampNumber } from './gridGeometry';

// Just after the long press of a tile, which therefore never ends as a tap.
export const DRAG_DELAY_MS = 520;
const EDGE_HEIGHT = 72;
const MAX_SPEED_PER_MS = 1.2;
const MAX_FRAME_MS = 50;
const MIN_DRAG_DISTANCE = 12;

/** Returns -1 to 1: how deep `y` is in the top or the bottom edge of the viewport. */
function getEdgeDepth(y, height) {
  const depth = Math.min(0, y - EDGE_HEIGHT) + Math.max(0, y - (height - EDGE_HEIGHT));
  return clampNumber(depth / EDGE_HEIGHT, -1, 1);
}

function createDragHandlers({ viewport, selection, onActiveChange }) {
  let startPoint = null;
  let point = null;
  let frameId = null;

  function extendSelection() {
    selection.extendDrag(viewport.geometry.findNearestIndex(viewport.toContentPoint(point)));
  }

  function requestScrollFrame(previousTime) {
    frameId = requestAnimationFrame(() => {
      const time = Date.now();
      const depth = getEdgeDepth(point.y, viewport.height);
      if (depth !== 0) {
        const frameMs = Math.min(time - previousTime, MAX_FRAME_MS);
        viewport.scrollTo(viewport.offset + depth * MAX_SPEED_PER_MS * frameMs);
        extendSelection();
      }
      requestScrollFrame(time);
    });
  }

  function startDrag({ x, y }) {
    const index = viewport.geometry.findTileIndex(viewport.toContentPoint({ x, y }));
    if (index !== -1) {
      startPoint = { x, y };
      selection.startDrag(index);
      onActiveChange(true);
    }
  }

  function moveDrag({ x, y }) {
    if (startPoint === null) {
      return;
    }
    // A finger that only rests near an edge does not scroll.
    if (frameId === null && Math.hypot(x - startPoint.x, y - startPoint.y) >= MIN_DRAG_DISTANCE) {
      requestScrollFrame(Date.now());
    }
    point = { x, y };
    extendSelection();
  }

  function endDrag() {
    cancelAnimationFrame(frameId);
    frameId = null;
    startPoint = null;
    onActiveChange(false);
  }

  return { startDrag, moveDrag, endDrag };
}

/** A long press on a tile, then a drag that selects up to the finger and scrolls near the edges. */
export function useDragSelection({ viewport, selection }) {
  const [isDragging, setIsDragging] = useState(false);
  const handlers = useMemo(
    () => createDragHandlers({ viewport, selection, onActiveChange: setIsDragging }),
    [viewport, selection],
  );
  useEffect(() => handlers.endDrag, [handlers]);

  // The callbacks run on the JavaScript thread, because each one changes the selection store.
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(DRAG_DELAY_MS)
        .onStart(handlers.startDrag)
        .onUpdate(handlers.moveDrag)
        .onFinalize(handlers.endDrag),
    [handlers],
  );

  return { dragGesture, isDragging };
}
