import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildExif, buildXmp } from '@dev/testing/formats/buildMetadata';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { applySidecar } from './sidecar';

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
