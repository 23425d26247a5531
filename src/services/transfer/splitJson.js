import { decodeText } from '@/formats/bytes';

const BYTES_PER_STEP = 32_768;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

/**
 * A computation that cuts the JSON in `bytes` into pieces that are quick to parse. `parts` are the
 * texts of the objects and arrays that `partDepth` others enclose, and `outline` is the remaining
 * text, with the index of each part in its position. It validates nothing.
 */
export function* splitJson(bytes, partDepth) {
  const parts = [];
  const outlineTexts = [];
  let pieceStart = 0;
  let depth = 0;
  let isInString = false;

  function cutPiece(end) {
    const text = decodeText(bytes.subarray(pieceStart, end));
    pieceStart = end;
    return text;
  }

  for (let offset = 0; offset < bytes.length;) {
    const stepEnd = Math.min(offset + BYTES_PER_STEP, bytes.length);
    for (; offset < stepEnd; offset += 1) {
      const byte = bytes[offset];
      if (byte === QUOTE) {
        isInString = !isInString;
      } else if (isInString) {
        offset += byte === BACKSLASH ? 1 : 0;
      } else if (byte === OPENING_BRACE || byte === OPENING_BRACKET) {
        if (depth === partDepth) {
          outlineTexts.push(cutPiece(offset) + parts.length);
        }
        depth += 1;
      } else if (byte === CLOSING_BRACE || byte === CLOSING_BRACKET) {
        depth -= 1;
        if (depth === partDepth) {
          parts.push(cutPiece(offset + 1));
        }
      }
    }
    yield stepEnd / bytes.length;
  }
  return { outline: outlineTexts.join('') + cutPiece(bytes.length), parts };
}
