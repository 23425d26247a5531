import { DOMParser, XMLSerializer } from '@xmldom/xmldom';
import { CodedError } from '@/core/errors';
import { decodeUtf8 } from '../bytes';
import { MAX_BLOCK_BYTES } from '../limits';
import { getChildElements, isWithinXmlLimits } from '../metadata/xml';

const NAMESPACES = {
  xmlns: 'http://www.w3.org/2000/xmlns/',
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  dc: 'http://purl.org/dc/elements/1.1/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
  xmpDM: 'http://ns.adobe.com/xmp/1.0/DynamicMedia/',
  exif: 'http://ns.adobe.com/exif/1.0/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  lr: 'http://ns.adobe.com/lightroom/1.0/',
  digiKam: 'http://www.digikam.org/ns/1.0/',
  darktable: 'http://darktable.sf.net/',
  mediapro: 'http://ns.iview-multimedia.com/mediapro/1.0/',
  MicrosoftPhoto: 'http://ns.microsoft.com/photo/1.0/',
  proofsheet: 'urn:proofsheet:xmp:1.0/',
};

const EMPTY_PACKET = `<?xml version="1.0" encoding="UTF-8"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/" x:xmptk="Proofsheet">
 <rdf:RDF xmlns:rdf="${NAMESPACES.rdf}">
  <rdf:Description rdf:about="">
  </rdf:Description>
 </rdf:RDF>
</x:xmpmeta>
`;

/** XML forbids these characters. U+FFFD stands for bytes that were not UTF-8. */
export const INVALID_CHARACTER_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f\uFFFD-\uFFFF]/g;
const OTHER_ENCODING_PATTERN = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-?8["'])/i;

function createUnreadableError(reason, cause) {
  return new CodedError('SIDECAR_UNREADABLE', `The XMP cannot be edited: ${reason}`, { cause });
}

/** Unlike the reader of the index, this accepts nothing that a round trip would change. */
function parseStrictly(text) {
  if (text.search(INVALID_CHARACTER_PATTERN) !== -1 || OTHER_ENCODING_PATTERN.test(text)) {
    throw createUnreadableError('it is not UTF-8 text');
  }
  if (!isWithinXmlLimits(text)) {
    throw createUnreadableError('it has too many tags');
  }
  const parser = new DOMParser({
    errorHandler: (level, message) => {
      throw new SyntaxError(message);
    },
    // The default also replaces U+0085 and U+2028 in the user's text.
    normalizeLineEndings: (source) => source.replace(/\r\n?/g, '\n'),
  });
  try {
    return parser.parseFromString(text, 'text/xml');
  } catch (cause) {
    throw createUnreadableError(cause.message, cause);
  }
}

/** Some writers omit the final "/" of a namespace. */
function hasName({ namespaceURI, localName }, name) {
  const [prefix, expectedLocalName] = name.split(':');
  return (
    localName === expectedLocalName &&
    [namespaceURI, `${namespaceURI}/`].includes(NAMESPACES[prefix])
  );
}

const isAttribute = (node) => node.nodeType === node.ATTRIBUTE_NODE;
const getNodeText = (node) => (isAttribute(node) ? node.value : node.textContent).trim();

function removeNode(node) {
  if (isAttribute(node)) {
    node.ownerElement.removeAttributeNode(node);
    return;
  }
  const { parentNode, previousSibling } = node;
  if (previousSibling?.nodeType === node.TEXT_NODE && previousSibling.data.trim() === '') {
    parentNode.removeChild(previousSibling);
  }
  parentNode.removeChild(node);
}

/** Adds `child` on a line of its own, at indentation `depth`. */
function appendElement(parent, child, depth) {
  const createIndent = (count) => parent.ownerDocument.createTextNode(`\n${' '.repeat(count)}`);
  if (parent.lastChild?.data?.trim() !== '') {
    parent.appendChild(createIndent(depth - 1));
  }
  const closingIndent = parent.lastChild;
  parent.insertBefore(createIndent(depth), closingIndent);
  return parent.insertBefore(child, closingIndent);
}

/** A list that was written as a single value is its own only item. */
function getItems(property) {
  const [list] = isAttribute(property) ? [] : getChildElements(property);
  return list ? getChildElements(list) : [property];
}

/**
 * Opens an XMP packet for editing, or a new one when `bytes` is null. Properties have names such as
 * "dc:subject", and are found by namespace, as attributes or elements of any rdf:Description.
 * Throws SIDECAR_UNREADABLE for anything but well-formed XMP in UTF-8.
 */
export function openXmpDocument(bytes) {
  if (bytes?.length > MAX_BLOCK_BYTES) {
    throw createUnreadableError(`it is longer than ${MAX_BLOCK_BYTES} bytes`);
  }
  // Writers pad a packet with NUL.
  const text = bytes ? decodeUtf8(bytes).replace(/^\uFEFF|\0+$/g, '') : EMPTY_PACKET;
  const document = parseStrictly(text);
  const root = document.documentElement;
  const rdf = root && [root, ...getChildElements(root)].find((node) => hasName(node, 'rdf:RDF'));
  if (!rdf) {
    throw createUnreadableError('it has no rdf:RDF');
  }
  // xmldom closes some open elements by itself.
  if (root.hasChildNodes() && !text.includes(`</${root.tagName}`)) {
    throw createUnreadableError('it is truncated');
  }

  const toRdfName = (localName) => (rdf.prefix ? `${rdf.prefix}:${localName}` : localName);
  const appendRdfElement = (parent, localName, depth) =>
    appendElement(parent, document.createElementNS(NAMESPACES.rdf, toRdfName(localName)), depth);

  function findProperties(name) {
    return getChildElements(rdf)
      .flatMap((parent) => [...Array.from(parent.attributes), ...getChildElements(parent)])
      .filter((node) => hasName(node, name));
  }

  function appendProperty(name) {
    const [prefix] = name.split(':');
    const description = getChildElements(rdf)[0] ?? appendRdfElement(rdf, 'Description', 2);
    // Where the prefix has another meaning, the serializer declares it on the property.
    if (description.lookupNamespaceURI(prefix) === null) {
      description.setAttributeNS(NAMESPACES.xmlns, `xmlns:${prefix}`, NAMESPACES[prefix]);
    }
    return appendElement(description, document.createElementNS(NAMESPACES[prefix], name), 3);
  }

  const getList = (name) => findProperties(name).flatMap(getItems).map(getNodeText).filter(Boolean);

  /** null removes the property. */
  function setText(name, value) {
    findProperties(name).forEach(removeNode);
    if (value !== null) {
      appendProperty(name).appendChild(document.createTextNode(value));
    }
  }

  /** `listType` is Bag or Seq. No `values` remove the property. */
  function setList(name, listType, values) {
    findProperties(name).forEach(removeNode);
    if (values.length > 0) {
      const list = appendRdfElement(appendProperty(name), listType, 4);
      for (const value of values) {
        appendRdfElement(list, 'li', 5).appendChild(document.createTextNode(value));
      }
    }
  }

  return {
    hasProperty: (name) => findProperties(name).length > 0,
    getText: (name) => getList(name)[0] ?? null,
    getList,
    setText,
    setList,
    // A parser turns a literal carriage return into a line feed.
    serialize: () => new XMLSerializer().serializeToString(document).replace(/\r/g, '&#13;'),
  };
}
