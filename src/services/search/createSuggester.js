import { foldSearchText, LETTER_RANGES } from '@/core/searchText';
import { createVocabulary } from './createVocabulary';
import { FILLER_WORDS, MEANINGS_BY_NAME } from './prompts/termNames';

const SUGGESTION_LIMIT = 8;

/** Suggestions complete up to this many words at the end of a prompt. */
const MAX_COMPLETED_WORD_COUNT = 3;

const MIN_KIND_PREFIX_LENGTH = 3;

const SUGGESTED_TYPES = [
  'year',
  'kind',
  'people',
  'keyword',
  'tag',
  'place',
  'camera',
  'directory',
];

const WORD_CHARACTER_PATTERN = new RegExp(`[0-9${LETTER_RANGES}]`);

const compareByCount = (left, right) => right.fileCount - left.fileCount;

function hasWordStartingWith(text, prefix) {
  for (let index = text.indexOf(prefix); index >= 0; index = text.indexOf(prefix, index + 1)) {
    if (index === 0 || !WORD_CHARACTER_PATTERN.test(text[index - 1])) {
      return true;
    }
  }
  return false;
}

/** A kind is found by its name in any language, so "ca" must not yet offer "capturas". */
function findKinds(prefix) {
  if (prefix.length < MIN_KIND_PREFIX_LENGTH) {
    return [];
  }
  return [...MEANINGS_BY_NAME]
    .filter(([name, { type }]) => type === 'kind' && name.startsWith(prefix))
    .map(([, { value }]) => value);
}

function findCompletions(entries, prefix) {
  const kinds = findKinds(prefix);
  const completions = entries.filter(({ type, text, foldedText }) =>
    type === 'kind' ? kinds.includes(text) : hasWordStartingWith(foldedText, prefix),
  );
  return completions.sort(compareByCount).slice(0, SUGGESTION_LIMIT);
}

/**
 * Completes the end of `prompt`, by as many words as possible. Each suggestion also has
 * `leadingText`, the words before those that it completes, or '' if they are only filler words.
 */
function completePrompt(entries, prompt) {
  const words = prompt.split(/\s+/).filter(Boolean);
  const firstStart = Math.max(0, words.length - MAX_COMPLETED_WORD_COUNT);
  for (let start = firstStart; start < words.length; start += 1) {
    const completions = findCompletions(entries, foldSearchText(words.slice(start).join(' ')));
    if (completions.length > 0) {
      const leadingWords = words.slice(0, start);
      const isFillerOnly = leadingWords.every((word) => FILLER_WORDS.has(foldSearchText(word)));
      const leadingText = isFillerOnly ? '' : leadingWords.join(' ');
      return completions.map((entry) => ({ ...entry, leadingText }));
    }
  }
  return [];
}

/** What Search offers before and while the user types. Each result is an entry of the vocabulary. */
export function createSuggester({ database, events, scheduler, sources }) {
  const { getEntries, collectEntries, getLastEntries } = createVocabulary({
    database,
    events,
    scheduler,
    sources,
  });

  /** Returns the `years`, `names` and `kinds` of `scope`. Among the names, people come first. */
  async function getOverview(scope, { signal } = {}) {
    const years = await collectEntries(scope, ['year'], signal);
    const kinds = await collectEntries(scope, ['kind'], signal);
    const people = await collectEntries(scope, ['people'], signal);
    const words = await collectEntries(scope, ['keyword', 'tag'], signal);
    return { years, names: people.concat(words.sort(compareByCount)), kinds };
  }

  async function getPromptSuggestions({ scope, prompt }, { signal } = {}) {
    return completePrompt(await collectEntries(scope, SUGGESTED_TYPES, signal), prompt);
  }

  /** What to show until getPromptSuggestions resolves, which waits for a new count after a change. */
  function getProvisionalSuggestions({ scope, prompt }) {
    return completePrompt(getLastEntries(scope, SUGGESTED_TYPES), prompt);
  }

  /** Returns the most frequent values of the filter `field` that contain `text`. */
  async function getSuggestions({ scope, field, text }) {
    const foldedText = foldSearchText(text.trim());
    return (await getEntries(scope, field))
      .filter((entry) => entry.foldedText.includes(foldedText))
      .slice(0, SUGGESTION_LIMIT)
      .map((entry) => ({ text: entry.text, fileCount: entry.fileCount }));
  }

  return { getOverview, getPromptSuggestions, getProvisionalSuggestions, getSuggestions };
}
