import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RatingBadge, Thumbnail, Touchable } from '@/components/atoms';
import { useFile } from '@/store/useFile';
import { GRID_GAP, MAX_CONTENT_WIDTH } from '@/theme';
import { STRIP_TILE_SIZE, useStyles } from './styles';

const TILE_PITCH = STRIP_TILE_SIZE + GRID_GAP;
/** The tile at the center grows by this share and pushes its neighbors aside. */
const CENTER_GROWTH = 0.3;
const CENTER_MARGIN = (STRIP_TILE_SIZE * CENTER_GROWTH) / 2 + GRID_GAP;
const TIMING = { duration: 180 };
const PAN_SLOP = 8;

function StripTile({ rowId, index, isCurrent, centerIndex, onPress }) {
  const styles = useStyles();
  const file = useFile(rowId);
  const placementStyle = useAnimatedStyle(() => {
    const distance = index - centerIndex.get();
    return {
      transform: [
        { translateX: distance * TILE_PITCH + clamp(distance, -1, 1) * CENTER_MARGIN },
        { scale: 1 + CENTER_GROWTH * Math.max(0, 1 - Math.abs(distance)) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.stripTile, placementStyle]}>
      <Touchable testID={`strip-${file?.name}`} focusable={false} onPress={onPress}>
        <Thumbnail file={file} style={styles.stripThumbnail}>
          <View style={[styles.stripBadges, isCurrent && styles.stripOutline]}>
            {file && <RatingBadge rating={file.tileRating} />}
          </View>
        </Thumbnail>
      </Touchable>
    </Animated.View>
  );
}

/** Returns the gesture that drags `centerIndex`, with inertia, and shows the file that it passes. */
function useScrubGesture(session, centerIndex) {
  const isScrubbing = useSharedValue(false);
  const lastIndex = session.rowIds.length - 1;
  const commands = useMemo(
    () => ({
      selectIndex: (index) => session.selectIndex(index),
      setScrubbing: (isActive) => session.update({ isScrubbing: isActive }),
    }),
    [session],
  );
  const { selectIndex, setScrubbing } = commands;

  useEffect(() => () => setScrubbing(false), [setScrubbing]);

  useAnimatedReaction(
    () => Math.round(centerIndex.get()),
    (index, previousIndex) => {
      if (isScrubbing.get() && index !== previousIndex) {
        scheduleOnRN(selectIndex, index);
      }
    },
  );

  return useMemo(() => {
    function finishScrubbing() {
      'worklet';
      isScrubbing.set(false);
      scheduleOnRN(selectIndex, Math.round(centerIndex.get()));
      scheduleOnRN(setScrubbing, false);
    }

    return Gesture.Pan()
      .activeOffsetX([-PAN_SLOP, PAN_SLOP])
      .onBegin(() => {
        'worklet';
        if (isScrubbing.get()) {
          cancelAnimation(centerIndex);
        }
      })
      .onStart(() => {
        'worklet';
        isScrubbing.set(true);
        scheduleOnRN(setScrubbing, true);
      })
      .onChange(({ changeX }) => {
        'worklet';
        centerIndex.set(clamp(centerIndex.get() - changeX / TILE_PITCH, 0, lastIndex));
      })
      .onFinalize(({ velocityX }, isCompleted) => {
        'worklet';
        if (isCompleted) {
          const decay = {
            velocity: -velocityX,
            velocityFactor: 1 / TILE_PITCH,
            deceleration: 0.995,
            clamp: [0, lastIndex],
          };
          centerIndex.set(withDecay(decay, (isFinished) => isFinished && finishScrubbing()));
        } else if (isScrubbing.get()) {
          finishScrubbing();
        }
      });
  }, [centerIndex, isScrubbing, lastIndex, selectIndex, setScrubbing]);
}

/**
 * The neighbors of the current file. It places only the visible tiles, by their distance from the
 * center, since a scroll view of 100,000 tiles is wider than 32-bit layout positions allow. Screen
 * readers page on the photo instead.
 */
function ThumbnailStripView({ session, maxWidth }) {
  const styles = useStyles();
  const { index, rowIds, isScrubbing } = session;
  const centerIndex = useSharedValue(index);
  const scrubGesture = useScrubGesture(session, centerIndex);
  const sideCount = Math.ceil(Math.min(maxWidth, MAX_CONTENT_WIDTH) / 2 / TILE_PITCH) + 1;
  const firstIndex = Math.max(0, index - sideCount);

  useLayoutEffect(() => {
    if (!isScrubbing) {
      const isNear = Math.abs(index - centerIndex.get()) <= sideCount;
      centerIndex.set(isNear ? withTiming(index, TIMING) : index);
    }
  }, [centerIndex, index, isScrubbing, sideCount]);

  return (
    <GestureDetector gesture={scrubGesture}>
      <View aria-hidden collapsable={false} testID="thumbnail-strip" style={styles.strip}>
        {Array.from(rowIds.slice(firstIndex, index + sideCount + 1), (rowId, offset) => (
          <StripTile
            key={rowId}
            rowId={rowId}
            index={firstIndex + offset}
            isCurrent={firstIndex + offset === index}
            centerIndex={centerIndex}
            onPress={() => session.selectFile(rowId)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

export const ThumbnailStrip = observer(ThumbnailStripView);
