import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACING } from '@/theme';
import { useFloatingButtonsBottom, useFloatingButtonsHeight } from '../FloatingButtons';
import { getFillCamera, getFitCellSize } from './camera';
import { MapAccessibilityControl } from './MapAccessibilityControl';
import { hasRoomForHint, MapHint } from './MapHint';
import { MosaicBackdrop } from './Mosaic';
import { Overview } from './Overview';
import { planReveal } from './planReveal';
import { useStyles } from './styles';
import { TileLayer } from './TileLayer';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';
import { useMosaicUri } from './useMosaicUri';
import { useTileLayers } from './useTileLayers';
import { useTilePresses } from './useTilePresses';

const ZOOMED_RATIO = 1.05;
/** From this width on, the overview fits beside the floating buttons. */
const MIN_WIDTH_FOR_ONE_ROW = 520;

/** Files that were removed after the layout was computed leave empty cells among the others. */
function measureLayout({ rowIds, columnCount }) {
  let fileCount = 0;
  let lastCell = 0;
  for (let cell = 0; cell < rowIds.length; cell += 1) {
    if (rowIds[cell] !== 0) {
      fileCount += 1;
      lastCell = cell;
    }
  }
  const rowCount = Math.floor(lastCell / columnCount) + 1;
  const fullRowCount = Math.max(1, Math.floor((lastCell + 1) / columnCount));
  return { fileCount, columnCount, rowCount, fullRowCount };
}

function useIsZoomed({ cellSize }, geometry) {
  const [isZoomed, setIsZoomed] = useState(
    () => getFillCamera(geometry).cellSize > ZOOMED_RATIO * getFitCellSize(geometry),
  );
  useAnimatedReaction(
    () => cellSize.get() > ZOOMED_RATIO * getFitCellSize(geometry),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  return isZoomed;
}

/** The map in a viewport of known `width` and `height`. */
export function MapViewport({ layout, width, height, isSelected, onTouchChange, ref, ...props }) {
  const { isSelecting } = props;
  const styles = useStyles();
  const viewRef = useRef(null);

  const bottomInset = useFloatingButtonsHeight();
  const buttonsBottom = useFloatingButtonsBottom();
  const overviewBottom = width >= MIN_WIDTH_FOR_ONE_ROW ? buttonsBottom : bottomInset;
  const { fileCount, columnCount, rowCount, fullRowCount } = useMemo(
    () => measureLayout(layout),
    [layout],
  );
  const geometry = useMemo(
    () => ({ width, height, bottomInset, columnCount, rowCount, fullRowCount }),
    [width, height, bottomInset, columnCount, rowCount, fullRowCount],
  );

  const controls = useCamera(geometry);
  const isZoomed = useIsZoomed(controls, geometry);
  const layers = useTileLayers({ layout, geometry, controls });
  const [{ span }] = layers;
  // Either the hint or the overview says that only some of the files are shown.
  const hasOverview = isZoomed || (span > 1 && !hasRoomForHint(geometry));
  const mosaicUri = useMosaicUri(layout);
  const navigationEndTime = useSharedValue(-1);
  const presses = useTilePresses({ navigationEndTime, ...props });
  const gesture = useMapGestures({
    controls,
    geometry,
    isSelecting,
    navigationEndTime,
    onTouchChange,
    presses,
  });

  async function revealFile(rowId) {
    const plan = planReveal({ layout, rowId, camera: controls.getCamera(), geometry });
    if (!plan) {
      return null;
    }
    const { camera, rectangle } = plan;
    controls.setCamera(camera);
    return new Promise((resolve) =>
      viewRef.current.measureInWindow((left, top) =>
        resolve({ ...rectangle, x: left + rectangle.x, y: top + rectangle.y }),
      ),
    );
  }
  useImperativeHandle(ref, () => ({ revealFile }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={viewRef}
          collapsable={false}
          testID="map-viewport"
          onStartShouldSetResponderCapture={presses.handleTouchStart}
          style={styles.viewport}
        >
          <MapAccessibilityControl
            geometry={geometry}
            controls={controls}
            fileCount={fileCount}
            span={span}
          />
          {mosaicUri && <MosaicBackdrop uri={mosaicUri} geometry={geometry} controls={controls} />}
          {layers.map((layer) => (
            <TileLayer
              key={layer.key}
              layer={layer}
              layout={layout}
              geometry={geometry}
              controls={controls}
              tileProps={{ isSelecting, isSelected, ...presses.tileHandlers }}
            />
          ))}
          {!isZoomed && <MapHint geometry={geometry} fileCount={fileCount} />}
        </View>
      </GestureDetector>
      {hasOverview && (
        <Overview
          mosaicUri={mosaicUri}
          geometry={geometry}
          controls={controls}
          span={span}
          bottom={isSelecting ? SPACING.lg : overviewBottom}
        />
      )}
    </>
  );
}
