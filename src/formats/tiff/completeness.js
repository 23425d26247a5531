import { assertWithinFile } from '../corruption';
import { MAX_TIFF_BLOCK_COUNT, MAX_TIFF_DIRECTORY_COUNT } from '../limits';
import { readNumber, readNumbers } from './directories';
import { TAG } from './tags';

/** The tags of the offsets and of the lengths of image data. */
const BLOCK_TAGS = [
  [TAG.stripOffsets, TAG.stripByteCounts],
  [TAG.tileOffsets, TAG.tileByteCounts],
];
const PAGE_SUBFILE_BIT = 2;

async function assertBlocksAreComplete(directory, offsetTag, lengthTag) {
  const { reader } = directory.tiff;
  for (const tag of [offsetTag, lengthTag]) {
    assertWithinFile(reader, directory.cutValueEnds.get(tag) ?? 0, `value of TIFF tag ${tag}`);
  }
  const offsets = await readNumbers(directory, offsetTag, MAX_TIFF_BLOCK_COUNT);
  const lengths = await readNumbers(directory, lengthTag, MAX_TIFF_BLOCK_COUNT);
  const end = lengths.reduce(
    (max, length, index) => Math.max(max, (offsets[index] ?? 0) + length),
    0,
  );
  assertWithinFile(reader, end, 'TIFF image data');
}

/** Some writers of single images leave garbage where the offset of the next directory belongs. */
async function canHaveSuccessor(directory) {
  const subfileType = await readNumber(directory, TAG.newSubfileType);
  const [, pageCount] = await readNumbers(directory, TAG.pageNumber, 2);
  return (subfileType & PAGE_SUBFILE_BIT) !== 0 || pageCount > 1;
}

/**
 * Rejects with INCOMPLETE_FILE when image `directories` point to data beyond the end of the file.
 */
export async function assertImageDataIsComplete(directories, { isRaw }) {
  for (const directory of directories) {
    // A RAW file can end with its preview. The same tags in a plain TIFF are often stale.
    for (const tags of isRaw ? [...BLOCK_TAGS, [TAG.jpegOffset, TAG.jpegLength]] : BLOCK_TAGS) {
      await assertBlocksAreComplete(directory, ...tags);
    }
    const offsets = [
      ...(await readNumbers(directory, TAG.subDirectories, MAX_TIFF_DIRECTORY_COUNT)),
      (await canHaveSuccessor(directory)) ? directory.nextOffset : 0,
    ];
    assertWithinFile(directory.tiff.reader, Math.max(...offsets) + 2, 'TIFF directory');
  }
}
