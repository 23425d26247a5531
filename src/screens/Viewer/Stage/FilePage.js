import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ThumbnailLayer } from '@/components/molecules/ZoomableImage/ProgressiveImage';
import { useZoom } from '@/components/molecules/ZoomableImage/useZoom';
import { ZoomableImage } from '@/components/molecules/ZoomableImage/ZoomableImage';
import { ZoomableView } from '@/components/molecules/ZoomableImage/ZoomableView';
import { useFile } from '@/store/useFile';
import { VideoPlayer } from './VideoPlayer';

/** The current page reports its zoom to the session; any other page returns to fit. */
function usePageZoom(session, isCurrent, size) {
  const zoom = useZoom();
  const { isZoomed, resetZoom } = zoom;
  const mustFit = !isCurrent || session.isClosing || session.isInfoOpen;

  useEffect(() => {
    resetZoom();
  }, [mustFit, size, resetZoom]);

  useEffect(() => {
    if (!isCurrent || !isZoomed) {
      return undefined;
    }
    session.update({ isZoomed: true });
    return () => session.update({ isZoomed: false });
  }, [session, isCurrent, isZoomed]);

  return zoom;
}

function FilePageView({ session, rowId, size, isCurrent, isHdr, isOriginalDeferred, onEdgeSwipe }) {
  const file = useFile(rowId);
  const zoom = usePageZoom(session, isCurrent, size);
  const isMotionReduced = useReducedMotion();

  const handleTap = useCallback(
    () =>
      session.update(
        session.isInfoOpen
          ? { isInfoOpen: false }
          : { areControlsShown: !session.areControlsShown },
      ),
    [session],
  );

  if (!file) {
    return null;
  }
  const frameProps = { file, size, zoom, onTap: handleTap, onEdgeSwipe };
  if (file.mediaType === 'image') {
    return <ZoomableImage {...frameProps} isHdr={isHdr} isOriginalDeferred={isOriginalDeferred} />;
  }
  return (
    <ZoomableView {...frameProps}>
      {isCurrent && !isOriginalDeferred ? (
        <VideoPlayer
          file={file}
          session={session}
          shouldPlay={session.canAutoplay && !isMotionReduced}
        />
      ) : (
        <ThumbnailLayer file={file} />
      )}
    </ZoomableView>
  );
}

export const FilePage = observer(FilePageView);
