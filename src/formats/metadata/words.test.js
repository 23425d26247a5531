import { joinBytes } from '@dev/testing/formats/binary';
import { buildJpeg, buildPng } from '@dev/testing/formats/buildImageFiles';
import { buildExifTags, buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildTiffStructure, tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';

const readMetadata = async (blocks) => (await readFromMemory(buildJpeg(blocks))).metadata;
const readXmpMetadata = (options) => readMetadata({ xmp: buildXmp(options) });
const buildMainTags = (tags, fields) => buildTiffStructure({ ...buildExifTags(fields), ...tags });
const readExifMetadata = (tags, fields) => readMetadata({ exif: buildMainTags(tags, fields) });
const toWindowsText = (text) => tiffValue.bytes(Buffer.from(`${text}\0`, 'utf16le'));
const buildDataset = (number, text) => joinBytes([0x1c, 2, number, 0, text.length], text);
const buildList = (name, ...items) => `<${name}><rdf:Bag>${items.join('')}</rdf:Bag></${name}>`;
const buildTextList = (name, ...texts) =>
  buildList(name, ...texts.map((text) => `<rdf:li>${text}</rdf:li>`));

describe('EXIF', () => {
  test('has a description, an artist and a copyright', async () => {
    const metadata = await readExifMetadata({ 0x010e: 'Ernte', 0x013b: 'Jörg', 0x8298: '© 1990' });

    expect(metadata).toMatchObject({
      descriptions: ['Ernte'],
      iptcCaption: null,
      creator: 'Jörg',
      copyright: '© 1990',
    });
  });

  test('has the texts of Windows', async () => {
    const metadata = await readExifMetadata({
      0x9c9b: toWindowsText('Пикник'),
      0x9c9c: toWindowsText('At the lake'),
      0x9c9e: toWindowsText('Family; Wedding'),
    });

    expect(metadata).toMatchObject({
      title: 'Пикник',
      comments: ['At the lake'],
      otherKeywords: ['Family', 'Wedding'],
      iptcKeywords: [],
    });
  });

  test.each([
    ['ASCII', joinBytes('ASCII\0\0\0', Buffer.from('Café  '))],
    ['no encoding', joinBytes(Buffer.alloc(8), 'Caf\xe9')],
    ['UTF-16', joinBytes('UNICODE\0', Buffer.from('Café', 'utf16le'))],
    ['the other byte order', joinBytes('UNICODE\0', Buffer.from('Café', 'utf16le').swap16())],
  ])('has a comment in %s', async (_, bytes) => {
    const metadata = await readExifMetadata({}, { exifTags: { 0x9286: tiffValue.bytes(bytes) } });

    expect(metadata.comments).toEqual(['Café']);
  });

  test.each([
    'OLYMPUS DIGITAL CAMERA         ',
    'SONY DSC',
    'KONICA MINOLTA DIGITAL CAMERA',
    '<KENOX S630  / Samsung S630>',
    'DCIM\\100MEDIA\\DJI_0001.JPG',
    'Exif_JPEG_PICTURE',
    'sdr',
    'filter: 0; filterIntensity: 0.0; filterMask: 0; module: photo;',
    'Acme Z9',
    '   ',
  ])('has no description for "%s"', async (text) => {
    const metadata = await readExifMetadata({ 0x010e: text }, { make: 'Acme', model: 'Z9' });

    expect(metadata.descriptions).toEqual([]);
  });

  test.each([
    'My first digital camera',
    '祖母',
    '1978',
    'Left: Anna, right: Ben',
    'Who: Anna, Where: Rome, When: 1978, in May',
  ])('keeps the description "%s"', async (text) => {
    expect((await readExifMetadata({ 0x010e: text })).descriptions).toEqual([text]);
  });

  test('does not repeat the caption as a description', async () => {
    const exif = buildMainTags({ 0x010e: 'Sea' });

    const metadata = await readMetadata({ exif, xmp: buildXmp({ caption: 'Sea' }) });

    expect(metadata).toMatchObject({ iptcCaption: 'Sea', descriptions: [] });
  });

  test.each([
    [{ 0x0002: tiffValue.shorts(0, 200) }, 200],
    [{ 0x0025: tiffValue.bytes(Buffer.of(84, 1, 12, 0, 0, 0)) }, 400],
  ])('takes a missing ISO from a Nikon maker note (%#)', async (noteTags, iso) => {
    const note = joinBytes('Nikon\0\x02\x10\0\0', buildTiffStructure(noteTags));
    const fields = { make: 'NIKON', exifTags: { 0x927c: tiffValue.bytes(note) } };

    expect((await readExifMetadata({}, fields)).iso).toBe(iso);
  });
});

describe('IPTC', () => {
  test('has a title, a place, a creator and a copyright', async () => {
    const texts = { 5: 'Regatta', 80: 'Ann', 90: 'Kiel', 95: 'SH', 101: 'Germany', 116: 'CC0' };
    const iptc = joinBytes(...Object.entries(texts).map(([id, text]) => buildDataset(+id, text)));

    expect(await readMetadata({ iptc })).toMatchObject({
      title: 'Regatta',
      creator: 'Ann',
      city: 'Kiel',
      state: 'SH',
      country: 'Germany',
      copyright: 'CC0',
    });
  });

  test('is Windows-1252 when it is not UTF-8', async () => {
    const iptc = buildDataset(120, '\x93\x8akoda\x94 \x96 5 \x80');

    expect((await readMetadata({ iptc })).iptcCaption).toBe('“Škoda” – 5 €');
  });
});

describe('XMP', () => {
  test('has a title, a place, creators and a copyright', async () => {
    const metadata = await readXmpMetadata({
      attributes: 'photoshop:City="Kiel" photoshop:State="SH" photoshop:Country="Germany"',
      elements: [
        buildTextList('dc:title', 'Regatta'),
        buildTextList('dc:creator', 'Ann', 'Ben'),
        buildTextList('dc:rights', 'CC0'),
      ].join(''),
    });

    expect(metadata).toMatchObject({
      title: 'Regatta',
      city: 'Kiel',
      state: 'SH',
      country: 'Germany',
      creator: 'Ann; Ben',
      copyright: 'CC0',
    });
  });

  test('has each keyword path once, in any notation', async () => {
    const elements =
      buildTextList('digiKam:TagsList', 'Birds/Heron', 'sea') +
      buildTextList('lr:hierarchicalSubject', 'Birds|Heron', 'Places|Kiel');

    expect(await readXmpMetadata({ elements, keywords: ['sea'] })).toMatchObject({
      iptcKeywords: ['sea'],
      otherKeywords: ['Birds/Heron', 'Places/Kiel'],
    });
  });

  test.each([
    '<rdf:li rdf:parseType="Resource"><mwg-rs:Name>Ann</mwg-rs:Name></rdf:li>',
    '<rdf:li><rdf:Description mwg-rs:Name="Ann" mwg-rs:Type="Face"><mwg-rs:Area/></rdf:Description></rdf:li>',
    '<rdf:li mwg-rs:Name="Ann"/><rdf:li mwg-rs:Name="Center" mwg-rs:Type="Focus"/>',
  ])('has the people of face regions (%#)', async (items) => {
    const list = buildList('mwg-rs:RegionList', items);
    const elements = `<mwg-rs:Regions rdf:parseType="Resource">${list}</mwg-rs:Regions>`;

    expect((await readXmpMetadata({ elements })).people).toEqual(['Ann']);
  });

  test('unites the people of Microsoft regions and PersonInImage', async () => {
    const list = buildList('MPRI:Regions', '<rdf:li MPReg:PersonDisplayName="Ann"/>');
    const elements = `<MP:RegionInfo rdf:parseType="Resource">${list}</MP:RegionInfo>
      ${buildTextList('Iptc4xmpExt:PersonInImage', 'Ben', 'Ann')}`;

    expect((await readXmpMetadata({ elements })).people).toEqual(['Ann', 'Ben']);
  });

  test.each([
    ['xmp:Rating="4"', 4],
    ['xmp:Rating="-1"', -1],
    ['xmp:Rating="99"', null],
    ['xmp:Rating="0" digiKam:PickLabel="1"', -1],
    ['', null],
  ])('with %s has rating %s', async (attributes, rating) => {
    expect((await readXmpMetadata({ attributes })).rating).toBe(rating);
  });

  test('keeps rating 0 against the stars in EXIF', async () => {
    const exif = buildMainTags({ 0x4746: tiffValue.shorts(3) });

    const metadata = await readMetadata({ exif, xmp: buildXmp({ attributes: 'xmp:Rating="0"' }) });

    expect(metadata.rating).toBe(0);
  });

  test('keeps characters that XML 1.1 treats as line ends', async () => {
    expect((await readXmpMetadata({ caption: 'Åх\u2028&#1' })).iptcCaption).toBe('Åх\u2028&#1');
  });

  test('is read despite padding and an unescaped ampersand', async () => {
    const xmp = joinBytes(buildXmp({ elements: buildTextList('dc:title', 'R & D') }), [0, 0]);

    expect((await readMetadata({ xmp })).title).toBe('R & D');
  });
});

test('a PNG has a title in its text chunks', async () => {
  const png = buildPng({ leadingChunks: { tEXt: joinBytes('Title\0Caf\xe9') } });

  expect((await readFromMemory(png)).metadata.title).toBe('Café');
});
