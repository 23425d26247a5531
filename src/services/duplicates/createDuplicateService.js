import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';
import { toWallClock } from '@/core/wallClock';
import { createAssessmentRepository } from '@/database/assessmentRepository';
import { createDuplicateChoiceRepository } from '@/database/duplicateChoiceRepository';
import { createDuplicateGroupRepository } from '@/database/duplicateGroupRepository';
import { createDuplicateReviewRepository } from '@/database/duplicateReviewRepository';
import { createDuplicateRunRepository } from '@/database/duplicateRunRepository';
import { createDuplicateSearchRepository } from '@/database/duplicateSearchRepository';
import { createAssessor } from './assessment/createAssessor';
import { createCandidateFinder } from './createCandidateFinder';
import { createComparisonQueue } from './createComparisonQueue';
import { createDirectoryRules } from './createDirectoryRules';
import { createGroupReader } from './createGroupReader';
import { createMemberAssessor } from './createMemberAssessor';
import { createOverrides } from './createOverrides';
import { createSearch } from './createSearch';

export const LEVELS = ['exact', 'near', 'loose'];

/** Returns `getOfflineSourceIds()`, and emits `duplicatesChanged` when its result changes. */
function watchOfflineSources({ events, sources }) {
  const getOfflineSourceIds = () =>
    sources
      .getSources()
      .filter((source) => source.status === 'unavailable' || source.accessErrorCode !== null)
      .map((source) => source.id);
  let knownIdList = '';
  events.on(EVENTS.sourcesChanged, () => {
    const idList = getOfflineSourceIds().join();
    if (idList !== knownIdList) {
      knownIdList = idList;
      events.emit(EVENTS.duplicatesChanged);
    }
  });
  return getOfflineSourceIds;
}

/**
 * Finds duplicates and keeps the result with the user's overrides; docs/duplicate-detection.md
 * describes the parts. It emits `duplicatesChanged` after each change that it stores.
 */
export function createDuplicateService({
  appStorage,
  database,
  embeddings,
  events,
  fileSystem,
  imageProcessor,
  indexing,
  scheduler,
  sharing,
  sources,
}) {
  const getOfflineSourceIds = watchOfflineSources({ events, sources });
  const groupRepository = createDuplicateGroupRepository(database, getOfflineSourceIds);
  const reviewRepository = createDuplicateReviewRepository(database, getOfflineSourceIds);
  const choiceRepository = createDuplicateChoiceRepository(database);
  const runRepository = createDuplicateRunRepository(database);
  const searchRepository = createDuplicateSearchRepository(database);
  const rules = createDirectoryRules({ database, events, sources });
  const startAssessment = createAssessor({
    appStorage,
    database,
    fileSystem,
    imageProcessor,
    scheduler,
    sources,
  });
  const startMemberAssessment = createMemberAssessor({ scheduler, startAssessment });
  const findCandidateGroups = createCandidateFinder({ embeddings, scheduler, searchRepository });
  const runSearch = createSearch({
    findCandidateGroups,
    indexing,
    runRepository,
    scheduler,
    searchRepository,
    startMemberAssessment,
  });
  const overrides = createOverrides({
    choiceRepository,
    groupRepository,
    reviewRepository,
    runRepository,
    scheduler,
    startMemberAssessment,
  });
  const reader = createGroupReader({ groupRepository, rules, runRepository, scheduler, sources });
  const searchMutex = new Mutex();
  // Two quick taps must not both act on the marks as they were before either.
  const changeMutex = new Mutex();
  const runQueue = createComparisonQueue({
    assessmentRepository: createAssessmentRepository(database),
    changeMutex,
    events,
    groupRepository,
    runRepository,
    scheduler,
    searchRepository,
    startMemberAssessment,
  });

  /** A cancelled or failed change may have stored a part, so the event follows it too. */
  function serializeChange(change, mutex = changeMutex) {
    return (...parameters) =>
      mutex
        .runExclusive(() => change(...parameters))
        .finally(() => events.emit(EVENTS.duplicatesChanged));
  }

  /** Keeps changes out while `read` pages through all groups. */
  function serializeRead(read) {
    return (...parameters) =>
      changeMutex.runExclusive(() => rules.waitUntilIdle().then(() => read(...parameters)));
  }

  /** `options` are `{ sourceIds, level, signal, onProgress }`. */
  async function searchGroups(options) {
    if (!LEVELS.includes(options.level)) {
      throw new RangeError(`level must be one of ${LEVELS.join(', ')}, received ${options.level}`);
    }
    await rules.copyProtection();
    await choiceRepository.refreshChoices();
    await runSearch(options);
  }

  const findGroups = serializeChange(searchGroups, searchMutex);
  const compareQueuedMembers = (options) => searchMutex.runExclusive(() => runQueue(options));

  /** The whole search, for a caller that shows no groups until all are compared. */
  async function findDuplicates(options) {
    await findGroups(options);
    await compareQueuedMembers({ signal: options.signal });
  }

  /** Returns the last search with the totals of its groups as they are now, or null. */
  async function getSummary() {
    await rules.waitUntilIdle();
    const run = await runRepository.findRun();
    return (
      run && {
        ...run,
        ...(await runRepository.getUncomparedFiles()),
        ...(await groupRepository.getTotals()),
      }
    );
  }

  /** The rule holds at once. `options` apply to the groups that need another kept file. */
  async function addDirectoryRule(rule, options) {
    await rules.addRule(rule);
    await overrides.replaceProtectedKeptFiles(options);
  }

  function shareReport(text) {
    const fileName = `duplicates-${toWallClock(Date.now()).slice(0, 10)}.csv`;
    return sharing.shareText({ fileName, text, mimeType: 'text/csv' });
  }

  return {
    findGroups,
    compareQueuedMembers,
    findDuplicates,
    getSummary,
    getGroupIds: () => rules.waitUntilIdle().then(groupRepository.getGroupIds),
    getGroups: groupRepository.getGroups,
    getReviewLists: () => rules.waitUntilIdle().then(reviewRepository.getLists),
    getPairedGroupIds: reviewRepository.getPairedGroupIds,
    getPairSummary: reviewRepository.getPairSummary,
    getPairCopies: reviewRepository.getPairCopies,
    getAllGroups: serializeRead(reader.getAllGroups),
    checkSources: reader.checkSources,
    keepFile: serializeChange(overrides.keepFile),
    keepBetterFiles: serializeChange(overrides.keepBetterFiles),
    preferDirectory: serializeChange(overrides.preferDirectory),
    keepPairSide: serializeChange(overrides.keepPairSide),
    setPairLeftAlone: serializeChange(overrides.setPairLeftAlone),
    setMarked: serializeChange(overrides.setMarked),
    setSkipped: serializeChange(choiceRepository.setSkipped),
    getDirectoryRules: rules.getRules,
    addDirectoryRule: serializeChange(addDirectoryRule),
    removeDirectoryRule: serializeChange(rules.removeRule),
    countIncludedFiles: rules.countIncludedFiles,
    buildReport: serializeRead(reader.buildReport),
    shareReport,
    planMove: serializeRead(reader.planMove),
    planDeletion: serializeRead(reader.planDeletion),
  };
}
