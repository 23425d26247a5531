import { useCallback, useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFillCamera } from './camera';
import { getTileWindow, listTiles, MAX_TILE_COUNT } from './tileWindow';

/** The previous level covers the new one while its images load, then fades out. */
export const FADE_DELAY_MS = 120;
export const FADE_DURATION_MS = 160;

const getLevelKey = ({ span, layoutSize }) => `${span}:${layoutSize}`;

function createLayer(layout, tileWindow, tileLimit) {
  const { span, layoutSize } = tileWindow;
  const tiles = listTiles(layout, tileWindow).slice(0, tileLimit);
  return { key: getLevelKey(tileWindow), span, layoutSize, tiles };
}

/**
 * Returns the layers to mount, bottom first: the current level and, briefly after a zoom, the
 * outgoing one. The UI thread reports the camera only when another tile comes into view.
 */
export function useTileLayers({ layout, geometry, controls }) {
  const [{ current, outgoing }, setWindows] = useState(() => ({
    current: getTileWindow(getFillCamera(geometry), geometry),
    outgoing: null,
  }));

  const showWindow = useCallback((tileWindow) => {
    setWindows((windows) => {
      const isSameLevel = getLevelKey(windows.current) === getLevelKey(tileWindow);
      const previous = isSameLevel ? windows.outgoing : { ...windows.current, margin: 0 };
      return { current: tileWindow, outgoing: previous };
    });
  }, []);

  const { cellSize, x, y } = controls;
  useAnimatedReaction(
    () => getTileWindow({ cellSize: cellSize.get(), x: x.get(), y: y.get() }, geometry),
    (tileWindow, previous) => {
      if (!previous || Object.keys(tileWindow).some((key) => tileWindow[key] !== previous[key])) {
        scheduleOnRN(showWindow, tileWindow);
      }
    },
  );

  useEffect(() => {
    if (!outgoing) {
      return undefined;
    }
    const dropOutgoing = () => setWindows((windows) => ({ ...windows, outgoing: null }));
    const timer = setTimeout(dropOutgoing, FADE_DELAY_MS + FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outgoing]);

  const currentLayer = createLayer(layout, current, MAX_TILE_COUNT);
  if (!outgoing) {
    return [currentLayer];
  }
  const outgoingLayer = createLayer(layout, outgoing, MAX_TILE_COUNT - currentLayer.tiles.length);
  return [currentLayer, { ...outgoingLayer, isOutgoing: true }];
}
