import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { launchDuplicates } from '../../testing/launchDuplicates';
import { listFiles } from '../../testing/temporaryDirectory';

/** The auto-keep rule prefers the older file, so an older copy puts its original at risk. */
const COPY_MTIME = new Date('2020-01-01');

export async function runCheck({ corpusDirectory, verify }) {
  const reportedDirectory = path.join(corpusDirectory, 'reported');
  const expectedText = fs.readFileSync(path.join(reportedDirectory, 'expected.json'), 'utf8');
  const { unmarkedPaths, markedPaths } = JSON.parse(expectedText).duplicates;
  const directory = path.join(reportedDirectory, 'duplicates');
  const filePaths = listFiles(directory);
  const files = Object.fromEntries(
    filePaths.map((filePath) => [filePath, fs.readFileSync(path.join(directory, filePath))]),
  );
  const copyPaths = filePaths.filter((filePath) => path.parse(filePath).name === 'copy');
  const mtimes = Object.fromEntries(copyPaths.map((filePath) => [filePath, COPY_MTIME]));
  const { findGroups } = await launchDuplicates(files, { mtimes });

  for (const level of ['near', 'loose']) {
    const groups = await findGroups(level);
    const isMarked = (filePath) => groups.some((group) => group.marked.includes(filePath));
    for (const filePath of unmarkedPaths) {
      await verify(`${level} does not mark ${filePath}`, () => assert.ok(!isMarked(filePath)));
    }
    for (const filePath of markedPaths) {
      await verify(`${level} marks ${filePath}`, () => assert.ok(isMarked(filePath)));
    }
  }
}
