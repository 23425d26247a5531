import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { scanDirectories } from '../../scan/scanDirectories';
import { createTemporaryDirectory } from '../../testing/temporaryDirectory';

const PHOTO_COUNT = 401;
const NEAR_DISTANCE = 6;
const MIN_RECALL = 0.99;

const EDITS = [
  (image, { width }) => image.resize(Math.round(width / 2)),
  (image) => image.jpeg({ quality: 40 }),
  (image) => image.modulate({ brightness: 1.1 }),
  (image) => image.sharpen({ sigma: 2 }),
];

function measureDistance(file, otherFile) {
  const difference = BigInt(`0x${file.pHash}`) ^ BigInt(`0x${otherFile.pHash}`);
  return difference.toString(2).replaceAll('0', '').length;
}

/** Writes one copy of each file under the same path, taking the edits in turn. */
async function writeEditedCopies(directory, files) {
  const copyDirectory = createTemporaryDirectory();
  for (const [index, file] of files.entries()) {
    const copyPath = path.join(copyDirectory, file.path);
    fs.mkdirSync(path.dirname(copyPath), { recursive: true });
    await EDITS[index % EDITS.length](sharp(path.join(directory, file.path)), file).toFile(
      copyPath,
    );
  }
  return copyDirectory;
}

export async function runCheck({ corpusDirectory, verify }) {
  const directory = path.join(corpusDirectory, 'photos');
  const { sources, files } = await scanDirectories({ directories: [directory] });

  await verify('scan indexes every photo', () => {
    const [{ status, indexedCount }] = sources;
    assert.deepEqual({ status, indexedCount }, { status: 'ready', indexedCount: PHOTO_COUNT });
  });

  await verify('the pHash of an edited copy is within the Near distance', async () => {
    const copyDirectory = await writeEditedCopies(directory, files);
    const copies = (await scanDirectories({ directories: [copyDirectory] })).files;
    const nearCount = files.filter(
      (file, index) => measureDistance(file, copies[index]) <= NEAR_DISTANCE,
    ).length;
    const summary = `${nearCount} of ${files.length}`;
    assert.ok(nearCount >= MIN_RECALL * files.length, `Only ${summary} copies are near`);
    return summary;
  });
}
