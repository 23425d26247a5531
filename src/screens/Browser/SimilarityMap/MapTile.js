import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { NO_COLOR } from '@/algorithms/layout/computeLayout';
import { FileTile } from '@/components/molecules';
import { useFile } from '@/store/useFile';
import { GRID_GAP } from '@/theme';
import { useStyles } from './styles';

const toHexColor = (color) => `#${color.toString(16).padStart(6, '0')}`;

/** One file on the map: its placeholder `color` until it has loaded, and blank once it is gone. */
function MapTileView({ rowId, color, isSelecting, isSelected, onPress, onLongPress, ...frame }) {
  const styles = useStyles();
  const file = useFile(rowId);
  const size = { width: frame.width - GRID_GAP, height: frame.height - GRID_GAP };
  // A change of the selection renders only the tiles whose own value changed.
  const isFileSelected = Boolean(file) && computed(() => isSelected(rowId)).get();
  if (Math.min(size.width, size.height) <= 0) {
    return null;
  }

  return (
    <View style={[styles.tile, frame, isFileSelected && styles.selectedTile]}>
      {file === undefined && color !== NO_COLOR && (
        <View style={[size, { backgroundColor: toHexColor(color) }]} />
      )}
      {file && (
        <FileTile
          rowId={rowId}
          size={Math.min(size.width, size.height)}
          isSelecting={isSelecting}
          isSelected={isFileSelected}
          onPress={onPress}
          onLongPress={onLongPress}
          style={size}
        />
      )}
    </View>
  );
}

export const MapTile = observer(MapTileView);
