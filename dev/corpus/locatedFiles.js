import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { joinBytes } from '../testing/formats/binary';
import { buildJpeg } from '../testing/formats/buildImageFiles';
import {
  buildMotionPhoto,
  buildSamsungTrailer,
  HOME,
  HOME_CITY,
  LOCATED_FILE_BUILDERS,
} from '../testing/formats/buildLocatedFiles';

const LOCATION_ARGUMENTS = [
  ...[`-EXIF:GPSLatitude=${HOME.lat}`, '-EXIF:GPSLatitudeRef=N'],
  ...[`-EXIF:GPSLongitude=${HOME.lon}`, '-EXIF:GPSLongitudeRef=E'],
  ...[`-XMP:GPSLatitude=${HOME.lat}`, `-XMP:GPSLongitude=${HOME.lon}`],
  ...['Keys', 'UserData', 'ItemList'].map(
    (group) => `-${group}:GPSCoordinates=${HOME.lat}, ${HOME.lon}`,
  ),
  ...[`-IPTC:City=${HOME_CITY}`, `-XMP:City=${HOME_CITY}`, `-XMP:LocationShownCity=${HOME_CITY}`],
];
const TAGGED_EXTENSION_PATTERN = /\.(cr2|cr3|dng|nef|orf|raf|heic|gif|tiff?|png|webp|mov|mp4)$/;
const TAGGED_JPEG_NAMES = ['apple-gainmap-new.jpg', 'ultra-hdr-samples-originals-05.jpg'];

/** Writes the files that ExifTool, ffmpeg and the test builders give a location. */
export async function writeLocatedFiles(formatDirectory, outputDirectory) {
  const writeFile = (name, bytes) => fs.writeFileSync(path.join(outputDirectory, name), bytes);
  const readFormatFile = (name) => fs.readFileSync(path.join(formatDirectory, name));
  const runTool = (command, args) => execFileSync(command, args, { cwd: outputDirectory });
  function encodeVideo(name, ...args) {
    const inputs = ['testsrc=size=96x64:duration=2', 'sine=duration=2'];
    runTool('ffmpeg', [
      ...['-v', 'error', ...inputs.flatMap((input) => ['-f', 'lavfi', '-i', input])],
      ...[...args, '-metadata', `location=+${HOME.lat}+00${HOME.lon}/`, name],
    ]);
  }

  for (const name of fs.readdirSync(formatDirectory)) {
    if (TAGGED_EXTENSION_PATTERN.test(name) || TAGGED_JPEG_NAMES.includes(name)) {
      writeFile(name, readFormatFile(name));
    }
  }
  const picturePath = path.join(formatDirectory, 'landscape-1.jpg');
  runTool('ffmpeg', ['-v', 'error', '-i', picturePath, '-s', '96x64', '-cpu-used', '8', 'a.avif']);
  runTool('exiftool', ['-q', '-q', '-m', '-overwrite_original', ...LOCATION_ARGUMENTS, '.']);

  encodeVideo('location.3gp', '-c:v', 'mpeg4', '-c:a', 'aac');
  encodeVideo('uncompressed-sound.mov', '-c:a', 'pcm_s16le');
  encodeVideo('fragmented.mp4', '-movflags', 'frag_keyframe+empty_moov');
  encodeVideo('location.mkv');
  encodeVideo('location.webm');
  writeFile('path.srt', `1\n00:00:00,000 --> 00:00:02,000\nGPS(${HOME.lon},${HOME.lat},19)\n`);
  encodeVideo('drone.mp4', '-i', 'path.srt', '-c:s', 'mov_text');

  const video = readFormatFile('with-gps.mp4');
  const samsungTrailer = buildSamsungTrailer([[0x0a30, 'MotionPhoto_Data', video]]);
  writeFile('google-video.jpg', await buildMotionPhoto(video));
  writeFile('samsung-video.jpg', joinBytes(await buildJpeg(), samsungTrailer));
  for (const [name, buildFile] of Object.entries(LOCATED_FILE_BUILDERS)) {
    // The other built files have no coded pictures.
    if (/\.(jpg|png)$/.test(name)) {
      writeFile(name, await buildFile());
    }
  }
}
