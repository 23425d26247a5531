import { parseOptions, USAGE } from './parseOptions';
import { scanDirectories } from './scanDirectories';

const EXIT_CODES = { success: 0, failure: 1, invalidArguments: 2 };

/** Runs the scan command and resolves with its exit code. */
export async function runScan(args, { stdout, stderr }) {
  let options;
  try {
    options = parseOptions(args);
  } catch (error) {
    stderr.write(`scan: ${error.message}\n\n${USAGE}\n`);
    return EXIT_CODES.invalidArguments;
  }
  if (options === null) {
    stdout.write(`${USAGE}\n`);
    return EXIT_CODES.success;
  }

  try {
    const report = await scanDirectories(options);
    stdout.write(`${JSON.stringify(report, null, 2)}\n`);
    const unfinishedSources = report.sources.filter((source) => source.status !== 'ready');
    for (const { name, status, errorCode } of unfinishedSources) {
      stderr.write(`scan: source "${name}" has status ${status}, code ${errorCode}\n`);
    }
    const sidecarFailures = report.sidecars?.failures ?? [];
    for (const { fileId, errorCode } of sidecarFailures) {
      stderr.write(`scan: the sidecar of "${fileId}" was not written, code ${errorCode}\n`);
    }
    const hasFailed = unfinishedSources.length > 0 || sidecarFailures.length > 0;
    return hasFailed ? EXIT_CODES.failure : EXIT_CODES.success;
  } catch (error) {
    stderr.write(`scan: ${error.code ? error.message : error.stack}\n`);
    return EXIT_CODES.failure;
  }
}
