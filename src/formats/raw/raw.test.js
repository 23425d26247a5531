import sharp from 'sharp';
import { joinBytes } from '@dev/testing/formats/binary';
import { buildJpeg, buildTiff } from '@dev/testing/formats/buildImageFiles';
import { buildExifTags } from '@dev/testing/formats/buildMetadata';
import { buildJpegTags, buildRaw, RAW_FORMATS, SENSOR_SIZE } from '@dev/testing/formats/buildRaw';
import { buildTiffStructure, tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { createMemoryInput, readFromMemory } from '@dev/testing/formats/readFromMemory';
import { PHOTOMETRIC, TAG } from '../tiff/tags';
import { extractPreview } from './extractPreview';

function buildNikonFile(tags) {
  const sensorTags = {
    [TAG.make]: 'NIKON',
    [TAG.photometricInterpretation]: PHOTOMETRIC.colorFilterArray,
  };
  return buildTiff({ ...SENSOR_SIZE, strips: [Buffer.alloc(8)], tags: { ...tags, ...sensorTags } });
}

describe.each(RAW_FORMATS)('%s', (format) => {
  test('is identified by its bytes', async () => {
    expect(await readFromMemory(buildRaw(format), 'a.jpg')).toMatchObject({ format, isRaw: true });
  });

  test('has the upright size of its sensor', async () => {
    const info = await readFromMemory(buildRaw(format, { orientation: 8 }));

    expect(info).toMatchObject({ width: SENSOR_SIZE.height, height: SENSOR_SIZE.width });
  });

  test('has its EXIF and GPS data', async () => {
    const fields = { iso: 800, lens: '35mm', lat: 46.5, lon: 12.25 };

    expect((await readFromMemory(buildRaw(format, fields))).metadata).toMatchObject(fields);
  });

  test('locates its preview, not its sensor data', async () => {
    const file = await buildRaw(format, { previewOptions: { width: 90, height: 60 } });

    const { position, length } = (await readFromMemory(file)).preview;

    const { info } = await sharp(file.subarray(position, position + length)).toBuffer({
      resolveWithObject: true,
    });
    expect(info).toMatchObject({ width: 90, height: 60 });
  });
});

test('reads a plain TIFF from a Nikon scanner as a TIFF', async () => {
  const info = await readFromMemory(buildTiff({ tags: { [TAG.make]: 'Nikon' } }), 'scan.tif');

  expect(info).toMatchObject({ format: 'tiff', isRaw: false });
});

test('does not rotate a preview that an editor has rotated', async () => {
  const file = buildRaw('nef', { orientation: 6, previewOptions: { width: 60, height: 90 } });

  expect(await readFromMemory(file)).toMatchObject({ orientation: 1, width: 2000, height: 3000 });
});

test('finds the preview in a Nikon maker note', async () => {
  const jpeg = await buildJpeg();
  const note = joinBytes(
    'Nikon\0\x02\x10\0\0',
    buildTiffStructure({ 0x11: tiffValue.offsets(buildJpegTags(jpeg)) }),
  );
  const file = buildNikonFile(
    buildExifTags({ exifTags: { [TAG.makerNote]: tiffValue.bytes(note) } }),
  );

  expect((await readFromMemory(file)).preview).toEqual({
    position: file.indexOf(jpeg),
    length: jpeg.length,
  });
});

test('reads a RAW file that has no preview', async () => {
  expect(await readFromMemory(buildNikonFile())).toMatchObject({ ...SENSOR_SIZE, preview: null });
});

test.each([
  [50, 60],
  [61, 120],
  [Infinity, 120],
])('extracts for minSize %d the preview of width %i', async (minSize, width) => {
  const file = buildNikonFile({
    ...buildJpegTags(await buildJpeg({ width: 120, height: 80 })),
    next: buildJpegTags(await buildJpeg({ width: 60, height: 40 })),
  });

  const preview = await extractPreview(createMemoryInput(file), { minSize, orientation: 1 });

  expect((await sharp(preview).metadata()).width).toBe(width);
});
