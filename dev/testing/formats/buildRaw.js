import { COMPRESSION, PHOTOMETRIC, TAG } from '@/formats/tiff/tags';
import { encodeUint16, encodeUint32, joinBytes } from './binary';
import { buildJpeg } from './buildImageFiles';
import { buildBox } from './buildIsoMedia';
import { buildExif, buildExifDirectories, buildExifTags } from './buildMetadata';
import { buildTiffStructure, tiffValue } from './buildTiffStructure';

export const SENSOR_SIZE = { width: 3000, height: 2000 };

const { bytes, offsets, shorts } = tiffValue;
const { width: SENSOR_WIDTH, height: SENSOR_HEIGHT } = SENSOR_SIZE;
const SIZE_TAGS = { [TAG.imageWidth]: SENSOR_WIDTH, [TAG.imageLength]: SENSOR_HEIGHT };
const SENSOR_DIRECTORY = {
  ...SIZE_TAGS,
  [TAG.photometricInterpretation]: PHOTOMETRIC.colorFilterArray,
};
/** A lossless JPEG that is larger than any preview, as Canon stores its sensor data. */
const LOSSLESS_JPEG = joinBytes(
  '\xff\xd8\xff\xc3\0\x08\x0e',
  encodeUint16(SENSOR_HEIGHT, SENSOR_WIDTH),
  '\0\xff\xda',
);

export const buildJpegTags = (jpeg) => ({
  [TAG.jpegOffset]: offsets(jpeg),
  [TAG.jpegLength]: jpeg.length,
});

function buildStripTags(jpeg, compression) {
  return {
    [TAG.compression]: compression,
    [TAG.stripOffsets]: offsets(jpeg),
    [TAG.stripByteCounts]: jpeg.length,
  };
}

function buildCr2({ preview, fields }) {
  const exifTags = { [TAG.pixelXDimension]: SENSOR_WIDTH, [TAG.pixelYDimension]: SENSOR_HEIGHT };
  const main = {
    ...buildExifTags({ ...fields, exifTags }),
    ...buildStripTags(preview, COMPRESSION.oldJpeg),
    next: buildStripTags(LOSSLESS_JPEG, COMPRESSION.oldJpeg),
  };
  return buildTiffStructure(main, { signature: 'CR\x02\0\0\0\0\0' });
}

function buildCr3({ preview, fields }) {
  const { main, exif, gps } = buildExifDirectories(fields);
  const canonBox = buildBox(
    'uuid',
    Buffer.from('85c0b687820f11e08111f4ce462b6a48', 'hex'),
    buildBox('CMT1', buildTiffStructure({ ...main, ...SIZE_TAGS })),
    buildBox('CMT2', buildTiffStructure(exif)),
    buildBox('CMT4', buildTiffStructure(gps)),
  );
  const previewBox = buildBox(
    'uuid',
    Buffer.from('eaf42b5e1c984b88b9fbb7dc406e4d16', 'hex'),
    encodeUint32(0, 1),
    buildBox('PRVW', Buffer.alloc(12), encodeUint32(preview.length), preview),
  );
  return joinBytes(
    buildBox('ftyp', 'crx \0\0\0\x01crx isom'),
    buildBox('moov', canonBox),
    previewBox,
  );
}

function buildNef({ preview, fields }) {
  const main = {
    ...buildExifTags(fields),
    [TAG.subDirectories]: offsets(buildJpegTags(preview), SENSOR_DIRECTORY),
  };
  return buildTiffStructure(main, { isLittleEndian: false });
}

function buildArw({ preview, fields }) {
  return buildTiffStructure({
    ...buildExifTags(fields),
    ...buildJpegTags(preview),
    [TAG.subDirectories]: offsets(SENSOR_DIRECTORY),
  });
}

/** Its sensor data is a baseline JPEG, as in a lossy DNG. */
async function buildDng({ preview, fields }) {
  const sensorDirectory = {
    ...buildStripTags(await buildJpeg({ width: 600, height: 400 }), COMPRESSION.jpeg),
    [TAG.imageWidth]: SENSOR_WIDTH + 40,
    [TAG.imageLength]: SENSOR_HEIGHT + 20,
    [TAG.photometricInterpretation]: PHOTOMETRIC.linearRaw,
    [TAG.defaultCropSize]: tiffValue.rationals(SENSOR_WIDTH, SENSOR_HEIGHT),
  };
  return buildTiffStructure({
    ...buildExifTags(fields),
    ...buildStripTags(preview, COMPRESSION.jpeg),
    [TAG.newSubfileType]: 1,
    [TAG.photometricInterpretation]: PHOTOMETRIC.yCbCr,
    [TAG.dngVersion]: bytes(Buffer.of(1, 4, 0, 0)),
    [TAG.subDirectories]: offsets(sensorDirectory),
  });
}

function buildRaf({ previewWithExif: preview }) {
  const records = joinBytes(
    encodeUint32(2),
    encodeUint16(0x100, 4, 1, 1, 0x111, 4, SENSOR_HEIGHT, SENSOR_WIDTH),
  );
  const sensorData = Buffer.alloc(64);
  const offsetTable = encodeUint32(
    ...[108, preview.length],
    ...[108 + preview.length, records.length],
    ...[108 + preview.length + records.length, sensorData.length],
  );
  return joinBytes('FUJIFILMCCD-RAW '.padEnd(84, '\0'), offsetTable, preview, records, sensorData);
}

function buildOrf({ preview, fields }) {
  const noteDirectory = {
    0x2020: offsets({ 0x0101: offsets(preview), 0x0102: preview.length }),
    0x2040: offsets({ 0x0614: SENSOR_WIDTH, 0x0615: SENSOR_HEIGHT }),
  };
  const note = buildTiffStructure(noteDirectory, { prefix: 'OM SYSTEM\0\0\0II\x04\0' });
  const main = buildExifTags({ ...fields, exifTags: { [TAG.makerNote]: bytes(note) } });
  return buildTiffStructure(main, { magicNumber: 0x4f52 });
}

function buildRw2({ previewWithExif }) {
  const borders = {
    4: shorts(4),
    5: shorts(8),
    6: shorts(SENSOR_HEIGHT + 4),
    7: shorts(SENSOR_WIDTH + 8),
  };
  return buildTiffStructure({ ...borders, 0x2e: bytes(previewWithExif) }, { magicNumber: 0x55 });
}

function buildPef({ preview, fields }) {
  const note = buildTiffStructure(
    { 3: preview.length, 4: offsets(preview) },
    { prefix: 'PENTAX \0MM', isLittleEndian: false },
  );
  return buildTiffStructure({
    ...buildExifTags({ ...fields, exifTags: { [TAG.makerNote]: bytes(note) } }),
    ...SENSOR_DIRECTORY,
  });
}

const RAW_BUILDERS = {
  cr2: { make: 'Canon', build: buildCr2 },
  cr3: { make: 'Canon', build: buildCr3 },
  nef: { make: 'NIKON CORPORATION', build: buildNef },
  arw: { make: 'SONY', build: buildArw },
  dng: { make: 'Leica Camera AG', build: buildDng },
  raf: { make: 'FUJIFILM', build: buildRaf },
  orf: { make: 'OM Digital Solutions', build: buildOrf },
  rw2: { make: 'Panasonic', build: buildRw2 },
  pef: { make: 'PENTAX', build: buildPef },
};

export const RAW_FORMATS = Object.keys(RAW_BUILDERS);

/**
 * Returns a RAW file with a sensor of SENSOR_SIZE, without its data. `previewOptions` go to
 * buildImage, and the other options to buildExif.
 */
export async function buildRaw(format, { previewOptions, ...exifFields } = {}) {
  const { make, build } = RAW_BUILDERS[format];
  const fields = { make, ...exifFields };
  return build({
    fields,
    preview: await buildJpeg(previewOptions),
    previewWithExif: await buildJpeg({ ...previewOptions, exif: buildExif(fields) }),
  });
}
