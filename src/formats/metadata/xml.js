import { DOMParser } from '@xmldom/xmldom';
import { decodeText } from '../bytes';
import { createCorruptionError } from '../corruption';
import { MAX_XML_FAULT_COUNT, MAX_XML_NAME_COUNT, MAX_XML_TAG_COUNT } from '../limits';

const ELEMENT_NODE = 1;
/** XML forbids these characters, but writers pad packets with NUL. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;

const NAME_PATTERN = /<[^\s<>/]*|xmlns:?[^\s=]*/g;

/** xmldom 0.8 searches the whole text once for each distinct tag name. */
export function isWithinXmlLimits(text) {
  const names = text.match(NAME_PATTERN) ?? [];
  return names.length <= MAX_XML_TAG_COUNT && new Set(names).size <= MAX_XML_NAME_COUNT;
}

function createParser() {
  let faultCount = 0;
  return new DOMParser({
    // xmldom continues after a fault such as an unknown entity, but each one can cost a search.
    errorHandler: (level, message) => {
      faultCount += 1;
      if (faultCount > MAX_XML_FAULT_COUNT) {
        throw createCorruptionError(`The XML has over ${MAX_XML_FAULT_COUNT} faults: ${message}`);
      }
    },
    // The default also replaces U+0085 and U+2028 in the user's text.
    normalizeLineEndings: (text) => text.replace(/\r\n?/g, '\n'),
  });
}

/** Returns the root element of an XML document, or null when it is unreadable or over a limit. */
export function parseXml(bytes) {
  const text = decodeText(bytes).replace(CONTROL_CHARACTER_PATTERN, '');
  const start = text.indexOf('<');
  if (start === -1 || !isWithinXmlLimits(text)) {
    return null;
  }
  try {
    return createParser().parseFromString(text.slice(start), 'text/xml').documentElement;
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
