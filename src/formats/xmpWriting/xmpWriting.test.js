import * as fc from 'fast-check';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { updateKeywords } from './keywords';
import { openXmpDocument } from './openXmpDocument';
import { setProperties, VALUE_PROPERTY_BUILDERS } from './valueProperties';

const NO_KEYWORDS = { subjects: [], paths: [] };
const XMP_NAMESPACE = 'http://ns.adobe.com/xap/1.0/';

const reopen = (document) => openXmpDocument(Buffer.from(document.serialize()));

function editKeywords(bytes, changes) {
  const document = openXmpDocument(bytes);
  const defaults = { addedKeywords: [], removedKeywords: [], fileKeywords: NO_KEYWORDS };
  updateKeywords(document, { ...defaults, ...changes });
  return reopen(document);
}

function editValue(attributes, name, value) {
  const document = openXmpDocument(buildXmp({ attributes }));
  setProperties(document, VALUE_PROPERTY_BUILDERS[name](document, value));
  return reopen(document);
}

test('refuses every truncation of a packet', () => {
  const bytes = buildXmp({ keywords: ['Heron'], caption: 'Pond' });

  for (let length = 0; length < bytes.length; length += 1) {
    expect(() => openXmpDocument(bytes.subarray(0, length))).toThrow('cannot be edited');
  }
});

test.each([
  ['other XML', Buffer.from('<html><body/></html>')],
  ['Latin-1', Buffer.from(buildXmp({ keywords: ['Käfer'] }).toString(), 'latin1')],
  ['UTF-16', Buffer.from(buildXmp().toString(), 'utf16le')],
  ['an unknown entity', buildXmp({ elements: '<dc:title>&nbsp;</dc:title>' })],
  ['an unclosed element', buildXmp({ elements: '<dc:title>Pond' })],
])('refuses %s', (_, bytes) => {
  expect(() => openXmpDocument(bytes)).toThrow('cannot be edited');
});

test('keeps line breaks and entities in other properties', () => {
  const attributes = 'dc:source="a&#10;b &amp; &lt;c"';
  const bytes = buildXmp({ attributes, elements: '<dc:title>d&#13;\u2028e</dc:title>' });

  const document = editKeywords(bytes, { addedKeywords: ['Pond'] });

  expect(['dc:source', 'dc:title'].map(document.getText)).toEqual(['a\nb & <c', 'd\r\u2028e']);
});

test('stores any keyword as text', () => {
  const keywords = fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `<${text}]]>&`);
  fc.assert(
    fc.property(keywords, (keyword) => {
      fc.pre(!keyword.includes('\uFFFD'));
      expect(editKeywords(null, { addedKeywords: [keyword] }).getList('dc:subject')).toEqual([
        keyword,
      ]);
    }),
    { seed: 1 },
  );
});

test('gives a new list the keywords and hierarchies of the others', () => {
  const bytes = buildXmp({
    keywords: ['Heron', 'Pond'],
    attributes:
      'xmlns:lr="http://ns.adobe.com/lightroom/1.0/" lr:hierarchicalSubject="Birds|Heron"',
  });

  const document = editKeywords(bytes, { addedKeywords: ['Keep'] });

  expect(document.getList('digiKam:TagsList')).toEqual(['Birds/Heron', 'Pond', 'Keep']);
});

test('replaces a property that is an attribute with another prefix', () => {
  const document = editValue(`xmlns:xap="${XMP_NAMESPACE}" xap:Rating="1"`, 'rating', 4);

  expect(document.getList('xmp:Rating')).toEqual(['4']);
});

test('writes a property whose prefix the packet uses for something else', () => {
  const document = editValue('xmlns:xmp="urn:other" xmp:Rating="other"', 'rating', 4);

  expect([document.getList('xmp:Rating'), document.serialize()]).toEqual([
    ['4'],
    expect.stringContaining('xmp:Rating="other"'),
  ]);
});

test.each([
  ['lifts a reject flag', '1', '0'],
  ['keeps a pick flag', '3', '3'],
])('a star rating %s', (_, label, expectedLabel) => {
  const attributes = `xmlns:digiKam="http://www.digikam.org/ns/1.0/" digiKam:PickLabel="${label}"`;

  expect(editValue(attributes, 'rating', 2).getText('digiKam:PickLabel')).toBe(expectedLabel);
});

test('a year removes DateTimeOriginal, which would outrank it', () => {
  const attributes =
    'xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:DateTimeOriginal="2020-01-01"';

  const document = editValue(attributes, 'date', '1987');

  expect(['exif:DateTimeOriginal', 'photoshop:DateCreated'].map(document.getText)).toEqual([
    null,
    '1987',
  ]);
});
