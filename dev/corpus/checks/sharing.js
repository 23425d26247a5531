import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { scanDirectories } from '../../scan/scanDirectories';
import { HOME_TRACES } from '../../testing/formats/buildLocatedFiles';
import { createTemporaryDirectory } from '../../testing/temporaryDirectory';
import { writeLocatedFiles } from '../locatedFiles';

const MAX_OUTPUT_BYTES = 1024 ** 3;
const LOCATION_TAG_PATTERN =
  /:(\w*GPS\w*(Latitude|Longitude|Position|Coordinates)|(Sub-)?Location(Information|Created\w*|Shown\w*)?|City|State|Province-State|Country(-PrimaryLocationName)?)$/i;
/** The tags whose value is a further picture or video, which ExifTool can extract. */
const EMBEDDED_FILE_TAGS = [
  ...['PreviewImage', 'JpgFromRaw', 'OtherImage', 'ThumbnailImage', 'MPImage2', 'MPImage3'],
  ...['EmbeddedVideoFile', 'ImageData'],
];
const PRESERVED_TAG_PATTERN =
  /:(Orientation|Rotation|DateTimeOriginal|OffsetTimeOriginal|CreateDate|CreationDate|Make|Model|HDR\w+|GainMap\w+|ProfileDescription|ContentIdentifier)$/;
const PRESERVED_FIELDS = [
  ...['indexState', 'sizeBytes', 'width', 'height', 'pHash', 'colorVector', 'isHdr', 'hasMotion'],
  ...['durationSec', 'camera', 'rating', 'iptcCaption'],
];
/** A sidecar is not shared, and neither is its date. */
const SIDECAR_DATE_SOURCES = ['takeout', 'xmpSidecar'];
/** Photoshop's checksum of the IPTC block only tells an editor that the block was changed. */
const DIGEST_WARNING = 'IPTCDigest is not current';
const FFMPEG_EXTENSION_PATTERN = /\.(jpe?g|png|gif|tiff?|bmp|avif|mp4|mov|3gp|mkv|webm|avi)$/i;
/** Starting ffmpeg costs more than decoding most files, and it holds a frame of each input. */
const FFMPEG_BATCH_SIZE = 24;
/** No copy of these files can be shown to have no location. */
const OMITTED_NAMES = ['camcorder.MTS'];

function runTool(command, args) {
  return execFileSync(command, args, { maxBuffer: MAX_OUTPUT_BYTES, stdio: 'pipe' });
}

const hashFile = (filePath) => createHash('sha256').update(fs.readFileSync(filePath)).digest('hex');

/** Returns the tags of each file by its path, with duplicates and timed metadata. */
function readTags(filePaths) {
  const args = ['-j', '-a', '-ee3', '-m', '-n', '-G1:3:4', ...filePaths];
  return new Map(JSON.parse(runTool('exiftool', args)).map((tags) => [tags.SourceFile, tags]));
}

/** Writes the files within each of `filePaths` beside it, as `<file name>@<tag>`, and lists them. */
function extractEmbeddedFiles(filePaths) {
  const tagArguments = EMBEDDED_FILE_TAGS.map((tag) => `-${tag}`);
  runTool('exiftool', ['-a', '-b', '-m', '-W', '%d%F@%t%-c.%s', ...tagArguments, ...filePaths]);
  for (const filePath of filePaths.filter((other) => /\.(jpg|heic)$/.test(other))) {
    // This version of ExifTool does not extract the video of every motion photo.
    const bytes = fs.readFileSync(filePath);
    const videoOffset = bytes.indexOf('ftyp', 8) - 4;
    if (videoOffset > 0) {
      fs.writeFileSync(`${filePath}@video.mp4`, bytes.subarray(videoOffset));
    }
  }
  return [...new Set(filePaths.map((filePath) => path.dirname(filePath)))].flatMap((directory) =>
    fs
      .readdirSync(directory)
      .filter((name) => name.includes('@'))
      .map((name) => path.join(directory, name)),
  );
}

function selectTags(tags, pattern) {
  return Object.entries(tags).filter(([name, value]) => pattern.test(name) && value !== '');
}

/** Returns the MD5 of the decoded frames and sound of each file, by its path. */
function hashFrames(filePaths) {
  const hashes = new Map();
  for (let start = 0; start < filePaths.length; start += FFMPEG_BATCH_SIZE) {
    const batch = filePaths.slice(start, start + FFMPEG_BATCH_SIZE);
    const directory = createTemporaryDirectory();
    const getOutputPath = (index) => path.join(directory, `${index}.md5`);
    runTool('ffmpeg', [
      ...['-v', 'error', ...batch.flatMap((filePath) => ['-i', filePath])],
      ...batch.flatMap((_, index) => [
        ...['-map', `${index}:v`, '-map', `${index}:a?`],
        ...['-f', 'md5', getOutputPath(index)],
      ]),
    ]);
    batch.forEach((filePath, index) =>
      hashes.set(filePath, fs.readFileSync(getOutputPath(index), 'utf8')),
    );
  }
  return hashes;
}

function assertNoLocation(copy) {
  for (const [name, tags] of [[copy.filePath, copy.tags], ...copy.embeddedTags]) {
    assert.deepEqual(selectTags(tags, LOCATION_TAG_PATTERN), [], `${name} has location tags`);
  }
  const bytes = fs.readFileSync(copy.filePath);
  // Four bytes occur by chance in the data of a large file.
  const traces = HOME_TRACES.filter((trace) => trace.length > 4 || bytes.length < 100_000);
  assert.deepEqual(traces.filter((trace) => bytes.includes(trace)).map(String), []);
}

function assertSamePicture(copy, original) {
  const hasOwnDate = !SIDECAR_DATE_SOURCES.includes(original.file.takenAtSource);
  for (const name of [...PRESERVED_FIELDS, ...(hasOwnDate ? ['takenAt'] : [])]) {
    assert.deepEqual(copy.file[name], original.file[name], `Field ${name} differs`);
  }
  const [copyValues, originalValues] = [copy, original].map(({ tags }) =>
    selectTags(tags, PRESERVED_TAG_PATTERN).map(([, value]) => value),
  );
  assert.deepEqual(new Set(copyValues), new Set(originalValues));
  const [copyWarnings, originalWarnings] = [copy, original].map(({ tags }) =>
    selectTags(tags, /:(Warning|Error)$/).map(([, text]) => text),
  );
  assert.deepEqual(
    copyWarnings.filter(
      (text) => !originalWarnings.includes(text) && !text.startsWith(DIGEST_WARNING),
    ),
    [],
  );
  assert.equal(copy.frameHash, original.frameHash, 'The decoded frames differ');
}

/**
 * Resolves with `{ file, outcome, originalPath, copyPath, isEdited }` of each file in `directories`.
 * The edited copies are moved to `editedDirectory`.
 */
async function shareDirectories(directories, editedDirectory) {
  const shareDirectory = createTemporaryDirectory();
  const { sources, files, sharedFiles } = await scanDirectories({ directories, shareDirectory });
  return files.map((file) => {
    const directory = directories[sources.findIndex(({ id }) => id === file.sourceId)];
    const { outcome, path: sharedPath } = sharedFiles.find(({ fileId }) => fileId === file.id);
    const share = { file, outcome, originalPath: path.join(directory, file.path) };
    if (!sharedPath) {
      return { ...share, copyPath: null, isEdited: false };
    }
    const isEdited = hashFile(path.join(shareDirectory, sharedPath)) !== file.hash;
    const copyPath = path.join(isEdited ? editedDirectory : shareDirectory, sharedPath);
    fs.renameSync(path.join(shareDirectory, sharedPath), copyPath);
    return { ...share, copyPath, isEdited };
  });
}

/**
 * Returns a function that gives ExifTool's and ffmpeg's reading of a path. A copy with the bytes of
 * its original needs no comparison, so only edited copies and their originals are decoded.
 */
function inspectShares(shares) {
  const copyPaths = shares.flatMap(({ copyPath }) => copyPath ?? []);
  const comparedPaths = shares.flatMap(({ isEdited, originalPath, copyPath }) =>
    isEdited ? [originalPath, copyPath] : [],
  );
  const embeddedPaths = extractEmbeddedFiles(copyPaths);
  const tagsByPath = readTags([...new Set([...copyPaths, ...comparedPaths, ...embeddedPaths])]);
  const frameHashes = hashFrames(
    comparedPaths.filter((other) => FFMPEG_EXTENSION_PATTERN.test(other)),
  );
  return (filePath) => ({
    filePath,
    tags: tagsByPath.get(filePath),
    embeddedTags: [...tagsByPath].filter(([other]) => other.startsWith(`${filePath}@`)),
    frameHash: frameHashes.get(filePath),
  });
}

/** Shares every file with the default options, and reads the copies with ExifTool and ffmpeg. */
export async function runCheck({ corpusDirectory, verify }) {
  const formatDirectory = path.join(corpusDirectory, 'formats');
  const locatedDirectory = createTemporaryDirectory();
  const editedDirectory = createTemporaryDirectory();
  await writeLocatedFiles(formatDirectory, locatedDirectory);
  const shares = await shareDirectories(
    [formatDirectory, path.join(corpusDirectory, 'reported/metadata'), locatedDirectory],
    editedDirectory,
  );
  const { files: editedFiles } = await scanDirectories({ directories: [editedDirectory] });
  const inspectFile = inspectShares(shares);
  for (const { file, outcome, originalPath, copyPath, isEdited } of shares) {
    await verify(originalPath, () => {
      assert.equal(outcome, OMITTED_NAMES.includes(file.name) ? 'omitted' : 'copied');
      assert.equal(hashFile(originalPath), file.hash);
      if (copyPath) {
        assertNoLocation(inspectFile(copyPath));
      }
      if (isEdited) {
        const editedFile = editedFiles.find(({ name }) => name === path.basename(copyPath));
        assertSamePicture(
          { ...inspectFile(copyPath), file: editedFile },
          { ...inspectFile(originalPath), file },
        );
      }
    });
  }
}
