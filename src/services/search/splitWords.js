import { straightenQuotes } from '@/core/quotes';
import { foldText } from '@/core/text';

/** Words such as "a", "on" and "на", which are part of almost any text. */
const SHORT_WORD_PATTERN = /^[a-zà-ÿа-яё]{1,2}$/;

const SEPARATOR_PATTERN = /[\s,;，、。]+/;

/** A leading period stays, because ".nef" is narrower than "nef". */
const OUTER_PUNCTUATION_PATTERN = /^['"(¡¿]+|['").:!?…]+$/g;

/** Returns the distinct folded words of `prompt`, without the short ones if there are others. */
export function splitWords(prompt) {
  const allWords = straightenQuotes(foldText(prompt))
    .split(SEPARATOR_PATTERN)
    .map((word) => word.replace(OUTER_PUNCTUATION_PATTERN, ''));
  const words = [...new Set(allWords)].filter(Boolean);
  const longWords = words.filter((word) => !SHORT_WORD_PATTERN.test(word));
  return longWords.length > 0 ? longWords : words;
}
