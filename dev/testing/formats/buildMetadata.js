import { TAG } from '@/formats/tiff/tags';
import { encodeUint16, joinBytes } from './binary';
import { buildTiffStructure, tiffValue } from './buildTiffStructure';

const toRational = (value) => (value === undefined ? undefined : tiffValue.rationals(value));

function toDegreesMinutesSeconds(coordinate) {
  const seconds = Math.abs(coordinate) * 3600;
  return tiffValue.rationals(
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  );
}

/** Returns the main, EXIF and GPS directories of `fields`. `exifTags` adds tags by number. */
export function buildExifDirectories(fields = {}) {
  const { lat, lon, altitudeM } = fields;
  return {
    main: {
      0x010f: fields.make,
      0x0110: fields.model,
      0x0112: fields.orientation && tiffValue.shorts(fields.orientation),
    },
    exif: {
      0x829a: toRational(fields.exposureSec),
      0x829d: toRational(fields.aperture),
      0x8827: fields.iso && tiffValue.shorts(fields.iso),
      0x9003: fields.dateTimeOriginal,
      0x9004: fields.dateTimeDigitized,
      0x9010: fields.offsetTime,
      0x9011: fields.offsetTimeOriginal,
      0x920a: toRational(fields.focalLengthMm),
      0x9291: fields.subsecTimeOriginal,
      0xa434: fields.lens,
      ...fields.exifTags,
    },
    gps:
      lat === undefined
        ? {}
        : {
            1: lat < 0 ? 'S' : 'N',
            2: toDegreesMinutesSeconds(lat),
            3: lon < 0 ? 'W' : 'E',
            4: toDegreesMinutesSeconds(lon),
            5: tiffValue.bytes(Buffer.of(altitudeM < 0 ? 1 : 0)),
            6: toRational(altitudeM && Math.abs(altitudeM)),
          },
  };
}

/** Returns the tags of a main directory that links to the EXIF and GPS directories of `fields`. */
export function buildExifTags(fields) {
  const { main, exif, gps } = buildExifDirectories(fields);
  return {
    ...main,
    [TAG.exifDirectory]: tiffValue.offsets(exif),
    [TAG.gpsDirectory]: tiffValue.offsets(gps),
  };
}

export function buildExif(fields, structureOptions) {
  return buildTiffStructure(buildExifTags(fields), structureOptions);
}

const escapeXml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function buildXmpList(name, listType, texts) {
  const items = texts.map((text) => `<rdf:li>${escapeXml(text)}</rdf:li>`).join('');
  return texts.length > 0 ? `<${name}><rdf:${listType}>${items}</rdf:${listType}></${name}>` : '';
}

/** Returns an XMP packet. `attributes` and `elements` are further XML of its rdf:Description. */
export function buildXmp({ keywords = [], caption, attributes = '', elements = '' } = {}) {
  return Buffer.from(`<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" ${attributes}>
        ${buildXmpList('dc:subject', 'Bag', keywords)}
        ${buildXmpList('dc:description', 'Alt', caption ? [caption] : [])}
        ${elements}
      </rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`);
}

/** Returns an IPTC-IIM block. `encoding` is 'utf8' or 'latin1'. */
export function buildIptc({ keywords = [], caption, date, time, encoding = 'utf8' }) {
  function buildDataset(datasetNumber, text) {
    const bytes = Buffer.from(text ?? '', encoding);
    return text && joinBytes([0x1c, 2, datasetNumber], encodeUint16(bytes.length), bytes);
  }
  return joinBytes(
    ...keywords.map((keyword) => buildDataset(25, keyword)),
    buildDataset(55, date),
    buildDataset(60, time),
    buildDataset(120, caption),
  );
}
