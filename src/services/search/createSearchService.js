import uuid from 'react-native-uuid';
import { EVENTS } from '@/core/events';
import { buildSearchCondition } from '@/database/filterCondition';
import { createSearchQueryRepository } from '@/database/searchQueryRepository';
import { createSearchRepository } from '@/database/searchRepository';
import { createColorRefresher } from './createColorRefresher';
import { createRanker } from './createRanker';
import { createReferenceLoader } from './createReferenceLoader';
import { createSuggester } from './createSuggester';
import { createPromptMatcher } from './prompts/createPromptMatcher';
import { parsePrompt } from './prompts/parsePrompt';
import { splitByStrength } from './splitByStrength';

const RECENT_PROMPT_LIMIT = 6;

/**
 * A query is `{ type, scope, filterGroups, payload }`, with one of these payloads:
 * - text: `{ hueIndex }`, or `{ prompt }`, matched by its terms unless the query has a `vector`.
 * - image: `{ name, referenceRowId }`, or only `{ name }` when the query has a `vector` or `features`.
 * - location: `{ referenceRowId, center, radiusKm }`.
 * - metadata: `{}`.
 */
export function createSearchService({
  appStorage,
  clipboard,
  database,
  embeddings,
  events,
  fileSystem,
  imageProcessor,
  indexing,
  location,
  scheduler,
  sources,
  thumbnails,
}) {
  const repository = createSearchRepository(database);
  const queryRepository = createSearchQueryRepository(database);
  const matchPrompt = createPromptMatcher({ database, sources });
  const suggester = createSuggester({ database, events, scheduler, sources });
  const colorRefresher = createColorRefresher({
    appStorage,
    database,
    events,
    imageProcessor,
    scheduler,
    thumbnails,
  });
  const ranker = createRanker({ database, embeddings });
  const { deleteReferences, ...referenceLoader } = createReferenceLoader({
    appStorage,
    clipboard,
    fileSystem,
    indexing,
  });

  async function start() {
    await deleteReferences();
    colorRefresher.start();
  }

  async function findByPrompt(condition, prompt) {
    const terms = parsePrompt(prompt);
    if (terms.length === 0) {
      return { method: 'words', terms, rowIds: [] };
    }
    const matches = await matchPrompt({ condition, prompt, terms });
    const hasColor = terms.some(({ type }) => type === 'color');
    const coverage = hasColor ? await ranker.getFeatureCoverage(condition) : null;
    return { method: 'words', terms, coverage, ...matches };
  }

  async function findNearby(condition, { center, radiusKm }) {
    const matches = await location.findNearby({ center, radiusKm, condition });
    return {
      method: 'distance',
      rowIds: matches.map((match) => match.rowId),
      scores: matches.map((match) => match.distanceKm),
    };
  }

  async function findMatches(condition, { type, payload, vector, features }) {
    if (vector) {
      return ranker.rankByVector(condition, vector);
    }
    switch (type) {
      case 'text':
        return 'hueIndex' in payload
          ? ranker.rankByHue(condition, payload.hueIndex)
          : findByPrompt(condition, payload.prompt);
      case 'image':
        return features
          ? ranker.rankByFeatures(condition, features)
          : ranker.rankBySimilarity(condition, payload.referenceRowId);
      case 'location':
        return findNearby(condition, payload);
      case 'metadata':
        return { method: 'filters', rowIds: await repository.findNewestFirst(condition) };
      default:
        throw new RangeError(`type is unknown, received ${type}`);
    }
  }

  /** A search by text or image uses its condition in several statements, and filters are slow. */
  async function buildQueryCondition({ type, scope, filterGroups = [] }) {
    const condition = buildSearchCondition(scope, filterGroups);
    const isReused = filterGroups.length > 0 && (type === 'text' || type === 'image');
    return isReused ? repository.resolveCondition(condition) : condition;
  }

  /** An unread file passes no filter, so it is counted in the whole scope. */
  function getCoverage(scope) {
    return repository.getMetadataCoverage(buildSearchCondition(scope));
  }

  /**
   * Resolves with `{ method, rowIds, scores, sections, terms, coverage }`. `method` is ai, colors,
   * hue, words, distance or filters. `rowIds` are tiles, and `sections` divide them, each with a
   * `key` and a `count`. `coverage` is `{ coveredCount, totalCount }` if files were not searched.
   */
  async function runQuery(query) {
    const result = await findMatches(await buildQueryCondition(query), query);
    return {
      ...result,
      sections: result.sections ?? splitByStrength(query, result),
      coverage: result.coverage ?? (await getCoverage(query.scope)),
    };
  }

  /** Stores the prompt of `query`. No other search is listed, so no other is stored. */
  async function saveQuery({ type, payload: { prompt } }) {
    if (prompt !== undefined) {
      const id = uuid.v4();
      await queryRepository.insertQuery({ id, type, payload: { prompt }, createdAt: Date.now() });
      events.emit(EVENTS.searchHistoryChanged);
    }
  }

  async function deleteHistory() {
    await queryRepository.deleteQueries();
    events.emit(EVENTS.searchHistoryChanged);
  }

  async function deletePrompt(prompt) {
    await queryRepository.deletePrompt(prompt);
    events.emit(EVENTS.searchHistoryChanged);
  }

  return {
    start,
    stopColorRefresh: colorRefresher.stop,
    waitUntilIdle: colorRefresher.waitUntilIdle,
    runQuery,
    countFiles: (scope, filterGroups) =>
      repository.countFiles(buildSearchCondition(scope, filterGroups)),
    getCoverage,
    findRemovedRowIds: repository.findRemovedRowIds,
    saveQuery,
    getRecentPrompts: () => queryRepository.getRecentPrompts(RECENT_PROMPT_LIMIT),
    deletePrompt,
    deleteHistory,
    ...suggester,
    ...referenceLoader,
  };
}
