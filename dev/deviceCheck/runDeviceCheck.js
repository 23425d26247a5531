import uuid from 'react-native-uuid';
import { CodedError } from '@/core/errors';
import { createCaseContext } from './createCaseContext';

const CASE_TIMEOUT_MS = 20_000;

function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new CodedError('TIMEOUT', `No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

async function measureCase({ group, name }, run, timeoutMs) {
  const startTime = Date.now();
  const outcome = await withTimeout(run(), timeoutMs).then(
    (detail) => ({ hasPassed: true, detail }),
    ({ code, message }) => ({ hasPassed: false, detail: code ? `${code}: ${message}` : message }),
  );
  return { group, name, ...outcome, durationMs: Date.now() - startTime };
}

/**
 * Runs `cases` in a new subdirectory of the directory of `accessToken`, and deletes it afterwards.
 * Calls `onResult` with `{ group, name, hasPassed, detail, durationMs }` for each case and for the
 * deletion. The grant is not released, because the installed app may hold the same one.
 */
export async function runDeviceCheck({
  ports,
  accessToken,
  cases,
  onResult,
  timeoutMs = CASE_TIMEOUT_MS,
}) {
  const { fileSystem, appStorage } = ports;
  const access = await fileSystem.restoreAccess(accessToken);
  const scratchName = `Proofsheet check ${uuid.v4().slice(0, 8)}`;
  const { uri: parentUri } = await fileSystem.makeDirectory(access.rootUri, scratchName);
  const appParentUri = `${appStorage.cacheDirectoryUri}/${uuid.v4()}`;

  for (const checkCase of cases) {
    const run = async () =>
      checkCase.run(await createCaseContext({ ports, access, parentUri, appParentUri }));
    onResult(await measureCase(checkCase, run, timeoutMs));
  }

  async function deleteScratchDirectories() {
    await appStorage.deleteEntry(appParentUri);
    await fileSystem.deleteEntry(parentUri);
  }

  const cleanup = { group: 'cleanup', name: `deletes the directory "${scratchName}"` };
  onResult(await measureCase(cleanup, deleteScratchDirectories, timeoutMs));
}
