import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFitCamera, MAX_CELL_SIZE, panCamera, zoomCamera } from './camera';

const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_DISTANCE = 32;
const TAP_DISTANCE = 10;
const DOUBLE_TAP_FACTOR = 3;
/** A double tap returns to the whole map from this cell size on. */
const CLOSE_UP_CELL_SIZE = 0.75 * MAX_CELL_SIZE;

/** Inertia counts as motion while the map moves this far in a frame, and for this long after. */
const MOTION_DISTANCE = 1.5;
const MOTION_DURATION_MS = 50;

function useLastMotionTime({ x, y }) {
  const lastMotionTime = useSharedValue(0);
  useAnimatedReaction(
    () => [x.get(), y.get()],
    ([currentX, currentY], previous) => {
      if (
        previous &&
        Math.hypot(currentX - previous[0], currentY - previous[1]) > MOTION_DISTANCE
      ) {
        lastMotionTime.set(Date.now());
      }
    },
  );
  return lastMotionTime;
}

function createGesture({ controls, geometry, isSelecting, onTouchChange, presses, times }) {
  const { touchStartTime, navigationEndTime, lastMotionTime } = times;
  const { handleDragStart, handleSingleTap } = presses;
  const { getCamera, setCamera, animateCamera, startInertia, stopAnimation } = controls;

  function beginNavigation() {
    'worklet';
    navigationEndTime.set(Infinity);
  }

  function beginDrag() {
    'worklet';
    beginNavigation();
    scheduleOnRN(handleDragStart);
  }

  function endNavigation() {
    'worklet';
    navigationEndTime.set(Math.min(navigationEndTime.get(), Date.now()));
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onBegin(() => {
      'worklet';
      touchStartTime.set(Date.now());
      if (Date.now() - lastMotionTime.get() < MOTION_DURATION_MS) {
        beginNavigation();
      }
      stopAnimation();
      scheduleOnRN(onTouchChange, true);
    })
    .onStart(beginDrag)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      setCamera(panCamera(getCamera(), changeX, changeY, geometry));
    })
    .onEnd((event) => {
      'worklet';
      startInertia(event, geometry);
    })
    .onFinalize(() => {
      'worklet';
      endNavigation();
      scheduleOnRN(onTouchChange, false);
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(beginDrag)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      setCamera(zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY }, geometry));
    })
    .onEnd(endNavigation);

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .enabled(!isSelecting)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      navigationEndTime.set(Date.now());
      const camera = getCamera();
      animateCamera(
        camera.cellSize >= CLOSE_UP_CELL_SIZE
          ? getFitCamera(geometry)
          : zoomCamera(camera, DOUBLE_TAP_FACTOR, { x, y }, geometry),
      );
    });

  const singleTap = Gesture.Tap()
    .withTestId('map-single-tap')
    .maxDistance(TAP_DISTANCE)
    .onStart(() => {
      'worklet';
      const hasStoppedMotion = navigationEndTime.get() >= touchStartTime.get();
      if (!hasStoppedMotion) {
        scheduleOnRN(handleSingleTap);
      }
    });

  return Gesture.Simultaneous(pan, pinch, Gesture.Exclusive(doubleTap, singleTap));
}

/**
 * Returns the pan, pinch and tap gestures, which run on the UI thread. They write the shared value
 * `navigationEndTime`: the end of the latest touch that moved or stopped the map, which is Infinity
 * until that touch ends. `presses` is the result of useTilePresses.
 */
export function useMapGestures({
  controls,
  geometry,
  isSelecting,
  navigationEndTime,
  onTouchChange,
  presses,
}) {
  const touchStartTime = useSharedValue(0);
  const lastMotionTime = useLastMotionTime(controls);

  return useMemo(() => {
    const times = { touchStartTime, navigationEndTime, lastMotionTime };
    return createGesture({ controls, geometry, isSelecting, onTouchChange, presses, times });
  }, [
    controls,
    geometry,
    isSelecting,
    onTouchChange,
    presses,
    touchStartTime,
    navigationEndTime,
    lastMotionTime,
  ]);
}
