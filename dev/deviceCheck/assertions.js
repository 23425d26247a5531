// The cases run on Hermes, which has neither Jest nor node:assert.

function toComparable(_, value) {
  if (ArrayBuffer.isView(value)) {
    return Array.from(value);
  }
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord
    ? Object.fromEntries(
        Object.keys(value)
          .sort()
          .map((key) => [key, value[key]]),
      )
    : value;
}

const formatValue = (value) => JSON.stringify(value, toComparable);

export function assertEqual(actual, expected) {
  if (formatValue(actual) !== formatValue(expected)) {
    throw new Error(`Expected ${formatValue(expected)}, received ${formatValue(actual)}`);
  }
}

export function assertOneOf(actual, expectedValues) {
  if (!expectedValues.includes(actual)) {
    throw new Error(
      `Expected one of ${formatValue(expectedValues)}, received ${formatValue(actual)}`,
    );
  }
}

/** Each number of `actual` must be within `tolerance` of that of `expected`. */
export function assertClose(actual, expected, tolerance) {
  if (!expected.every((value, index) => Math.abs(actual[index] - value) <= tolerance)) {
    throw new Error(
      `Expected ${formatValue(expected)} ± ${tolerance}, received ${formatValue(actual)}`,
    );
  }
}

/** Resolves with the code with which `promise` rejects, or with null when it resolves. */
export function getErrorCode(promise) {
  return promise.then(
    () => null,
    (error) => error.code ?? error.message,
  );
}

export async function assertRejects(promise, expectedCode) {
  assertEqual(await getErrorCode(promise), expectedCode);
}
