/** Returns an error as a native module rejects with: a plain Error with a code. */
export function createNativeError(code, message = `Rejected with code ${code}`) {
  return Object.assign(new Error(message), { code });
}
