import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { buildRaw, RAW_FORMATS } from '@dev/testing/formats/buildRaw';
import { launchPreviews } from '@dev/testing/formats/launchPreviews';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles } from '@dev/testing/temporaryDirectory';

const CLIP_PATH = path.resolve(
  __dirname,
  '../../../dev/sampleLibrary/Backup/Motion/green-pass.mp4',
);

const buildLzwTiff = async (imageOptions) =>
  sharp(await buildImage(imageOptions))
    .tiff({ compression: 'lzw' })
    .toBuffer();
const readSamples = (image) =>
  image.resize(4, 4, { fit: 'fill', fastShrinkOnLoad: false }).raw().toBuffer();

async function measureMeanDifference(uri, expectedImage) {
  const samples = await readSamples(sharp(fileURLToPath(uri)).autoOrient());
  const expectedSamples = await readSamples(sharp(await expectedImage.toBuffer()));
  const total = samples.reduce(
    (sum, value, index) => sum + Math.abs(value - expectedSamples[index]),
    0,
  );
  return total / samples.length;
}

describe('renderImage', () => {
  test.each(RAW_FORMATS)('turns the preview of a %s upright once', async (format) => {
    const { previews, addFile } = await launchPreviews();
    const file = await addFile(`a.${format}`, await buildRaw(format, { orientation: 6 }));

    const { uri } = await previews.renderImage(file, 48);

    expect(await measureMeanDifference(uri, sharp(await buildImage()).rotate(90))).toBeLessThan(5);
  });

  test('refuses a truncated JPEG without relying on the decoder', async () => {
    const { previews, addFile } = await launchPreviews();
    const jpeg = await buildImage({ width: 2000, height: 2000 });
    const file = await addFile('a.jpg', jpeg.subarray(0, -1000));

    await expect(previews.renderImage(file, 48)).rejects.toMatchObject({ code: 'INCOMPLETE_FILE' });
  });

  test('renders a JPEG that lacks only its end marker', async () => {
    const { previews, addFile } = await launchPreviews();
    const jpeg = await buildImage();

    const { uri } = await previews.renderImage(await addFile('a.jpg', jpeg.subarray(0, -2)), 48);

    expect(await measureMeanDifference(uri, sharp(jpeg))).toBeLessThan(5);
  });

  test('shows transparent pixels as white', async () => {
    const { previews, addFile } = await launchPreviews();
    const png = await sharp(await buildImage({ color: 'black' }))
      .ensureAlpha(0)
      .png()
      .toBuffer();

    const { uri } = await previews.renderImage(await addFile('a.png', png), 48);

    expect(await measureMeanDifference(uri, sharp(await buildImage({ color: 'white' })))).toBe(0);
  });

  test('decodes a TIFF that the platform cannot', async () => {
    const { previews, addFile } = await launchPreviews();
    const tiff = await buildLzwTiff({ width: 600, height: 400 });

    const image = await previews.renderImage(await addFile('a.tif', tiff), 90);

    expect(image).toMatchObject({ width: 90, height: 60 });
    expect(await measureMeanDifference(image.uri, sharp(tiff))).toBeLessThan(5);
  });

  test('keeps the color profile of a TIFF', async () => {
    const { previews, addFile } = await launchPreviews();
    const picture = await buildImage({ color: '#e02010' });
    const tiff = await sharp(picture).withIccProfile('p3').tiff({ compression: 'lzw' }).toBuffer();

    const { uri } = await previews.renderImage(await addFile('a.tif', tiff), 48);

    expect(await measureMeanDifference(uri, sharp(picture))).toBeLessThan(5);
  });

  test('scales the first frame of a video', async () => {
    const { previews, addFile } = await launchPreviews();

    const image = await previews.renderImage(
      await addFile('a.mp4', fs.readFileSync(CLIP_PATH)),
      160,
    );

    expect(image).toMatchObject({ width: 160, height: 90 });
  });

  test('leaves only its result in the cache directory', async () => {
    const { services, previews, addFile } = await launchPreviews();

    const { uri } = await previews.renderImage(await addFile('a.nef', await buildRaw('nef')), 48);

    expect(listFiles(fileURLToPath(services.appStorage.cacheDirectoryUri))).toEqual([
      path.basename(uri),
    ]);
  });

  test('refuses a small truncated JPEG', async () => {
    const { previews, addFile } = await launchPreviews();
    const file = await addFile('a.jpg', (await buildImage()).subarray(0, -400));

    await expect(previews.renderImage(file, 48)).rejects.toMatchObject({ code: 'INCOMPLETE_FILE' });
  });
});

describe('getViewableUri', () => {
  async function indexFile(name, bytes) {
    const { device, services, addSource } = await launchServices();
    const { source, volume } = await addSource({ files: { [name]: bytes } });
    const file = await services.files.findFile(source.id, name);
    return { device, services, volume, file };
  }

  test('is the original for a JPEG', async () => {
    const { services, file } = await indexFile('a.jpg', await buildImage());

    expect(await services.previews.getViewableUri(file)).toBe(services.sources.getEntryUri(file));
  });

  test.each([
    ['a.arw', () => buildRaw('arw')],
    ['a.tif', () => buildLzwTiff()],
  ])('is a JPEG copy for %s', async (name, buildFile) => {
    const { services, file } = await indexFile(name, await buildFile());

    const uri = await services.previews.getViewableUri(file);

    expect(await sharp(fileURLToPath(uri)).metadata()).toMatchObject({ format: 'jpeg', width: 96 });
  });

  test('keeps a copy over a restart, without the original', async () => {
    const { device, services, volume, file } = await indexFile('a.arw', await buildRaw('arw'));
    const uri = await services.previews.getViewableUri(file);
    volume.isConnected = false;

    const restarted = await launchServices(device);

    expect(await restarted.services.previews.getViewableUri(file)).toBe(uri);
  });

  test('makes another copy after the file changed', async () => {
    const { services, file } = await indexFile('a.arw', await buildRaw('arw'));
    const uri = await services.previews.getViewableUri(file);

    expect(await services.previews.getViewableUri({ ...file, mtime: file.mtime + 1 })).not.toBe(
      uri,
    );
  });
});
