import { useIsFocused } from '@react-navigation/native';
import { autorun } from 'mobx';
import { observer } from 'mobx-react-lite';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, RefreshControl, ScrollView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAppServices } from '@/store/AppContext';
import { useTheme } from '@/theme';
import { getColumnCount } from './columnCounts';
import { FastScroller } from './FastScroller';
import { GridCells } from './GridCells';
import { createGridGeometry } from './gridGeometry';
import { GridViewport } from './GridViewport';
import { ScrollRequestEffect } from './ScrollRequestEffect';
import { useStyles } from './styles';
import { useDragSelection } from './useDragSelection';
import { useGridPinch } from './useGridPinch';
import { useGridScroll } from './useGridScroll';
import { useGridView } from './useGridView';

const MIN_SCREEN_COUNT_FOR_SCROLLER = 2;
const PRIORITY_DELAY_MS = 150;

function useViewport({ browser, listing, view, size, topInset, bottomInset }) {
  const { captionHeight, dateUnit } = view;
  const window = useWindowDimensions();
  const { rowIds } = listing;
  const sections = useMemo(
    () => browser.getSections(listing, dateUnit),
    [browser, listing, dateUnit],
  );
  const tileCount = listing.tileCount ?? rowIds.length;
  const columnCount = getColumnCount({ view, window, tileCount, sectionCount: sections.length });
  const { width } = size;
  const geometry = useMemo(
    () =>
      createGridGeometry({
        listing: { rowIds, sections, dateUnit },
        columnCount,
        width,
        captionHeight,
        topInset,
        bottomInset,
      }),
    [rowIds, sections, dateUnit, columnCount, width, captionHeight, topInset, bottomInset],
  );
  const [viewport] = useState(() => new GridViewport(geometry, size.height));
  useLayoutEffect(
    () => viewport.setGeometry(geometry, size.height),
    [viewport, geometry, size.height],
  );
  return viewport;
}

/** Asks the indexing service to process the visible files first. */
function useIndexingPriority(viewport) {
  const { indexing } = useAppServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    function prioritizeVisibleFiles() {
      const { start, end } = viewport.visibleRange;
      indexing.prioritizeFiles(Array.from(viewport.geometry.rowIds.subarray(start, end)));
    }
    return isFocused ? autorun(prioritizeVisibleFiles, { delay: PRIORITY_DELAY_MS }) : undefined;
  }, [indexing, isFocused, viewport]);
}

/**
 * A virtualized grid of `listing`, which has at least one file. `header` scrolls with it and is
 * `headerHeight` high. `ref.revealFile(rowId)` resolves with the tile's window rectangle, or null.
 */
function ThumbnailGridView({
  ref,
  browser,
  listing,
  size,
  header,
  headerHeight,
  bottomInset,
  refresh,
  highlightedRowId,
  onPressFile,
  onLongPressFile,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const frameRef = useRef(null);
  const scrollRef = useRef(null);
  const [isScrollerHeld, setIsScrollerHeld] = useState(false);
  const { view } = useGridView();
  const viewport = useViewport({
    browser,
    listing,
    view,
    size,
    topInset: headerHeight,
    bottomInset,
  });
  useIndexingPriority(viewport);

  const { dragGesture, isDragging } = useDragSelection({ viewport, selection: browser.selection });
  const { pinchGesture, pinchStyle, isPinching } = useGridPinch({ viewport, scrollRef, size });
  const gesture = useMemo(
    () => Gesture.Race(pinchGesture, dragGesture),
    [pinchGesture, dragGesture],
  );
  const { scrollHandlers, startRequest } = useGridScroll({
    scrollRef,
    viewport,
    isGestureActive: isDragging || isPinching || isScrollerHeld,
    onInteractionChange: useCallback((isActive) => browser.setInteracting(isActive), [browser]),
    onDirectionChange: (isDown) => browser.setScrollingDown(isDown),
  });

  useImperativeHandle(ref, () => ({
    revealFile(rowId) {
      const rectangle = viewport.revealFile(rowId);
      return new Promise((resolve) =>
        frameRef.current.measureInWindow((x, y) =>
          resolve(rectangle && { ...rectangle, x: x + rectangle.x, y: y + rectangle.y }),
        ),
      );
    },
  }));

  const { contentHeight } = viewport.geometry;
  const hasScroller = contentHeight > MIN_SCREEN_COUNT_FOR_SCROLLER * size.height;

  return (
    <View ref={frameRef} collapsable={false} style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, pinchStyle]}>
            <ScrollView
              ref={scrollRef}
              testID="thumbnail-grid"
              scrollEnabled={!isDragging && !isPinching}
              scrollEventThrottle={16}
              showsVerticalScrollIndicator={!hasScroller}
              contentContainerStyle={{ height: contentHeight }}
              refreshControl={
                <RefreshControl
                  refreshing={refresh.isRefreshing}
                  onRefresh={refresh.startRefresh}
                  tintColor={colors.foreground}
                  colors={[colors.onAccent]}
                  progressBackgroundColor={colors.accent}
                />
              }
              {...scrollHandlers}
            >
              {header}
              <GridCells
                browser={browser}
                viewport={viewport}
                highlightedRowId={highlightedRowId}
                onPressFile={onPressFile}
                onLongPressFile={onLongPressFile}
              />
            </ScrollView>
          </Animated.View>
        </View>
      </GestureDetector>
      <ScrollRequestEffect viewport={viewport} onRequest={startRequest} />
      {hasScroller && (
        <FastScroller
          browser={browser}
          viewport={viewport}
          bottomInset={bottomInset}
          isHeld={isScrollerHeld}
          onHeldChange={setIsScrollerHeld}
        />
      )}
    </View>
  );
}

export const ThumbnailGrid = observer(ThumbnailGridView);
