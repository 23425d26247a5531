import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';
import { createDirectoryRuleCopyRepository } from '@/database/directoryRuleCopyRepository';
import { createDirectoryRuleRepository } from '@/database/directoryRuleRepository';
import { findRulePaths } from './findRulePaths';

/** The protected directories, and the destinations of Move marked that searches leave out. */
export function createDirectoryRules({ database, events, sources }) {
  const repository = createDirectoryRuleRepository(database);
  const copyRepository = createDirectoryRuleCopyRepository(database);
  const mutex = new Mutex();

  /** Returns whether it has added a rule. */
  async function copyRuleToSource(rule, source) {
    const isCandidate =
      source.kind === rule.sourceKind &&
      source.id !== rule.sourceId &&
      !rule.ignoredSourceIds.includes(source.id);
    if (!isCandidate) {
      return false;
    }
    const matches = await copyRepository.findSampleMatches(source.id, rule.sampleFiles);
    const paths = findRulePaths(rule, matches);
    if (paths.length > 0) {
      await copyRepository.copyRule(rule, source.id, paths);
    }
    return paths.length > 0;
  }

  /**
   * Protects each protected directory wherever another source shows it: a share that was added by
   * name and by address, or a removed drive that was added again under another URI.
   */
  async function copyProtection() {
    for (const rule of await repository.getRules()) {
      if (rule.kind === 'protected') {
        await copyRepository.refreshSampleFiles(rule);
      }
    }
    for (const rule of await copyRepository.getOriginRules()) {
      for (const source of sources.getSources()) {
        if (await copyRuleToSource(rule, source)) {
          events.emit(EVENTS.duplicatesChanged);
        }
      }
    }
  }

  /** A first run, a Retry and a recovery of Move marked all end here, as does its Undo. */
  async function updateExclusions({ id, kind, state, counts, destination, ...operation }) {
    if (kind !== 'move') {
      return;
    }
    if (operation.undoneId && state === 'done') {
      await repository.removeMoveExclusion(operation.undoneId);
    } else if (operation.hasDuplicates && !operation.undoneId && counts.done > 0) {
      await repository.addMoveExclusion(destination, id);
    }
    events.emit(EVENTS.duplicatesChanged);
  }

  function handleEvent(eventName, updateRules) {
    events.on(eventName, (payload) =>
      mutex
        .runExclusive(() => updateRules(payload))
        .catch((error) => events.emit(EVENTS.backgroundError, error)),
    );
  }

  handleEvent(EVENTS.sourceIndexed, copyProtection);
  handleEvent(EVENTS.operationFinished, updateExclusions);

  return {
    getRules: () => mutex.runExclusive(repository.getRules),
    addRule: (rule) => mutex.runExclusive(() => repository.addRule(rule).then(copyProtection)),
    removeRule: (rule) => mutex.runExclusive(() => repository.removeRule(rule)),
    copyProtection: () => mutex.runExclusive(copyProtection),
    /** Resolves when the rules reflect every event so far. */
    waitUntilIdle: () => mutex.runExclusive(() => {}),
    countIncludedFiles: repository.countIncludedFiles,
    findOrphanedProtection: repository.findOrphanedProtection,
  };
}
