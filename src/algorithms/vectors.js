export function computeDotProduct(left, right) {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

/** Returns `values`, which must not all be zero, as a Float32Array of length 1. */
export function toUnitVector(values) {
  const norm = Math.sqrt(computeDotProduct(values, values));
  return Float32Array.from(values, (value) => value / norm);
}
