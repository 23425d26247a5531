import sharp from 'sharp';
import { createRandom } from '@/algorithms/random';

export function buildNoise(length) {
  const getRandom = createRandom(1);
  return Buffer.from(Uint8Array.from({ length }, () => getRandom() * 256));
}

/** Returns a sharp image that no format compresses well. */
export function buildNoiseImage({ width = 101, height = 75, channels = 3 } = {}) {
  return sharp(buildNoise(width * height * channels), { raw: { width, height, channels } });
}
