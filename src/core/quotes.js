/** iOS replaces a typed straight quote with one of these, depending on the keyboard's language. */
export const STRAIGHT_QUOTES_BY_VARIANT = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
};

export function straightenQuotes(text) {
  return Array.from(text, (character) => STRAIGHT_QUOTES_BY_VARIANT[character] ?? character).join(
    '',
  );
}
