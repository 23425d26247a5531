import fs from 'node:fs';
import path from 'node:path';
import { runCleanups } from '../testing/cleanup';

const CHECK_DIRECTORY = path.join(__dirname, 'checks');

function listCheckNames(nameFilter) {
  return fs
    .readdirSync(CHECK_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.basename(fileName, '.js'))
    .filter((checkName) => checkName.includes(nameFilter))
    .sort();
}

/**
 * Runs each module in checks/ whose name contains `nameFilter`, and resolves with whether all cases
 * passed. A module exports `runCheck({ corpusDirectory, verify })` and awaits
 * `verify(caseName, assertCase)` once for each case. A case fails by throwing; text that it returns
 * is printed. The helpers of dev/testing work in a check, and are cleaned up after it.
 */
export async function runChecks({ corpusDirectory, nameFilter = '' }) {
  if (!corpusDirectory) {
    console.log('Corpus checks skipped: CORPUS_DIRECTORY is not set.');
    return true;
  }
  let passedCount = 0;
  let failedCount = 0;

  function reportFailure(name, error) {
    failedCount += 1;
    console.log(`FAIL ${name}\n${error.code === 'ERR_ASSERTION' ? error.message : error.stack}`);
  }

  for (const checkName of listCheckNames(nameFilter)) {
    const initialCounts = { passedCount, failedCount };
    const verify = async (caseName, assertCase) => {
      try {
        const summary = await assertCase();
        passedCount += 1;
        if (typeof summary === 'string') {
          console.log(`PASS ${checkName}: ${caseName}: ${summary}`);
        }
      } catch (error) {
        reportFailure(`${checkName}: ${caseName}`, error);
      }
    };
    try {
      const { runCheck } = require(path.join(CHECK_DIRECTORY, checkName));
      await runCheck({ corpusDirectory: path.resolve(corpusDirectory), verify });
    } catch (error) {
      reportFailure(checkName, error);
    } finally {
      await runCleanups();
    }
    const checkPassedCount = passedCount - initialCounts.passedCount;
    const caseCount = checkPassedCount + failedCount - initialCounts.failedCount;
    console.log(`${checkName}: ${checkPassedCount} of ${caseCount}`);
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0 && passedCount > 0;
}
