import { foldText } from '@/core/text';
import { INVALID_CHARACTER_PATTERN } from './openXmpDocument';

const SUBJECT = 'dc:subject';

/** A program reads only the first of its lists that is present, so each one needs all keywords. */
const PATH_LISTS = [
  { name: 'digiKam:TagsList', listType: 'Seq', separator: '/', isRequired: true },
  { name: 'lr:hierarchicalSubject', listType: 'Bag', separator: '|', isRequired: true },
  { name: 'MicrosoftPhoto:LastKeywordXMP', listType: 'Bag', separator: '/' },
  { name: 'mediapro:CatalogSets', listType: 'Bag', separator: '|' },
];

const toKeyword = (text) => text.replace(INVALID_CHARACTER_PATTERN, '').trim();
export const toKeywordKey = (text) => foldText(toKeyword(text));

/** Returns `keywords`, followed by those `additions` that none of `knownKeywords` equals. */
function appendNew(keywords, additions, knownKeywords = keywords) {
  const keys = new Set(['', ...knownKeywords.map(toKeywordKey)]);
  const result = [...keywords];
  for (const addition of additions) {
    if (!keys.has(toKeywordKey(addition))) {
      keys.add(toKeywordKey(addition));
      result.push(toKeyword(addition));
    }
  }
  return result;
}

/**
 * Returns the keywords of a photo: its flat `subjects`, and its `paths` as lists of levels. As for
 * the index, each kind of list in the sidecar replaces that of `fileKeywords`, which has this shape.
 */
export function getKeywords(document, fileKeywords) {
  const { name, separator } = PATH_LISTS.find((list) => document.getList(list.name).length) ?? {};
  const subjects = document.getList(SUBJECT);
  return {
    subjects: subjects.length > 0 ? subjects : fileKeywords.subjects,
    paths: name ? document.getList(name).map((path) => path.split(separator)) : fileKeywords.paths,
  };
}

/** digiKam reads "AC/DC" as a path, and then writes only its last level to the subjects. */
export function isAmongSubjects(subjects, tag) {
  const keys = ['', ...subjects.map(toKeywordKey)];
  return [tag, tag.split(/[/|]/).pop()].some((text) => keys.includes(toKeywordKey(text)));
}

/** Adds and removes keywords in every list. `fileKeywords` are as for getKeywords. */
export function updateKeywords(document, { addedKeywords, removedKeywords, fileKeywords }) {
  const { subjects, paths } = getKeywords(document, fileKeywords);
  const removedKeys = new Set(removedKeywords.map(toKeywordKey));
  const isKept = (keyword) => !removedKeys.has(toKeywordKey(keyword));

  function updateList({ name, listType, separator }, initialItems) {
    const oldItems = document.getList(name);
    const items = (oldItems.length > 0 ? oldItems : initialItems).filter(isKept);
    const levels = separator ? items.flatMap((item) => item.split(separator)) : [];
    const newItems = appendNew(items, addedKeywords, [...items, ...levels]);
    if (JSON.stringify(newItems) !== JSON.stringify(oldItems)) {
      document.setList(name, listType, newItems);
    }
  }

  const keptPaths = paths.filter((levels) => isKept(levels.join('/')));
  const lastLevels = keptPaths.map((levels) => levels.at(-1));
  updateList({ name: SUBJECT, listType: 'Bag' }, appendNew([], [...subjects, ...lastLevels]));
  for (const list of PATH_LISTS) {
    if (list.isRequired || document.hasProperty(list.name)) {
      const joinedPaths = keptPaths.map((levels) => toKeyword(levels.join(list.separator)));
      const knownKeywords = keptPaths.flatMap((levels) => [levels.join('/'), ...levels]);
      updateList(list, appendNew(joinedPaths, subjects, knownKeywords));
    }
  }
}
