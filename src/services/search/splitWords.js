import { foldText } from '@/core/text';

/** Words such as "a", "on" and "на", which are part of almost any text. */
const SHORT_WORD_PATTERN = /^[a-zà-ÿа-яё]{1,2}$/;

/** Returns the distinct folded words of `prompt`, without the short ones if there are others. */
export function splitWords(prompt) {
  const words = [...new Set(foldText(prompt).split(/[\s,]+/))].filter(Boolean);
  const longWords = words.filter((word) => !SHORT_WORD_PATTERN.test(word));
  return longWords.length > 0 ? longWords : words;
}
