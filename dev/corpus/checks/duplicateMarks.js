import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { encodeJpeg } from '../../testing/buildImageVariants';
import { launchDuplicates } from '../../testing/launchDuplicates';

const ORIGINAL_MTIME = new Date('2020-01-01');
const MIN_MARKED_SHARE = 0.95;

/** Each photo gets the next of these: its width is multiplied by `scale`. */
const RECIPES = [
  { scale: 1, quality: 40 },
  { scale: 0.5, quality: 80 },
  { scale: 0.8, quality: 70 },
  { scale: 1, quality: 60 },
  { scale: 0.33, quality: 90 },
  { scale: 0.6, quality: 50 },
  { scale: 1, quality: 75 },
  { scale: 0.66, quality: 85 },
  { scale: 0.25, quality: 80 },
  { scale: 1, quality: 90 },
];
const ENLARGEMENTS = [
  { scale: 1.25, quality: 85 },
  { scale: 1.5, quality: 92 },
  { scale: 2, quality: 80 },
];
const PHOTOS_PER_ENLARGEMENT = 8;

/** Resolves with the Near groups of each photo at `photoPaths` and one copy of it. */
async function findCopyGroups(photoPaths, recipes) {
  const files = {};
  const mtimes = {};
  for (const [index, photoPath] of photoPaths.entries()) {
    const { scale, quality } = recipes[index % recipes.length];
    const name = path.basename(photoPath);
    const photo = fs.readFileSync(photoPath);
    const width = Math.round(scale * (await sharp(photo).metadata()).width);
    files[`original/${name}`] = photo;
    files[`copy/${name}`] = await encodeJpeg(photo, { width, quality });
    mtimes[`original/${name}`] = ORIGINAL_MTIME;
  }
  return (await launchDuplicates(files, { mtimes })).findGroups('near');
}

export async function runCheck({ corpusDirectory, verify }) {
  const photoDirectory = path.join(corpusDirectory, 'photos');
  const photoPaths = fs
    .readdirSync(photoDirectory)
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => path.join(photoDirectory, name));

  await verify('near marks 95% of the downscaled and recompressed copies', async () => {
    const groups = await findCopyGroups(photoPaths, RECIPES);
    const markedCount = groups.filter(({ marked }) => marked[0]?.startsWith('copy/')).length;
    const summary = [
      `${((100 * markedCount) / photoPaths.length).toFixed(1)}%, ${markedCount} of ${photoPaths.length}`,
      ...groups.flatMap(({ unmarked }) =>
        Object.entries(unmarked).map((entry) => `  ${entry.join(': ')}`),
      ),
    ].join('\n');
    assert.ok(markedCount >= MIN_MARKED_SHARE * photoPaths.length, summary);
    return summary;
  });

  await verify('near marks no original against its enlargement', async () => {
    const samplePaths = photoPaths.filter((_, index) => index % PHOTOS_PER_ENLARGEMENT === 0);
    const groups = await findCopyGroups(samplePaths, ENLARGEMENTS);
    assert.deepEqual(
      groups.flatMap((group) => group.marked),
      [],
    );
    return `${groups.length} groups`;
  });
}
