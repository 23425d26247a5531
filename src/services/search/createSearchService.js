import uuid from 'react-native-uuid';
import { EVENTS } from '@/core/events';
import { straightenQuotes } from '@/core/quotes';
import { foldText } from '@/core/text';
import { buildSearchCondition } from '@/database/filterCondition';
import { createSearchQueryRepository } from '@/database/searchQueryRepository';
import { createSearchRepository } from '@/database/searchRepository';
import { createRanker } from './createRanker';
import { createReferenceLoader } from './createReferenceLoader';
import { splitWords } from './splitWords';

const RECENT_PROMPT_LIMIT = 6;
const SUGGESTION_LIMIT = 8;

/**
 * A query is `{ type, scope, filterGroups, payload }`, with one of these payloads:
 * - text: `{ hueIndex }`, or `{ prompt }`, matched as words unless the query has a `vector`.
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
  indexing,
  location,
  sources,
}) {
  const repository = createSearchRepository(database);
  const queryRepository = createSearchQueryRepository(database);
  const ranker = createRanker({ database, embeddings });
  const { deleteReferences, ...referenceLoader } = createReferenceLoader({
    appStorage,
    clipboard,
    fileSystem,
    indexing,
  });

  /** A source is the topmost directory of its files, so its name counts as a directory name. */
  function findSourceIds(word) {
    return sources
      .getSources()
      .filter((source) => straightenQuotes(foldText(source.name)).includes(word))
      .map((source) => source.id);
  }

  async function findByWords(condition, prompt) {
    const words = splitWords(prompt).map((text) => ({ text, sourceIds: findSourceIds(text) }));
    const rowIds = words.length > 0 ? await repository.findByWords(condition, words) : [];
    return { method: 'words', rowIds };
  }

  async function findNearby(condition, { center, radiusKm }) {
    const matches = await location.findNearby({ center, radiusKm, condition });
    return {
      method: 'distance',
      rowIds: matches.map((match) => match.rowId),
      scores: matches.map((match) => match.distanceKm),
    };
  }

  /**
   * Resolves with `{ method, rowIds, scores, coverage }`. `method` is ai, colors, hue, words,
   * distance or filters. `coverage` is `{ coveredCount, totalCount }` if files could not be compared.
   */
  async function runQuery({ type, scope, filterGroups = [], payload, vector, features }) {
    const condition = buildSearchCondition(scope, filterGroups);
    if (vector) {
      return ranker.rankByVector(condition, vector);
    }
    switch (type) {
      case 'text':
        return 'hueIndex' in payload
          ? ranker.rankByHue(condition, payload.hueIndex)
          : findByWords(condition, payload.prompt);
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

  function getSuggestions({ scope, field, text }) {
    const condition = buildSearchCondition(scope, []);
    return repository.findSuggestions({
      condition,
      field,
      text: text.trim(),
      limit: SUGGESTION_LIMIT,
    });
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
    start: deleteReferences,
    runQuery,
    countFiles: (scope, filterGroups) =>
      repository.countFiles(buildSearchCondition(scope, filterGroups)),
    getSuggestions,
    findRemovedRowIds: repository.findRemovedRowIds,
    saveQuery,
    getRecentPrompts: () => queryRepository.getRecentPrompts(RECENT_PROMPT_LIMIT),
    deletePrompt,
    deleteHistory,
    ...referenceLoader,
  };
}
