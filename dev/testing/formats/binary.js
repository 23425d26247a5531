/** Joins bytes, arrays of byte values and Latin-1 strings. Absent parts are left out. */
export function joinBytes(...parts) {
  return Buffer.concat(
    parts
      .filter(Boolean)
      .map((part) => Buffer.from(part, typeof part === 'string' ? 'latin1' : undefined)),
  );
}

/** Returns the integers of `values` with `byteCount` bytes each. Negative ones are signed. */
export function encodeIntegers(byteCount, values, isLittleEndian = false) {
  return joinBytes(
    ...values.map((value) => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigInt64BE(BigInt(value));
      return isLittleEndian
        ? bytes.subarray(8 - byteCount).reverse()
        : bytes.subarray(8 - byteCount);
    }),
  );
}

export const encodeUint16 = (...values) => encodeIntegers(2, values);
export const encodeUint32 = (...values) => encodeIntegers(4, values);
