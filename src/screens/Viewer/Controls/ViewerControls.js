import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '@/components/hooks';
import { BottomBar } from './BottomBar';
import { FileStatus } from './FileStatus';
import { LastTagChip } from './LastTagChip';
import { PairSwitch } from './PairSwitch';
import { useStyles } from './styles';
import { TopBar } from './TopBar';
import { useViewerActions } from './useViewerActions';

const FADE_MS = 180;
/** The controls are gone once the backdrop has faded by this much. */
const BACKDROP_FADE_RANGE = 0.25;

/** Everything that lies over the photo. It fades with a tap, a swipe down and the info sheet. */
function ViewerControlsView({ session, file, motion, hdr, onBack }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const actions = useViewerActions(session, file);
  const { backdropOpacity, screenSize } = motion;
  const isShown = session.areControlsShown && !session.isInfoOpen && !session.isClosing;
  const isSlideshow = session.slideshowState !== 'stopped';
  const shownFraction = useSharedValue(1);

  useEffect(() => {
    shownFraction.set(withTiming(isShown ? 1 : 0, { duration: FADE_MS }));
  }, [shownFraction, isShown]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity:
      shownFraction.get() * Math.max(0, 1 - (1 - backdropOpacity.get()) / BACKDROP_FADE_RANGE),
  }));

  const [lowerHeight, setLowerHeight] = useState(null);
  useToastClearance(isShown ? lowerHeight : null);

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View aria-hidden={!isShown} style={[styles.overlay, !isShown && styles.hidden]}>
      <Animated.View style={[sideInsets, { paddingTop: insets.top }, fadeStyle]}>
        <View style={styles.barBackground} />
        <TopBar session={session} file={file} hdr={hdr} actions={actions} onBack={onBack} />
      </Animated.View>
      <View style={[styles.middle, sideInsets, !isShown && styles.hidden]}>
        <Animated.View style={[styles.status, fadeStyle]}>
          {!session.isScrubbing && <FileStatus key={file.rowId} file={file} />}
        </Animated.View>
      </View>
      <View
        onLayout={({ nativeEvent }) => setLowerHeight(nativeEvent.layout.height)}
        style={[styles.lowerControls, !isShown && styles.hidden]}
      >
        {!isSlideshow && (
          <Animated.View style={[styles.lowerControls, sideInsets, fadeStyle]}>
            <View style={styles.chipRow}>
              <LastTagChip file={file} />
              <PairSwitch session={session} file={file} />
            </View>
          </Animated.View>
        )}
        <Animated.View style={[sideInsets, { paddingBottom: insets.bottom }, fadeStyle]}>
          <View style={styles.barBackground} />
          <BottomBar session={session} file={file} actions={actions} screenSize={screenSize} />
        </Animated.View>
      </View>
    </View>
  );
}

export const ViewerControls = observer(ViewerControlsView);
