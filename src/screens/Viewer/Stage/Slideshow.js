import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  ProgressiveImage,
  ThumbnailLayer,
} from '@/components/molecules/ZoomableImage/ProgressiveImage';
import { getFittedSize } from '@/components/molecules/ZoomableImage/zoomGeometry';
import { useAppStores } from '@/store/AppContext';
import { useViewableUri } from '@/store/queries/useViewableUri';
import { useFile } from '@/store/useFile';
import { styles } from './styles';
import { VideoPlayer } from './VideoPlayer';

const CROSS_FADE_MS = 500;

/** Shows the next slide after `delayMs`; null holds the current one. */
function useAdvanceTimer(session, delayMs) {
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => session.selectFile(session.getWrappedRowId(1)), delayMs);
    return () => clearTimeout(timer);
  }, [session, delayMs]);
}

function SlideContentView({ session, file, size, isCurrent, isHdr }) {
  const intervalMs = useAppStores().settings.values.slideshowSec * 1000;
  const isVideo = file.mediaType === 'video';
  const { error } = useViewableUri(file, { isEnabled: isCurrent || !isVideo });
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const isPlaying = isCurrent && session.slideshowState === 'playing';
  const fittedSize = getFittedSize(file, size);

  // The interval counts from the moment the picture is there, which a slow share can delay.
  function getDelayMs() {
    if (isImageLoaded || error) {
      return intervalMs;
    }
    return session.playback.hasEnded ? 0 : null;
  }
  useAdvanceTimer(session, isPlaying ? getDelayMs() : null);

  return (
    <View style={fittedSize}>
      {!isVideo && (
        <ProgressiveImage
          file={file}
          fittedSize={fittedSize}
          isHdr={isHdr && isCurrent}
          onLoad={() => setIsImageLoaded(true)}
        />
      )}
      {isVideo && !isCurrent && <ThumbnailLayer file={file} />}
      {isVideo && isCurrent && <VideoPlayer file={file} session={session} shouldPlay={isPlaying} />}
    </View>
  );
}

const SlideContent = observer(SlideContentView);

function Slide({ rowId, isCurrent, ...contentProps }) {
  const file = useFile(rowId);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCurrent ? 1 : 0, { duration: CROSS_FADE_MS }),
  }));

  return (
    <Animated.View style={[styles.page, fadeStyle]}>
      {file && <SlideContent file={file} isCurrent={isCurrent} {...contentProps} />}
    </Animated.View>
  );
}

/** Keeps the previous slide for its fade and the next one for its decode. A touch pauses. */
function SlideshowView({ session, size, isHdr }) {
  const rowIds = new Set([-1, 0, 1].map((step) => session.getWrappedRowId(step)));

  return (
    <View
      testID="slideshow"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => session.suspendPlayback()}
      style={styles.fill}
    >
      {[...rowIds].map((rowId) => (
        <Slide
          key={rowId}
          rowId={rowId}
          isCurrent={rowId === session.currentRowId}
          session={session}
          size={size}
          isHdr={isHdr}
        />
      ))}
    </View>
  );
}

export const Slideshow = observer(SlideshowView);
