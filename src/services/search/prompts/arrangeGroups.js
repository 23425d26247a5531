const isPlainTerm = ({ type }) => type === 'word' || type === 'phrase';

/** A word says more about a photo than its color, date or kind. */
const getWeight = (term) => (isPlainTerm(term) ? 2 : 1);

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * Chooses and orders the groups of files to show. A group is `{ termIndexes, rowIds }`: the files
 * that match exactly those of `terms`. The group with all terms is first. Then come the groups
 * with the most terms and those with every word; among equals, a rarer term counts more.
 * Returns `{ rowIds, sections }`, with one `{ key, count, matchedTerms, missingTerms }` a group.
 */
export function arrangeGroups(groups, terms) {
  const fileCounts = terms.map((_, index) =>
    sumValues(
      groups
        .filter((group) => group.termIndexes.includes(index))
        .map(({ rowIds }) => rowIds.length),
    ),
  );
  const scoredGroups = groups.map(({ termIndexes, rowIds }) => ({
    key: termIndexes.join(),
    rowIds,
    matchedTerms: terms.filter((_, index) => termIndexes.includes(index)),
    missingTerms: terms.filter((_, index) => !termIndexes.includes(index)),
    weight: sumValues(termIndexes.map((index) => getWeight(terms[index]))),
    frequency: sumValues(termIndexes.map((index) => Math.log(fileCounts[index]))),
  }));

  const missingCounts = scoredGroups.map(({ missingTerms }) => missingTerms.length);
  const closestMissingCount = missingCounts
    .filter((count) => count > 0)
    .reduce((minimum, count) => Math.min(minimum, count), Infinity);
  const hasEveryWord = ({ missingTerms }) =>
    terms.some(isPlainTerm) && !missingTerms.some(isPlainTerm);
  const shownGroups = scoredGroups
    .filter((group) => group.missingTerms.length <= closestMissingCount || hasEveryWord(group))
    .sort((left, right) => right.weight - left.weight || left.frequency - right.frequency);

  return {
    rowIds: [].concat(...shownGroups.map((group) => group.rowIds)),
    sections: shownGroups.map(({ key, rowIds, matchedTerms, missingTerms }) => ({
      key,
      count: rowIds.length,
      matchedTerms,
      missingTerms,
    })),
  };
}
