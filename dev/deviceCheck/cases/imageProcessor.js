import { assertClose, assertEqual, assertOneOf, assertRejects, getErrorCode } from '../assertions';
import { SAMPLES } from '../samples';

const THUMBNAIL = { width: 48, height: 48, mode: 'contain', format: 'jpeg', quality: 90 };
const RGBA = { mode: 'stretch', format: 'rgba' };
const COLOR_TOLERANCE = 8;
const LIGHT_GRAY_LEVEL = 192;
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

/** Moves the new cache file `image` into the case's directory, which is deleted after the run. */
async function takeOutput({ appStorage, appUri }, image) {
  const uri = `${appUri}/${image.uri.split('/').at(-1)}`;
  await appStorage.moveFile(image.uri, uri);
  return { ...image, uri };
}

async function resizeImage(context, uri, options) {
  const image = await context.imageProcessor.resizeImage({ uri, ...THUMBNAIL, ...options });
  return takeOutput(context, image);
}

async function resizeSample(context, name, bytes, options) {
  return resizeImage(context, (await context.createFile(name, bytes)).uri, options);
}

async function extractFrame(context, content) {
  const { uri } = await context.createFile('a #1.mp4', content);
  return takeOutput(context, await context.imageProcessor.extractVideoFrame(uri));
}

/** Resolves with the top left and the bottom right pixel of `image`, each as red, green, blue, alpha. */
async function readCorners(context, { uri, width, height }) {
  const output = await resizeImage(context, uri, {
    width,
    height,
    mode: 'stretch',
    format: 'rgba',
  });
  const pixels = await context.appStorage.readFile(output.uri);
  assertEqual(pixels.length, width * height * 4);
  return [...pixels.subarray(0, 4), ...pixels.subarray(-4)];
}

const createSizeCase = (name, bytes, options, expectedSize) => async (context) => {
  const { width, height } = await resizeSample(context, name, bytes, options);

  assertEqual([width, height], expectedSize);
};

const createJpegSizeCase = (options, expectedSize) =>
  createSizeCase('a #1.jpg', SAMPLES.jpeg, options, expectedSize);

const createColorCase = (name, bytes, options, expectedCorners) => async (context) => {
  const image = await resizeSample(context, name, bytes, options);

  assertClose(await readCorners(context, image), expectedCorners, COLOR_TOLERANCE);
};

const createSignatureCase = (format, expectedBytes) => async (context) => {
  const { uri } = await resizeSample(context, 'a.jpg', SAMPLES.jpeg, { format });

  assertEqual(await context.fileSystem.readRange(uri, 0, 2), expectedBytes);
};

const createFrameCase = (bytes) => async (context) => {
  const { width, height } = await extractFrame(context, bytes);

  assertEqual([width, height], [160, 128]);
};

export const IMAGE_PROCESSOR_CASES = {
  'contain keeps the aspect ratio': createJpegSizeCase({}, [48, 32]),
  'contain never enlarges': createJpegSizeCase({ width: 200, height: 200 }, [96, 64]),
  'stretch enlarges to the exact size': createJpegSizeCase(
    { mode: 'stretch', width: 99, height: 99 },
    [99, 99],
  ),
  'rotation applies before the size': createJpegSizeCase({ rotation: 90 }, [32, 48]),
  'the EXIF orientation applies before the size': createSizeCase(
    'a.jpg',
    SAMPLES.sidewaysJpeg,
    {},
    [32, 48],
  ),

  'rotation is clockwise': createColorCase('a.jpg', SAMPLES.jpeg, { rotation: 90 }, [
    ...RED,
    ...BLUE,
  ]),
  // The 96 rows are more than one band of Android's rgba writer.
  'the EXIF orientation turns the pixels': createColorCase(
    'a.jpg',
    SAMPLES.sidewaysJpeg,
    { width: 96, height: 96 },
    [...RED, ...BLUE],
  ),
  'a JPEG shows transparent pixels as white': createColorCase(
    'a.png',
    SAMPLES.transparentPng,
    {},
    [255, 255, 255, 255],
  ),

  'converts Display P3 to sRGB': async (context) => {
    const { uri } = await resizeSample(context, 'a.jpg', SAMPLES.displayP3Jpeg, RGBA);

    assertClose(await context.fileSystem.readRange(uri, 0, 3), [230, 40, 40], COLOR_TOLERANCE);
  },

  // A Lanczos filter overshoots beside an edge; a bilinear or box filter never does.
  'scales rgba pixels with a Lanczos filter': async (context) => {
    const { uri } = await resizeSample(context, 'a.png', SAMPLES.grayEdgePng, RGBA);

    const row = await context.fileSystem.readRange(uri, 0, THUMBNAIL.width * 4);
    const maxLevel = Math.max(...row.filter((_, offset) => offset % 4 === 0));
    assertClose([maxLevel], [LIGHT_GRAY_LEVEL + 8], 7);
  },

  'writes a JPEG': createSignatureCase('jpeg', [0xff, 0xd8]),
  'writes a PNG': createSignatureCase('png', [0x89, 0x50]),

  'drops the metadata': async (context) => {
    const { uri } = await resizeSample(context, 'a.jpg', SAMPLES.locatedJpeg);

    const text = String.fromCharCode(...(await context.appStorage.readFile(uri)));
    assertEqual(text.includes('X100'), false);
  },

  'decodes WebP': createSizeCase('a.webp', SAMPLES.webp, {}, [48, 32]),
  'decodes GIF': createSizeCase('a.gif', SAMPLES.gif, {}, [48, 32]),
  'decodes BMP': createSizeCase('a.bmp', SAMPLES.bmp, {}, [12, 8]),
  'decodes a JPEG without its end marker': createSizeCase(
    'a.jpg',
    SAMPLES.jpeg.subarray(0, -2),
    {},
    [48, 32],
  ),

  'decodes AVIF, or reports that it cannot': async (context) => {
    const code = await getErrorCode(resizeSample(context, 'a.avif', SAMPLES.avif));

    assertOneOf(code, [null, 'DECODE_FAILED']);
    return code ?? 'decoded';
  },

  'canDecodeTiff tells whether a TIFF can be resized': async (context) => {
    const code = await getErrorCode(resizeSample(context, 'a.tif', SAMPLES.tiff));

    assertEqual(code, context.imageProcessor.canDecodeTiff ? null : 'DECODE_FAILED');
  },

  'reports a corrupt image': (context) =>
    assertRejects(resizeSample(context, 'a.jpg', 'text'), 'DECODE_FAILED'),

  'extracts a full-size video frame': createFrameCase(SAMPLES.video),
  'extracts a first frame that starts after time 0': createFrameCase(SAMPLES.delayedVideo),
  'reports a corrupt video': (context) =>
    assertRejects(extractFrame(context, 'text'), 'DECODE_FAILED'),
};
