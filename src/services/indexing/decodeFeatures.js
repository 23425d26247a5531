import UPNG from 'upng-js';
import { computeImageFeatures } from '@/algorithms/imageFeatures';

/** Returns the image features of a 32×32 PNG. */
export function decodeFeatures(pngBytes) {
  const [pixelBuffer] = UPNG.toRGBA8(UPNG.decode(pngBytes));
  return computeImageFeatures(new Uint8Array(pixelBuffer));
}
