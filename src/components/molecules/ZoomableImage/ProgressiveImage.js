import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useAppServices } from '@/store/AppContext';
import { useViewableUri } from '@/store/queries/useViewableUri';
import { styles } from './styles';
import { getDetailScale } from './zoomGeometry';

/** A second decode is not worth its memory below this gain in sharpness. */
const MIN_DETAIL_SCALE = 1.2;
/** The thumbnail would show through these. Under others it stays, and covers any later decode. */
const TRANSPARENT_FORMATS = ['png', 'gif', 'webp', 'tiff'];
const PLACEHOLDER_SIZE = 64;

const LAYER_PROPS = {
  contentFit: 'contain',
  draggable: false,
  accessibilityLabel: '',
  style: styles.layer,
};

function getPlaceholderIconName({ mediaType, isUndecodable }, hasFailed) {
  if (hasFailed && !isUndecodable) {
    return 'image-broken-variant';
  }
  return mediaType === 'video' ? 'file-video-outline' : 'file-image-outline';
}

function Placeholder({ file, hasFailed }) {
  const iconName = getPlaceholderIconName(file, hasFailed);
  return (
    <View aria-hidden testID={`placeholder-${file.name}`} style={[styles.layer, styles.frame]}>
      <Icon name={iconName} size={PLACEHOLDER_SIZE} color="secondaryText" />
      <AppText variant="heading" color="secondaryText">
        {file.ext}
      </AppText>
    </View>
  );
}

/**
 * The whole cached thumbnail of `file`, filling its parent; dimmed when the original `hasFailed`.
 * Without a thumbnail, a video or a failed image shows an icon and its extension.
 */
export function ThumbnailLayer({ file, hasFailed = false }) {
  const { appStorage, thumbnails } = useAppServices();
  if (!file.thumbnailName) {
    const hasPlaceholder = hasFailed || file.mediaType === 'video';
    return hasPlaceholder && <Placeholder file={file} hasFailed={hasFailed} />;
  }
  return (
    <Image
      {...LAYER_PROPS}
      testID={`thumbnail-${file.name}`}
      source={{ uri: appStorage.getDisplayUri(thumbnails.getThumbnailUri(file.thumbnailName)) }}
      cachePolicy="memory"
      style={[styles.layer, hasFailed && styles.unavailable]}
    />
  );
}

/**
 * On iOS, SDWebImage 5.21 fits a photo into the view's size before it applies the EXIF orientation
 * (SDImageIOAnimatedCoder.m), so a 3:4 photo that is stored sideways would get 56% of its pixels.
 * This extends the view to a square around the photo, which fits both ways round.
 */
function getSquareStyle({ width, height }) {
  if (Platform.OS !== 'ios' || !width || !height) {
    return null;
  }
  const toInset = (length) => `${50 * (1 - Math.max(width, height) / length)}%`;
  const [horizontal, vertical] = [toInset(width), toInset(height)];
  return {
    position: 'absolute',
    left: horizontal,
    right: horizontal,
    top: vertical,
    bottom: vertical,
  };
}

/** expo-image 57 decodes to the size of its view: always on Android, on iOS with early resizing. */
function OriginalLayer({ file, uri, isHdr, ...imageProps }) {
  return (
    <Image
      {...LAYER_PROPS}
      source={{ uri }}
      style={getSquareStyle(file) ?? styles.layer}
      enforceEarlyResizing
      // The cache key ignores the dynamic range and the file's modification time.
      cachePolicy="none"
      preferHighDynamicRange={isHdr}
      // On iOS this only skips a redraw that drops HDR; Android would decode at full size.
      allowDownscaling={!(isHdr && Platform.OS === 'ios')}
      {...imageProps}
    />
  );
}

/** Lays a view out at `detailScale` times `fittedSize`, for a larger decode, and shrinks it back. */
function getDetailStyle(fittedSize, detailScale) {
  return {
    width: fittedSize.width * detailScale,
    height: fittedSize.height * detailScale,
    transform: [{ scale: 1 / detailScale }],
  };
}

/**
 * Fills a parent of `fittedSize` with the thumbnail of `file`, then with the original decoded at
 * that size. `hasDetail` adds a sharper decode on top. With `isOriginalDeferred` it reads nothing
 * but the thumbnail. `onLoad` reports the first decode of the original.
 */
function ProgressiveImageView({
  file,
  fittedSize,
  hasDetail = false,
  isHdr = false,
  isOriginalDeferred = false,
  onLoad,
}) {
  const { uri, error, reportDecodeFailure } = useViewableUri(file, {
    isEnabled: !isOriginalDeferred,
  });
  const [loadedUri, setLoadedUri] = useState(null);
  const isLoaded = uri !== undefined && uri === loadedUri;
  const detailScale = getDetailScale(file, fittedSize, PixelRatio.get());
  // Two decodes of an animation would run out of step.
  const canAddDetail = detailScale >= MIN_DETAIL_SCALE && file.format !== 'gif';
  const canBeTransparent = TRANSPARENT_FORMATS.includes(file.format);

  function handleLoad() {
    setLoadedUri(uri);
    onLoad?.();
  }

  return (
    <>
      {(!isLoaded || !canBeTransparent) && (
        <ThumbnailLayer file={file} hasFailed={Boolean(error)} />
      )}
      {uri && (
        <OriginalLayer
          testID={`original-${file.name}`}
          file={file}
          uri={uri}
          isHdr={isHdr}
          onLoad={handleLoad}
          onError={reportDecodeFailure}
        />
      )}
      {isLoaded && hasDetail && canAddDetail && (
        <View style={[styles.detailLayer, getDetailStyle(fittedSize, detailScale)]}>
          <OriginalLayer testID={`detail-${file.name}`} file={file} uri={uri} isHdr={isHdr} />
        </View>
      )}
    </>
  );
}

export const ProgressiveImage = observer(ProgressiveImageView);
