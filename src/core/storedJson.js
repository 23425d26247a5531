/** Returns the value of the JSON `text`, or undefined when `text` is null or not valid JSON. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}
