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
const FFMPEG_EXTENSION_PATTERN = /\.(jpe?g|png|gif|tiff?|bmp|avif|mp4|mov|3gp|mkv|webm|avi|mts)$/i;

function runTool(command, args) {
  return execFileSync(command, args, { maxBuffer: MAX_OUTPUT_BYTES, stdio: 'pipe' });
}

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Returns the tags of each file in `directory` by its name, with duplicates and timed metadata. */
function readTags(directory) {
  const args = ['-j', '-a', '-ee3', '-m', '-n', '-G1:3:4', '-ext', '*', directory];
  const records = JSON.parse(runTool('exiftool', args));
  return new Map(records.map((tags) => [path.basename(tags.SourceFile), tags]));
}

/** Returns the tags of the files within the files of `directory`, named `<file name>@<tag>`. */
function readEmbeddedTags(directory) {
  const outputDirectory = createTemporaryDirectory();
  const tagArguments = EMBEDDED_FILE_TAGS.map((tag) => `-${tag}`);
  const outputPattern = `${outputDirectory}/%F@%t%-c.%s`;
  runTool('exiftool', ['-a', '-b', '-m', '-W', outputPattern, ...tagArguments, directory]);
  for (const name of fs.readdirSync(directory).filter((other) => /\.(jpg|heic)$/.test(other))) {
    // This version of ExifTool does not extract the video of every motion photo.
    const bytes = fs.readFileSync(path.join(directory, name));
    const videoOffset = bytes.indexOf('ftyp', 8) - 4;
    if (videoOffset > 0) {
      fs.writeFileSync(
        path.join(outputDirectory, `${name}@video.mp4`),
        bytes.subarray(videoOffset),
      );
    }
  }
  return fs.readdirSync(outputDirectory).length > 0 ? readTags(outputDirectory) : new Map();
}

function selectTags(tags, pattern) {
  return Object.entries(tags).filter(([name, value]) => pattern.test(name) && value !== '');
}

function hashFrames(filePath) {
  const streams = ['-map', '0:v', '-map', '0:a?'];
  return String(runTool('ffmpeg', ['-v', 'error', '-i', filePath, ...streams, '-f', 'md5', '-']));
}

function assertNoLocation(copy) {
  for (const [name, tags] of [[copy.name, copy.tags], ...copy.embeddedTags]) {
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
  if (copy.file.hash !== original.file.hash && FFMPEG_EXTENSION_PATTERN.test(copy.name)) {
    assert.equal(hashFrames(copy.filePath), hashFrames(original.filePath));
  }
}

/** Returns a function that describes the file of a name, by the app's and by ExifTool's reading. */
function describeDirectory(directory, files) {
  const tagsByName = readTags(directory);
  const embeddedTags = [...readEmbeddedTags(directory)];
  return (name) => ({
    name,
    filePath: path.join(directory, name),
    file: files.find((file) => file.name === name),
    tags: tagsByName.get(name),
    embeddedTags: embeddedTags.filter(([embeddedName]) => embeddedName.startsWith(`${name}@`)),
  });
}

async function checkDirectory(label, directory, verify) {
  const shareDirectory = createTemporaryDirectory();
  const { files, sharedFiles } = await scanDirectories({
    directories: [directory],
    shareDirectory,
  });
  const { files: copies } = await scanDirectories({ directories: [shareDirectory] });
  const describeOriginal = describeDirectory(directory, files);
  const describeCopy = describeDirectory(shareDirectory, copies);
  for (const { id, name, hash } of files) {
    await verify(`${label}/${name}`, () => {
      assert.equal(sharedFiles.find(({ fileId }) => fileId === id).outcome, 'copied');
      assert.equal(hashBytes(fs.readFileSync(path.join(directory, name))), hash);
      assertNoLocation(describeCopy(name));
      assertSamePicture(describeCopy(name), describeOriginal(name));
    });
  }
}

/** Shares every file with the default options, and reads the copies with ExifTool and ffmpeg. */
export async function runCheck({ corpusDirectory, verify }) {
  const formatDirectory = path.join(corpusDirectory, 'formats');
  const locatedDirectory = createTemporaryDirectory();
  await writeLocatedFiles(formatDirectory, locatedDirectory);
  await checkDirectory('formats', formatDirectory, verify);
  await checkDirectory('reported', path.join(corpusDirectory, 'reported/metadata'), verify);
  await checkDirectory('located', locatedDirectory, verify);
}
