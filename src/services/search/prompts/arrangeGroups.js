// A group is `{ termIndexes, rowIds }`: the files that match exactly those of the prompt's terms.

const isPlainTerm = ({ type }) => type === 'word' || type === 'phrase';

/** A word says more about a photo than its color, date or kind. */
const getWeight = (term) => (isPlainTerm(term) ? 2 : 1);

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const listMissingTerms = ({ termIndexes }, terms) =>
  terms.filter((_, index) => !termIndexes.includes(index));

export const concatRowIds = (groups) => [].concat(...groups.map(({ rowIds }) => rowIds));

/** Returns how many files match each of `terms`. */
export function countTermFiles(groups, terms) {
  return terms.map((_, index) =>
    sumValues(
      groups
        .filter((group) => group.termIndexes.includes(index))
        .map(({ rowIds }) => rowIds.length),
    ),
  );
}

/** Returns the group with all terms, those that lack the fewest, and those with every word. */
export function selectShownGroups(groups, terms) {
  const closestMissingCount = groups
    .map((group) => listMissingTerms(group, terms).length)
    .filter((count) => count > 0)
    .reduce((minimum, count) => Math.min(minimum, count), Infinity);
  return groups.filter((group) => {
    const missingTerms = listMissingTerms(group, terms);
    const hasEveryWord = terms.some(isPlainTerm) && !missingTerms.some(isPlainTerm);
    return missingTerms.length <= closestMissingCount || hasEveryWord;
  });
}

/**
 * Orders `groups` by the weight of their terms; among equals, a term that is rarer by `fileCounts`
 * counts more. Returns `{ rowIds, sections }`, with one `{ key, count, matchedTerms, missingTerms }`
 * a group.
 */
export function arrangeGroups(groups, terms, fileCounts) {
  const orderedGroups = groups
    .map((group) => ({
      ...group,
      weight: sumValues(group.termIndexes.map((index) => getWeight(terms[index]))),
      frequency: sumValues(group.termIndexes.map((index) => Math.log(fileCounts[index]))),
    }))
    .sort((left, right) => right.weight - left.weight || left.frequency - right.frequency);

  return {
    rowIds: concatRowIds(orderedGroups),
    sections: orderedGroups.map((group) => ({
      key: group.termIndexes.join(),
      count: group.rowIds.length,
      matchedTerms: group.termIndexes.map((index) => terms[index]),
      missingTerms: listMissingTerms(group, terms),
    })),
  };
}
