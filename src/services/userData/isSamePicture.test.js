import sharp from 'sharp';
import { computeImageFeatures } from '@/algorithms/imageFeatures';
import { SAMPLE_SIZE } from '@/algorithms/perceptualHash';
import { runToCompletion } from '@/core/scheduler';
import { buildImage } from '@dev/testing/buildImage';
import { isSamePicture } from './isSamePicture';

const WATERMARK = { width: 100, height: 50, channels: 3, background: 'white' };
const NOON = { capturedAt: '2021-03-05T12:00:00' };

/** Returns the picture of buildImage's `options` after `edit`, with `fields` replaced. */
async function buildPicture({ edit = (image) => image, fields, ...options } = {}) {
  const original = await buildImage({ width: 300, height: 200, ...options });
  const { data, info } = await edit(sharp(original)).toBuffer({ resolveWithObject: true });
  const sample = sharp(data).resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill' });
  const { luma, placeholderColor, sampleChecksum } = computeImageFeatures(
    await sample.ensureAlpha().raw().toBuffer(),
  );
  return {
    ...{ luma, meanColor: placeholderColor, width: info.width, height: info.height },
    ...{ sampleChecksum, isLossless: Number(info.format === 'png'), jpegQuality: null },
    ...{ capturedAt: null, capturedAtSubseconds: null, durationSec: null, ...fields },
  };
}

async function comparePictures(previous, current) {
  return runToCompletion(isSamePicture(await buildPicture(previous), await buildPicture(current)));
}

const shiftBy = (left) => (image) => image.extract({ left, top: 0, width: 290, height: 200 });

/** Returns the edit that draws a filled-in form, whose second field holds `textWidth` of text. */
function drawForm(textWidth, format = 'png') {
  const svg = `<svg width="300" height="200"><rect width="300" height="200" fill="white"/>
    <rect width="300" height="30" fill="navy"/><rect x="20" y="60" width="160" height="8"/>
    <rect x="20" y="100" width="${textWidth}" height="4"/><rect x="200" y="160" width="80" height="24" fill="green"/></svg>`;
  return () => sharp(Buffer.from(svg)).toFormat(format);
}

const recompress = (image) => image.jpeg({ quality: 30 });

test.each([
  ['recompressed', recompress],
  ['downscaled', (image) => image.resize(120)],
  ['brightened', (image) => image.modulate({ brightness: 1.2 })],
  [
    'watermarked',
    (image) => image.composite([{ input: { create: WATERMARK }, gravity: 'southeast' }]),
  ],
  ['rotated', (image) => image.rotate(90)],
  ['cropped', (image) => image.extract({ left: 40, top: 10, width: 220, height: 170 })],
])('a %s picture is the same', async (_, edit) => {
  expect(await comparePictures({}, { edit })).toBe(true);
});

test('a picture whose capture time was corrected is the same', async () => {
  const fields = { capturedAt: '1999-01-01T08:00:00' };

  expect(await comparePictures({ fields: NOON }, { fields })).toBe(true);
});

test('a screenshot that was saved as a JPEG is the same', async () => {
  expect(await comparePictures({ edit: drawForm(50) }, { edit: drawForm(50, 'jpeg') })).toBe(true);
});

test('a retouched photo that an editor saved with its capture time is the same', async () => {
  const edit = (image) => image.composite([{ input: { create: WATERMARK } }]);
  const previous = { fields: { ...NOON, jpegQuality: 96 } };

  expect(await comparePictures(previous, { edit, fields: { ...NOON, jpegQuality: 85 } })).toBe(
    true,
  );
});

test('a trimmed video with its capture time is the same', async () => {
  const previous = { fields: { ...NOON, durationSec: 20 } };

  expect(await comparePictures(previous, { seed: 2, fields: { ...NOON, durationSec: 5 } })).toBe(
    true,
  );
});

test.each([
  ['another picture', {}, { seed: 2 }],
  ['another picture of another size', {}, { seed: 2, width: 200 }],
  ['another picture with the same capture time', { fields: NOON }, { seed: 2, fields: NOON }],
  [
    'the next frame of a burst',
    { fields: { ...NOON, capturedAtSubseconds: '10' } },
    { edit: recompress, fields: { ...NOON, capturedAtSubseconds: '25' } },
  ],
  ['the next frame of a burst without a capture time', { edit: shiftBy(0) }, { edit: shiftBy(3) }],
  [
    'the next frame from a tripod, within the same second',
    { fields: NOON },
    { edit: (image) => image.composite([{ input: { create: WATERMARK } }]), fields: NOON },
  ],
  ['a screenshot of one form with other text', { edit: drawForm(50) }, { edit: drawForm(120) }],
  ['a screenshot of one form with one more letter', { edit: drawForm(50) }, { edit: drawForm(51) }],
  ['a JPEG of one form with other text', { edit: drawForm(50) }, { edit: drawForm(120, 'jpeg') }],
  ['another flat color', { color: 'red' }, { color: 'green' }],
  [
    'a video of another length with the same first frame',
    { fields: { durationSec: 20 } },
    { fields: { durationSec: 5 } },
  ],
  ['a picture that cannot be decoded', {}, { fields: { luma: null } }],
])('%s is different', async (_, previous, current) => {
  expect(await comparePictures(previous, current)).toBe(false);
});
