import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampOffset,
  dampOvershoot,
  getMaxOffset,
  OVERSHOOT_RATIO,
  scaleOffset,
  toOffset,
} from './zoomGeometry';

const TAP_SLOP = 10;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_DELAY_MS = 250;
/** A pinch that ends below this scale returns to fit. */
const MIN_ZOOMED_SCALE = 1.02;
const EDGE_TOLERANCE = 2;
const EDGE_SWIPE_DISTANCE = 70;

// `context` holds the shared values `scale`, `offsetX`, `offsetY`, `pinchState` and `panState` (each
// state is null while its gesture is idle), `xAxis`, `yAxis`, `maxScale`, `doubleTapScale` and
// `setIsZoomed`.

/** Animates to `targetScale` about the frame's point `x`, `y`, and ends inside the edges. */
function animateZoom(context, targetScale, x, y) {
  'worklet';
  const { scale, offsetX, offsetY, xAxis, yAxis } = context;
  const scaleChange = targetScale / scale.get();
  const targetX = scaleOffset(offsetX.get(), toOffset(xAxis, x), scaleChange);
  const targetY = scaleOffset(offsetY.get(), toOffset(yAxis, y), scaleChange);
  scale.set(withTiming(targetScale));
  offsetX.set(withTiming(clampOffset(xAxis, targetX, targetScale)));
  offsetY.set(withTiming(clampOffset(yAxis, targetY, targetScale)));
  scheduleOnRN(context.setIsZoomed, targetScale > 1);
}

function toPinchState(startScale, { numberOfPointers, focalX, focalY }) {
  'worklet';
  return { startScale, pointerCount: numberOfPointers, focalX, focalY };
}

export function createPinchGesture(context) {
  const { scale, offsetX, offsetY, pinchState, panState, xAxis, yAxis, maxScale, setIsZoomed } =
    context;
  return Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onStart((event) => {
      'worklet';
      panState.set(null);
      pinchState.set(toPinchState(scale.get(), event));
      scheduleOnRN(setIsZoomed, true);
    })
    .onUpdate((event) => {
      'worklet';
      const { startScale, pointerCount, focalX, focalY } = pinchState.get();
      pinchState.set(toPinchState(startScale, event));
      // The focal point jumps when a finger lifts or lands.
      if (event.numberOfPointers !== pointerCount) {
        return;
      }
      const newScale = dampOvershoot(startScale * event.scale, 1, maxScale);
      const scaleChange = newScale / scale.get();
      offsetX.set(
        scaleOffset(offsetX.get(), toOffset(xAxis, focalX), scaleChange) +
          (event.focalX - focalX) / xAxis.fittedLength,
      );
      offsetY.set(
        scaleOffset(offsetY.get(), toOffset(yAxis, focalY), scaleChange) +
          (event.focalY - focalY) / yAxis.fittedLength,
      );
      scale.set(newScale);
    })
    .onEnd(() => {
      'worklet';
      const { focalX, focalY } = pinchState.get();
      const targetScale = scale.get() < MIN_ZOOMED_SCALE ? 1 : clamp(scale.get(), 1, maxScale);
      pinchState.set(null);
      animateZoom(context, targetScale, focalX, focalY);
    });
}

function dragAxis(offset, axis, scale, distance) {
  'worklet';
  const isPastEdge = Math.abs(offset.get()) >= getMaxOffset(axis, scale);
  const ratio = isPastEdge && distance * offset.get() >= 0 ? OVERSHOOT_RATIO : 1;
  offset.set(offset.get() + (distance * ratio) / axis.fittedLength);
}

function releaseAxis(offset, axis, scale, velocity) {
  'worklet';
  const maxOffset = getMaxOffset(axis, scale);
  offset.set(
    Math.abs(offset.get()) >= maxOffset
      ? withTiming(clampOffset(axis, offset.get(), scale))
      : withDecay({
          velocity,
          velocityFactor: 1 / axis.fittedLength,
          clamp: [-maxOffset, maxOffset],
        }),
  );
}

/** Returns 1 for a swipe that started at the right edge and left it, -1 for the left edge, or 0. */
function getEdgeSwipeStep({ xAxis, scale }, startOffsetX, { translationX, translationY }) {
  'worklet';
  const direction = Math.sign(translationX);
  const distanceToEdge =
    (getMaxOffset(xAxis, scale.get()) - direction * startOffsetX) * xAxis.fittedLength;
  const isSwipe = Math.abs(translationX) > Math.max(EDGE_SWIPE_DISTANCE, Math.abs(translationY));
  return isSwipe && distanceToEdge <= EDGE_TOLERANCE ? -direction : 0;
}

export function createPanGesture(context, onEdgeSwipe) {
  const { scale, offsetX, offsetY, pinchState, panState, xAxis, yAxis } = context;
  return Gesture.Pan()
    .withTestId('zoom-pan')
    .onStart(() => {
      'worklet';
      if (pinchState.get() === null) {
        cancelAnimation(offsetX);
        cancelAnimation(offsetY);
        panState.set({ startOffsetX: offsetX.get() });
      }
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      if (panState.get() !== null) {
        dragAxis(offsetX, xAxis, scale.get(), changeX);
        dragAxis(offsetY, yAxis, scale.get(), changeY);
      }
    })
    .onEnd((event) => {
      'worklet';
      if (panState.get() === null) {
        return;
      }
      const step = getEdgeSwipeStep(context, panState.get().startOffsetX, event);
      panState.set(null);
      releaseAxis(offsetX, xAxis, scale.get(), event.velocityX);
      releaseAxis(offsetY, yAxis, scale.get(), event.velocityY);
      if (step !== 0 && onEdgeSwipe) {
        scheduleOnRN(onEdgeSwipe, step);
      }
    });
}

/** A single tap waits until it cannot become a double tap. */
export function createTapGestures(context, onTap) {
  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      const isZoomed = context.scale.get() >= MIN_ZOOMED_SCALE;
      animateZoom(context, isZoomed ? 1 : context.doubleTapScale, x, y);
    });
  const singleTap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(() => {
      'worklet';
      if (onTap) {
        scheduleOnRN(onTap);
      }
    });
  return Gesture.Exclusive(doubleTap, singleTap);
}
