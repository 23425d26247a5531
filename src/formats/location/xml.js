// XMP, and the XML of Sony's videos. A field is overwritten with spaces, which XML ignores. A DOM
// would give no byte positions, and would not keep the rest of the packet as it is.

import { decodeLatin1 } from '../bytes';
import { createUnremovableError, KIND } from './regions';
import { classifyFieldName, createSpaces, hasCoordinates } from './text';

/** The base64 forms of the EXIF and XMP identifiers, at each of the three alignments. */
const ENCODED_METADATA_PATTERN = /RXhpZgAA|V4aWYAA|FeGlmAA|bnMuYWRvYmUu|5zLmFkb2Jl|ucy5hZG9iZS/;
const ENCODED_JPEG_PATTERN = /^\s*\/9j\//;
/** XML starts with a tag, or has a namespace behind a writer's prefix. An erased block is blank. */
const XML_PATTERN = /^[\s\0\xef\xbb\xbf\xfe\xff]*(<|$)|xmlns/;
/** Writers escape the marks of minutes and seconds, and some also the degree sign. */
const ENTITY_PATTERN = /&(?:quot|apos|#(\d+|x[\da-f]+));/gi;
const DEGREE_SIGN_CODE = 0xb0;
const MAX_ENCODED_HEADER_LENGTH = 100_000;
const MAX_TEXT_LENGTH = 100_000;

/** To the coordinate patterns, every escaped character but the degree sign can be a minute mark. */
function replaceEntities(text) {
  return text.replace(ENTITY_PATTERN, (_, code) =>
    Number(`0${code}`) === DEGREE_SIGN_CODE ? '\xb0' : "'",
  );
}

/** Google's cameras embed the unedited photo, with its own metadata. */
function classifyValue(value) {
  if (ENCODED_JPEG_PATTERN.test(value)) {
    const hasMetadata = ENCODED_METADATA_PATTERN.test(value.slice(0, MAX_ENCODED_HEADER_LENGTH));
    return hasMetadata ? KIND.telemetry : null;
  }
  return hasCoordinates(replaceEntities(value.slice(0, MAX_TEXT_LENGTH))) ? KIND.location : null;
}

/** Editors write empty place fields into every file. */
function classifyField(name, value) {
  const kind = classifyFieldName(name);
  return kind === KIND.location && value.trim() === '' ? KIND.opaque : kind;
}

/** Returns `{ attributes, end, isEmpty }` of the start tag whose name ends at `nameEnd`. */
function parseStartTag(text, nameEnd) {
  const attributePattern = /\s*([^\s=<>/]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;
  const attributes = [];
  let end = nameEnd;
  attributePattern.lastIndex = end;
  for (let match = attributePattern.exec(text); match; match = attributePattern.exec(text)) {
    const start = end;
    end = attributePattern.lastIndex;
    attributes.push({ name: match[1], value: match[2] ?? match[3], start, end });
  }
  const closingPattern = /\s*(\/?)>/y;
  closingPattern.lastIndex = end;
  const closing = closingPattern.exec(text);
  if (!closing) {
    throw createUnremovableError(`The XML has an invalid tag at offset ${nameEnd}`);
  }
  return { attributes, end: closingPattern.lastIndex, isEmpty: closing[1] === '/' };
}

function findElementEnd(text, name, tag) {
  if (tag.isEmpty) {
    return tag.end;
  }
  const endTagPattern = new RegExp(`</${name.replace(/[^\w:]/g, '.')}\\s*>`, 'g');
  endTagPattern.lastIndex = tag.end;
  if (!endTagPattern.test(text)) {
    throw createUnremovableError(`The XML element ${name} has no end tag`);
  }
  return endTagPattern.lastIndex;
}

/** Returns the end of the text at `start`, which includes its CDATA sections. */
function findTextEnd(text, start) {
  let end = text.indexOf('<', start);
  while (end !== -1 && text.startsWith('<![CDATA[', end)) {
    end = text.indexOf('<', Math.max(end + 1, text.indexOf(']]>', end)));
  }
  return Math.max(start, end);
}

/** Returns `{ kind, start, end }` of each element, attribute and text to erase. */
function findFields(text) {
  const fields = [];
  const addField = (kind, start, end) => kind && fields.push({ kind, start, end });
  const tagPattern = /<([A-Za-z_][^\s<>/]*)/g;
  for (let match = tagPattern.exec(text); match; match = tagPattern.exec(text)) {
    const tagName = match[1];
    const tag = parseStartTag(text, tagPattern.lastIndex);
    // Sony writes <Item name="Latitude" value="…"/>.
    const fieldName = tag.attributes.find(({ name }) => name === 'name')?.value ?? tagName;
    if (classifyFieldName(fieldName)) {
      const end = findElementEnd(text, tagName, tag);
      const element = text.slice(match.index, end);
      const content = element.replace(/<[^>=]*>/g, '');
      // The children of a group, such as Sony's ExifGPS, can say more than its name.
      const kind = /latitude/i.test(content) ? KIND.location : classifyField(fieldName, content);
      addField(kind, match.index, end);
      tagPattern.lastIndex = kind === KIND.location ? end : tag.end;
    } else {
      for (const { name, value, start, end } of tag.attributes) {
        if (!name.startsWith('xmlns')) {
          addField(classifyField(name, value) ?? classifyValue(value), start, end);
        }
      }
      const textEnd = findTextEnd(text, tag.end);
      addField(classifyValue(text.slice(tag.end, textEnd)), tag.end, textEnd);
      tagPattern.lastIndex = tag.end;
    }
  }
  return fields;
}

export async function inspectXml(region) {
  const text = decodeLatin1(await region.readAll());
  if (!XML_PATTERN.test(text)) {
    // A HEIF can store its XMP compressed.
    throw createUnremovableError(`The block of length ${text.length} is not XML`);
  }
  const isUtf16 = /^[^<]*<\0/.test(text);
  const fields = findFields(isUtf16 ? text.replace(/\0/g, '') : text);
  if (isUtf16 && fields.length > 0) {
    throw createUnremovableError('XML in UTF-16 has location fields');
  }
  for (const { kind, start, end } of fields) {
    region.replace(kind, start, createSpaces(end - start));
  }
}
