import { toUnitVector } from '@/algorithms/vectors';
import {
  countPromptCharacters,
  EMBEDDING_IMAGE_SIZE,
  EMBEDDING_TIMEOUT_MS,
  MAX_PROMPT_LENGTH,
} from '@/core/embeddingProtocol';
import { CodedError } from '@/core/errors';
import { readResizedImage } from '@/services/readResizedImage';
import { removeJpegMetadata } from './removeJpegMetadata';

const JPEG_QUALITY = 85;

/** The only caller of the embeddingService port, and so the only way that data leaves the device. */
export function createEmbedder({
  appStorage,
  embeddingService,
  imageProcessor,
  scheduler,
  settings,
}) {
  function isEnabled() {
    return embeddingService.endpoint !== null && settings.getSettings().aiEnabled;
  }

  async function requestVector(sendRequest) {
    if (!isEnabled()) {
      throw new CodedError('AI_DISABLED', 'aiEnabled is false or the build has no endpoint');
    }
    const controller = new AbortController();
    try {
      const request = sendRequest({ signal: controller.signal });
      return toUnitVector(await scheduler.withTimeout(request, EMBEDDING_TIMEOUT_MS));
    } catch (cause) {
      controller.abort();
      throw new CodedError('EMBEDDING_UNAVAILABLE', cause.message, { cause });
    }
  }

  async function renderJpeg(uri) {
    const options = {
      uri,
      width: EMBEDDING_IMAGE_SIZE,
      height: EMBEDDING_IMAGE_SIZE,
      mode: 'contain',
      format: 'jpeg',
      quality: JPEG_QUALITY,
    };
    return removeJpegMetadata(await readResizedImage({ appStorage, imageProcessor }, options));
  }

  /** Resolves with the unit vector of `prompt`. */
  async function embedText(prompt) {
    const length = countPromptCharacters(prompt);
    if (length < 1 || length > MAX_PROMPT_LENGTH) {
      throw new RangeError(
        `prompt must have 1 to ${MAX_PROMPT_LENGTH} characters, received ${length}`,
      );
    }
    return requestVector((options) => embeddingService.embedText(prompt.trim(), options));
  }

  /** Resolves with the unit vector of the thumbnail at `uri`. */
  async function embedImage(uri) {
    const jpegBytes = await renderJpeg(uri);
    return requestVector((options) => embeddingService.embedImage(jpegBytes, options));
  }

  return { isEnabled, embedText, embedImage };
}
