import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef } from 'react';
import { ThumbnailLayer } from '@/components/molecules/ZoomableImage/ProgressiveImage';
import { useAppServices } from '@/store/AppContext';
import { useViewableUri } from '@/store/queries/useViewableUri';
import { styles } from './styles';

const PROGRESS_INTERVAL_MS = 100;

/** Fills its parent with the video of `file`. Playback starts or pauses as `shouldPlay` changes. */
function VideoPlayerView({ file, session, shouldPlay }) {
  const { playback } = session;
  const { Video } = useAppServices().platformComponents;
  const { uri, error, reportDecodeFailure } = useViewableUri(file);
  const source = useMemo(() => ({ uri }), [uri]);
  const hasFailed = Boolean(error);
  const playerRef = useRef(null);

  useEffect(() => {
    playback.attachPlayer((positionSec) => playerRef.current?.seek(positionSec));
  }, [playback]);

  useEffect(() => {
    if (!shouldPlay || hasFailed) {
      playback.pause();
      return undefined;
    }
    playback.play();
    return playback.pause;
  }, [playback, shouldPlay, hasFailed]);

  // Android pauses its player when another app takes the audio focus.
  function handleAudioFocusChanged({ hasAudioFocus }) {
    if (!hasAudioFocus) {
      session.suspendPlayback();
    }
  }

  return (
    <>
      <ThumbnailLayer file={file} hasFailed={hasFailed} />
      {uri && (
        <Video
          ref={playerRef}
          source={source}
          paused={!playback.isPlayingForward}
          rate={playback.playerRate}
          repeat={playback.isLooping}
          resizeMode="contain"
          // A video starts by itself when it is swiped to, so a silenced phone stays silent.
          ignoreSilentSwitch="obey"
          // The Viewer holds its own wake lock. Android would keep this one while paused.
          preventsDisplaySleepDuringVideoPlayback={false}
          progressUpdateInterval={PROGRESS_INTERVAL_MS}
          onLoad={playback.handleLoad}
          onProgress={playback.handleProgress}
          onSeek={playback.handleSeek}
          onBuffer={playback.handleBuffer}
          onEnd={playback.handleEnd}
          onAudioBecomingNoisy={() => session.suspendPlayback()}
          onAudioFocusChanged={handleAudioFocusChanged}
          onError={reportDecodeFailure}
          style={styles.fill}
        />
      )}
    </>
  );
}

export const VideoPlayer = observer(VideoPlayerView);
