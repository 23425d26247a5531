import { useEffect, useMemo, useRef } from 'react';
import { cancelAnimation, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { adaptCamera, getFillCamera, getPanRanges } from './camera';

const ANIMATION_DURATION_MS = 280;

/**
 * Holds the camera in shared values. The methods work on both threads, but an animated style or
 * reaction must read `cellSize`, `x` and `y` itself to be run again when they change.
 */
export function useCamera(geometry) {
  const initialCamera = getFillCamera(geometry);
  const cellSize = useSharedValue(initialCamera.cellSize);
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);

  const controls = useMemo(() => {
    function getCamera() {
      'worklet';
      return { cellSize: cellSize.get(), x: x.get(), y: y.get() };
    }

    function setCamera(camera) {
      'worklet';
      cellSize.set(camera.cellSize);
      x.set(camera.x);
      y.set(camera.y);
    }

    // One timing curve for all three values keeps the focal point of a zoom still.
    function animateCamera(camera) {
      'worklet';
      const timing = { duration: ANIMATION_DURATION_MS };
      cellSize.set(withTiming(camera.cellSize, timing));
      x.set(withTiming(camera.x, timing));
      y.set(withTiming(camera.y, timing));
    }

    function startInertia({ velocityX, velocityY }, currentGeometry) {
      'worklet';
      const { xRange, yRange } = getPanRanges(cellSize.get(), currentGeometry);
      x.set(withDecay({ velocity: velocityX, clamp: xRange }));
      y.set(withDecay({ velocity: velocityY, clamp: yRange }));
    }

    function stopAnimation() {
      'worklet';
      cancelAnimation(cellSize);
      cancelAnimation(x);
      cancelAnimation(y);
    }

    return { cellSize, x, y, getCamera, setCamera, animateCamera, startInertia, stopAnimation };
  }, [cellSize, x, y]);

  const previousGeometry = useRef(geometry);
  useEffect(() => {
    if (previousGeometry.current !== geometry) {
      controls.setCamera(adaptCamera(controls.getCamera(), previousGeometry.current, geometry));
      previousGeometry.current = geometry;
    }
  }, [controls, geometry]);

  return controls;
}
