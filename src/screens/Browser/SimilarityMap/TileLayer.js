import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MapTile } from './MapTile';
import { useStyles } from './styles';
import { getTileBounds } from './tileWindow';
import { FADE_DELAY_MS, FADE_DURATION_MS } from './useTileLayers';

/** Tiles are grouped in squares of this many a side, so no view is as large as the map. */
const BLOCK_LENGTH = 8;

function groupIntoBlocks(tiles) {
  const blocksByKey = new Map();
  for (const tile of tiles) {
    const column = tile.column - (tile.column % BLOCK_LENGTH);
    const row = tile.row - (tile.row % BLOCK_LENGTH);
    const key = `${column}:${row}`;
    if (!blocksByKey.has(key)) {
      blocksByKey.set(key, { key, column, row, tiles: [] });
    }
    blocksByKey.get(key).tiles.push(tile);
  }
  return [...blocksByKey.values()];
}

/** Follows the camera on the UI thread. Its other props never change while it is mounted. */
function TileBlock({ column, row, span, layoutSize, controls, opacity, children }) {
  const styles = useStyles();
  const { cellSize, x, y } = controls;
  const size = BLOCK_LENGTH * layoutSize;
  const cameraStyle = useAnimatedStyle(() => {
    const tileSize = cellSize.get() * span;
    // A view is scaled about its center.
    const centerX = x.get() + (column + BLOCK_LENGTH / 2) * tileSize;
    const centerY = y.get() + (row + BLOCK_LENGTH / 2) * tileSize;
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: centerX - size / 2 },
        { translateY: centerY - size / 2 },
        { scale: tileSize / layoutSize },
      ],
    };
  });
  return (
    <Animated.View style={[styles.block, { width: size, height: size }, cameraStyle]}>
      {children}
    </Animated.View>
  );
}

/** The tiles of one zoom level. `tileProps` go to every MapTile. */
export function TileLayer({ layer, layout, geometry, controls, tileProps }) {
  const styles = useStyles();
  const { span, layoutSize, tiles, isOutgoing = false } = layer;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      isOutgoing ? withDelay(FADE_DELAY_MS, withTiming(0, { duration: FADE_DURATION_MS })) : 1,
    );
  }, [isOutgoing, opacity]);

  function renderTile(block, { column, row, rowId }) {
    const bounds = getTileBounds({ span, column, row }, geometry);
    return (
      <MapTile
        key={rowId}
        rowId={rowId}
        color={layout.colors[bounds.y * layout.columnCount + bounds.x]}
        left={(column - block.column) * layoutSize}
        top={(row - block.row) * layoutSize}
        width={(bounds.width / span) * layoutSize}
        height={(bounds.height / span) * layoutSize}
        {...tileProps}
      />
    );
  }

  return (
    <View style={[styles.layer, isOutgoing && styles.untouchable]} aria-hidden={isOutgoing}>
      {groupIntoBlocks(tiles).map((block) => (
        <TileBlock
          key={block.key}
          column={block.column}
          row={block.row}
          span={span}
          layoutSize={layoutSize}
          controls={controls}
          opacity={opacity}
        >
          {block.tiles.map((tile) => renderTile(block, tile))}
        </TileBlock>
      ))}
    </View>
  );
}
