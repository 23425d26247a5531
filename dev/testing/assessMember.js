import { createAssessor } from '@/services/duplicates/assessment/createAssessor';
import { launchDuplicates } from './launchDuplicates';

/** Returns the `{ reason, advantages }` of the indexed file at `memberPath` against `keptPath`. */
export async function assessPaths(app, { keptPath, memberPath, level = 'near' }) {
  const pair = [await app.getRowId(keptPath), await app.getRowId(memberPath)];
  const [assessment] = await createAssessor(app.services)({ level })([pair]);
  return assessment;
}

/**
 * Indexes the bytes `kept` and `member` as kept/a.jpg and member/a.jpg, whatever their format, with
 * the record `otherFiles`, and assesses the member.
 */
export async function assessMember({ kept, member, otherFiles, level }) {
  const [keptPath, memberPath] = ['kept/a.jpg', 'member/a.jpg'];
  const app = await launchDuplicates({ [keptPath]: kept, [memberPath]: member, ...otherFiles });
  return assessPaths(app, { keptPath, memberPath, level });
}

/** Matches the port calls that decode a picture for the pixel comparison. */
export function isPixelDecode({ methodName, parameters }) {
  return methodName === 'resizeImage' && parameters[0].format === 'rgba';
}

/** Delays the pixel decodes until `release()`. `started` resolves when the first one waits. */
export function holdDecodes(device, { skipCount, repeatCount = Infinity } = {}) {
  let release;
  const result = new Promise((resolve) => {
    release = resolve;
  });
  const fault = { matches: isPixelDecode, effect: 'delay', result, skipCount, repeatCount };
  return { started: device.injectFault(fault), release };
}
