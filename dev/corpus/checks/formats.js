import assert from 'node:assert/strict';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { formatCameraName } from '@/formats/metadata/cameraName';
import { launchPreviews } from '../../testing/formats/launchPreviews';
import { listFormatFiles } from '../formatFiles';

const THUMBNAIL_SIZE = 384;
const COORDINATE_TOLERANCE = 1e-5;
const DURATION_TOLERANCE_SEC = 0.01;
const ASPECT_TOLERANCE = 0.03;
/** The mean difference of two decoders' 8-bit samples. */
const SAMPLE_TOLERANCE = 4;

/** Values that differ from expected.json, which knows neither local video times nor partial dates. */
const REVISED_VALUES = {
  '20240128-120909.mp4': { takenAt: '2024-01-28T12:09:09' },
  'bontonartstorplusiptc.jpg': { takenAt: '2007-11-19' },
};

function assertNear(name, actualValue, expectedValue, tolerance) {
  const isNear =
    actualValue === null || expectedValue === null
      ? actualValue === expectedValue
      : Math.abs(actualValue - expectedValue) <= tolerance;
  assert.ok(isNear, `${name} is ${actualValue}, expected ${expectedValue}`);
}

function assertMediaInfo(info, expected) {
  const { metadata } = info;
  const pickSharedFields = ({ mediaType, width, height, isHdr, takenAt, lens, iso }) => ({
    mediaType,
    width,
    height,
    isHdr,
    takenAt,
    lens,
    iso,
  });
  assert.deepEqual(pickSharedFields({ ...info, ...metadata }), pickSharedFields(expected));
  assert.equal(metadata.camera, formatCameraName(expected.make, expected.model));
  assert.deepEqual(new Set(metadata.iptcKeywords), new Set(expected.keywords));
  assert.equal(metadata.iptcCaption, expected.caption);
  assert.equal(info.preview !== null, expected.hasEmbeddedPreview ?? false);
  assertNear('lat', metadata.lat, expected.lat, COORDINATE_TOLERANCE);
  assertNear('lon', metadata.lon, expected.lon, COORDINATE_TOLERANCE);
  assertNear('durationSec', info.durationSec, expected.durationSec, DURATION_TOLERANCE_SEC);
}

/** Compares a thumbnail with the same file as libtiff decodes it. */
async function assertSamePicture(thumbnailPath, tiffPath) {
  const readSamples = (imagePath) =>
    sharp(imagePath)
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(16, 16, { fit: 'fill', fastShrinkOnLoad: false })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
  const [actual, expected] = await Promise.all([readSamples(thumbnailPath), readSamples(tiffPath)]);
  const difference = actual.reduce(
    (total, value, index) => total + Math.abs(value - expected[index]),
    0,
  );
  assertNear('The mean sample difference', difference / actual.length, 0, SAMPLE_TOLERANCE);
}

/** Reads and renders every file on a device that, like Android, has no TIFF decoder. */
export async function runCheck({ corpusDirectory, verify }) {
  const { previews, addFile } = await launchPreviews();
  for (const { fileName, filePath, expected } of listFormatFiles(corpusDirectory)) {
    await verify(fileName, async () => {
      const file = await addFile(fileName, fs.readFileSync(filePath));
      assertMediaInfo(file, { ...expected, ...REVISED_VALUES[fileName] });

      const thumbnail = await previews.renderImage(file, THUMBNAIL_SIZE);
      const aspectRatio = thumbnail.width / thumbnail.height / (expected.width / expected.height);
      assertNear('The thumbnail aspect over the expected one', aspectRatio, 1, ASPECT_TOLERANCE);
      if (file.format === 'tiff') {
        await assertSamePicture(fileURLToPath(thumbnail.uri), filePath);
      }
    });

    await verify(`the first half of ${fileName}`, async () => {
      const bytes = fs.readFileSync(filePath);
      const rendering = addFile(fileName, bytes.subarray(0, bytes.length >> 1)).then((file) =>
        previews.renderImage(file, THUMBNAIL_SIZE),
      );
      // A file that ends inside its metadata has no structure that says how long it should be.
      await assert.rejects(rendering, { code: /^(INCOMPLETE|CORRUPT)_FILE$/ });
    });
  }
}
