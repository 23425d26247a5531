import { filterInSlices, forEachInSlices, mapInSlices } from '@/core/slices';

/**
 * Returns `startMemberAssessment(options)`, with the options of startAssessment. That returns
 * `assessMembers(groups, onProgress)`. For groups of `{ keptMember, members }`, it resolves with a
 * Map of each other member's row id to `{ reason, advantages, isBetter }`. A member is better when
 * it has an advantage over the kept file, and that file has none over it.
 */
export function createMemberAssessor({ scheduler, startAssessment }) {
  async function assessMembers(assessPairs, groups, onProgress) {
    const pairs = [];
    await forEachInSlices(scheduler, groups, ({ keptMember, members }) => {
      for (const { rowId } of members.filter((member) => member !== keptMember)) {
        pairs.push([keptMember.rowId, rowId]);
      }
    });
    const results = await assessPairs(pairs, onProgress);
    const assessments = new Map();
    await forEachInSlices(scheduler, results, ({ reason, advantages }, index) => {
      const [, rowId] = pairs[index];
      assessments.set(rowId, { reason, advantages, isBetter: false });
    });

    const hasAdvantages = ([, rowId]) => assessments.get(rowId).advantages.length > 0;
    const reversedPairs = await mapInSlices(
      scheduler,
      await filterInSlices(scheduler, pairs, hasAdvantages),
      ([keptRowId, rowId]) => [rowId, keptRowId],
    );
    const reversedResults = await assessPairs(reversedPairs);
    await forEachInSlices(scheduler, reversedResults, ({ advantages }, index) => {
      const [rowId] = reversedPairs[index];
      assessments.get(rowId).isBetter = advantages.length === 0;
    });
    return assessments;
  }

  return function startMemberAssessment(options) {
    const assessPairs = startAssessment(options);
    return (groups, onProgress) => assessMembers(assessPairs, groups, onProgress);
  };
}
