import { decodeXML, escapeUTF8 } from 'entities';
import { decodeLatin1, reinterpretAsUtf8 } from '../bytes';

const PREFIXES_BY_NAMESPACE = new Map([
  ['http://www.w3.org/1999/02/22-rdf-syntax-ns#', 'rdf'],
  ['http://purl.org/dc/elements/1.1/', 'dc'],
  ['http://ns.adobe.com/xap/1.0/', 'xmp'],
  ['http://ns.adobe.com/photoshop/1.0/', 'photoshop'],
  ['http://ns.adobe.com/tiff/1.0/', 'tiff'],
  ['http://ns.adobe.com/exif/1.0/', 'exif'],
  ['http://ns.adobe.com/exif/1.0/aux/', 'aux'],
  ['http://cipa.jp/exif/1.0/', 'exifEX'],
]);

// Captures "/" of an end tag, the name, the attributes, "/" of an empty element, and the text that
// follows. No part matches "<", so matching stays linear in the length of the packet.
const TAG_PATTERN =
  /<(\/?)([\w.:-]+)((?:\s+[\w.:-]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*)\s*(\/?)>([^<]*)/g;
const ATTRIBUTE_PATTERN = /([\w.:-]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
// An unclosed section runs to the end of the packet, so that it too is matched only once.
const COMMENT_OR_CDATA_PATTERN = /<!--[^]*?(?:-->|$)|<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;

/** Removes comments, and turns CDATA sections into escaped text. */
function normalizePacket(packet) {
  return packet.replace(COMMENT_OR_CDATA_PATTERN, (_, text = '') => escapeUTF8(text));
}

function parseAttributes(text) {
  return Array.from(text.matchAll(ATTRIBUTE_PATTERN), ([, name, doubleQuoted, singleQuoted]) => ({
    name,
    value: doubleQuoted ?? singleQuoted,
  }));
}

/**
 * Returns a function from the name of a top-level property, such as "dc:subject", to its text
 * values. Fields of structures are left out: the GPS position of a depicted place is not the
 * camera's. exifr 7.1.3 is not used here because it turns the keyword "007" into the number 7.
 */
export function parseXmpProperties(bytes) {
  // Expo's TextDecoder is slow JavaScript and markup is ASCII, so only values are decoded as UTF-8.
  const packet = normalizePacket(decodeLatin1(bytes));
  const properties = new Map();
  const conventionalPrefixes = new Map();
  // The open elements, from rdf:RDF down: rdf:Description, the property, rdf:Bag, rdf:li.
  const openNames = [];

  function resolveName(name) {
    const [prefix, localName] = name.split(':');
    return `${conventionalPrefixes.get(prefix) ?? prefix}:${localName}`;
  }

  function declareNamespaces(attributes) {
    for (const { name, value } of attributes) {
      if (name.startsWith('xmlns:')) {
        conventionalPrefixes.set(name.slice('xmlns:'.length), PREFIXES_BY_NAMESPACE.get(value));
      }
    }
  }

  function addValue(name, text, isDefaultLanguage = false) {
    if (text.trim() !== '') {
      const values = properties.get(name) ?? [];
      values.splice(isDefaultLanguage ? 0 : values.length, 0, text);
      properties.set(name, values);
    }
  }

  function openElement(tagName, attributeText, text) {
    const depth = openNames.length;
    const attributes = depth <= 2 ? parseAttributes(attributeText) : [];
    declareNamespaces(attributes);
    const name = resolveName(tagName);
    if (depth === 1) {
      attributes.forEach((attribute) => addValue(resolveName(attribute.name), attribute.value));
    } else if (depth === 2) {
      addValue(name, text);
    } else if (depth === 4 && name === 'rdf:li') {
      addValue(openNames[2], text, attributeText.includes('x-default'));
    }
    if (depth > 0 || name === 'rdf:RDF') {
      openNames.push(name);
    }
  }

  for (const [, endMark, tagName, attributeText, emptyMark, text] of packet.matchAll(TAG_PATTERN)) {
    if (!endMark) {
      openElement(tagName, attributeText, emptyMark ? '' : text);
    }
    if (endMark || emptyMark) {
      openNames.pop();
    }
  }
  return (name) => (properties.get(name) ?? []).map((text) => decodeXML(reinterpretAsUtf8(text)));
}
