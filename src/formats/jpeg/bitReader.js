import { createIncompleteError } from '../corruption';

const MAX_CODE_LENGTH = 16;

/**
 * Returns a Huffman table for the 16 code counts and the symbols of a DHT segment. It maps the next
 * 16 bits to the length of their code, in the high byte, and its symbol.
 */
export function buildHuffmanTable(codeCounts, symbols) {
  const table = new Uint16Array(2 ** MAX_CODE_LENGTH);
  let start = 0;
  let symbolIndex = 0;
  codeCounts.forEach((codeCount, index) => {
    const codeLength = index + 1;
    for (let code = 0; code < codeCount; code += 1) {
      const end = start + 2 ** (MAX_CODE_LENGTH - codeLength);
      table.fill((codeLength << 8) | symbols[symbolIndex], start, end);
      start = end;
      symbolIndex += 1;
    }
  });
  return table;
}

/** Reads the entropy-coded data from `start` to `end`, and throws INCOMPLETE_FILE beyond it. */
export function createBitReader(bytes, start, end) {
  let position = start;
  let buffer = 0;
  let bitCount = 0;

  /** Returns the next 16 bits, with zeros beyond the end. */
  function peekBits() {
    while (bitCount < MAX_CODE_LENGTH && position < end) {
      const byte = bytes[position];
      // A zero byte is stuffed behind 0xFF.
      position += byte === 0xff ? 2 : 1;
      buffer = (buffer << 8) | byte;
      bitCount += 8;
    }
    const surplus = bitCount - MAX_CODE_LENGTH;
    return (surplus >= 0 ? buffer >>> surplus : buffer << -surplus) & 0xffff;
  }

  function consumeBits(count) {
    bitCount -= count;
    if (bitCount < 0) {
      throw createIncompleteError(`The JPEG ends inside a scan, at position ${end}`);
    }
  }

  function readBits(count) {
    const bits = peekBits() >>> (MAX_CODE_LENGTH - count);
    consumeBits(count);
    return bits;
  }

  function readSymbol(table) {
    const entry = table?.[peekBits()];
    if (!entry) {
      throw createIncompleteError(`The JPEG has no valid code before position ${position}`);
    }
    consumeBits(entry >> 8);
    return entry & 0xff;
  }

  return { readBits, readSymbol, getPosition: () => position };
}
