// A row is a list of changes: the columns where the color changes, starting from white.

import { createCorruptionError } from '../corruption';
import { MAX_CODE_LENGTH, MIN_MAKEUP_RUN, MODE_TABLE, RUN_TABLES } from './faxCodes';
import { COMPRESSION } from './tags';

const LOW_BIT_FIRST = 2;
const TWO_DIMENSIONAL_FLAG = 1;

function reverseBits(byte) {
  let reversed = 0;
  for (let bit = 0; bit < 8; bit += 1) {
    reversed = (reversed << 1) | ((byte >> bit) & 1);
  }
  return reversed;
}

function createCodeReader(input, fillOrder) {
  const byteValues = Uint8Array.from({ length: 256 }, (_, byte) =>
    fillOrder === LOW_BIT_FIRST ? reverseBits(byte) : byte,
  );
  let bitOffset = 0;

  function peekBits() {
    const offset = bitOffset >> 3;
    if (offset >= input.length) {
      throw createCorruptionError(`The fax data ends at bitOffset ${bitOffset}`);
    }
    const bits =
      (byteValues[input[offset]] << 16) |
      (byteValues[input[offset + 1]] << 8) |
      byteValues[input[offset + 2]];
    return (bits >> (24 - MAX_CODE_LENGTH - (bitOffset & 7))) & ((1 << MAX_CODE_LENGTH) - 1);
  }

  function readBit() {
    const bit = peekBits() >> (MAX_CODE_LENGTH - 1);
    bitOffset += 1;
    return bit;
  }

  function readCode(table) {
    const entry = table[peekBits()];
    if (entry === null) {
      throw createCorruptionError(`The fax code at bitOffset ${bitOffset} is not defined`);
    }
    bitOffset += entry.code.length;
    return entry;
  }

  function readRun(color) {
    let total = 0;
    let run;
    do {
      run = readCode(RUN_TABLES[color]).run;
      total += run;
    } while (run >= MIN_MAKEUP_RUN);
    return total;
  }

  /** An end-of-line code is zeros and a final one. */
  function skipEndOfLine() {
    while (readBit() === 0);
  }

  function alignToByte() {
    bitOffset = Math.ceil(bitOffset / 8) * 8;
  }

  return { readBit, readCode, readRun, skipEndOfLine, alignToByte };
}

function readRunRow(reader, width) {
  const changes = [];
  for (let column = 0; column < width;) {
    column += reader.readRun(changes.length % 2);
    changes.push(column);
  }
  return changes;
}

/** Reads a row that is coded against the changes of the row above. */
function readRelativeRow(reader, width, referenceChanges) {
  const changes = [];
  let column = -1;
  let referenceIndex = 0;
  while (column < width) {
    const color = changes.length % 2;
    while (referenceChanges[referenceIndex] <= column) {
      referenceIndex += 1;
    }
    // The next change above to the opposite color. Changes to black have even indexes.
    const changeIndex = referenceIndex + ((referenceIndex + color) % 2);
    const { mode, shift } = reader.readCode(MODE_TABLE);
    if (mode === 'pass') {
      column = referenceChanges[changeIndex + 1] ?? width;
    } else if (mode === 'vertical') {
      column = Math.max(column, (referenceChanges[changeIndex] ?? width) + shift, 0);
      changes.push(column);
    } else {
      const middleColumn = Math.max(column, 0) + reader.readRun(color);
      column = middleColumn + reader.readRun(1 - color);
      changes.push(middleColumn, column);
    }
  }
  return changes;
}

function readRow(reader, { compression, t4Options, blockWidth }, referenceChanges) {
  let isRelative = compression === COMPRESSION.fax4;
  if (compression === COMPRESSION.fax3) {
    reader.skipEndOfLine();
    isRelative = (t4Options & TWO_DIMENSIONAL_FLAG) !== 0 && reader.readBit() === 0;
  } else if (compression === COMPRESSION.huffman) {
    reader.alignToByte();
  }
  return isRelative
    ? readRelativeRow(reader, blockWidth, referenceChanges)
    : readRunRow(reader, blockWidth);
}

function setBlackBits(row, changes, width) {
  for (let index = 0; index < changes.length; index += 2) {
    const end = Math.min(changes[index + 1] ?? width, width);
    for (let column = changes[index]; column < end; column += 1) {
      row[column >> 3] |= 0x80 >> (column & 7);
    }
  }
}

/**
 * Decodes CCITT fax data into `output`. utif2 4.1.0 cannot yield, and a page is often one strip.
 */
export function* decodeFax(input, output, layout) {
  const reader = createCodeReader(input, layout.fillOrder);
  let changes = [];
  for (let offset = 0; offset < output.length; offset += layout.rowLength) {
    changes = readRow(reader, layout, changes);
    setBlackBits(output.subarray(offset, offset + layout.rowLength), changes, layout.blockWidth);
    yield;
  }
}
