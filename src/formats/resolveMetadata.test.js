import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildExif, buildXmp } from '@dev/testing/formats/buildMetadata';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { MAX_BLOCK_BYTES, MAX_TAKEOUT_BYTES, MAX_XML_TAG_COUNT, MAX_XMP_BYTES } from './limits';
import { mergeRecords } from './metadata/mergeRecords';
import { resolveMetadata } from './resolveMetadata';

const applySidecar = (metadata, xmpBytes) =>
  resolveMetadata({ metadata, fileName: 'a.jpg', xmpBytes });

let embedded;

beforeAll(async () => {
  const exif = buildExif({
    model: 'X100',
    dateTimeOriginal: '2021:08:28 23:30:00',
    offsetTimeOriginal: '+02:00',
    lat: 10,
    lon: 20,
    altitudeM: 30,
  });
  const xmp = buildXmp({ keywords: ['old'], caption: 'Embedded' });
  embedded = (await readFromMemory(buildJpeg({ exif, xmp }))).metadata;
});

test('replaces the keywords and keeps what the sidecar lacks', () => {
  const metadata = applySidecar(embedded, buildXmp({ keywords: ['new'] }));

  expect(metadata).toEqual({ ...embedded, iptcKeywords: ['new'] });
});

test('replaces a capture time together with its offset', () => {
  const sidecar = buildXmp({ attributes: 'exif:DateTimeOriginal="1999-01-02T03:04:05"' });

  expect(applySidecar(embedded, sidecar)).toMatchObject({
    takenAt: '1999-01-02T03:04:05',
    takenAtOffset: null,
  });
});

test('keeps the sub-seconds and offset of a capture time that the sidecar repeats', () => {
  const burstFrame = { ...embedded, takenAtSubseconds: '42' };
  const sidecar = buildXmp({ attributes: 'exif:DateTimeOriginal="2021:08:28 23:30:00.000"' });

  expect(applySidecar(burstFrame, sidecar)).toEqual(burstFrame);
});

test('replaces a location together with its altitude', () => {
  const sidecar = buildXmp({ attributes: 'exif:GPSLatitude="1,0N" exif:GPSLongitude="2,0W"' });

  expect(applySidecar(embedded, sidecar)).toMatchObject({ lat: 1, lon: -2, altitudeM: null });
});

test('keeps the capture time when the sidecar has only a creation date', () => {
  const sidecar = buildXmp({ attributes: 'xmp:CreateDate="2025-01-01T00:00:00"' });

  expect(applySidecar(embedded, sidecar).takenAt).toBe('2021-08-28T23:30:00');
});

test('changes nothing when the sidecar is not XML', () => {
  expect(applySidecar(embedded, Buffer.from([0, 255, 60, 60]))).toEqual(embedded);
});

test('takes rating 0 from the sidecar', () => {
  const sidecar = buildXmp({ attributes: 'xmp:Rating="0"' });

  expect(applySidecar({ ...embedded, rating: 4 }, sidecar).rating).toBe(0);
});

test.each([
  ['truncated', () => buildXmp({ keywords: ['new', 'newer'] }).subarray(0, -90)],
  ['too long to parse', () => buildXmp({ keywords: ['new'], caption: 'x'.repeat(MAX_XMP_BYTES) })],
  ['too long', () => buildXmp({ keywords: ['new'], elements: ' '.repeat(MAX_BLOCK_BYTES) })],
  [
    'of too many tags',
    () => buildXmp({ keywords: ['new'], elements: '<a/>'.repeat(MAX_XML_TAG_COUNT) }),
  ],
  ['full of faults', () => buildXmp({ keywords: ['new'], elements: '&a;'.repeat(100) })],
])('changes nothing when the sidecar is %s', (_, buildSidecar) => {
  expect(applySidecar(embedded, buildSidecar())).toEqual(embedded);
});

const NO_METADATA = mergeRecords([]);
const SCAN_METADATA = {
  ...NO_METADATA,
  takenAt: '2022-03-04T10:00:00',
  takenAtSource: 'fileCreation',
};

test('takes the year in an XMP sidecar over a scan date of that year', () => {
  const sidecar = buildXmp({ attributes: 'photoshop:DateCreated="2022"' });

  expect(applySidecar(SCAN_METADATA, sidecar)).toMatchObject({
    takenAt: '2022',
    takenAtSource: 'xmpSidecar',
  });
});

describe('a Takeout sidecar', () => {
  const SIDECAR = {
    title: 'a.jpg',
    description: 'Ausflug – 2009',
    photoTakenTime: { timestamp: '1258372800' },
    geoData: { latitude: 46.5, longitude: 7.9, altitude: 0 },
    people: [{ name: 'Ann' }],
  };

  function applyTakeout({ metadata = NO_METADATA, fileName = 'a.jpg', ...values }) {
    const takeoutBytes = Buffer.from(JSON.stringify({ ...SIDECAR, ...values }));
    return resolveMetadata({ metadata, fileName, takeoutBytes });
  }

  test('supplies the date, location, description and people', () => {
    expect(applyTakeout({})).toMatchObject({
      takenAt: '2009-11-16T12:00:00',
      takenAtSource: 'takeout',
      lat: 46.5,
      lon: 7.9,
      altitudeM: null,
      descriptions: ['Ausflug – 2009'],
      people: ['Ann'],
      title: null,
    });
  });

  test("leaves the camera's time and location", () => {
    const metadata = applyTakeout({ metadata: embedded });

    expect(metadata).toMatchObject({ takenAt: '2021-08-28T23:30:00', lat: 10 });
  });

  test('outranks the day of a scan', () => {
    expect(applyTakeout({ metadata: SCAN_METADATA }).takenAtSource).toBe('takeout');
  });

  test('outranks the file name', () => {
    expect(applyTakeout({ fileName: 'IMG-20190714-WA0003.jpg' }).takenAt).toMatch(/^2009/);
  });

  test('gets its time zone from the file name', () => {
    expect(applyTakeout({ fileName: 'IMG_20091116_210000.jpg' })).toMatchObject({
      takenAt: '2009-11-16T21:00:00',
      takenAtOffset: '+09:00',
    });
  });

  test('can be from before 1970', () => {
    const photoTakenTime = { timestamp: '-86400' };

    expect(applyTakeout({ photoTakenTime }).takenAt).toBe('1969-12-31T00:00:00');
  });

  test('falls back to geoDataExif for (0, 0)', () => {
    const geoData = { latitude: 0, longitude: 0 };

    expect(applyTakeout({ geoData, geoDataExif: { latitude: 1, longitude: 2 } }).lat).toBe(1);
  });

  test.each([
    ['truncated', '{"description": "Out'],
    ['no object', 'null'],
    ['of other types', '{"description":[1],"people":[null,3],"geoData":"a","photoTakenTime":{}}'],
    ['without a time', '{"photoTakenTime":{"timestamp":"0"}}'],
    ['too long', JSON.stringify(SIDECAR) + ' '.repeat(MAX_TAKEOUT_BYTES)],
  ])('changes nothing when it is %s', (_, text) => {
    const input = { metadata: NO_METADATA, fileName: 'a.jpg', takeoutBytes: Buffer.from(text) };

    expect(resolveMetadata(input)).toEqual(NO_METADATA);
  });
});

describe('a date in the file name', () => {
  test.each([
    ['no date', () => NO_METADATA, '1985-06-01'],
    ['the later day of its scanning', () => SCAN_METADATA, '1985-06-01'],
    ['a capture time', () => embedded, '2021-08-28T23:30:00'],
  ])('applies to a file with %s only when that is no better', (_, getMetadata, takenAt) => {
    const input = { metadata: getMetadata(), fileName: '1985-06-01 wedding.jpg' };

    expect(resolveMetadata(input).takenAt).toBe(takenAt);
  });

  test('does not replace an earlier creation date', () => {
    const input = { metadata: SCAN_METADATA, fileName: 'IMG-20230101-WA0001.jpg' };

    expect(resolveMetadata(input)).toEqual(SCAN_METADATA);
  });
});

test('reads a sidecar that only its edit history makes too long to parse', () => {
  const elements = `<xmpMM:History>${'x'.repeat(MAX_XMP_BYTES)}</xmpMM:History>`;

  const { iptcKeywords } = applySidecar(embedded, buildXmp({ keywords: ['new'], elements }));

  expect(iptcKeywords).toEqual(['new']);
});
