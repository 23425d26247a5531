import fs from 'node:fs';
import { CodedError } from '@/core/errors';

const waitForever = () => new Promise(() => {});

/**
 * Intercepts the calls of an app process to its ports, to record them and to inject faults.
 *
 * A fault is `{ matches, skipCount, repeatCount, effect, code, result }`. It applies to the calls
 * for which `matches({ portName, methodName, parameters })` is true, after `skipCount` of them,
 * `repeatCount` times. Effects:
 * - `fail` rejects with `code`; `hang` never settles; `return` resolves with `result`.
 * - `failAfter` rejects although the call took effect. `delay` runs it once `result` resolves.
 * - `corrupt` changes one byte of the file that `copyFile` wrote.
 * - `killBefore` and `killAfter` end the process around the call. `killDuring` also truncates the
 *   file that `copyFile` wrote. No call of a killed process settles.
 */
export function createFaults({ resolveHostPath }) {
  let faults = [];
  const callLogs = [];
  const runningCalls = new Set();
  let currentProcess = { isKilled: false };

  /** Returns a promise that resolves when the fault has first been applied. */
  function injectFault({ skipCount = 0, repeatCount = 1, code = 'IO_ERROR', ...fault }) {
    return new Promise((onApplied) => {
      faults.push({ ...fault, skipCount, repeatCount, code, onApplied, matchCount: 0 });
    });
  }

  /** Returns an array that receives every later call. */
  function recordCalls() {
    callLogs.push([]);
    return callLogs.at(-1);
  }

  function findFault(call) {
    const matchingFaults = faults.filter((fault) => fault.matches(call));
    for (const fault of matchingFaults) {
      fault.matchCount += 1;
    }
    return matchingFaults.find(
      ({ matchCount, skipCount, repeatCount }) =>
        matchCount > skipCount && matchCount <= skipCount + repeatCount,
    );
  }

  function killProcess() {
    currentProcess.isKilled = true;
  }

  /** Resolves once the calls that the process had started have taken effect. */
  function killAndWait() {
    killProcess();
    return Promise.allSettled(runningCalls);
  }

  function rewriteFile(uri, transformBytes) {
    const hostPath = resolveHostPath(uri);
    fs.writeFileSync(hostPath, transformBytes(fs.readFileSync(hostPath)));
  }

  async function applyFault({ effect, code, result, onApplied }, runCall) {
    switch (effect) {
      case 'fail':
        throw new CodedError(code, `Injected fault with code ${code}`);
      case 'failAfter':
        await runCall();
        throw new CodedError(code, `Injected fault with code ${code}`);
      case 'delay':
        onApplied();
        await result;
        return runCall();
      case 'return':
        return result;
      case 'hang':
        return undefined;
      case 'corrupt': {
        const entry = await runCall();
        rewriteFile(entry.uri, (bytes) => bytes.map((byte, index) => (index === 0 ? ~byte : byte)));
        return entry;
      }
      case 'killBefore':
        return killProcess();
      case 'killAfter':
        return runCall().finally(killProcess);
      case 'killDuring': {
        const entry = await runCall().finally(killProcess);
        return rewriteFile(entry.uri, (bytes) => bytes.subarray(0, bytes.length / 2));
      }
      default:
        throw new RangeError(`effect is unknown, received ${effect}`);
    }
  }

  async function interceptCall(appProcess, call, runCall) {
    if (appProcess.isKilled) {
      return waitForever();
    }
    callLogs.forEach((callLog) => callLog.push(call));
    const fault = findFault(call);
    const outcome = fault ? applyFault(fault, runCall) : runCall();
    runningCalls.add(outcome);
    await Promise.allSettled([outcome]);
    runningCalls.delete(outcome);
    fault?.onApplied();
    return appProcess.isKilled || fault?.effect === 'hang' ? waitForever() : outcome;
  }

  /** Kills the previous app process and returns `ports` as a new process sees them. */
  function startProcess(ports) {
    killProcess();
    const appProcess = { isKilled: false };
    currentProcess = appProcess;

    const wrapMember = (portName, methodName, member) =>
      typeof member !== 'function' || methodName === 'getDisplayUri'
        ? member
        : (...parameters) =>
            interceptCall(appProcess, { portName, methodName, parameters }, () =>
              member(...parameters),
            );
    const wrapPort = (portName, port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, member]) => [name, wrapMember(portName, name, member)]),
      );
    return Object.fromEntries(
      Object.entries(ports).map(([portName, port]) => [portName, wrapPort(portName, port)]),
    );
  }

  function clearFaults() {
    faults = [];
  }

  return { injectFault, clearFaults, recordCalls, startProcess, killProcess: killAndWait };
}
