import { Mutex } from 'async-mutex';
import { CodedError } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import { forEachBatch } from '@/core/slices';
import { toWallClock } from '@/core/wallClock';
import { createDirectoryRuleRepository } from '@/database/directoryRuleRepository';
import { createDuplicateGroupRepository } from '@/database/duplicateGroupRepository';
import { createDuplicateSearchRepository } from '@/database/duplicateSearchRepository';
import { addGroupToPlan, createCleanupPlan } from './cleanupPlan';
import { createAssessor } from './createAssessor';
import { createOverrides } from './createOverrides';
import { createSearch } from './createSearch';
import { formatReportLines, REPORT_HEADER } from './report';

export const LEVELS = ['exact', 'near', 'loose'];

const GROUP_BATCH_SIZE = 200;

/**
 * Finds duplicates and keeps the result with the user's overrides; docs/duplicate-detection.md
 * describes the parts. It emits `duplicatesChanged` after each change that it stores.
 */
export function createDuplicateService(services) {
  const { database, events, fileOperations, scheduler, sharing, sources } = services;
  const ruleRepository = createDirectoryRuleRepository(database);
  const groupRepository = createDuplicateGroupRepository(database);
  const searchRepository = createDuplicateSearchRepository(database);
  const assessPairs = createAssessor(services, { searchRepository });
  const runSearch = createSearch(services, { searchRepository, groupRepository, assessPairs });
  const overrides = createOverrides(services, { groupRepository, assessPairs });
  const searchMutex = new Mutex();
  // Two quick taps must not both act on the marks as they were before either.
  const changeMutex = new Mutex();

  fileOperations.addDirectoryMoveListener(ruleRepository.moveDirectory);

  /** A cancelled or failed change may have stored a part, so the event follows it too. */
  function serializeChange(change, mutex = changeMutex) {
    return (...parameters) =>
      mutex
        .runExclusive(() => change(...parameters))
        .finally(() => events.emit(EVENTS.duplicatesChanged));
  }

  const addDirectoryRule = serializeChange(ruleRepository.addRule);
  const removeDirectoryRule = serializeChange(ruleRepository.removeRule);

  /** `options` are `{ sourceIds, level, signal, onProgress }`. */
  function findDuplicates(options) {
    if (!LEVELS.includes(options.level)) {
      throw new RangeError(`level must be one of ${LEVELS.join(', ')}, received ${options.level}`);
    }
    return runSearch(options);
  }

  /** Returns the last search with the totals of its groups as they are now, or null. */
  async function getSummary() {
    const run = await groupRepository.findRun();
    return run && { ...run, ...(await groupRepository.getTotals()) };
  }

  /** Calls `handleGroups(groups, level)` with all unresolved groups in pages, largest first. */
  function forEachGroupPage(options, handleGroups) {
    return changeMutex.runExclusive(async () => {
      const run = await groupRepository.findRun();
      const batchOptions = { ...options, batchSize: GROUP_BATCH_SIZE, scheduler };
      await forEachBatch(await groupRepository.getGroupIds(), batchOptions, async (groupIds) =>
        handleGroups(await groupRepository.getGroups(groupIds), run.level),
      );
    });
  }

  /** Returns every group as `{ id, level, memberIds, keepId, markedIds, state }`, with file ids. */
  async function getAllGroups() {
    const allGroups = [];
    await forEachGroupPage({}, (groups, level) => {
      for (const { uuid, state, members } of groups) {
        const [keepId = null] = members.filter((member) => member.isKept).map(toFileId);
        const markedIds = members.filter((member) => member.isMarked).map(toFileId);
        allGroups.push({
          id: uuid,
          level,
          memberIds: members.map(toFileId),
          keepId,
          markedIds,
          state,
        });
      }
    });
    return allGroups;
  }

  async function buildReport(options = {}) {
    const getSourceName = (sourceId) => sources.getSource(sourceId).name;
    const parts = [REPORT_HEADER];
    await forEachGroupPage(options, (groups, level) => {
      parts.push(formatReportLines(groups, { level, getSourceName }));
    });
    return parts.join('');
  }

  function shareReport(text) {
    const fileName = `duplicates-${toWallClock(Date.now()).slice(0, 10)}.csv`;
    return sharing.shareText({ fileName, text, mimeType: 'text/csv' });
  }

  /** Returns the plan (cleanupPlan.js) for the marked files of all open groups. */
  async function planCleanup(options = {}) {
    const plan = createCleanupPlan();
    await forEachGroupPage(options, (groups) => {
      groups.forEach((group) => addGroupToPlan(plan, group));
    });
    // Another app may have renamed the directory, which leaves its files without protection.
    const rule = await ruleRepository.findOrphanedProtection(
      Object.keys(plan.fileCountsBySourceId),
    );
    if (rule) {
      throw new CodedError('PROTECTED_DIRECTORY_MISSING', `Path ${rule.path} is not indexed`);
    }
    return plan;
  }

  /** Files that differ only in GPS look identical to a hash that Android redacted. */
  async function planDeletion(options) {
    const plan = await planCleanup(options);
    if (plan.hasRedactedHashes) {
      throw new CodedError('HASHES_REDACTED', 'A member was hashed without ACCESS_MEDIA_LOCATION');
    }
    return plan;
  }

  /**
   * Runs `moveFiles()`, which resolves with its operation or undefined, and leaves `destination` out
   * of later searches if it moved a file. The rule comes first, so that it survives a kill.
   */
  async function moveToExcludedDirectory({ sourceId, path }, moveFiles) {
    const rule = { sourceId, path, kind: 'excluded' };
    const isNewRule = !(await ruleRepository.getRules()).some(
      (other) => other.sourceId === sourceId && other.path === path && other.kind === rule.kind,
    );
    await addDirectoryRule(rule);
    let operation;
    try {
      operation = await moveFiles();
      return operation;
    } finally {
      if (isNewRule && !operation?.counts.done) {
        await removeDirectoryRule(rule);
      }
    }
  }

  return {
    findDuplicates: serializeChange(findDuplicates, searchMutex),
    getSummary,
    getGroupIds: groupRepository.getGroupIds,
    getGroups: groupRepository.getGroups,
    getAllGroups,
    keepFile: serializeChange(overrides.keepFile),
    setMarked: serializeChange(overrides.setMarked),
    setSkipped: serializeChange(groupRepository.setSkipped),
    preferDirectory: serializeChange(overrides.preferDirectory),
    getDirectoryRules: ruleRepository.getRules,
    addDirectoryRule,
    removeDirectoryRule,
    countIncludedFiles: ruleRepository.countIncludedFiles,
    buildReport,
    shareReport,
    planMove: planCleanup,
    planDeletion,
    findRevokedRowIds: groupRepository.findRevokedRowIds,
    moveToExcludedDirectory,
  };
}
