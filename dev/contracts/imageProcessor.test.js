import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { SAMPLES } from '../deviceCheck/samples';
import { createTestDevice } from '../testing/createTestDevice';
import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { createIosDevice, IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

const THUMBNAIL = { width: 48, height: 48, mode: 'contain', format: 'jpeg', quality: 80 };

function buildVideo(name, outputOptions = []) {
  const hostPath = path.join(createTemporaryDirectory(), name);
  const inputOptions = '-v error -f lavfi -i color=size=64x48:duration=0.2'.split(' ');
  execFileSync('ffmpeg', [...inputOptions, ...outputOptions, hostPath]);
  return fs.readFileSync(hostPath);
}

async function pickFile(device, content) {
  const { findUri } = await pickVolume(device, { files: { 'a #1': content } });
  const uri = await findUri('a #1');
  const { imageProcessor } = device.ports;
  return {
    device,
    uri,
    resizeImage: (options) => imageProcessor.resizeImage({ uri, ...THUMBNAIL, ...options }),
    extractVideoFrame: () => imageProcessor.extractVideoFrame(uri),
  };
}

describe.each(IMPLEMENTATIONS)('imageProcessor on %s', (_, createDevice) => {
  test('writes into the cache directory', async () => {
    const { device, resizeImage } = await pickFile(createDevice(), SAMPLES.jpeg);

    const { uri } = await resizeImage();

    expect(uri.startsWith(`${device.ports.appStorage.cacheDirectoryUri}/`)).toBe(true);
  });

  test('premultiplies the alpha of rgba pixels', async () => {
    const pixel = sharp(Uint8Array.of(200, 100, 0, 51), {
      raw: { width: 1, height: 1, channels: 4 },
    });
    const { device, resizeImage } = await pickFile(createDevice(), await pixel.png().toBuffer());

    const { uri } = await resizeImage({ width: 1, height: 1, mode: 'stretch', format: 'rgba' });

    expect(await device.ports.appStorage.readFile(uri)).toEqual(Uint8Array.of(40, 20, 0, 51));
  });

  test('decodes AVIF', async () => {
    const { resizeImage } = await pickFile(createDevice(), SAMPLES.avif);

    expect(await resizeImage()).toMatchObject({ width: 48, height: 32 });
  });

  test('an image on a full phone reports NO_SPACE', async () => {
    const { device, resizeImage } = await pickFile(createDevice(), SAMPLES.jpeg);
    device.state.freeBytes = 0;

    await expect(resizeImage()).rejects.toMatchObject({ code: 'NO_SPACE' });
  });

  test('a video thumbnail on a full phone reports NO_SPACE', async () => {
    const { device, resizeImage, extractVideoFrame } = await pickFile(
      createDevice(),
      SAMPLES.video,
    );
    device.state.freeBytes = 0;

    const thumbnail = extractVideoFrame().then(({ uri }) => resizeImage({ uri }));

    await expect(thumbnail).rejects.toMatchObject({ code: 'NO_SPACE' });
  });
});

describe('the iOS adapter', () => {
  test('decodes a file that is larger than the memory', async () => {
    const { device, uri, resizeImage } = await pickFile(createIosDevice(), SAMPLES.jpeg);
    // The added bytes are a hole, which takes no disk space.
    fs.truncateSync(device.resolveHostPath(uri), 1_800_000_000);

    expect(await resizeImage()).toMatchObject({ width: 48, height: 32 });
  });

  test('extracts a frame of a video that starts after 5 seconds', async () => {
    const video = buildVideo('a.mp4', ['-output_ts_offset', '5']);
    const { extractVideoFrame } = await pickFile(createIosDevice(), video);

    expect(await extractVideoFrame()).toMatchObject({ width: 64, height: 48 });
  });
});

describe('the stand-in', () => {
  test.each(['avi', 'mts', 'wmv', 'mkv', 'mpg'])(
    'cannot decode the video format %s',
    async (extension) => {
      const { extractVideoFrame } = await pickFile(
        createTestDevice(),
        buildVideo(`a.${extension}`),
      );

      await expect(extractVideoFrame()).rejects.toMatchObject({ code: 'DECODE_FAILED' });
    },
  );

  test('cannot decode SVG, which sharp can', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
    const { resizeImage } = await pickFile(createTestDevice(), svg);

    await expect(resizeImage()).rejects.toMatchObject({ code: 'DECODE_FAILED' });
  });
});
