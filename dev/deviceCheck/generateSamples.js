// node dev/deviceCheck/generateSamples.js: rewrites samples.json, the media of the device check.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const sharp = require('sharp');

const SIZE = { width: 96, height: 64 };
const GPS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '48/1 51/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '2/1 21/1 0/1',
};

const createFlatImage = (background, channels = 3) =>
  sharp({ create: { ...SIZE, channels, background } });

/** Red on the left and blue on the right. */
function createTwoColorImage() {
  const pixels = Buffer.alloc(SIZE.width * SIZE.height * 3);
  for (let index = 0; index < SIZE.width * SIZE.height; index += 1) {
    pixels[index * 3 + (index % SIZE.width < SIZE.width / 2 ? 0 : 2)] = 255;
  }
  return sharp(pixels, { raw: { ...SIZE, channels: 3 } });
}

/** Level 64 on the left and level 192 on the right. */
function createGrayEdgeImage() {
  const getLevel = (_, index) => (index % SIZE.width < SIZE.width / 2 ? 64 : 192);
  const pixels = Uint8Array.from({ length: SIZE.width * SIZE.height }, getLevel);
  return sharp(pixels, { raw: { ...SIZE, channels: 1 } });
}

/** Returns a green picture or clip. The MP4 muxer needs a file that it can seek in. */
function runFfmpeg(fileName, inputOptions, outputOptions) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'proofsheet-'));
  const outputPath = path.join(directory, fileName);
  const options = `-v error -f lavfi -i color=lime:${inputOptions} -bitexact ${outputOptions}`;
  execFileSync('ffmpeg', [...options.split(' '), outputPath]);
  const bytes = fs.readFileSync(outputPath);
  fs.rmSync(directory, { recursive: true });
  return bytes;
}

function createVideo(startSeconds) {
  const encoding = '-c:v libx264 -profile:v baseline -bsf:v filter_units=remove_types=6';
  return runFfmpeg(
    'a.mp4',
    'size=160x128:rate=5:duration=1',
    `${encoding} -output_ts_offset ${startSeconds}`,
  );
}

async function generateSamples() {
  const samples = {
    jpeg: createTwoColorImage().jpeg().toBuffer(),
    sidewaysJpeg: createTwoColorImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    locatedJpeg: createFlatImage('teal')
      .withExif({ IFD0: { Model: 'X100' }, IFD3: GPS })
      .jpeg()
      .toBuffer(),
    displayP3Jpeg: createFlatImage({ r: 230, g: 40, b: 40 })
      .withIccProfile('p3')
      .jpeg({ quality: 95 })
      .toBuffer(),
    transparentPng: createFlatImage({ r: 0, g: 0, b: 0, alpha: 0 }, 4).png().toBuffer(),
    grayEdgePng: createGrayEdgeImage().png().toBuffer(),
    webp: createTwoColorImage().webp().toBuffer(),
    gif: createTwoColorImage().gif().toBuffer(),
    avif: createTwoColorImage().avif().toBuffer(),
    tiff: createTwoColorImage().tiff({ compression: 'deflate' }).toBuffer(),
    bmp: runFfmpeg('a.bmp', 'size=12x8', '-frames:v 1'),
    video: createVideo(0),
    delayedVideo: createVideo(0.1),
  };
  const base64ByName = {};
  for (const [name, bytes] of Object.entries(samples)) {
    base64ByName[name] = (await bytes).toString('base64');
  }
  fs.writeFileSync(
    path.join(__dirname, 'samples.json'),
    `${JSON.stringify(base64ByName, null, 2)}\n`,
  );
}

generateSamples();
