import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { isPathWithin } from '@/core/paths';
import { forEachBatch } from '@/core/slices';
import { addGroupToPlan, createCleanupPlan } from './cleanupPlan';
import { formatReportLines, REPORT_HEADER } from './report';

const GROUP_BATCH_SIZE = 200;

const isWithin = (location, directory) =>
  location.sourceId === directory.sourceId && isPathWithin(location.path, directory.path);

/** Reads all groups of the last search, for a list, the report or a cleanup. */
export function createGroupReader({ groupRepository, rules, runRepository, scheduler, sources }) {
  /** Calls `handleGroups(groups, level)` with all unresolved groups in pages, largest first. */
  async function forEachGroupPage(options, handleGroups) {
    const run = await runRepository.findRun();
    const batchOptions = { ...options, batchSize: GROUP_BATCH_SIZE, scheduler };
    await forEachBatch(await groupRepository.getGroupIds(), batchOptions, async (groupIds) =>
      handleGroups(await groupRepository.getGroups(groupIds), run.level),
    );
  }

  /** Returns every group as `{ id, level, memberIds, keepId, markedIds, state }`, with file ids. */
  async function getAllGroups() {
    const allGroups = [];
    await forEachGroupPage({}, (groups, level) => {
      for (const { uuid, state, members } of groups) {
        const [keepId = null] = members.filter((member) => member.isKept).map(toFileId);
        const markedIds = members.filter((member) => member.isMarked).map(toFileId);
        const memberIds = members.map(toFileId);
        allGroups.push({ id: uuid, level, memberIds, keepId, markedIds, state });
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

  /** Updates the status of the searched sources. The marks of an unreachable one do not count. */
  async function checkSources() {
    const run = await runRepository.findRun();
    await Promise.allSettled((run?.sourceIds ?? []).map((id) => sources.requireReachable(id)));
  }

  /** Returns the plan (cleanupPlan.js) for all marked files. `checkGroup` may refuse a group. */
  async function planCleanup(options, checkGroup) {
    await checkSources();
    await rules.copyProtection();
    const plan = createCleanupPlan();
    await forEachGroupPage(options, (groups) => {
      for (const group of groups) {
        checkGroup?.(group);
        addGroupToPlan(plan, group);
      }
    });
    // The directory may have a new name that no scan could match, which leaves its files unprotected.
    const rule = await rules.findOrphanedProtection(Object.keys(plan.fileCountsBySourceId));
    if (rule) {
      throw new CodedError('PROTECTED_DIRECTORY_MISSING', `Path ${rule.path} is not indexed`);
    }
    return plan;
  }

  /** Files that differ only in GPS look identical to a hash that Android redacted. */
  async function planDeletion(options = {}) {
    const plan = await planCleanup(options);
    if (plan.hasRedactedHashes) {
      throw new CodedError('HASHES_REDACTED', 'A member was hashed without ACCESS_MEDIA_LOCATION');
    }
    return plan;
  }

  /** The move excludes `destination`, which would hide the members that are there already. */
  async function planMove(destination, options = {}) {
    const exclusions = (await rules.getRules()).filter((rule) => rule.kind === 'excluded');
    const wouldBeHidden = (member) =>
      isWithin(member, destination) && !exclusions.some((rule) => isWithin(member, rule));
    return planCleanup(options, ({ members }) => {
      const member = members.find(wouldBeHidden);
      if (member) {
        const message = `destination ${destination.path} holds member ${member.path}`;
        throw new CodedError('DESTINATION_HOLDS_DUPLICATES', message);
      }
    });
  }

  return { getAllGroups, buildReport, checkSources, planDeletion, planMove };
}
