import { buildTileFileCondition } from '@/database/pairs';
import { createPromptRepository } from '@/database/promptRepository';
import { arrangeGroups, concatRowIds, countTermFiles, selectShownGroups } from './arrangeGroups';
import { listShortFillerWords, toPhrase } from './parsePrompt';
import { buildCriteria } from './termCriteria';

/** With up to this many terms, a file that matches one lacks at most one, so all are shown. */
const MAX_FULLY_SHOWN_TERM_COUNT = 2;

/** Returns `matchPrompt`, which resolves with the result of arrangeGroups. */
export function createPromptMatcher({ database, sources }) {
  const repository = createPromptRepository(database);

  return async function matchPrompt({ condition, prompt, terms }) {
    const request = {
      condition,
      criteriaByTerm: terms.map(buildCriteria),
      phrase: toPhrase(prompt),
      fillerWords: listShortFillerWords(prompt),
      sources: sources.getSources(),
    };
    if (terms.length <= MAX_FULLY_SHOWN_TERM_COUNT) {
      const groups = await repository.findRankedGroups(request);
      return arrangeGroups(groups, terms, countTermFiles(groups, terms));
    }
    // Most files match some term of a long prompt, so only those that are shown are ranked.
    const allGroups = await repository.findGroups(request);
    const shownRowIds = concatRowIds(selectShownGroups(allGroups, terms));
    const shownGroups = await repository.findRankedGroups({
      ...request,
      condition: buildTileFileCondition(shownRowIds),
    });
    return arrangeGroups(shownGroups, terms, countTermFiles(allGroups, terms));
  };
}
