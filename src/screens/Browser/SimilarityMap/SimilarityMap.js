import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { MapViewport } from './MapViewport';
import { useStyles } from './styles';

/**
 * Shows a map from `layouts.getLayout` and fills its parent. `isSelected(rowId)` may read MobX
 * state, and `onPressFile` and `onLongPressFile` receive a row id. `ref.revealFile(rowId)` brings a
 * file into view and resolves with its tile's rectangle in the window, or null.
 */
export function SimilarityMap({ layout, ref, ...props }) {
  const styles = useStyles();
  const viewportRef = useRef(null);
  const [size, setSize] = useState(null);
  const [isTouched, setIsTouched] = useState(false);

  // A new layout waits until the finger has lifted.
  const [shownLayout, setShownLayout] = useState(layout);
  if (shownLayout !== layout && !isTouched) {
    setShownLayout(layout);
  }

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // Tiles stay still when the selection's action bar takes some of the height.
    const isCoveredByActionBar = props.isSelecting && width === size?.width && height < size.height;
    if (width > 0 && height > 0 && !isCoveredByActionBar) {
      setSize({ width, height });
    }
  }

  // A file that is asked for before the viewport has been measured is revealed afterwards.
  const pendingRowId = useRef(null);
  useEffect(() => {
    if (size && pendingRowId.current !== null) {
      viewportRef.current?.revealFile(pendingRowId.current);
      pendingRowId.current = null;
    }
  }, [size]);

  async function revealFile(rowId) {
    pendingRowId.current = size ? null : rowId;
    return viewportRef.current?.revealFile(rowId) ?? null;
  }
  useImperativeHandle(ref, () => ({ revealFile }));

  return (
    <View testID="map" onLayout={handleLayout} style={styles.container}>
      {size && shownLayout.rowIds.length > 0 && (
        <MapViewport
          ref={viewportRef}
          layout={shownLayout}
          onTouchChange={setIsTouched}
          {...size}
          {...props}
        />
      )}
    </View>
  );
}
