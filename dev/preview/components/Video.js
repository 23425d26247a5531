import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

/** react-native-video as a video element. As on the phones, it has no negative rate. */
export function Video({
  ref,
  source,
  paused = false,
  rate = 1,
  repeat = false,
  progressUpdateInterval = 250,
  onLoad,
  onProgress,
  onSeek,
  onEnd,
  onError,
  style,
}) {
  const elementRef = useRef(null);
  const seekTimeRef = useRef(null);
  const emitProgress = useEffectEvent(() =>
    onProgress?.({ currentTime: elementRef.current.currentTime }),
  );
  const handlePlayFailure = useEffectEvent((error) => {
    // A pause or a new source aborts a pending play().
    if (error.name !== 'AbortError') {
      onError?.({ error });
    }
  });

  useImperativeHandle(ref, () => ({
    seek(seekTime) {
      // iOS neither seeks nor reports when the player is already there.
      if (seekTime !== elementRef.current.currentTime) {
        seekTimeRef.current = seekTime;
        elementRef.current.currentTime = seekTime;
      }
    },
  }));

  useEffect(() => {
    if (rate > 0) {
      elementRef.current.playbackRate = rate;
    }
  }, [rate, source.uri]);

  useEffect(() => {
    if (paused) {
      elementRef.current.pause();
      return undefined;
    }
    elementRef.current.play().catch((error) => handlePlayFailure(error));
    const timer = setInterval(() => emitProgress(), progressUpdateInterval);
    return () => clearInterval(timer);
  }, [paused, progressUpdateInterval, source.uri]);

  function handleSeeked({ target }) {
    if (seekTimeRef.current !== null) {
      const seekTime = seekTimeRef.current;
      seekTimeRef.current = null;
      onSeek?.({ currentTime: target.currentTime, seekTime });
    }
  }

  return (
    <View style={style}>
      <video
        ref={elementRef}
        playsInline
        preload="auto"
        src={source.uri}
        loop={repeat}
        style={VIDEO_STYLE}
        onLoadedMetadata={({ target }) =>
          onLoad?.({ duration: target.duration, canPlayFastForward: true })
        }
        onSeeked={handleSeeked}
        onEnded={() => onEnd?.()}
        onError={({ target }) => onError?.({ error: target.error })}
      />
    </View>
  );
}
