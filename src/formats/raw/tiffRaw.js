import { readOptionalPart } from '../corruption';
import { readNumber, readNumbers, readSize } from '../tiff/directories';
import { COMPRESSION, PHOTOMETRIC, TAG } from '../tiff/tags';
import {
  compareAreas,
  readRawPicture,
  getLongSide,
  MIN_PICTURE_TO_SENSOR_RATIO,
} from './rawPicture';
import { readMakerNote, readTaggedRange } from './makerNotes';

const JPEG_COMPRESSIONS = [COMPRESSION.oldJpeg, COMPRESSION.jpeg];
const PICTURE_PHOTOMETRICS = [PHOTOMETRIC.blackIsZero, PHOTOMETRIC.rgb, PHOTOMETRIC.yCbCr];
/** NewSubfileType of the main image and of previews. DNG's masks and depth maps have others. */
const PICTURE_SUBFILE_TYPES = [0, 1, 0x10001];

async function findPreviewRange(directory) {
  if (directory.entries.has(TAG.jpegOffset)) {
    return readTaggedRange(directory, TAG.jpegOffset, TAG.jpegLength);
  }
  const photometric =
    (await readNumber(directory, TAG.photometricInterpretation)) ?? PHOTOMETRIC.rgb;
  const isJpegStrip =
    directory.entries.get(TAG.stripOffsets)?.count === 1 &&
    JPEG_COMPRESSIONS.includes(await readNumber(directory, TAG.compression)) &&
    PICTURE_PHOTOMETRICS.includes(photometric) &&
    PICTURE_SUBFILE_TYPES.includes((await readNumber(directory, TAG.newSubfileType)) ?? 0);
  return isJpegStrip ? readTaggedRange(directory, TAG.stripOffsets, TAG.stripByteCounts) : null;
}

async function readCroppedSize(directory) {
  const [width, height] = await readNumbers(directory, TAG.defaultCropSize, 2);
  return width && height ? { width, height } : readSize(directory);
}

/** The EXIF size is the picture's in CR2 and ARW, but can be a preview's in other formats. */
async function findSensorSize(directories, exifDirectory) {
  const sizes = await Promise.all(directories.map(readCroppedSize));
  const largest = sizes.filter(Boolean).sort(compareAreas).pop() ?? null;
  const exifSize =
    exifDirectory && (await readSize(exifDirectory, TAG.pixelXDimension, TAG.pixelYDimension));
  const minLongSide = largest ? MIN_PICTURE_TO_SENSOR_RATIO * getLongSide(largest) : 0;
  return exifSize && getLongSide(exifSize) >= minLongSide ? exifSize : largest;
}

/**
 * Resolves with the container fields of a CR2, NEF, ARW, DNG, ORF or PEF, given all its image
 * `directories`.
 */
export async function readTiffRaw(reader, directories, exifDirectory) {
  const makerNote = await readOptionalPart(() => readMakerNote(exifDirectory));
  const sensorSize = makerNote?.cropSize ?? (await findSensorSize(directories, exifDirectory));
  const previewRanges = await Promise.all(directories.map(findPreviewRange));
  return readRawPicture(reader, sensorSize, [...previewRanges, makerNote?.previewRange]);
}
