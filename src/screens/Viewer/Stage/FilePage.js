import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ThumbnailLayer } from '@/components/molecules/ZoomableImage/ProgressiveImage';
import { ZoomableImage } from '@/components/molecules/ZoomableImage/ZoomableImage';
import { ZoomableView } from '@/components/molecules/ZoomableImage/ZoomableView';
import { useShownFile } from '../useShownFile';
import { usePageZoom } from './usePageZoom';
import { VideoPlayer } from './VideoPlayer';

function FilePageView({
  session,
  rowId,
  size,
  heldZoom,
  isCurrent,
  isHdr,
  isOriginalDeferred,
  onEdgeSwipe,
}) {
  const file = useShownFile(session, rowId);
  const zoom = usePageZoom({ session, isCurrent, size, heldZoom });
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
    return (
      <ZoomableImage
        key={file.rowId}
        {...frameProps}
        hasDetail={isCurrent && zoom.isZoomed}
        isHdr={isHdr}
        isOriginalDeferred={isOriginalDeferred}
      />
    );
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
