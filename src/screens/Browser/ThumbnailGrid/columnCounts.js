import { clampNumber } from './gridGeometry';

/** The range of the setting `portraitColumnCount`, which is the count on an upright phone. */
export const COLUMN_COUNT_RANGE = { minimum: 2, maximum: 8 };

const MIN_TABLET_SIZE = 600;

// Layout positions are float32 and Android measures views in 24 bits. The rest is for headers.
const MAX_CONTENT_HEIGHT_PX = 0.85 * 2 ** 24;

function getColumnFactor({ width, height }) {
  if (Math.min(width, height) >= MIN_TABLET_SIZE) {
    return width > height ? 2.25 : 1.5;
  }
  return width > height ? 2 : 1;
}

/** `window` is the result of useWindowDimensions. A very long list gets more columns. */
export function getColumnCount({ portraitColumnCount, window, fileCount }) {
  const minColumnCount = Math.sqrt(
    (fileCount * window.width * window.scale) / MAX_CONTENT_HEIGHT_PX,
  );
  const preferredColumnCount = Math.round(portraitColumnCount * getColumnFactor(window));
  return Math.max(preferredColumnCount, Math.ceil(minColumnCount));
}

/** Returns the `portraitColumnCount` whose tiles are nearest to `scale` times the current ones. */
export function scaleColumnCount(portraitColumnCount, scale) {
  const { minimum, maximum } = COLUMN_COUNT_RANGE;
  return clampNumber(Math.round(portraitColumnCount / scale), minimum, maximum);
}
