import path from 'node:path';
import sharp from 'sharp';
import { computeImageFeatures } from '@/algorithms/imageFeatures';
import { SAMPLE_SIZE } from '@/algorithms/perceptualHash';
import { computeHashDistance } from '@/algorithms/similarity';
import { SAMPLE_PHOTOS_DIRECTORY } from '../testing/sampleLibrary';
// Model-labelled: a language model wrote these words from a contact sheet of the photos.
import wordsByPath from './sampleWords.json';

const MAX_HASH_DISTANCE = 8;

let samplesPromise = null;

async function computeHash(input) {
  const image = sharp(input).autoOrient().resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill' });
  return computeImageFeatures(await image.toColourspace('srgb').ensureAlpha().raw().toBuffer())
    .pHash;
}

function loadSamples() {
  return Promise.all(
    Object.entries(wordsByPath).map(async ([samplePath, words]) => ({
      pHash: await computeHash(path.join(SAMPLE_PHOTOS_DIRECTORY, samplePath)),
      words: words.split(' '),
    })),
  );
}

/** Returns the words of the sample photo whose pHash is nearest, or none for any other picture. */
export async function findSampleWords(jpegBytes) {
  samplesPromise ??= loadSamples();
  const pHash = await computeHash(jpegBytes);
  const [nearest] = (await samplesPromise)
    .map((sample) => ({ ...sample, distance: computeHashDistance(sample.pHash, pHash) }))
    .sort((left, right) => left.distance - right.distance);
  return nearest.distance <= MAX_HASH_DISTANCE ? nearest.words : [];
}
