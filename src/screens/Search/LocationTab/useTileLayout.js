import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRID_GAP } from '@/theme';

const MIN_COLUMN_COUNT = 4;
const MAX_TILE_SIZE = 130;

/** Returns the `width`, `columnCount` and `tileSize` of a grid on `widthShare` of the screen. */
export function useTileLayout(widthShare = 1) {
  const { left, right } = useSafeAreaInsets();
  const width = (useWindowDimensions().width - left - right) * widthShare;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
  // Rounded down, so that rounding to device pixels never wraps the last tile of a row.
  const tileSize = Math.floor(((width - GRID_GAP * (columnCount - 1)) / columnCount) * 10) / 10;
  return { width, columnCount, tileSize };
}
