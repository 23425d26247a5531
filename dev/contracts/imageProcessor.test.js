import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { buildImage } from '../testing/buildImage';
import { IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

const THUMBNAIL = { width: 48, height: 48, mode: 'contain', format: 'jpeg', quality: 80 };

const CLIP = execFileSync('ffmpeg', [
  ...'-v error -f lavfi -i color=size=64x48:duration=0.1'.split(' '),
  ...'-c:v mpeg4 -movflags frag_keyframe+empty_moov -f mp4 -'.split(' '),
]);

describe.each(IMPLEMENTATIONS)('imageProcessor on %s', (_, createDevice) => {
  async function pickFile(content) {
    const device = createDevice();
    const { findUri } = await pickVolume(device, { files: { 'a #1': content } });
    return { device, ...device.ports, uri: await findUri('a #1') };
  }

  /** Resizes a 96×64 picture by default, and returns the result with the output's own metadata. */
  async function resizeImage(options, content) {
    const { device, imageProcessor, uri } = await pickFile(content ?? (await buildImage()));
    const image = await imageProcessor.resizeImage({ uri, ...THUMBNAIL, ...options });
    return { device, image, metadata: await sharp(device.resolveHostPath(image.uri)).metadata() };
  }

  test.each([
    ['contain keeps the aspect ratio', {}, 48, 32],
    ['contain never enlarges', { width: 200, height: 200 }, 96, 64],
    ['stretch enlarges to the exact size', { mode: 'stretch', width: 99, height: 99 }, 99, 99],
    ['rotation applies before the size', { rotation: 90 }, 32, 48],
  ])('%s', async (__, options, width, height) => {
    const { image } = await resizeImage(options);

    expect(image).toEqual({ uri: expect.any(String), width, height });
  });

  test('applies the EXIF orientation', async () => {
    const content = await sharp(await buildImage())
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect((await resizeImage({}, content)).metadata).toMatchObject({ width: 32, height: 48 });
  });

  test.each(['jpeg', 'png'])('writes format %s', async (format) => {
    expect((await resizeImage({ format })).metadata.format).toBe(format);
  });

  test('writes into the cache directory', async () => {
    const { device, image } = await resizeImage({});

    expect(image.uri.startsWith(`${device.ports.appStorage.cacheDirectoryUri}/`)).toBe(true);
  });

  test('drops metadata', async () => {
    const content = await buildImage({ exif: { IFD0: { Model: 'X100' } } });

    expect((await resizeImage({}, content)).metadata.exif).toBeUndefined();
  });

  test('canDecodeTiff tells whether a TIFF can be resized', async () => {
    const { imageProcessor, uri } = await pickFile(await buildImage({ format: 'tiff' }));

    const [{ status }] = await Promise.allSettled([
      imageProcessor.resizeImage({ uri, ...THUMBNAIL }),
    ]);

    expect(status).toBe(imageProcessor.canDecodeTiff ? 'fulfilled' : 'rejected');
  });

  test('reports a corrupt image', async () => {
    await expect(resizeImage({}, 'text')).rejects.toMatchObject({ code: 'DECODE_FAILED' });
  });

  test('extracts a full-size video frame', async () => {
    const { imageProcessor, uri } = await pickFile(CLIP);

    const frame = await imageProcessor.extractVideoFrame(uri);

    expect(frame).toEqual({ uri: expect.any(String), width: 64, height: 48 });
  });

  test('reports a corrupt video', async () => {
    const { imageProcessor, uri } = await pickFile('text');

    await expect(imageProcessor.extractVideoFrame(uri)).rejects.toMatchObject({
      code: 'DECODE_FAILED',
    });
  });
});
