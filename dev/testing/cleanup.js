const callbacks = [];

/** Registers `callback` to run after the current test, before those registered earlier. */
export function addCleanup(callback) {
  callbacks.push(callback);
}

export async function runCleanups() {
  while (callbacks.length > 0) {
    await callbacks.pop()();
  }
}
