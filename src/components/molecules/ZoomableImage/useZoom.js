import { useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * The zoom of one ZoomableImage, or of several that move together. `isZoomed` is React state that
 * changes when a gesture starts or ends; `transform` holds the values of the UI thread.
 */
export function useZoom() {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  const controls = useMemo(() => {
    function resetZoom() {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
      setIsZoomed(false);
    }

    /** Jumps to the `transform` of another zoom, which is zoomed. */
    function copyTransform(transform) {
      scale.set(transform.scale.get());
      offsetX.set(transform.offsetX.get());
      offsetY.set(transform.offsetY.get());
      setIsZoomed(true);
    }
    return { transform: { scale, offsetX, offsetY }, setIsZoomed, resetZoom, copyTransform };
  }, [scale, offsetX, offsetY]);

  return { ...controls, isZoomed };
}
