import { DOMParser } from '@xmldom/xmldom';
import { decodeText } from '../bytes';
import { MAX_XML_TAG_COUNT } from '../limits';

const ELEMENT_NODE = 1;
/** XML forbids these characters, but writers pad packets with NUL. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;

const PARSER_OPTIONS = {
  // xmldom continues after a fault such as an unescaped "&", and would log it.
  errorHandler: () => {},
  // The default also replaces U+0085 and U+2028 in the user's text.
  normalizeLineEndings: (text) => text.replace(/\r\n?/g, '\n'),
};

/** Returns the root element of an XML document, or null when it is unreadable or over the limit. */
export function parseXml(bytes) {
  const text = decodeText(bytes).replace(CONTROL_CHARACTER_PATTERN, '');
  const start = text.indexOf('<');
  if (start === -1 || text.split('<', MAX_XML_TAG_COUNT + 2).length > MAX_XML_TAG_COUNT + 1) {
    return null;
  }
  try {
    const parser = new DOMParser({ ...PARSER_OPTIONS });
    return parser.parseFromString(text.slice(start), 'text/xml').documentElement;
  } catch {
    // xmldom 0.8 throws errors of several types for invalid nesting and names.
    return null;
  }
}

export function getChildElements(element) {
  const children = [];
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === ELEMENT_NODE) {
      children.push(node);
    }
  }
  return children;
}
