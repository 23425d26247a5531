import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppServices } from '@/store/AppContext';
import { FilePage } from './FilePage';
import { styles } from './styles';
import { useHeldZoom } from './usePageZoom';

/** Pages this near the current one show a thumbnail; the rest of the window is empty. */
const RENDER_DISTANCE = 2;
/** Pages this near the current one decode their original. */
const PRELOAD_DISTANCE = 1;

/**
 * Pages through the session's window of files. The session decides the page, except during a
 * user's scroll: pager-view 8 also reports programmatic changes, late and in positions of a window
 * that may have moved since.
 */
function FilePagerView({ session, size, isHdr }) {
  const { Pager } = useAppServices().platformComponents;
  const isMotionReduced = useReducedMotion();
  const { pageRowIds, currentRowId, isPaging, isScrubbing, isZoomed } = session;
  const position = pageRowIds.indexOf(currentRowId);
  const heldZoom = useHeldZoom(session, size);
  const pagerRef = useRef(null);
  const [initialPage] = useState(position);
  const pagerPositionRef = useRef(position);

  useLayoutEffect(() => {
    if (!isPaging && position !== -1 && position !== pagerPositionRef.current) {
      pagerPositionRef.current = position;
      pagerRef.current.setPageWithoutAnimation(position);
    }
  }, [position, isPaging]);

  useEffect(() => () => session.update({ isPaging: false }), [session]);

  function handleScrollStateChanged({ nativeEvent: { pageScrollState } }) {
    if (pageScrollState !== 'settling') {
      session.update({ isPaging: pageScrollState === 'dragging' });
    }
  }

  // Both phones send a last scroll event before 'idle'; iOS can send onPageSelected after it.
  function handleScroll({ nativeEvent }) {
    const nearestPosition = Math.round(nativeEvent.position + nativeEvent.offset);
    const rowId = session.pageRowIds[nearestPosition];
    if (session.isPaging && rowId !== undefined && nearestPosition !== pagerPositionRef.current) {
      pagerPositionRef.current = nearestPosition;
      session.selectFile(rowId);
    }
  }

  // Android chooses a page by itself after its children were replaced.
  function handlePageSelected({ nativeEvent }) {
    if (!session.isPaging && nativeEvent.position !== pagerPositionRef.current) {
      pagerRef.current.setPageWithoutAnimation(pagerPositionRef.current);
    }
  }

  const turnPage = useCallback(
    (step) => {
      const newPosition = pagerPositionRef.current + step;
      const rowId = session.pageRowIds[newPosition];
      if (rowId === undefined) {
        return;
      }
      if (!isMotionReduced) {
        pagerPositionRef.current = newPosition;
        pagerRef.current.setPage(newPosition);
      }
      session.selectFile(rowId);
    },
    [session, isMotionReduced],
  );

  return (
    <Pager
      ref={pagerRef}
      initialPage={initialPage}
      // A zoomed page pans instead, and turns the page itself at the image's edge.
      scrollEnabled={!isZoomed}
      offscreenPageLimit={PRELOAD_DISTANCE}
      overdrag
      onPageScroll={handleScroll}
      onPageScrollStateChanged={handleScrollStateChanged}
      onPageSelected={handlePageSelected}
      style={styles.pager}
    >
      {pageRowIds.map((rowId, pagePosition) => {
        const distance = Math.abs(pagePosition - position);
        return (
          <View key={rowId} collapsable={false} style={styles.page}>
            {distance <= RENDER_DISTANCE && (
              <FilePage
                session={session}
                rowId={rowId}
                size={size}
                heldZoom={heldZoom}
                isCurrent={distance === 0}
                isHdr={isHdr && distance === 0}
                isOriginalDeferred={isScrubbing || distance > PRELOAD_DISTANCE}
                onEdgeSwipe={turnPage}
              />
            )}
          </View>
        );
      })}
    </Pager>
  );
}

export const FilePager = observer(FilePagerView);
