import { encodeIntegers, joinBytes } from './binary';

const RATIONAL_DENOMINATOR = 10_000;

/** Typed tag values. A plain string is ASCII, and a plain number is a LONG. */
export const tiffValue = {
  bytes: (bytes) => ({ type: 7, bytes }),
  shorts: (...numbers) => ({ type: 3, size: 2, numbers }),
  longs: (...numbers) => ({ type: 4, size: 4, numbers }),
  rationals: (...numbers) => ({ type: 5, rationals: numbers }),
  /** The offsets of `targets`, each of which is bytes or a directory. */
  offsets: (...targets) => ({ type: 4, targets }),
};

function toTypedValue(value) {
  if (typeof value === 'string') {
    return { type: 2, bytes: Buffer.from(`${value}\0`) };
  }
  return typeof value === 'number' ? tiffValue.longs(value) : value;
}

/**
 * Returns a TIFF structure. A directory is a record of tags to values, with its successor as
 * `next`. `prefix` replaces the header, as in a maker note; the first directory then follows it
 * directly.
 */
export function buildTiffStructure(
  mainDirectory,
  { isLittleEndian = true, magicNumber = 42, signature = '', prefix } = {},
) {
  const encode = (byteCount, ...values) => encodeIntegers(byteCount, values, isLittleEndian);
  const header = joinBytes(
    isLittleEndian ? 'II' : 'MM',
    encode(2, magicNumber),
    encode(4, 8 + signature.length),
    signature,
  );
  const parts = [prefix ? joinBytes(prefix) : header];

  function appendBytes(bytes) {
    const offset = parts.reduce((total, part) => total + part.length, 0);
    parts.push(bytes);
    return offset;
  }

  function encodeValue({ bytes, size, numbers, rationals, targets }) {
    if (targets) {
      const offsets = targets.map((target) =>
        ArrayBuffer.isView(target) ? appendBytes(target) : appendDirectory(target),
      );
      return { count: offsets.length, bytes: encode(4, ...offsets) };
    }
    if (rationals) {
      const terms = rationals.flatMap((value) => [
        Math.round(value * RATIONAL_DENOMINATOR),
        RATIONAL_DENOMINATOR,
      ]);
      return { count: rationals.length, bytes: encode(4, ...terms) };
    }
    return numbers
      ? { count: numbers.length, bytes: encode(size, ...numbers) }
      : { count: bytes.length, bytes };
  }

  function encodeEntry([tag, untypedValue]) {
    const value = toTypedValue(untypedValue);
    const { count, bytes } = encodeValue(value);
    const field = bytes.length <= 4 ? Buffer.concat([bytes], 4) : encode(4, appendBytes(bytes));
    return joinBytes(encode(2, Number(tag), value.type), encode(4, value.count ?? count), field);
  }

  function appendDirectory({ next, ...valuesByTag }) {
    const entries = Object.entries(valuesByTag).filter(([, value]) => value !== undefined);
    const table = Buffer.alloc(2 + entries.length * 12 + 4);
    const offset = appendBytes(table);
    const encodedEntries = entries.map(encodeEntry);
    const nextOffset = typeof next === 'object' ? appendDirectory(next) : (next ?? 0);
    table.set(joinBytes(encode(2, entries.length), ...encodedEntries, encode(4, nextOffset)));
    return offset;
  }

  appendDirectory(mainDirectory);
  return Buffer.concat(parts);
}
