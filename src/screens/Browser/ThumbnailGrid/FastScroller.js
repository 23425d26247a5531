import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/atoms';
import { SPACING } from '@/theme';
import { ScrollerLabel } from './ScrollerLabel';
import { HANDLE_HEIGHT, useStyles } from './styles';

const HIDE_DELAY_MS = 2000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.05;

/** Returns true from a change of the offset until HIDE_DELAY_MS after the last one. */
function useIsRecentlyScrolled(viewport) {
  const [isRecentlyScrolled, setIsRecentlyScrolled] = useState(false);
  useEffect(() => {
    let timer;
    const stopReaction = reaction(
      () => viewport.offset,
      () => {
        setIsRecentlyScrolled(true);
        clearTimeout(timer);
        timer = setTimeout(() => setIsRecentlyScrolled(false), HIDE_DELAY_MS);
      },
    );
    return () => {
      stopReaction();
      clearTimeout(timer);
    };
  }, [viewport]);
  return isRecentlyScrolled;
}

/** Returns a function that scrolls to a fraction of the list, at most once a frame. */
function useScrollToFraction(viewport) {
  const frameIdRef = useRef(null);
  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);
  return useCallback(
    (fraction) => {
      cancelAnimationFrame(frameIdRef.current);
      frameIdRef.current = requestAnimationFrame(() =>
        viewport.jumpTo(fraction * viewport.maxOffset),
      );
    },
    [viewport],
  );
}

/**
 * The handle follows the finger on the UI thread. The grid follows through `viewport`, so its
 * tiles are mounted before the scroll view reaches them.
 */
function FastScrollerView({ browser, viewport, bottomInset, isHeld, onHeldChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isShown = useIsRecentlyScrolled(viewport) || isHeld;
  const scrollToFraction = useScrollToFraction(viewport);
  const fraction = useSharedValue(0);
  const startFraction = useSharedValue(0);
  const opacity = useSharedValue(0);
  const travel = Math.max(1, viewport.height - bottomInset - HANDLE_HEIGHT - SPACING.sm);

  useEffect(() => opacity.set(withTiming(isShown ? 1 : 0)), [isShown, opacity]);

  useEffect(() => {
    if (isHeld) {
      return undefined;
    }
    return reaction(
      () => clamp(viewport.offset / Math.max(1, viewport.maxOffset), 0, 1),
      (scrolledFraction) => fraction.set(scrolledFraction),
      { fireImmediately: true },
    );
  }, [fraction, isHeld, viewport]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onStart(() => {
          startFraction.set(fraction.get());
          scheduleOnRN(onHeldChange, true);
        })
        .onUpdate((event) => {
          const newFraction = clamp(startFraction.get() + event.translationY / travel, 0, 1);
          fraction.set(newFraction);
          scheduleOnRN(scrollToFraction, newFraction);
        })
        .onFinalize(() => {
          scheduleOnRN(onHeldChange, false);
        }),
    [fraction, onHeldChange, scrollToFraction, startFraction, travel],
  );

  const positionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: fraction.get() * travel }],
  }));

  function handleAccessibilityAction({ nativeEvent }) {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    viewport.scrollTo(viewport.offset + sign * ACCESSIBILITY_STEP * viewport.maxOffset);
  }

  return (
    <Animated.View style={[styles.scroller, !isShown && styles.untouchable, positionStyle]}>
      {isHeld && (
        <View style={styles.labelFrame}>
          <ScrollerLabel browser={browser} viewport={viewport} />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS gives role="slider" no adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('browser:fastScroller')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          collapsable={false}
          style={styles.handleTarget}
        >
          <View style={styles.handle}>
            <Icon name="unfold-more-horizontal" size={22} color="background" />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

export const FastScroller = observer(FastScrollerView);
