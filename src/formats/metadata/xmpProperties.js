// exifr 7.1.3 is not used for XMP, because it turns the keyword "007" into the number 7.

import { concatenateBytes, findSignature } from '../bytes';
import { MAX_XMP_BYTES } from '../limits';
import { getChildElements, parseXml } from './xml';

const PREFIXES_BY_NAMESPACE = new Map([
  ['http://www.w3.org/1999/02/22-rdf-syntax-ns#', 'rdf'],
  ['http://purl.org/dc/elements/1.1/', 'dc'],
  ['http://ns.adobe.com/xap/1.0/', 'xmp'],
  ['http://ns.adobe.com/xmp/1.0/DynamicMedia/', 'xmpDM'],
  ['http://ns.adobe.com/photoshop/1.0/', 'photoshop'],
  ['http://ns.adobe.com/lightroom/1.0/', 'lr'],
  ['http://ns.adobe.com/tiff/1.0/', 'tiff'],
  ['http://ns.adobe.com/exif/1.0/', 'exif'],
  ['http://ns.adobe.com/exif/1.0/aux/', 'aux'],
  ['http://cipa.jp/exif/1.0/', 'exifEX'],
  ['http://iptc.org/std/Iptc4xmpExt/2008-02-29/', 'Iptc4xmpExt'],
  ['http://www.digikam.org/ns/1.0/', 'digiKam'],
  ['http://ns.iview-multimedia.com/mediapro/1.0/', 'mediapro'],
  ['http://www.metadataworkinggroup.com/schemas/regions/', 'mwg-rs'],
  ['http://ns.microsoft.com/photo/1.0/', 'MicrosoftPhoto'],
  ['http://ns.microsoft.com/photo/1.2/', 'MP'],
  ['http://ns.microsoft.com/photo/1.2/t/RegionInfo#', 'MPRI'],
  ['http://ns.microsoft.com/photo/1.2/t/Region#', 'MPReg'],
  ['http://ns.google.com/photos/1.0/camera/', 'GCamera'],
  ['http://ns.google.com/photos/1.0/depthmap/', 'GDepth'],
  ['http://ns.google.com/photos/1.0/container/', 'Container'],
  ['http://ns.google.com/photos/1.0/container/item/', 'Item'],
]);
/** Edit histories, masks and pictures, which make a packet large and are never read. */
const BULKY_ELEMENT_NAMES = [
  ...['photoshop:DocumentAncestors', 'xmpMM:History', 'xmpMM:Pantry', 'xmp:Thumbnails'],
  ...['crs:MaskGroupBasedCorrections', 'crs:PaintBasedCorrections', 'crs:RetouchAreas'],
  ...['darktable:history', 'darktable:masks_history'],
];
const LIST_NAMES = ['rdf:Bag', 'rdf:Seq', 'rdf:Alt'];

/** Returns a name with its conventional prefix. Some writers misspell or omit the namespace. */
function getName({ namespaceURI, prefix, localName }) {
  return `${PREFIXES_BY_NAMESPACE.get(namespaceURI) ?? prefix}:${localName}`;
}

function selectChildren(element, name) {
  return getChildElements(element).filter((child) => getName(child) === name);
}

/** Returns the items of a list, with the default language first, or else the property itself. */
function getItems(property) {
  const list = getChildElements(property).find((child) => LIST_NAMES.includes(getName(child)));
  if (!list) {
    return [property];
  }
  const items = getChildElements(list);
  const isDefault = (item) => item.getAttribute('xml:lang') === 'x-default';
  return [...items.filter(isDefault), ...items.filter((item) => !isDefault(item))];
}

function getOwnText(node) {
  return getChildElements(node).length === 0 ? (node.nodeValue ?? node.textContent).trim() : '';
}

/** The fields of a structure are attributes or children of `elements`. */
function createStructure(elements) {
  const nodesByName = new Map();
  for (const element of elements) {
    for (const node of [...Array.from(element.attributes ?? []), ...getChildElements(element)]) {
      const name = getName(node);
      nodesByName.set(name, nodesByName.get(name) ?? []);
      nodesByName.get(name).push(node);
    }
  }
  const getAllItems = (name) => (nodesByName.get(name) ?? []).flatMap(getItems);
  const getTexts = (name) => getAllItems(name).map(getOwnText).filter(Boolean);
  return {
    getTexts,
    getText: (name) => getTexts(name)[0],
    getStructures: (name) =>
      getAllItems(name).map((item) =>
        createStructure([item, ...selectChildren(item, 'rdf:Description')]),
      ),
  };
}

/** xmldom closes open elements by itself, and would return half of a truncated keyword list. */
function hasEndTag(bytes, element) {
  return findSignature(bytes, `</${element.tagName}`) !== -1;
}

function omitElement(bytes, name) {
  const endTag = `</${name}>`;
  const start = findSignature(bytes, `<${name}>`);
  const end = start === -1 ? -1 : findSignature(bytes, endTag, start);
  return end === -1
    ? bytes
    : concatenateBytes([bytes.subarray(0, start), bytes.subarray(end + endTag.length)]);
}

/** Returns `bytes` within MAX_XMP_BYTES, without padding and bulky elements if need be, or null. */
function fitPacket(bytes) {
  if (bytes.length <= MAX_XMP_BYTES) {
    return bytes;
  }
  const endTag = '</x:xmpmeta>';
  const end = findSignature(bytes, endTag);
  const unpadded = end === -1 ? bytes : bytes.subarray(0, end + endTag.length);
  const packet = BULKY_ELEMENT_NAMES.reduce(omitElement, unpadded);
  return packet.length <= MAX_XMP_BYTES ? packet : null;
}

/**
 * Returns the top-level properties of an XMP packet as `{ getText, getTexts, getStructures }`, each
 * of which takes a name such as "dc:subject". A structure has the same functions for its fields. A
 * damaged or huge packet has no properties.
 */
export function parseXmpProperties(bytes) {
  const packet = fitPacket(bytes);
  const root = packet && parseXml(packet);
  const rdf = root && (getName(root) === 'rdf:RDF' ? root : selectChildren(root, 'rdf:RDF')[0]);
  return createStructure(rdf && hasEndTag(packet, rdf) ? getChildElements(rdf) : []);
}
