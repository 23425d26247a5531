import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { FILE_FIELDS } from '@/database/fileFields';
import { scanDirectories } from '../../scan/scanDirectories';

const SEARCHABLE_FIELD_NAMES = [
  'iptcKeywords',
  ...FILE_FIELDS.filter(({ isWordSearchable }) => isWordSearchable).map(({ name }) => name),
];

function assertFile(file, { isListed, takenAt, text, ...expectedValues }) {
  assert.ok(file, 'The file is not listed');
  if (!isListed) {
    assert.notEqual(file.indexState, 'failed', `The file failed with ${file.errorCode}`);
    assert.ok(file.pHash, 'The file has no thumbnail');
  }
  if (takenAt !== undefined) {
    assert.equal(takenAt === null ? file.takenAt : file.takenAt?.slice(0, takenAt.length), takenAt);
  }
  if (text !== undefined) {
    const texts = SEARCHABLE_FIELD_NAMES.flatMap((name) => file[name] ?? []);
    assert.ok(texts.join('\n').includes(text), `"${text}" is not among ${JSON.stringify(texts)}`);
  }
  for (const [name, expectedValue] of Object.entries(expectedValues)) {
    assert.equal(file[name], expectedValue);
  }
}

/** Scans the files that reproduce faults from the bug reports of photo tools. */
export async function runCheck({ corpusDirectory, verify }) {
  const directory = path.join(corpusDirectory, 'reported');
  const { metadata } = JSON.parse(fs.readFileSync(path.join(directory, 'expected.json'), 'utf8'));
  const { files } = await scanDirectories({ directories: [path.join(directory, 'metadata')] });
  for (const [fileName, expected] of Object.entries(metadata)) {
    const file = files.find(({ name }) => name === fileName);
    await verify(fileName, () => assertFile(file, expected));
  }
}
