import { withErrorCodes } from './codedErrors';

// With an outputPath, the iOS resizer would write under Documents, which is backed up.
const OUTPUT_PATH = null;
const KEEPS_METADATA = false;
const FRAME_QUALITY = 0.9;

const toImage = ({ uri, width, height }) => ({ uri, width, height });

export function createImageProcessor({ platform, imageResizer, videoThumbnails }) {
  async function resizeImage({ uri, width, height, mode, format, quality = 100, rotation = 0 }) {
    const image = await imageResizer.createResizedImage(
      uri,
      width,
      height,
      format.toUpperCase(),
      quality,
      rotation,
      OUTPUT_PATH,
      KEEPS_METADATA,
      { mode, onlyScaleDown: mode === 'contain' },
    );
    return toImage(image);
  }

  async function extractVideoFrame(uri) {
    return toImage(
      await videoThumbnails.getThumbnailAsync(uri, { time: 0, quality: FRAME_QUALITY }),
    );
  }

  return {
    canDecodeTiff: platform.OS === 'ios',
    ...withErrorCodes(() => 'DECODE_FAILED', { resizeImage, extractVideoFrame }),
  };
}
