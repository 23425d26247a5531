import { decodeUtf8 } from '../bytes';
import { METADATA_FIELDS } from './metadataFields';

const MAX_IPTC_KEYWORD_BYTES = 64;

/** Returns the whole characters of `keyword` that fit into IPTC, or null when all of them do. */
function truncateKeyword(keyword) {
  const bytes = new TextEncoder().encode(keyword);
  if (bytes.length <= MAX_IPTC_KEYWORD_BYTES) {
    return null;
  }
  const text = decodeUtf8(bytes.subarray(0, MAX_IPTC_KEYWORD_BYTES));
  return text.replace(/\uFFFD$/, '').trim();
}

/** Editors write a long keyword to XMP in full and to IPTC truncated; it counts once. */
function uniteLists(records, name, repeatedTexts) {
  const texts = Array.from(new Set(records.flatMap((record) => record[name] ?? [])));
  const omittedTexts = new Set([...repeatedTexts, ...texts.map(truncateKeyword)]);
  return texts.filter((text) => !omittedTexts.has(text));
}

function findValue(records, name) {
  return records.map((record) => record[name] ?? null).find((value) => value !== null) ?? null;
}

/** Returns the metadata of `records`, by the rules of METADATA_FIELDS. */
export function mergeRecords(records) {
  const metadata = {};
  for (const { name, merge, parts, fallback, repeats = [] } of METADATA_FIELDS) {
    if (merge === 'union') {
      const repeatedTexts = repeats.flatMap((otherName) => metadata[otherName] ?? []);
      metadata[name] = uniteLists(records, name, repeatedTexts);
    } else if (parts) {
      const value = findValue(records, name) ?? (fallback && findValue(records, fallback));
      for (const part of parts) {
        metadata[part] = value?.[part] ?? null;
      }
    } else {
      metadata[name] = findValue(records, name);
    }
  }
  return metadata;
}

/** Returns the record that merges to `metadata`. */
export function toRecord(metadata) {
  const pickParts = (parts) =>
    metadata[parts[0]] === null
      ? null
      : Object.fromEntries(parts.map((part) => [part, metadata[part]]));
  return Object.fromEntries(
    METADATA_FIELDS.map(({ name, parts }) => [name, parts ? pickParts(parts) : metadata[name]]),
  );
}
