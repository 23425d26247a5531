import { getParentPath } from '@/core/paths';

const countSources = (members) => new Set(members.map((member) => member.sourceId)).size;

function toExpectedFile({ rowId, sizeBytes, providerMtime, hash }) {
  return { rowId, sizeBytes, mtime: providerMtime, hash };
}

/** Returns what Delete marked or Move marked would do with no groups. */
export function createCleanupPlan() {
  return {
    // As the file operation service takes them; it verifies both files just before it acts.
    duplicates: [],
    groupCount: 0,
    fileCountsBySourceId: {},
    // Groups that are in several sources now and will be in one only.
    singleSourceCount: 0,
    staleCount: 0,
    offlineCount: 0,
    // Files whose pixels have not been compared yet.
    queuedCount: 0,
    hasRedactedHashes: false,
  };
}

export function addGroupToPlan(plan, { state, members }) {
  const markedMembers = members.filter((member) => member.isMarked);
  plan.staleCount += Number(state === 'stale');
  plan.offlineCount += Number(
    ['open', 'offline'].includes(state) && members.some((member) => member.isOffline),
  );
  if (state === 'open') {
    const isQueued = ({ reason, isOffline }) => reason === 'queued' && !isOffline;
    plan.queuedCount += members.filter(isQueued).length;
  }
  if (markedMembers.length === 0) {
    return;
  }
  const keptMember = members.find((member) => member.isKept);
  const kept = toExpectedFile(keptMember);
  for (const member of markedMembers) {
    const { sourceId, path, companionRowIds, isLocationRedacted } = member;
    plan.duplicates.push({
      ...toExpectedFile(member),
      kept,
      companionRowIds,
      destinationPath: getParentPath(path),
    });
    plan.fileCountsBySourceId[sourceId] = (plan.fileCountsBySourceId[sourceId] ?? 0) + 1;
    plan.hasRedactedHashes ||= isLocationRedacted || keptMember.isLocationRedacted;
  }
  const remainingMembers = members.filter((member) => !member.isMarked);
  plan.groupCount += 1;
  plan.singleSourceCount += Number(
    countSources(members) > 1 && countSources(remainingMembers) === 1,
  );
}
