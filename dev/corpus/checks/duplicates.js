import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { getParentPath } from '@/core/paths';
import { isPixelDecode } from '../../testing/assessMember';
import { launchDuplicates } from '../../testing/launchDuplicates';
import { buildEditedCopies, LOOSE_EDITS, NEAR_EDITS } from '../editedCopies';

const ORIGINAL_NAME = 'original.jpg';
const ORIGINAL_MTIME = new Date('2020-01-01');

const TARGETS = [
  { level: 'near', editNames: Object.keys(NEAR_EDITS), minRecall: 0.99 },
  { level: 'loose', editNames: Object.keys({ ...NEAR_EDITS, ...LOOSE_EDITS }), minRecall: 0.94 },
];

/** Returns the files of a source that has one directory for each photo: the original and its edits. */
async function buildFiles(photoDirectory, photoNames) {
  const files = {};
  for (const photoName of photoNames) {
    const photoPath = path.join(photoDirectory, photoName);
    files[`${photoName}/${ORIGINAL_NAME}`] = fs.readFileSync(photoPath);
    for (const [editName, bytes] of await buildEditedCopies(photoPath)) {
      files[`${photoName}/${editName}.jpg`] = bytes;
    }
  }
  return files;
}

const listPaths = ({ kept, marked, unmarked }) => [kept, ...marked, ...Object.keys(unmarked)];

/** A copy is found when it is in the group of its original. */
function countCopies(groups, editName) {
  const isEdit = (filePath) => filePath.endsWith(`/${editName}.jpg`);
  const originalGroups = groups.filter((group) =>
    listPaths(group).some((filePath) => filePath.endsWith(`/${ORIGINAL_NAME}`)),
  );
  return originalGroups.flatMap(listPaths).filter(isEdit).length;
}

function assertRecall(groups, { editNames, minRecall, photoCount }) {
  const counts = editNames.map((editName) => countCopies(groups, editName));
  const foundCount = counts.reduce((sum, count) => sum + count);
  const copyCount = photoCount * editNames.length;
  const summary = [
    `${((100 * foundCount) / copyCount).toFixed(1)}%, ${foundCount} of ${copyCount}`,
    ...counts.map((count, index) => `  ${editNames[index]}: ${count} found`),
  ].join('\n');
  assert.ok(foundCount >= minRecall * copyCount, summary);
  return summary;
}

export async function runCheck({ corpusDirectory, verify }) {
  const photoDirectory = path.join(corpusDirectory, 'photos');
  const photoNames = fs.readdirSync(photoDirectory).filter((name) => name.endsWith('.jpg'));
  const mtimes = Object.fromEntries(
    photoNames.map((photoName) => [`${photoName}/${ORIGINAL_NAME}`, ORIGINAL_MTIME]),
  );
  const files = await buildFiles(photoDirectory, photoNames);
  const { device, findGroups } = await launchDuplicates(files, { mtimes });
  // Groups do not depend on the pixel comparison, which duplicateMarks.js checks. This saves minutes.
  device.injectFault({ matches: isPixelDecode, effect: 'fail', repeatCount: Infinity });

  for (const { level, ...target } of TARGETS) {
    const groups = await findGroups(level);
    await verify(`${level} finds ${100 * target.minRecall}% of the copies`, () =>
      assertRecall(groups, { ...target, photoCount: photoNames.length }),
    );
    await verify(`${level} groups no two different photos`, () => {
      const falseGroups = groups.filter(
        (group) => new Set(listPaths(group).map(getParentPath)).size > 1,
      );
      assert.deepEqual(falseGroups, []);
      return `${groups.length} groups`;
    });
  }
}
