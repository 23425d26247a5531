// These files have the real structure but no coded pictures, so decoders refuse them.

import { encodeIntegers, encodeUint16, encodeUint32, joinBytes } from './binary';

const VERSION_0 = '\0\0\0\0';
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const FIXED_POINT_ONE = 0x10000;

export function buildBox(type, ...parts) {
  const payload = joinBytes(...parts);
  return joinBytes(encodeUint32(payload.length + 8), type, payload);
}

export function buildColorBox(transferFunction) {
  return buildBox('colr', 'nclx', encodeUint16(9, transferFunction, 9), [0]);
}

/** `properties` are further property boxes of the primary item, and `itemTypes` further items. */
export function buildHeif({
  width = 96,
  height = 64,
  exif,
  xmp,
  properties = [],
  itemTypes = [],
} = {}) {
  const items = [
    { info: 'hvc1\0' },
    exif && { info: 'Exif\0', data: joinBytes(encodeUint32(6), 'Exif\0\0', exif) },
    xmp && { info: 'mime\0application/rdf+xml\0', data: xmp },
    ...itemTypes.map((type) => ({ info: `${type}\0` })),
  ].filter(Boolean);
  const allProperties = [buildBox('ispe', VERSION_0, encodeUint32(width, height)), ...properties];

  // The data comes first, so that its position is known. Each item has it as its base offset.
  const fileType = buildBox('ftyp', 'heic', VERSION_0, 'mif1heic');
  let extentOffset = 0;
  const locations = items.map(({ data = [] }, index) => {
    const extent = encodeUint32(extentOffset, data.length);
    extentOffset += data.length;
    return joinBytes(
      encodeUint16(index + 1, 0),
      encodeUint32(fileType.length + 8),
      encodeUint16(1),
      extent,
    );
  });
  const infos = items.map(({ info }, index) =>
    buildBox('infe', '\x02\0\0\0', encodeUint16(index + 1, 0), info),
  );
  const associations = [allProperties.length, ...allProperties.map((_, index) => 0x81 + index)];
  return joinBytes(
    fileType,
    buildBox('mdat', ...items.map(({ data }) => data)),
    buildBox(
      'meta',
      VERSION_0,
      buildBox('pitm', VERSION_0, encodeUint16(1)),
      buildBox('iinf', VERSION_0, encodeUint16(items.length), ...infos),
      buildBox('iloc', VERSION_0, [0x44, 0x40], encodeUint16(items.length), ...locations),
      buildBox(
        'iprp',
        buildBox('ipco', ...allProperties),
        buildBox('ipma', VERSION_0, encodeUint32(1), encodeUint16(1), associations),
      ),
    ),
  );
}

/** Returns a QuickTime `meta` box of a record of key names to text. */
export function buildKeyedMetadata(textsByKey) {
  const entries = Object.entries(textsByKey);
  const keys = entries.map(([key]) => buildBox('mdta', key));
  const items = entries.map(([, text], index) =>
    buildBox(encodeUint32(index + 1), buildBox('data', encodeUint32(1, 0), Buffer.from(text))),
  );
  return buildBox(
    'meta',
    buildBox('hdlr', VERSION_0, VERSION_0, 'mdta'),
    buildBox('keys', VERSION_0, encodeUint32(keys.length), ...keys),
    buildBox('ilst', ...items),
  );
}

function buildTrack({ width, height, rotation, handlerType, sampleEntryBoxes }) {
  const [cosine, sine] = [Math.cos, Math.sin].map(
    (compute) => Math.round(compute((rotation * Math.PI) / 180)) * FIXED_POINT_ONE,
  );
  const matrix = encodeUint32(cosine, sine, 0, -sine, cosine, 0, 0, 0, 0x40000000);
  const sampleEntry = buildBox('avc1', Buffer.alloc(78), ...sampleEntryBoxes);
  return buildBox(
    'trak',
    buildBox(
      'tkhd',
      Buffer.alloc(40),
      matrix,
      encodeUint32(width * FIXED_POINT_ONE, height * FIXED_POINT_ONE),
    ),
    buildBox(
      'mdia',
      buildBox('hdlr', VERSION_0, VERSION_0, handlerType),
      buildBox('minf', buildBox('stbl', buildBox('stsd', VERSION_0, encodeUint32(1), sampleEntry))),
    ),
  );
}

/** `createdAt` is an ISO 8601 time. The movie box follows `dataLength` bytes of media data. */
export function buildVideo({
  brand = 'isom',
  width = 96,
  height = 64,
  rotation = 0,
  durationSec = 2,
  createdAt,
  handlerType = 'vide',
  sampleEntryBoxes = [],
  movieBoxes = [],
  dataLength = 16,
} = {}) {
  const creationTime = createdAt ? Date.parse(createdAt) / 1000 + SECONDS_FROM_1904_TO_1970 : 0;
  return joinBytes(
    buildBox('ftyp', brand, VERSION_0),
    joinBytes(
      encodeUint32(1),
      'mdat',
      encodeIntegers(8, [16 + dataLength]),
      Buffer.alloc(dataLength),
    ),
    buildBox(
      'moov',
      buildBox('mvhd', VERSION_0, encodeUint32(creationTime, creationTime, 600, durationSec * 600)),
      buildTrack({ width, height, rotation, handlerType, sampleEntryBoxes }),
      ...movieBoxes,
    ),
  );
}
