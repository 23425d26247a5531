import { ProgressiveImage, ThumbnailLayer } from './ProgressiveImage';
import { ZoomableView } from './ZoomableView';
import { getFittedSize } from './zoomGeometry';

/**
 * Shows `file` in a frame of `size` with pinch, pan and double tap; a video shows its thumbnail.
 * Images that get the same `zoom`, from useZoom, show the same part of their pictures. The other
 * props are those of ZoomableView and ProgressiveImage.
 */
export function ZoomableImage({ file, size, zoom, onTap, onEdgeSwipe, ...imageProps }) {
  return (
    <ZoomableView file={file} size={size} zoom={zoom} onTap={onTap} onEdgeSwipe={onEdgeSwipe}>
      {file.mediaType === 'video' ? (
        <ThumbnailLayer file={file} />
      ) : (
        <ProgressiveImage
          file={file}
          fittedSize={getFittedSize(file, size)}
          hasDetail={zoom.isZoomed}
          {...imageProps}
        />
      )}
    </ZoomableView>
  );
}
