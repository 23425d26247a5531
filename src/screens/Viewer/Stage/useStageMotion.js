import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useToast } from '@/components/hooks';
import { getFittedSize } from '@/components/molecules/ZoomableImage/zoomGeometry';
import { getDismissFraction, getInfoPlacement, getStagePlacement } from './stageGeometry';

const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const TILE_TIMEOUT_MS = 100;
const SWIPE_SLOP = 10;
const SWIPE_DISTANCE = 90;
/** A swipe's distance is extended by its velocity times this duration. */
const SWIPE_PROJECTION_SEC = 0.15;
const UPWARD_DRAG_RATIO = 0.4;

/** Resolves with the rectangle of the current file's tile, or null if none is found in time. */
function findTile({ revealFile, currentRowId }) {
  if (!revealFile) {
    return Promise.resolve(null);
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), TILE_TIMEOUT_MS);
    Promise.resolve(revealFile(currentRowId))
      .then((tile) => resolve(tile ?? null), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Opens the Viewer from the file's tile. `closeViewer` returns to it, then calls `onClosed`. */
function useTileTransition(session, onClosed) {
  const { showError } = useToast();
  const openFraction = useSharedValue(0);
  const tile = useSharedValue(null);

  const revealTile = useCallback(
    () => findTile(session).then((rectangle) => tile.set(rectangle), showError),
    [session, tile, showError],
  );

  useEffect(() => {
    revealTile().then(() => {
      if (!session.isClosing) {
        openFraction.set(withTiming(1, TIMING));
      }
    });
  }, [session, revealTile, openFraction]);

  const closeViewer = useCallback(async () => {
    if (session.isClosing) {
      return;
    }
    session.update({ isClosing: true });
    session.suspendPlayback();
    await revealTile();
    openFraction.set(
      withTiming(0, TIMING, (isFinished) => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(onClosed);
        }
      }),
    );
  }, [session, revealTile, openFraction, onClosed]);

  return { openFraction, tile, revealTile, closeViewer };
}

/** A swipe down closes the info sheet or else the Viewer; a swipe up opens the info sheet. */
function useVerticalSwipe(session, { revealTile, closeViewer }) {
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  const { isInfoOpen, isZoomed, isClosing, slideshowState } = session;
  const isEnabled = !isZoomed && !isClosing && slideshowState === 'stopped';

  const swipeGesture = useMemo(() => {
    const setInfoOpen = (isOpen) => session.setInfoOpen(isOpen);
    return Gesture.Pan()
      .withTestId('viewer-swipe')
      .enabled(isEnabled)
      .maxPointers(1)
      .activeOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
      .failOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
      .onStart(() => {
        'worklet';
        // The grid scrolls to the tile while the backdrop is still opaque.
        scheduleOnRN(revealTile);
      })
      .onUpdate(({ translationX, translationY }) => {
        'worklet';
        if (!isInfoOpen) {
          dragX.set(translationY > 0 ? translationX : 0);
          dragY.set(translationY > 0 ? translationY : translationY * UPWARD_DRAG_RATIO);
        }
      })
      .onEnd(({ translationY, velocityY }, isCompleted) => {
        'worklet';
        const distance = translationY + velocityY * SWIPE_PROJECTION_SEC;
        const isSwipe =
          isCompleted && Math.abs(distance) > SWIPE_DISTANCE && distance * translationY > 0;
        if (isSwipe && distance > 0 && !isInfoOpen) {
          scheduleOnRN(closeViewer);
          return;
        }
        if (isSwipe) {
          scheduleOnRN(setInfoOpen, distance < 0);
        }
        dragX.set(withTiming(0, TIMING));
        dragY.set(withTiming(0, TIMING));
      });
  }, [session, isEnabled, isInfoOpen, dragX, dragY, revealTile, closeViewer]);

  return { dragX, dragY, swipeGesture };
}

/**
 * Moves the whole stage: from and to the tile, with a vertical swipe, and above the info sheet. It
 * uses only transforms, because expo-image decodes again whenever its layout size changes. Call it
 * from a MobX observer.
 */
export function useStageMotion({ session, file, onClosed }) {
  const { width, height } = useSafeAreaFrame();
  const topInset = useSafeAreaInsets().top;
  const transition = useTileTransition(session, onClosed);
  const { openFraction, tile, closeViewer } = transition;
  const { dragX, dragY, swipeGesture } = useVerticalSwipe(session, transition);
  const infoFraction = useSharedValue(0);
  const { isInfoOpen } = session;

  useEffect(() => {
    infoFraction.set(withTiming(isInfoOpen ? 1 : 0, TIMING));
  }, [infoFraction, isInfoOpen]);

  const screenSize = useMemo(() => ({ width, height }), [width, height]);
  const layout = useMemo(() => {
    const fittedSize = getFittedSize(file, screenSize);
    const infoPlacement = getInfoPlacement({ screenSize, fittedSize, topInset });
    return { screenSize, fittedSize, infoPlacement };
  }, [file, screenSize, topInset]);

  const placement = useDerivedValue(() =>
    getStagePlacement(layout, {
      openFraction: openFraction.get(),
      infoFraction: infoFraction.get(),
      dragX: dragX.get(),
      dragY: dragY.get(),
      tile: tile.get(),
    }),
  );
  const backdropOpacity = useDerivedValue(
    () => openFraction.get() * (1 - getDismissFraction(dragY.get(), screenSize)),
  );

  const clipStyle = useAnimatedStyle(() => {
    const { opacity, shiftX, shiftY, clipScaleX, clipScaleY } = placement.get();
    return {
      opacity,
      transform: [
        { translateX: shiftX },
        { translateY: shiftY },
        { scaleX: clipScaleX },
        { scaleY: clipScaleY },
      ],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { contentScale, clipScaleX, clipScaleY } = placement.get();
    return {
      transform: [{ scaleX: contentScale / clipScaleX }, { scaleY: contentScale / clipScaleY }],
    };
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));

  return {
    screenSize,
    swipeGesture,
    clipStyle,
    contentStyle,
    backdropStyle,
    backdropOpacity,
    closeViewer,
  };
}
