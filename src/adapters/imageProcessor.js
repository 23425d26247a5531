import { withErrorCodes } from './codedErrors';

// With an outputPath, the iOS resizer would write under Documents, which is backed up.
const OUTPUT_PATH = null;
const KEEPS_METADATA = false;
const FRAME_QUALITY = 0.9;

// On iOS, expo-video-thumbnails 57 requests a frame with zero tolerance, which fails before the
// first frame starts. For a time past the end it accepts any earlier frame.
const TIME_PAST_END_MS = 7 * 24 * 60 * 60 * 1000;
const IOS_FRAME_TIMES_MS = [0, 200, 1000, TIME_PAST_END_MS];

// Android's errno, then the write errors of the iOS resizer and of expo-video-thumbnails.
const WRITE_FAILURE_PATTERN = /ENOSPC|No space left|Can't save the image|Writing image data/;

// On Android, expo-video-thumbnails 57 ignores a failed write and returns an empty file, which the
// resizer then rejects as undecodable. So a failure with less free space than this is NO_SPACE.
const MINIMUM_FREE_BYTES = 16 * 1024 * 1024;

const toImage = ({ uri, width, height }) => ({ uri, width, height });

export function createImageProcessor({ platform, imageResizer, videoThumbnails, scopedStorage }) {
  const isIos = platform.OS === 'ios';

  async function getErrorCode(error) {
    const isFull =
      WRITE_FAILURE_PATTERN.test(error.message) ||
      (await scopedStorage.getFreeSpace()) < MINIMUM_FREE_BYTES;
    return isFull ? 'NO_SPACE' : 'DECODE_FAILED';
  }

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

  async function extractFirstAvailableFrame(uri, [time, ...laterTimes]) {
    try {
      return toImage(
        await videoThumbnails.getThumbnailAsync(uri, { time, quality: FRAME_QUALITY }),
      );
    } catch (error) {
      if (laterTimes.length === 0) {
        throw error;
      }
      return extractFirstAvailableFrame(uri, laterTimes);
    }
  }

  return {
    canDecodeTiff: isIos,
    ...withErrorCodes(getErrorCode, {
      resizeImage,
      extractVideoFrame: (uri) => extractFirstAvailableFrame(uri, isIos ? IOS_FRAME_TIMES_MS : [0]),
    }),
  };
}
