import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildExif, buildIptc, buildXmp } from '@dev/testing/formats/buildMetadata';
import { tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';

const readMetadata = async (blocks) => (await readFromMemory(buildJpeg(blocks))).metadata;
const readExifMetadata = (fields) => readMetadata({ exif: buildExif(fields) });
const readXmpMetadata = (options) => readMetadata({ xmp: buildXmp(options) });

describe('exposure', () => {
  const EXPOSURE = { lens: '50mm', iso: 400, aperture: 2.8, exposureSec: 0.004, focalLengthMm: 50 };

  test.each([true, false])('is read with isLittleEndian %s', async (isLittleEndian) => {
    expect(await readMetadata({ exif: buildExif(EXPOSURE, { isLittleEndian }) })).toMatchObject(
      EXPOSURE,
    );
  });

  test('is read from XMP when EXIF lacks it', async () => {
    const metadata = await readXmpMetadata({
      attributes:
        'aux:Lens="50mm" exif:FNumber="28/10" exif:ExposureTime="1/250" exif:FocalLength="50"',
      elements:
        '<exif:ISOSpeedRatings><rdf:Seq><rdf:li>400</rdf:li></rdf:Seq></exif:ISOSpeedRatings>',
    });

    expect(metadata).toMatchObject(EXPOSURE);
  });

  test('falls back to APEX values', async () => {
    const exifTags = { 0x9201: tiffValue.rationals(8), 0x9202: tiffValue.rationals(4) };

    expect(await readExifMetadata({ exifTags })).toMatchObject({
      aperture: 4,
      exposureSec: 1 / 256,
    });
  });

  test('takes an ISO above 65535 from the exposure index', async () => {
    expect((await readExifMetadata({ iso: 65535, exifTags: { 0x8832: 102400 } })).iso).toBe(102400);
  });

  test.each(['----', '0.0 mm f/0.0', ' '])('has no lens for the placeholder "%s"', async (lens) => {
    expect((await readExifMetadata({ lens })).lens).toBeNull();
  });
});

describe('location', () => {
  test('(0, 0) is no location', async () => {
    const metadata = await readExifMetadata({ lat: 0, lon: 0, altitudeM: 5 });

    expect(metadata).toMatchObject({ lat: null, lon: null, altitudeM: null });
  });

  test('on the prime meridian is valid', async () => {
    const metadata = await readExifMetadata({ lat: 51.4779, lon: 0 });

    expect(metadata).toMatchObject({ lat: expect.closeTo(51.4779, 6), lon: 0 });
  });

  test('south, west and below sea level is negative', async () => {
    const metadata = await readExifMetadata({ lat: -34.5, lon: -56.25, altitudeM: -12 });

    expect(metadata).toMatchObject({ lat: -34.5, lon: -56.25, altitudeM: -12 });
  });

  test('beyond the pole is no location', async () => {
    expect((await readExifMetadata({ lat: 91, lon: 10 })).lat).toBeNull();
  });

  test('is read from XMP', async () => {
    const attributes =
      'exif:GPSLatitude="34,30.0S" exif:GPSLongitude="56,15,0E" exif:GPSAltitude="25/2"';

    expect(await readXmpMetadata({ attributes })).toMatchObject({
      lat: -34.5,
      lon: 56.25,
      altitudeM: 12.5,
    });
  });

  test('of a depicted place is not the location', async () => {
    const place = '<rdf:li exif:GPSLatitude="10,0N" exif:GPSLongitude="20,0E"/>';
    const elements = `<ext:LocationShown><rdf:Bag>${place}</rdf:Bag></ext:LocationShown>`;

    expect((await readXmpMetadata({ elements })).lat).toBeNull();
  });
});

describe('capture time', () => {
  test('is the recorded wall clock, whatever its offset', async () => {
    const metadata = await readExifMetadata({
      dateTimeOriginal: '2021:08:28 23:30:00',
      subsecTimeOriginal: '045',
      offsetTimeOriginal: '-07:00',
    });

    expect(metadata).toMatchObject({
      takenAt: '2021-08-28T23:30:00',
      takenAtSubseconds: '045',
      takenAtOffset: '-07:00',
    });
  });

  test('takes OffsetTimeOriginal, not OffsetTime', async () => {
    const metadata = await readExifMetadata({
      dateTimeOriginal: '2021:08:28 23:30:00',
      offsetTime: '+01:00',
      offsetTimeOriginal: '+02:00',
    });

    expect(metadata.takenAtOffset).toBe('+02:00');
  });

  test.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2021:02:30 10:00:00',
    '2021:08:28 25:00:00',
    undefined,
  ])('is null for "%s"', async (dateTimeOriginal) => {
    expect((await readExifMetadata({ dateTimeOriginal })).takenAt).toBeNull();
  });

  test('of a scan is the date of the picture, not of the scanning', async () => {
    const metadata = await readMetadata({
      exif: buildExif({ dateTimeDigitized: '2020:01:01 10:00:00' }),
      xmp: buildXmp({ attributes: 'photoshop:DateCreated="1962-07-14"' }),
    });

    expect(metadata.takenAt).toBe('1962-07-14');
  });

  test.each(['1978', '1965-07'])('"%s" outranks the day of the scanning', async (takenAt) => {
    const metadata = await readMetadata({
      exif: buildExif({ dateTimeDigitized: '2020:01:01 10:00:00' }),
      xmp: buildXmp({ attributes: `photoshop:DateCreated="${takenAt}"` }),
    });

    expect(metadata).toMatchObject({ takenAt, takenAtSource: 'editor' });
  });

  test.each([
    ['1978:  :     :  :  ', '1978'],
    ['1965:07:00 00:00:00', '1965-07'],
    ['1965:07:04   :  :  ', '1965-07-04'],
    ['1998:01:02 12:00', '1998-01-02T12:00:00'],
  ])('of EXIF "%s" is %s', async (dateTimeOriginal, takenAt) => {
    expect((await readExifMetadata({ dateTimeOriginal })).takenAt).toBe(takenAt);
  });

  test.each([
    ['19780000', '1978'],
    ['19650704', '1965-07-04'],
  ])('of IPTC "%s" is %s', async (date, takenAt) => {
    expect((await readMetadata({ iptc: buildIptc({ date }) })).takenAt).toBe(takenAt);
  });

  test('has no time when an editor wrote midnight', async () => {
    const attributes = 'photoshop:DateCreated="2007-11-19T00:00-08:00"';

    expect((await readXmpMetadata({ attributes })).takenAt).toBe('2007-11-19');
  });

  test('is read from IPTC', async () => {
    const metadata = await readMetadata({
      iptc: buildIptc({ date: '20210828', time: '233000+0200' }),
    });

    expect(metadata).toMatchObject({ takenAt: '2021-08-28T23:30:00', takenAtOffset: '+02:00' });
  });
});

describe('text', () => {
  const keywords = ['Jönköping', 'R&D', '2024', '007', 'true'];

  test.each([
    ['UTF-8 IPTC', { iptc: buildIptc({ keywords, caption: 'Café' }) }],
    ['Latin-1 IPTC', { iptc: buildIptc({ keywords, caption: 'Café', encoding: 'latin1' }) }],
    ['XMP', { xmp: buildXmp({ keywords, caption: 'Café' }) }],
  ])('in %s keeps its spelling', async (_, blocks) => {
    expect(await readMetadata(blocks)).toMatchObject({
      iptcKeywords: keywords,
      iptcCaption: 'Café',
    });
  });

  test('unites the keywords of XMP and IPTC in any Unicode form', async () => {
    const metadata = await readMetadata({
      xmp: buildXmp({ keywords: ['sea', 'e\u0301te\u0301'] }),
      iptc: buildIptc({ keywords: ['été', 'boat'] }),
    });

    expect(metadata.iptcKeywords).toEqual(['sea', 'été', 'boat']);
  });

  test('has a keyword once when IPTC holds only its first 64 bytes', async () => {
    const keyword = 'Национальный парк Куршская коса летом';
    const metadata = await readMetadata({
      xmp: buildXmp({ keywords: [keyword] }),
      iptc: buildIptc({ keywords: [keyword.slice(0, 34), 'Национальный'] }),
    });

    expect(metadata.iptcKeywords).toEqual([keyword, 'Национальный']);
  });

  test.each([
    ['a comment', '<!-- <rdf:li>old</rdf:li> --><rdf:li>R&amp;D</rdf:li>'],
    ['a CDATA section', '<rdf:li><![CDATA[R&D]]></rdf:li>'],
  ])('is read from XMP with %s', async (_, items) => {
    const elements = `<dc:subject><rdf:Bag>${items}</rdf:Bag></dc:subject>`;

    expect((await readXmpMetadata({ elements })).iptcKeywords).toEqual(['R&D']);
  });

  test('takes the caption in the default language', async () => {
    const items = '<rdf:li xml:lang="de">Meer</rdf:li><rdf:li xml:lang="x-default">Sea</rdf:li>';
    const elements = `<dc:description><rdf:Alt>${items}</rdf:Alt></dc:description>`;

    expect((await readXmpMetadata({ elements })).iptcCaption).toBe('Sea');
  });

  test('follows the namespace of an XMP property, not its prefix', async () => {
    const attributes = `xmlns:xap="http://ns.adobe.com/xap/1.0/" xap:CreateDate='2005-09-07T15:07'`;

    expect((await readXmpMetadata({ attributes })).takenAt).toBe('2005-09-07T15:07:00');
  });
});
