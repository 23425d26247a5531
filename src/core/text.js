const SORT_KEY_DIGIT_COUNT = 20;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Returns `text` in NFC. On Hermes, normalize is a call into the platform, which ASCII skips. */
export function toNfc(text) {
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFC') : text;
}

/**
 * Returns a form of `text` that is equal for all letter cases and Unicode forms.
 * The uppercase step expands "ß"; the replacements unify final sigma and dotted "İ".
 */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text.toUpperCase().toLowerCase().replace(/ς/g, 'σ').replace(/i̇/g, 'i').normalize('NFC');
}

/** Returns a key whose byte order is natural order: "é" beside "e", "img2" before "img10". */
export function createSortKey(text) {
  return foldText(text)
    .normalize('NFD')
    .replace(/([a-zе])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}
