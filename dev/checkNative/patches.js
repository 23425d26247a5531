import { listNames, readJson, runProgram } from './repository';

async function checkPatch(fileName) {
  // patch-package names a file "<scope>+<package>+<version>.patch".
  const nameParts = fileName.replace(/\.patch$/, '').split('+');
  const patchedVersion = nameParts.pop();
  const { name, version } = readJson('node_modules', ...nameParts, 'package.json');
  if (version !== patchedVersion) {
    return [`${fileName} does not match the installed ${name} ${version}`];
  }
  // A patch can be reversed only where it is applied.
  return runProgram('git', ['apply', '--reverse', '--check', `patches/${fileName}`]).then(
    () => [],
    () => [`${fileName} is not applied; run npx patch-package`],
  );
}

export async function checkPatches() {
  const fileNames = listNames('patches').filter((name) => name.endsWith('.patch'));
  return (await Promise.all(fileNames.map(checkPatch))).flat();
}
