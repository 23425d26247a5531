import { checkAndroidProject } from './androidProject';
import { checkAutolinking } from './autolinking';
import { checkBundles, checkDeviceCheckBundles } from './bundles';
import { checkCodegen } from './codegen';
import { checkIosProject } from './iosProject';
import { checkModules } from './modules';
import { checkPatches } from './patches';

/** Each check resolves with its problems, one sentence each. */
const CHECKS = {
  patches: checkPatches,
  modules: checkModules,
  autolinking: checkAutolinking,
  android: checkAndroidProject,
  ios: checkIosProject,
  codegen: checkCodegen,
  bundles: checkBundles,
  deviceCheck: checkDeviceCheckBundles,
};

async function runCheck(checkName) {
  const problems = await CHECKS[checkName]().catch((error) => [error.message]);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${checkName}`);
  problems.forEach((problem) => console.log(`     ${problem}`));
  return problems.length === 0;
}

/** Runs the checks in `checkNames`, or all of them, and resolves with whether all passed. */
export async function runChecks(checkNames) {
  const allNames = Object.keys(CHECKS);
  const unknownName = checkNames.find((checkName) => !allNames.includes(checkName));
  if (unknownName) {
    console.error(`Each argument must be one of ${allNames.join(', ')}, received ${unknownName}`);
    return false;
  }
  const outcomes = await Promise.all((checkNames.length > 0 ? checkNames : allNames).map(runCheck));
  return outcomes.every(Boolean);
}
